import { memo, useCallback, useImperativeHandle, useRef, useState, type Ref } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View, type AccessibilityActionEvent } from "react-native";
import { TILE_SETS } from "@/assets/map/tileSets";
import type { MapPoint } from "@/domain/game/types";
import { findDoubleTappedCollectibles, findNearestDrawnPoint, findTappedPoint } from "@/domain/map/hitTest";
import { MAP_BOUNDS, type Point2D } from "@/domain/map/mapBounds";
import type { MarkerLayout } from "@/domain/map/markerLayout";
import { getRegionAt } from "@/domain/map/terrain";
import { PanZoom, type PanZoomHandle, type PanZoomTouch, type PanZoomView } from "@/ui/PanZoom";
import { getViewportCentre, toContentPoint, toViewportPoint, ZERO_INSETS, type Insets } from "@/ui/PanZoom/camera";
import { useTheme } from "@/ui/theme";
import {
  addFitMargin,
  createInitialCamera,
  DETAIL_SCALE,
  getCameraLimits,
  getCompanionScale,
  getContentBounds,
  getMapView,
  toContent,
  toWorld,
  type InitialMapView,
  type MapView,
} from "./mapCamera";
import { MapContent, type MapContentProps } from "./MapContent";
import { ScaleBar } from "./ScaleBar";

/** Animated camera moves within `insets`. They have no effect before the first `onViewChange`. */
export interface MapCanvasHandle {
  /** Also zooms in until markers show their glyphs, or less far if that keeps `companion` in view. */
  centreOn: (position: Point2D, companion?: Point2D | null) => void;
  fitPoints: (positions: readonly Point2D[]) => void;
  /** Pans only if `position` is covered or outside the viewport. */
  bringIntoView: (position: Point2D) => void;
  /** The position in the middle of the uncovered area. */
  getCentre: () => Point2D | null;
  zoomIn: () => void;
  zoomOut: () => void;
}

export interface MapCanvasProps extends MapContentProps {
  ref?: Ref<MapCanvasHandle>;
  testID: string;
  /** The edges of the canvas that controls and cards cover. */
  insets?: Insets;
  /** Defaults to all the land. */
  initialView?: InitialMapView | null;
  /** Called for the initial view and whenever the camera comes to rest. */
  onViewChange?: (view: MapView) => void;
  /** Null for empty ground. */
  onPointPress?: (point: MapPoint | null) => void;
  /** The collectibles under a double-tap, nearest first. Without any, or without this callback, the map zooms in. */
  onCollectiblesDoubleTap?: (points: readonly MapPoint[]) => void;
  onLongPress?: (position: Point2D) => void;
}

const ZOOM_STEP = 2;
const CAMERA_ACTION_NAMES = ["zoomIn", "zoomOut", "north", "east", "south", "west"] as const;

