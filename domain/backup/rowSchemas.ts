import * as z from "zod";
import { MAX_CLOCK_PCT, MIN_CLOCK_PCT, PURITIES } from "@/domain/game/constants";
import type { RowByTable, RowChange, TableName, World } from "@/domain/world/rows";

// Amounts have no upper bound here: a backup must restore whatever an earlier release allowed.
const id = z.string().min(1);
const amount = z.number().positive();
const count = z.int().nonnegative();
const clockPct = z.number().min(MIN_CLOCK_PCT).max(MAX_CLOCK_PCT);
const purity = z.enum(PURITIES);
const source = z.enum(["manual", "import"]);

export const timestampSchema = z.iso.datetime();

export const worldSchema: z.ZodType<World> = z.object({
  id,
  name: z.string().nullable(),
  createdAt: timestampSchema,
  openedAt: timestampSchema,
});

const overrideFields = {
  recipeId: id,
  itemId: id,
  isPinned: z.boolean(),
  clockPct,
  somersloops: count,
  batchMachineCount: z.int().positive(),
};

const planFields = {
  mode: z.enum(["rate", "batch", "power"]),
  objective: z.enum(["fewestResources", "standardRecipes", "spareRareResources", "leastPower"]),
  targets: z.array(z.object({ itemId: id, ratePerMin: amount.optional(), quantity: amount.optional() })),
  power: z
    .object({
      generatorId: id,
      fuelItemId: id,
      basis: z.enum(["generatorCount", "grossMW", "netMW"]),
      amount,
      clockPct,
    })
    .nullable(),
  selectedRecipeIds: z.array(id),
  extractors: z.array(z.object({ itemId: id, machineId: id, purity, clockPct })),
  suppliedInputs: z.array(z.object({ itemId: id, limit: z.number().nonnegative().nullable() })),
  maximization: z
    .discriminatedUnion("source", [
      z.object({
        source: z.literal("inputs"),
        limits: z.array(z.object({ itemId: id, ratePerMin: z.number().nonnegative() })),
      }),
      z.object({ source: z.literal("claims") }),
    ])
    .nullable(),
};

type UndoableTable = Exclude<TableName, "importSnapshot">;

const UNDOABLE_ROW_SCHEMAS: { [Table in UndoableTable]: z.ZodType<RowByTable[Table]> } = {
  plans: z.object({
    ...planFields,
    id,
    name: z.string().min(1),
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
  }),
  overrides: z.object({ ...overrideFields, planId: id }),
  drafts: z.object({
    planId: id,
    suggestedName: z.string().nullable(),
    definition: z.object({ ...planFields, overrides: z.array(z.object(overrideFields)) }),
    updatedAt: timestampSchema,
  }),
  builtSteps: z.object({ planId: id, stepId: id }),
  collected: z.object({ pointId: id, collectedAt: timestampSchema, source }),
  claims: z.object({
    pointId: id,
    minerTier: z.int().min(1).max(3).nullable(),
    clockPct,
    claimedAt: timestampSchema,
    source,
  }),
  unlocks: z.object({ unlockableId: id, unlocked: z.boolean(), source }),
  deliveries: z.object({ phaseId: id, itemId: id, amount: count, source }),
  marker: z.object({ x: z.number(), y: z.number(), z: z.number(), setAt: timestampSchema }),
  worldSettings: z.object({
    recipeCostMultiplier: amount,
    powerConsumptionMultiplier: amount,
    elevatorCostMultiplier: amount,
  }),
  nodeOverrides: z.object({ pointId: id, resourceId: id.nullable(), purity: purity.nullable() }),
  collectingRun: z.object({
    pointTypes: z.array(z.enum(["slug", "somersloop", "sphere", "crashSite"])),
    stopPointIds: z.array(id),
    skippedPointIds: z.array(id),
    startedAt: timestampSchema,
  }),
  // The save file supplies savedAt, which can lie outside the years that the ISO schema accepts.
  saveLink: z.object({ saveIdentifier: z.string(), playDurationSec: z.number(), savedAt: z.string(), fileHash: id }),
};

const changeSchemas = Object.entries<z.ZodType>(UNDOABLE_ROW_SCHEMAS).map(([table, row]) =>
  z
    .object({ table: z.literal(table), before: row.nullable(), after: row.nullable() })
    .refine(({ before, after }) => before !== null || after !== null),
);

type ChangeSchema = (typeof changeSchemas)[number];

const changeSchema = z.discriminatedUnion("table", changeSchemas as [ChangeSchema, ...ChangeSchema[]]);

export const ROW_SCHEMAS: { [Table in TableName]: z.ZodType<RowByTable[Table]> } = {
  ...UNDOABLE_ROW_SCHEMAS,
  importSnapshot: z.object({
    id,
    fileName: z.string(),
    fileHash: id,
    sessionName: z.string(),
    importedAt: timestampSchema,
    applied: z.boolean(),
    createdWorld: z.boolean(),
    changes: z.array(changeSchema as unknown as z.ZodType<RowChange>),
  }),
};
