import { getItem } from "@/domain/game/lookups";
import type { GameData, MapPoint } from "@/domain/game/types";
import { addAmount } from "@/domain/planner/amounts";
import type { ClaimRow } from "@/domain/world/rows";
import { joinKey, type WorldData } from "@/domain/world/worldData";
import { getClaimablePoint, getClaimOutput, type ClaimContext, type ClaimOutput } from "./claims";

export interface ClaimedPoint {
  point: MapPoint;
  claim: ClaimRow;
  output: ClaimOutput;
}

export interface ClaimTotals {
  claimedPoints: readonly ClaimedPoint[];
  /** The output of the extractors on each resource, largest first. */
  ratePerMinByResourceId: ReadonlyMap<string, number>;
  /** The part of that output that the unlocked belts and pipes carry, and so the supply that plans can use. */
  deliverablePerMinByResourceId: ReadonlyMap<string, number>;
  /** The sum over all resources. */
  ratePerMin: number;
  /** The average output of the claimed geysers. */
  generatedMW: number;
}

function sortByRate(rates: ReadonlyMap<string, number>): Map<string, number> {
  return new Map([...rates].sort(([, rateA], [, rateB]) => rateB - rateA));
}

/** Ignores a row whose `pointId` is not a claimable point of the map. */
export function getClaimTotals(context: ClaimContext, claims: WorldData["claims"]): ClaimTotals {
  const claimedPoints: ClaimedPoint[] = [];
  const rates = new Map<string, number>();
  const deliverableRates = new Map<string, number>();
  let ratePerMin = 0;
  let generatedMW = 0;
  for (const claim of claims.values()) {
    const point = context.mapData.pointsById.get(claim.pointId);
    if (!point || getClaimablePoint(context.mapData, point) !== point) continue;
    const output = getClaimOutput(context, point, claim);
    claimedPoints.push({ point, claim, output });
    if (point.resourceId) {
      addAmount(rates, point.resourceId, output.ratePerMin);
      addAmount(deliverableRates, point.resourceId, output.deliverablePerMin);
    }
    ratePerMin += output.ratePerMin;
    generatedMW += output.generatedMW;
  }
  return {
    claimedPoints,
    ratePerMinByResourceId: sortByRate(rates),
    deliverablePerMinByResourceId: sortByRate(deliverableRates),
    ratePerMin,
    generatedMW,
  };
}

/** Sorts by resource name, then by time of claim, with geysers last. The order does not change when a claim is edited. */
export function sortClaimedPoints(game: GameData, claimedPoints: readonly ClaimedPoint[]): ClaimedPoint[] {
  return claimedPoints
    .map((entry) => {
      const { resourceId, id } = entry.point;
      const group = resourceId ? `0${getItem(game, resourceId).name}` : "1";
      return { entry, sortKey: joinKey(group, entry.claim.claimedAt, id) };
    })
    .sort((a, b) => (a.sortKey < b.sortKey ? -1 : 1))
    .map(({ entry }) => entry);
}
