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
const MIN_OPENING_STEP_COUNT = 6;

/** The centre of the last step, which makes the product. */
function getProductPoint({ steps }: NetworkScene): Point {
  const lastStep = steps.at(-1);
  return lastStep ? getRectCentre(lastStep.card) : { x: 0, y: 0 };
}

function countVisibleSteps({ steps }: NetworkScene, camera: Camera, { viewport }: CameraBounds): number {
  const visibleRect = getVisibleRect(camera, viewport);
  return steps.filter(({ card }) => doRectanglesIntersect(card, visibleRect)).length;
}

/** Shows the whole network, unless that is too small to read and several steps fit around the product. */
export function getOpeningCamera(scene: NetworkScene, bounds: CameraBounds): Camera {
  const fitted = fitCamera({ x: 0, y: 0, ...bounds.content }, bounds.insets, bounds, MAX_FIT_SCALE);
  if (fitted.scale >= MIN_READABLE_SCALE) return fitted;
  const atProduct = centreCamera(getProductPoint(scene), READING_SCALE, bounds.insets, bounds);
  return countVisibleSteps(scene, atProduct, bounds) >= MIN_OPENING_STEP_COUNT ? atProduct : fitted;
}
