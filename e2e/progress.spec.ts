import { expect, openPreview, tapControl, test, waitUntilStable } from "./support/preview";
import { dragTouch } from "./support/touch";

test("ticks a whole tier and undoes it from the toast", async ({ page }) => {
  await openPreview(page, "fresh", "progress");
  await tapControl(page, "Tier 0, 0/6");
  await tapControl(page, "Tier 1, 0/3");

  await tapControl(page, "Tick all: Tier 1");
  await expect(page.getByText("3/48")).toBeVisible();
  await tapControl(page, "Undo");

  await expect(page.getByText("0/48")).toBeVisible();
});

test("closes the tier sheet with a downward drag", async ({ page }) => {
  await openPreview(page, "fresh", "progress");
  await tapControl(page, "I'm at tier…");
  const title = page.getByRole("heading", { name: "I'm at tier…" });
  const { x, y } = await waitUntilStable(title);

  await dragTouch(page, { x: x + 20, y }, { x: x + 20, y: y + 220 });

  await expect(title).toBeHidden();
  await expect(page.getByText("0/48")).toBeVisible();
});

test("plans what remains of an elevator phase", async ({ page }) => {
  await openPreview(page, "fresh", "progress");
  await tapControl(page, "I'm at tier…");
  await tapControl(page, "I'm at tier 2", "radio");
  await tapControl(page, "Space Elevator", "tab");
  await tapControl(page, "Smart Plating, 0 of 50 delivered");
  await page.getByRole("textbox", { name: "Delivered" }).fill("20");
  await tapControl(page, "Save");

  await tapControl(page, "Plan this: Distribution Platform");

  await expect(page.getByRole("radio", { name: "Batch" })).toBeChecked();
  await expect(page.getByRole("textbox", { name: /Smart Plating/ })).toHaveValue("30");
});
