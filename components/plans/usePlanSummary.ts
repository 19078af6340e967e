import { useCallback, useState } from "react";
import { usePlanContext } from "@/context/usePlanContext";
import { useIsWorldLoaded, useWorldStore } from "@/context/world";
import type { PlanContext } from "@/domain/planner/planContext";
import type { PlanResult } from "@/domain/planner/planResult";
import { solvePlan } from "@/domain/planner/solvePlan";
import { isSavedPlan, type ListedPlan } from "@/domain/world/planList";
import { readDefinition } from "@/domain/world/plans";
import { describePower, getPlanGoal } from "./planWording";

/** The little that a card shows of a result, so that hundreds of them stay small. */
export type PlanSummary =
  { status: "solved"; powerText: string; stepIds: readonly string[] } | { status: "empty" | "failed" };

interface PlanSummaryState {
  /** The last known summary; null until the plan is first solved. */
  summary: PlanSummary | null;
  /** Solves the plan; null while `summary` is current or the plan's rows are not loaded. */
  refreshSummary: (() => void) | null;
}

interface CachedSummary {
  plan: ListedPlan;
  context: PlanContext;
  summary: PlanSummary;
}

// Saving replaces a plan's row, so a row's summary changes only with the context.
const summariesByPlan = new WeakMap<ListedPlan, CachedSummary>();

function summarizeResult(result: PlanResult): PlanSummary {
  if (result.status !== "solved") return { status: result.status === "empty" ? "empty" : "failed" };
  return { status: "solved", powerText: describePower(result), stepIds: result.steps.map(({ id }) => id) };
}

function isSameContext(left: PlanContext, right: PlanContext): boolean {
  return (
    left.game === right.game &&
    left.availability === right.availability &&
    left.claimedSupplyPerMin === right.claimedSupplyPerMin
  );
}

export function usePlanSummary(plan: ListedPlan): PlanSummaryState {
  const worldStore = useWorldStore();
  const isLoaded = useIsWorldLoaded();
  const context = usePlanContext(isLoaded && getPlanGoal(plan).maximization?.source === "claims");
  const [latest, setLatest] = useState<CachedSummary | null>(null);
  const cached = latest?.plan === plan ? latest : summariesByPlan.get(plan);

  const refreshSummary = useCallback(() => {
    const definition = isSavedPlan(plan) ? readDefinition(worldStore.getState().data, plan) : plan.definition;
    const solved = { plan, context, summary: summarizeResult(solvePlan(context, definition)) };
    summariesByPlan.set(plan, solved);
    setLatest(solved);
  }, [context, plan, worldStore]);

  const isCurrent = cached !== undefined && isSameContext(cached.context, context);
  return { summary: cached?.summary ?? null, refreshSummary: isLoaded && !isCurrent ? refreshSummary : null };
}
