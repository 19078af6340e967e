import { useDeferredValue, useImperativeHandle, useMemo, type ReactElement, type Ref } from "react";
import { useDerivedValue } from "react-native-reanimated";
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

const NO_POINTS: readonly MapPoint[] = [];

/** Everything that moves with the camera. `layoutRef` receives the drawn markers, for hit testing. */
export function MapContent(props: MapContentProps & { view: PanZoomView; layoutRef: Ref<MarkerLayout> }): ReactElement {
  const { view, layoutRef, selectedPoint, isPlayerHidden = false } = props;
  const { camera, viewport, liveCamera } = view;
  const player = useWorldData((data) => (isPlayerHidden ? null : getPlayerMarker(data)));
  // Styles that read only the scale are not recomputed during a pan.
  const liveScale = useDerivedValue(() => liveCamera.get().scale);

  // Markers are redrawn in a background render, so that the touch that changed them is answered first.
  const points = useDeferredValue(props.points, NO_POINTS);
  const highlightedPoints = useDeferredValue(props.highlightedPoints, NO_POINTS);
  const route = useDeferredValue(props.route);
  const marks = useDeferredValue(usePointMarks());
  const labelObstacle = useDeferredValue(player);
  const hasLabels = useDeferredValue(true, false);

  const frame = useMemo(() => getLayerFrame(view), [view]);
  const layout = useMemo(
    () => layOutMarkers(points, { rect: toWorld(frame.contentRect), scale: camera.scale }, highlightedPoints),
    [points, frame, camera.scale, highlightedPoints],
  );
  useImperativeHandle(layoutRef, () => layout, [layout]);

  return (
    <>
      <TileLayer tiles={selectTiles(camera.scale, toWorld(getVisibleRect(camera, viewport)), layout.frame.rect)} />
      <MarkerLayer {...{ frame, layout, marks, highlightedPoints, route, liveScale }} />
      {hasLabels && <LabelLayer layout={layout} player={labelObstacle} liveScale={liveScale} />}
      {player && <PlayerPin position={player} liveScale={liveScale} />}
      {selectedPoint && <SelectionPin point={selectedPoint} layout={layout} marks={marks} liveScale={liveScale} />}
    </>
  );
}
