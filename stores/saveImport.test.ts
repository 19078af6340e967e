import { createSampleWorlds } from "@/dev/sampleWorlds";
import type { ParsedSave } from "@/domain/save-file/types";
import { getUndoableImport } from "@/domain/save-import/snapshot";
import { deleteRow, putRow } from "@/domain/world/rowChanges";
import { createImportRequest, IMPORTED_AT, listSlugs } from "@/test/saves/importRequest";
import { findPointIds } from "@/test/saves/parseBuiltSave";
import { createTestDatabase, expectAtomicWrite, openTestStore } from "@/test/testDatabase";
import { applyImport, readImportDestinations, undoImport } from "./saveImport";
import type { WorldStore } from "./worldStore";

const [slugId, otherSlugId] = findPointIds({ type: "slug" }).slice(-2) as [string, string];
const nodeId = findPointIds({ type: "node", resourceId: "Desc_OreIron_C" }).at(-1)!;
const soloSave = {
  purchasedSchematicIds: ["Schematic_9-1_C"],
  collectedPointIds: listSlugs(slugId),
  extractors: [{ pointId: nodeId, machineId: "Build_MinerMk2_C", clockPct: 150 }],
  players: [{ name: "Ada", x: 1, y: 2, z: 3 }],
  targetPhaseDeliveredParts: [{ itemId: "Desc_SpaceElevatorPart_1_C", amount: 7 }],
  nodeOverrides: [{ pointId: nodeId, resourceId: "Desc_Coal_C", purity: null }],
  worldSettings: { recipeCostMultiplier: 2, powerConsumptionMultiplier: 1, elevatorCostMultiplier: 1 },
};
const serverSave = { ...soloSave, worldIdentifier: "server", sessionName: "Server" };
const manualMark = putRow("collected", { pointId: otherSlugId, collectedAt: IMPORTED_AT, source: "manual" });

/** Imports into the recommended world, replacing manual marks so that rows are deleted too. */
async function importSave(store: WorldStore, save: Partial<ParsedSave>) {
  const request = createImportRequest(save, { keepsManualMarks: false });
  const [{ world }] = await readImportDestinations(store, request.save);
  return applyImport(store, world, request);
}

async function openStore(...importedSaves: Partial<ParsedSave>[]) {
  const database = await createTestDatabase(createSampleWorlds("mid"));
  const store = await openTestStore(database);
  await store.getState().commitToWorld(store.getState().activeWorldId, () => [], { name: null });
  for (const save of importedSaves) await importSave(store, save);
  return { database, store };
}

const getWorldNames = (store: WorldStore) => store.getState().worlds.map(({ name }) => name);

describe("applyImport", () => {
  it("names an unnamed world after the session", async () => {
    expect(getWorldNames((await openStore(soloSave)).store)).toEqual(["Coal Lake"]);
  });

  it("leaves the first world alone when it adds another", async () => {
    const { store } = await openStore(soloSave);
    const { activeWorldId, data } = store.getState();
    await importSave(store, { ...serverSave, collectedPointIds: listSlugs() });
    expect(await store.getState().readWorldData(activeWorldId)).toEqual(data);
  });

  it("switches to the world that the save belongs to", async () => {
    const { store } = await openStore(soloSave);
    const soloWorldId = store.getState().activeWorldId;
    await importSave(store, serverSave);
    await importSave(store, soloSave);
    expect(store.getState().activeWorldId).toBe(soloWorldId);
  });

  it("stores no player name", async () => {
    expect(JSON.stringify((await openStore(soloSave)).database.dumpTables())).not.toContain('"Ada');
  });

  it.each([
    ["the active world", [], soloSave],
    ["a new world", [soloSave], serverSave],
    ["another existing world", [soloSave, serverSave], { collectedPointIds: listSlugs(otherSlugId) }],
  ])("changes nothing when any statement of an import into %s fails", async (_name, importedSaves, save) => {
    const { database, store } = await openStore(...importedSaves);
    await expectAtomicWrite(database, store, () => importSave(store, save));
  });
});

describe("undoImport", () => {
  it("restores every table after a restart", async () => {
    const { database, store } = await openStore();
    const expectedData = store.getState().data;
    await importSave(store, soloSave);
    const restartedStore = await openTestStore(database);
    await undoImport(restartedStore);
    expect({ ...restartedStore.getState().data, importSnapshot: new Map() }).toEqual(expectedData);
  });

  it("takes back the name that the import gave", async () => {
    const { store } = await openStore(soloSave);
    await undoImport(store);
    expect(getWorldNames(store)).toEqual([null]);
  });

  it("keeps a row that the player has edited since", async () => {
    const { store } = await openStore(soloSave);
    const editedClaim = { ...store.getState().data.claims.get(nodeId)!, clockPct: 250, source: "manual" as const };
    await store.getState().commit(() => [putRow("claims", editedClaim)]);
    await undoImport(store);
    expect(store.getState().data.claims.get(nodeId)).toEqual(editedClaim);
  });

  it("reverts only the last import", async () => {
    const { store } = await openStore(soloSave, { collectedPointIds: listSlugs(slugId, otherSlugId) });
    await undoImport(store);
    expect([...store.getState().data.collected.keys()]).toEqual([slugId]);
  });

  it("leaves nothing more to undo", async () => {
    const { store } = await openStore(soloSave);
    await undoImport(store);
    expect(getUndoableImport(store.getState().data)).toBeNull();
  });

  it("removes an added world that is unedited, also after a restart", async () => {
    const store = await openTestStore((await openStore(soloSave, serverSave)).database);
    expect((await undoImport(store)).status).toBe("removedWorld");
    expect(getWorldNames(store)).toEqual(["Coal Lake"]);
  });

  it.each<[string, (store: WorldStore) => Promise<unknown>]>([
    ["a new mark", (store) => store.getState().commit(() => [manualMark])],
    [
      "a removed mark",
      (store) => store.getState().commit((data) => [deleteRow("collected", data.collected.get(slugId)!)]),
    ],
    ["a new name", (store) => store.getState().renameWorld(store.getState().activeWorldId, "Ours")],
  ])("keeps an added world that has %s", async (_name, editWorld) => {
    const { store } = await openStore(soloSave, serverSave);
    await editWorld(store);
    expect((await undoImport(store)).status).toBe("keptEditedWorld");
    expect(store.getState().worlds).toHaveLength(2);
  });

  it.each([
    ["reverting rows", [soloSave]],
    ["removing a world", [soloSave, serverSave]],
  ])("changes nothing when any statement of %s fails", async (_name, importedSaves) => {
    const { database, store } = await openStore(...importedSaves);
    await expectAtomicWrite(database, store, async () => (await undoImport(store)).status !== "failed");
  });

  it.each([
    ["an existing world", [soloSave]],
    ["a removed world", [soloSave, serverSave]],
  ])("redoes the import of %s", async (_description, importedSaves) => {
    const { store } = await openStore(...importedSaves);
    const expected = { data: store.getState().data, names: getWorldNames(store) };
    const result = await undoImport(store);
    if ("redo" in result) await result.redo();
    expect({ data: store.getState().data, names: getWorldNames(store) }).toEqual(expected);
  });
});
