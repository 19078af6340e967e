import type { MapFocus } from "@/context/navigation";
import type { MapData } from "@/domain/game/types";
import { findNearestPoint, type PointFilter } from "@/domain/map/nearestSearch";
import { getPlayerMarker } from "@/domain/map/playerMarker";
import type { WorldData } from "@/domain/world/worldData";

export interface Search {
  filter: PointFilter;
  /** The results so far, which "Next nearest" skips. */
  resultIds: readonly string[];
}

/** What the panel at the bottom of the map shows. */
export type MapSelection =
  | { status: "none" }
  | { status: "tapped" | "linked"; pointId: string }
  | { status: "found"; pointId: string; search: Search }
  | { status: "needsPosition" | "noMatch"; search: Search };

export const NO_SELECTION: MapSelection = { status: "none" };

export function selectNextResult(mapData: MapData, data: WorldData, search: Search): MapSelection {
  const player = getPlayerMarker(data);
  if (!player) return { status: "needsPosition", search };
  const point = findNearestPoint(mapData, data, player, search.filter, search.resultIds);
  if (!point) return { status: "noMatch", search };
  return { status: "found", pointId: point.id, search: { ...search, resultIds: [...search.resultIds, point.id] } };
}

export function selectFocus(mapData: MapData, data: WorldData, focus: MapFocus | undefined): MapSelection {
  if (!focus) return NO_SELECTION;
  if ("pointId" in focus) return { status: "linked", pointId: focus.pointId };
  const filter: PointFilter = {
    types: ["node", "wellCore"],
    resourceId: focus.nearestResourceId,
    isUnclaimedOnly: true,
  };
  return selectNextResult(mapData, data, { filter, resultIds: [] });
}

/** Resumes a search that waited for a position. An earlier result stays, and "Next nearest" restarts from here. */
export function selectAfterPlayerMove(mapData: MapData, data: WorldData, selection: MapSelection): MapSelection {
  if (selection.status === "needsPosition") return selectNextResult(mapData, data, selection.search);
  if (selection.status !== "found") return selection;
  return { ...selection, search: { ...selection.search, resultIds: [selection.pointId] } };
}
