import { lookUpItem } from "./support/lookup";
import { expect, openPreview, tapControl, test } from "./support/preview";

test("follows an ingredient and plans it", async ({ page }) => {
  await openPreview(page, "tier1");
  await lookUpItem(page, "Iron Plate");

  await tapControl(page, "30/min Iron Ingot", "link");
  await tapControl(page, "Plan it");

  await expect(page.getByRole("button", { name: "Iron Ore step" })).toBeVisible();
});
