import type { ReactElement } from "react";
import type { SharedValue } from "react-native-reanimated";
import Svg, { Circle } from "react-native-svg";
import type { MapPoint } from "@/domain/game/types";
import type { Point2D } from "@/domain/map/mapBounds";
import { toWorldPoint, type MarkerLayout } from "@/domain/map/markerLayout";
import { PATH_UNITS_PER_DP } from "@/domain/map/markerShapes";
import type { PointMarks } from "@/domain/map/nearestSearch";
import type { Camera } from "@/ui/PanZoom/camera";
import { useTheme } from "@/ui/theme";
import { MapAnchor } from "./MapAnchor";
import { useMapPalette } from "./mapPalette";
import { BadgeShapes, buildMarkerPaths, MergedPath } from "./MarkerShapes";

const PLAYER_SIZE = 44;
const SELECTION_SIZE = 60;
const SELECTION_MAGNIFICATION = 1.35;

export function PlayerPin(props: { position: Point2D; liveCamera: SharedValue<Camera> }): ReactElement {
  const { colors } = useTheme();
  const { shadow } = useMapPalette();
  const centre = { cx: PLAYER_SIZE / 2, cy: PLAYER_SIZE / 2 };
  return (
    <MapAnchor {...props} width={PLAYER_SIZE} height={PLAYER_SIZE} testID="map-player">
      <Svg width={PLAYER_SIZE} height={PLAYER_SIZE}>
        <Circle {...centre} r={21} fill={colors.accent} fillOpacity={0.26} stroke={colors.accent} strokeOpacity={0.5} />
        <Circle {...centre} r={11} fill={shadow} />
        <Circle {...centre} r={8} fill={colors.accent} stroke={colors.thumb} strokeWidth={3} />
      </Svg>
    </MapAnchor>
  );
}

interface SelectionPinProps {
  point: MapPoint;
  layout: MarkerLayout;
  marks: PointMarks;
  liveCamera: SharedValue<Camera>;
}

/** An enlarged badge over the marker of `point`. It is drawn apart, so that selecting redraws no other marker. */
export function SelectionPin({ point, layout, marks, liveCamera }: SelectionPinProps): ReactElement {
  const { ink, halo } = useMapPalette();
  const badge = layout.badges.find((candidate) => candidate.point.id === point.id);
  const paths = buildMarkerPaths({ badges: [{ point, x: 0, y: 0 }], dots: [] }, marks);
  const outline = paths.groups[0]?.outlines;
  const viewSize = (SELECTION_SIZE * PATH_UNITS_PER_DP) / SELECTION_MAGNIFICATION;
  return (
    <MapAnchor
      position={badge ? toWorldPoint(layout.frame, badge) : point}
      width={SELECTION_SIZE}
      height={SELECTION_SIZE}
      liveCamera={liveCamera}
      testID="map-selection"
    >
      <Svg
        width={SELECTION_SIZE}
        height={SELECTION_SIZE}
        viewBox={`${-viewSize / 2} ${-viewSize / 2} ${viewSize} ${viewSize}`}
      >
        <MergedPath d={outline} stroke={ink} strokeOpacity={0.2} width={14} />
        <MergedPath d={outline} stroke={ink} width={7} />
        <MergedPath d={outline} stroke={halo} fill={halo} width={3.6} />
        <BadgeShapes paths={paths} />
      </Svg>
    </MapAnchor>
  );
}
