import { legacyHookDecode } from "@exodus/bytes/encoding-lite.js";
import * as v from "valibot";
import type { GameData, MapData } from "@/domain/game/types";
import { completeInTimeSlices, yieldToEventLoop, type Task } from "@/domain/scheduling/timeSlices";
import type { TableName } from "@/domain/world/rows";
import { TABLE_NAMES, type WorldContent } from "@/domain/world/worldData";
import { BACKUP_FORMAT, BACKUP_VERSION, computeChecksum, type ComputeSha256 } from "./backupFormat";
import { positiveIntegerSchema, ROW_SCHEMAS, timestampSchema, worldSchema } from "./rowSchemas";
import { createUnknownIdFilter } from "./unknownIds";

export const MAX_BACKUP_SIZE_MB = 100;

export interface Backup {
  status: "valid";
  createdAt: string;
  gameDataVersion: string;
  contents: readonly WorldContent[];
  skippedIdCount: number;
}

export type BackupFailure =
  | { status: "tooLarge" | "notABackup" | "malformedJson" | "checksumMismatch" }
  | { status: "newerVersion"; version: number }
  | { status: "invalidData"; path: string };

export type BackupResult = Backup | BackupFailure;

interface BackupContext {
  game: GameData;
  mapData: MapData;
  computeSha256: ComputeSha256;
}

type JsonObject = Record<string, unknown>;

const envelopeSchema = v.looseObject({ format: v.literal(BACKUP_FORMAT), version: positiveIntegerSchema });
const headerSchema = v.object({
  createdAt: timestampSchema,
  gameDataVersion: v.string(),
  worlds: v.pipe(
    v.array(worldSchema),
    v.nonEmpty(),
    v.check((worlds) => new Set(worlds.map(({ id }) => id)).size === worlds.length),
  ),
});

function createInvalidData(parentKeys: readonly unknown[], issue?: v.GenericIssue): BackupFailure {
  const keys = [...parentKeys, ...(issue?.path?.map(({ key }) => key) ?? [])];
  const segments = keys.map((key) => (typeof key === "number" ? `[${key}]` : `.${String(key)}`));
  return { status: "invalidData", path: segments.join("").slice(1) };
}

function* validateContent(content: JsonObject, { game, mapData }: BackupContext): Task<BackupResult> {
  const header = v.safeParse(headerSchema, content);
  if (!header.success) return createInvalidData([], header.issues[0]);
  const { worlds, ...metadata } = header.output;
  const { filterRow, skippedIds } = createUnknownIdFilter(game, mapData);
  const rowsByWorldId = new Map<unknown, Partial<Record<TableName, object[]>>>(worlds.map(({ id }) => [id, {}]));

  for (const table of TABLE_NAMES) {
    const fileRows = content[table];
    if (!Array.isArray(fileRows)) return createInvalidData([table]);
    for (const [index, fileRow] of (fileRows as JsonObject[]).entries()) {
      const parsed = v.safeParse(ROW_SCHEMAS[table], fileRow);
      if (!parsed.success) return createInvalidData([table, index], parsed.issues[0]);
      // The parsed copy has its keys reordered, so the row is kept as the file has it.
      const { worldId, ...fields } = fileRow;
      const worldRows = rowsByWorldId.get(worldId);
      if (!worldRows) return createInvalidData([table, index, "worldId"]);
      const row = filterRow(table, fields as unknown as typeof parsed.output);
      if (row) (worldRows[table] ??= []).push(row);
      yield;
    }
  }
  const contents = worlds.map((world) => ({ world, rows: rowsByWorldId.get(world.id) }) as WorldContent);
  return { status: "valid", ...metadata, contents, skippedIdCount: skippedIds.size };
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** JSON tools such as PowerShell's rewrite timestamps, and some editors decompose accents. */
function restoreWrittenForm(key: string, value: unknown): unknown {
  if (typeof value !== "string") return value;
  const time = key.endsWith("At") ? Date.parse(value.replace(" ", "T")) : NaN;
  return Number.isNaN(time) ? value.normalize("NFC") : new Date(time).toISOString();
}

/** Returns the keys that the checksum covers, or null if it does not match them. */
async function verifyChecksum(
  { sha256, ...content }: JsonObject,
  computeSha256: ComputeSha256,
): Promise<JsonObject | null> {
  return sha256 === (await computeChecksum(content, computeSha256)) ? content : null;
}

export async function readBackup(
  file: { sizeBytes: number; readBytes: () => Promise<Uint8Array> },
  context: BackupContext,
): Promise<BackupResult> {
  if (file.sizeBytes > MAX_BACKUP_SIZE_MB * 2 ** 20) return { status: "tooLarge" };
  const text = legacyHookDecode(await file.readBytes());
  await yieldToEventLoop();
  const json = parseJson(text);
  if (json === undefined) return { status: text.includes(BACKUP_FORMAT) ? "malformedJson" : "notABackup" };
  if (!v.is(envelopeSchema, json)) return { status: "notABackup" };
  const { version } = json;
  if (version > BACKUP_VERSION) return { status: "newerVersion", version };
  const content =
    (await verifyChecksum(json, context.computeSha256)) ??
    (await verifyChecksum(JSON.parse(text, restoreWrittenForm) as JsonObject, context.computeSha256));
  if (!content) return { status: "checksumMismatch" };
  return completeInTimeSlices(validateContent(content, context));
}
