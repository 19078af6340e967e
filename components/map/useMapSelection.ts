import { useCallback, useEffect, useState } from "react";
import type { MapFocus } from "@/context/navigation";
import { useStoredPreference } from "@/context/preferences";
import { useMapData, useWorldData, useWorldStore } from "@/context/world";
import type { MapPoint } from "@/domain/game/types";
import { revealPoint } from "@/domain/map/layers";
import type { PointFilter } from "@/domain/map/nearestSearch";
import { getPlayerMarker } from "@/domain/map/playerMarker";
import { MAP_LAYERS_PREFERENCE } from "./mapPreferences";
import { NO_SELECTION, selectAfterPlayerMove, selectFocus, selectNextResult, type MapSelection } from "./mapSelection";

export interface MapSelectionState {
  selection: MapSelection;
  selectedPoint: MapPoint | null;
  selectPoint: (point: MapPoint | null) => void;
  findNearest: (filter: PointFilter, skippedIds?: readonly string[]) => void;
}

export function useMapSelection(focus: MapFocus | undefined): MapSelectionState {
  const mapData = useMapData();
  const worldStore = useWorldStore();
  const layers = useStoredPreference(MAP_LAYERS_PREFERENCE);
  const [selection, setSelection] = useState(() => selectFocus(mapData, worldStore.getState().data, focus));
  const selectedPoint = "pointId" in selection ? (mapData.pointsById.get(selection.pointId) ?? null) : null;

  const player = useWorldData(getPlayerMarker);
  const [previousPlayer, setPreviousPlayer] = useState(player);
  if (player !== previousPlayer) {
    setPreviousPlayer(player);
    setSelection(selectAfterPlayerMove(mapData, worldStore.getState().data, selection));
  }

  const foundPoint = selection.status === "found" ? selectedPoint : null;
  useEffect(() => {
    if (foundPoint) layers.write(revealPoint(layers.read(), foundPoint, worldStore.getState().data));
  }, [foundPoint, layers, worldStore]);

  const selectPoint = useCallback(
    (point: MapPoint | null) => setSelection(point ? { status: "tapped", pointId: point.id } : NO_SELECTION),
    [],
  );

  const findNearest = useCallback(
    (filter: PointFilter, resultIds: readonly string[] = []) =>
      setSelection(selectNextResult(mapData, worldStore.getState().data, { filter, resultIds })),
    [mapData, worldStore],
  );

  return { selection, selectedPoint, selectPoint, findNearest };
}
