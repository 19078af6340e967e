import type { BinaryReader } from "./binaryReader";
import { SaveFormatError } from "./errors";
import type { SaveHeader } from "./types";
import { HEADER_VERSION, type FileVersions } from "./versions";

const DEFAULT_MAP_NAME = "Persistent_Level";
const MD5_SIZE = 16;
const TICKS_PER_MILLISECOND = 10_000;
const TICK_EPOCH = "0001-01-01T00:00:00Z";
const MAX_YEAR = 9999;

export function readFileVersions(reader: BinaryReader): FileVersions {
  return { headerVersion: reader.readInt32(), saveVersion: reader.readInt32(), buildVersion: reader.readInt32() };
}

function readTimestamp(reader: BinaryReader): string {
  const tickCount = reader.readUint32() + reader.readUint32() * 2 ** 32;
  const date = new Date(Date.parse(TICK_EPOCH) + Math.round(tickCount / TICKS_PER_MILLISECOND));
  if (date.getUTCFullYear() > MAX_YEAR) throw new SaveFormatError(`Save time of ${tickCount} ticks is out of range.`);
  return date.toISOString();
}

function readMd5(reader: BinaryReader): string {
  return Array.from(reader.readBytes(MD5_SIZE), (byte) => byte.toString(16).padStart(2, "0")).join("");
}

/** Reads the fields that follow the version numbers. `md5` covers every byte after the header. */
export function readHeader(reader: BinaryReader, versions: FileVersions): { header: SaveHeader; md5: string | null } {
  if (versions.headerVersion >= HEADER_VERSION.saveName) reader.skipString();
  const isDefaultMap = reader.readString() === DEFAULT_MAP_NAME;
  reader.skipString(); // mapOptions can contain an account identifier, so it is never decoded.
  const sessionName = reader.readString();
  const playDurationSec = Math.max(0, reader.readInt32());
  const savedAt = readTimestamp(reader);
  reader.skip(1 + 4); // visibility, editorObjectVersion
  reader.skipString(); // modMetadata
  const isModded = reader.readBoolean();
  const worldIdentifier = reader.readString();
  reader.skip(4); // isPartitionedWorld
  const md5 = reader.readBoolean() ? readMd5(reader) : null;
  reader.skip(4); // isCreativeMode
  const { saveVersion } = versions;
  return {
    header: { saveVersion, sessionName, playDurationSec, savedAt, worldIdentifier, isModded, isDefaultMap },
    md5,
  };
}
