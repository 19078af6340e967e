import type { Database } from "sql.js";
import type { SqlDriver, SqlValue } from "@/services/types";

const ENABLE_FOREIGN_KEYS = "PRAGMA foreign_keys = ON";

/** `persist` receives the database file after each committed transaction. */
export function createSqlJsDriver(database: Database, persist?: (file: Uint8Array) => Promise<void>): SqlDriver {
  database.exec(ENABLE_FOREIGN_KEYS);
  return {
    executeScript: async (sql) => {
      database.exec(sql);
    },
    execute: async (sql, parameters) => {
      database.run(sql, [...parameters]);
    },
    query: async (sql, parameters) => {
      const statement = database.prepare(sql, [...parameters]);
      const rows: Record<string, SqlValue>[] = [];
      while (statement.step()) rows.push(statement.getAsObject() as Record<string, SqlValue>);
      statement.free();
      return rows;
    },
    runTransaction: async (task) => {
      database.exec("BEGIN");
      try {
        await task();
        database.exec("COMMIT");
      } catch (error) {
        database.exec("ROLLBACK");
        throw error;
      }
      if (!persist) return;
      const file = database.export();
      // export() reopens the connection, which resets every pragma.
      database.exec(ENABLE_FOREIGN_KEYS);
      await persist(file);
    },
  };
}
