import { ISOLATED_SLUG, PLAYER_POSITION, PURE_IRON_NODE } from "@/test/mapPoints";
import { trackTopRange } from "./support/layoutShift";
import { findNearestPureIron, getScreenPoint, openMap, readMapView } from "./support/map";
import { expect, tapControl, test, waitUntilStable } from "./support/preview";
import { doubleTap, dragTouch, longPress, pinchTouch } from "./support/touch";

test("a double-tap collects a slug, and a second one unmarks it", async ({ page }) => {
  await openMap(page, "fresh", { centre: ISOLATED_SLUG, scale: 0.6 });
  await expect(page.getByText("0/1,242")).toBeVisible();

  await doubleTap(page, await getScreenPoint(page, ISOLATED_SLUG));
  await expect(page.getByText("1/1,242")).toBeVisible();

  await doubleTap(page, await getScreenPoint(page, ISOLATED_SLUG));
  await expect(page.getByText("0/1,242")).toBeVisible();
});

test("Find nearest asks for a long-press, then centres on the nearest pure iron node", async ({ page }) => {
  await openMap(page, "fresh", { centre: PLAYER_POSITION, scale: 0.6 });
  await findNearestPureIron(page);
  await expect(page.getByText("Long-press the map to set your position")).toBeVisible();

  await longPress(page, await getScreenPoint(page, PLAYER_POSITION));

  await expect(page.getByLabel(/^5\d\d m north-west$/)).toBeVisible();
  await expect.poll(async () => (await getScreenPoint(page, PURE_IRON_NODE)).x).toBeCloseTo(195);
});

test("the Extraction chip sums a tapped node and a found node", async ({ page }) => {
  await openMap(page, "fresh", { centre: PURE_IRON_NODE, scale: 0.8 });
  const { x, y } = await getScreenPoint(page, PURE_IRON_NODE);

  await page.touchscreen.tap(x, y);
  await tapControl(page, "Claim");
  await tapControl(page, "I'm here");
  await findNearestPureIron(page);
  await tapControl(page, "Claim");

  await expect(page.getByRole("button", { name: "Extraction 240/min" })).toBeVisible();
});

test("the buttons of a card keep their position when a claim makes the card taller", async ({ page }) => {
  await openMap(page, "fresh", { centre: PURE_IRON_NODE, scale: 0.8 });
  const { x, y } = await getScreenPoint(page, PURE_IRON_NODE);
  await page.touchscreen.tap(x, y);
  const button = page.getByRole("button", { name: "I'm here" });
  const { height } = await waitUntilStable(button);

  const readTopRange = await trackTopRange(button);
  await tapControl(page, "Claim");
  await page.getByRole("alert").waitFor();

  expect(await readTopRange()).toBeLessThan(height / 2);
});

test("a pinch zooms about the point between the fingers", async ({ page }) => {
  await openMap(page, "fresh", { centre: PLAYER_POSITION, scale: 0.2 });
  const focus = await getScreenPoint(page, PURE_IRON_NODE);

  await pinchTouch(page, focus, 20, 100);

  await expect.poll(async () => (await readMapView(page))?.scale).toBeGreaterThan(0.3);
  const { x, y } = await getScreenPoint(page, PURE_IRON_NODE);
  expect(Math.hypot(x - focus.x, y - focus.y)).toBeLessThan(10);
});

test("a drag pans the map", async ({ page }) => {
  await openMap(page, "fresh", { centre: PLAYER_POSITION, scale: 0.2 });

  await dragTouch(page, { x: 300, y: 400 }, { x: 100, y: 400 });

  await expect.poll(async () => (await readMapView(page))?.centre.x).toBeGreaterThan(700);
});
