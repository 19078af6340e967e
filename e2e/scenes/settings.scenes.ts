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

defineScene("changed world settings", { tab: "settings" }, async (page, capture) => {
  await tapControl(page, "World settings");
  await tapControl(page, "All pure");
  await page.getByRole("textbox", { name: "Recipe cost" }).fill("0.25");
  await page.getByRole("textbox", { name: "Power use" }).fill("0");
  await capture("settings-world-settings-changed");
});

defineScene("a world with the longest name", { tab: "settings" }, async (page, capture) => {
  const name = "Thursday Night Spaghetti Works and Aluminium Casings Company";
  await tapControl(page, "Worlds");
  await tapControl(page, "Add a world");
  await page.getByRole("textbox").fill(name);
  await capture("settings-world-add");
  await tapControl(page, "Save");
  await page.getByRole("button", { name: new RegExp(name) }).tap();
  await capture("settings-world-menu");
  await tapControl(page, /^Delete/);
  await capture("settings-world-delete");
  await tapControl(page, "Cancel");
  await tapControl(page, "Back");
  await capture("settings-named-world");
});

defineScene("licences", { tab: "settings" }, async (page, capture) => {
  await tapControl(page, "About");
  await page.getByRole("button", { name: "MIT", exact: true }).scrollIntoViewIfNeeded();
  await capture("settings-licences");
  await tapControl(page, "MIT");
  await capture("settings-licence-text");
});
