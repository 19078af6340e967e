import tierIcon from "@iconify-icons/material-symbols/stairs-2-rounded";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useUndoableCommit } from "@/components/layout/useUndoableCommit";
import { useGame, useWorldData } from "@/context/world";
import { getCompletedTier, getSetTierWrites, listTiers } from "@/domain/progress/tiers";
import { Button, type ButtonProps } from "@/ui/Button";
import { PressableCard } from "@/ui/Card";
import { Sheet } from "@/ui/Sheet";
import { Text } from "@/ui/Text";
import { spacing } from "@/ui/theme";

function TierOptions({ onChosen }: { onChosen: () => void }): ReactElement {
  const { t } = useTranslation("progress");
  const game = useGame();
  const commitWithUndo = useUndoableCommit();
  const tiers = listTiers(game);
  const completedTier = useWorldData(({ unlocks }) => getCompletedTier(tiers, unlocks));

  function setTier(tier: number): void {
    onChosen();
    void commitWithUndo(t("tierPicker.done", { tier }), ({ unlocks }) => getSetTierWrites(game, unlocks, tier));
  }

  return (
    <View style={styles.grid}>
      {tiers.map(({ tier }) => (
        <PressableCard
          key={tier}
          role="radio"
          label={t("tierPicker.option", { tier })}
          aria-checked={tier === completedTier}
          variant="filled"
          highlight={tier === completedTier ? "accent" : undefined}
          haptic="completion"
          pressedScale={0.92}
          onPress={() => setTier(tier)}
          style={styles.option}
        >
          <Text variant="figureLarge" maxFontSizeMultiplier={1.3}>
            {tier}
          </Text>
        </PressableCard>
      ))}
    </View>
  );
}

/** The "I'm at tier…" button with its sheet. */
export function TierPicker(buttonProps: Pick<ButtonProps, "variant" | "size" | "style">): ReactElement {
  const { t } = useTranslation("progress");
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = (): void => setIsOpen(false);
  return (
    <>
      <Button label={t("tierPicker.open")} icon={tierIcon} onPress={() => setIsOpen(true)} {...buttonProps} />
      <Sheet isOpen={isOpen} onClose={closeSheet} title={t("tierPicker.title")}>
        <Text color="muted">{t("tierPicker.message")}</Text>
        <TierOptions onChosen={closeSheet} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
  option: { flexGrow: 1, flexBasis: "17%", alignItems: "center", paddingHorizontal: spacing.xs },
});
