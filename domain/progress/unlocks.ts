import type { GameData, Unlockable } from "@/domain/game/types";
import { putRow, type RowWrite } from "@/domain/world/rowChanges";
import type { WorldData } from "@/domain/world/worldData";

export type UnlockRows = WorldData["unlocks"];

export function isUnlocked(unlocks: UnlockRows, unlockableId: string): boolean {
  return unlocks.get(unlockableId)?.unlocked ?? false;
}

export function countUnlocked(unlocks: UnlockRows, unlockables: readonly Unlockable[]): number {
  return unlockables.reduce((count, { id }) => count + Number(isUnlocked(unlocks, id)), 0);
}

export function sortLockedFirst(unlocks: UnlockRows, unlockables: readonly Unlockable[]): Unlockable[] {
  return [...unlockables].sort(
    (first, second) => Number(isUnlocked(unlocks, first.id)) - Number(isUnlocked(unlocks, second.id)),
  );
}

export function countChangedUnlocks(before: UnlockRows, after: UnlockRows): number {
  const ids = new Set([...before.keys(), ...after.keys()]);
  return [...ids].filter((id) => isUnlocked(before, id) !== isUnlocked(after, id)).length;
}

export function listUnlockables(game: GameData, kind: Unlockable["kind"]): Unlockable[] {
  return [...game.unlockables.values()].filter((unlockable) => unlockable.kind === kind);
}

/** Skips the rows that are already in that state, so that imported rows keep their source. */
export function getSetUnlockedWrites(
  unlocks: UnlockRows,
  unlockables: readonly Unlockable[],
  unlocked: boolean,
): RowWrite[] {
  return unlockables
    .filter(({ id }) => isUnlocked(unlocks, id) !== unlocked)
    .map(({ id }) => putRow("unlocks", { unlockableId: id, unlocked, source: "manual" }));
}
