import type { ReactElement, ReactNode } from "react";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { EDGE_FADE_HEIGHT, EdgeFade } from "@/ui/EdgeFade";
import { sizes, spacing, useIsShort, useIsWide, useTheme } from "@/ui/theme";

const MAX_SIDE_PANE_WIDTH = 420;
/** A panel above the map holds the answer, so the map yields more to it. */
const MIN_MAP_HEIGHTS = { above: "25%", below: "30%", tablet: "45%" } as const;

interface MapPanelLayoutProps {
  map: ReactNode;
  /** Where the panel is in portrait. In landscape it is beside the map. */
  panelPosition?: "above" | "below";
  /** Buttons that stay at the bottom, side by side: under the map in a short window, else under the panel. */
  actions: ReactNode;
  /** Follows `children` where the panel has the height of a tablet. */
  extraContent?: ReactNode;
  /** The content of the panel, which scrolls when the map has shrunk to its minimum. */
  children: ReactNode;
}

export function MapPanelLayout(props: MapPanelLayoutProps): ReactElement {
  const { map, panelPosition = "below", actions, extraContent, children } = props;
  const { width, height } = useWindowDimensions();
  const isShort = useIsShort();
  const isWide = useIsWide();
  const isSideBySide = isShort || (isWide && width > height);
  const { colors } = useTheme();
  const panel = (
    <ScrollView style={isSideBySide ? styles.fill : styles.panel} contentContainerStyle={styles.panelContent}>
      {children}
      {isSideBySide && !isShort && extraContent}
    </ScrollView>
  );
  const edgeFade = <EdgeFade color={colors.background} />;
  const actionRow = (
    <View style={[styles.buttons, styles.footer]}>
      {(isSideBySide || panelPosition === "below") && edgeFade}
      {actions}
    </View>
  );

  if (isSideBySide) {
    return (
      <View style={styles.row}>
        <View style={styles.sidePane}>
          {panel}
          {isShort ? <View>{edgeFade}</View> : actionRow}
        </View>
        <View style={styles.mapPane}>
          <View style={styles.fill}>{map}</View>
          {isShort && <View style={styles.buttons}>{actions}</View>}
        </View>
      </View>
    );
  }
  return (
    <View style={styles.column}>
      {panelPosition === "above" && panel}
      <View style={[styles.map, { minHeight: MIN_MAP_HEIGHTS[isWide ? "tablet" : panelPosition] }]}>{map}</View>
      {panelPosition === "below" && panel}
      {actionRow}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { flex: 1 },
  row: { flex: 1, flexDirection: "row" },
  sidePane: { width: "55%", maxWidth: MAX_SIDE_PANE_WIDTH },
  map: { flex: 1, marginHorizontal: sizes.gutter, marginBottom: spacing.sm },
  mapPane: { flex: 1, gap: spacing.sm, marginRight: sizes.gutter, marginBottom: spacing.sm },
  panel: { flexGrow: 0, flexShrink: 1 },
  panelContent: { gap: spacing.sm, paddingHorizontal: sizes.gutter, paddingBottom: EDGE_FADE_HEIGHT },
  buttons: { flexDirection: "row", gap: spacing.sm },
  footer: { paddingHorizontal: sizes.gutter, paddingBottom: spacing.sm },
});
