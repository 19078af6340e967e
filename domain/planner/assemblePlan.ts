import type { ItemAmount } from "@/domain/game/types";

import { resolveExtractor } from "./extractors";
import { listNotices } from "./notices";
import type { PlanDefinition } from "./planDefinition";
import type { SolvedPlan } from "./planResult";
import { getStepId } from "./solver/processes";
import type { PlanRequest } from "./solver/request";
import type { BalancedFlows } from "./solver/solveRequest";
import { computeSteps } from "./steps/computeSteps";
import type { StepSettings } from "./steps/createStep";

function createStepSettings(request: PlanRequest, { overrides, power }: PlanDefinition): StepSettings {
  const overridesByStepId = new Map<string, { clockPct: number; batchMachineCount: number }>(
    overrides.map((override) => [override.recipeId, override]),
  );
  if (power) {
    const stepId = getStepId("generator", power.fuelItemId);
    overridesByStepId.set(stepId, { clockPct: power.clockPct, batchMachineCount: 1 });
  }
  return { request, overridesByStepId };
}

/** Builds the part of a result that all modes share. */
export function assemblePlan(
  request: PlanRequest,
  definition: PlanDefinition,
  flows: BalancedFlows,
  targets: readonly ItemAmount[],
): SolvedPlan {
  const { steps, edges, totals } = computeSteps(createStepSettings(request, definition), flows.runs, targets);
  return {
    status: "solved",
    mode: definition.mode,
    targets,
    steps,
    edges,
    totals,
    batch: null,
    power: null,
    limitingItemIds: flows.limitingItemIds,
    notices: listNotices(request.context, definition, steps),
    selectedRecipeIds: flows.selectedRecipes.map(({ id }) => id),
    extractors: totals.raw.flatMap(({ itemId }) => resolveExtractor(request.context, request.extractors, itemId) ?? []),
  };
}
