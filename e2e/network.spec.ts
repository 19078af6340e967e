import type { Page } from "@playwright/test";
import { getNetworkText, getNetworkTextCentre, openNetwork, tapNetworkText, zoomToStep } from "./support/network";
import { expect, openPreview, tapControl, test } from "./support/preview";
import { dragTouch, pinchTouch } from "./support/touch";

const SMELTER = /× Smelter/;

async function openLargeNetworkAtProduct(page: Page) {
  await openPreview(page, "late");
  await openNetwork(page, "Project Assembly");
  await zoomToStep(page, "Ballistic");
}

test("tapping a step opens its sheet", async ({ page }) => {
  await openPreview(page, "mid");
  await openNetwork(page, "Plate works");

  await tapNetworkText(page, SMELTER);

  await expect(page.getByRole("button", { name: "Change recipe" })).toBeVisible();
});

test("a pinch zooms about the point between the fingers", async ({ page }) => {
  await openPreview(page, "mid");
  await openNetwork(page, "Plate works");
  const centreBefore = await getNetworkTextCentre(page, SMELTER);
  const widthBefore = (await getNetworkText(page, SMELTER).boundingBox())!.width;

  await pinchTouch(page, centreBefore, 30, 80);

  await expect
    .poll(async () => (await getNetworkText(page, SMELTER).boundingBox())!.width)
    .toBeGreaterThan(1.3 * widthBefore);
  expect(Math.abs((await getNetworkTextCentre(page, SMELTER)).y - centreBefore.y)).toBeLessThan(20);
});

test("dragging a large network draws the steps that come into view", async ({ page }) => {
  await openLargeNetworkAtProduct(page);
  const readTexts = () => page.getByTestId("network").locator("text").allTextContents();
  const textsBefore = new Set(await readTexts());

  await dragTouch(page, { x: 60, y: 450 }, { x: 370, y: 450 });

  await expect.poll(async () => (await readTexts()).some((text) => !textsBefore.has(text))).toBe(true);
});

test("fitting a large network shows its overview without belt labels", async ({ page }) => {
  await openLargeNetworkAtProduct(page);

  await tapControl(page, "Fit to screen");

  await expect(getNetworkText(page, /Mk\.\d/)).not.toBeAttached();
});
