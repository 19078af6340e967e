import type { Page } from "@playwright/test";
import { tapControl } from "@/e2e/support/preview";
import { defineScene } from "@/e2e/support/scene";
import { dragTouch } from "@/e2e/support/touch";

async function tickSteps(page: Page, stepCount: number) {
  for (let builtCount = 1; builtCount <= stepCount; builtCount++) {
    await tapControl(page, /^Built: /);
    await page
      .getByText(new RegExp(`^${builtCount} of \\d+ built`))
      .last()
      .waitFor();
  }
}

defineScene("Planner home without a saved plan", { world: "fresh" }, async (page, capture) => {
  await capture("plans-empty");
  await tapControl(page, /^Plan this/);
  await tapControl(page, "Back");
  await capture("plans-draft");
});

defineScene("Planner home", { world: "mid" }, async (page, capture) => {
  await page.getByText(/MW net/).waitFor();
  await capture("plans");
  const { x, y, width } = (await page.getByRole("button", { name: /^Plate works/ }).boundingBox())!;
  await dragTouch(page, { x: x + width - 60, y: y + 60 }, { x: x + width - 280, y: y + 60 });
  await capture("plans-swipe");
  await tapControl(page, "Options for Coal lake");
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

defineScene("Planner home with a filter", { world: "large" }, async (page, capture) => {
  await page.getByRole("searchbox").fill("motor");
  await capture("plans-filter");
  await page.getByRole("searchbox").fill("trains");
  await capture("plans-filter-no-match");
});

defineScene("Build view", { world: "mid" }, async (page, capture) => {
  await tapControl(page, "Options for Plate works");
  await tapControl(page, "Build view");
  await capture("build");
  await tickSteps(page, 2);
  await capture("build-in-progress");
  // A wide screen shows the cost beside the steps.
  const costButton = page.getByRole("button", { name: "Build cost" });
  if (await costButton.isVisible()) {
    await costButton.tap();
    await capture("build-cost");
    await tapControl(page, "Close");
  }
  await tapControl(page, "Back");
  await capture("plans-built");
  await tapControl(page, "Options for Plate works");
  await tapControl(page, "Build view");
  await capture("build-resumed");
  await tapControl(page, "Back");
  await tapControl(page, "Options for Coal lake");
  await tapControl(page, "Build view");
  await tickSteps(page, 3);
  await capture("build-complete");
});

defineScene("Build view with pipes and a loop", { world: "late" }, async (page, capture) => {
  await tapControl(page, "Options for Red Forest aluminum");
  await tapControl(page, "Build view");
  await tickSteps(page, 5);
  await capture("build-loop");
});
