import lockIcon from "@iconify-icons/material-symbols/lock-outline";
import pinIcon from "@iconify-icons/material-symbols/push-pin-outline";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { getFailureWording } from "@/components/editor/failureWording";
import { getMaximumOutputText, getTotalsText } from "@/components/editor/planWording";
import { getRequirementsLabel } from "@/components/game/gameWording";
import { useGame } from "@/context/world";
import { getItem, getMachine } from "@/domain/game/lookups";
import type { Recipe } from "@/domain/game/types";
import { Badge } from "@/ui/Badge";
import { PressableCard } from "@/ui/Card";
import { Skeleton } from "@/ui/Skeleton";
import { Text } from "@/ui/Text";
import { spacing } from "@/ui/theme";
import { getRowTotals } from "./compareMetrics";
import { RowTotals, type Comparison } from "./RowTotals";
import type { RecipeRow } from "./useRecipeRows";

const TOTALS_HEIGHT = 65;

interface RecipeCardProps extends Comparison {
  itemId: string;
  recipe: Recipe;
  row: RecipeRow;
  onChoose: () => void;
}

export function RecipeCard({ itemId, recipe, row, onChoose, ...comparison }: RecipeCardProps): ReactElement {
  const { t } = useTranslation(["editor", "game"]);
  const game = useGame();
  const { isLocked, isInUse, isChosen, missingUnlocks } = row;
  const result = row.outcome?.result;
  const totals = getRowTotals(row);
  const detail = [
    recipe.isAlternate && t("compare.alternate"),
    recipe.outputs[0].itemId !== itemId && t("compare.byProduct"),
    getMachine(game, recipe.machineId).name,
    recipe.inputs.map((input) => getItem(game, input.itemId).name).join(" + "),
  ]
    .filter(Boolean)
    .join(" · ");
  const requirement = isLocked && t("compare.needs", { unlocks: getRequirementsLabel(game, missingUnlocks) });
  const failureTitle = result && result.status !== "solved" && getFailureWording(game, result).title;
  const spokenTotals = totals && getTotalsText(totals);

  return (
    <PressableCard
      label={isLocked ? t("game:lockedName", { name: recipe.name }) : t("compare.choose", { recipe: recipe.name })}
      accessibilityHint={[isInUse && t("compare.inUse"), detail, spokenTotals, failureTitle, requirement]
        .filter(Boolean)
        .join(". ")}
      variant={isLocked ? "dashed" : "filled"}
      highlight={isInUse ? "accent" : undefined}
      disabled={isLocked}
      haptic="selection"
      onPress={onChoose}
      style={styles.card}
    >
      <View>
        <View style={styles.heading}>
          <Text variant="label" color={isLocked ? "muted" : "default"} style={styles.title}>
            {recipe.name}
          </Text>
          {isLocked && <Badge icon={lockIcon} label={t("game:locked")} />}
          {isChosen && !isLocked && <Badge tone="accent" icon={pinIcon} label={t("compare.pinned")} />}
          {isInUse && !isChosen && <Badge tone="accent" label={t("compare.inUse")} />}
        </View>
        <Text variant="detail" color="muted">
          {detail}
        </Text>
      </View>
      {!result && <Skeleton height={TOTALS_HEIGHT} />}
      {result?.status === "solved" && result.limitingItemIds.length > 0 && (
        <Text variant="detailStrong">{getMaximumOutputText(game, result)}</Text>
      )}
      {result?.status === "solved" && <RowTotals plan={result} isLocked={isLocked} {...comparison} />}
      {failureTitle && (
        <Text variant="detailStrong" color={isLocked ? "muted" : "warning"}>
          {failureTitle}
        </Text>
      )}
      {requirement && (
        <Text variant="detailStrong" color="muted">
          {requirement}
        </Text>
      )}
    </PressableCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8, paddingVertical: 12 },
  heading: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  title: { flex: 1 },
});
