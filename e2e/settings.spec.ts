import { readFileSync } from "node:fs";
import type { Page } from "@playwright/test";
import { expect, openPreview, pickFile, tapControl, test } from "./support/preview";

async function downloadBackup(page: Page) {
  const download = page.waitForEvent("download");
  await tapControl(page, "Back up");
  const json = readFileSync(await (await download).path(), "utf8");
  const { createdAt, sha256, ...tables } = JSON.parse(json) as Record<string, unknown>;
  return { json, tables };
}

test("backing up, clearing and restoring returns the original data", async ({ page }) => {
  await openPreview(page, "mid", "settings");
  const original = await downloadBackup(page);
  await tapControl(page, "Clear all data");
  await page.getByLabel("Type CLEAR to confirm").fill("CLEAR");
  await tapControl(page, "Clear everything");
  expect((await downloadBackup(page)).tables).toMatchObject({ plans: [], claims: [], collected: [] });

  await pickFile(page, "Restore", "backup.json", original.json);
  await tapControl(page, "Replace my data");
  await page.getByText("Backup restored").waitFor();
  await page.reload();

  expect((await downloadBackup(page)).tables).toEqual(original.tables);
});
