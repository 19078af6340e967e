import { useMemo } from "react";
import type { LoadedSave } from "@/domain/save-file/readSaveFile";
import type { ParsedSave } from "@/domain/save-file/types";
import type { ImportInput } from "@/domain/save-import/importWrites";
import {
  applyImport,
  readImportDestinations,
  undoImport,
  type ImportDestination,
  type ImportDestinations,
  type UndoImportResult,
} from "@/stores/saveImport";
import { useRuntime } from "./runtime";

export type { ImportDestination, ImportDestinations };

interface SaveImportActions {
  readDestinations: (save: ParsedSave) => Promise<ImportDestinations>;
  applyImport: (destination: ImportDestination, input: ImportInput & LoadedSave) => Promise<boolean>;
  undoImport: () => Promise<UndoImportResult>;
}

export function useSaveImportActions(): SaveImportActions {
  const { worldStore, services } = useRuntime();
  return useMemo(
    () => ({
      readDestinations: (save) => readImportDestinations(worldStore, save),
      applyImport: ({ world }, input) =>
        applyImport(worldStore, world, {
          ...input,
          snapshotId: services.createId(),
          importedAt: new Date().toISOString(),
        }),
      undoImport: () => undoImport(worldStore),
    }),
    [worldStore, services],
  );
}
