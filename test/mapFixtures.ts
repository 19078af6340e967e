import { createAvailability } from "@/domain/game/availability";
import { loadBundledGame, loadBundledMap } from "@/domain/game/bundledData";
import type { MapPoint } from "@/domain/game/types";
import { applyChanges, diffWrites, type RowWrite } from "@/domain/world/rowChanges";
import type { ClaimRow, CollectedRow } from "@/domain/world/rows";
import type { WorldData } from "@/domain/world/worldData";

export const NOW = "2026-11-02T18:00:00.000Z";
export const IRON_ORE_ID = "Desc_OreIron_C";
export const CRUDE_OIL_ID = "Desc_LiquidOil_C";

export const game = loadBundledGame();
export const mapData = loadBundledMap();

/** Unlocks the milestones up to `tier`, and nothing else. */
export function createContextAtTier(tier: number) {
  const unlockedIds = [...game.unlockables.values()]
    .filter((row) => (row.tier ?? Infinity) <= tier)
    .map(({ id }) => id);
  return { game, mapData, availability: createAvailability(game, new Set(unlockedIds)) };
}

export function listPoints(fields: Partial<MapPoint>) {
  const entries = Object.entries(fields) as [keyof MapPoint, unknown][];
  return mapData.points.filter((point) => entries.every(([key, value]) => point[key] === value));
}

export function findPoint(fields: Partial<MapPoint>) {
  return listPoints(fields)[0]!;
}

export function createClaimRow({ id }: Pick<MapPoint, "id">, fields: Partial<ClaimRow> = {}): ClaimRow {
  return { pointId: id, minerTier: 1, clockPct: 100, claimedAt: NOW, source: "manual", ...fields };
}

export function createCollectedRow({ id }: Pick<MapPoint, "id">): CollectedRow {
  return { pointId: id, collectedAt: NOW, source: "manual" };
}

export function applyWrites(data: WorldData, writes: readonly RowWrite[]) {
  return applyChanges(data, diffWrites(data, writes));
}

export function getRandomPosition(random: () => number) {
  return { x: -2800 + 6600 * random(), y: -3000 + 6000 * random(), z: 400 * random() };
}
