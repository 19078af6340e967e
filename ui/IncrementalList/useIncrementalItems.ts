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
  const [progress, setProgress] = useState({ restartKey, batchCount: 1 });
  const batchCount = progress.restartKey === restartKey ? progress.batchCount : 1;
  const isComplete = (batchCount - 1) * batchSize >= MAX_INCREMENTAL_ITEM_COUNT;
  const isNextBatchLast = items.length > 0 && (batchCount + 1) * batchSize >= items.length;

  // Not a transition: FlashList mutates its layout while rendering, so an interrupted change of its data crashes it.
  useEffect(() => {
    if (isComplete) return;
    const timer = setTimeout(
      () => setProgress({ restartKey, batchCount: isNextBatchLast ? Infinity : batchCount + 1 }),
      0,
    );
    return () => clearTimeout(timer);
  }, [batchCount, isComplete, isNextBatchLast, restartKey]);

  return isComplete ? items : items.slice(0, batchCount * batchSize);
}
