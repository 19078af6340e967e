import type { ParsedSave } from "@/domain/save-file/types";
import { createImportRequest, createParsedSave } from "@/test/saves/importRequest";
import { createSaveLink, findImportWarning, listDestinationIds, toWorldName } from "./worldBinding";

const link = createSaveLink(createImportRequest());
const foreignLink = { ...link, saveIdentifier: "another-world" };

it.each([
  ["an unbound active world", {}, ["active"]],
  ["the active world's own save", { active: link, other: link }, ["active"]],
  ["a save of an unknown world", { active: foreignLink }, [null, "active"]],
  ["a save of another existing world", { other: link }, ["other", "active"]],
])("lists the destinations for %s", (_name, links, expectedIds) => {
  expect(listDestinationIds(createParsedSave(), "active", new Map(Object.entries(links)))).toEqual(expectedIds);
});

it("tells saves without a world identifier apart by their session names", () => {
  const links = new Map([["active", createSaveLink(createImportRequest({ worldIdentifier: "" }))]]);
  const save = createParsedSave({ worldIdentifier: "", sessionName: "Dune Desert" });
  expect(listDestinationIds(save, "active", links)).toEqual([null, "active"]);
});

it("warns of the file that was imported last", () => {
  expect(findImportWarning(createImportRequest(), link)).toBe("sameFile");
});

it.each<[string, Partial<ParsedSave>, string | null]>([
  ["a later save", { savedAt: "2026-07-01T00:00:00.000Z", playDurationSec: 9000 }, null],
  ["an earlier date", { savedAt: "2026-05-01T00:00:00.000Z" }, "olderSave"],
  ["less play time at a later date", { savedAt: "2026-07-01T00:00:00.000Z", playDurationSec: 60 }, "olderSave"],
  ["another world", { worldIdentifier: "another-world" }, "otherWorld"],
])("finds the warning for %s", (_name, save, expectedWarning) => {
  expect(findImportWarning({ ...createImportRequest(save), fileHash: "b" }, link)).toBe(expectedWarning);
});

it.each([
  ["  ", null],
  [`${"a".repeat(59)}🐌`, "a".repeat(59)],
])("derives a valid world name from the session name %p", (sessionName, expectedName) => {
  expect(toWorldName(sessionName)).toBe(expectedName);
});
