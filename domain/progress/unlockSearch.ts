import { getItem } from "@/domain/game/lookups";
import { searchByName } from "@/domain/game/nameSearch";
import type { GameData, Unlockable } from "@/domain/game/types";
import { getRewards } from "./rewards";

/** One name under which an unlockable can be found. */
interface UnlockSearchTerm {
  name: string;
  unlockable: Unlockable;
}

/** An unlockable is found by its name, by what it unlocks, and an elevator phase by its parts. */
export function listSearchTerms(game: GameData, unlockables: readonly Unlockable[]): UnlockSearchTerm[] {
  return unlockables.flatMap((unlockable) => {
    const { names, recipes } = getRewards(game, unlockable.id);
    const items = unlockable.kind === "elevatorPhase" ? unlockable.costs : recipes.map(({ outputs }) => outputs[0]);
    const itemNames = items.map(({ itemId }) => getItem(game, itemId).name);
    return Array.from(new Set([unlockable.name, ...names, ...itemNames]), (name) => ({ name, unlockable }));
  });
}

/** Best match first, each unlockable once. */
export function searchUnlockables(query: string, terms: readonly UnlockSearchTerm[]): Unlockable[] {
  return [...new Set(searchByName(query, terms, ["name"]).map(({ unlockable }) => unlockable))];
}
