import { expect, openPreview, test } from "./support/preview";

test("reopens the last tab after a reload", async ({ page }) => {
  await openPreview(page, "fresh", "settings");

  await page.reload();

  await expect(page.getByRole("tab", { name: "Settings" })).toHaveAttribute("aria-selected", "true");
});
