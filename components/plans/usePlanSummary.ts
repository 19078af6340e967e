import { useIsFocused } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { TAB_PREFERENCE, usePreference } from "@/context/preferences";
import { usePlanContext } from "@/context/usePlanContext";
import { useIsWorldLoaded, useWorldStore } from "@/context/world";
import type { PlanContext } from "@/domain/planner/planContext";
import type { PlanResult } from "@/domain/planner/planResult";
import { solvePlan } from "@/domain/planner/solvePlan";
import { yieldToEventLoop } from "@/domain/scheduling/timeSlices";
import { isSavedPlan, type ListedPlan } from "@/domain/world/planList";
import { readDefinition } from "@/domain/world/plans";
import { describePower, getPlanGoal } from "./planWording";

/** The little that a card shows of a result, so that hundreds of them stay small. */
export type PlanSummary =
  { status: "solved"; powerText: string; stepIds: readonly string[] } | { status: "empty" | "failed" };

interface CachedSummary {
  plan: ListedPlan;
  context: PlanContext;
  summary: PlanSummary;
}

// Saving replaces a plan's row, so a row's summary changes only with the context.
const summariesByPlan = new WeakMap<ListedPlan, CachedSummary>();

let queueTail: Promise<unknown> = Promise.resolve();

/** Runs one task per turn of the event loop, since a screenful of solves in one turn would delay touches. */
function enqueueTask(task: () => void, signal: AbortSignal): void {
  queueTail = queueTail.then(() => (signal.aborted ? undefined : yieldToEventLoop()));
  void queueTail.then(() => {
    if (!signal.aborted) task();
  });
}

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

/** Solves `plan` after rendering, and only while Planner home is in view. Null until the first result. */
export function usePlanSummary(plan: ListedPlan): PlanSummary | null {
  const worldStore = useWorldStore();
  const isLoaded = useIsWorldLoaded();
  const isFocused = useIsFocused();
  const [tab] = usePreference(TAB_PREFERENCE);
  const context = usePlanContext(isLoaded && getPlanGoal(plan).maximization?.source === "claims");
  const [latest, setLatest] = useState<CachedSummary | null>(null);
  const cached = latest?.plan === plan ? latest : summariesByPlan.get(plan);
  const shouldSolve = isLoaded && isFocused && tab === "planner" && !(cached && isSameContext(cached.context, context));

  useEffect(() => {
    if (!shouldSolve) return;
    const controller = new AbortController();
    enqueueTask(() => {
      const definition = isSavedPlan(plan) ? readDefinition(worldStore.getState().data, plan) : plan.definition;
      const solved = { plan, context, summary: summarizeResult(solvePlan(context, definition)) };
      summariesByPlan.set(plan, solved);
      setLatest(solved);
    }, controller.signal);
    return () => controller.abort();
  }, [context, plan, shouldSolve, worldStore]);

  return cached?.summary ?? null;
}
