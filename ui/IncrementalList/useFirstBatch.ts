import { startTransition, useEffect, useState } from "react";

/** The first `batchSize` items on mounting, then all. FlashList fills its viewport in one task, which this splits in two. */
export function useFirstBatch<Item>(items: readonly Item[], batchSize: number): readonly Item[] {
  const [isMounted, setIsMounted] = useState(false);
  useEffect(() => startTransition(() => setIsMounted(true)), []);
  return isMounted ? items : items.slice(0, batchSize);
}
