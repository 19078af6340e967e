import initSqlJs from "sql.js";
import { createSqlJsDriver } from "@/dev/standIns/sqlJsDriver";
import type { WorldContent } from "@/domain/world/worldData";
import type { SqlDriver } from "@/services/types";
import { openWorldRepository } from "@/storage/worldRepository";
import { openWorldStore, type WorldStore } from "@/stores/worldStore";

const sqlJsPromise = initSqlJs();

export async function createTestDatabase(worlds: readonly WorldContent[] = [], file?: Uint8Array) {
  const database = new (await sqlJsPromise).Database(file);
  const sqlJsDriver = createSqlJsDriver(database);
  let writesBeforeFailure = Infinity;
  const driver: SqlDriver = {
    ...sqlJsDriver,
    execute: async (sql, parameters) => {
      if (writesBeforeFailure-- <= 0) throw new Error("Injected failure: database or disk is full.");
      await sqlJsDriver.execute(sql, parameters);
    },
  };
  if (worlds.length > 0) await (await openWorldRepository(driver)).replaceWorlds(worlds);

  return {
    driver,
    /** Lets `writeCount` write statements succeed and fails every later one. */
    failWritesAfter: (writeCount: number) => {
      writesBeforeFailure = writeCount;
    },
    dumpTables: () => {
      const tableNames = database.exec("SELECT name FROM sqlite_master WHERE type = 'table'")[0]!.values.flat();
      return tableNames.map((name) => database.exec(`SELECT * FROM ${String(name)} ORDER BY 1, 2, 3`));
    },
  };
}

export type TestDatabase = Awaited<ReturnType<typeof createTestDatabase>>;

let idCount = 0;

export function createTestId() {
  return `00000000-0000-4000-8000-${String(++idCount).padStart(12, "0")}`;
}

export async function openTestStore(database: TestDatabase, onWriteError: (error: unknown) => void = () => undefined) {
  const repository = await openWorldRepository(database.driver);
  const store = await openWorldStore({ repository, createId: createTestId, onWriteError });
  await store.getState().completeLoad();
  return store;
}

/**
 * Fails `operation` at its first write statement, then its second, and so on until it succeeds.
 * `operation` resolves to whether it succeeded.
 */
export async function expectAtomicWrite(database: TestDatabase, store: WorldStore, operation: () => Promise<boolean>) {
  const expectedTables = database.dumpTables();
  const expectedState = store.getState();
  let failedRunCount = 0;
  database.failWritesAfter(0);
  while (!(await operation())) {
    expect(database.dumpTables()).toEqual(expectedTables);
    expect(store.getState()).toBe(expectedState);
    expect(++failedRunCount).toBeLessThan(200);
    database.failWritesAfter(failedRunCount);
  }
  database.failWritesAfter(Infinity);
  expect(failedRunCount).toBeGreaterThan(0);
}
