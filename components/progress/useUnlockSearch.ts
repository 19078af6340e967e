import { useDeferredValue, useMemo, useState } from "react";
import { useGame } from "@/context/world";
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
  const game = useGame();
  const [query, setQuery] = useState(revealed?.name ?? "");
  const deferredQuery = useDeferredValue(query).trim();
  const results = useMemo(() => {
    if (deferredQuery === "") return null;
    if (deferredQuery === revealed?.name) return [revealed];
    return searchUnlockables(deferredQuery, listSearchTerms(game, unlockables));
  }, [deferredQuery, game, revealed, unlockables]);
  return { query, setQuery, results };
}
