import { openTab, pickFile, tapControl } from "@/e2e/support/preview";
import { defineTiming } from "@/e2e/support/timing";
import { buildServerSave } from "@/test/saves/sampleSaves";

const READ_SETTLE_MS = 5000;

defineTiming("save import", async (page, { timeAction, timeTap }) => {
  await openTab(page, "progress");
  await tapControl(page, "Import save");
  const save = buildServerSave();
  await timeAction("read a save", () => pickFile(page, "Choose save file", "Server.sav", save), READ_SETTLE_MS);
  await timeTap("list what would be unmarked", page.getByRole("switch", { name: "Keep my manual marks" }));
  await timeTap("expand the power slugs", page.getByRole("button", { name: /^Power slugs,/ }).last());
  await timeTap("apply the import", page.getByRole("button", { name: "Apply" }));
  await timeTap("undo the import", page.getByRole("button", { name: "Undo import" }));
});
