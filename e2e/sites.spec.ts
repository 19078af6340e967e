import { openFindSite } from "./support/planActions";
import { expect, openPreview, tapControl, test } from "./support/preview";

test("claiming the second site of a plan adds its nodes to the claims", async ({ page }) => {
  await openPreview(page, "mid");
  await openFindSite(page, /^Coal lake/);
  await page.getByRole("radio").nth(1).tap();
  await expect(page.getByRole("radio").nth(1)).toBeChecked();
  await tapControl(page, "Claim 1 node");
  await tapControl(page, "Claimed nodes");
  await expect(page.getByText("9 claims")).toBeVisible();
});
