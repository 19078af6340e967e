import { readFileSync } from "node:fs";
import { createSampleWorlds } from "@/dev/sampleWorlds";
import { diffWrites, deleteRow, putRow } from "@/domain/world/rowChanges";
import { createWorldData, TABLE_NAMES, type WorldContent } from "@/domain/world/worldData";
import { createCompleteWorlds } from "@/test/completeWorlds";
import { createTestDatabase } from "@/test/testDatabase";
import { openWorldRepository, type WorldRepository } from "./worldRepository";

const worlds = createCompleteWorlds();
const { world: completeWorld, rows: completeRows } = worlds[1]!;

async function openRepository(contents: WorldContent[], file?: Uint8Array) {
  return openWorldRepository((await createTestDatabase(contents, file)).driver);
}

async function expectCompleteWorlds(repository: WorldRepository) {
  expect(await repository.readWorlds()).toEqual(worlds.map(({ world }) => world));
  for (const { world, rows } of worlds) {
    expect(createWorldData(await repository.readRows(world.id))).toEqual(createWorldData(rows));
  }
}

test("reads back every table as it was written", async () => {
  await expectCompleteWorlds(await openRepository(worlds));
});

test("opens the committed version 1 database whole", async () => {
  await expectCompleteWorlds(await openRepository([], readFileSync("test/fixtures/database-v1.db")));
});

test("deletes a row from every table by its key", async () => {
  const repository = await openRepository(worlds);
  const writes = TABLE_NAMES.flatMap((table) => completeRows[table]!.map((row) => deleteRow(table, row)));

  await repository.updateWorld(completeWorld, diffWrites(createWorldData(completeRows), writes));

  expect(createWorldData(await repository.readRows(completeWorld.id))).toEqual(createWorldData());
});

test("deleting a row leaves the same key in another world", async () => {
  const repository = await openRepository(worlds);
  const writes = completeRows.unlocks!.map((row) => deleteRow("unlocks", row));

  await repository.updateWorld(completeWorld, diffWrites(createWorldData(completeRows), writes));

  expect((await repository.readRows(worlds[0]!.world.id)).unlocks).toHaveLength(worlds[0]!.rows.unlocks!.length);
});

test("deleting a world deletes its rows", async () => {
  const repository = await openRepository(worlds);

  await repository.deleteWorld(completeWorld.id);

  expect(createWorldData(await repository.readRows(completeWorld.id))).toEqual(createWorldData());
});

test("writes more rows than fit in one statement", async () => {
  const repository = await openRepository(worlds);
  const writes = Array.from({ length: 1201 }, (_, index) =>
    putRow("builtSteps", { planId: "large", stepId: String(index) }),
  );

  await repository.updateWorld(worlds[0]!.world, diffWrites(createWorldData(), writes));

  expect((await repository.readRows(worlds[0]!.world.id)).builtSteps).toHaveLength(1201);
});

test("start-up reads only the latest plans", async () => {
  const plans = Array.from({ length: 50 }, (_, index) => ({
    ...completeRows.plans![0]!,
    id: String(index),
    updatedAt: new Date(index).toISOString(),
  }));
  const contents = createSampleWorlds("fresh", { plans });
  const repository = await openRepository(contents);

  const rows = await repository.readStartupRows(contents[0]!.world.id);

  expect(rows.plans).toEqual(plans.slice(30).reverse());
});
