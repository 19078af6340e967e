import { expose, proxy } from "comlink";
import { get, set } from "idb-keyval";
import initSqlJs from "sql.js";
import wasmUrl from "sql.js/dist/sql-wasm-browser.wasm";
import type { SqlDriver } from "@/services/types";
import { createSqlJsDriver } from "./sqlJsDriver";

const STORAGE_KEY = "oreline.db";

async function openStoredDatabase(): Promise<SqlDriver> {
  const [sqlJs, storedFile] = await Promise.all([
    initSqlJs({ locateFile: () => wasmUrl }),
    get<Uint8Array>(STORAGE_KEY),
  ]);
  return createSqlJsDriver(new sqlJs.Database(storedFile), (file) => set(STORAGE_KEY, file));
}

expose(async () => proxy(await openStoredDatabase()));
