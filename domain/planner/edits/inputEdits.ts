import { WATER_ID } from "@/domain/game/constants";
import { mergeAmounts } from "@/domain/planner/amounts";
import type { InputLimit, Maximization, PlanDefinition } from "@/domain/planner/planDefinition";
import { toEditableRate } from "@/domain/planner/planLimits";
import type { SolvedPlan } from "@/domain/planner/planResult";

/** Supplies `itemId` from outside the plan, up to `limit`; null is unlimited. */
export function setSuppliedInput(definition: PlanDefinition, itemId: string, limit: number | null): PlanDefinition {
  const supplied = { itemId, limit };
  const isListed = definition.suppliedInputs.some((input) => input.itemId === itemId);
  const suppliedInputs = isListed
    ? definition.suppliedInputs.map((input) => (input.itemId === itemId ? supplied : input))
    : [...definition.suppliedInputs, supplied];
  return { ...definition, suppliedInputs };
}

export function removeSuppliedInput(definition: PlanDefinition, itemId: string): PlanDefinition {
  return { ...definition, suppliedInputs: definition.suppliedInputs.filter((input) => input.itemId !== itemId) };
}

export function setMaximization(definition: PlanDefinition, maximization: Maximization | null): PlanDefinition {
  return { ...definition, maximization };
}

/** The limits to start a maximisation from: what enters the plan now, except water and items that it also makes. */
export function listDefaultInputLimits({ steps, totals }: SolvedPlan): InputLimit[] {
  const isMade = (itemId: string): boolean => steps.some((step) => step.kind === "recipe" && step.itemId === itemId);
  return mergeAmounts([...totals.raw, ...totals.manual, ...totals.supplied])
    .filter(({ itemId }) => itemId !== WATER_ID && !isMade(itemId))
    .map(({ itemId, amount }) => ({ itemId, ratePerMin: toEditableRate(amount) }));
}
