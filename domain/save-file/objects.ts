import type { Position } from "@/domain/game/types";
import { ACTOR_KINDS_BY_CLASS_PATH, getClassName, type ActorKind } from "./actorClasses";
import { MAX_LIST_LENGTH, type BinaryReader } from "./binaryReader";
import { SaveFormatError } from "./errors";
import type { PropertyList } from "./properties";
import type { Task } from "./types";
import { SAVE_VERSION, skipVersionData } from "./versions";

const TRANSFORM_SIZE = 48;
const TRANSFORM_POSITION_OFFSET = 20;
const CENTIMETRES_PER_METRE = 100;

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

function readActorHeader(reader: BinaryReader, objectIndex: number, flagsSize: number): Actor | null {
  const classPath = readCandidateClassPath(reader);
  const kind = ACTOR_KINDS_BY_CLASS_PATH.get(classPath);
  if (!kind) {
    reader.skipReference();
    reader.skip(flagsSize + TRANSFORM_SIZE);
    return null;
  }
  const instanceName = reader.readReference();
  reader.skip(flagsSize);
  return { objectIndex, kind, className: getClassName(classPath), instanceName, position: readPosition(reader) };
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

/** Returns the actors of known classes in a level's table of contents. */
export function* readObjectHeaders(reader: BinaryReader, options: ObjectHeaderOptions): Task<Actor[]> {
  const flagsSize = options.levelVersion >= SAVE_VERSION.objectFlags ? 4 : 0;
  const actors: Actor[] = [];
  for (let objectIndex = 0; objectIndex < options.objectCount; objectIndex++) {
    if (reader.readBoolean()) {
      const actor = readActorHeader(reader, objectIndex, flagsSize);
      if (actor) actors.push(actor);
      if (actors.length > MAX_LIST_LENGTH) throw new SaveFormatError(`Known actor count exceeds ${MAX_LIST_LENGTH}.`);
    } else if (options.stopsAtComponents) {
      reader.offset = options.endOffset;
      break;
    } else {
      skipComponentHeader(reader, flagsSize);
    }
    reader.assertWithin(options.endOffset, "Table of contents");
    yield;
  }
  return actors;
}

function skipToProperties(reader: BinaryReader, objectVersion: number): void {
  reader.skipReference(); // owner
  for (let componentCount = reader.readCount(); componentCount > 0; componentCount--) reader.skipReference();
  if (objectVersion >= SAVE_VERSION.typeTreeTags) reader.skip(1);
}

/** Follows the record sizes up to the last of `actors`, and passes the property list of each to `visitActor`. */
export function* readActorRecords(
  reader: BinaryReader,
  actors: readonly Actor[],
  endOffset: number,
  visitActor: (actor: Actor, properties: PropertyList) => void,
): Task {
  let objectIndex = 0;
  for (const actor of actors) {
    for (; objectIndex <= actor.objectIndex; objectIndex++) {
      const objectVersion = reader.readInt32();
      reader.skip(4);
      const payloadSize = reader.readCount();
      const payloadEnd = reader.offset + payloadSize;
      if (objectIndex === actor.objectIndex) {
        skipToProperties(reader, objectVersion);
        visitActor(actor, { reader, objectVersion, endOffset: payloadEnd });
      }
      reader.offset = payloadEnd;
      if (objectVersion >= SAVE_VERSION.versionData && reader.readBoolean()) skipVersionData(reader);
      reader.assertWithin(endOffset, "Object record");
      yield;
    }
  }
}
