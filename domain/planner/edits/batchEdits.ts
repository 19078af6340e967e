import { getItem } from "@/domain/game/lookups";
import type { GameData, ItemAmount } from "@/domain/game/types";
import { mergeAmounts, roundUp } from "@/domain/planner/amounts";
import { EMPTY_PLAN_DEFINITION, type PlanDefinition } from "@/domain/planner/planDefinition";
import { toEditableRate } from "@/domain/planner/planLimits";
import type { SolvedPlan } from "@/domain/planner/planResult";

import { keepRecipes } from "./selectionEdits";
import { setBatchMachineCount } from "./stepEdits";

/** A Batch plan for the costs that remain of a milestone or an elevator phase. */
export function createBatchDefinition(costs: readonly ItemAmount[]): PlanDefinition {
  const targets = mergeAmounts(costs)
    .filter(({ amount }) => amount > 0)
    .map(({ itemId, amount }) => ({ itemId, quantity: Math.ceil(amount) }));
  return { ...EMPTY_PLAN_DEFINITION, mode: "batch", targets };
}

/** Gives each step of a solved batch the fewest machines that finish its crafts within `hours`. */
export function finishInHours(definition: PlanDefinition, plan: SolvedPlan, hours: number): PlanDefinition {
  return plan.steps.reduce((edited, step) => {
    if ((step.kind !== "recipe" && step.kind !== "fuelBurning") || !step.batch) return edited;
    const machineHours = (step.batch.durationMin * step.machineCount) / 60;
    return setBatchMachineCount(edited, step, roundUp(machineHours / hours));
  }, definition);
}

/**
 * The Rate plan that makes the same parts with the same recipes in the batch's time. Parts that are locked, or
 * gathered or crafted by hand, are left out. Null if no machine runs in the batch.
 */
export function convertBatchToRate(
  game: GameData,
  definition: PlanDefinition,
  plan: SolvedPlan,
): PlanDefinition | null {
  const durationMin = plan.batch?.durationMin ?? 0;
  if (durationMin === 0) return null;
  const getRate = (quantity: number): number => toEditableRate(quantity / durationMin);
  return {
    ...keepRecipes(definition, plan),
    mode: "rate",
    maximization: null,
    targets: plan.targets
      .filter(({ itemId }) => !getItem(game, itemId).isHandGathered && !getItem(game, itemId).isHandCrafted)
      .map(({ itemId, amount }) => ({ itemId, quantity: amount, ratePerMin: getRate(amount) })),
    suppliedInputs: definition.suppliedInputs.map(({ itemId, limit }) => ({
      itemId,
      limit: limit === null ? null : getRate(limit),
    })),
  };
}
