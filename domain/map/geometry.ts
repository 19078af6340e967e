import type { Position } from "@/domain/game/types";
import type { Point2D } from "./mapBounds";

const COMPASS_DIRECTIONS = [
  "north",
  "northEast",
  "east",
  "southEast",
  "south",
  "southWest",
  "west",
  "northWest",
] as const;

export type CompassDirection = (typeof COMPASS_DIRECTIONS)[number];

/** Where a target lies as seen from an origin. */
export interface Offset {
  /** Horizontal distance in metres. */
  distanceM: number;
  /** Clockwise from north, in [0, 360). */
  bearingDeg: number;
  direction: CompassDirection;
  /** Positive when the target is above the origin. */
  heightDifferenceM: number;
}

/** Returns the horizontal distance in metres; altitude is ignored. */
export function getDistance(origin: Point2D, target: Point2D): number {
  return Math.hypot(target.x - origin.x, target.y - origin.y);
}

export function getOffset(origin: Position, target: Position): Offset {
  // North is -y.
  const bearingDeg = ((Math.atan2(target.x - origin.x, origin.y - target.y) * 180) / Math.PI + 360) % 360;
  const sectorIndex = Math.round((bearingDeg / 360) * COMPASS_DIRECTIONS.length);
  return {
    distanceM: getDistance(origin, target),
    bearingDeg,
    // Bearings from 337.5° round past the last sector, back to north.
    direction: COMPASS_DIRECTIONS[sectorIndex] ?? "north",
    heightDifferenceM: target.z - origin.z,
  };
}
