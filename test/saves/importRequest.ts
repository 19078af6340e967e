import { loadBundledGame } from "@/domain/game/bundledData";
import { DEFAULT_WORLD_SETTINGS } from "@/domain/game/worldSettings";
import type { ParsedSave } from "@/domain/save-file/types";
import { getDefaultOptions, type ImportOptions } from "@/domain/save-import/importWrites";
import type { ImportRequest } from "@/domain/save-import/snapshot";
import { mapData } from "./parseBuiltSave";

export const game = loadBundledGame();
export const IMPORTED_AT = "2026-06-08T09:00:00.000Z";

export const listSlugs = (...slug: string[]) => ({ slug, somersloop: [], sphere: [], crashSite: [] });

export function createParsedSave(fields: Partial<ParsedSave> = {}): ParsedSave {
  return {
    saveVersion: 60,
    sessionName: "Coal Lake",
    playDurationSec: 3600,
    savedAt: "2026-06-07T18:30:00.000Z",
    worldIdentifier: "coal-lake",
    isModded: false,
    isDefaultMap: true,
    purchasedSchematicIds: [],
    completedElevatorPhaseCount: 0,
    targetPhaseDeliveredParts: [],
    collectedPointIds: listSlugs(),
    players: [],
    extractors: [],
    nodeOverrides: [],
    worldSettings: DEFAULT_WORLD_SETTINGS,
    ...fields,
  };
}

export function createImportRequest(
  fields: Partial<ParsedSave> = {},
  options: Partial<ImportOptions> = {},
): ImportRequest {
  const save = createParsedSave(fields);
  return {
    save,
    options: { ...getDefaultOptions(save), ...options },
    game,
    mapData,
    fileName: "coal-lake.sav",
    fileHash: "a".repeat(64),
    importedAt: IMPORTED_AT,
    snapshotId: "snapshot-1",
    createsWorld: false,
  };
}
