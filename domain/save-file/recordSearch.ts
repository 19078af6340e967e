// Records have no index, and following their sizes to the last extractor would inflate half of a large save. An actor's
// record does name its components, though, and their paths begin with the actor's name. So a single chunk usually
// reveals which object it holds, and an interpolation search can skip the chunks in between.
import type { Task } from "@/domain/scheduling/timeSlices";
import { BinaryReader, createArraySource } from "./binaryReader";
import { CHUNK_SIZE } from "./chunks";
import { SaveFormatError } from "./errors";

/** The step between probes where records have no components, as those of walls and power lines. */
const PROBE_STRIDE = 4;
/** Following the record sizes into the next chunk costs no more than probing it. */
const MIN_PROBE_DISTANCE = 2;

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

/** Returns the first recognisable record in a chunk. A record starts with its version. */
function probeChunk(
  { reader, levelVersion, objectIndexesByName }: LevelRecords,
  chunkIndex: number,
): RecordLocation | null {
  const chunkStart = chunkIndex * CHUNK_SIZE;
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

const getChunkIndex = (offset: number): number => Math.floor(offset / CHUNK_SIZE);

/** The offset of the record `objectIndex` if all records have the mean size of those from `first` to `second`. */
function estimateOffset(first: RecordLocation, second: RecordLocation, objectIndex: number): number {
  const meanSize = (second.offset - first.offset) / (second.objectIndex - first.objectIndex);
  return first.offset + (objectIndex - first.objectIndex) * meanSize;
}

/** The chunk at `offset`, then chunks on alternate sides of it, until those towards `lower` run out. */
function* listProbeIndexes(lower: RecordLocation, upper: RecordLocation, offset: number): Generator<number> {
  const minIndex = getChunkIndex(lower.offset) + MIN_PROBE_DISTANCE;
  const maxIndex = getChunkIndex(upper.offset) - 1;
  const centerIndex = Math.min(getChunkIndex(offset), maxIndex);
  for (let distance = 0; centerIndex - distance >= minIndex; distance += PROBE_STRIDE) {
    if (distance > 0 && centerIndex + distance <= maxIndex) yield centerIndex + distance;
    yield centerIndex - distance;
  }
}

/** Searches the records of one level, for ascending object indexes. No chunk is probed twice. */
export class RecordSearch {
  private readonly records: LevelRecords;
  private readonly locationsByChunkIndex = new Map<number, RecordLocation | null>();
  /** The first known record after the level's start, where one record holds all foundations and skews any mean. */
  private origin: RecordLocation | undefined;

  constructor(records: LevelRecords) {
    this.records = records;
  }

  /**
   * Returns a location from `start` up to the record `objectIndex`, as late as probes can find. Bytes inside a record
   * can imitate the start of one, so the caller must confirm the record that it reaches from there.
   */
  *approachRecord(start: RecordLocation, objectIndex: number): Task<RecordLocation> {
    if (start.objectIndex > 0) this.origin ??= start;
    const { origin, records } = this;
    let lower = start;
    let upper = records.end;
    for (;;) {
      // The level ends with small component records, so interpolating towards its end falls short.
      const canExtrapolate = upper === records.end && origin && lower.offset - origin.offset > CHUNK_SIZE;
      const offset = canExtrapolate
        ? estimateOffset(origin, lower, objectIndex)
        : estimateOffset(lower, upper, objectIndex);
      const location = yield* this.probeBetween(lower, upper, offset);
      if (!location) return lower;
      if (location.objectIndex <= objectIndex) lower = location;
      else upper = location;
    }
  }

  private *probeBetween(lower: RecordLocation, upper: RecordLocation, offset: number): Task<RecordLocation | null> {
    for (const chunkIndex of listProbeIndexes(lower, upper, offset)) {
      if (!this.locationsByChunkIndex.has(chunkIndex)) {
        this.locationsByChunkIndex.set(chunkIndex, probeChunk(this.records, chunkIndex));
      }
      yield;
      const location = this.locationsByChunkIndex.get(chunkIndex);
      if (location && location.objectIndex > lower.objectIndex && location.objectIndex < upper.objectIndex)
        return location;
    }
    return null;
  }
}
