import { buildWholePlan } from "@/e2e/support/planActions";
import { openTab, tapControl } from "@/e2e/support/preview";
import { defineScene } from "@/e2e/support/scene";
import { holdLoadingStates } from "@/e2e/support/transientStates";

defineScene("claimed nodes", { world: "mid" }, async (page, capture) => {
  await buildWholePlan(page, "Coal lake");
  await openTab(page, "map");
  await tapControl(page, /^Extraction/);
  await capture("claims");
  await page
    .getByRole("button", { name: /Miner Mk\.2/ })
    .first()
    .tap();
  await capture("claims-sheet");
  await tapControl(page, "Mk.3", "radio");
  await page.getByLabel("Clock speed in percent").fill("250");
  await capture("claims-sheet-warning");
  await tapControl(page, "Close");
  await tapControl(page, "Back");
  await holdLoadingStates(page);
  await tapControl(page, /^Extraction/);
  await capture("claims-loading");
});

defineScene("no claimed nodes", { tab: "map" }, async (page, capture) => {
  await tapControl(page, /^Extraction/);
  await capture("claims-empty");
});

defineScene("many claimed nodes", { world: "late", tab: "map" }, async (page, capture) => {
  await tapControl(page, /^Extraction/);
  await capture("claims-many");
  await tapControl(page, "Crude Oil", "tab");
  await page
    .getByRole("button", { name: /^Crude Oil, / })
    .first()
    .tap({ trial: true });
  await capture("claims-filtered");
});
