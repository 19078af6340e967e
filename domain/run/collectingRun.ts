import type { CollectibleType, MapData, MapPoint } from "@/domain/game/types";
import { getUncollectWrites, isCollectible } from "@/domain/map/collected";
import { deleteRow, putRow, type RowWrite } from "@/domain/world/rowChanges";
import type { CollectingRunRow } from "@/domain/world/rows";
import { getSingleRow, type WorldData } from "@/domain/world/worldData";

export interface RunStop {
  point: MapPoint;
  status: "pending" | "collected" | "skipped";
}

export interface RunProgress {
  stops: readonly RunStop[];
  /** In route order; the first is the next stop. Empty when the run is finished. */
  pendingPoints: readonly MapPoint[];
  collectedCount: number;
  skippedCount: number;
}

export function getCollectingRun(data: WorldData): CollectingRunRow | null {
  return getSingleRow(data, "collectingRun");
}

/** Derives progress from `collected`, so a stop that was marked on the map or by an import also counts. */
export function getRunProgress(
  mapData: MapData,
  run: CollectingRunRow,
  collected: WorldData["collected"],
): RunProgress {
  const stops = run.stopPointIds.flatMap((pointId): RunStop[] => {
    const point = mapData.pointsById.get(pointId);
    if (!point || !isCollectible(point)) return [];
    if (collected.has(pointId)) return [{ point, status: "collected" }];
    return [{ point, status: run.skippedPointIds.includes(pointId) ? "skipped" : "pending" }];
  });
  const listPoints = (status: RunStop["status"]): MapPoint[] =>
    stops.filter((stop) => stop.status === status).map(({ point }) => point);
  return {
    stops,
    pendingPoints: listPoints("pending"),
    collectedCount: listPoints("collected").length,
    skippedCount: listPoints("skipped").length,
  };
}

export function getStartRunWrites(
  pointTypes: readonly CollectibleType[],
  route: readonly MapPoint[],
  startedAt: string,
): RowWrite[] {
  const stopPointIds = route.map(({ id }) => id);
  return [putRow("collectingRun", { pointTypes, stopPointIds, skippedPointIds: [], startedAt })];
}

export function getSkipStopWrites(data: WorldData, pointId: string): RowWrite[] {
  const run = getCollectingRun(data);
  if (!run || run.skippedPointIds.includes(pointId)) return [];
  return [putRow("collectingRun", { ...run, skippedPointIds: [...run.skippedPointIds, pointId] })];
}

/** Makes a collected or skipped stop pending again. */
export function getRestoreStopWrites(data: WorldData, pointId: string): RowWrite[] {
  const run = getCollectingRun(data);
  if (!run) return [];
  const skippedPointIds = run.skippedPointIds.filter((id) => id !== pointId);
  return [...getUncollectWrites(data, pointId), putRow("collectingRun", { ...run, skippedPointIds })];
}

export function getEndRunWrites(data: WorldData): RowWrite[] {
  const run = getCollectingRun(data);
  return run ? [deleteRow("collectingRun", run)] : [];
}

export function getRetrySkippedWrites(data: WorldData): RowWrite[] {
  const run = getCollectingRun(data);
  return run ? [putRow("collectingRun", { ...run, skippedPointIds: [] })] : [];
}
