import { startPlan } from "@/e2e/support/editor";
import { openFindSite } from "@/e2e/support/planActions";
import { waitForMap } from "@/e2e/support/map";
import { tapControl } from "@/e2e/support/preview";
import { defineScene } from "@/e2e/support/scene";

defineScene("find a site", { world: "late" }, async (page, capture) => {
  await openFindSite(page, /^Plutonium plant/);
  await page.getByRole("radio").nth(2).waitFor();
  await waitForMap(page);
  await capture("sites");
  await tapControl(page, /^Claim \d+ nodes?$/);
  await capture("sites-claimed");
  await tapControl(page, "Done");
  await tapControl(page, "Back");
  await openFindSite(page, /^Turbo motor megafactory/);
  await page.getByText("Not enough free nodes").waitFor();
  await capture("sites-shortage");
});

defineScene("find a site for a plan that uses the claims", { world: "mid" }, async (page, capture) => {
  await startPlan(page, "Wire");
  await tapControl(page, "As much as I can");
  await tapControl(page, "My nodes", "radio");
  await tapControl(page, "Done");
  await tapControl(page, "More actions");
  await tapControl(page, "Find a site");
  await page.getByText("This plan has its nodes").waitFor();
  await capture("sites-uses-claims");
});
