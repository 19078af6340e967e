import { createSampleWorlds } from "@/dev/sampleWorlds";
import { putRow } from "@/domain/world/rowChanges";
import { openWorldRepository } from "@/storage/worldRepository";
import { createCompleteWorlds } from "@/test/completeWorlds";
import { createTestDatabase, createTestId, expectAtomicWrite, openTestStore } from "@/test/testDatabase";
import { openWorldStore } from "./worldStore";

const SOLO_WORLD_ID = "sample-tier1";
const SERVER_WORLD_ID = "server";

const putDelivery = (amount: number, itemId = "part") =>
  putRow("deliveries", { phaseId: "phase", itemId, amount, source: "manual" });

async function openStore(worlds = createCompleteWorlds()) {
  const database = await createTestDatabase(worlds);
  const onWriteError = jest.fn();
  const store = await openTestStore(database, onWriteError);
  const getAmount = (itemId = "part") => store.getState().data.deliveries.get(`phase\n${itemId}`)?.amount;
  return { database, store, onWriteError, getAmount, ...store.getState() };
}

test("a first start creates one unnamed world", async () => {
  expect((await openStore([])).worlds).toMatchObject([{ name: null }]);
});

test("overlapping commits each see the previous one's result", async () => {
  const { commit, getAmount } = await openStore();

  await Promise.all([1, 2, 3].map(() => commit(() => [putDelivery((getAmount() ?? 0) + 1)])));

  expect(getAmount()).toBe(3);
});

test("a commit before the full load sees every table", async () => {
  const repository = await openWorldRepository((await createTestDatabase(createCompleteWorlds())).driver);
  const store = await openWorldStore({ repository, createId: createTestId, onWriteError: jest.fn() });

  await store.getState().commit((data) => [putDelivery(data.claims.size)]);

  expect(store.getState().data.deliveries.get("phase\npart")?.amount).toBe(1);
});

test("undo keeps a row that was changed since", async () => {
  const { commit, getAmount } = await openStore();
  const result = await commit(() => [putDelivery(1, "kept"), putDelivery(1, "reverted")]);
  await commit(() => [putDelivery(2, "kept")]);

  if (result.status === "committed") await result.undo();

  expect([getAmount("kept"), getAmount("reverted")]).toEqual([2, undefined]);
});

test("undo after a world switch applies to the world of the commit", async () => {
  const { commit, switchWorld, readWorldData, getAmount } = await openStore();
  const result = await commit(() => [putDelivery(1)]);
  await switchWorld(SOLO_WORLD_ID);
  await commit(() => [putDelivery(1)]);

  if (result.status === "committed") await result.undo();

  expect(getAmount()).toBe(1);
  expect((await readWorldData(SERVER_WORLD_ID)).deliveries.has("phase\npart")).toBe(false);
});

test("a failed commit is reported", async () => {
  const { database, commit, onWriteError } = await openStore();
  database.failWritesAfter(0);

  expect(await commit(() => [putDelivery(1)])).toEqual({ status: "failed" });
  expect(onWriteError).toHaveBeenCalledTimes(1);
});

test("the active world survives a restart", async () => {
  const { database, switchWorld } = await openStore();

  await switchWorld(SOLO_WORLD_ID);

  expect((await openTestStore(database)).getState().activeWorldId).toBe(SOLO_WORLD_ID);
});

test("deleting the active world activates the other one", async () => {
  const { store, deleteWorld } = await openStore();

  await deleteWorld(SERVER_WORLD_ID);

  expect(store.getState().activeWorldId).toBe(SOLO_WORLD_ID);
  expect(store.getState().data.plans.size).toBe(0);
});

test("deleting the only world leaves an empty one", async () => {
  const { store, deleteWorld } = await openStore(createSampleWorlds("tier1"));

  await deleteWorld(SOLO_WORLD_ID);

  expect(store.getState().worlds).toHaveLength(1);
  expect(store.getState().data.unlocks.size).toBe(0);
});

test("a failure at any statement of a restore changes nothing", async () => {
  const { database, store, replaceWorlds } = await openStore(createSampleWorlds("mid"));

  await expectAtomicWrite(database, store, () => replaceWorlds(createCompleteWorlds()));
});

test("a failure at any statement of clearing all data changes nothing", async () => {
  const { database, store, replaceWorlds } = await openStore();

  await expectAtomicWrite(database, store, () => replaceWorlds([]));
});
