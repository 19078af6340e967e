import { openDatabaseAsync } from "expo-sqlite";
import type { SqlDriver } from "@/services/types";

export async function openDatabase(): Promise<SqlDriver> {
  const database = await openDatabaseAsync("oreline.db");
  await database.execAsync("PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON;");
  return {
    executeScript: (sql) => database.execAsync(sql),
    execute: async (sql, parameters) => {
      await database.runAsync(sql, [...parameters]);
    },
    query: (sql, parameters) => database.getAllAsync(sql, [...parameters]),
    // withExclusiveTransactionAsync would open a second connection, on which foreign keys are off.
    runTransaction: (task) => database.withTransactionAsync(task),
  };
}
