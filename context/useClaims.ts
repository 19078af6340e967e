import { useMemo } from "react";
import type { ClaimContext } from "@/domain/map/claims";
import { getClaimTotals, type ClaimTotals } from "@/domain/map/claimTotals";
import { useAvailability, useGame, useMapData, useWorldData } from "./world";

export function useClaimContext(): ClaimContext {
  const game = useGame();
  const mapData = useMapData();
  const availability = useAvailability();
  return useMemo(() => ({ game, mapData, availability }), [game, mapData, availability]);
}

export function useClaimTotals(): ClaimTotals {
  const context = useClaimContext();
  const claims = useWorldData((data) => data.claims);
  return useMemo(() => getClaimTotals(context, claims), [context, claims]);
}
