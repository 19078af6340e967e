import type { RowChange, SaveLinkRow, TableName, World } from "@/domain/world/rows";
import { TABLE_NAMES, type RowLists, type WorldContent } from "@/domain/world/worldData";
import type { SqlDriver } from "@/services/types";
import { migrateDatabase } from "./migrations";
import { putRows, selectRows, writeChanges } from "./rowStatements";

const STARTUP_TABLES: readonly TableName[] = ["unlocks", "deliveries", "worldSettings", "drafts"];
const STARTUP_PLAN_COUNT = 20;

/** Every write is one transaction. Calls must not overlap, because they share one connection. */
export interface WorldRepository {
  readWorlds: () => Promise<World[]>;
  /** Reads only what the first screen shows, so that start-up does not grow with the player's data. */
  readStartupRows: (worldId: string) => Promise<Partial<RowLists>>;
  readRows: (worldId: string) => Promise<RowLists>;
  readSaveLink: (worldId: string) => Promise<SaveLinkRow | null>;
  updateWorld: (world: World, changes: readonly RowChange[]) => Promise<void>;
  insertWorld: (world: World, changes: readonly RowChange[]) => Promise<void>;
  deleteWorld: (worldId: string) => Promise<void>;
  replaceWorlds: (contents: readonly WorldContent[]) => Promise<void>;
}

export async function openWorldRepository(driver: SqlDriver): Promise<WorldRepository> {
  await migrateDatabase(driver);

  async function readTables(worldId: string, tables: readonly TableName[]): Promise<Partial<RowLists>> {
    const rowLists = await Promise.all(tables.map((table) => selectRows(driver, table, worldId)));
    return Object.fromEntries(tables.map((table, index) => [table, rowLists[index]]));
  }

  function insertWorldRow({ id, name, createdAt, openedAt }: World): Promise<void> {
    const sql = "INSERT INTO worlds (id, name, createdAt, openedAt) VALUES (?, ?, ?, ?)";
    return driver.execute(sql, [id, name, createdAt, openedAt]);
  }

  return {
    readWorlds: async () =>
      (await driver.query("SELECT id, name, createdAt, openedAt FROM worlds ORDER BY rowid", [])) as unknown as World[],
    readStartupRows: async (worldId) => ({
      ...(await readTables(worldId, STARTUP_TABLES)),
      plans: await selectRows(driver, "plans", worldId, `ORDER BY updatedAt DESC LIMIT ${STARTUP_PLAN_COUNT}`),
    }),
    readRows: async (worldId) => (await readTables(worldId, TABLE_NAMES)) as RowLists,
    readSaveLink: async (worldId) => (await selectRows(driver, "saveLink", worldId))[0] ?? null,
    insertWorld: (world, changes) =>
      driver.runTransaction(async () => {
        await insertWorldRow(world);
        await writeChanges(driver, world.id, changes);
      }),
    updateWorld: ({ id, name, openedAt }, changes) =>
      driver.runTransaction(async () => {
        await driver.execute("UPDATE worlds SET name = ?, openedAt = ? WHERE id = ?", [name, openedAt, id]);
        await writeChanges(driver, id, changes);
      }),
    deleteWorld: (worldId) => driver.runTransaction(() => driver.execute("DELETE FROM worlds WHERE id = ?", [worldId])),
    replaceWorlds: (contents) =>
      driver.runTransaction(async () => {
        await driver.execute("DELETE FROM worlds", []);
        for (const { world, rows } of contents) {
          await insertWorldRow(world);
          for (const table of TABLE_NAMES) await putRows(driver, table, world.id, rows[table] ?? []);
        }
      }),
  };
}
