import { LinearGradient } from "expo-linear-gradient";
import { useState, type ReactElement, type ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { TILE_SETS } from "@/assets/map/tileSets";
import type { Insets, Size } from "@/ui/PanZoom/camera";
import { sizes, spacing, useIsShort, useTheme } from "@/ui/theme";
import { MAP_BUTTONS_HEIGHT, MapButtons, type MapButtonActions } from "./MapButtons";
import { MapFocusEffects } from "./MapFocusEffects";
import { BottomPanel, PANEL_MARGIN, SIDE_PANEL_WIDTH, SidePanel } from "./MapPanel";

interface MapLayoutProps {
  /** Receives the edges that the controls and the panel cover. */
  renderCanvas: (insets: Insets) => ReactNode;
  topBar: ReactNode;
  /** In the bottom left corner, while the panel is closed. */
  cornerAction: ReactNode;
  buttonActions: MapButtonActions;
  /** Null closes the panel. */
  panelContent: ReactNode;
  panelActions: ReactNode;
  /** Must keep its identity. */
  onClosePanel: () => void;
  /** False when the map is pushed above another screen. */
  isTab: boolean;
}

const MIN_SIDE_PANEL_CONTAINER_WIDTH = 720;
const TOP_BAR_HEIGHT = 106;
const CORNER_ACTION_HEIGHT = 50;
const ESTIMATED_PANEL_HEIGHT = 220;
const MAX_PANEL_HEIGHT_FRACTION = 0.6;

/** Floats the controls over the map, and the panel over its bottom edge or, given the width, at its side. */
export function MapLayout(props: MapLayoutProps): ReactElement {
  const { renderCanvas, topBar, cornerAction, buttonActions, panelContent, panelActions, onClosePanel, isTab } = props;
  const safeArea = useSafeAreaInsets();
  const windowSize = useWindowDimensions();
  const { backgroundColor } = TILE_SETS[useTheme().colorScheme];
  const [{ width, height }, setSize] = useState<Size>(windowSize);
  const [panelHeight, setPanelHeight] = useState(ESTIMATED_PANEL_HEIGHT);

  const isShort = useIsShort();
  const isPanelOpen = panelContent !== null;
  const hasSidePanel = isPanelOpen && (isShort || width >= MIN_SIDE_PANEL_CONTAINER_WIDTH);
  const hasBottomPanel = isPanelOpen && !hasSidePanel;
  const sidePanel = hasSidePanel && (
    <SidePanel actions={panelActions} onClose={onClosePanel}>
      {panelContent}
    </SidePanel>
  );
  const controlsBottom = safeArea.bottom + (hasBottomPanel ? panelHeight + PANEL_MARGIN : 0);
  const sidebarWidth = Math.max(0, windowSize.width - width);
  const tabBarHeight = Math.max(0, windowSize.height - height);
  // Over a card, a toast covers the zoom buttons; any higher, it would cover the selected marker.
  const toastBottom = controlsBottom + (isPanelOpen ? 0 : MAP_BUTTONS_HEIGHT + spacing.sm);

  const insets = {
    top: safeArea.top + TOP_BAR_HEIGHT,
    right: safeArea.right,
    bottom: controlsBottom + (isPanelOpen ? 0 : CORNER_ACTION_HEIGHT),
    left: safeArea.left + (hasSidePanel ? SIDE_PANEL_WIDTH + sizes.gutter : 0),
  };
  const controlsPadding = {
    paddingTop: safeArea.top + spacing.sm,
    paddingRight: safeArea.right + sizes.gutter,
    paddingBottom: controlsBottom + spacing.sm,
    paddingLeft: safeArea.left + sizes.gutter,
  };

  return (
    // A hidden tab reports an empty layout.
    <View
      testID="map-screen"
      style={styles.fill}
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setSize(layout)}
    >
      {renderCanvas(insets)}
      <LinearGradient
        colors={[`${backgroundColor}d9`, `${backgroundColor}00`]}
        style={[styles.statusBarScrim, { height: safeArea.top * 2 }]}
      />
      <View style={[StyleSheet.absoluteFill, styles.controls, controlsPadding]}>
        {/* A short window has no room for the panel under the top bar. */}
        {isShort && sidePanel}
        <View style={styles.mainColumn}>
          {topBar}
          <View style={styles.lowerRow}>
            {!isShort && sidePanel}
            <View style={styles.corners}>
              <View style={styles.cornerAction}>{!isPanelOpen && cornerAction}</View>
              <MapButtons {...buttonActions} isCompact={hasBottomPanel} />
            </View>
          </View>
        </View>
      </View>
      {hasBottomPanel && (
        <BottomPanel
          containerWidth={width}
          maxHeight={height * MAX_PANEL_HEIGHT_FRACTION}
          bottomInset={safeArea.bottom}
          actions={panelActions}
          onHeightChange={setPanelHeight}
          onClose={onClosePanel}
        >
          {panelContent}
        </BottomPanel>
      )}
      <MapFocusEffects
        isTab={isTab}
        toastClearance={{ bottom: tabBarHeight + toastBottom, left: hasSidePanel ? sidebarWidth + insets.left : 0 }}
        // A pushed map goes straight back to the screen that linked to it.
        onBack={isTab && isPanelOpen ? onClosePanel : undefined}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, overflow: "hidden" },
  statusBarScrim: { position: "absolute", top: 0, right: 0, left: 0, pointerEvents: "none" },
  controls: { flexDirection: "row", gap: sizes.gutter, pointerEvents: "box-none" },
  mainColumn: { flex: 1, gap: spacing.xxs, pointerEvents: "box-none" },
  lowerRow: { flex: 1, flexDirection: "row", paddingTop: spacing.xs, pointerEvents: "box-none" },
  corners: { flex: 1, flexDirection: "row", alignItems: "flex-end", pointerEvents: "box-none" },
  cornerAction: { flex: 1, pointerEvents: "box-none" },
});
