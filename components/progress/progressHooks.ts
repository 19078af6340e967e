import { useEffect, useMemo, useState } from "react";
import { useGame, useMapData, useWorldData, useWorldStore } from "@/context/world";
import type { Unlockable } from "@/domain/game/types";
import { listCrashSites, type CrashSite } from "@/domain/progress/crashSites";
import {
  countChangedUnlocks,
  countUnlocked,
  isUnlocked,
  listUnlockables,
  type UnlockRows,
} from "@/domain/progress/unlocks";

// The world selectors here return primitives, so a tick re-renders only the components whose value changes.

export function useIsUnlocked(unlockableId: string): boolean {
  return useWorldData(({ unlocks }) => isUnlocked(unlocks, unlockableId));
}

export function useUnlockedCount(unlockables: readonly Unlockable[]): number {
  return useWorldData(({ unlocks }) => countUnlocked(unlocks, unlockables));
}

/**
 * The unlocks as of mounting or of the last change to several at once, such as an import or a chosen tier.
 * Lists take their order from it, so that a single tick never moves the row under the player's finger.
 */
export function useUnlocksForOrdering(): UnlockRows {
  const worldStore = useWorldStore();
  const [unlocks, setUnlocks] = useState(worldStore.getState().data.unlocks);
  useEffect(
    () =>
      worldStore.subscribe(({ data }, { data: previousData }) => {
        if (data.unlocks === previousData.unlocks) return;
        if (countChangedUnlocks(previousData.unlocks, data.unlocks) > 1) setUnlocks(data.unlocks);
      }),
    [worldStore],
  );
  return unlocks;
}

export function useUnlockables(kind: Unlockable["kind"]): readonly Unlockable[] {
  const game = useGame();
  return useMemo(() => listUnlockables(game, kind), [game, kind]);
}

export function useCrashSites(): readonly CrashSite[] {
  const game = useGame();
  const mapData = useMapData();
  return useMemo(() => listCrashSites(game, mapData), [game, mapData]);
}
