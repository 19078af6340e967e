import { tapControl } from "@/e2e/support/preview";
import { defineScene } from "@/e2e/support/scene";
import { dragTouch } from "@/e2e/support/touch";

defineScene("Planner home without a saved plan", { world: "fresh" }, async (page, capture) => {
  await capture("plans-empty");
  await tapControl(page, /^Plan this/);
  await tapControl(page, "Back");
  await capture("plans-draft");
});

defineScene("Planner home", { world: "mid" }, async (page, capture) => {
  await page.getByText(/MW net/).waitFor();
  await capture("plans");
  const { x, y, width } = (await page.getByRole("button", { name: /^Coal lake/ }).boundingBox())!;
  await dragTouch(page, { x: x + width - 60, y: y + 60 }, { x: x + width - 280, y: y + 60 });
  await capture("plans-swipe");
  await tapControl(page, "Options for Plate works");
  await capture("plans-menu");
  await tapControl(page, "Rename");
  await capture("plans-rename");
});

defineScene("Planner home with long names", { world: "late" }, async (page, capture) => {
  await page
    .getByText(/MW net/)
    .first()
    .waitFor();
  await capture("plans-late");
});

defineScene("Build view", { world: "mid" }, async (page, capture) => {
  await tapControl(page, "Options for Plate works");
  await tapControl(page, "Build view");
  await capture("build");
  await tapControl(page, "Built: Iron Ore");
  await tapControl(page, "Built: Iron Ingot");
  await capture("build-in-progress");
  await tapControl(page, "Build cost");
  await capture("build-cost");
  await tapControl(page, "Close");
  await tapControl(page, "Back");
  await capture("plans-built");
  await tapControl(page, "Options for Coal lake");
  await tapControl(page, "Build view");
  for (const builtCount of [1, 2, 3]) {
    await tapControl(page, /^Built: /);
    await page.getByText(`${builtCount} of 3 built`).last().waitFor();
  }
  await capture("build-complete");
});
