import { tapControl } from "@/e2e/support/preview";
import { defineScene } from "@/e2e/support/scene";
import { openNetwork, tapNetworkText } from "@/e2e/support/network";

defineScene("small networks", { world: "mid" }, async (page, capture) => {
  await openNetwork(page, "Plate works");
  await capture("network-rate");
  await tapNetworkText(page, /× Assembler/);
  await tapControl(page, "Close");
  await capture("network-highlight");
  for (const [planName, sceneName] of [
    ["Oil coast", "network-pipes"],
    ["Coal lake", "network-power"],
    ["Smart Plating run", "network-batch"],
  ] as const) {
    await tapControl(page, "Back");
    await openNetwork(page, planName);
    await capture(sceneName);
  }
});

defineScene("large networks", { world: "late" }, async (page, capture) => {
  await openNetwork(page, "Project Assembly");
  await capture("network-large");
  await tapControl(page, "Fit to screen");
  for (const sceneName of ["network-large-overview", "network-large-zoomed"]) {
    await page.waitForTimeout(500);
    await tapControl(page, "Zoom in");
    await page.waitForTimeout(500);
    await tapControl(page, "Zoom in");
    await capture(sceneName);
  }
  await tapControl(page, "Back");
  await openNetwork(page, "Red Forest aluminum");
  await capture("network-loop");
  await tapControl(page, "Back");
  await openNetwork(page, "Turbo motor");
  await capture("network-huge-figures");
});
