import type { Task } from "@/domain/scheduling/timeSlices";
import type { BinaryReader } from "./binaryReader";
import { SaveFormatError } from "./errors";
import { readObjectHeaders, type Actor } from "./objectHeaders";
import { readActorRecords } from "./objectRecords";
import type { PropertyList } from "./properties";
import { SAVE_VERSION, skipVersionData } from "./versions";

/** Save editors write this many bytes in place of the destroyed-actor lists that end the body. */
const EDITOR_TRAILER_SIZE = 4;

export interface BodyVisitor {
  /** Receives a level's known actors and returns those whose properties `visitActor` needs, in the same order. */
  selectActors(actors: readonly Actor[]): readonly Actor[];
  visitActor(actor: Actor, properties: PropertyList): void;
  visitDestroyedActor(instanceName: string): void;
}

export interface BodyContext {
  reader: BinaryReader;
  visitor: BodyVisitor;
  saveVersion: number;
  /** The header's MD5 matched, which it does not after a save editor has rewritten the file. */
  isUnedited: boolean;
}

/** A level stores its objects' headers (the table of contents) and their records in two consecutive blobs. */
interface LevelBlobs {
  objectCount: number;
  headersStart: number;
  headersEnd: number;
  recordsStart: number;
  recordsEnd: number;
}

function readBlobBounds(reader: BinaryReader): { objectCount: number; start: number; end: number } {
  const size = reader.readSize64();
  const end = reader.offset + size;
  const objectCount = reader.readCount();
  const start = reader.offset;
  reader.assertWithin(end, "Object count");
  reader.skip(end - start);
  return { objectCount, start, end };
}

/** Leaves the reader after both blobs. */
function* locateLevelBlobs(reader: BinaryReader): Task<LevelBlobs> {
  const headers = readBlobBounds(reader);
  yield;
  const records = readBlobBounds(reader);
  yield;
  if (headers.objectCount !== records.objectCount) {
    throw new SaveFormatError(`Level has ${headers.objectCount} object headers and ${records.objectCount} records.`);
  }
  return {
    objectCount: headers.objectCount,
    headersStart: headers.start,
    headersEnd: headers.end,
    recordsStart: records.start,
    recordsEnd: records.end,
  };
}

function* readDestroyedActors({ reader, visitor }: BodyContext): Task {
  for (let count = reader.readCount(); count > 0; count--) {
    visitor.visitDestroyedActor(reader.readReference());
    yield;
  }
}

function* readDestroyedActorsByLevel(context: BodyContext, endOffset: number): Task {
  const { reader } = context;
  for (let levelCount = reader.readCount(); levelCount > 0; levelCount--) {
    reader.skipString();
    // A save editor can omit the last list when it is empty.
    if (reader.offset !== endOffset) yield* readDestroyedActors(context);
    yield;
  }
}

interface LevelOptions {
  levelVersion: number;
  stopsAtComponents: boolean;
  /** Reads the optional copy of the level's destroyed actors that follows the last object header. */
  readDestroyedCopy(): Task;
}

/** Restores `reader.offset` afterwards. */
function* readLevelObjects({ reader, visitor }: BodyContext, blobs: LevelBlobs, options: LevelOptions): Task {
  const { objectCount, headersStart, headersEnd, recordsStart, recordsEnd } = blobs;
  const { levelVersion, stopsAtComponents } = options;
  const resumeOffset = reader.offset;

  reader.offset = headersStart;
  const headerOptions = { objectCount, levelVersion, stopsAtComponents, endOffset: headersEnd };
  const { actors, objectIndexesByName } = yield* readObjectHeaders(reader, headerOptions);
  if (reader.offset < headersEnd) yield* options.readDestroyedCopy();
  reader.assertOffset(headersEnd, "Table of contents");

  reader.offset = recordsStart;
  const end = { objectIndex: objectCount, offset: recordsEnd };
  yield* readActorRecords(
    { reader, levelVersion, objectIndexesByName, end },
    visitor.selectActors(actors),
    visitor.visitActor.bind(visitor),
  );
  reader.offset = resumeOffset;
}

function* readStreamingLevel(context: BodyContext): Task {
  const { reader, saveVersion } = context;
  reader.skipString(); // levelName
  const blobs = yield* locateLevelBlobs(reader);
  const levelVersion = saveVersion >= SAVE_VERSION.levelVersions ? reader.readInt32() : saveVersion;
  const readDestroyedCopy = (): Task => readDestroyedActors(context);
  yield* readLevelObjects(context, blobs, { levelVersion, stopsAtComponents: false, readDestroyedCopy });
  yield* readDestroyedActors(context);
  if (saveVersion >= SAVE_VERSION.versionData && reader.readBoolean()) skipVersionData(reader);
}

function* readPersistentLevel(context: BodyContext): Task {
  const { reader } = context;
  const blobs = yield* locateLevelBlobs(reader);
  const hasEditorTrailer = reader.size - blobs.recordsEnd === EDITOR_TRAILER_SIZE;
  yield* readLevelObjects(context, blobs, {
    levelVersion: context.saveVersion,
    // The game writes all actors before any component, whose headers are a tenth of the body. An editor may not.
    stopsAtComponents: context.isUnedited && !hasEditorTrailer,
    readDestroyedCopy: () => readDestroyedActorsByLevel(context, blobs.headersEnd),
  });
  if (hasEditorTrailer) {
    reader.skip(EDITOR_TRAILER_SIZE);
    return;
  }
  yield* readDestroyedActorsByLevel(context, reader.size);
  yield* readDestroyedActors(context);
}

function* skipGrids(reader: BinaryReader): Task {
  for (let gridCount = reader.readCount(); gridCount > 0; gridCount--) {
    reader.skipString();
    reader.skip(8);
    for (let cellCount = reader.readCount(); cellCount > 0; cellCount--) {
      reader.skipString();
      reader.skip(4);
      yield;
    }
    yield;
  }
}

/** Checks the body's stored size, which detects a file that was cut at a chunk boundary. */
export function readBodySize(reader: BinaryReader): void {
  const storedSize = reader.readSize64();
  const actualSize = reader.size - reader.offset;
  if (storedSize !== actualSize) throw new SaveFormatError(`Body has ${actualSize} bytes, expected ${storedSize}.`);
}

/** Reads everything after the body size. */
export function* readBody(context: BodyContext): Task {
  const { reader } = context;
  if (context.saveVersion >= SAVE_VERSION.versionData) skipVersionData(reader);
  yield* skipGrids(reader);
  for (let levelCount = reader.readCount(); levelCount > 0; levelCount--) {
    yield* readStreamingLevel(context);
    yield;
  }
  yield* readPersistentLevel(context);
  reader.assertOffset(reader.size, "Body");
}
