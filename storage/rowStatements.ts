import type { RowByTable, RowChange, TableName } from "@/domain/world/rows";
import { KEY_COLUMNS, TABLE_NAMES } from "@/domain/world/worldData";
import type { SqlDriver, SqlValue } from "@/services/types";
import { decodeRows, encodeRows, getColumnNames } from "./columns";

// Each statement is one native call, so rows are batched. 500 rows stay below SQLite's limit of 32,766 parameters.
const ROWS_PER_STATEMENT = 500;

function splitIntoBatches<Row>(rows: readonly Row[]): Row[][] {
  return Array.from({ length: Math.ceil(rows.length / ROWS_PER_STATEMENT) }, (_, batchIndex) =>
    rows.slice(batchIndex * ROWS_PER_STATEMENT, (batchIndex + 1) * ROWS_PER_STATEMENT),
  );
}

function createPlaceholders(rowCount: number, columnCount: number): string {
  const tuple = `(${Array<string>(columnCount).fill("?").join(", ")})`;
  return Array<string>(rowCount).fill(tuple).join(", ");
}

export async function selectRows<Table extends TableName>(
  driver: SqlDriver,
  table: Table,
  worldId: string,
  orderClause = "",
): Promise<RowByTable[Table][]> {
  const sql = `SELECT ${getColumnNames(table).join(", ")} FROM ${table} WHERE worldId = ? ${orderClause}`;
  return decodeRows(table, await driver.query(sql, [worldId]));
}

export async function putRows(
  driver: SqlDriver,
  table: TableName,
  worldId: string,
  rows: readonly object[],
): Promise<void> {
  const columnNames = ["worldId", ...getColumnNames(table)];
  for (const batch of splitIntoBatches(rows)) {
    const placeholders = createPlaceholders(batch.length, columnNames.length);
    await driver.execute(
      `INSERT OR REPLACE INTO ${table} (${columnNames.join(", ")}) VALUES ${placeholders}`,
      encodeRows(table, worldId, batch),
    );
  }
}

async function deleteRows(
  driver: SqlDriver,
  table: TableName,
  worldId: string,
  rows: readonly object[],
): Promise<void> {
  const keyColumns: readonly string[] = KEY_COLUMNS[table];
  for (const batch of splitIntoBatches(rows as readonly Record<string, SqlValue>[])) {
    const placeholders = createPlaceholders(batch.length, keyColumns.length + 1);
    await driver.execute(
      `DELETE FROM ${table} WHERE (${["worldId", ...keyColumns].join(", ")}) IN (VALUES ${placeholders})`,
      batch.flatMap((row) => [worldId, ...keyColumns.map((column) => row[column] ?? null)]),
    );
  }
}

export async function writeChanges(driver: SqlDriver, worldId: string, changes: readonly RowChange[]): Promise<void> {
  for (const table of TABLE_NAMES) {
    const deletedRows: object[] = [];
    const writtenRows: object[] = [];
    for (const change of changes) {
      if (change.table !== table) continue;
      if (change.after) writtenRows.push(change.after);
      else if (change.before) deletedRows.push(change.before);
    }
    await deleteRows(driver, table, worldId, deletedRows);
    await putRows(driver, table, worldId, writtenRows);
  }
}
