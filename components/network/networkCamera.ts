import { doRectanglesIntersect } from "@/domain/map/mapBounds";
import {
  centreCamera,
  fitCamera,
  getRectCentre,
  getVisibleRect,
  type Camera,
  type CameraBounds,
  type Point,
} from "@/ui/PanZoom/camera";
import type { NetworkScene } from "./networkScene";

export const MAX_SCALE = 2;
export const MAX_FIT_SCALE = 1.1;
export const READING_SCALE = 0.75;

const MIN_READABLE_SCALE = 0.6;
/** The overview has room for nearly every name at this scale. */
const NAMED_OVERVIEW_SCALE = 0.22;
/** With fewer of the steps in view, the overview says more than their cards. */
const MIN_OPENING_STEP_FRACTION = 0.25;

/** The centre of the last step, which makes the product. */
function getProductPoint({ steps }: NetworkScene): Point {
  const lastStep = steps.at(-1);
  return lastStep ? getRectCentre(lastStep.card) : { x: 0, y: 0 };
}

/** Centres the product. A network that is shorter than the viewport is centred vertically as a whole. */
function getProductCamera(scene: NetworkScene, scale: number, bounds: CameraBounds): Camera {
  const { content, insets, viewport } = bounds;
  const { x, y } = getProductPoint(scene);
  const fitsVertically = content.height * scale <= viewport.height - insets.top - insets.bottom;
  return centreCamera({ x, y: fitsVertically ? content.height / 2 : y }, scale, insets, bounds);
}

function countVisibleSteps({ steps }: NetworkScene, camera: Camera, { viewport }: CameraBounds): number {
  const visibleRect = getVisibleRect(camera, viewport);
  return steps.filter(({ card }) => doRectanglesIntersect(card, visibleRect)).length;
}

/** The whole network if it is readable; else the cards around the product if enough fit; else a named overview. */
export function getOpeningCamera(scene: NetworkScene, bounds: CameraBounds): Camera {
  const fitted = fitCamera({ x: 0, y: 0, ...bounds.content }, bounds.insets, bounds, MAX_FIT_SCALE);
  if (fitted.scale >= MIN_READABLE_SCALE) return fitted;
  const minStepCount = MIN_OPENING_STEP_FRACTION * scene.steps.length;
  const readable = [READING_SCALE, MIN_READABLE_SCALE]
    .map((scale) => getProductCamera(scene, scale, bounds))
    .find((camera) => countVisibleSteps(scene, camera, bounds) >= minStepCount);
  if (readable) return readable;
  return fitted.scale >= NAMED_OVERVIEW_SCALE ? fitted : getProductCamera(scene, NAMED_OVERVIEW_SCALE, bounds);
}
