import type { GameData, Unlockable } from "@/domain/game/types";
import { isUnlocked, type UnlockRows } from "./unlocks";

export type AlternateFilter = "all" | "findable" | "unlocked";

/** True if a hard drive can offer `alternate`. Tier 0 counts as complete, as it does for the planner. */
export function areRequirementsMet(game: GameData, unlocks: UnlockRows, alternate: Unlockable): boolean {
  return alternate.requires.every((ids) =>
    ids.some((id) => isUnlocked(unlocks, id) || game.unlockables.get(id)?.tier === 0),
  );
}

export function filterAlternates(
  game: GameData,
  unlocks: UnlockRows,
  alternates: readonly Unlockable[],
  filter: AlternateFilter,
): readonly Unlockable[] {
  switch (filter) {
    case "all":
      return alternates;
    case "unlocked":
      return alternates.filter(({ id }) => isUnlocked(unlocks, id));
    case "findable":
      return alternates.filter(
        (alternate) => !isUnlocked(unlocks, alternate.id) && areRequirementsMet(game, unlocks, alternate),
      );
  }
}
