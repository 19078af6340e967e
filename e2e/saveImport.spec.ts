import { buildEarlySave } from "@/test/saves/sampleSaves";
import { expect, openPreview, pickFile, tapControl, test } from "./support/preview";

test("applies a save after its summary and undoes it after a reload", async ({ page }) => {
  await openPreview(page, "fresh", "progress");
  await tapControl(page, "Import save");
  await pickFile(page, "Choose save file", "COAL-LAKE.SAV", buildEarlySave());
  await expect(page.getByRole("button", { name: "Milestones, +3" })).toBeVisible();

  await tapControl(page, "Apply");
  await expect(page.getByRole("button", { name: "Tier 1, 3/3" })).toBeVisible();

  await page.reload();
  await tapControl(page, "Undo import");
  await expect(page.getByRole("button", { name: "Tier 1, 0/3" })).toBeVisible();
});

test("refuses a corrupted save and keeps the progress", async ({ page }) => {
  await openPreview(page, "tier1", "progress");
  await tapControl(page, "Import save");

  await pickFile(page, "Choose save file", "coal-lake.sav", buildEarlySave().subarray(0, -20));
  await expect(page.getByText("This save is damaged")).toBeVisible();

  await tapControl(page, "Back");
  await expect(page.getByRole("button", { name: "Tier 1, 3/3" })).toBeVisible();
  await expect(page.getByRole("button", { name: "Undo import" })).toHaveCount(0);
});
