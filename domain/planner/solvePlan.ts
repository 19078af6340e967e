import type { ItemAmount } from "@/domain/game/types";

import { mergeAmounts, scaleAmounts } from "./amounts";
import { assemblePlan } from "./assemblePlan";
import type { PlanContext } from "./planContext";
import type { PlanDefinition } from "./planDefinition";
import type { PlanResult, SelectionResult } from "./planResult";
import { solvePowerPlan } from "./solvePowerPlan";
import { createRequest, type PlanRequest } from "./solver/request";
import { solveBatch } from "./solver/solveBatch";
import { solveRequest } from "./solver/solveRequest";
import { getDurationMin } from "./steps/computeSteps";

function listTargetAmounts({ mode, targets }: PlanDefinition): ItemAmount[] {
  const amounts = targets.map(({ itemId, ratePerMin, quantity }) => ({
    itemId,
    amount: (mode === "batch" ? quantity : ratePerMin) ?? 0,
  }));
  return mergeAmounts(amounts.filter(({ amount }) => amount > 0));
}

function solveRatePlan(request: PlanRequest, definition: PlanDefinition, targets: readonly ItemAmount[]): PlanResult {
  const flows = solveRequest(request);
  if (flows.status !== "solved") return flows;
  return assemblePlan(request, definition, flows, scaleAmounts(targets, flows.scale));
}

function solveBatchPlan(request: PlanRequest, definition: PlanDefinition, targets: readonly ItemAmount[]): PlanResult {
  const flows = solveBatch(request);
  if (flows.status !== "solved") return flows;
  const { blockers } = flows;
  const plannedTargets = targets.filter(({ itemId }) => !blockers.some(({ targetItemId }) => targetItemId === itemId));
  const plan = assemblePlan(request, definition, flows, plannedTargets);

  const durationMin = Math.max(...plan.steps.map(getDurationMin));
  const [slowestStep] = plan.steps
    .filter(({ kind }) => kind === "recipe" || kind === "fuelBurning")
    .sort((first, second) => getDurationMin(second) - getDurationMin(first));
  return { ...plan, batch: { slowestStepId: slowestStep?.id ?? null, durationMin, blockers } };
}

/**
 * Solves a plan of any mode. The stages are cached, so a call that differs from a recent one only in a clock solves
 * no linear program.
 */
export function solvePlan(context: PlanContext, definition: PlanDefinition): PlanResult {
  if (definition.mode === "power") return solvePowerPlan(context, definition);
  const targets = listTargetAmounts(definition);
  if (targets.length === 0) return { status: "empty" };
  const request = createRequest(context, definition, targets);
  return request.isBatch ? solveBatchPlan(request, definition, targets) : solveRatePlan(request, definition, targets);
}

/**
 * The recipes that `solvePlan` uses, without the cost of deriving its steps. The items in `openItemIds` get a new
 * selection even if the plan keeps a recipe for them.
 */
export function solveSelection(
  context: PlanContext,
  definition: PlanDefinition,
  openItemIds: readonly string[] = [],
): SelectionResult {
  if (definition.mode === "power") return solvePowerPlan(context, definition, openItemIds);
  const targets = listTargetAmounts(definition);
  if (targets.length === 0) return { status: "empty" };
  const request = createRequest(context, definition, targets, openItemIds);
  const flows = request.isBatch ? solveBatch(request) : solveRequest(request);
  if (flows.status !== "solved") return flows;
  return { status: "solved", selectedRecipeIds: flows.selectedRecipes.map(({ id }) => id) };
}
