import { useEffect, useState } from "react";

/** The first `batchSize` items on mounting, then all. FlashList fills its viewport in one task, which this splits in two. */
export function useFirstBatch<Item>(items: readonly Item[], batchSize: number): readonly Item[] {
  const [isMounted, setIsMounted] = useState(false);
  // Not a transition: FlashList mutates its layout while rendering, so an interrupted change of its data crashes it.
  useEffect(() => {
    const timer = setTimeout(() => setIsMounted(true), 0);
    return () => clearTimeout(timer);
  }, []);
  return isMounted ? items : items.slice(0, batchSize);
}
