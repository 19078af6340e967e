import { useCallback, useMemo } from "react";
import { usePlanContext } from "@/context/usePlanContext";
import { useSlicedResults } from "@/context/useSlicedResults";
import { useWorldData } from "@/context/world";
import { getBuiltUsage, getClaimBalances, listBuiltPlans, type ClaimBalances } from "@/domain/map/claimBalances";
import type { ClaimTotals } from "@/domain/map/claimTotals";
import type { PlanRow } from "@/domain/world/rows";

export interface ClaimBalancesState {
  /** Has no demand until `isComplete`, since a partial sum would read as spare capacity. */
  balances: ClaimBalances;
  isComplete: boolean;
  builtPlanCount: number;
  unsolvedPlanCount: number;
}

export function useClaimBalances(totals: ClaimTotals): ClaimBalancesState {
  const plans = useWorldData((data) => data.plans);
  const overrides = useWorldData((data) => data.overrides);
  const builtSteps = useWorldData((data) => data.builtSteps);
  const builtPlans = useMemo(() => listBuiltPlans({ plans, builtSteps }), [plans, builtSteps]);
  const context = usePlanContext(builtPlans.some(({ maximization }) => maximization?.source === "claims"));
  const getUsage = useCallback(
    (plan: PlanRow) => getBuiltUsage(context, { overrides, builtSteps }, plan),
    [context, overrides, builtSteps],
  );
  const { results, isComplete } = useSlicedResults(builtPlans, getUsage);

  return useMemo(() => {
    const usages = isComplete ? results.filter((usage) => usage !== null) : [];
    return {
      balances: getClaimBalances(totals, usages),
      isComplete,
      builtPlanCount: builtPlans.length,
      unsolvedPlanCount: isComplete ? results.length - usages.length : 0,
    };
  }, [builtPlans, isComplete, results, totals]);
}
