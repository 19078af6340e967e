import type { ReactElement } from "react";
import type { DerivedValue } from "react-native-reanimated";
import Svg, { Circle } from "react-native-svg";
import type { MapPoint } from "@/domain/game/types";
import type { Point2D } from "@/domain/map/mapBounds";
import { toWorldPoint, type MarkerLayout } from "@/domain/map/markerLayout";
import type { PointMarks } from "@/domain/map/nearestSearch";
import { useTheme } from "@/ui/theme";
import { MapAnchor } from "./MapAnchor";
import { useMapPalette } from "./mapPalette";
import { MarkerBadge } from "./MarkerBadge";

const PLAYER_SIZE = 44;
const SELECTION_SIZE = 60;
const SELECTION_MAGNIFICATION = 1.35;

export function PlayerSymbol({ size = PLAYER_SIZE }: { size?: number }): ReactElement {
  const { colors } = useTheme();
  const { shadow } = useMapPalette();
  const centre = { cx: PLAYER_SIZE / 2, cy: PLAYER_SIZE / 2 };
  return (
    <Svg aria-hidden width={size} height={size} viewBox={`0 0 ${PLAYER_SIZE} ${PLAYER_SIZE}`}>
      <Circle {...centre} r={21} fill={colors.accent} fillOpacity={0.26} stroke={colors.accent} strokeOpacity={0.5} />
      <Circle {...centre} r={11} fill={shadow} />
      <Circle {...centre} r={8} fill={colors.accent} stroke={colors.thumb} strokeWidth={3} />
    </Svg>
  );
}

export function PlayerPin(props: { position: Point2D; liveScale: DerivedValue<number> }): ReactElement {
  return (
    <MapAnchor {...props} width={PLAYER_SIZE} height={PLAYER_SIZE} testID="map-player">
      <PlayerSymbol />
    </MapAnchor>
  );
}

interface SelectionPinProps {
  point: MapPoint;
  layout: MarkerLayout;
  marks: PointMarks;
  liveScale: DerivedValue<number>;
}

/** An enlarged badge over the marker of `point`. It is drawn apart, so that selecting redraws no other marker. */
export function SelectionPin({ point, layout, marks, liveScale }: SelectionPinProps): ReactElement {
  const badge = layout.badges.find((candidate) => candidate.point.id === point.id);
  return (
    <MapAnchor
      position={badge ? toWorldPoint(layout.frame, badge) : point}
      width={SELECTION_SIZE}
      height={SELECTION_SIZE}
      liveScale={liveScale}
      testID="map-selection"
    >
      <MarkerBadge
        point={point}
        size={SELECTION_SIZE}
        magnification={SELECTION_MAGNIFICATION}
        marks={marks}
        isSelected
      />
    </MapAnchor>
  );
}
