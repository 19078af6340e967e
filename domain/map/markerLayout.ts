import type { MapPoint, MapPointType } from "@/domain/game/types";
import { createDiscPlacer } from "./discPlacer";
import type { Point2D, Rectangle } from "./mapBounds";

/** The part of the world that markers are drawn for. */
export interface MarkerFrame {
  /** In metres. */
  rect: Rectangle;
  /** In dp per metre. */
  scale: number;
}

/** `x` and `y` are in dp from the top left corner of the frame. */
export interface Marker extends Point2D {
  point: MapPoint;
}

export interface MarkerLayout {
  frame: MarkerFrame;
  /** Markers with a glyph. They never overlap, so one may be moved a little from its point. */
  badges: Marker[];
  dots: Marker[];
  dotRadius: number;
}

export const BADGE_RADII: Readonly<Record<MapPointType, number>> = {
  node: 14,
  wellCore: 14,
  geyser: 14,
  crashSite: 12,
  somersloop: 12,
  sphere: 12,
  slug: 11,
  wellSatellite: 11,
};

/** As the map zooms in, the types of each rank turn from dots into badges together. */
const BADGE_RANKS: Readonly<Record<MapPointType, number>> = {
  node: 0,
  wellCore: 0,
  geyser: 0,
  crashSite: 1,
  somersloop: 1,
  sphere: 1,
  slug: 2,
  wellSatellite: 2,
};
const RANK_COUNT = 3;

const LAND_AREA_M2 = 27_000_000;
/** Points become badges when each would have a square of land with this side, in dp. */
const MIN_BADGE_SPACING = 62;
const BADGE_MARGIN = 1.25;
/** A badge may move from its point by this many dp, or by `MAX_SHIFT_M` metres where that is more. */
const MAX_SHIFT = 24;
const MAX_SHIFT_M = 60;
const MIN_DOT_RADIUS = 1.1;
const MAX_DOT_RADIUS = 5;
const DOT_RADIUS_PER_SPACING = 0.14;

export function toFramePoint({ rect, scale }: MarkerFrame, { x, y }: Point2D): Point2D {
  return { x: (x - rect.x) * scale, y: (y - rect.y) * scale };
}

export function toWorldPoint({ rect, scale }: MarkerFrame, { x, y }: Point2D): Point2D {
  return { x: rect.x + x / scale, y: rect.y + y / scale };
}

/** The mean distance in dp between `pointCount` points spread over the land. */
function getMeanSpacing(pointCount: number, scale: number): number {
  return scale * Math.sqrt(LAND_AREA_M2 / pointCount);
}

/**
 * Culls `points` to `frame` and decides between badge and dot. The decision uses the density over the whole map, so
 * a pan changes no marker. `highlightedPoints` are badges at any scale and take their positions first.
 */
export function layOutMarkers(
  points: readonly MapPoint[],
  frame: MarkerFrame,
  highlightedPoints: readonly MapPoint[] = [],
): MarkerLayout {
  const { rect, scale } = frame;
  const right = rect.x + rect.width;
  const bottom = rect.y + rect.height;
  const cullMarkers = (candidates: readonly MapPoint[]): Marker[] =>
    candidates
      .filter(({ x, y }) => x >= rect.x && x <= right && y >= rect.y && y <= bottom)
      .map((point) => ({ point, x: (point.x - rect.x) * scale, y: (point.y - rect.y) * scale }));

  const highlighted = new Set(highlightedPoints);
  const pointsByRank = Array.from({ length: RANK_COUNT }, (): MapPoint[] => []);
  for (const point of points) {
    if (!highlighted.has(point)) pointsByRank[BADGE_RANKS[point.type]]?.push(point);
  }

  let badgeCandidates = cullMarkers(highlightedPoints);
  let dots: Marker[] = [];
  let pointCount = 0;
  for (const rankPoints of pointsByRank) {
    pointCount += rankPoints.length;
    const markers = cullMarkers(rankPoints);
    if (getMeanSpacing(pointCount, scale) >= MIN_BADGE_SPACING) badgeCandidates = badgeCandidates.concat(markers);
    else dots = dots.concat(markers);
  }

  const placeDisc = createDiscPlacer(BADGE_RADII.node + BADGE_MARGIN, Math.max(MAX_SHIFT, MAX_SHIFT_M * scale));
  const badges: Marker[] = [];
  for (const marker of badgeCandidates) {
    const position = placeDisc(marker, BADGE_RADII[marker.point.type] + BADGE_MARGIN);
    if (position) badges.push({ point: marker.point, x: position.x, y: position.y });
    else dots.push(marker);
  }

  const idealDotRadius = DOT_RADIUS_PER_SPACING * getMeanSpacing(pointCount, scale);
  return { frame, badges, dots, dotRadius: Math.min(MAX_DOT_RADIUS, Math.max(MIN_DOT_RADIUS, idealDotRadius)) };
}
