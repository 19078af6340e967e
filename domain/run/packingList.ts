import type { Hazard, ItemAmount, MapPoint } from "@/domain/game/types";
import { addAmount, mergeAmounts, sumBy } from "@/domain/planner/amounts";

export interface PackingList {
  /** The items that open the crash sites, summed per item. */
  items: readonly ItemAmount[];
  /** Null if no crash site needs power. `peakMW` is enough for a generator that is rebuilt at each site. */
  power: { siteCount: number; totalMW: number; peakMW: number } | null;
  stopCountByHazard: ReadonlyMap<Hazard, number>;
}

export function getPackingList(points: readonly MapPoint[]): PackingList {
  const items: ItemAmount[] = [];
  const powersMW: number[] = [];
  const stopCountByHazard = new Map<Hazard, number>();
  for (const { requirement, hazards = [] } of points) {
    if (requirement && "powerMW" in requirement) powersMW.push(requirement.powerMW);
    else if (requirement) items.push(requirement);
    for (const hazard of hazards) addAmount(stopCountByHazard, hazard, 1);
  }
  const power = { siteCount: powersMW.length, totalMW: sumBy(powersMW, (mw) => mw), peakMW: Math.max(...powersMW) };
  return { items: mergeAmounts(items), power: power.siteCount > 0 ? power : null, stopCountByHazard };
}
