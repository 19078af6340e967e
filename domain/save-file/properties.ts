import type { BinaryReader } from "./binaryReader";
import { SaveFormatError } from "./errors";
import { readPropertyTag, type PropertyTag } from "./propertyTags";
import { SAVE_VERSION } from "./versions";

const FLOAT32_DIGIT_COUNT = 7;

/** A reader positioned at a property list, which must end by `endOffset`. */
export interface PropertyList {
  reader: BinaryReader;
  objectVersion: number;
  endOffset: number;
}

interface PropertyDecoder<Value> {
  types: readonly string[];
  readValue(list: PropertyList, tag: PropertyTag): Value;
}

type PropertySchema = Record<string, PropertyDecoder<unknown>>;

/** The game omits a property that has its default value. */
type PropertyValues<Schema extends PropertySchema> = { [Name in keyof Schema]?: ReturnType<Schema[Name]["readValue"]> };

/** Decodes the properties that `schema` names, in any letter case, and skips the others by their size. */
export function readProperties<Schema extends PropertySchema>(
  list: PropertyList,
  schema: Schema,
): PropertyValues<Schema> {
  const { reader, objectVersion, endOffset } = list;
  const entriesByLowerCaseName = new Map(Object.entries(schema).map((entry) => [entry[0].toLowerCase(), entry]));
  const values: Record<string, unknown> = {};
  for (let tag = readPropertyTag(reader, objectVersion); tag; tag = readPropertyTag(reader, objectVersion)) {
    const valueEnd = reader.offset + tag.valueSize;
    const entry = entriesByLowerCaseName.get(tag.name.toLowerCase());
    if (entry) {
      const [name, decoder] = entry;
      if (!decoder.types.includes(tag.type)) throw new SaveFormatError(`Property ${name} has an unexpected type.`);
      values[name] = decoder.readValue({ reader, objectVersion, endOffset: valueEnd }, tag);
      reader.assertOffset(valueEnd, `Property ${name}`);
    }
    reader.offset = valueEnd;
    reader.assertWithin(endOffset, "Property list");
  }
  reader.assertWithin(endOffset, "Property list");
  return values as PropertyValues<Schema>;
}

export const booleanProperty: PropertyDecoder<boolean> = {
  types: ["BoolProperty"],
  readValue: (_list, tag) => tag.isTrue,
};

export const integerProperty: PropertyDecoder<number> = {
  types: ["IntProperty"],
  readValue: ({ reader }) => reader.readInt32(),
};

/** Rounds away the error of widening a 32-bit float, so that 1.1 is not read as 1.100000023841858. */
export const floatProperty: PropertyDecoder<number> = {
  types: ["FloatProperty"],
  readValue: ({ reader }) => {
    const value = reader.readFloat32();
    if (!Number.isFinite(value)) throw new SaveFormatError(`Float before offset ${reader.offset} is ${value}.`);
    return Number(value.toPrecision(FLOAT32_DIGIT_COUNT));
  },
};

export const stringProperty: PropertyDecoder<string> = {
  types: ["StrProperty"],
  readValue: ({ reader }) => reader.readString(),
};

/** Returns the member name without the `Enum::` prefix that only `EnumProperty` writes. */
export const enumProperty: PropertyDecoder<string> = {
  types: ["ByteProperty", "EnumProperty"],
  readValue: ({ reader }) => reader.readString().replace(/^.*::/, ""),
};

export const referenceProperty: PropertyDecoder<string> = {
  types: ["ObjectProperty"],
  readValue: ({ reader }) => reader.readReference(),
};

export const referenceArrayProperty: PropertyDecoder<string[]> = {
  types: ["ArrayProperty"],
  readValue: ({ reader }) => reader.readList(reader.readCount(), () => reader.readReference()),
};

export function createStructArrayProperty<Schema extends PropertySchema>(
  schema: Schema,
): PropertyDecoder<PropertyValues<Schema>[]> {
  return {
    types: ["ArrayProperty"],
    readValue: (list) => {
      const count = list.reader.readCount();
      // The legacy encoding describes the element type in one more tag.
      if (list.objectVersion < SAVE_VERSION.typeTreeTags) readPropertyTag(list.reader, list.objectVersion);
      return list.reader.readList(count, () => readProperties(list, schema));
    },
  };
}
