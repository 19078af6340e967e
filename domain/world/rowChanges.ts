import { dequal } from "dequal/lite";
import type { RowByTable, RowChange, TableName } from "./rows";
import { getRowKey, TABLE_NAMES, type WorldData } from "./worldData";

export interface RowWrite {
  table: TableName;
  action: "put" | "delete";
  row: RowByTable[TableName];
}

/** Inserts `row`, or replaces the row that has its key. */
export function putRow<Table extends TableName>(table: Table, row: RowByTable[Table]): RowWrite {
  return { table, action: "put", row };
}

export function deleteRow<Table extends TableName>(table: Table, row: RowByTable[Table]): RowWrite {
  return { table, action: "delete", row };
}

export function putAllRows(data: WorldData): RowWrite[] {
  return TABLE_NAMES.flatMap((table) => [...data[table].values()].map((row) => putRow(table, row)));
}

/** Returns one change per affected row. The last write to a key wins, and writes without effect are omitted. */
export function diffWrites(data: WorldData, writes: readonly RowWrite[]): RowChange[] {
  const changesByKey = new Map<string, RowChange>();
  for (const { table, action, row } of writes) {
    const key = getRowKey(table, row);
    const change = { table, before: data[table].get(key) ?? null, after: action === "put" ? row : null };
    changesByKey.set(`${table}:${key}`, change as RowChange);
  }
  return [...changesByKey.values()].filter(({ before, after }) => !dequal(before, after));
}

function getChangeKey({ table, before, after }: RowChange): string {
  const row = after ?? before;
  if (!row) throw new Error(`A change to table "${table}" has neither a before nor an after row.`);
  return getRowKey(table, row);
}

export function applyChanges(data: WorldData, changes: readonly RowChange[]): WorldData {
  const changedTables: Partial<Record<TableName, Map<string, unknown>>> = {};
  for (const change of changes) {
    const rows = (changedTables[change.table] ??= new Map<string, unknown>(data[change.table]));
    if (change.after) rows.set(getChangeKey(change), change.after);
    else rows.delete(getChangeKey(change));
  }
  return { ...data, ...changedTables } as WorldData;
}

/** Reverts the rows that still equal their `after` value, so that later edits survive an undo. */
export function getRevertWrites(data: WorldData, changes: readonly RowChange[]): RowWrite[] {
  return changes.flatMap((change) => {
    const { table, before, after } = change;
    if (!dequal(data[table].get(getChangeKey(change)) ?? null, after)) return [];
    if (before) return [putRow(table, before)];
    return after ? [deleteRow(table, after)] : [];
  });
}
