import { WATER_ID } from "@/domain/game/constants";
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

/** The limits to start a maximisation from: the resources that the plan uses now, water aside. */
export function listDefaultInputLimits({ totals }: SolvedPlan): InputLimit[] {
  return [...totals.raw, ...totals.manual]
    .filter(({ itemId }) => itemId !== WATER_ID)
    .map(({ itemId, amount }) => ({ itemId, ratePerMin: toEditableRate(amount) }));
}