/** The world map with the active world's marks. It fills its parent. */
export const MapCanvas = memo(function MapCanvas({
  ref,
  testID,
  insets = ZERO_INSETS,
  initialView = null,
  onViewChange,
  onPointPress,
  onCollectiblesDoubleTap,
  onLongPress,
  ...contentProps
}: MapCanvasProps) {
  const { t } = useTranslation("map");
  const { backgroundColor } = TILE_SETS[useTheme().colorScheme];
  const windowSize = useWindowDimensions();
  const panZoomRef = useRef<PanZoomHandle>(null);
  const layoutRef = useRef<MarkerLayout>(null);
  const [view, setView] = useState<PanZoomView | null>(null);
  const viewport = view?.viewport ?? windowSize;
  const centre = view && toWorld(toContentPoint(view.camera, getViewportCentre(viewport, insets)));

  const zoomBy = (factor: number): void => panZoomRef.current?.zoomBy(factor, getViewportCentre(viewport, insets));

  useImperativeHandle(ref, () => ({
    centreOn: (position, companion) => {
      const scale = companion
        ? getCompanionScale(position, companion, viewport, insets)
        : Math.max(DETAIL_SCALE, view?.camera.scale ?? 0);
      panZoomRef.current?.centreOn(toContent(position), { scale, insets });
    },
    fitPoints: (positions) => {
      if (positions.length === 0) return;
      panZoomRef.current?.fitRect(getContentBounds(positions), {
        maxScale: DETAIL_SCALE,
        insets: addFitMargin(insets),
      });
    },
    bringIntoView: (position) => {
      if (!view) return;
      const { x, y } = toViewportPoint(view.liveCamera.get(), toContent(position));
      const { top, right, bottom, left } = addFitMargin(insets);
      const isUncovered = x > left && x < viewport.width - right && y > top && y < viewport.height - bottom;
      if (!isUncovered) panZoomRef.current?.centreOn(toContent(position), { insets });
    },
    getCentre: () => centre,
    zoomIn: () => zoomBy(ZOOM_STEP),
    zoomOut: () => zoomBy(1 / ZOOM_STEP),
  }));

  const handleTap = useCallback(
    ({ contentPoint }: PanZoomTouch) =>
      onPointPress?.(layoutRef.current && findTappedPoint(layoutRef.current, toWorld(contentPoint))),
    [onPointPress],
  );

  const handleDoubleTap = useCallback(
    ({ contentPoint, viewportPoint }: PanZoomTouch) => {
      const points = layoutRef.current ? findDoubleTappedCollectibles(layoutRef.current, toWorld(contentPoint)) : [];
      if (points.length > 0 && onCollectiblesDoubleTap) onCollectiblesDoubleTap(points);
      else panZoomRef.current?.zoomBy(ZOOM_STEP, viewportPoint);
    },
    [onCollectiblesDoubleTap],
  );

  const handleLongPress = useCallback(
    ({ contentPoint }: PanZoomTouch) => onLongPress?.(toWorld(contentPoint)),
    [onLongPress],
  );

  function handleCameraSettled(settledView: PanZoomView): void {
    setView(settledView);
    onViewChange?.(getMapView(settledView.camera, settledView.viewport));
  }

  function panBy(east: number, south: number): void {
    if (!view || !centre) return;
    const stepM = viewport.width / 2 / view.camera.scale;
    panZoomRef.current?.centreOn(toContent({ x: centre.x + east * stepM, y: centre.y + south * stepM }), { insets });
  }

  function pressCentrePoint(): void {
    if (centre && layoutRef.current) onPointPress?.(findNearestDrawnPoint(layoutRef.current, centre));
  }

  function handleAccessibilityAction({ nativeEvent: { actionName } }: AccessibilityActionEvent): void {
    const handlers: Partial<Record<string, () => void>> = {
      zoomIn: () => zoomBy(ZOOM_STEP),
      zoomOut: () => zoomBy(1 / ZOOM_STEP),
      north: () => panBy(0, -1),
      east: () => panBy(1, 0),
      south: () => panBy(0, 1),
      west: () => panBy(-1, 0),
      openMarker: pressCentrePoint,
      setPosition: () => centre && onLongPress?.(centre),
    };
    handlers[actionName]?.();
  }

  const actionNames = [
    ...CAMERA_ACTION_NAMES,
    ...(onPointPress ? ["openMarker" as const] : []),
    ...(onLongPress ? ["setPosition" as const] : []),
  ];

  return (
    <View
      accessible
      role="img"
      aria-label={centre ? t("canvas.centredOn", { region: getRegionAt(centre).name }) : t("canvas.label")}
      accessibilityActions={actionNames.map((name) => ({ name, label: t(`canvas.${name}`) }))}
      onAccessibilityAction={handleAccessibilityAction}
      style={[styles.canvas, { backgroundColor }]}
    >
      <PanZoom
        ref={panZoomRef}
        testID={testID}
        contentSize={MAP_BOUNDS}
        {...getCameraLimits(viewport)}
        getInitialCamera={(bounds) => createInitialCamera(initialView, bounds.viewport, insets)}
        onCameraSettled={handleCameraSettled}
        onTap={onPointPress && handleTap}
        onDoubleTap={handleDoubleTap}
        onLongPress={onLongPress && handleLongPress}
      >
        {(settledView) => <MapContent view={settledView} layoutRef={layoutRef} {...contentProps} />}
      </PanZoom>
      {view && <ScaleBar scale={view.camera.scale} left={insets.left} bottom={insets.bottom} />}
    </View>
  );
});

const styles = StyleSheet.create({ canvas: { flex: 1 } });
