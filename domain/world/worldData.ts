import type { RowByTable, TableName, World } from "./rows";

/** The primary key of each table within a world. A table without key columns holds at most one row. */
export const KEY_COLUMNS: { readonly [Table in TableName]: readonly (keyof RowByTable[Table] & string)[] } = {
  plans: ["id"],
  overrides: ["planId", "recipeId"],
  drafts: ["planId"],
  builtSteps: ["planId", "stepId"],
  collected: ["pointId"],
  claims: ["pointId"],
  unlocks: ["unlockableId"],
  deliveries: ["phaseId", "itemId"],
  marker: [],
  worldSettings: [],
  nodeOverrides: ["pointId"],
  collectingRun: [],
  saveLink: [],
  importSnapshot: [],
};

export const TABLE_NAMES = Object.keys(KEY_COLUMNS) as readonly TableName[];

export type SingleRowTable = "marker" | "worldSettings" | "collectingRun" | "saveLink" | "importSnapshot";

/** The rows of one world, indexed by `getRowKey`. A table keeps its identity until one of its rows changes. */
export type WorldData = { readonly [Table in TableName]: ReadonlyMap<string, RowByTable[Table]> };

export type RowLists = { readonly [Table in TableName]: readonly RowByTable[Table][] };

export interface WorldContent {
  world: World;
  rows: Partial<RowLists>;
}

/** Joins key values in `KEY_COLUMNS` order. The key of a single-column table is that column's value. */
export function joinKey(...keyValues: readonly unknown[]): string {
  return keyValues.join("\n");
}

export function getRowKey<Table extends TableName>(table: Table, row: RowByTable[Table]): string {
  return joinKey(...KEY_COLUMNS[table].map((column) => row[column]));
}

export function getSingleRow<Table extends SingleRowTable>(data: WorldData, table: Table): RowByTable[Table] | null {
  return data[table].get(joinKey()) ?? null;
}

function indexRows<Table extends TableName>(table: Table, rows: readonly RowByTable[Table][]): Map<string, unknown> {
  return new Map(rows.map((row) => [getRowKey(table, row), row]));
}

export function createWorldData(rowLists: Partial<RowLists> = {}): WorldData {
  return Object.fromEntries(
    TABLE_NAMES.map((table) => [table, indexRows(table, rowLists[table] ?? [])]),
  ) as unknown as WorldData;
}
