import noMatchIcon from "@iconify-icons/material-symbols/search-off-rounded";
import pressIcon from "@iconify-icons/material-symbols/touch-app-outline-rounded";
import { useEffect, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { Icon, type IconSource } from "@/ui/Icon";
import { Text } from "@/ui/Text";
import { spacing } from "@/ui/theme";
import { MarkerCard } from "./MarkerCard";
import type { MapSelectionState } from "./useMapSelection";

function SearchMessage({ icon, title, message }: { icon: IconSource; title: string; message: string }): ReactElement {
  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);
  return (
    <View style={styles.row}>
      <Icon icon={icon} size={40} color="accent" />
      <View style={styles.lines}>
        <Text role="heading" variant="heading" maxFontSizeMultiplier={1.3}>
          {title}
        </Text>
        <Text variant="detail" color="muted">
          {message}
        </Text>
      </View>
    </View>
  );
}

export function SelectionDetails({ state }: { state: MapSelectionState }): ReactNode {
  const { t } = useTranslation("map");
  const { selection, selectedPoint } = state;

  if (selection.status === "needsPosition") {
    return <SearchMessage icon={pressIcon} title={t("needsPosition.title")} message={t("needsPosition.message")} />;
  }
  if (selection.status === "noMatch") {
    const key = selection.search.skippedIds.length > 0 ? "noFurtherMatch" : "noMatch";
    return <SearchMessage icon={noMatchIcon} title={t(`${key}.title`)} message={t(`${key}.message`)} />;
  }
  return selectedPoint && <MarkerCard point={selectedPoint} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md, paddingHorizontal: spacing.xs },
  lines: { flex: 1, gap: spacing.xxs },
});
