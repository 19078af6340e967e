import { expect, openPreview, tapControl, test, waitUntilStable } from "./support/preview";
import { dragTouch } from "./support/touch";

test("dragging the clock slider of a claim changes its row", async ({ page }) => {
  await openPreview(page, "mid", "map");
  await tapControl(page, /^Extraction/);
  await page
    .getByRole("button", { name: /Miner Mk\.2 · 100%/ })
    .first()
    .tap();
  const { x, y, width, height } = await waitUntilStable(page.getByRole("slider", { name: "Clock speed" }));
  await dragTouch(page, { x: x + 0.4 * width, y: y + height / 3 }, { x: x + width + 10, y: y + height / 3 });
  await tapControl(page, "Close");
  await expect(page.getByRole("button", { name: /Miner Mk\.2 · 250%/ })).toBeVisible();
});
