import { parseSaveFile, type ParseOptions } from "./parseSaveFile";
import type { ParsedSave, ParseFailure } from "./types";

export const MAX_SAVE_SIZE_MB = 200;
const BYTES_PER_MB = 1024 * 1024;

export interface SaveFile {
  name: string;
  sizeBytes: number;
  readBytes: () => Promise<Uint8Array>;
}

export interface ReadOptions extends ParseOptions {
  computeSha256: (bytes: Uint8Array) => Promise<string>;
}

export interface LoadedSave {
  save: ParsedSave;
  fileName: string;
  fileHash: string;
}

export type ReadFailure = ParseFailure | { status: "wrongExtension" } | { status: "tooLarge" };

export type ReadResult = ({ status: "parsed" } & LoadedSave) | { status: "cancelled" } | ReadFailure;

/** Refuses a wrong name or size before reading any byte. Rejects if `file.readBytes` does. */
export async function readSaveFile(file: SaveFile, options: ReadOptions): Promise<ReadResult> {
  if (!/\.sav$/i.test(file.name)) return { status: "wrongExtension" };
  if (file.sizeBytes > MAX_SAVE_SIZE_MB * BYTES_PER_MB) return { status: "tooLarge" };
  const bytes = await file.readBytes();
  const result = await parseSaveFile(bytes, options);
  if (result.status !== "parsed") return result;
  return { ...result, fileName: file.name, fileHash: await options.computeSha256(bytes) };
}
