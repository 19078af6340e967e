import type { Task } from "@/domain/scheduling/timeSlices";
import type { BinaryReader } from "./binaryReader";
import { SaveFormatError } from "./errors";
import type { Actor } from "./objectHeaders";
import type { PropertyList } from "./properties";
import { identifyRecord, RecordSearch, type LevelRecords, type RecordLocation } from "./recordSearch";
import { SAVE_VERSION, skipVersionData } from "./versions";

/** Leaves the reader at the payload. */
function readRecordHeader(reader: BinaryReader): { objectVersion: number; payloadEnd: number } {
  const objectVersion = reader.readInt32();
  reader.skip(4);
  const payloadSize = reader.readCount();
  return { objectVersion, payloadEnd: reader.offset + payloadSize };
}

/** Returns the offset of the record `objectIndex` by following the sizes of the records from `start`. */
function* followRecords({ reader, end }: LevelRecords, start: RecordLocation, objectIndex: number): Task<number> {
  reader.offset = start.offset;
  for (let index = start.objectIndex; index < objectIndex; index++) {
    const { objectVersion, payloadEnd } = readRecordHeader(reader);
    reader.offset = payloadEnd;
    if (objectVersion >= SAVE_VERSION.versionData && reader.readBoolean()) skipVersionData(reader);
    reader.assertWithin(end.offset, "Object record");
    yield;
  }
  return reader.offset;
}

/** Returns null unless `location` leads to a record that names `actor`. */
function* confirmRecord(records: LevelRecords, location: RecordLocation, actor: Actor): Task<number | null> {
  try {
    const offset = yield* followRecords(records, location, actor.objectIndex);
    return identifyRecord(records.reader, offset) === actor.instanceName ? offset : null;
  } catch (error) {
    if (error instanceof SaveFormatError) return null;
    throw error;
  }
}

function openProperties({ reader, end }: LevelRecords, recordOffset: number): PropertyList {
  reader.offset = recordOffset;
  const { objectVersion, payloadEnd } = readRecordHeader(reader);
  reader.skipReference(); // owner
  for (let componentCount = reader.readCount(); componentCount > 0; componentCount--) reader.skipReference();
  if (objectVersion >= SAVE_VERSION.typeTreeTags) reader.skip(1);
  return { reader, objectVersion, endOffset: Math.min(payloadEnd, end.offset) };
}

/** Passes the property list of each of `actors` to `visitActor`. The reader must be at the level's first record. */
export function* readActorRecords(
  records: LevelRecords,
  actors: readonly Actor[],
  visitActor: (actor: Actor, properties: PropertyList) => void,
): Task {
  const search = new RecordSearch(records);
  let location: RecordLocation = { objectIndex: 0, offset: records.reader.offset };
  for (const actor of actors) {
    const { objectIndex } = actor;
    const nearLocation = yield* search.approachRecord(location, objectIndex);
    const confirmedOffset = nearLocation === location ? null : yield* confirmRecord(records, nearLocation, actor);
    const offset = confirmedOffset ?? (yield* followRecords(records, location, objectIndex));
    visitActor(actor, openProperties(records, offset));
    location = { objectIndex, offset };
    yield;
  }
}
