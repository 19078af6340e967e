import { expect, openPreview, tapControl, test, waitUntilStable } from "./support/preview";
import { longPress } from "./support/touch";

test("a run starts from a long-pressed position and continues after a reload", async ({ page }) => {
  await openPreview(page, "fresh", "map");
  await tapControl(page, "Collecting run");
  const { x, y, width, height } = await waitUntilStable(page.getByTestId("run-map"));
  await longPress(page, { x: x + width / 2, y: y + height / 2 });
  await expect(page.getByRole("button", { name: /^10 stops/ })).toBeVisible();

  await tapControl(page, "Start run");
  await tapControl(page, "Collected, next");
  await expect(page.getByText("Stop 2 of 10")).toBeVisible();
  await tapControl(page, "Skip");
  await expect(page.getByText("Stop 3 of 10")).toBeVisible();

  await page.reload();
  await tapControl(page, "Run 2/10");
  await expect(page.getByText("Stop 3 of 10")).toBeVisible();
});
