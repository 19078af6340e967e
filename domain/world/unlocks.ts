import type { WorldData } from "./worldData";

export function getUnlockedIds(unlocks: WorldData["unlocks"]): ReadonlySet<string> {
  return new Set([...unlocks.values()].filter((row) => row.unlocked).map((row) => row.unlockableId));
}
