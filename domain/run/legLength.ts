import type { Position } from "@/domain/game/types";

/** Includes altitude, since a cave and the cliff top above it are close only on the map. */
export function getLegLength(from: Position, to: Position): number {
  return Math.hypot(to.x - from.x, to.y - from.y, to.z - from.z);
}

export function getRouteLength(positions: readonly Position[]): number {
  return positions.reduce(
    (length, position, index) => length + getLegLength(positions[index - 1] ?? position, position),
    0,
  );
}
