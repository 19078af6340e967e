import type { Page } from "@playwright/test";
import type { MapPoint } from "@/domain/game/types";
import { loadBundledMap } from "@/domain/game/bundledData";
import { getDistance } from "@/domain/map/geometry";
import { MAX_MAP_SCALE } from "@/domain/map/tiles";
import { findNearestPureIron, getScreenPoint, readMapView, waitForMap } from "@/e2e/support/map";
import { expect, tapControl } from "@/e2e/support/preview";
import { defineScene } from "@/e2e/support/scene";
import { doubleTap } from "@/e2e/support/touch";

const CAMERA_MOVE_MS = 500;

async function zoomMap(page: Page, direction: "in" | "out") {
  const { scale } = (await readMapView(page))!;
  await tapControl(page, `Zoom ${direction}`);
  await expect.poll(async () => (await readMapView(page))?.scale).not.toBe(scale);
  await waitForMap(page);
}

defineScene("map zoom levels", { tab: "map" }, async (page, capture) => {
  await waitForMap(page);
  await capture("map-first-view");
  await zoomMap(page, "out");
  await capture("map-whole");
  await zoomMap(page, "in");
  for (const zoomLevel of [1, 2, 3]) {
    await zoomMap(page, "in");
    await capture(`map-zoom-${zoomLevel}`);
  }
  await findNearestPureIron(page);
  await capture("map-needs-position");
});

defineScene("map search and cards", { world: "mid", tab: "map" }, async (page, capture) => {
  await waitForMap(page);
  await capture("map-at-player");
  await tapControl(page, "Find nearest");
  await capture("map-search");
  await tapControl(page, "Close");
  await findNearestPureIron(page);
  await page.waitForTimeout(CAMERA_MOVE_MS);
  await waitForMap(page);
  await capture("map-nearest-node");
  await tapControl(page, "Claim");
  await capture("map-claimed-node");
});

defineScene("map hunt", { world: "mid", tab: "map" }, async (page, capture) => {
  await waitForMap(page);
  await tapControl(page, /^Slugs: /);
  await tapControl(page, "Collected, next");
  await capture("map-slug-hunt");
  await tapControl(page, /^Crash sites: /);
  await capture("map-crash-site");
});

defineScene("map wells and no match", { world: "mid", tab: "map" }, async (page, capture) => {
  await waitForMap(page);
  await tapControl(page, "Find nearest");
  await tapControl(page, "Wells", "radio");
  await tapControl(page, "Find");
  await capture("map-well");
  while ((await readMapView(page))!.scale < MAX_MAP_SCALE) await zoomMap(page, "in");
  await capture("map-well-satellites");

  await tapControl(page, "Find nearest");
  await tapControl(page, "Nodes", "radio");
  await tapControl(page, "Uranium", "radio");
  await tapControl(page, "Pure", "radio");
  await tapControl(page, "Find");
  await capture("map-no-match");
});

defineScene("map layers", { world: "mid", tab: "map" }, async (page, capture) => {
  await waitForMap(page);
  await tapControl(page, "Layers");
  await capture("map-layers");
  await tapControl(page, "Show only Iron Ore");
  await page.getByRole("checkbox", { name: "My position" }).scrollIntoViewIfNeeded();
  await capture("map-layers-resources");
  await tapControl(page, "Done");
  await capture("map-one-layer");
});

defineScene("map chooser", { tab: "map" }, async (page, capture) => {
  await waitForMap(page);
  await zoomMap(page, "in");
  const { centre } = (await readMapView(page))!;
  const slugs = loadBundledMap().points.filter(({ type }) => type === "slug");
  const hasNeighbour = (slug: MapPoint) => slugs.some((other) => other !== slug && getDistance(slug, other) < 30);
  await doubleTap(
    page,
    await getScreenPoint(
      page,
      slugs.find((slug) => getDistance(slug, centre) < 600 && hasNeighbour(slug))!,
    ),
  );
  await expect(page.getByText("Which one?")).toBeVisible();
  await capture("map-chooser");
});
