import {
  useCallback,
  useDeferredValue,
  useEffect,
  useEffectEvent,
  useMemo,
  useState,
  type ReactElement,
  type RefObject,
} from "react";
import { usePreference, useStoredPreference } from "@/context/preferences";
import { useMapData, useWorldData } from "@/context/world";
import type { MapPoint } from "@/domain/game/types";
import { filterVisiblePoints, PLAYER_LAYER_ID, showLayers } from "@/domain/map/layers";
import type { Point2D } from "@/domain/map/mapBounds";
import { getPlayerMarker } from "@/domain/map/playerMarker";
import type { Insets } from "@/ui/PanZoom/camera";
import { NODE_SCALE, type InitialMapView, type MapView } from "./mapCamera";
import { MapCanvas, type MapCanvasHandle } from "./MapCanvas";
import { MAP_LAYERS_PREFERENCE, MAP_VIEW_PREFERENCE } from "./mapPreferences";
import type { MapSelectionState } from "./useMapSelection";
import { usePointMarks } from "./usePointMarks";
import { useSetPlayerMarker } from "./useSetPlayerMarker";

interface SelectionCanvasProps {
  canvasRef: RefObject<MapCanvasHandle | null>;
  state: MapSelectionState;
  insets: Insets;
  onCollectiblesDoubleTap: (points: readonly MapPoint[]) => void;
}

/** The canvas of the Map screen: it applies the layers, remembers the camera and follows the selection. */
export function SelectionCanvas({
  canvasRef,
  state,
  insets,
  onCollectiblesDoubleTap,
}: SelectionCanvasProps): ReactElement {
  const { selection, selectedPoint, selectPoint } = state;
  const mapData = useMapData();
  const setPlayerMarker = useSetPlayerMarker();
  const marks = usePointMarks();
  const player = useWorldData(getPlayerMarker);
  const storedLayers = useStoredPreference(MAP_LAYERS_PREFERENCE);
  // The layer sheet shows a toggle before the canvas renders.
  const layers = useDeferredValue(usePreference(MAP_LAYERS_PREFERENCE)[0]);
  const storedView = useStoredPreference(MAP_VIEW_PREFERENCE);
  const [initialView] = useState((): InitialMapView => {
    if (selectedPoint) return { fit: [selectedPoint] };
    return storedView.read() ?? (player ? { centre: player, scale: NODE_SCALE } : "cover");
  });
  const [isMeasured, setIsMeasured] = useState(false);

  const points = useMemo(() => filterVisiblePoints(mapData.points, marks, layers), [mapData, marks, layers]);
  const foundPoint = selection.status === "found" ? selectedPoint : null;
  const route = useMemo(() => (foundPoint && player ? [player, foundPoint] : undefined), [foundPoint, player]);

  // Runs again when the panel is measured, because its height moves the centre of the visible area.
  const showSelection = useEffectEvent(() => {
    if (!selectedPoint) return;
    if (selection.status === "tapped") canvasRef.current?.bringIntoView(selectedPoint);
    else canvasRef.current?.centreOn(selectedPoint, foundPoint && player);
  });
  useEffect(() => showSelection(), [selection, insets.bottom, insets.left, isMeasured]);

  const handleLongPress = useCallback(
    (position: Point2D) => {
      setPlayerMarker(position);
      const settings = storedLayers.read();
      if (settings.hiddenLayerIds.includes(PLAYER_LAYER_ID))
        storedLayers.write(showLayers(settings, [PLAYER_LAYER_ID]));
    },
    [setPlayerMarker, storedLayers],
  );

  const handleViewChange = useCallback(
    (view: MapView) => {
      setIsMeasured(true);
      storedView.write(view);
    },
    [storedView],
  );

  return (
    <MapCanvas
      ref={canvasRef}
      testID="map"
      points={points}
      selectedPoint={selectedPoint}
      route={route}
      isPlayerHidden={layers.hiddenLayerIds.includes(PLAYER_LAYER_ID)}
      insets={insets}
      initialView={initialView}
      onViewChange={handleViewChange}
      onPointPress={selectPoint}
      onCollectiblesDoubleTap={onCollectiblesDoubleTap}
      onLongPress={handleLongPress}
    />
  );
}
