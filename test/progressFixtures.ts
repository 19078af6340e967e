import { loadBundledGame } from "@/domain/game/bundledData";
import { getSetTierWrites } from "@/domain/progress/tiers";
import { applyChanges, diffWrites, type RowWrite } from "@/domain/world/rowChanges";
import { createWorldData, type WorldData } from "@/domain/world/worldData";

export const game = loadBundledGame();

export function findUnlockable(name: string) {
  const unlockable = [...game.unlockables.values()].find((candidate) => candidate.name === name);
  if (!unlockable) throw new Error(`No unlockable has the name "${name}".`);
  return unlockable;
}

export function applyWrites(data: WorldData, writes: readonly RowWrite[]) {
  return applyChanges(data, diffWrites(data, writes));
}

export function createUnlockRows(...names: string[]) {
  return names.map((name) => ({ unlockableId: findUnlockable(name).id, unlocked: true, source: "manual" as const }));
}

/** Everything up to `tier`, plus the unlockables in `names`. */
export function createDataAtTier(tier: number, ...names: string[]) {
  const data = createWorldData({ unlocks: createUnlockRows(...names) });
  return applyWrites(data, getSetTierWrites(game, createWorldData().unlocks, tier));
}
