import type { ItemAmount, Purity, UnlockRequirements } from "@/domain/game/types";

import type { ExtractorSetting, PlanMode } from "./planDefinition";

// Every `amount` is a rate per minute in Rate and Power mode, and a total quantity in Batch mode.

export interface StepInput extends ItemAmount {
  /** The part of `amount` that is another step's by-product, or this step's own. The rest is fresh. */
  recycledAmount: number;
}

export interface StepOutput extends ItemAmount {
  /** The part of `amount` that nothing consumes: the surplus of a rate plan or the leftover of a batch. */
  surplusAmount: number;
}

interface StepBase {
  /** Stable across solves: the recipe id of a recipe step, otherwise the kind and the item id. */
  id: string;
  /** The main product; the fuel for a generator step. */
  itemId: string;
  inputs: readonly StepInput[];
  outputs: readonly StepOutput[];
}

export interface StepBatch {
  /** Whole crafts; fuel items for a fuel-burning step, and extracted units for an extraction step. */
  craftCount: number;
  durationMin: number;
}

export interface MachineStepBase extends StepBase {
  machineId: string;
  /** Fractional. In Batch mode the player sets it, and extraction keeps pace with the slowest step. */
  machineCount: number;
  wholeMachineCount: number;
  clockPct: number;
  /** The clock at which `wholeMachineCount` machines give the exact rate; null if they already do or cannot. */
  evenClockPct: number | null;
  shardsPerMachine: number;
  /** Totals over whole machines; a well's shards go into its pressurizer. */
  totalShards: number;
  /** Per machine. */
  somersloops: number;
  somersloopSlots: number;
  /** Average power drawn. */
  powerMW: number;
  peakPowerMW: number;
  generatedMW: number;
  /** A surplus fluid stops the machines unless the player disposes of it. Always false in Batch mode. */
  isStalledBySurplus: boolean;
  /** The inputs that the player must load once to start the loop that this step is part of. */
  primingItemIds: readonly string[];
  /** Null outside Batch mode. */
  batch: StepBatch | null;
}

export interface RecipeStep extends MachineStepBase {
  kind: "recipe";
  recipeId: string;
  isPinned: boolean;
}

export interface ExtractionStep extends MachineStepBase {
  kind: "extraction";
  /** Null for an extractor that needs no node. */
  purity: Purity | null;
  /** Set for a resource well, whose satellites `machineCount` counts. */
  pressurizer: { machineId: string; wholeMachineCount: number } | null;
}

/** "generator" is the target of a Power plan; "fuelBurning" burns rods because another step needs their waste. */
export interface GeneratorStep extends MachineStepBase {
  kind: "generator" | "fuelBurning";
  fuelItemId: string;
}

/** Items that enter the plan without a machine. */
export interface SourceStep extends StepBase {
  kind: "handGathered" | "handCrafted" | "supplied";
}

export type MachineStep = RecipeStep | ExtractionStep | GeneratorStep;
export type PlanStep = MachineStep | SourceStep;

export interface EdgeTransport {
  kind: "belt" | "pipe";
  /** The lowest tier that carries the rate; the highest tier when one line is not enough. */
  tier: number;
  lineCount: number;
  /** False when `tier` is above the best unlocked tier. */
  isUnlocked: boolean;
  /** What the player can build now. Equals `tier` and `lineCount` when unlocked; null when no tier is. */
  buildable: { tier: number; lineCount: number } | null;
}

export interface PlanEdge extends ItemAmount {
  id: string;
  fromStepId: string;
  /** Null for the flow that leaves the plan as a target. Equals `fromStepId` when a step feeds itself. */
  toStepId: string | null;
  /** Equals `amount`, except in Batch mode, where it is the rate while the producing step runs. */
  ratePerMin: number;
  /** The edge returns to a step that is not later in `steps`, and so closes a loop. */
  isLoopBack: boolean;
  transport: EdgeTransport;
}

