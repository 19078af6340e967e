import { useMemo, useState } from "react";
import { useDebounce } from "use-debounce";
import { useGameSelection } from "@/components/game/useGameSelection";
import { SEARCH_DEBOUNCE_MS } from "@/components/game/useItemSearch";
import type { Unlockable } from "@/domain/game/types";
import { listSearchTerms, searchUnlockables } from "@/domain/progress/unlockSearch";

interface UnlockSearch {
  query: string;
  setQuery: (query: string) => void;
  /** Null while the query is empty. */
  results: readonly Unlockable[] | null;
}

/** Starts as a search for `revealed` that finds nothing else, although other unlockables may share its name. */
export function useUnlockSearch(unlockables: readonly Unlockable[], revealed?: Unlockable): UnlockSearch {
  const [query, setQuery] = useState(revealed?.name ?? "");
  const [debouncedQuery] = useDebounce(query.trim(), SEARCH_DEBOUNCE_MS);
  // A list that is not being searched need not re-render when the game data changes.
  const game = useGameSelection((currentGame) => (debouncedQuery === "" ? null : currentGame));
  const results = useMemo(() => {
    if (!game) return null;
    if (debouncedQuery === revealed?.name) return [revealed];
    return searchUnlockables(debouncedQuery, listSearchTerms(game, unlockables));
  }, [debouncedQuery, game, revealed, unlockables]);
  return { query, setQuery, results };
}
