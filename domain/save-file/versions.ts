import type { BinaryReader } from "./binaryReader";
import type { ParseFailure } from "./types";

/** The first version with each layout change. Files, levels and objects each carry a version on this scale. */
export const SAVE_VERSION = {
  release: 46,
  objectFlags: 49,
  levelVersions: 51,
  versionData: 53,
  typeTreeTags: 53,
  latest: 60,
} as const;

export const HEADER_VERSION = { release: 13, saveName: 14, latest: 14 } as const;

export interface FileVersions {
  headerVersion: number;
  saveVersion: number;
  buildVersion: number;
}

/** Saves have no magic number; other files are recognised by values that no game version would write. */
function arePlausible({ headerVersion, saveVersion, buildVersion }: FileVersions): boolean {
  return headerVersion > 0 && headerVersion < 100 && saveVersion > 0 && saveVersion < 1000 && buildVersion > 10_000;
}

export function findVersionFailure(versions: FileVersions): ParseFailure | null {
  const isTooOld = versions.headerVersion < HEADER_VERSION.release || versions.saveVersion < SAVE_VERSION.release;
  const isTooNew = versions.headerVersion > HEADER_VERSION.latest || versions.saveVersion > SAVE_VERSION.latest;
  if (!isTooOld && !isTooNew) return null;
  if (!arePlausible(versions)) return { status: "notWorldSave" };
  return { status: "unsupported", reason: isTooOld ? "tooOld" : "tooNew" };
}

/** These 1.1 test builds mix levels with and without object flags, and do not record which is which. */
export function hasAmbiguousLayout(saveVersion: number): boolean {
  return saveVersion >= SAVE_VERSION.objectFlags && saveVersion < SAVE_VERSION.levelVersions;
}

const ENGINE_VERSION_SIZE = 26;
const CUSTOM_VERSION_SIZE = 20;

export function skipVersionData(reader: BinaryReader): void {
  reader.skip(ENGINE_VERSION_SIZE);
  reader.skipString();
  reader.skip(reader.readCount() * CUSTOM_VERSION_SIZE);
}
