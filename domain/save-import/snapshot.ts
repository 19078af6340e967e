import { dequal } from "dequal/lite";
import type { LoadedSave } from "@/domain/save-file/readSaveFile";
import { applyChanges, diffWrites, getRevertWrites, putRow, type RowWrite } from "@/domain/world/rowChanges";
import type { ImportSnapshotRow } from "@/domain/world/rows";
import { createWorldData, getSingleRow, TABLE_NAMES, type WorldData } from "@/domain/world/worldData";
import { getContentWrites, type TimedImportInput } from "./importWrites";
import { createSaveLink } from "./worldBinding";

export interface ImportRequest extends TimedImportInput, LoadedSave {
  snapshotId: string;
  createsWorld: boolean;
}

/** Returns everything that one import writes: the contents, the link to the save, and the snapshot that undoes both. */
export function getImportWrites(data: WorldData, request: ImportRequest): RowWrite[] {
  const writes = [...getContentWrites(data, request), putRow("saveLink", createSaveLink(request))];
  const snapshot: ImportSnapshotRow = {
    id: request.snapshotId,
    fileName: request.fileName,
    fileHash: request.fileHash,
    sessionName: request.save.sessionName,
    importedAt: request.importedAt,
    applied: true,
    createdWorld: request.createsWorld,
    changes: diffWrites(data, writes),
  };
  return [...writes, putRow("importSnapshot", snapshot)];
}

export function getUndoableImport(data: WorldData): ImportSnapshotRow | null {
  const snapshot = getSingleRow(data, "importSnapshot");
  return snapshot?.applied ? snapshot : null;
}

export function getUndoImportWrites(data: WorldData): RowWrite[] {
  const snapshot = getUndoableImport(data);
  if (!snapshot) return [];
  return [
    ...getRevertWrites(data, snapshot.changes),
    putRow("importSnapshot", { ...snapshot, applied: false, changes: [] }),
  ];
}

/** Whether the last import created this world and its rows are still exactly those that the import wrote. */
export function isUneditedImportedWorld(data: WorldData): boolean {
  const snapshot = getUndoableImport(data);
  if (!snapshot?.createdWorld) return false;
  const importedData = applyChanges(createWorldData({ importSnapshot: [snapshot] }), snapshot.changes);
  return TABLE_NAMES.every(
    (table) =>
      data[table].size === importedData[table].size &&
      [...importedData[table]].every(([key, row]) => dequal(data[table].get(key), row)),
  );
}
