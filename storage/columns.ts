import type { RowByTable, TableName } from "@/domain/world/rows";
import type { SqlValue } from "@/services/types";

type ColumnEncoding = "plain" | "boolean" | "json";

const COLUMNS: { readonly [Table in TableName]: Readonly<Record<keyof RowByTable[Table], ColumnEncoding>> } = {
  plans: {
    id: "plain",
    name: "plain",
    mode: "plain",
    objective: "plain",
    targets: "json",
    power: "json",
    selectedRecipeIds: "json",
    extractors: "json",
    suppliedInputs: "json",
    maximization: "json",
    createdAt: "plain",
    updatedAt: "plain",
  },
  overrides: {
    planId: "plain",
    recipeId: "plain",
    itemId: "plain",
    isPinned: "boolean",
    clockPct: "plain",
    somersloops: "plain",
    batchMachineCount: "plain",
  },
  drafts: { planId: "plain", suggestedName: "plain", definition: "json", updatedAt: "plain" },
  builtSteps: { planId: "plain", stepId: "plain" },
  collected: { pointId: "plain", collectedAt: "plain", source: "plain" },
  claims: { pointId: "plain", minerTier: "plain", clockPct: "plain", claimedAt: "plain", source: "plain" },
  unlocks: { unlockableId: "plain", unlocked: "boolean", source: "plain" },
  deliveries: { phaseId: "plain", itemId: "plain", amount: "plain", source: "plain" },
  marker: { x: "plain", y: "plain", z: "plain", setAt: "plain" },
  worldSettings: {
    recipeCostMultiplier: "plain",
    powerConsumptionMultiplier: "plain",
    elevatorCostMultiplier: "plain",
  },
  nodeOverrides: { pointId: "plain", resourceId: "plain", purity: "plain" },
  collectingRun: { pointTypes: "json", stopPointIds: "json", skippedPointIds: "json", startedAt: "plain" },
  saveLink: { saveIdentifier: "plain", playDurationSec: "plain", savedAt: "plain", fileHash: "plain" },
  importSnapshot: {
    id: "plain",
    fileName: "plain",
    fileHash: "plain",
    sessionName: "plain",
    importedAt: "plain",
    applied: "boolean",
    createdWorld: "boolean",
    changes: "json",
  },
};

export function getColumnNames(table: TableName): string[] {
  return Object.keys(COLUMNS[table]);
}

/** Returns the values of `rows` as one flat list, each row in `getColumnNames` order after `worldId`. */
export function encodeRows(table: TableName, worldId: string, rows: readonly object[]): SqlValue[] {
  const columns = Object.entries<ColumnEncoding>(COLUMNS[table]);
  const values: SqlValue[] = [];
  for (const row of rows as readonly Record<string, SqlValue>[]) {
    values.push(worldId);
    for (const [name, encoding] of columns) {
      const value = row[name] ?? null;
      if (encoding === "json") values.push(JSON.stringify(value));
      else values.push(encoding === "boolean" ? Number(value) : value);
    }
  }
  return values;
}

/** Decodes `sqlRows` in place, which avoids a copy of every row when a world loads. */
export function decodeRows<Table extends TableName>(
  table: Table,
  sqlRows: Record<string, unknown>[],
): RowByTable[Table][] {
  for (const [name, encoding] of Object.entries<ColumnEncoding>(COLUMNS[table])) {
    if (encoding === "plain") continue;
    for (const row of sqlRows) row[name] = encoding === "json" ? JSON.parse(row[name] as string) : row[name] === 1;
  }
  return sqlRows as unknown as RowByTable[Table][];
}
