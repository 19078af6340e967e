import { getBOMEncoding, TextDecoder } from "@exodus/bytes/encoding-lite.js";
import * as z from "zod";
import type { GameData, MapData } from "@/domain/game/types";
import { completeInTimeSlices, yieldToEventLoop, type Task } from "@/domain/scheduling/timeSlices";
import type { TableName } from "@/domain/world/rows";
import { TABLE_NAMES, type WorldContent } from "@/domain/world/worldData";
import { BACKUP_FORMAT, BACKUP_VERSION, computeChecksum, type ComputeSha256 } from "./backupFormat";
import { ROW_SCHEMAS, timestampSchema, worldSchema } from "./rowSchemas";
import { createUnknownIdFilter } from "./unknownIds";

export const MAX_BACKUP_SIZE_MB = 100;
const DECODE_CHUNK_BYTES = 2 ** 16;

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

const envelopeSchema = z.looseObject({ format: z.literal(BACKUP_FORMAT), version: z.int().positive() });
const headerSchema = z.object({
  createdAt: timestampSchema,
  gameDataVersion: z.string(),
  worlds: z
    .array(worldSchema)
    .min(1)
    .refine((worlds) => new Set(worlds.map(({ id }) => id)).size === worlds.length),
});

function createInvalidData(path: readonly PropertyKey[]): BackupFailure {
  return { status: "invalidData", path: z.core.toDotPath(path) };
}

function* validateContent(content: JsonObject, { game, mapData }: BackupContext): Task<BackupResult> {
  const header = headerSchema.safeParse(content);
  if (!header.success) return createInvalidData(header.error.issues[0]?.path ?? []);
  const { worlds, ...metadata } = header.data;
  const { filterRow, skippedIds } = createUnknownIdFilter(game, mapData);
  const rowsByWorldId = new Map<unknown, Partial<Record<TableName, object[]>>>(worlds.map(({ id }) => [id, {}]));

  for (const table of TABLE_NAMES) {
    const fileRows = content[table];
    if (!Array.isArray(fileRows)) return createInvalidData([table]);
    for (const [index, fileRow] of (fileRows as JsonObject[]).entries()) {
      const parsed = ROW_SCHEMAS[table].safeParse(fileRow);
      if (!parsed.success) return createInvalidData([table, index, ...(parsed.error.issues[0]?.path ?? [])]);
      // The parsed copy has its keys reordered, so the row is kept as the file has it.
      const { worldId, ...fields } = fileRow;
      const worldRows = rowsByWorldId.get(worldId);
      if (!worldRows) return createInvalidData([table, index, "worldId"]);
      const row = filterRow(table, fields as unknown as typeof parsed.data);
      if (row) (worldRows[table] ??= []).push(row);
      yield;
    }
  }
  const contents = worlds.map((world) => ({ world, rows: rowsByWorldId.get(world.id) }) as WorldContent);
  return { status: "valid", ...metadata, contents, skippedIdCount: skippedIds.size };
}

/** Hermes has no native decoder, so the bytes are decoded in chunks. */
function* decodeText(bytes: Uint8Array): Task<string> {
  const decoder = new TextDecoder(getBOMEncoding(bytes) ?? "utf-8");
  const chunks: string[] = [];
  for (let offset = 0; offset < bytes.length; offset += DECODE_CHUNK_BYTES) {
    yield chunks.push(decoder.decode(bytes.subarray(offset, offset + DECODE_CHUNK_BYTES), { stream: true }));
  }
  return chunks.join("") + decoder.decode();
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
  const text = await completeInTimeSlices(decodeText(await file.readBytes()));
  await yieldToEventLoop();
  const json = parseJson(text);
  if (json === undefined) return { status: text.includes(BACKUP_FORMAT) ? "malformedJson" : "notABackup" };
  const envelope = envelopeSchema.safeParse(json);
  if (!envelope.success) return { status: "notABackup" };
  const { version } = envelope.data;
  if (version > BACKUP_VERSION) return { status: "newerVersion", version };
  const content =
    (await verifyChecksum(envelope.data, context.computeSha256)) ??
    (await verifyChecksum(JSON.parse(text, restoreWrittenForm) as JsonObject, context.computeSha256));
  if (!content) return { status: "checksumMismatch" };
  return completeInTimeSlices(validateContent(content, context));
}
