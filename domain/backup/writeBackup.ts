import dayjs from "dayjs";
import { GAME_DATA_VERSION } from "@/domain/game/constants";
import { TABLE_NAMES, type WorldContent } from "@/domain/world/worldData";
import { BACKUP_FORMAT, BACKUP_VERSION, computeChecksum, type ComputeSha256 } from "./backupFormat";

export interface BackupFile {
  fileName: string;
  json: string;
}

/** A pure ASCII file survives an editor that saves it in a legacy code page or normalizes Unicode. */
function escapeNonAscii(json: string): string {
  return json.replace(/[\u0080-\uffff]/g, (unit) => `\\u${unit.charCodeAt(0).toString(16).padStart(4, "0")}`);
}

export async function writeBackup(
  contents: readonly WorldContent[],
  computeSha256: ComputeSha256,
): Promise<BackupFile> {
  const now = dayjs();
  const tables = TABLE_NAMES.map((table): [string, object[]] => [
    table,
    contents.flatMap(({ world, rows }) => (rows[table] ?? []).map((row) => ({ worldId: world.id, ...row }))),
  ]);
  const content = {
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    gameDataVersion: GAME_DATA_VERSION,
    createdAt: now.toISOString(),
    worlds: contents.map(({ world }) => world),
    ...Object.fromEntries(tables),
  };
  return {
    fileName: `oreline-backup-${now.format("YYYY-MM-DD-HHmm")}.json`,
    json: escapeNonAscii(JSON.stringify({ ...content, sha256: await computeChecksum(content, computeSha256) })),
  };
}
