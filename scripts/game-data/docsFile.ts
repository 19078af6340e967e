import { readFileSync } from "node:fs";

/** One class of the game's Docs file. Scalar properties are strings in Unreal's text format. */
export interface DocsClass {
  id: string;
  nativeClass: string;
  properties: Readonly<Record<string, unknown>>;
}

export type Docs = ReadonlyMap<string, DocsClass>;

type DocsFile = { NativeClass: string; Classes: { ClassName: string }[] }[];

/** The game writes UTF-16 with a byte order mark; copies in version control are usually UTF-8. */
export function parseDocs(bytes: Uint8Array): Docs {
  const encoding = bytes[0] === 0xff && bytes[1] === 0xfe ? "utf-16le" : "utf-8";
  const groups = JSON.parse(new TextDecoder(encoding).decode(bytes)) as DocsFile;
  return new Map(
    groups.flatMap((group) => {
      const nativeClass = group.NativeClass.replace(/^.*\.|'$/g, "");
      return group.Classes.map((properties) => [
        properties.ClassName,
        { id: properties.ClassName, nativeClass, properties },
      ]);
    }),
  );
}

export function readDocs(docsPath: string): Docs {
  return parseDocs(readFileSync(docsPath));
}

export function getClass(docs: Docs, classId: string): DocsClass {
  const docsClass = docs.get(classId);
  if (!docsClass) throw new Error(`The Docs file has no class "${classId}"`);
  return docsClass;
}

export function listClasses(docs: Docs, nativeClassPattern: RegExp): DocsClass[] {
  return [...docs.values()].filter((docsClass) => nativeClassPattern.test(docsClass.nativeClass));
}

export function getText({ id, properties }: DocsClass, propertyName: string): string {
  const value = properties[propertyName];
  if (typeof value !== "string") throw new Error(`Class "${id}" has no string property "${propertyName}"`);
  return value;
}

export function getNumber(docsClass: DocsClass, propertyName: string): number {
  return Number(getText(docsClass, propertyName));
}

export function getBoolean(docsClass: DocsClass, propertyName: string): boolean {
  return getText(docsClass, propertyName) === "True";
}

/** The entries of a property that the Docs file stores as a JSON array of objects. */
export function getEntries({ properties }: DocsClass, propertyName: string): Partial<Record<string, string>>[] {
  const value = properties[propertyName];
  return Array.isArray(value) ? (value as Partial<Record<string, string>>[]) : [];
}

export function getDisplayName(docsClass: DocsClass): string {
  return getText(docsClass, "mDisplayName")
    .replace(/^Alternate: /, "")
    .replace(/\s+/g, " ")
    .trim();
}

export function isEventContent(docsClass: DocsClass): boolean {
  return getText(docsClass, "mRelevantEvents") !== "";
}

/** Extracts the class names from a list of asset paths, such as `("/Game/…/Desc_Wire.Desc_Wire_C")`. */
export function parseClassIds(text = ""): string[] {
  return text.match(/(?<=\.)[\w-]+_C\b/g) ?? [];
}
