import lockIcon from "@iconify-icons/material-symbols/lock-outline";
import unlockedIcon from "@iconify-icons/material-symbols/lock-open-right-outline-rounded";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { getRequirementsLabel } from "@/components/game/gameWording";
import { useGame } from "@/context/world";
import type { UnlockRequirements } from "@/domain/game/types";
import { Card } from "@/ui/Card";
import { Icon } from "@/ui/Icon";
import { Text } from "@/ui/Text";
import { spacing } from "@/ui/theme";

interface LinkCardProps {
  glyph: ReactNode;
  title: string;
  detail: string;
  isAlternate?: boolean;
  /** Empty when the player can use it. */
  missingUnlocks: UnlockRequirements;
  /** Shown when nothing is missing. Defaults to the label of `unlockedBy`. */
  unlockNote?: string;
  unlockedBy: readonly string[];
  children: ReactNode;
}

/** The frame of a recipe, an extractor or a generator, which closes with what unlocks it. */
export function LinkCard({
  glyph,
  title,
  detail,
  isAlternate = false,
  missingUnlocks,
  unlockNote,
  unlockedBy,
  children,
}: LinkCardProps): ReactElement {
  const { t } = useTranslation("lookup");
  const game = useGame();
  const isLocked = missingUnlocks.length > 0;
  const unlockedLabel = unlockedBy.length > 0 ? getRequirementsLabel(game, [unlockedBy]) : t("startingContent");
  return (
    <Card variant={isLocked ? "dashed" : "outlined"} style={styles.card}>
      <View style={styles.header}>
        {glyph}
        <View style={styles.titles}>
          {isAlternate && <Text variant="eyebrow">{t("alternate")}</Text>}
          <Text role="heading" variant="label">
            {title}
          </Text>
          <Text variant="detail" color="muted">
            {detail}
          </Text>
        </View>
      </View>
      {children}
      <View style={styles.unlock}>
        <Icon icon={isLocked ? lockIcon : unlockedIcon} size={17} color={isLocked ? "warning" : "muted"} />
        <Text variant="detail" color="muted" style={styles.titles}>
          {isLocked
            ? t("needsUnlocks", { unlocks: getRequirementsLabel(game, missingUnlocks) })
            : (unlockNote ?? unlockedLabel)}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, marginBottom: spacing.sm },
  header: { flexDirection: "row", alignItems: "center", gap: 12, marginBottom: spacing.xxs },
  titles: { flex: 1 },
  unlock: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
});
