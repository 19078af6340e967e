import type { ReactElement } from "react";
import Svg from "react-native-svg";
import type { MapPoint } from "@/domain/game/types";
import { PATH_UNITS_PER_DP } from "@/domain/map/markerShapes";
import type { PointMarks } from "@/domain/map/nearestSearch";
import { useMapPalette } from "./mapPalette";
import { BadgeShapes, buildMarkerPaths, MergedPath } from "./MarkerShapes";

interface MarkerBadgeProps {
  point: MapPoint;
  size?: number;
  magnification?: number;
  marks?: PointMarks;
  isSelected?: boolean;
}

export const LEGEND_BADGE_SIZE = 36;
const NO_MARKS: PointMarks = { collected: new Map(), claims: new Map() };

/** One marker as the map draws it. */
export function MarkerBadge({
  point,
  size = LEGEND_BADGE_SIZE,
  magnification = 1,
  marks = NO_MARKS,
  isSelected = false,
}: MarkerBadgeProps): ReactElement {
  const { ink, halo } = useMapPalette();
  const paths = buildMarkerPaths({ badges: [{ point, x: 0, y: 0 }], dots: [] }, marks);
  const selectionOutline = isSelected ? paths.groups[0]?.outlines : undefined;
  const viewSize = (size * PATH_UNITS_PER_DP) / magnification;
  return (
    <Svg aria-hidden width={size} height={size} viewBox={`${-viewSize / 2} ${-viewSize / 2} ${viewSize} ${viewSize}`}>
      <MergedPath d={selectionOutline} stroke={ink} strokeOpacity={0.2} width={14} />
      <MergedPath d={selectionOutline} stroke={ink} width={7} />
      <MergedPath d={selectionOutline} stroke={halo} fill={halo} width={3.6} />
      <BadgeShapes paths={paths} />
    </Svg>
  );
}
