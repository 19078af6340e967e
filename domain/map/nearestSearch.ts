import type { MapData, MapPoint, MapPointType, Purity, SlugColour } from "@/domain/game/types";
import type { WorldData } from "@/domain/world/worldData";
import { getDistance } from "./geometry";
import type { Point2D } from "./mapBounds";

/** A point matches when it satisfies every field that is set. Well cores have no purity and geysers no resource. */
export interface PointFilter {
  types: readonly MapPointType[];
  resourceId?: string;
  purity?: Purity;
  slugColour?: SlugColour;
  isUncollectedOnly?: boolean;
  isUnclaimedOnly?: boolean;
}

export type PointMarks = Pick<WorldData, "collected" | "claims">;

function createPointPredicate(filter: PointFilter, { collected, claims }: PointMarks): (point: MapPoint) => boolean {
  const { types, resourceId, purity, slugColour, isUncollectedOnly, isUnclaimedOnly } = filter;
  return (point) =>
    types.includes(point.type) &&
    (resourceId === undefined || point.resourceId === resourceId) &&
    (purity === undefined || point.purity === purity) &&
    (slugColour === undefined || point.slugColour === slugColour) &&
    !(isUncollectedOnly && collected.has(point.id)) &&
    !(isUnclaimedOnly && claims.has(point.wellId ?? point.id));
}

export function filterPoints(mapData: MapData, marks: PointMarks, filter: PointFilter): MapPoint[] {
  return mapData.points.filter(createPointPredicate(filter, marks));
}

/**
 * Returns the match with the least horizontal distance from `origin`, or null if there is none.
 * For the next nearest match, pass the ids of the earlier results as `excludedIds`.
 */
export function findNearestPoint(
  mapData: MapData,
  marks: PointMarks,
  origin: Point2D,
  filter: PointFilter,
  excludedIds: readonly string[] = [],
): MapPoint | null {
  const isMatch = createPointPredicate(filter, marks);
  let nearestPoint: MapPoint | null = null;
  let nearestDistance = Infinity;
  for (const point of mapData.points) {
    // One subtraction rejects most points.
    if (Math.abs(point.x - origin.x) >= nearestDistance || !isMatch(point)) continue;
    const distance = getDistance(origin, point);
    if (distance < nearestDistance && !excludedIds.includes(point.id)) {
      nearestPoint = point;
      nearestDistance = distance;
    }
  }
  return nearestPoint;
}
