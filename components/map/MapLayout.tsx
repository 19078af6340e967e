import { LinearGradient } from "expo-linear-gradient";
import { useState, type ReactElement, type ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { TILE_SETS } from "@/assets/map/tileSets";
import type { Insets, Size } from "@/ui/PanZoom/camera";
import { sizes, spacing, useTheme } from "@/ui/theme";
import { useToastClearance } from "@/ui/Toast";
import { MAP_BUTTONS_HEIGHT, MapButtons, type MapButtonActions } from "./MapButtons";
import { BottomPanel, PANEL_MARGIN, SIDE_PANEL_WIDTH, SidePanel } from "./MapPanel";

interface MapLayoutProps {
  /** Receives the edges that the controls and the panel cover. */
  renderCanvas: (insets: Insets) => ReactNode;
  topBar: ReactNode;
  /** In the bottom left corner, unless the panel is there. */
  cornerAction: ReactNode;
  buttonActions: MapButtonActions;
  /** Null closes the panel. */
  panelContent: ReactNode;
  onClosePanel: () => void;
  /** False while another tab or screen is in front. */
  isVisible: boolean;
}

const MIN_SIDE_PANEL_CONTAINER_WIDTH = 720;
/** On a phone in landscape a bottom panel would leave none of the map. */
const MIN_SIDE_PANEL_ASPECT_RATIO = 1.4;
const TOP_BAR_HEIGHT = 106;
const CORNER_ACTION_HEIGHT = 50;
const ESTIMATED_PANEL_HEIGHT = 220;
const MAX_PANEL_HEIGHT_FRACTION = 0.55;

/** Floats the controls over the map, and the panel over its bottom edge or, given the width, at its side. */
export function MapLayout(props: MapLayoutProps): ReactElement {
  const { renderCanvas, topBar, cornerAction, buttonActions, panelContent, onClosePanel, isVisible } = props;
  const safeArea = useSafeAreaInsets();
  const windowSize = useWindowDimensions();
  const { backgroundColor } = TILE_SETS[useTheme().colorScheme];
  const [{ width, height }, setSize] = useState<Size>(windowSize);
  const [panelHeight, setPanelHeight] = useState(ESTIMATED_PANEL_HEIGHT);

  const hasSidePanel =
    panelContent !== null && (width >= MIN_SIDE_PANEL_CONTAINER_WIDTH || width > height * MIN_SIDE_PANEL_ASPECT_RATIO);
  const hasBottomPanel = panelContent !== null && !hasSidePanel;
  const controlsBottom = safeArea.bottom + (hasBottomPanel ? panelHeight + PANEL_MARGIN : 0);
  const tabBarHeight = Math.max(0, windowSize.height - height);
  // Over a card, a toast covers the zoom buttons; any higher, it would cover the selected marker.
  const toastBottom = controlsBottom + (hasBottomPanel ? 0 : MAP_BUTTONS_HEIGHT + spacing.sm);
  useToastClearance(isVisible ? tabBarHeight + toastBottom : 0);

  const insets = {
    top: safeArea.top + TOP_BAR_HEIGHT,
    right: safeArea.right,
    bottom: controlsBottom + (panelContent === null ? CORNER_ACTION_HEIGHT : 0),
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
        {topBar}
        <View style={styles.bottomRow}>
          <View style={styles.leftColumn}>
            {panelContent === null && cornerAction}
            {hasSidePanel && <SidePanel onClose={onClosePanel}>{panelContent}</SidePanel>}
          </View>
          <MapButtons {...buttonActions} isCompact={hasBottomPanel} />
        </View>
      </View>
      {hasBottomPanel && (
        <BottomPanel
          containerWidth={width}
          maxHeight={height * MAX_PANEL_HEIGHT_FRACTION}
          bottomInset={safeArea.bottom}
          onHeightChange={setPanelHeight}
          onClose={onClosePanel}
        >
          {panelContent}
        </BottomPanel>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, overflow: "hidden" },
  statusBarScrim: { position: "absolute", top: 0, right: 0, left: 0, pointerEvents: "none" },
  controls: { gap: spacing.xxs, pointerEvents: "box-none" },
  bottomRow: {
    flex: 1,
    flexDirection: "row",
    alignItems: "flex-end",
    justifyContent: "space-between",
    pointerEvents: "box-none",
  },
  leftColumn: { flexShrink: 1, maxHeight: "100%", pointerEvents: "box-none" },
});
