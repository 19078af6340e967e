import type { MapData, Purity, SlugColour } from "@/domain/game/types";
import type { PointFilter } from "./nearestSearch";

export const SEARCH_TYPES = ["node", "wellCore", "geyser", "slug", "somersloop", "sphere", "crashSite"] as const;

export const SLUG_COLOURS: readonly SlugColour[] = ["blue", "yellow", "purple"];

export type SearchType = (typeof SEARCH_TYPES)[number];

/** The Find nearest form. Null matches any value, and a field keeps its value while its type is not selected. */
export interface SearchQuery {
  type: SearchType;
  resourceId: string | null;
  purity: Purity | null;
  slugColour: SlugColour | null;
  /** Skips collected and claimed points. */
  isUnmarkedOnly: boolean;
}

export const DEFAULT_SEARCH_QUERY: SearchQuery = {
  type: "node",
  resourceId: null,
  purity: null,
  slugColour: null,
  isUnmarkedOnly: true,
};

export function getSearchFields(type: SearchType): Record<"hasResource" | "hasPurity" | "hasColour", boolean> {
  return {
    hasResource: type === "node" || type === "wellCore",
    hasPurity: type === "node" || type === "geyser",
    hasColour: type === "slug",
  };
}

/** Omits the fields that the selected type does not have. */
export function createPointFilter({ type, resourceId, purity, slugColour, isUnmarkedOnly }: SearchQuery): PointFilter {
  const { hasResource, hasPurity, hasColour } = getSearchFields(type);
  return {
    types: [type],
    resourceId: hasResource && resourceId ? resourceId : undefined,
    purity: hasPurity && purity ? purity : undefined,
    slugColour: hasColour && slugColour ? slugColour : undefined,
    isUncollectedOnly: isUnmarkedOnly,
    isUnclaimedOnly: isUnmarkedOnly,
  };
}

/** Returns the resources that occur as `type`, the most numerous first. */
export function listResourceIds({ points }: MapData, type: SearchType): string[] {
  const countsById = new Map<string, number>();
  for (const point of points) {
    if (point.type === type && point.resourceId)
      countsById.set(point.resourceId, (countsById.get(point.resourceId) ?? 0) + 1);
  }
  return [...countsById].sort(([, first], [, second]) => second - first).map(([resourceId]) => resourceId);
}

/** Clears the resource if `type` offers others, because there is no iron well to find. */
export function changeSearchType(mapData: MapData, query: SearchQuery, type: SearchType): SearchQuery {
  const { resourceId } = query;
  const isUnavailable =
    getSearchFields(type).hasResource && !listResourceIds(mapData, type).some((id) => id === resourceId);
  return { ...query, type, resourceId: isUnavailable ? null : resourceId };
}
