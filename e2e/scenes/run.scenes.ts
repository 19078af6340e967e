import { waitForMap } from "@/e2e/support/map";
import { tapControl } from "@/e2e/support/preview";
import { defineScene } from "@/e2e/support/scene";
import { holdLoadingStates } from "@/e2e/support/transientStates";

const DOUBLE_PRESS_MS = 500;

defineScene("collecting run", { world: "mid", tab: "map" }, async (page, capture) => {
  await tapControl(page, "Collecting run");
  await page.getByRole("button", { name: /^10 stops/ }).waitFor();
  await waitForMap(page);
  await capture("run-setup");
  await tapControl(page, /^Slugs/, "checkbox");
  await tapControl(page, /^Spheres/, "checkbox");
  await tapControl(page, /^Somersloops/, "checkbox");
  await tapControl(page, "5", "radio");
  await page.getByRole("button", { name: /^5 stops/ }).waitFor();
  await tapControl(page, "Start run");
  await waitForMap(page);
  await capture("run");
  await tapControl(page, "Packing list");
  await capture("run-packing-list");
  await tapControl(page, "Close");
  await tapControl(page, "Skip");
  await tapControl(page, /^4 stops/);
  await capture("run-stops");
  await tapControl(page, "Close");
  for (const stopNumber of [2, 3, 4, 5]) {
    await page.getByText(`Stop ${stopNumber} of 5`).waitFor();
    await tapControl(page, "Collected, next");
    await page.waitForTimeout(DOUBLE_PRESS_MS);
  }
  await waitForMap(page);
  await capture("run-finished");
});

defineScene("collecting run without a position", { tab: "map" }, async (page, capture) => {
  await tapControl(page, "Collecting run");
  await waitForMap(page);
  await capture("run-no-position");
});

defineScene("collecting run while it is planned", { world: "mid", tab: "map" }, async (page, capture) => {
  await waitForMap(page);
  await holdLoadingStates(page);
  await tapControl(page, "Collecting run");
  await page.getByText("Planning the route").waitFor();
  await capture("run-planning");
});
