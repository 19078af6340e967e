import { useCallback } from "react";
import { usePlanContext } from "@/context/usePlanContext";
import { useTaskResult } from "@/context/useTaskResult";
import { useIsWorldLoaded, useWorldStore } from "@/context/world";
import type { PlanContext } from "@/domain/planner/planContext";
import type { PlanResult } from "@/domain/planner/planResult";
import { solvePlan } from "@/domain/planner/solvePlan";
import type { Task } from "@/domain/scheduling/timeSlices";
import { isSavedPlan, type ListedPlan } from "@/domain/world/planList";
import { readDefinition } from "@/domain/world/plans";
import { describePower, getPlanGoal } from "./planWording";

/** The little that a card shows of a result, so that hundreds of them stay small. */
export type PlanSummary =
  { status: "solved"; powerText: string; stepIds: readonly string[] } | { status: "empty" | "failed" };

interface CachedSummary {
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

/** Solves `plan` after rendering. Returns its last known summary until then, or null before the first. */
export function usePlanSummary(plan: ListedPlan): PlanSummary | null {
  const worldStore = useWorldStore();
  const isLoaded = useIsWorldLoaded();
  const context = usePlanContext(isLoaded && getPlanGoal(plan).maximization?.source === "claims");

  const summarizePlan = useCallback(
    function* (): Task<PlanSummary | null> {
      // Step overrides and claims are not among the start-up rows.
      if (!isLoaded) return null;
      const cached = summariesByPlan.get(plan);
      if (cached && isSameContext(cached.context, context)) return cached.summary;
      yield;
      const definition = isSavedPlan(plan) ? readDefinition(worldStore.getState().data, plan) : plan.definition;
      const summary = summarizeResult(solvePlan(context, definition));
      summariesByPlan.set(plan, { context, summary });
      return summary;
    },
    [context, isLoaded, plan, worldStore],
  );

  return useTaskResult(summarizePlan).result ?? summariesByPlan.get(plan)?.summary ?? null;
}
