import { Children, startTransition, useEffect, useState, type ReactNode } from "react";

export { FLASH_LIST_DEFAULTS } from "./flashListDefaults";
export { useIncrementalItems } from "./useIncrementalItems";

interface IncrementalListProps {
  /** How many children mount at a time; enough to fill the first screen. */
  batchSize: number;
  children: ReactNode;
}

/** Mounts the first batch of `children` at once and the others between touches, where a list cannot be virtualized. */
export function IncrementalList({ batchSize, children }: IncrementalListProps): ReactNode {
  const [mountedCount, setMountedCount] = useState(batchSize);
  const items = Children.toArray(children);
  const isComplete = mountedCount >= items.length;

  useEffect(() => {
    if (!isComplete) startTransition(() => setMountedCount(mountedCount + batchSize));
  }, [batchSize, isComplete, mountedCount]);

  return items.slice(0, mountedCount);
}
