import { createHash } from "node:crypto";
import { readFileSync } from "node:fs";
import { loadBundledGame, loadBundledMap } from "@/domain/game/bundledData";
import { createWorldData } from "@/domain/world/worldData";
import { createCompleteWorlds } from "@/test/completeWorlds";
import { nodeHashing } from "@/test/nodeHashing";
import { computeChecksum } from "./backupFormat";
import { readBackup, type Backup, type BackupResult } from "./readBackup";
import { writeBackup } from "./writeBackup";

type FileContent = Record<string, Record<string, unknown>[]>;

const { computeSha256 } = nodeHashing;
const context = { game: loadBundledGame(), mapData: loadBundledMap(), computeSha256 };
const worlds = createCompleteWorlds();

function readContent(content: string | Buffer) {
  const bytes = new Uint8Array(Buffer.from(content));
  return readBackup({ sizeBytes: bytes.length, readBytes: async () => bytes }, context);
}

function expectOriginalWorlds(result: BackupResult) {
  const indexRows = (contents: Backup["contents"]) => contents.map(({ world, rows }) => [world, createWorldData(rows)]);
  expect(result.status).toBe("valid");
  expect(indexRows((result as Backup).contents)).toEqual(indexRows(worlds));
}

async function createJson() {
  return (await writeBackup(worlds, computeSha256)).json;
}

/** Applies `edit` and recomputes the checksum, as another release would have written the file. */
async function createEditedJson(edit: (content: FileContent) => void) {
  const { sha256, ...content } = JSON.parse(await createJson()) as FileContent;
  edit(content);
  return JSON.stringify({ ...content, sha256: await computeChecksum(content, computeSha256) });
}

function reorderKeys(json: string, reorder: (entries: [string, unknown][]) => [string, unknown][]) {
  return JSON.stringify(JSON.parse(json), (_key, value: unknown) =>
    value && typeof value === "object" && !Array.isArray(value)
      ? Object.fromEntries(reorder(Object.entries(value)))
      : value,
  );
}

test("restores every table of every world", async () => {
  expectOriginalWorlds(await readContent(await createJson()));
});

test("restores the committed version 1 backup", async () => {
  expectOriginalWorlds(await readContent(readFileSync("test/fixtures/backup-v1.json")));
});

test("the checksum is the SHA-256 of the key-sorted JSON of the other keys", async () => {
  const { sha256, ...content } = JSON.parse(await createJson()) as FileContent;
  const sortedJson = reorderKeys(JSON.stringify(content), (entries) =>
    entries.sort(([left], [right]) => (left < right ? -1 : 1)),
  );

  expect(sha256).toBe(createHash("sha256").update(sortedJson).digest("hex"));
});

test.each<[string, (json: string) => string | Buffer]>([
  ["indentation and CRLF line ends", (json) => JSON.stringify(JSON.parse(json), null, "\t").replaceAll("\n", "\r\n")],
  ["reversed keys", (json) => reorderKeys(json, (entries) => entries.reverse())],
  ["a UTF-8 byte order mark", (json) => `\ufeff${json}\n`],
  ["timestamps in local time", (json) => json.replaceAll("2027-01-05T19:30:00.000Z", "2027-01-05T20:30:00+01:00")],
  ["decomposed accents", (json) => JSON.stringify(JSON.parse(json)).normalize("NFD")],
  ["UTF-16 encoding", (json) => Buffer.from(`\ufeff${json}`, "utf16le")],
  ["Latin-1 encoding", (json) => Buffer.from(json, "latin1")],
])("restores a backup that was saved again with %s", async (_name, resave) => {
  expectOriginalWorlds(await readContent(resave(await createJson())));
});

test.each([
  ["an empty file", ""],
  ["plain text", "shopping list"],
  ["JSON null", "null"],
  ["JSON of another format", '{"format":"other","version":1}'],
])("refuses %s as not a backup", async (_name, text) => {
  expect(await readContent(text)).toEqual({ status: "notABackup" });
});

test("reports a truncated backup as malformed", async () => {
  expect(await readContent((await createJson()).slice(0, -100))).toEqual({ status: "malformedJson" });
});

test("reports an edited value as a checksum mismatch", async () => {
  expect(await readContent((await createJson()).replace("11.25", "12.25"))).toEqual({ status: "checksumMismatch" });
});

test("refuses a newer format version", async () => {
  const json = (await createJson()).replace('"version":1', '"version":2');

  expect(await readContent(json)).toEqual({ status: "newerVersion", version: 2 });
});

test("refuses a file over the size limit without reading it", async () => {
  const readBytes = jest.fn();

  expect(await readBackup({ sizeBytes: 2 ** 30, readBytes }, context)).toEqual({ status: "tooLarge" });
  expect(readBytes).not.toHaveBeenCalled();
});

test.each<[string, (content: FileContent) => void]>([
  ["claims[0].clockPct", (content) => (content.claims![0]!.clockPct = 900)],
  ["marker[0].worldId", (content) => (content.marker![0]!.worldId = "missing")],
  ["collected", (content) => delete content.collected],
  ["worlds", (content) => content.worlds!.push(content.worlds![0]!)],
])("names the invalid value at %s", async (path, edit) => {
  expect(await readContent(await createEditedJson(edit))).toEqual({ status: "invalidData", path });
});

test("skips and counts the ids of a newer game version", async () => {
  const json = await createEditedJson(({ unlocks, collected, plans }) => {
    unlocks!.push({ ...unlocks![0], unlockableId: "Schematic_10-1_C" });
    collected!.push({ ...collected![0], pointId: "BP_NewSlug" });
    (plans![0]!.targets as object[]).push({ itemId: "Desc_NewPart_C", ratePerMin: 1 });
  });

  const result = await readContent(json);

  expectOriginalWorlds(result);
  expect(result).toMatchObject({ skippedIdCount: 3 });
});
