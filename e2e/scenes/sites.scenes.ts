import { openPlan, pickItem, startPlan } from "@/e2e/support/editor";
import { openFindSite } from "@/e2e/support/planActions";
import { waitForMap } from "@/e2e/support/map";
import { openTab, tapControl } from "@/e2e/support/preview";
import { defineScene } from "@/e2e/support/scene";
import { holdLoadingStates, holdToasts } from "@/e2e/support/transientStates";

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

defineScene("find a site while it searches", { world: "mid" }, async (page, capture) => {
  await openPlan(page, "Coal lake");
  await tapControl(page, "More actions");
  await holdLoadingStates(page);
  await tapControl(page, "Find a site");
  await page.getByText("Looking for sites").waitFor();
  await capture("sites-loading");
});

defineScene("find a site for a plan without raw resources", {}, async (page, capture) => {
  await startPlan(page, "Biomass");
  await tapControl(page, "More actions");
  await tapControl(page, "Find a site");
  await page.getByText("No nodes needed").waitFor();
  await capture("sites-no-demand");
});

defineScene("find a site for a plan that loses its recipe", { tab: "progress" }, async (page, capture) => {
  await holdToasts(page);
  await tapControl(page, "I'm at tier…");
  await tapControl(page, "I'm at tier 2", "radio");
  await openTab(page, "planner");
  // The toast can cover the button.
  await page.getByRole("button", { name: "New Plan" }).press("Enter");
  await pickItem(page, "Rotor");
  await tapControl(page, "More actions");
  await tapControl(page, "Find a site");
  await waitForMap(page);
  await capture("sites-no-position");
  await tapControl(page, "Undo");
  await page.getByText("No unlocked recipe for Rotor").last().waitFor();
  await capture("sites-unsolved");
});
