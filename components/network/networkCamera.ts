import {
  centreCamera,
  fitCamera,
  getRectCentre,
  type Camera,
  type CameraBounds,
  type Point,
} from "@/ui/PanZoom/camera";
import { MIN_DETAIL_SCALE } from "./NetworkCanvas";
import type { NetworkScene } from "./networkScene";

export const MAX_SCALE = 2;
export const MAX_FIT_SCALE = 1.1;
export const READING_SCALE = 0.75;

/** The centre of the last step, which makes the product. */
function getProductPoint({ steps }: NetworkScene): Point {
  const lastStep = steps.at(-1);
  return lastStep ? getRectCentre(lastStep.card) : { x: 0, y: 0 };
}

/** Shows the whole network if it is readable at that size, and otherwise its product. */
export function getOpeningCamera(scene: NetworkScene, bounds: CameraBounds): Camera {
  const fitted = fitCamera({ x: 0, y: 0, ...bounds.content }, bounds.insets, bounds, MAX_FIT_SCALE);
  return fitted.scale >= MIN_DETAIL_SCALE
    ? fitted
    : centreCamera(getProductPoint(scene), READING_SCALE, bounds.insets, bounds);
}
