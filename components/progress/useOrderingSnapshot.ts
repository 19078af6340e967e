import { use, useEffect, useState } from "react";
import { ScopedWorldStoreContext, useWorldStore } from "@/context/world";
import { countChangedUnlocks, type UnlockRows } from "@/domain/progress/unlocks";
import type { WorldData } from "@/domain/world/worldData";

/**
 * A table as of mounting or of the last change to several rows at once, such as an import or a chosen tier.
 * Lists take their order from it, so that a single tick never moves the row under the player's finger.
 */
function useOrderingSnapshot<Table extends "unlocks" | "collected">(
  table: Table,
  countChanges: (before: WorldData[Table], after: WorldData[Table]) => number,
): WorldData[Table] {
  const worldStore = useWorldStore();
  const store = use(ScopedWorldStoreContext) ?? worldStore;
  const [rows, setRows] = useState(store.getState().data[table]);
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const unsubscribe = store.subscribe(({ data }, { data: previousData }) => {
      const [before, after] = [previousData[table], data[table]];
      // The ticks and counts render first, and the new order in a task of its own.
      if (before !== after && countChanges(before, after) > 1) timer = setTimeout(() => setRows(after), 0);
    });
    return () => {
      unsubscribe();
      clearTimeout(timer);
    };
  }, [countChanges, store, table]);
  return rows;
}

function countSizeChange(before: WorldData["collected"], after: WorldData["collected"]): number {
  return Math.abs(after.size - before.size);
}

export function useUnlocksForOrdering(): UnlockRows {
  return useOrderingSnapshot("unlocks", countChangedUnlocks);
}

export function useCollectedForOrdering(): WorldData["collected"] {
  return useOrderingSnapshot("collected", countSizeChange);
}
