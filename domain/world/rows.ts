import type { CollectibleType, NodeOverride, Position, WorldSettings } from "@/domain/game/types";
import type { PlanDefinition, StepOverride } from "@/domain/planner/planDefinition";

// Every field whose name ends in "At" is an ISO 8601 timestamp in UTC.

export interface World {
  id: string;
  /** Null until the player or an import names the world. */
  name: string | null;
  createdAt: string;
  /** The world with the latest value is the active one. */
  openedAt: string;
}

export type MarkSource = "manual" | "import";

export interface PlanRow extends Omit<PlanDefinition, "overrides"> {
  id: string;
  name: string;
  createdAt: string;
  updatedAt: string;
}

export interface OverrideRow extends StepOverride {
  planId: string;
}

/** Unsaved edits. A plan that was never saved has a draft and no `PlanRow`. */
export interface DraftRow {
  planId: string;
  suggestedName: string | null;
  definition: PlanDefinition;
  updatedAt: string;
}

export interface BuiltStepRow {
  planId: string;
  stepId: string;
}

export interface CollectedRow {
  pointId: string;
  collectedAt: string;
  source: MarkSource;
}

/** `pointId` is a node, a geyser or a well core. */
export interface ClaimRow {
  pointId: string;
  /** Null except on solid nodes. */
  minerTier: number | null;
  clockPct: number;
  claimedAt: string;
  source: MarkSource;
}

export interface UnlockRow {
  unlockableId: string;
  unlocked: boolean;
  source: MarkSource;
}

export interface DeliveryRow {
  phaseId: string;
  itemId: string;
  amount: number;
  source: MarkSource;
}

export interface MarkerRow extends Position {
  setAt: string;
}

export interface CollectingRunRow {
  pointTypes: readonly CollectibleType[];
  stopPointIds: readonly string[];
  skippedPointIds: readonly string[];
  startedAt: string;
}

/** Binds a world to the save that it was last imported from. */
export interface SaveLinkRow {
  saveIdentifier: string;
  playDurationSec: number;
  savedAt: string;
  fileHash: string;
}

export interface ImportSnapshotRow {
  id: string;
  fileName: string;
  fileHash: string;
  sessionName: string;
  importedAt: string;
  /** False after the import was undone. */
  applied: boolean;
  createdWorld: boolean;
  changes: readonly RowChange[];
}

/** The row type of each table. Rows in memory belong to one world; storage and backups add `worldId`. */
export interface RowByTable {
  plans: PlanRow;
  overrides: OverrideRow;
  drafts: DraftRow;
  builtSteps: BuiltStepRow;
  collected: CollectedRow;
  claims: ClaimRow;
  unlocks: UnlockRow;
  deliveries: DeliveryRow;
  marker: MarkerRow;
  worldSettings: WorldSettings;
  nodeOverrides: NodeOverride;
  collectingRun: CollectingRunRow;
  saveLink: SaveLinkRow;
  importSnapshot: ImportSnapshotRow;
}

export type TableName = keyof RowByTable;

/** Null `before` is an insert and null `after` is a delete. */
export type RowChange<Table extends TableName = TableName> = {
  [Name in Table]: { table: Name; before: RowByTable[Name] | null; after: RowByTable[Name] | null };
}[Table];
