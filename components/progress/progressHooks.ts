import memoizeOne from "memoize-one";
import { useShallow } from "zustand/react/shallow";
import { useGameSelection } from "@/components/game/useGameSelection";
import { useGame, useMapData, useWorldData } from "@/context/world";
import type { Unlockable } from "@/domain/game/types";
import { listCrashSites, type CrashSite } from "@/domain/progress/crashSites";
import { countUnlocked, isUnlocked, listUnlockables } from "@/domain/progress/unlocks";

// The world selectors here return primitives, so a tick re-renders only the components whose value changes.

export function useIsUnlocked(unlockableId: string): boolean {
  return useWorldData(({ unlocks }) => isUnlocked(unlocks, unlockableId));
}

export function useUnlockedCount(unlockables: readonly Unlockable[]): number {
  return useWorldData(({ unlocks }) => countUnlocked(unlocks, unlockables));
}

export function useUnlockables(kind: Unlockable["kind"]): readonly Unlockable[] {
  return useGameSelection(useShallow((game) => listUnlockables(game, kind)));
}

const listCrashSitesOnce = memoizeOne(listCrashSites);

export function useCrashSites(): readonly CrashSite[] {
  return listCrashSitesOnce(useGame(), useMapData());
}
