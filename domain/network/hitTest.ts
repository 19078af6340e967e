import { containsPoint, type Point2D, type Rectangle } from "@/domain/map/mapBounds";
import type { NetworkLayout } from "./layoutNetwork";

function getDistanceToRectangle(point: Point2D, { x, y, width, height }: Rectangle): number {
  return Math.hypot(Math.max(x - point.x, 0, point.x - x - width), Math.max(y - point.y, 0, point.y - y - height));
}

/** The step whose card is nearest to `point`, within `tolerance` layout units. */
export function findStepAt(layout: NetworkLayout, point: Point2D, tolerance: number): string | null {
  let nearestStepId: string | null = null;
  let nearestDistance = tolerance;
  for (const [stepId, card] of layout.cardsByStepId) {
    const distance = getDistanceToRectangle(point, card);
    if (distance > nearestDistance) continue;
    nearestStepId = stepId;
    nearestDistance = distance;
  }
  return nearestStepId;
}

export function findFlowAt(layout: NetworkLayout, point: Point2D): string | null {
  for (const [flowId, { label }] of layout.linksByFlowId) {
    if (containsPoint(label, point)) return flowId;
  }
  return null;
}
