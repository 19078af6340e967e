import dayjs from "dayjs";
import { GAME_DATA_VERSION } from "@/domain/game/constants";
import { completeInTimeSlices, type Task } from "@/domain/scheduling/timeSlices";
import { TABLE_NAMES, type WorldContent } from "@/domain/world/worldData";
import { BACKUP_FORMAT, BACKUP_VERSION, computeChecksum, serializeEntries, type ComputeSha256 } from "./backupFormat";

export interface BackupFile {
  fileName: string;
  json: string;
}

/** A pure ASCII file survives an editor that saves it in a legacy code page or normalizes Unicode. */
function stringifyAsAscii(value: unknown): string {
  const escapeCodeUnit = (unit: string): string => `\\u${unit.charCodeAt(0).toString(16).padStart(4, "0")}`;
  return JSON.stringify(value).replace(/[\u0080-\uffff]/g, escapeCodeUnit);
}

function* mergeWorldTables(contents: readonly WorldContent[]): Task<Record<string, object[]>> {
  const tables: Record<string, object[]> = {};
  for (const table of TABLE_NAMES) {
    tables[table] = [];
    for (const { world, rows } of contents) {
      for (const row of rows[table] ?? []) tables[table].push({ worldId: world.id, ...row });
      yield;
    }
  }
  return tables;
}

export async function writeBackup(
  contents: readonly WorldContent[],
  computeSha256: ComputeSha256,
): Promise<BackupFile> {
  const now = dayjs();
  const content = {
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    gameDataVersion: GAME_DATA_VERSION,
    createdAt: now.toISOString(),
    worlds: contents.map(({ world }) => world),
    ...(await completeInTimeSlices(mergeWorldTables(contents))),
  };
  const entries = Object.entries({ ...content, sha256: await computeChecksum(content, computeSha256) });
  return {
    fileName: `oreline-backup-${now.format("YYYY-MM-DD-HHmm")}.json`,
    json: await serializeEntries(entries, stringifyAsAscii),
  };
}
