import { useEffect, useState } from "react";

// Later items lie beyond the viewport of a tablet, where the list does not render them.
const MAX_INCREMENTAL_ITEM_COUNT = 20;

/**
 * Starts with `batchSize` items and adds a batch per task, as FlashList would otherwise fill its viewport in one.
 * A new `restartKey` starts again from the first batch.
 */
export function useIncrementalItems<Item>(
  items: readonly Item[],
  batchSize: number,
  restartKey?: string,
): readonly Item[] {
  const [batchCount, setBatchCount] = useState(1);
  const [previousKey, setPreviousKey] = useState(restartKey);
  const isComplete = (batchCount - 1) * batchSize >= MAX_INCREMENTAL_ITEM_COUNT;
  if (restartKey !== previousKey) {
    setPreviousKey(restartKey);
    setBatchCount(1);
  } else if (!isComplete && items.length > 0 && batchCount * batchSize >= items.length) setBatchCount(Infinity);

  // Not a transition: FlashList mutates its layout while rendering, so an interrupted change of its data crashes it.
  useEffect(() => {
    if (isComplete) return;
    const timer = setTimeout(() => setBatchCount(batchCount + 1), 0);
    return () => clearTimeout(timer);
  }, [batchCount, isComplete]);

  return isComplete ? items : items.slice(0, batchCount * batchSize);
}
