import { isStepBuilt } from "@/domain/build/builtSteps";
import { WATER_ID } from "@/domain/game/constants";
import { getItem } from "@/domain/game/lookups";
import type { ItemAmount } from "@/domain/game/types";
import { getAmount, mergeAmounts, RELATIVE_TOLERANCE, sumBy } from "@/domain/planner/amounts";
import type { PlanContext } from "@/domain/planner/planContext";
import { isMachineStep } from "@/domain/planner/planResult";
import { solvePlan } from "@/domain/planner/solvePlan";
import { readDefinition } from "@/domain/world/plans";
import type { PlanRow } from "@/domain/world/rows";
import type { WorldData } from "@/domain/world/worldData";
import type { ClaimTotals } from "./claimTotals";

/** What the built steps of one plan consume and generate. */
export interface BuiltUsage {
  /** Raw resources per minute. Water is left out, since a Water Extractor needs no claim. */
  resources: readonly ItemAmount[];
  drawMW: number;
  generatedMW: number;
}

export interface Balance {
  supply: number;
  demand: number;
  /** Supply minus demand; exactly 0 when they differ only by rounding. */
  surplus: number;
}

export interface ResourceBalance extends Balance {
  resourceId: string;
  /** Exceeds `supply` when a belt or pipe cannot carry all of it. */
  extractedPerMin: number;
}

export interface ClaimBalances {
  /** The claimed resources, largest first, then those that are used without a claim. Rates are per minute. */
  resources: readonly ResourceBalance[];
  /** Claimed geysers and built generators against the draw of built steps, in MW. */
  power: Balance;
}

/** The plans with a ticked step. A Batch plan ends, so it has no lasting demand. */
export function listBuiltPlans({ plans, builtSteps }: Pick<WorldData, "plans" | "builtSteps">): PlanRow[] {
  const builtPlanIds = new Set(Array.from(builtSteps.values(), ({ planId }) => planId));
  return [...plans.values()].filter(({ id, mode }) => builtPlanIds.has(id) && mode !== "batch");
}

/** Returns null if the plan has no solution. */
export function getBuiltUsage(
  context: PlanContext,
  data: Pick<WorldData, "overrides" | "builtSteps">,
  plan: PlanRow,
): BuiltUsage | null {
  const result = solvePlan(context, readDefinition(data, plan));
  if (result.status !== "solved") return null;
  const isBuilt = (stepId: string): boolean => isStepBuilt(data.builtSteps, plan.id, stepId);
  const sourceStepIds = new Set(
    result.steps
      .filter(({ kind, itemId }) => (kind === "extraction" || kind === "supplied") && itemId !== WATER_ID)
      .filter(({ itemId }) => getItem(context.game, itemId).isRaw)
      .map(({ id }) => id),
  );
  // An edge without `toStepId` delivers the resource itself as a target, and flows once its source is built.
  const edges = result.edges.filter(
    ({ fromStepId, toStepId }) => sourceStepIds.has(fromStepId) && isBuilt(toStepId ?? fromStepId),
  );
  const builtSteps = result.steps.filter(isMachineStep).filter(({ id }) => isBuilt(id));
  return {
    resources: mergeAmounts(edges),
    drawMW: sumBy(builtSteps, ({ powerMW }) => powerMW),
    generatedMW: sumBy(builtSteps, ({ generatedMW }) => generatedMW),
  };
}

function createBalance(supply: number, demand: number): Balance {
  const surplus = supply - demand;
  return { supply, demand, surplus: Math.abs(surplus) <= demand * RELATIVE_TOLERANCE ? 0 : surplus };
}

export function getClaimBalances(totals: ClaimTotals, usages: readonly BuiltUsage[]): ClaimBalances {
  const used = mergeAmounts(usages.flatMap(({ resources }) => resources));
  const claimed = totals.ratePerMinByResourceId;
  const resourceIds = new Set([...claimed.keys(), ...used.map(({ itemId }) => itemId)]);
  return {
    resources: Array.from(resourceIds, (resourceId) => ({
      resourceId,
      extractedPerMin: claimed.get(resourceId) ?? 0,
      ...createBalance(totals.deliverablePerMinByResourceId.get(resourceId) ?? 0, getAmount(used, resourceId)),
    })),
    power: createBalance(
      totals.generatedMW + sumBy(usages, ({ generatedMW }) => generatedMW),
      sumBy(usages, ({ drawMW }) => drawMW),
    ),
  };
}
