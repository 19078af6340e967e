import type { MapPoint } from "@/domain/game/types";
import { isCollectible } from "./collected";
import type { Point2D } from "./mapBounds";
import { BADGE_RADII, toFramePoint, type Marker, type MarkerLayout } from "./markerLayout";

/** Half of a 44 dp touch target. */
const TAP_RADIUS = 22;
/** A double-tap writes data, so it has to be closer. */
const DOUBLE_TAP_RADIUS = 17;
/** With more candidates than this the player cannot have aimed at one, and a list of them would not help. */
const MAX_CHOICE_COUNT = 6;

/** Returns the points drawn within `radius` dp of `worldPoint`: the badge that covers it, then the nearest first. */
function findPointsWithin(layout: MarkerLayout, worldPoint: Point2D, radius: number): MapPoint[] {
  const touch = toFramePoint(layout.frame, worldPoint);
  const getDistance = ({ x, y }: Marker): number => Math.hypot(x - touch.x, y - touch.y);
  const isHit = (marker: Marker): boolean => Math.abs(marker.x - touch.x) <= radius && getDistance(marker) <= radius;
  const badges = layout.badges.filter(isHit);
  const coveringBadge = badges.find((badge) => getDistance(badge) <= BADGE_RADII[badge.point.type]);
  const getSortKey = (marker: Marker): number => (marker === coveringBadge ? -1 : getDistance(marker));
  return [...badges, ...layout.dots.filter(isHit)]
    .sort((first, second) => getSortKey(first) - getSortKey(second))
    .map(({ point }) => point);
}

export function findTappedPoint(layout: MarkerLayout, worldPoint: Point2D): MapPoint | null {
  return findPointsWithin(layout, worldPoint, TAP_RADIUS)[0] ?? null;
}

/** The screen reader's equivalent of a tap, which has no touch target to stay within. */
export function findNearestDrawnPoint(layout: MarkerLayout, worldPoint: Point2D): MapPoint | null {
  return findPointsWithin(layout, worldPoint, Infinity)[0] ?? null;
}

/**
 * Returns the collectibles that a double-tap may mean, nearest first. A single result is unambiguous: no other
 * collectible is under the finger, and no marker of another type is nearer.
 */
export function findDoubleTappedCollectibles(layout: MarkerLayout, worldPoint: Point2D): MapPoint[] {
  const points = findPointsWithin(layout, worldPoint, DOUBLE_TAP_RADIUS);
  const collectibles = points.filter(isCollectible);
  const isAimedElsewhere = collectibles.length === 1 && collectibles[0] !== points[0];
  return isAimedElsewhere || collectibles.length > MAX_CHOICE_COUNT ? [] : collectibles;
}