export interface MachineTotal {
  machineId: string;
  wholeMachineCount: number;
}

export interface PlanTotals {
  /** Power drawn, extractors included. */
  powerMW: number;
  peakPowerMW: number;
  generatedMW: number;
  wholeMachineCount: number;
  /** Largest count first, as are the amount lists below. */
  machines: readonly MachineTotal[];
  /** Extracted resources, water included. */
  raw: readonly ItemAmount[];
  /** The sum of `raw` without water. */
  rawSum: number;
  /** Gathered or crafted by hand. */
  manual: readonly ItemAmount[];
  supplied: readonly ItemAmount[];
  /** The leftovers in Batch mode. */
  surplus: readonly ItemAmount[];
  shards: number;
  somersloops: number;
}

/** Why a target cannot be made. */
export interface Blocker {
  targetItemId: string;
  /** The item in the target's chain, or the target itself, that has no unlocked recipe or extractor. */
  itemId: string;
  /** What gives it one. Empty when no machine makes the item. */
  missingUnlocks: UnlockRequirements;
}

export interface BatchDetails {
  /** The step with the longest duration, extraction aside; null when there is none. */
  slowestStepId: string | null;
  durationMin: number;
  /** The targets that were left out of the plan. */
  blockers: readonly Blocker[];
}

export interface PowerDetails {
  generatorCount: number;
  /** The output of the chosen generators. */
  grossMW: number;
  /** The output of reactors that run for their waste. */
  upstreamMW: number;
  drawMW: number;
  /** Gross plus upstream minus draw; negative when the chain uses more than it makes. */
  netMW: number;
  /** Nuclear waste that no step consumes. */
  waste: readonly ItemAmount[];
}

/** A stored or pinned choice that is locked now, and was replaced for this result only. */
export type PlanNotice =
  | { kind: "lockedRecipe"; itemId: string; recipeId: string; substituteRecipeId: string | null }
  | { kind: "lockedExtractor"; itemId: string; machineId: string; substituteMachineId: string | null };

export interface SolvedPlan {
  status: "solved";
  mode: PlanMode;
  /** What the plan delivers: duplicates merged, scaled when maximised, and empty in Power mode. */
  targets: readonly ItemAmount[];
  /** In order from ore to product. */
  steps: readonly PlanStep[];
  edges: readonly PlanEdge[];
  totals: PlanTotals;
  batch: BatchDetails | null;
  power: PowerDetails | null;
  /** The inputs that a maximised plan uses up; empty for any other plan. */
  limitingItemIds: readonly string[];
  notices: readonly PlanNotice[];
  /** What a saved plan stores in order to keep this result. */
  selectedRecipeIds: readonly string[];
  extractors: readonly ExtractorSetting[];
}

export type PlanFailure =
  | { status: "empty" }
  | ({ status: "noUnlockedRecipe" } & Blocker)
  | { status: "lockedGenerator"; generatorId: string; missingUnlocks: UnlockRequirements }
  /** `recipeIds` are the step ids of the loop, and `itemIds` the items that circulate in it. */
  | { status: "unbalancedLoop"; recipeIds: readonly string[]; itemIds: readonly string[] }
  /** The plan needs more of an item than is supplied, and nothing unlocked makes the rest. */
  | { status: "insufficientSupply"; itemId: string }
  /** Maximisation: none of the given inputs limits the targets. */
  | { status: "unlimited" }
  /** Maximisation: the chain needs resources that have no claimed node, or a limit of zero. */
  | { status: "missingInputs"; itemIds: readonly string[] }
  /** A net target cannot be met, because the chain draws `drawRatio` (at least 1) times what it generates. */
  | { status: "negativeNetPower"; drawRatio: number };

export type PlanResult = SolvedPlan | PlanFailure;

export type SelectionResult = Pick<SolvedPlan, "status" | "selectedRecipeIds"> | PlanFailure;

export function isMachineStep(step: PlanStep): step is MachineStep {
  return "machineId" in step;
}
