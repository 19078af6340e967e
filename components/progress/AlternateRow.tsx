import lockedIcon from "@iconify-icons/material-symbols/lock-outline";
import unlockedIcon from "@iconify-icons/material-symbols/lock-open-right-outline-rounded";
import { memo, useMemo } from "react";
import { StyleSheet, View } from "react-native";
import { RecipeRates } from "@/components/game/RecipeRates";
import { useGame, useWorldData } from "@/context/world";
import { getMachine } from "@/domain/game/lookups";
import type { Unlockable } from "@/domain/game/types";
import { areRequirementsMet } from "@/domain/progress/alternates";
import { getRewards } from "@/domain/progress/rewards";
import { Icon } from "@/ui/Icon";
import { Text } from "@/ui/Text";
import { ChecklistCard, ChecklistRow } from "./ChecklistRow";
import { useIsUnlocked } from "./progressHooks";
import { getAlternateLabels } from "./rewardWording";
import { useUnlockActions } from "./useUnlockActions";

interface AlternateRowProps {
  alternate: Unlockable;
  offersUndo: boolean;
}

export const AlternateRow = memo(function AlternateRow({ alternate, offersUndo }: AlternateRowProps) {
  const game = useGame();
  const isUnlocked = useIsUnlocked(alternate.id);
  const isBlocked = useWorldData(({ unlocks }) => !areRequirementsMet(game, unlocks, alternate)) && !isUnlocked;
  const { setUnlocked } = useUnlockActions();
  const { recipes } = getRewards(game, alternate.id);
  const { rewardsLabel, requirementsLabel, description } = useMemo(
    () => getAlternateLabels(game, alternate),
    [game, alternate],
  );

  return (
    <ChecklistCard>
      <ChecklistRow
        title={alternate.name}
        note={recipes[0] && getMachine(game, recipes[0].machineId).name}
        description={description}
        checked={isUnlocked}
        onChange={(unlocked) => void setUnlocked(alternate, unlocked, offersUndo)}
      >
        {recipes.map((recipe, index) => (
          <RecipeRates key={index} recipe={recipe} />
        ))}
        {rewardsLabel !== null && (
          <Text variant="detail" color="muted">
            {rewardsLabel}
          </Text>
        )}
        {requirementsLabel !== null && (
          <View style={styles.requirements}>
            <Icon icon={isBlocked ? lockedIcon : unlockedIcon} size={15} color={isBlocked ? "warning" : "muted"} />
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
  requirements: { flexDirection: "row", alignItems: "center", gap: 4 },
  requirementsText: { flex: 1 },
});
