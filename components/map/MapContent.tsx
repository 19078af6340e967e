import { useImperativeHandle, useMemo, type ReactElement, type Ref } from "react";
import { useWorldData } from "@/context/world";
import type { MapPoint } from "@/domain/game/types";
import type { Point2D } from "@/domain/map/mapBounds";
import { layOutMarkers, type MarkerLayout } from "@/domain/map/markerLayout";
import { getPlayerMarker } from "@/domain/map/playerMarker";
import { selectTiles } from "@/domain/map/tiles";
import { getLayerFrame, type PanZoomView } from "@/ui/PanZoom";
import { getVisibleRect } from "@/ui/PanZoom/camera";
import { LabelLayer } from "./LabelLayer";
import { toWorld } from "./mapCamera";
import { PlayerPin, SelectionPin } from "./MapPins";
import { MarkerLayer } from "./MarkerLayer";
import { TileLayer } from "./TileLayer";
import { usePointMarks } from "./usePointMarks";

/** Memoise the arrays: a new one redraws every marker. */
export interface MapContentProps {
  points: readonly MapPoint[];
  /** Ringed, and drawn with their glyph at any zoom. They need not be in `points`. */
  highlightedPoints?: readonly MapPoint[];
  selectedPoint?: MapPoint | null;
  /** The vertices of a dashed line, in metres. */
  route?: readonly Point2D[];
  isPlayerHidden?: boolean;
}

/** Everything that moves with the camera. `layoutRef` receives the drawn markers, for hit testing. */
export function MapContent({
  view,
  layoutRef,
  points,
  highlightedPoints,
  selectedPoint,
  route,
  isPlayerHidden = false,
}: MapContentProps & { view: PanZoomView; layoutRef: Ref<MarkerLayout> }): ReactElement {
  const { camera, viewport, liveCamera } = view;
  const marks = usePointMarks();
  const player = useWorldData((data) => (isPlayerHidden ? null : getPlayerMarker(data)));

  const frame = useMemo(() => getLayerFrame(view), [view]);
  const layout = useMemo(
    () => layOutMarkers(points, { rect: toWorld(frame.contentRect), scale: camera.scale }, highlightedPoints),
    [points, frame, camera.scale, highlightedPoints],
  );
  useImperativeHandle(layoutRef, () => layout, [layout]);

  return (
    <>
      <TileLayer tiles={selectTiles(camera.scale, toWorld(getVisibleRect(camera, viewport)), layout.frame.rect)} />
      <MarkerLayer {...{ frame, layout, marks, highlightedPoints, route, liveCamera }} />
      <LabelLayer layout={layout} player={player} liveCamera={liveCamera} />
      {player && <PlayerPin position={player} liveCamera={liveCamera} />}
      {selectedPoint && <SelectionPin point={selectedPoint} layout={layout} marks={marks} liveCamera={liveCamera} />}
    </>
  );
}
