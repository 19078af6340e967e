import { useMemo } from "react";
import { getClaimTotals } from "@/domain/map/claimTotals";
import type { PlanContext } from "@/domain/planner/planContext";
import { useRuntime } from "./runtime";
import { useAvailability, useGame, useWorldData } from "./world";

/** Loads the map only if `usesClaims` is true. */
export function usePlanContext(usesClaims: boolean): PlanContext {
  const game = useGame();
  const availability = useAvailability();
  const { selectMapData } = useRuntime().selectors;
  const mapData = useWorldData((data) => (usesClaims ? selectMapData(data) : null));
  const claims = useWorldData((data) => (usesClaims ? data.claims : null));
  return useMemo(() => {
    if (!mapData || !claims) return { game, availability };
    const { deliverablePerMinByResourceId } = getClaimTotals({ game, mapData, availability }, claims);
    return { game, availability, claimedSupplyPerMin: deliverablePerMinByResourceId };
  }, [game, availability, mapData, claims]);
}
