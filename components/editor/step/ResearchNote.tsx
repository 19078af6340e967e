import lockIcon from "@iconify-icons/material-symbols/lock-outline";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useAvailability, useGame } from "@/context/world";
import type { GameData } from "@/domain/game/types";
import { Icon } from "@/ui/Icon";
import { Text } from "@/ui/Text";
import { spacing } from "@/ui/theme";

export function ResearchNote({ feature }: { feature: keyof GameData["features"] }): ReactNode {
  const { t } = useTranslation("editor");
  const { features } = useGame();
  if (useAvailability().isUnlocked(features[feature])) return null;
  return (
    <View style={styles.note}>
      <Icon icon={lockIcon} size={14} />
      <Text variant="caption" color="muted" style={styles.text}>
        {t(`research.${feature}`)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
  text: { flex: 1 },
});
