import type { MapPoint } from "@/domain/game/types";
import { runInTimeSlices, yieldToEventLoop, type Task } from "@/domain/scheduling/timeSlices";
import { BinaryReader, createArraySource } from "./binaryReader";
import { readBody, readBodySize } from "./body";
import { CHUNK_SIZE, createBodySource, indexChunks, verifyChunk } from "./chunks";
import { ContentsCollector } from "./contentsCollector";
import { SaveFormatError, UnknownEncodingError } from "./errors";
import { readFileVersions, readHeader } from "./header";
import type { ParseResult } from "./types";
import { findVersionFailure, hasAmbiguousLayout } from "./versions";

/** The share of the time that verifying every chunk takes, where it is needed. */
const VERIFICATION_SHARE = 0.75;

export interface ParseOptions {
  mapPoints: readonly MapPoint[];
  /** Returns lowercase hex. */
  computeMd5: (bytes: Uint8Array) => Promise<string>;
  /** Receives non-decreasing values from 0 to 1. */
  onProgress?: (fraction: number) => void;
  signal?: AbortSignal;
}

async function parseOrThrow(bytes: Uint8Array, options: ParseOptions): Promise<ParseResult> {
  const fileReader = new BinaryReader(createArraySource(bytes));
  const versions = readFileVersions(fileReader);
  const versionFailure = findVersionFailure(versions);
  if (versionFailure) return versionFailure;

  const { header, md5 } = readHeader(fileReader, versions);
  const chunkBytes = bytes.subarray(fileReader.offset);
  const indexing = await runInTimeSlices(indexChunks(fileReader), { signal: options.signal });
  if (indexing.status === "cancelled") return indexing;
  const chunks = indexing.result;
  await yieldToEventLoop();
  const reader = new BinaryReader(createBodySource(chunks));
  readBodySize(reader);
  await yieldToEventLoop();

  // The MD5 covers the chunks that parsing skips. Editors leave it stale, so a mismatch alone does not prove damage.
  const isUnedited = md5 !== null && md5 === (await options.computeMd5(chunkBytes));
  await yieldToEventLoop();
  const collector = new ContentsCollector(options.mapPoints);
  let verifiedCount = 0;
  function* verifyAndRead(): Task {
    const buffer = new ArrayBuffer(CHUNK_SIZE);
    for (const chunk of isUnedited ? [] : chunks) {
      verifyChunk(chunk, buffer);
      verifiedCount++;
      yield;
    }
    yield* readBody({ reader, visitor: collector, saveVersion: header.saveVersion, isUnedited });
  }

  const verificationShare = isUnedited ? 0 : VERIFICATION_SHARE;
  let furthestOffset = 0;
  function reportProgress(): void {
    furthestOffset = Math.max(furthestOffset, reader.offset);
    const verifiedFraction = verifiedCount / chunks.length;
    options.onProgress?.(
      verificationShare * verifiedFraction + (1 - verificationShare) * (furthestOffset / reader.size),
    );
  }
  try {
    const outcome = await runInTimeSlices(verifyAndRead(), { signal: options.signal, onSuspend: reportProgress });
    if (outcome.status === "cancelled") return outcome;
  } catch (error) {
    const isIntact = isUnedited || verifiedCount === chunks.length;
    if (error instanceof SaveFormatError && isIntact && hasAmbiguousLayout(header.saveVersion)) {
      return { status: "unsupported", reason: "testBuild" };
    }
    throw error;
  }
  return { status: "parsed", save: { ...header, ...collector.contents } };
}

/** Parses a Satisfactory 1.0 to 1.2 world save, inflating only the chunks that hold data the app uses. */
export async function parseSaveFile(bytes: Uint8Array, options: ParseOptions): Promise<ParseResult> {
  try {
    return await parseOrThrow(bytes, options);
  } catch (error) {
    if (error instanceof SaveFormatError) return { status: "corrupted", detail: error.message };
    if (error instanceof UnknownEncodingError) return { status: "unsupported", reason: "unknownEncoding" };
    throw error;
  }
}
