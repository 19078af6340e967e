import type { Page } from "@playwright/test";
import { getScreenPoint, rememberMapView, waitForMap } from "@/e2e/support/map";
import { openTab, tapControl } from "@/e2e/support/preview";
import { defineTiming } from "@/e2e/support/timing";
import { doubleTap, dragTouch, longPress, pinchTouch } from "@/e2e/support/touch";
import { ISOLATED_SLUG } from "@/test/mapPoints";

function getControl(page: Page, name: string | RegExp, role: Parameters<Page["getByRole"]>[0] = "button") {
  return page.getByRole(role, { name, exact: true });
}

async function openMapTab(page: Page) {
  await openTab(page, "map");
  await waitForMap(page);
}

defineTiming("map", async (page, { timeTap }) => {
  await timeTap("map, first visit", getControl(page, "Map", "tab"), 3000);
  await timeTap("map, zoom out", getControl(page, "Zoom out"));
  await timeTap("map, zoom in", getControl(page, "Zoom in"));
  await timeTap("map, open the layers", getControl(page, "Layers"));
  await timeTap("map, hide a layer", getControl(page, /^Blue Power Slug/, "checkbox"));
  await tapControl(page, "Done");
  await timeTap("map, open Find nearest", getControl(page, "Find nearest"));
  await timeTap("map, change the search type", getControl(page, "Spheres", "radio"));
  await tapControl(page, /^Uncollected only/, "switch");
  await timeTap("map, find the nearest sphere", getControl(page, "Find"));
  await timeTap("map, toggle collected", getControl(page, /^(Collected|Unmark)$/));
  await timeTap("map, next nearest", getControl(page, "Next nearest"));
  await timeTap("map, search from a counter", getControl(page, /^Slugs: /));
  // Everything in the large world is collected, so the search has no result.
  if (await page.getByText("Nothing matches").isVisible()) return;
  await timeTap("map, collect a result and find the next", getControl(page, "Collected, next"));
});

defineTiming("map gestures", async (page, { timeAction }) => {
  await openMapTab(page);
  const centre = { x: 195, y: 400 };
  await timeAction("map, pan", () => dragTouch(page, centre, { x: 60, y: 250 }));
  await timeAction("map, pinch out to the whole map", () => pinchTouch(page, centre, 160, 30));
  await timeAction("map, pinch in", () => pinchTouch(page, centre, 30, 160));
  await timeAction("map, long-press", () => longPress(page, centre));
});

defineTiming("map taps", async (page, { timeAction }) => {
  await rememberMapView(page, { centre: ISOLATED_SLUG, scale: 0.6 });
  await page.reload();
  await openMapTab(page);
  const slug = await getScreenPoint(page, ISOLATED_SLUG);
  await timeAction("map, double-tap a slug", () => doubleTap(page, slug));
  await timeAction("map, tap a slug", () => page.touchscreen.tap(slug.x, slug.y));
});

defineTiming("claimed nodes", async (page, { timeTap }) => {
  await openMapTab(page);
  await timeTap("claimed nodes, open", getControl(page, /^Extraction/), 4000);
  await timeTap("claimed nodes, filter", getControl(page, "Coal", "tab"));
  await timeTap("claimed nodes, open a claim", getControl(page, /Miner Mk/).first());
  await timeTap("claimed nodes, change the miner", getControl(page, "Mk.1", "radio"));
});

defineTiming("collecting run", async (page, { timeTap }) => {
  await openMapTab(page);
  await timeTap("collecting run, open", getControl(page, "Collecting run"));
  // Everything in the large world is collected, so it has no route.
  if (await getControl(page, "Start run").isDisabled()) return;
  await timeTap("collecting run, plan 30 stops", getControl(page, "30", "radio"));
  await timeTap("collecting run, start", getControl(page, "Start run"));
  await timeTap("collecting run, collect a stop", getControl(page, "Collected, next"));
});

defineTiming("find a site", async (page, { timeTap }) => {
  await getControl(page, /^Plutonium plant/)
    .first()
    .tap();
  await tapControl(page, "More actions");
  await timeTap("find a site, open", getControl(page, "Find a site"), 3000);
  // Every node in the large world is claimed, so it has no site.
  if (await page.getByText("Not enough free nodes").isVisible()) return;
  await timeTap("find a site, choose another", page.getByRole("radio").last());
  await timeTap("find a site, claim", getControl(page, /^Claim \d+ nodes?$/));
});
