import { getNetworkText, getNetworkTextCentre, openNetwork, tapNetworkText } from "./support/network";
import { expect, openPreview, tapControl, test } from "./support/preview";
import { dragTouch, pinchTouch } from "./support/touch";

const SMELTER = /× Smelter/;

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
  await openPreview(page, "late");
  await openNetwork(page, "Project Assembly");
  const readTexts = () => page.getByTestId("network").locator("text").allTextContents();
  const textsBefore = new Set(await readTexts());

  await dragTouch(page, { x: 60, y: 450 }, { x: 370, y: 450 });

  await expect.poll(async () => (await readTexts()).some((text) => !textsBefore.has(text))).toBe(true);
});

test("fitting a large network shows its overview without belt labels", async ({ page }) => {
  await openPreview(page, "late");
  await openNetwork(page, "Project Assembly");
  await expect(getNetworkText(page, /Mk\.\d/)).toBeAttached();

  await tapControl(page, "Fit to screen");

  await expect(getNetworkText(page, /Mk\.\d/)).not.toBeAttached();
});
