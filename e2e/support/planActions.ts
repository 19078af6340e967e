import type { Page } from "@playwright/test";
import { tapControl } from "./preview";

/** Starts on Planner home. */
export async function openFindSite(page: Page, planName: RegExp) {
  await tapControl(page, planName);
  await tapControl(page, "More actions");
  await tapControl(page, "Find a site");
}

/** Starts and ends on Planner home. */
export async function buildWholePlan(page: Page, planName: string) {
  await tapControl(page, `Options for ${planName}`);
  await tapControl(page, "Build view");
  const tickButton = page.getByRole("button", { name: /^Built: / });
  const progress = page.getByText(/^\d+ of \d+ built$/).last();
  const stepCount = Number(/of (\d+)/.exec(await progress.innerText())![1]);
  for (let builtCount = 0; builtCount < stepCount; builtCount++) {
    await page.getByText(`${builtCount} of ${stepCount} built`).last().waitFor();
    await tickButton.tap();
  }
  await tapControl(page, "Back");
}
