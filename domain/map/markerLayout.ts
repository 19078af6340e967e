import type { MapPoint, MapPointType } from "@/domain/game/types";
import type { Point2D, Rectangle } from "./mapBounds";
import { MAX_MAP_SCALE } from "./tiles";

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
const BADGE_GAP = 2.5;
/** A badge may move from its point by this many dp, or by `MAX_SHIFT_M` metres where that is more. */
const MAX_SHIFT = 24;
const MAX_SHIFT_M = 60;
const SHIFT_STEP = 6;
const SHIFT_DIRECTION_COUNT = 12;
const GRID_CELL_SIZE = 2 * BADGE_RADII.node + BADGE_GAP + MAX_SHIFT_M * MAX_MAP_SCALE;
/** More than the columns of any frame, so that cell keys are unique. */
const GRID_STRIDE = 1024;
const MIN_DOT_RADIUS = 1.1;
const MAX_DOT_RADIUS = 4.5;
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

function getCellKey({ x, y }: Point2D): number {
  return Math.floor(y / GRID_CELL_SIZE) * GRID_STRIDE + Math.floor(x / GRID_CELL_SIZE);
}

function getClearance(first: Marker, second: Marker): number {
  return BADGE_RADII[first.point.type] + BADGE_RADII[second.point.type] + BADGE_GAP;
}

function listNearbyBadges(badgesByCell: Map<number, Marker[]>, marker: Marker): Marker[] {
  const centreKey = getCellKey(marker);
  const badges: Marker[] = [];
  for (let rowKey = centreKey - GRID_STRIDE; rowKey <= centreKey + GRID_STRIDE; rowKey += GRID_STRIDE) {
    for (let key = rowKey - 1; key <= rowKey + 1; key++) {
      const cellBadges = badgesByCell.get(key);
      if (cellBadges) badges.push(...cellBadges);
    }
  }
  return badges;
}

/** Searches growing circles around `marker` for a free position; null if there is none within `maxShift` dp. */
function findFreePosition(nearbyBadges: readonly Marker[], marker: Marker, maxShift: number): Marker | null {
  const isFree = (x: number, y: number): boolean =>
    nearbyBadges.every((badge) => (badge.x - x) ** 2 + (badge.y - y) ** 2 >= getClearance(badge, marker) ** 2);
  if (isFree(marker.x, marker.y)) return marker;

  for (let shift = SHIFT_STEP; shift <= maxShift; shift += SHIFT_STEP) {
    for (let directionIndex = 0; directionIndex < SHIFT_DIRECTION_COUNT; directionIndex++) {
      const angle = (2 * Math.PI * directionIndex) / SHIFT_DIRECTION_COUNT;
      const x = marker.x + shift * Math.cos(angle);
      const y = marker.y + shift * Math.sin(angle);
      if (isFree(x, y)) return { point: marker.point, x, y };
    }
  }
  return null;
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

  const maxShift = Math.max(MAX_SHIFT, MAX_SHIFT_M * scale);
  const badges: Marker[] = [];
  const badgesByCell = new Map<number, Marker[]>();
  for (const marker of badgeCandidates) {
    const badge = findFreePosition(listNearbyBadges(badgesByCell, marker), marker, maxShift);
    if (badge) {
      badges.push(badge);
      badgesByCell.set(getCellKey(badge), [...(badgesByCell.get(getCellKey(badge)) ?? []), badge]);
    } else {
      dots.push(marker);
    }
  }

  const idealDotRadius = DOT_RADIUS_PER_SPACING * getMeanSpacing(pointCount, scale);
  return { frame, badges, dots, dotRadius: Math.min(MAX_DOT_RADIUS, Math.max(MIN_DOT_RADIUS, idealDotRadius)) };
}
