import type { ParsedSave } from "@/domain/save-file/types";
import {
  getImportWrites,
  getUndoableImport,
  getUndoImportWrites,
  isUneditedImportedWorld,
  type ImportRequest,
} from "@/domain/save-import/snapshot";
import { listDestinationIds, toWorldName } from "@/domain/save-import/worldBinding";
import { getRevertWrites, putAllRows, type RowWrite } from "@/domain/world/rowChanges";
import type { World } from "@/domain/world/rows";
import { createWorldData, type WorldData } from "@/domain/world/worldData";
import { getActiveWorld } from "@/domain/world/worlds";
import type { WorldStore } from "./worldStore";

export interface ImportDestination {
  /** Null for a world that the import creates. */
  world: World | null;
  data: WorldData;
}

/** The recommended destination comes first. */
export type ImportDestinations = readonly [ImportDestination, ...ImportDestination[]];

export async function readImportDestinations(store: WorldStore, save: ParsedSave): Promise<ImportDestinations> {
  const { worlds, activeWorldId, readSaveLinks, readWorldData } = store.getState();
  async function readDestination(worldId: string | null): Promise<ImportDestination> {
    const world = worlds.find(({ id }) => id === worldId) ?? null;
    return { world, data: world ? await readWorldData(world.id) : createWorldData() };
  }
  const [recommendedId, ...otherIds] = listDestinationIds(save, activeWorldId, await readSaveLinks());
  return Promise.all([readDestination(recommendedId), ...otherIds.map(readDestination)]);
}

/** Imports in one transaction and activates the destination. Resolves to false if nothing was written. */
export async function applyImport(
  store: WorldStore,
  world: World | null,
  request: Omit<ImportRequest, "createsWorld">,
): Promise<boolean> {
  const { commitToWorld, createWorld } = store.getState();
  const createWrites = (data: WorldData): RowWrite[] => getImportWrites(data, { ...request, createsWorld: !world });
  const name = world?.name ?? toWorldName(request.save.sessionName);
  if (!world) return createWorld(name, createWrites(createWorldData()));

  const { status } = await commitToWorld(world.id, createWrites, { name, activate: true });
  return status === "committed";
}

export type UndoImportResult =
  | { status: "reverted" | "removedWorld" | "keptEditedWorld"; redo: () => Promise<unknown> }
  | { status: "failed" | "nothingToUndo" };

/** Undoes the last import of the active world in one transaction. `redo` brings it back without the save file. */
export async function undoImport(store: WorldStore): Promise<UndoImportResult> {
  const { worlds, commitToWorld, createWorld, deleteWorld, readWorldData } = store.getState();
  const world = getActiveWorld(worlds);
  const data = await readWorldData(world.id);
  const snapshot = getUndoableImport(data);
  if (!snapshot) return { status: "nothingToUndo" };

  const hasImportedName = world.name === toWorldName(snapshot.sessionName);
  if (hasImportedName && isUneditedImportedWorld(data)) {
    if (!(await deleteWorld(world.id))) return { status: "failed" };
    return { status: "removedWorld", redo: () => createWorld(world.name, putAllRows(data)) };
  }

  const wasFirstImport = snapshot.changes.some(({ table, before }) => table === "saveLink" && !before);
  const name = hasImportedName && wasFirstImport && !snapshot.createdWorld ? null : world.name;
  const result = await commitToWorld(world.id, getUndoImportWrites, { name });
  if (result.status === "failed") return result;
  return {
    status: snapshot.createdWorld ? "keptEditedWorld" : "reverted",
    redo: () => commitToWorld(world.id, (current) => getRevertWrites(current, result.changes), { name: world.name }),
  };
}
