import type { Page } from "@playwright/test";

export interface TouchPoint {
  x: number;
  y: number;
}

const MOVE_COUNT = 10;
const FRAME_MS = 16;

/** Moves each finger from its first point to its second, holds, and lifts all of them. */
async function performGesture(page: Page, fingers: [TouchPoint, TouchPoint][], holdMs: number, moveCount = MOVE_COUNT) {
  const devTools = await page.context().newCDPSession(page);
  const getTouchPoints = (fraction: number) =>
    fingers.map(([from, to], id) => ({
      id,
      x: from.x + (to.x - from.x) * fraction,
      y: from.y + (to.y - from.y) * fraction,
    }));
  await devTools.send("Input.dispatchTouchEvent", { type: "touchStart", touchPoints: getTouchPoints(0) });
  for (let moveIndex = 1; moveIndex <= moveCount; moveIndex++) {
    const touchPoints = getTouchPoints(moveIndex / moveCount);
    await devTools.send("Input.dispatchTouchEvent", { type: "touchMove", touchPoints });
    await page.waitForTimeout(FRAME_MS);
  }
  await page.waitForTimeout(holdMs);
  await devTools.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
  await devTools.detach();
}

export async function dragTouch(page: Page, from: TouchPoint, to: TouchPoint) {
  await performGesture(page, [[from, to]], 150);
}

export async function longPress(page: Page, point: TouchPoint) {
  await performGesture(page, [[point, point]], 1000, 0);
}

export async function pinchTouch(page: Page, { x, y }: TouchPoint, startRadius: number, endRadius: number) {
  const fingers = [-1, 1].map((side): [TouchPoint, TouchPoint] => [
    { x: x + side * startRadius, y },
    { x: x + side * endRadius, y },
  ]);
  await performGesture(page, fingers, 100);
}

/** Queues both taps at once, so that a slow machine cannot stretch the interval between them. */
export async function doubleTap(page: Page, point: TouchPoint) {
  const devTools = await page.context().newCDPSession(page);
  await Promise.all(
    (["touchStart", "touchEnd", "touchStart", "touchEnd"] as const).map((type) =>
      devTools.send("Input.dispatchTouchEvent", { type, touchPoints: type === "touchStart" ? [point] : [] }),
    ),
  );
  await devTools.detach();
}
