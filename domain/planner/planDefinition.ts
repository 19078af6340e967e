import type { Purity } from "@/domain/game/types";

export type PlanMode = "rate" | "batch" | "power";
export type Objective = "fewestResources" | "standardRecipes" | "spareRareResources" | "leastPower";

/** Rate mode reads `ratePerMin` and Batch mode reads `quantity`; a target keeps both across a mode switch. */
export interface PlanTarget {
  itemId: string;
  ratePerMin?: number;
  quantity?: number;
}

export interface PowerTarget {
  generatorId: string;
  fuelItemId: string;
  /** The unit of `amount`. */
  basis: "generatorCount" | "grossMW" | "netMW";
  amount: number;
  clockPct: number;
}

export interface StepOverride {
  /** A recipe id, or the step id of a fuel-burning step. */
  recipeId: string;
  /** The item that the recipe is pinned for when `isPinned` is true; otherwise its main product. */
  itemId: string;
  isPinned: boolean;
  clockPct: number;
  somersloops: number;
  /** The machines that share the crafts of a Batch step. */
  batchMachineCount: number;
}

export interface ExtractorSetting {
  itemId: string;
  machineId: string;
  purity: Purity;
  clockPct: number;
}

/** An item that arrives from outside the plan. */
export interface SuppliedInput {
  itemId: string;
  /** A rate per minute, or a quantity in Batch mode; null is unlimited. */
  limit: number | null;
}

export interface InputLimit {
  itemId: string;
  ratePerMin: number;
}

/** Scales the targets in proportion, as far as the listed inputs or the claimed nodes allow. */
export type Maximization = { source: "inputs"; limits: readonly InputLimit[] } | { source: "claims" };

/** Everything that the player decides about a plan. Results are derived from it and never stored. */
export interface PlanDefinition {
  mode: PlanMode;
  objective: Objective;
  targets: readonly PlanTarget[];
  power: PowerTarget | null;
  /** The recipes that the plan keeps. The solver selects only for items that have none. */
  selectedRecipeIds: readonly string[];
  extractors: readonly ExtractorSetting[];
  suppliedInputs: readonly SuppliedInput[];
  maximization: Maximization | null;
  overrides: readonly StepOverride[];
}

export const MAX_PLAN_NAME_LENGTH = 60;

export const EMPTY_PLAN_DEFINITION: PlanDefinition = {
  mode: "rate",
  objective: "fewestResources",
  targets: [],
  power: null,
  selectedRecipeIds: [],
  extractors: [],
  suppliedInputs: [],
  maximization: null,
  overrides: [],
};
