// Records have no index, and following their sizes to the last extractor would inflate half of a large save. An actor's
// record does name its components, though, and their paths begin with the actor's name. So a single chunk usually
// reveals which object it holds, and an interpolation search can skip the chunks in between.
import type { Task } from "@/domain/scheduling/timeSlices";
import { BinaryReader, createArraySource } from "./binaryReader";
import { CHUNK_SIZE } from "./chunks";
import { SaveFormatError } from "./errors";

const MAX_PROBE_COUNT = 8;

export interface RecordLocation {
  objectIndex: number;
  offset: number;
}

export interface LevelRecords {
  reader: BinaryReader;
  levelVersion: number;
  objectIndexesByName: ReadonlyMap<string, number>;
  /** The location after the last record. */
  end: RecordLocation;
}

/** Returns the name of the actor whose record starts at `offset`, or null if no record with components does. */
export function identifyRecord(reader: BinaryReader, offset: number): string | null {
  try {
    reader.offset = offset;
    reader.skip(4); // objectVersion
    reader.readBoolean();
    reader.skip(4); // payloadSize
    reader.skipReference(); // owner
    if (reader.readCount() === 0) return null;
    const componentPath = reader.readReference();
    return componentPath.slice(0, componentPath.lastIndexOf("."));
  } catch (error) {
    if (error instanceof SaveFormatError) return null;
    throw error;
  }
}

/** Returns the first recognisable record in the chunk at `chunkStart`. A record starts with its version. */
function probeChunk(
  { reader, levelVersion, objectIndexesByName }: LevelRecords,
  chunkStart: number,
): RecordLocation | null {
  reader.offset = chunkStart;
  const bytes = reader.readBytes(Math.min(CHUNK_SIZE, reader.size - chunkStart));
  const chunkReader = new BinaryReader(createArraySource(bytes));
  for (let offset = bytes.indexOf(levelVersion); offset >= 0; offset = bytes.indexOf(levelVersion, offset + 1)) {
    const isVersion = bytes[offset + 1] === 0 && bytes[offset + 2] === 0 && bytes[offset + 3] === 0;
    const objectIndex = isVersion ? objectIndexesByName.get(identifyRecord(chunkReader, offset) ?? "") : undefined;
    if (objectIndex !== undefined) return { objectIndex, offset: chunkStart + offset };
  }
  return null;
}

function interpolateOffset(lower: RecordLocation, upper: RecordLocation, objectIndex: number): number {
  const fraction = (objectIndex - lower.objectIndex) / (upper.objectIndex - lower.objectIndex);
  return lower.offset + fraction * (upper.offset - lower.offset);
}

const getChunkStart = (offset: number): number => offset - (offset % CHUNK_SIZE);

/**
 * Returns a location from `start` up to the record `objectIndex`, as late as a few probes can find. Bytes inside a
 * record can imitate the start of one, so the caller must confirm the record that it reaches from there.
 */
export function* searchRecords(
  records: LevelRecords,
  start: RecordLocation,
  objectIndex: number,
): Task<RecordLocation> {
  let lower = start;
  let upper = records.end;
  let maxOffset = upper.offset - 1;
  for (let probeCount = 0; probeCount < MAX_PROBE_COUNT; probeCount++) {
    const chunkStart = getChunkStart(Math.min(interpolateOffset(lower, upper, objectIndex), maxOffset));
    if (chunkStart <= getChunkStart(lower.offset) + CHUNK_SIZE) break;
    const location = probeChunk(records, chunkStart);
    if (!location || location.objectIndex <= lower.objectIndex) {
      maxOffset = (lower.offset + chunkStart) / 2;
    } else if (location.objectIndex <= objectIndex) {
      lower = location;
    } else {
      upper = location;
      maxOffset = chunkStart - 1;
    }
    yield;
  }
  return lower;
}
