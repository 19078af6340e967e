import { DEFAULT_CLOCK_PCT } from "@/domain/game/constants";
import type { PlanDefinition, StepOverride } from "@/domain/planner/planDefinition";

const DEFAULT_SETTINGS = { isPinned: false, clockPct: DEFAULT_CLOCK_PCT, somersloops: 0, batchMachineCount: 1 };

function hasEffect({ isPinned, clockPct, somersloops, batchMachineCount }: StepOverride): boolean {
  return isPinned || clockPct !== DEFAULT_CLOCK_PCT || somersloops > 0 || batchMachineCount > 1;
}

/** Applies `changes` to a step's override. An override that is back at the defaults is removed. */
export function updateOverride(
  definition: PlanDefinition,
  step: { id: string; itemId: string },
  changes: Partial<Omit<StepOverride, "recipeId">>,
): PlanDefinition {
  const stored = definition.overrides.find(({ recipeId }) => recipeId === step.id);
  const override = { recipeId: step.id, itemId: step.itemId, ...DEFAULT_SETTINGS, ...stored, ...changes };
  const overrides = stored
    ? definition.overrides.map((entry) => (entry === stored ? override : entry))
    : [...definition.overrides, override];
  return { ...definition, overrides: overrides.filter(hasEffect) };
}
