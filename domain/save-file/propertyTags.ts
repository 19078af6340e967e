import type { BinaryReader } from "./binaryReader";
import { UnknownEncodingError } from "./errors";
import { SAVE_VERSION } from "./versions";

const GUID_SIZE = 16;
const TAG_FLAG = { hasArrayIndex: 0x01, hasGuid: 0x02, hasExtensions: 0x04, isTrue: 0x10 } as const;

export interface PropertyTag {
  name: string;
  type: string;
  valueSize: number;
  /** A `BoolProperty` keeps its value in the tag. */
  isTrue: boolean;
}

function readLegacyTag(reader: BinaryReader, name: string): PropertyTag {
  const type = reader.readString();
  const valueSize = reader.readCount();
  reader.skip(4); // arrayIndex
  const isTrue = type === "BoolProperty" && reader.readUint8() !== 0;
  switch (type) {
    case "ByteProperty":
    case "EnumProperty":
    case "ArrayProperty":
    case "SetProperty":
      reader.skipString();
      break;
    case "MapProperty":
      reader.skipString();
      reader.skipString();
      break;
    case "StructProperty":
      reader.skipString();
      reader.skip(GUID_SIZE);
      break;
  }
  if (reader.readUint8() !== 0) reader.skip(GUID_SIZE);
  return { name, type, valueSize, isTrue };
}

function readTypeTreeTag(reader: BinaryReader, name: string): PropertyTag {
  const type = reader.readString();
  for (let pendingNodeCount = reader.readCount(); pendingNodeCount > 0; pendingNodeCount--) {
    reader.skipString();
    pendingNodeCount += reader.readCount();
  }
  const valueSize = reader.readCount();
  const flags = reader.readUint8();
  if (flags & TAG_FLAG.hasExtensions) {
    throw new UnknownEncodingError(`Property tag before offset ${reader.offset} has extension data.`);
  }
  if (flags & TAG_FLAG.hasArrayIndex) reader.skip(4);
  if (flags & TAG_FLAG.hasGuid) reader.skip(GUID_SIZE);
  return { name, type, valueSize, isTrue: (flags & TAG_FLAG.isTrue) !== 0 };
}

/** Returns null at the end of a property list. The encoding follows the object's version, not the file's. */
export function readPropertyTag(reader: BinaryReader, objectVersion: number): PropertyTag | null {
  const name = reader.readString();
  if (name === "None") return null;
  return objectVersion >= SAVE_VERSION.typeTreeTags ? readTypeTreeTag(reader, name) : readLegacyTag(reader, name);
}
