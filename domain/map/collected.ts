import type { CollectibleType, MapData, MapPoint } from "@/domain/game/types";
import { deleteRow, putRow, type RowWrite } from "@/domain/world/rowChanges";
import type { WorldData } from "@/domain/world/worldData";
import { getSetMarkerWrites } from "./playerMarker";

export const COLLECTIBLE_TYPES: readonly CollectibleType[] = ["slug", "somersloop", "sphere", "crashSite"];

export type CollectiblePoint = MapPoint & { type: CollectibleType };

export interface CollectedCount {
  collected: number;
  total: number;
}

export type CollectedCounts = Record<CollectibleType, CollectedCount>;

export function isCollectible(point: MapPoint): point is CollectiblePoint {
  return (COLLECTIBLE_TYPES as readonly string[]).includes(point.type);
}

/** Iterates over the bundled points, so a row with an unknown or non-collectible id is never counted. */
export function countCollected(mapData: MapData, collected: WorldData["collected"]): CollectedCounts {
  const createCount = (): CollectedCount => ({ collected: 0, total: 0 });
  const counts: CollectedCounts = {
    slug: createCount(),
    somersloop: createCount(),
    sphere: createCount(),
    crashSite: createCount(),
  };
  for (const point of mapData.points) {
    if (!isCollectible(point)) continue;
    const count = counts[point.type];
    count.total += 1;
    if (collected.has(point.id)) count.collected += 1;
  }
  return counts;
}

/** Returns no writes if `point` is not a collectible or is already collected. */
function getCollectWrites(data: WorldData, point: MapPoint, collectedAt: string): RowWrite[] {
  if (!isCollectible(point) || data.collected.has(point.id)) return [];
  return [putRow("collected", { pointId: point.id, collectedAt, source: "manual" })];
}

/** Marks `point` collected and moves the player to it. */
export function getCollectAndMoveWrites(data: WorldData, point: MapPoint, now: string): RowWrite[] {
  if (data.collected.has(point.id)) return [];
  return [...getCollectWrites(data, point, now), ...getSetMarkerWrites(point, now)];
}

export function getUncollectWrites(data: WorldData, pointId: string): RowWrite[] {
  const row = data.collected.get(pointId);
  return row ? [deleteRow("collected", row)] : [];
}

export function getToggleCollectedWrites(data: WorldData, point: MapPoint, collectedAt: string): RowWrite[] {
  return data.collected.has(point.id) ? getUncollectWrites(data, point.id) : getCollectWrites(data, point, collectedAt);
}
