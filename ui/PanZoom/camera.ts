export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface Rect extends Point, Size {}

export interface Insets {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

/** Maps content to viewport coordinates: viewport = content × scale + (x, y). */
export interface Camera extends Point {
  scale: number;
}

export interface CameraBounds {
  viewport: Size;
  content: Size;
  /** How far each content edge can be dragged into the viewport. */
  insets: Insets;
  minScale: number;
  maxScale: number;
}

export const ZERO_INSETS: Insets = { top: 0, right: 0, bottom: 0, left: 0 };

function clampBetween(value: number, firstLimit: number, secondLimit: number): number {
  "worklet";
  return Math.min(Math.max(value, Math.min(firstLimit, secondLimit)), Math.max(firstLimit, secondLimit));
}

export function toViewportPoint(camera: Camera, point: Point): Point {
  "worklet";
  return { x: point.x * camera.scale + camera.x, y: point.y * camera.scale + camera.y };
}

export function toContentPoint(camera: Camera, point: Point): Point {
  "worklet";
  return { x: (point.x - camera.x) / camera.scale, y: (point.y - camera.y) / camera.scale };
}

/** The content rectangle that the viewport shows, grown by `overscan` viewport units on every side. */
export function getVisibleRect(camera: Camera, viewport: Size, overscan = 0): Rect {
  return {
    ...toContentPoint(camera, { x: -overscan, y: -overscan }),
    width: (viewport.width + 2 * overscan) / camera.scale,
    height: (viewport.height + 2 * overscan) / camera.scale,
  };
}

/** Keeps the viewport covered on an axis where the content is larger, and the content inside it otherwise. */
export function clampTranslation({ x, y, scale }: Camera, { viewport, content, insets }: CameraBounds): Camera {
  "worklet";
  return {
    x: clampBetween(x, insets.left, viewport.width - insets.right - content.width * scale),
    y: clampBetween(y, insets.top, viewport.height - insets.bottom - content.height * scale),
    scale,
  };
}

/** Multiplies the scale by `factor`, keeping the content under the viewport point `focus` in place. */
export function zoomCamera(camera: Camera, factor: number, focus: Point, bounds: CameraBounds): Camera {
  "worklet";
  const scale = clampBetween(camera.scale * factor, bounds.minScale, bounds.maxScale);
  const ratio = scale / camera.scale;
  const x = focus.x - (focus.x - camera.x) * ratio;
  const y = focus.y - (focus.y - camera.y) * ratio;
  return clampTranslation({ x, y, scale }, bounds);
}

export function getViewportCentre(viewport: Size, insets = ZERO_INSETS): Point {
  return {
    x: (insets.left + viewport.width - insets.right) / 2,
    y: (insets.top + viewport.height - insets.bottom) / 2,
  };
}

export function getRectCentre(rect: Rect): Point {
  return { x: rect.x + rect.width / 2, y: rect.y + rect.height / 2 };
}

/** The largest scale at which `size` fits between the insets; infinite for an empty `size`. */
export function getFitScale(size: Size, viewport: Size, insets: Insets): number {
  const availableWidth = Math.max(1, viewport.width - insets.left - insets.right);
  const availableHeight = Math.max(1, viewport.height - insets.top - insets.bottom);
  return Math.min(availableWidth / size.width, availableHeight / size.height);
}

/** Centres the content point `point` between `insets`, as far as `bounds` allow. */
export function centreCamera(point: Point, requestedScale: number, insets: Insets, bounds: CameraBounds): Camera {
  const scale = clampBetween(requestedScale, bounds.minScale, bounds.maxScale);
  const centre = getViewportCentre(bounds.viewport, insets);
  return clampTranslation({ x: centre.x - point.x * scale, y: centre.y - point.y * scale, scale }, bounds);
}

export function fitCamera(rect: Rect, insets: Insets, bounds: CameraBounds, maxScale = Infinity): Camera {
  const scale = Math.min(maxScale, getFitScale(rect, bounds.viewport, insets));
  return centreCamera(getRectCentre(rect), scale, insets, bounds);
}
