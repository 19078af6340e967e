import { compareRecipes, openAdviser } from "./support/adviser";
import { expect, openPreview, tapControl, test } from "./support/preview";

test("unlocks the better of two offered recipes in one tap", async ({ page }) => {
  await openPreview(page, "mid", "progress");
  await openAdviser(page);
  await compareRecipes(page, ["Wet Concrete", "Pure Iron Ingot"]);
  await expect(page.getByText("Best pick")).toBeVisible();

  await tapControl(page, "Unlock Pure Iron Ingot");

  await expect(page.getByRole("heading", { name: "Pure Iron Ingot unlocked" })).toBeVisible();
  await expect(page.getByRole("button", { name: "Plate works" })).toBeVisible();
});
