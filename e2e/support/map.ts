import type { Page } from "@playwright/test";
import type { MapView } from "@/components/map/mapCamera";
import type { SampleName } from "@/dev/sampleWorlds";
import type { Point2D } from "@/domain/map/mapBounds";
import { expect, openPreview, tapAndWaitForExit, tapControl } from "./preview";

const TILE_FADE_MS = 200;

/** Reads the camera that the app remembers; null until the map has been laid out. */
export function readMapView(page: Page) {
  return page.evaluate(
    () => (JSON.parse(localStorage.getItem("preferences") ?? "{}") as { mapView?: MapView }).mapView ?? null,
  );
}

/** Makes `view` the remembered camera from the next page load on, unless the app has remembered one. */
export async function rememberMapView(page: Page, view: MapView) {
  await page.addInitScript((mapView) => {
    const preferences = JSON.parse(localStorage.getItem("preferences") ?? "{}") as object;
    localStorage.setItem("preferences", JSON.stringify({ mapView, ...preferences }));
  }, view);
}

export async function openMap(page: Page, world: SampleName, view: MapView) {
  await rememberMapView(page, view);
  await openPreview(page, world, "map");
  await waitForMap(page);
}

/** Returns at once on a screen without a map. */
export async function waitForMapTiles(page: Page) {
  if ((await page.getByRole("img", { name: /^World map/, includeHidden: true }).count()) === 0) return;
  await page.waitForFunction(() => {
    // A lazy image never loads while its screen is covered or its tile is clipped.
    for (const image of document.images) image.loading = "eager";
    return [...document.images].every((image) => image.complete);
  });
  await page.waitForTimeout(TILE_FADE_MS);
}

export async function waitForMap(page: Page) {
  await expect(page.getByRole("img", { name: /^World map, centred on/ })).toBeVisible();
  await waitForMapTiles(page);
  // Markers and names follow the tiles in a background render.
  await page.evaluate(() => new Promise((resolve) => requestIdleCallback(resolve, { timeout: 3000 })));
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
  await tapAndWaitForExit(page, "Find");
}
