import { LAND_BOUNDS, MAP_BOUNDS, type Point2D, type Rectangle } from "@/domain/map/mapBounds";
import { MAX_MAP_SCALE } from "@/domain/map/tiles";
import {
  centreCamera,
  fitCamera,
  getFitScale,
  getRectCentre,
  getViewportCentre,
  toContentPoint,
  ZERO_INSETS,
  type Camera,
  type CameraBounds,
  type Insets,
  type Size,
} from "@/ui/PanZoom/camera";

// PanZoom's content coordinates are metres from the north-west corner of the map, so its scale is dp per metre.

/** A camera that does not depend on the size of the viewport. */
export interface MapView {
  centre: Point2D;
  scale: number;
}

/** "cover" fills the viewport with land. */
export type InitialMapView = MapView | { fit: readonly Point2D[] } | "cover";

/** Every kind of marker is a badge at this scale. */
export const DETAIL_SCALE = 0.6;

/** Nodes are badges at this scale. */
export const NODE_SCALE = 0.28;
const FIT_MARGIN = 34;
const SCALE_BAR_MARGIN = 50;
/** Also clears the buttons in the corners of the map. */
const COMPANION_MARGIN = 80;
const MIN_SCALE_FRACTION = 0.72;

export function toContent<Shape extends Point2D>(world: Shape): Shape {
  return { ...world, x: world.x - MAP_BOUNDS.x, y: world.y - MAP_BOUNDS.y };
}

export function toWorld<Shape extends Point2D>(content: Shape): Shape {
  return { ...content, x: content.x + MAP_BOUNDS.x, y: content.y + MAP_BOUNDS.y };
}

/** Any point can reach the centre of the viewport, so none stays hidden behind a card. */
export function getCameraLimits(viewport: Size): Pick<CameraBounds, "insets" | "minScale" | "maxScale"> {
  const horizontal = viewport.width / 2;
  const vertical = viewport.height / 2;
  return {
    insets: { top: vertical, right: horizontal, bottom: vertical, left: horizontal },
    minScale: MIN_SCALE_FRACTION * getFitScale(LAND_BOUNDS, viewport, ZERO_INSETS),
    maxScale: MAX_MAP_SCALE,
  };
}

export function getContentBounds(points: readonly Point2D[]): Rectangle {
  const xs = points.map(({ x }) => x);
  const ys = points.map(({ y }) => y);
  const x = Math.min(...xs);
  const y = Math.min(...ys);
  return toContent({ x, y, width: Math.max(...xs) - x, height: Math.max(...ys) - y });
}

/** Leaves room for the markers at the edge of a fitted rectangle. */
export function addFitMargin({ top, right, bottom, left }: Insets, margin = FIT_MARGIN): Insets {
  return {
    top: top + margin,
    right: right + margin,
    bottom: bottom + Math.max(margin, SCALE_BAR_MARGIN),
    left: left + margin,
  };
}

/** The scale that shows `companion` when `centre` is centred, within the range where markers are readable. */
export function getCompanionScale(centre: Point2D, companion: Point2D, viewport: Size, insets: Insets): number {
  const size = { width: 2 * Math.abs(companion.x - centre.x), height: 2 * Math.abs(companion.y - centre.y) };
  return Math.min(
    DETAIL_SCALE,
    Math.max(NODE_SCALE, getFitScale(size, viewport, addFitMargin(insets, COMPANION_MARGIN))),
  );
}

/** Shows all the land when `view` is null or has no points to fit. */
export function createInitialCamera(view: InitialMapView | null, viewport: Size, insets: Insets): Camera {
  const bounds = { viewport, content: MAP_BOUNDS, ...getCameraLimits(viewport) };
  if (view === "cover") {
    const scale = Math.max(viewport.width / LAND_BOUNDS.width, viewport.height / LAND_BOUNDS.height);
    return centreCamera(toContent(getRectCentre(LAND_BOUNDS)), scale, ZERO_INSETS, bounds);
  }
  if (view && "centre" in view) return centreCamera(toContent(view.centre), view.scale, ZERO_INSETS, bounds);
  if (view?.fit.length) return fitCamera(getContentBounds(view.fit), addFitMargin(insets), bounds, DETAIL_SCALE);
  return fitCamera(toContent(LAND_BOUNDS), insets, bounds);
}

export function getMapView(camera: Camera, viewport: Size): MapView {
  return { centre: toWorld(toContentPoint(camera, getViewportCentre(viewport))), scale: camera.scale };
}
