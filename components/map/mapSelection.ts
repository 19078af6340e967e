import type { MapFocus } from "@/context/navigation";
import type { MapData } from "@/domain/game/types";
import { findNearestPoint, type PointFilter } from "@/domain/map/nearestSearch";
import { getPlayerMarker } from "@/domain/map/playerMarker";
import type { WorldData } from "@/domain/world/worldData";

export interface Search {
  filter: PointFilter;
  /** The results that the player has passed over. They stay excluded until the next search. */
  skippedIds: readonly string[];
}

/** What the panel of the map shows. */
export type MapSelection =
  | { status: "none" }
  | { status: "tapped" | "linked"; pointId: string }
  | { status: "found"; pointId: string; search: Search }
  | { status: "needsPosition" | "noMatch"; search: Search };

export const NO_SELECTION: MapSelection = { status: "none" };

export function selectSearchResult(mapData: MapData, data: WorldData, search: Search): MapSelection {
  const player = getPlayerMarker(data);
  if (!player) return { status: "needsPosition", search };
  const point = findNearestPoint(mapData, data, player, search.filter, search.skippedIds);
  return point ? { status: "found", pointId: point.id, search } : { status: "noMatch", search };
}

export function selectFocus(mapData: MapData, data: WorldData, focus: MapFocus | undefined): MapSelection {
  if (!focus) return NO_SELECTION;
  if ("pointId" in focus) return { status: "linked", pointId: focus.pointId };
  const filter: PointFilter = {
    types: ["node", "wellCore"],
    resourceId: focus.nearestResourceId,
    isUnclaimedOnly: true,
  };
  return selectSearchResult(mapData, data, { filter, skippedIds: [] });
}
