import type { Position } from "@/domain/game/types";
import type { Task } from "@/domain/scheduling/timeSlices";
import { ACTOR_KINDS_BY_CLASS_PATH, getClassName, type ActorKind } from "./actorClasses";
import { MAX_LIST_LENGTH, type BinaryReader } from "./binaryReader";
import { SaveFormatError } from "./errors";
import { SAVE_VERSION } from "./versions";

const TRANSFORM_SIZE = 48;
const TRANSFORM_POSITION_OFFSET = 20;
const CENTIMETRES_PER_METRE = 100;
const NAME_SAMPLING_INTERVAL = 8;
/** About a tenth of a chunk. */
const HEADERS_PER_STEP = 50;

/** Stored lengths, terminator included. */
const CLASS_PATH_LENGTHS = new Set([...ACTOR_KINDS_BY_CLASS_PATH.keys()].map((classPath) => classPath.length + 1));

export interface Actor {
  /** The only link between an object's header and its record. */
  objectIndex: number;
  kind: ActorKind;
  className: string;
  instanceName: string;
  position: Position;
}

export interface ObjectHeaders {
  /** The actors of known classes, in object order. */
  actors: Actor[];
  /** Those actors and a sample of the others, by which `RecordSearch` recognises the records in a chunk. */
  objectIndexesByName: Map<string, number>;
}

/** Decodes the class path only if it has the length of a known one, and otherwise returns an empty string. */
function readCandidateClassPath(reader: BinaryReader): string {
  const isCandidate = CLASS_PATH_LENGTHS.has(reader.readInt32());
  reader.offset -= 4;
  if (isCandidate) return reader.readString();
  reader.skipString();
  return "";
}

function readPosition(reader: BinaryReader): Position {
  const transformEnd = reader.offset + TRANSFORM_SIZE;
  const readMetres = (): number => reader.readFloat32() / CENTIMETRES_PER_METRE;
  reader.skip(TRANSFORM_POSITION_OFFSET);
  const position = { x: readMetres(), y: readMetres(), z: readMetres() };
  reader.skip(transformEnd - reader.offset);
  return position;
}

function readActorHeader(reader: BinaryReader, objectIndex: number, flagsSize: number, headers: ObjectHeaders): void {
  const classPath = readCandidateClassPath(reader);
  const kind = ACTOR_KINDS_BY_CLASS_PATH.get(classPath);
  if (!kind) {
    const { objectIndexesByName } = headers;
    const isSampled = objectIndex % NAME_SAMPLING_INTERVAL === 0 && objectIndexesByName.size < MAX_LIST_LENGTH;
    if (isSampled) objectIndexesByName.set(reader.readReference(), objectIndex);
    else reader.skipReference();
    reader.skip(flagsSize + TRANSFORM_SIZE);
    return;
  }
  if (headers.actors.length === MAX_LIST_LENGTH) throw new SaveFormatError(`Actor count exceeds ${MAX_LIST_LENGTH}.`);
  const instanceName = reader.readReference();
  headers.objectIndexesByName.set(instanceName, objectIndex);
  reader.skip(flagsSize);
  const position = readPosition(reader);
  headers.actors.push({ objectIndex, kind, className: getClassName(classPath), instanceName, position });
}

function skipComponentHeader(reader: BinaryReader, flagsSize: number): void {
  reader.skipString(); // classPath
  reader.skipReference();
  reader.skip(flagsSize);
  reader.skipString(); // ownerName
}

interface ObjectHeaderOptions {
  objectCount: number;
  levelVersion: number;
  endOffset: number;
  /** Skips to `endOffset` at the first component. */
  stopsAtComponents: boolean;
}

/** Reads a level's table of contents. */
export function* readObjectHeaders(reader: BinaryReader, options: ObjectHeaderOptions): Task<ObjectHeaders> {
  const flagsSize = options.levelVersion >= SAVE_VERSION.objectFlags ? 4 : 0;
  const headers: ObjectHeaders = { actors: [], objectIndexesByName: new Map() };
  for (let objectIndex = 0; objectIndex < options.objectCount; objectIndex++) {
    if (reader.readBoolean()) {
      readActorHeader(reader, objectIndex, flagsSize, headers);
    } else if (options.stopsAtComponents) {
      reader.offset = options.endOffset;
      break;
    } else {
      skipComponentHeader(reader, flagsSize);
    }
    reader.assertWithin(options.endOffset, "Table of contents");
    if (objectIndex % HEADERS_PER_STEP === 0) yield;
  }
  return headers;
}
