import { createContext, use } from "react";
import { useStore } from "zustand";
import type { Availability } from "@/domain/game/availability";
import type { GameData, MapData } from "@/domain/game/types";
import type { WorldData } from "@/domain/world/worldData";
import type { ReadonlyStore } from "@/stores/pausableStore";
import type { Commit, WorldState, WorldStore } from "@/stores/worldStore";
import { useRuntime } from "./runtime";

export type { Commit, CommitResult } from "@/stores/worldStore";

/** Provided by `WorldUpdateScope`. */
export const ScopedWorldStoreContext = createContext<ReadonlyStore<WorldState> | null>(null);

export function useWorldStore(): WorldStore {
  return useRuntime().worldStore;
}

export function useWorldState<Selection>(select: (state: WorldState) => Selection): Selection {
  const worldStore = useWorldStore();
  return useStore(use(ScopedWorldStoreContext) ?? worldStore, select);
}

/** `select` must return a stable value: a table, a row or a primitive. Derive lists from it with useMemo. */
export function useWorldData<Selection>(select: (data: WorldData) => Selection): Selection {
  return useWorldState((state) => select(state.data));
}

export function useIsWorldLoaded(): boolean {
  return useWorldState((state) => state.loadStatus === "complete");
}

export function useCommit(): Commit {
  return useWorldState((state) => state.commit);
}

export function useGame(): GameData {
  return useWorldData(useRuntime().selectors.selectGame);
}

export function useUnlockedIds(): ReadonlySet<string> {
  return useWorldData(useRuntime().selectors.selectUnlockedIds);
}

export function useAvailability(): Availability {
  return useWorldData(useRuntime().selectors.selectAvailability);
}

export function useMapData(): MapData {
  return useWorldData(useRuntime().selectors.selectMapData);
}
