import type { Page } from "@playwright/test";
import { pickFile, tapControl } from "@/e2e/support/preview";
import { defineScene } from "@/e2e/support/scene";
import { buildLargeSave } from "@/test/saves/buildLargeSave";
import { buildSave } from "@/test/saves/buildSave";
import { buildEarlySave, buildServerSave } from "@/test/saves/sampleSaves";

async function openSummary(page: Page, fileName: string, bytes: Uint8Array) {
  await tapControl(page, "Import save");
  await pickFile(page, "Choose save file", fileName, bytes);
  await page.getByText(/ played$/).waitFor();
  await page.getByText("Save imported").waitFor({ state: "hidden" });
}

async function scrollTo(page: Page, text: string) {
  await page.getByText(text, { exact: true }).evaluate((element) => element.scrollIntoView());
}

/** Aborts the read at its first two-digit percentage, which leaves the screen as it is. */
async function holdReadingProgress(page: Page) {
  await page.evaluate(() => {
    Object.defineProperty(AbortSignal.prototype, "aborted", {
      get: () => Number(document.querySelector("[aria-label='Reading your save']")?.ariaValueNow) >= 10,
    });
  });
}

defineScene("import: choosing a file", { tab: "progress" }, async (page, capture) => {
  await tapControl(page, "Import save");
  await capture("import-instructions");
  await tapControl(page, "Linux", "radio");
  await capture("import-instructions-linux");

  await pickFile(page, "Choose save file", "Coal Lake_autosave_2.sav", buildEarlySave().subarray(0, -20));
  await capture("import-corrupted");
  await pickFile(page, "Choose another file", "Update 8.sav", buildSave({ saveVersion: 42 }));
  await capture("import-unsupported");
  await pickFile(page, "Choose another file", "ServerSettings.7777.sav", "These are not world data.");
  await capture("import-not-world-save");
  await pickFile(page, "Choose another file", "SaveGames.zip", "Archive");
  await capture("import-wrong-extension");

  await holdReadingProgress(page);
  await pickFile(page, "Choose another file", "Coal Lake_autosave_0.sav", buildLargeSave(8000, [], { md5: "stale" }));
  await page.getByText(/^[1-9]\d%$/).waitFor();
  await capture("import-reading");
});

defineScene("import: summary", { world: "mid", tab: "progress" }, async (page, capture) => {
  await openSummary(page, "Thursday Night_autosave_1.sav", buildServerSave());
  await capture("import-summary");
  await tapControl(page, /^Power slugs, \+/);
  await scrollTo(page, "Newly marked");
  await capture("import-summary-expanded");
  await tapControl(page, /^World settings/);
  await scrollTo(page, "Also changes");
  await capture("import-summary-other-changes");
  await scrollTo(page, "Options");
  await capture("import-options");
  await tapControl(page, "Keep my manual marks", "switch");
  await scrollTo(page, "Options");
  await capture("import-summary-unmarked");
  await tapControl(page, "Apply");
  await capture("import-applied");
});

defineScene("import: worlds and warnings", { tab: "progress" }, async (page, capture) => {
  await openSummary(page, "Coal Lake.sav", buildEarlySave());
  await tapControl(page, "Apply");
  await openSummary(page, "Coal Lake.sav", buildEarlySave());
  await capture("import-same-file");
  await tapControl(page, "Cancel");

  await openSummary(page, "Server.sav", buildServerSave({ sessionName: "Friends' server" }));
  await capture("import-new-world");
  await tapControl(page, "Add as a new world");

  await openSummary(page, "Coal Lake_old.sav", buildEarlySave({ playDurationSec: 600, streamingLevels: [] }));
  await capture("import-existing-world");
});
