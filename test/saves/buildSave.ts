import { createHash } from "node:crypto";
import { deflateSync } from "node:zlib";
import {
  concat,
  encodeBlob,
  encodeFloat32,
  encodeInt32,
  encodeInt64,
  encodeList,
  encodeProperties,
  encodeReference,
  encodeString,
  encodeUint8,
  encodeVersionData,
  zeroFill,
} from "./encoding";
import type { SaveObject } from "./saveObjects";

const CHUNK_SIZE = 131_072;
const UNIX_EPOCH_TICKS = 621_355_968_000_000_000n;
const DEFAULT_SAVE_VERSION = 60;

export interface LevelSpec {
  levelVersion?: number;
  objects?: SaveObject[];
  destroyedIds?: string[];
  /** The copy after the object headers. */
  destroyedCopyIds?: string[];
}

export interface SaveSpec extends Omit<LevelSpec, "levelVersion"> {
  saveVersion?: number;
  sessionName?: string;
  mapName?: string;
  mapOptions?: string;
  playDurationSec?: number;
  savedAt?: string;
  worldIdentifier?: string;
  isModded?: boolean;
  md5?: "valid" | "stale" | "absent";
  streamingLevels?: LevelSpec[];
  unresolvedDestroyedIds?: string[];
  hasEditorTrailer?: boolean;
}

const getInstanceName = (object: SaveObject, objectIndex: number) =>
  object.instanceName ?? `Persistent_Level:PersistentLevel.Object_${objectIndex}`;

function encodeObjectHeader(object: SaveObject, objectIndex: number, levelVersion: number) {
  const { x, y, z } = object.position ?? { x: 0, y: 0, z: 0 };
  const transform = concat(
    encodeInt32(1),
    encodeFloat32(0, 0, 0, 1, x * 100, y * 100, z * 100, 1, 1, 1),
    encodeInt32(0),
  );
  return concat(
    encodeInt32(object.isComponent ? 0 : 1),
    encodeString(object.classPath),
    encodeReference(getInstanceName(object, objectIndex)),
    zeroFill(levelVersion >= 49 ? 4 : 0),
    object.isComponent ? encodeString("Persistent_Level:PersistentLevel.Owner") : transform,
  );
}

function encodeObjectRecord(object: SaveObject, objectIndex: number, levelVersion: number) {
  const { objectVersion = levelVersion, properties = [], hasComponent = true } = object;
  const hasVersionFields = objectVersion >= 53;
  const payload = concat(
    encodeReference(""),
    encodeList(hasComponent ? [encodeReference(`${getInstanceName(object, objectIndex)}.Input0`)] : []),
    zeroFill(hasVersionFields ? 1 : 0),
    encodeProperties(properties, objectVersion),
    zeroFill(4),
  );
  return concat(
    encodeInt32(objectVersion),
    zeroFill(4),
    encodeInt32(payload.length),
    payload,
    zeroFill(hasVersionFields ? 4 : 0),
  );
}

function encodeLevelBlobs(objects: SaveObject[], levelVersion: number, destroyedCopy: Buffer) {
  const headers = encodeList(objects.map((object, index) => encodeObjectHeader(object, index, levelVersion)));
  const records = encodeList(objects.map((object, index) => encodeObjectRecord(object, index, levelVersion)));
  return concat(encodeBlob(concat(headers, destroyedCopy)), encodeBlob(records));
}

const encodeReferences = (paths: string[] = []) => encodeList(paths.map(encodeReference));
const encodeDestroyedMap = (paths?: string[]) =>
  encodeList([concat(encodeString("Persistent_Level"), encodeReferences(paths))]);

function encodeStreamingLevel(level: LevelSpec, saveVersion: number) {
  const { levelVersion = saveVersion, objects = [], destroyedIds, destroyedCopyIds } = level;
  return concat(
    encodeString("0A1B2C3D4E5F6G7H8I9J0K1L2"),
    encodeLevelBlobs(objects, levelVersion, destroyedCopyIds ? encodeReferences(destroyedCopyIds) : zeroFill(0)),
    saveVersion >= 51 ? encodeInt32(levelVersion) : zeroFill(0),
    encodeReferences(destroyedIds),
    saveVersion >= 53 ? concat(encodeInt32(1), encodeVersionData()) : zeroFill(0),
  );
}

/** Returns the inflated body without its leading size. */
export function buildBody(spec: SaveSpec) {
  const { saveVersion = DEFAULT_SAVE_VERSION, streamingLevels = [], objects = [], destroyedIds } = spec;
  const grid = concat(encodeString("MainGrid"), zeroFill(8), encodeList([concat(encodeString("Cell"), zeroFill(4))]));
  return concat(
    saveVersion >= 53 ? encodeVersionData() : zeroFill(0),
    encodeList([grid]),
    encodeList(streamingLevels.map((level) => encodeStreamingLevel(level, saveVersion))),
    encodeLevelBlobs(objects, saveVersion, encodeDestroyedMap(spec.destroyedCopyIds ?? destroyedIds)),
    spec.hasEditorTrailer
      ? encodeInt32(saveVersion)
      : concat(encodeDestroyedMap(destroyedIds), encodeReferences(spec.unresolvedDestroyedIds)),
  );
}

export function encodeChunk(inflatedBytes: Buffer, declaredSize = inflatedBytes.length) {
  const zlibStream = deflateSync(inflatedBytes);
  const sizes = concat(encodeInt64(zlibStream.length), encodeInt64(declaredSize));
  return concat(
    Buffer.from("c1832a9e22222222", "hex"),
    encodeInt64(CHUNK_SIZE),
    encodeUint8(3),
    sizes,
    sizes,
    zlibStream,
  );
}

export function encodeChunks(body: Buffer) {
  const sizedBody = encodeBlob(body);
  return Array.from({ length: Math.ceil(sizedBody.length / CHUNK_SIZE) }, (_, index) =>
    encodeChunk(sizedBody.subarray(index * CHUNK_SIZE, (index + 1) * CHUNK_SIZE)),
  );
}

/** Builds a save file. Pass `chunks` to supply a damaged body under a matching MD5. */
export function buildSave(spec: SaveSpec = {}, chunks = encodeChunks(buildBody(spec))) {
  const { saveVersion = DEFAULT_SAVE_VERSION, md5 = "valid" } = spec;
  const headerVersion = saveVersion > 46 ? 14 : 13;
  const chunkBytes = Buffer.concat(chunks);
  const digest = md5 === "valid" ? createHash("md5").update(chunkBytes).digest() : zeroFill(16);
  return concat(
    ...[headerVersion, saveVersion, 460_533].map(encodeInt32),
    headerVersion >= 14 ? encodeString("autosave_0") : zeroFill(0),
    encodeString(spec.mapName ?? "Persistent_Level"),
    encodeString(spec.mapOptions ?? "?startloc=Grass Fields"),
    encodeString(spec.sessionName ?? "Coal Lake"),
    encodeInt32(spec.playDurationSec ?? 45_300),
    encodeInt64(UNIX_EPOCH_TICKS + BigInt(Date.parse(spec.savedAt ?? "2026-06-07T18:30:00Z")) * 10_000n),
    zeroFill(1 + 4),
    encodeString(spec.isModded ? '{"Mods":[]}' : ""),
    encodeInt32(spec.isModded ? 1 : 0),
    encodeString(spec.worldIdentifier ?? "coal-lake-identifier"),
    encodeInt32(1),
    md5 === "absent" ? encodeInt32(0) : concat(encodeInt32(1), digest),
    encodeInt32(0),
    chunkBytes,
  );
}
