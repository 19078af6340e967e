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
  useEffect(
    () =>
      store.subscribe(({ data }, { data: previousData }) => {
        const [before, after] = [previousData[table], data[table]];
        if (before !== after && countChanges(before, after) > 1) setRows(after);
      }),
    [countChanges, store, table],
  );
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
