import { getItem } from "@/domain/game/lookups";
import { searchByName } from "@/domain/game/nameSearch";
import type { GameData, MapData, MapPoint, Position } from "@/domain/game/types";
import { getDistance } from "@/domain/map/geometry";
import { getRegionAt } from "@/domain/map/terrain";
import type { WorldData } from "@/domain/world/worldData";

export interface CrashSite {
  point: MapPoint;
  regionName: string;
  /** From 1 within the region, from north to south. The game gives crash sites no names. */
  siteNumber: number;
  /** Empty unless the site requires an item. */
  itemName: string;
}

/** `itemId` narrows the kind "item" to one item. */
export interface RequirementFilter {
  kind: "any" | "none" | "power" | "item";
  itemId?: string;
}

export const ANY_REQUIREMENT: RequirementFilter = { kind: "any" };

function getRequirementKind({ requirement }: MapPoint): RequirementFilter["kind"] {
  if (!requirement) return "none";
  return "powerMW" in requirement ? "power" : "item";
}

function getRequiredItemId({ requirement }: MapPoint): string | undefined {
  return requirement && "itemId" in requirement ? requirement.itemId : undefined;
}

function matchesRequirement({ point }: CrashSite, { kind, itemId }: RequirementFilter): boolean {
  if (itemId !== undefined) return getRequiredItemId(point) === itemId;
  return kind === "any" || getRequirementKind(point) === kind;
}

function compareNames(first: string, second: string): number {
  return Number(first > second) - Number(first < second);
}

/** Ordered by region name and site number. */
export function listCrashSites(game: GameData, mapData: MapData): CrashSite[] {
  const siteCountByRegion = new Map<string, number>();
  return mapData.points
    .filter(({ type }) => type === "crashSite")
    .sort((first, second) => first.y - second.y)
    .map((point) => {
      const regionName = getRegionAt(point).name;
      const siteNumber = (siteCountByRegion.get(regionName) ?? 0) + 1;
      siteCountByRegion.set(regionName, siteNumber);
      const itemId = getRequiredItemId(point);
      return { point, regionName, siteNumber, itemName: itemId === undefined ? "" : getItem(game, itemId).name };
    })
    .sort((first, second) => compareNames(first.regionName, second.regionName));
}

export function countOpened(collected: WorldData["collected"], sites: readonly CrashSite[]): number {
  return sites.filter(({ point }) => collected.has(point.id)).length;
}

/** Keeps the order of `sites`. `query` matches the region or the required item. */
export function filterCrashSites(
  sites: readonly CrashSite[],
  query: string,
  requirement: RequirementFilter,
): CrashSite[] {
  const matches = new Set(searchByName(query, sites, ["regionName", "itemName"]));
  return sites.filter((site) => matches.has(site) && matchesRequirement(site, requirement));
}

/** The kinds of requirement, then each required item by name. */
export function listRequirementOptions(
  sites: readonly CrashSite[],
): { filter: RequirementFilter; siteCount: number }[] {
  const sitesByItemName = [...sites].sort((first, second) => compareNames(first.itemName, second.itemName));
  const itemIds = new Set(sitesByItemName.flatMap(({ point }) => getRequiredItemId(point) ?? []));
  const filters: RequirementFilter[] = [
    ...(["any", "none", "power", "item"] as const).map((kind) => ({ kind })),
    ...Array.from(itemIds, (itemId) => ({ kind: "item" as const, itemId })),
  ];
  return filters.map((filter) => ({
    filter,
    siteCount: sites.filter((site) => matchesRequirement(site, filter)).length,
  }));
}

export function sortByDistance(sites: readonly CrashSite[], origin: Position): CrashSite[] {
  return [...sites].sort((first, second) => getDistance(origin, first.point) - getDistance(origin, second.point));
}
