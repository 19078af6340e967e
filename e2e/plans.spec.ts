import type { Page } from "@playwright/test";
import { expect, openPreview, tapControl, test } from "./support/preview";
import { dragTouch } from "./support/touch";

async function swipeCard(page: Page, name: RegExp) {
  const { x, y, width } = (await page.getByRole("button", { name }).boundingBox())!;
  await dragTouch(page, { x: x + width - 60, y: y + 60 }, { x: x + width - 280, y: y + 60 });
}

test("a fresh install has no plans", async ({ page }) => {
  await openPreview(page);

  await expect(page.getByText("No plans yet")).toBeVisible();
});

test("a swipe deletes a plan, and Undo brings it back", async ({ page }) => {
  await openPreview(page, "mid");
  await swipeCard(page, /^Coal lake/);

  await tapControl(page, "Delete");
  await expect(page.getByRole("heading", { name: "3 plans" })).toBeVisible();
  await tapControl(page, "Undo");

  await expect(page.getByRole("heading", { name: "4 plans" })).toBeVisible();
});

test("a swipe duplicates a plan", async ({ page }) => {
  await openPreview(page, "mid");
  await swipeCard(page, /^Coal lake/);

  await tapControl(page, "Duplicate");

  await expect(page.getByRole("button", { name: /^Coal lake copy/ })).toBeInViewport();
});

test("a step ticked in the Build view is counted on Planner home", async ({ page }) => {
  await openPreview(page, "mid");
  await tapControl(page, "Options for Coal lake");
  await tapControl(page, "Build view");

  await tapControl(page, /^Built: /);
  await tapControl(page, "Back");

  await expect(page.getByRole("button", { name: /^Coal lake.*1 of 3 built/ })).toBeVisible();
});
