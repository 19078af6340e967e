import { useCallback, useMemo } from "react";
import { useClaimContext } from "@/context/useClaims";
import { usePlanContext } from "@/context/usePlanContext";
import { useTaskResult, type TaskResult } from "@/context/useTaskResult";
import { useWorldData } from "@/context/world";
import { getPlayerMarker } from "@/domain/map/playerMarker";
import { EMPTY_PLAN_DEFINITION } from "@/domain/planner/planDefinition";
import type { PlanFailure } from "@/domain/planner/planResult";
import { solvePlan } from "@/domain/planner/solvePlan";
import type { Task } from "@/domain/scheduling/timeSlices";
import { findSites, type SiteSearchResult } from "@/domain/sites/findSites";
import { getSiteDemand } from "@/domain/sites/siteDemand";
import { readSavedDefinition } from "@/domain/world/plans";

export type PlanSites =
  | { status: "unsolved"; failure: PlanFailure }
  /** The plan is maximised from the claims, so each node claimed for it would raise its demand. */
  | { status: "usesClaims" }
  | (SiteSearchResult & { waterPerMin: number });

/** Searches for the plan as the editor shows it: its draft if it has one. */
export function useSiteSearch(planId: string): TaskResult<PlanSites> {
  const draft = useWorldData((data) => data.drafts.get(planId));
  const plans = useWorldData((data) => data.plans);
  const overrides = useWorldData((data) => data.overrides);
  const claims = useWorldData((data) => data.claims);
  const player = useWorldData(getPlayerMarker);
  const definition = useMemo(
    () => draft?.definition ?? readSavedDefinition({ plans, overrides }, planId) ?? EMPTY_PLAN_DEFINITION,
    [draft, overrides, planId, plans],
  );
  const planContext = usePlanContext(false);
  const claimContext = useClaimContext();

  const searchSites = useCallback(
    function* (): Task<PlanSites> {
      if (definition.mode !== "batch" && definition.maximization?.source === "claims") return { status: "usesClaims" };
      const plan = solvePlan(planContext, definition);
      if (plan.status !== "solved") return { status: "unsolved", failure: plan };
      yield;
      const { resources, waterPerMin } = getSiteDemand(plan);
      return { ...(yield* findSites(claimContext, claims, resources, player)), waterPerMin };
    },
    [claimContext, claims, definition, planContext, player],
  );
  return useTaskResult(searchSites);
}
