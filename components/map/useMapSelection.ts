import { dequal } from "dequal/lite";
import { startTransition, useCallback, useEffect, useState } from "react";
import type { MapFocus } from "@/context/navigation";
import { useStoredPreference } from "@/context/preferences";
import { useMapData, useWorldData, useWorldStore } from "@/context/world";
import type { MapPoint } from "@/domain/game/types";
import { revealPoint } from "@/domain/map/layers";
import type { PointFilter } from "@/domain/map/nearestSearch";
import { getPlayerMarker } from "@/domain/map/playerMarker";
import { MAP_LAYERS_PREFERENCE } from "./mapPreferences";
import { NO_SELECTION, selectFocus, selectSearchResult, type MapSelection } from "./mapSelection";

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

  // A search is repeated from each new position, so collecting a result leads to the next and an undo leads back.
  const player = useWorldData(getPlayerMarker);
  const [previousPlayer, setPreviousPlayer] = useState(player);
  if (player !== previousPlayer) {
    setPreviousPlayer(player);
    if ("search" in selection) setSelection(selectSearchResult(mapData, worldStore.getState().data, selection.search));
  }

  const foundPoint = selection.status === "found" ? selectedPoint : null;
  useEffect(() => {
    if (!foundPoint) return;
    const settings = revealPoint(layers.read(), foundPoint, worldStore.getState().data);
    if (!dequal(settings, layers.read())) layers.write(settings);
  }, [foundPoint, layers, worldStore]);

  // Mounting the panel takes several frames, and a transition lets touches interrupt that.
  const selectPoint = useCallback(
    (point: MapPoint | null) =>
      startTransition(() => setSelection(point ? { status: "tapped", pointId: point.id } : NO_SELECTION)),
    [],
  );

  const findNearest = useCallback(
    (filter: PointFilter, skippedIds: readonly string[] = []) =>
      startTransition(() =>
        setSelection(selectSearchResult(mapData, worldStore.getState().data, { filter, skippedIds })),
      ),
    [mapData, worldStore],
  );

  return { selection, selectedPoint, selectPoint, findNearest };
}
