import { proxy, wrap } from "comlink";
import type { SqlDriver } from "@/services/types";

/** Runs SQLite in a worker, because expo-sqlite also runs it off the JavaScript thread. */
export async function openBrowserDatabase(): Promise<SqlDriver> {
  const worker = new Worker(new URL("./sqliteWorker", window.location.href));
  const { executeScript, execute, query, runTransaction } = await wrap<() => Promise<SqlDriver>>(worker)();
  return { executeScript, execute, query, runTransaction: (task) => runTransaction(proxy(task)) };
}
