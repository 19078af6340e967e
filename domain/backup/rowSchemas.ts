import * as v from "valibot";
import { MAX_CLOCK_PCT, MIN_CLOCK_PCT, PURITIES } from "@/domain/game/constants";
import type { RowByTable, RowChange, TableName, World } from "@/domain/world/rows";

// Amounts have no upper bound here: a backup must restore whatever an earlier release allowed.
const number = v.pipe(v.number(), v.finite());
const nonNegative = v.pipe(number, v.minValue(0));
const amount = v.pipe(number, v.gtValue(0));
const count = v.pipe(nonNegative, v.integer());
const id = v.pipe(v.string(), v.nonEmpty());
const clockPct = v.pipe(number, v.minValue(MIN_CLOCK_PCT), v.maxValue(MAX_CLOCK_PCT));
const purity = v.picklist(PURITIES);
const source = v.picklist(["manual", "import"]);

export const positiveIntegerSchema = v.pipe(amount, v.integer());
export const timestampSchema = v.pipe(v.string(), v.isoTimestamp(), v.endsWith("Z"));

export const worldSchema: v.GenericSchema<World> = v.object({
  id,
  name: v.nullable(v.string()),
  createdAt: timestampSchema,
  openedAt: timestampSchema,
});

const overrideFields = {
  recipeId: id,
  itemId: id,
  isPinned: v.boolean(),
  clockPct,
  somersloops: count,
  batchMachineCount: positiveIntegerSchema,
};

const planFields = {
  mode: v.picklist(["rate", "batch", "power"]),
  objective: v.picklist(["fewestResources", "standardRecipes", "spareRareResources", "leastPower"]),
  targets: v.array(v.object({ itemId: id, ratePerMin: v.optional(amount), quantity: v.optional(amount) })),
  power: v.nullable(
    v.object({
      generatorId: id,
      fuelItemId: id,
      basis: v.picklist(["generatorCount", "grossMW", "netMW"]),
      amount,
      clockPct,
    }),
  ),
  selectedRecipeIds: v.array(id),
  extractors: v.array(v.object({ itemId: id, machineId: id, purity, clockPct })),
  suppliedInputs: v.array(v.object({ itemId: id, limit: v.nullable(nonNegative) })),
  maximization: v.nullable(
    v.variant("source", [
      v.object({
        source: v.literal("inputs"),
        limits: v.array(v.object({ itemId: id, ratePerMin: nonNegative })),
      }),
      v.object({ source: v.literal("claims") }),
    ]),
  ),
};

type UndoableTable = Exclude<TableName, "importSnapshot">;

const UNDOABLE_ROW_SCHEMAS: { [Table in UndoableTable]: v.GenericSchema<RowByTable[Table]> } = {
  plans: v.object({
    ...planFields,
    id,
    name: v.pipe(v.string(), v.nonEmpty()),
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
  }),
  overrides: v.object({ ...overrideFields, planId: id }),
  drafts: v.object({
    planId: id,
    suggestedName: v.nullable(v.string()),
    definition: v.object({ ...planFields, overrides: v.array(v.object(overrideFields)) }),
    updatedAt: timestampSchema,
  }),
  builtSteps: v.object({ planId: id, stepId: id }),
  collected: v.object({ pointId: id, collectedAt: timestampSchema, source }),
  claims: v.object({
    pointId: id,
    minerTier: v.nullable(v.picklist([1, 2, 3])),
    clockPct,
    claimedAt: timestampSchema,
    source,
  }),
  unlocks: v.object({ unlockableId: id, unlocked: v.boolean(), source }),
  deliveries: v.object({ phaseId: id, itemId: id, amount: count, source }),
  marker: v.object({ x: number, y: number, z: number, setAt: timestampSchema }),
  worldSettings: v.object({
    recipeCostMultiplier: amount,
    powerConsumptionMultiplier: amount,
    elevatorCostMultiplier: amount,
  }),
  nodeOverrides: v.object({ pointId: id, resourceId: v.nullable(id), purity: v.nullable(purity) }),
  collectingRun: v.object({
    pointTypes: v.array(v.picklist(["slug", "somersloop", "sphere", "crashSite"])),
    stopPointIds: v.array(id),
    skippedPointIds: v.array(id),
    startedAt: timestampSchema,
  }),
  // The save file supplies savedAt, which can lie outside the years that the ISO schema accepts.
  saveLink: v.object({ saveIdentifier: v.string(), playDurationSec: number, savedAt: v.string(), fileHash: id }),
};

const changeSchema = v.pipe(
  v.variant(
    "table",
    Object.entries<v.GenericSchema>(UNDOABLE_ROW_SCHEMAS).map(([table, row]) =>
      v.object({ table: v.literal(table), before: v.nullable(row), after: v.nullable(row) }),
    ),
  ),
  v.check(({ before, after }) => before !== null || after !== null),
);

export const ROW_SCHEMAS: { [Table in TableName]: v.GenericSchema<RowByTable[Table]> } = {
  ...UNDOABLE_ROW_SCHEMAS,
  importSnapshot: v.object({
    id,
    fileName: v.string(),
    fileHash: id,
    sessionName: v.string(),
    importedAt: timestampSchema,
    applied: v.boolean(),
    createdWorld: v.boolean(),
    changes: v.array(changeSchema as unknown as v.GenericSchema<RowChange>),
  }),
};
