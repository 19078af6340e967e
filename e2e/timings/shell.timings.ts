import { openTab, tapControl } from "@/e2e/support/preview";
import { defineTiming } from "@/e2e/support/timing";

const LONG_SETTLE_MS = 6000;

defineTiming("tabs", async (page, { timeTap }) => {
  for (const visit of ["first visit", "return"]) {
    for (const name of ["Map", "Progress", "Settings"])
      await timeTap(`${name} tab, ${visit}`, page.getByRole("tab", { name }));
  }
  await timeTap("Planner tab, return", page.getByRole("tab", { name: "Planner" }));
});

defineTiming("backup and restore", async (page, { timeAction, timeTap }) => {
  await openTab(page, "settings");
  const download = page.waitForEvent("download", { timeout: 0 });
  await timeTap("back up", page.getByRole("button", { name: "Back up" }), LONG_SETTLE_MS);
  const backupPath = await (await download).path();
  const fileChooser = page.waitForEvent("filechooser");
  await tapControl(page, "Restore");
  // Playwright would copy a buffer through the page's own thread; a path avoids that.
  await timeAction("read a backup", async () => (await fileChooser).setFiles(backupPath), LONG_SETTLE_MS);
  await timeTap("restore", page.getByRole("button", { name: "Replace my data" }), LONG_SETTLE_MS);
});
