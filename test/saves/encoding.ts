// Encoders for the primitives and properties of the save format. They share no code with the parser.

export const concat = (...parts: Buffer[]) => Buffer.concat(parts);
export const zeroFill = (byteCount: number) => Buffer.alloc(byteCount);
export const encodeUint8 = (value: number) => Buffer.of(value);
export const encodeInt32 = (value: number) => Buffer.from(Int32Array.of(value).buffer);
export const encodeInt64 = (value: number | bigint) => Buffer.from(BigInt64Array.of(BigInt(value)).buffer);
export const encodeFloat32 = (...values: number[]) => Buffer.from(Float32Array.from(values).buffer);
export const encodeList = (elements: Buffer[]) => Buffer.concat([encodeInt32(elements.length), ...elements]);
export const encodeBlob = (bytes: Buffer) => concat(encodeInt64(bytes.length), bytes);

export function encodeString(value: string) {
  if (value === "") return encodeInt32(0);
  const isAscii = Buffer.byteLength(value) === value.length;
  const length = value.length + 1;
  return concat(encodeInt32(isAscii ? length : -length), Buffer.from(`${value}\0`, isAscii ? "latin1" : "utf16le"));
}

export const encodeReference = (path: string) => concat(encodeString(path && "Persistent_Level"), encodeString(path));

export const encodeVersionData = () => concat(zeroFill(26), encodeString("++FactoryGame"), encodeList([zeroFill(20)]));

/** Encodes one property for the given object version. */
export type Property = (objectVersion: number) => Buffer;

interface TagOptions {
  /** The enum, element or struct types. */
  innerTypes?: string[];
  /** Flags of the version 53 encoding. The earlier one has equivalents of 0x02 (GUID) and 0x10 (true). */
  flags?: number;
}

export function createProperty(name: string, type: string, value: Buffer, options: TagOptions = {}): Property {
  const { innerTypes = [], flags = 0 } = options;
  const guid = zeroFill(flags & 0x02 ? 16 : 0);
  return (objectVersion) => {
    if (objectVersion >= 53) {
      const typeTree = concat(
        encodeString(type),
        encodeList(innerTypes.map((inner) => concat(encodeString(inner), encodeInt32(0)))),
      );
      const arrayIndex = zeroFill(flags & 0x01 ? 4 : 0);
      return concat(
        encodeString(name),
        typeTree,
        encodeInt32(value.length),
        encodeUint8(flags),
        arrayIndex,
        guid,
        value,
      );
    }
    return concat(
      ...[encodeString(name), encodeString(type), encodeInt32(value.length), encodeInt32(0)],
      type === "BoolProperty" ? encodeUint8(flags & 0x10) : concat(...innerTypes.map(encodeString)),
      zeroFill(type === "StructProperty" ? 16 : 0),
      ...[encodeUint8(flags & 0x02), guid, value],
    );
  };
}

export const encodeProperties = (properties: Property[], objectVersion: number) =>
  concat(...properties.map((property) => property(objectVersion)), encodeString("None"));

export const createBoolean = (name: string, value: boolean) =>
  createProperty(name, "BoolProperty", zeroFill(0), { flags: value ? 0x10 : 0 });
export const createInteger = (name: string, value: number) => createProperty(name, "IntProperty", encodeInt32(value));
export const createFloat = (name: string, value: number) => createProperty(name, "FloatProperty", encodeFloat32(value));
export const createString = (name: string, value: string) => createProperty(name, "StrProperty", encodeString(value));
export const createReference = (name: string, path: string) =>
  createProperty(name, "ObjectProperty", encodeReference(path));
export const createByteEnum = (name: string, enumName: string, member: string) =>
  createProperty(name, "ByteProperty", encodeString(member), { innerTypes: [enumName] });
export const createReferenceArray = (name: string, paths: string[]) =>
  createProperty(name, "ArrayProperty", encodeList(paths.map(encodeReference)), { innerTypes: ["ObjectProperty"] });

export function createStructArray(name: string, structName: string, structs: Property[][]): Property {
  return (objectVersion) => {
    const elements = concat(...structs.map((properties) => encodeProperties(properties, objectVersion)));
    const taggedElements = createProperty(name, "StructProperty", elements, { innerTypes: [structName] });
    const value = concat(encodeInt32(structs.length), objectVersion >= 53 ? elements : taggedElements(objectVersion));
    return createProperty(name, "ArrayProperty", value, { innerTypes: ["StructProperty"] })(objectVersion);
  };
}
