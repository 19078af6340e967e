import { useMemo } from "react";
import { useDebounce } from "use-debounce";
import { useAvailability, useGame } from "@/context/world";
import { listItemEntries, type ItemEntry } from "@/domain/game/itemAccess";
import { searchByName } from "@/domain/game/nameSearch";
import type { Item } from "@/domain/game/types";

export const SEARCH_DEBOUNCE_MS = 80;

/** The items that match `query`, best first; all of them for an empty query. `filter` must be a stable function. */
export function useItemSearch(query: string, filter?: (item: Item) => boolean): readonly ItemEntry[] {
  const game = useGame();
  const availability = useAvailability();
  const [debouncedQuery] = useDebounce(query, SEARCH_DEBOUNCE_MS);
  const entries = useMemo(
    () => listItemEntries(game, availability).filter(({ item }) => filter?.(item) ?? true),
    [game, availability, filter],
  );
  return useMemo(() => searchByName(debouncedQuery, entries, ["item.name"]), [debouncedQuery, entries]);
}
