import lockedIcon from "@iconify-icons/material-symbols/lock-outline";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { formatItemAmount, getRequirementsLabel } from "@/components/game/gameWording";
import { RecipeFlow } from "@/components/game/RecipeFlow";
import { useGame, useWorldData } from "@/context/world";
import { getCraftsPerMin } from "@/domain/game/formulas";
import { getMachine } from "@/domain/game/lookups";
import type { ItemAmount, Unlockable } from "@/domain/game/types";
import { scaleAmounts } from "@/domain/planner/amounts";
import { areRequirementsMet } from "@/domain/progress/alternates";
import { getRewards } from "@/domain/progress/rewards";
import { Icon } from "@/ui/Icon";
import { Text } from "@/ui/Text";
import { ChecklistCard, ChecklistRow } from "./ChecklistRow";
import { useIsUnlocked } from "./progressHooks";
import { getRewardsLabel } from "./rewardWording";
import { useUnlockActions } from "./useUnlockActions";

interface AlternateRowProps {
  alternate: Unlockable;
  offersUndo: boolean;
}

export const AlternateRow = memo(function AlternateRow({ alternate, offersUndo }: AlternateRowProps) {
  const { t } = useTranslation(["progress", "game"]);
  const game = useGame();
  const isUnlocked = useIsUnlocked(alternate.id);
  const isBlocked = useWorldData(({ unlocks }) => !areRequirementsMet(game, unlocks, alternate)) && !isUnlocked;
  const { setUnlocked } = useUnlockActions();

  const { recipes } = getRewards(game, alternate.id);
  const flows = recipes.map((recipe) => ({
    id: recipe.id,
    inputs: scaleAmounts(recipe.inputs, getCraftsPerMin(recipe)),
    outputs: scaleAmounts(recipe.outputs, getCraftsPerMin(recipe)),
  }));
  const formatRates = (rates: ItemAmount[]): string =>
    rates.map((rate) => formatItemAmount(game, rate, true)).join(", ");
  const rewardsLabel = recipes.length === 0 ? getRewardsLabel(game, alternate) : null;
  const requirementsLabel =
    alternate.requires.length > 0
      ? t("requires", { requirements: getRequirementsLabel(game, alternate.requires) })
      : null;
  const flowLabels = flows.map(({ inputs, outputs }) =>
    [formatRates(inputs), t("game:makes"), formatRates(outputs)].join(" "),
  );

  return (
    <ChecklistCard>
      <ChecklistRow
        title={alternate.name}
        note={recipes[0] && getMachine(game, recipes[0].machineId).name}
        description={[...flowLabels, rewardsLabel, requirementsLabel].filter(Boolean).join(". ")}
        checked={isUnlocked}
        onChange={(unlocked) => void setUnlocked(alternate, unlocked, offersUndo)}
      >
        {flows.map(({ id, inputs, outputs }) => (
          <RecipeFlow key={id} inputs={inputs} outputs={outputs} perMinute />
        ))}
        {rewardsLabel !== null && (
          <Text variant="detail" color="muted">
            {rewardsLabel}
          </Text>
        )}
        {requirementsLabel !== null && (
          <View style={styles.requirements}>
            {isBlocked && <Icon icon={lockedIcon} size={15} color="warning" />}
            <Text variant="caption" color={isBlocked ? "warning" : "muted"} style={styles.requirementsText}>
              {requirementsLabel}
            </Text>
          </View>
        )}
      </ChecklistRow>
    </ChecklistCard>
  );
});

const styles = StyleSheet.create({
  requirements: { flexDirection: "row", gap: 4 },
  requirementsText: { flex: 1 },
});
