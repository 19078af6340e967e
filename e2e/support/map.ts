import type { Page } from "@playwright/test";
import type { MapView } from "@/components/map/mapCamera";
import type { SampleName } from "@/dev/sampleWorlds";
import type { Point2D } from "@/domain/map/mapBounds";
import { expect, openPreview, tapControl } from "./preview";

/** Reads the camera that the app remembers; null until the map has been laid out. */
export function readMapView(page: Page) {
  return page.evaluate(
    () => (JSON.parse(localStorage.getItem("preferences") ?? "{}") as { mapView?: MapView }).mapView ?? null,
  );
}

/** Opens the Map tab with `view` as its remembered camera. */
export async function openMap(page: Page, world: SampleName, view?: MapView) {
  await page.addInitScript((mapView) => {
    if (!localStorage.getItem("preferences")) localStorage.setItem("preferences", JSON.stringify({ mapView }));
  }, view);
  await openPreview(page, world, "map");
  await waitForMap(page);
}

export async function waitForMap(page: Page) {
  await expect(page.getByRole("img", { name: /^World map, centred on/ })).toBeVisible();
  await page.waitForFunction(() => [...document.images].every((image) => image.complete));
  // Markers and names follow the tiles in a background render.
  await page.evaluate(() => new Promise((resolve) => requestIdleCallback(resolve)));
}

export async function getScreenPoint(page: Page, { x, y }: Point2D) {
  const { centre, scale } = (await readMapView(page))!;
  const box = (await page.getByTestId("map").last().boundingBox())!;
  return { x: box.x + box.width / 2 + (x - centre.x) * scale, y: box.y + box.height / 2 + (y - centre.y) * scale };
}

export async function findNearestPureIron(page: Page) {
  await tapControl(page, "Find nearest");
  await tapControl(page, "Iron Ore", "radio");
  await tapControl(page, "Pure", "radio");
  await tapControl(page, "Find");
}
