import closeIcon from "@iconify-icons/material-symbols/close-rounded";
import lockIcon from "@iconify-icons/material-symbols/lock-outline";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { getRequirementsLabel } from "@/components/game/gameWording";
import { RecipeRates } from "@/components/game/RecipeRates";
import { useGame } from "@/context/world";
import { isComplete, type Advice } from "@/domain/adviser/adviser";
import { MEASURES } from "@/domain/adviser/planEffect";
import { getMeanChanges } from "@/domain/adviser/ranking";
import { Button } from "@/ui/Button";
import { Card } from "@/ui/Card";
import { IconButton } from "@/ui/IconButton";
import { Notice } from "@/ui/Notice";
import { ProgressBar } from "@/ui/ProgressBar";
import { Text } from "@/ui/Text";
import { spacing, type Foreground } from "@/ui/theme";
import { formatPercentChange, getAlternateDetail } from "./adviserWording";
import { AlternateGlyph } from "./AlternateGlyph";
import { EffectList } from "./EffectList";

function getChangeColor(change: number): Foreground {
  if (change === 0) return "muted";
  return change < 0 ? "success" : "error";
}

function AdviceSummary({ advice }: { advice: Advice }): ReactElement {
  const { t } = useTranslation("adviser");
  const game = useGame();

  if (!isComplete(advice)) {
    return (
      <View style={styles.progress}>
        <Text color="muted">{t("checking")}</Text>
        <ProgressBar label={t("checking")} fraction={advice.checkedCount / advice.subjectCount} />
      </View>
    );
  }
  const { missingMachineUnlocks } = advice.alternate;
  if (advice.effects.length === 0 && missingMachineUnlocks.length > 0) {
    const unlocks = getRequirementsLabel(game, missingMachineUnlocks);
    return <Notice icon={lockIcon} title={t("noEffect")} message={t("needsUnlocks", { unlocks })} />;
  }
  if (advice.effects.length === 0) return <Notice title={t("noEffect")} />;
  if (advice.effects.every(({ kind }) => kind === "enabled")) return <Notice tone="success" title={t("onlyEnables")} />;

  const changes = getMeanChanges(advice);
  return (
    <View style={styles.figures}>
      {MEASURES.map((measure) => (
        <View key={measure} accessible style={styles.figure}>
          <Text variant="figure" color={getChangeColor(changes[measure])}>
            {formatPercentChange(changes[measure])}
          </Text>
          <Text variant="detail" color="muted">
            {t(`measure.${measure}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}

interface AdviceCardProps {
  advice: Advice;
  /** The screen's main button unlocks the winner, so its card has no button. */
  isWinner: boolean;
  onUnlock: () => void;
  onRemove: () => void;
  style?: StyleProp<ViewStyle>;
}

export function AdviceCard({ advice, isWinner, onUnlock, onRemove, style }: AdviceCardProps): ReactElement {
  const { t } = useTranslation("adviser");
  const { alternate, effects } = advice;
  const { id, name } = alternate.unlockable;
  return (
    <Card highlight={isWinner ? "accent" : undefined} testID={`advice-${id}`} style={style}>
      <View style={styles.header}>
        <AlternateGlyph alternate={alternate} />
        <View style={styles.titles}>
          <Text variant="eyebrow" color={isWinner ? "accent" : "muted"}>
            {isWinner ? t("bestPick") : getAlternateDetail(alternate)}
          </Text>
          <Text role="heading" variant="heading">
            {name}
          </Text>
        </View>
        <IconButton icon={closeIcon} variant="text" label={t("remove", { name })} onPress={onRemove} />
      </View>
      <AdviceSummary advice={advice} />
      {alternate.recipes.map((recipe) => (
        <View key={recipe.id} style={styles.flow}>
          <RecipeRates recipe={recipe} />
        </View>
      ))}
      {isComplete(advice) && effects.length > 0 && <EffectList effects={effects} />}
      {!isWinner && (
        <Button
          label={t("unlockThis")}
          accessibilityLabel={t("unlock", { name })}
          onPress={onUnlock}
          style={styles.unlockButton}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center", gap: 12 },
  titles: { flex: 1 },
  progress: { gap: spacing.sm, paddingHorizontal: spacing.xs, paddingVertical: spacing.md },
  figures: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm, paddingHorizontal: spacing.xs },
  figure: { flexGrow: 1 },
  // Aligns the buttons of cards in one row.
  unlockButton: { marginTop: "auto" },
  flow: { paddingHorizontal: spacing.xs },
});
