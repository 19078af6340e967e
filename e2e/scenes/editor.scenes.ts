import type { Page } from "@playwright/test";
import { closeSheet, getField, getStep, openPlan, openStep, pickItem, startPlan } from "@/e2e/support/editor";
import { showNetwork } from "@/e2e/support/network";
import { openTab, tapControl } from "@/e2e/support/preview";
import { defineScene } from "@/e2e/support/scene";
import { holdLoadingStates } from "@/e2e/support/transientStates";

/** Starts on Progress and ends on Planner home. */
async function toggleAlternate(page: Page, name: string) {
  await tapControl(page, "Alternates", "tab");
  await tapControl(page, "Search alternates");
  await page.getByRole("searchbox").fill(name);
  await tapControl(page, name, "checkbox");
  await openTab(page, "planner");
}

defineScene("editor: new plan", { world: "tier1" }, async (page, capture) => {
  await tapControl(page, "New Plan");
  await capture("editor-empty");
  await pickItem(page, "Iron Plate");
  await getField(page, "Iron Plate per minute").fill("1,200");
  await capture("editor-ambiguous-rate");
  await getField(page, "Iron Plate per minute").fill("60");
  await tapControl(page, "Save");
  await capture("editor-name");
  await tapControl(page, "Cancel");
  await tapControl(page, "Change Iron Plate");
  await pickItem(page, "Computer");
  await capture("editor-locked");
  await tapControl(page, "Save");
  await getField(page, "Plan name").press("Enter");
  await page.getByText("Plan saved").waitFor();
  await tapControl(page, "Back");
  await capture("plans-needs-fix");
  await tapControl(page, "Options for Computer");
  await tapControl(page, "Build view");
  await capture("build-failure");
});

defineScene("editor: rate plan", { world: "mid" }, async (page, capture) => {
  await openPlan(page, "Plate works");
  await capture("editor-list");
  await tapControl(page, /^Objective/);
  await capture("editor-objective");
  await closeSheet(page);
  await openStep(page, "Iron Plate");
  await getField(page, "Clock speed in percent").fill("250");
  await capture("editor-step");
  await closeSheet(page);
  await openStep(page, "Iron Ore");
  await capture("editor-step-extraction");
  await closeSheet(page);
  await tapControl(page, "More actions");
  await capture("editor-actions");
});

defineScene("editor: Recipe compare and network", { world: "mid" }, async (page, capture) => {
  await startPlan(page, "Reinforced Iron Plate");
  await openStep(page, "Stitched Iron Plate");
  await tapControl(page, "Change recipe");
  await capture("editor-compare");
  await tapControl(page, "Use Reinforced Iron Plate");
  await capture("editor-pinned");
  await showNetwork(page);
  await capture("editor-network");
});

defineScene("editor: surplus, supply and maximum", { world: "mid" }, async (page, capture) => {
  await startPlan(page, "Plastic");
  await capture("editor-surplus-list");
  await tapControl(page, /^Show totals/);
  await capture("editor-summary");
  await tapControl(page, /Heavy Oil Residue$/);
  await capture("editor-surplus");
  await tapControl(page, "Residual Fuel");
  await tapControl(page, "As much as I can");
  await tapControl(page, "My inputs", "radio");
  await getField(page, "Crude Oil available").fill("300");
  await capture("editor-maximize");
  await tapControl(page, "My nodes", "radio");
  await capture("editor-maximize-claims");
  await tapControl(page, "My inputs", "radio");
  await tapControl(page, "Done");
  await capture("editor-maximized");
  await tapControl(page, "I already have");
  await tapControl(page, "Add an item");
  await pickItem(page, "Heavy Oil Residue");
  await tapControl(page, "Up to a limit", "radio");
  await capture("editor-supply");
});

defineScene("editor: loop", { world: "mid" }, async (page, capture) => {
  await startPlan(page, "Fuel");
  await openStep(page, "Fuel");
  await tapControl(page, "Change recipe");
  await tapControl(page, "Use Unpackage Fuel");
  await capture("editor-loop");
});

defineScene("editor: Recipe compare while it solves", { world: "mid" }, async (page, capture) => {
  await openPlan(page, "Plate works");
  await openStep(page, "Stitched Iron Plate");
  await holdLoadingStates(page);
  await tapControl(page, "Change recipe");
  await capture("editor-compare-loading");
});

defineScene("editor: improvement", { world: "mid", tab: "progress" }, async (page, capture) => {
  await toggleAlternate(page, "Iron Alloy Ingot");
  await openPlan(page, "Plate works");
  await page.getByText(/^Save \d+%/).waitFor();
  await capture("editor-improvement");
});

defineScene("editor: batch", { world: "mid" }, async (page, capture) => {
  await openPlan(page, "Smart Plating run");
  await capture("editor-batch");
  await tapControl(page, "Finish in…");
  await getField(page, "Finish in").fill("0.25");
  await capture("editor-finish-time");
  await tapControl(page, "Set machine counts");
  await openStep(page, "Smart Plating");
  await capture("editor-step-batch");
});

defineScene("editor: power", { world: "late" }, async (page, capture) => {
  await openPlan(page, "Plutonium plant");
  await capture("editor-power");
  await tapControl(page, "Use the spare Plutonium Waste");
  await capture("editor-waste");
  await closeSheet(page);
  await tapControl(page, /^Change Nuclear/);
  await capture("editor-generators");
  await tapControl(page, "Coal", "radio");
  await openStep(page, "Power from Coal");
  await capture("editor-step-generator");
});

defineScene("editor: large figures", { world: "late" }, async (page, capture) => {
  await openPlan(page, "Turbo motor");
  await capture("editor-large-figures");
  await tapControl(page, "Back");
  await openPlan(page, "Project Assembly");
  await capture("editor-many-targets");
  await tapControl(page, "Add target");
  await capture("editor-target-picker");
  await pickItem(page, "Battery");
  await tapControl(page, "Show fewer");
  await capture("editor-collapsed-targets");
});

defineScene("editor: fuel gathered by hand", { world: "fresh" }, async (page, capture) => {
  await tapControl(page, "New Plan");
  await tapControl(page, "Power", "radio");
  await tapControl(page, /^Change Biomass/);
  await capture("editor-generators-locked");
  await tapControl(page, "Wood", "radio");
  // The Biomass plan also has a Wood step, whose cell the list is about to recycle.
  await getStep(page, "Power from Wood").waitFor();
  await openStep(page, "Wood");
  await capture("editor-step-hand-gathered");
});

defineScene("editor: batch with locked parts", { world: "mid", tab: "progress" }, async (page, capture) => {
  await tapControl(page, "Space Elevator", "tab");
  await tapControl(page, "Plan this: Main Body");
  await page.getByText(/^No unlocked recipe for/).scrollIntoViewIfNeeded();
  await capture("editor-batch-locked");
});

defineScene("editor: substituted recipe", { world: "mid", tab: "progress" }, async (page, capture) => {
  await toggleAlternate(page, "Stitched Iron Plate");
  await openPlan(page, "Plate works");
  await page.getByText("Stitched Iron Plate is locked").waitFor();
  await capture("editor-substitution");
  await tapControl(page, "Build");
  await capture("build-notice");
});
