import { readFileSync } from "node:fs";
import { pickFile, tapControl } from "@/e2e/support/preview";
import { defineScene } from "@/e2e/support/scene";

defineScene("settings pages", { world: "mid", tab: "settings" }, async (page, capture) => {
  await capture("settings");
  for (const title of ["World settings", "Appearance", "About"]) {
    await tapControl(page, title);
    await capture(`settings-${title.toLowerCase().replace(" ", "-")}`);
    await tapControl(page, "Back");
  }
  await tapControl(page, "Clear all data");
  await capture("settings-clear");
});

defineScene("restore and worlds", { tab: "settings" }, async (page, capture) => {
  await pickFile(page, "Restore", "notes.txt", "iron first");
  await capture("settings-restore-error");
  await tapControl(page, "Done");
  await pickFile(page, "Restore", "backup.json", readFileSync("test/fixtures/backup-v1.json"));
  await capture("settings-restore-summary");
  await tapControl(page, "Replace my data");
  await tapControl(page, "Worlds");
  await capture("settings-worlds");
});
