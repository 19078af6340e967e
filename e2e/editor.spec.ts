import type { Page } from "@playwright/test";
import { getField, getStep, openStep, pickItem, startPlan } from "./support/editor";
import { expect, openPreview, tapControl, test, waitUntilStable } from "./support/preview";
import { dragTouch } from "./support/touch";

async function startPlatePlan(page: Page) {
  await openPreview(page, "tier1");
  await startPlan(page, "Iron Plate");
  await getField(page, "Iron Plate per minute").fill("60");
}

test("plans 60 Iron Plate a minute as a list and as a network", async ({ page }) => {
  await startPlatePlan(page);

  await expect(getStep(page, "Iron Plate")).toContainText("3×");
  await expect(getStep(page, "Iron Ingot")).toContainText("Smelter");
  await expect(getStep(page, "Iron Ore")).toContainText("90/min");
  await expect(page.getByRole("button", { name: /^Show totals/ })).toContainText("31.5 MW");
  await tapControl(page, "Network", "tab");
  await expect(page.getByTestId("network")).toContainText("90/min · Mk.2");
});

test("dragging the clock slider to 250% re-solves the step", async ({ page }) => {
  await startPlatePlan(page);
  await openStep(page, "Iron Plate");
  const { x, y, width, height } = await waitUntilStable(page.getByRole("slider"));

  await dragTouch(page, { x: x + 0.4 * width, y: y + height / 2 }, { x: x + width + 10, y: y + height / 2 });

  await expect(page.getByLabel("2 (1.20) machines")).toBeVisible();
  await expect(page.getByLabel("16.12 MW", { exact: true })).toBeVisible();
  await expect(page.getByLabel("3 shards each")).toBeVisible();
});

test("Recipe compare disables locked alternates", async ({ page }) => {
  await startPlatePlan(page);
  await openStep(page, "Iron Plate");

  await tapControl(page, "Change recipe");

  await expect(page.getByRole("button", { name: "Coated Iron Plate, locked" })).toBeDisabled();
  await expect(page.getByRole("button", { name: "Use Iron Plate" })).toContainText("31.5 MW");
});

test("a batch of 100 shows crafts, minutes and leftovers", async ({ page }) => {
  await openPreview(page, "tier1");
  await startPlan(page, "Screws", "Batch");
  await expect(getStep(page, "Screws")).toContainText("2.5 min25 crafts");

  await getField(page, "Screws quantity").fill("101");

  await expect(getStep(page, "Screws")).toContainText("3 Screws left over");
});

test("4 coal generators get their fuel chain", async ({ page }) => {
  await openPreview(page, "mid");
  await tapControl(page, "New Plan");
  await tapControl(page, "Power", "radio");
  await tapControl(page, "Change Fuel-Powered Generator");
  await tapControl(page, "Coal", "radio");

  await getField(page, "Number of generators").fill("4");

  await expect(getStep(page, "Power from Coal")).toContainText("60/min Coal180 m³/min Water");
});

test("supplying an item removes the steps that make it", async ({ page }) => {
  await startPlatePlan(page);
  await tapControl(page, "I already have");
  await tapControl(page, "Add an item");
  await pickItem(page, "Iron Ingot");
  await tapControl(page, "Done");

  await expect(page.getByRole("button", { name: "Show totals: 12 MW, 3 machines" })).toBeVisible();
});

test("a maximised plan grows until its input runs out", async ({ page }) => {
  await startPlatePlan(page);
  await tapControl(page, "As much as I can");
  await tapControl(page, "My inputs", "radio");
  await getField(page, "Iron Ore available").fill("300");
  await tapControl(page, "Done");

  await expect(getStep(page, "Iron Plate")).toContainText("200/min Iron Plate");
});
