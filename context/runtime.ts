import { createContext, use } from "react";
import type { Services } from "@/services/types";
import { NewerDatabaseError } from "@/storage/migrations";
import { openWorldRepository } from "@/storage/worldRepository";
import { openPreferenceStore, type PreferenceStore } from "@/stores/preferenceStore";
import { createWorldSelectors, GameDataError, type WorldSelectors } from "@/stores/worldSelectors";
import { openWorldStore, type WorldStore } from "@/stores/worldStore";

export type { PickedFile, Services } from "@/services/types";

/** The services and stores of one run of the app. */
export interface Runtime {
  services: Services;
  worldStore: WorldStore;
  preferenceStore: PreferenceStore;
  selectors: WorldSelectors;
}

export type FailureKind = "gameData" | "database" | "newerDatabase" | "crash";

export type RuntimeResult = { status: "opened"; runtime: Runtime } | { status: "failed"; kind: FailureKind };

export function getFailureKind(error: unknown, fallback: FailureKind): FailureKind {
  if (error instanceof GameDataError) return "gameData";
  return error instanceof NewerDatabaseError ? "newerDatabase" : fallback;
}

export async function openRuntime(services: Services, onWriteError: (error: unknown) => void): Promise<RuntimeResult> {
  try {
    // Game data loads first, so that a damaged bundle leaves the database untouched.
    const selectors = createWorldSelectors(services.gameFiles);
    const [worldStore, preferenceStore] = await Promise.all([
      services
        .openDatabase()
        .then(openWorldRepository)
        .then((repository) => openWorldStore({ repository, createId: services.createId, onWriteError })),
      openPreferenceStore(services.preferences, onWriteError),
    ]);
    return { status: "opened", runtime: { services, worldStore, preferenceStore, selectors } };
  } catch (error) {
    return { status: "failed", kind: getFailureKind(error, "database") };
  }
}

export const RuntimeContext = createContext<Runtime | null>(null);

export function useRuntime(): Runtime {
  const runtime = use(RuntimeContext);
  if (!runtime) throw new Error("useRuntime requires a RuntimeContext provider.");
  return runtime;
}

export function useServices(): Services {
  return useRuntime().services;
}
