/**
 * Throws unless `file[tableName]` is a non-empty array whose rows all satisfy `isValidRow`. This runs at start-up, so
 * it checks structure only; bundledData.test.ts checks every field and reference.
 */
export function assertTable(file: unknown, tableName: string, isValidRow: (row: unknown) => boolean): void {
  const rows = getProperty(file, tableName);
  if (!Array.isArray(rows) || rows.length === 0) throw new Error(`Table "${tableName}" is missing or empty`);
  const invalidIndex = rows.findIndex((row) => !isValidRow(row));
  if (invalidIndex !== -1) throw new Error(`Table "${tableName}" has a malformed row at index ${invalidIndex}`);
}

export function getProperty(value: unknown, key: string): unknown {
  return typeof value === "object" && value !== null ? (value as Record<string, unknown>)[key] : undefined;
}
