import type { ReactElement, ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { sizes, spacing, useIsWide } from "@/ui/theme";

const WIDE_PANEL_WIDTH = 400;
/** A panel above the map holds the answer, so the map yields more to it. */
const MIN_MAP_HEIGHTS = { above: "25%", below: "30%" } as const;

interface MapPanelLayoutProps {
  map: ReactNode;
  /** Where the panel is on a phone. On a tablet it is beside the map. */
  panelPosition?: "above" | "below";
  /** Buttons that stay at the bottom, side by side. */
  actions: ReactNode;
  /** The content of the panel, which scrolls when the map has shrunk to its minimum. */
  children: ReactNode;
}

export function MapPanelLayout({ map, panelPosition = "below", actions, children }: MapPanelLayoutProps): ReactElement {
  const isWide = useIsWide();
  const panel = (
    <ScrollView style={isWide ? styles.fill : styles.panel} contentContainerStyle={styles.panelContent}>
      {children}
    </ScrollView>
  );
  const actionRow = <View style={styles.actions}>{actions}</View>;

  if (isWide) {
    return (
      <View style={styles.row}>
        <View style={styles.sidePane}>
          {panel}
          {actionRow}
        </View>
        <View style={styles.wideMap}>{map}</View>
      </View>
    );
  }
  return (
    <View style={styles.column}>
      {panelPosition === "above" && panel}
      <View style={[styles.map, { minHeight: MIN_MAP_HEIGHTS[panelPosition] }]}>{map}</View>
      {panelPosition === "below" && panel}
      {actionRow}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { flex: 1, gap: spacing.sm },
  row: { flex: 1, flexDirection: "row" },
  sidePane: { width: WIDE_PANEL_WIDTH, gap: spacing.sm },
  map: { flex: 1, marginHorizontal: sizes.gutter },
  wideMap: { flex: 1, marginRight: sizes.gutter, marginBottom: spacing.sm },
  panel: { flexGrow: 0, flexShrink: 1 },
  panelContent: { gap: spacing.sm, paddingHorizontal: sizes.gutter },
  actions: { flexDirection: "row", gap: spacing.sm, paddingHorizontal: sizes.gutter, paddingBottom: spacing.sm },
});
