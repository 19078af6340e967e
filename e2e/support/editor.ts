import type { Locator, Page } from "@playwright/test";
import { expect, tapControl } from "./preview";

const SEARCH_SETTLE_MS = 250;

export async function pickItem(page: Page, itemName: string) {
  await page.getByRole("searchbox").fill(itemName);
  // The item's row can be on screen before the debounced search moves it. A page timer fires after the debounce's.
  await page.evaluate((delayMs) => new Promise((resolve) => setTimeout(resolve, delayMs)), SEARCH_SETTLE_MS);
  await tapControl(page, new RegExp(`^${itemName}(, locked)?$`));
}

export async function startPlan(page: Page, itemName: string, mode: "Rate" | "Batch" = "Rate") {
  await tapControl(page, "New Plan");
  await tapControl(page, mode, "radio");
  await pickItem(page, itemName);
}

export async function openPlan(page: Page, planName: string) {
  await page
    .getByRole("button", { name: new RegExp(`^${planName}`) })
    .first()
    .tap();
}

export function getField(page: Page, label: string): Locator {
  return page.getByRole("textbox", { name: label, exact: true });
}

export function getStep(page: Page, title: string): Locator {
  return page.getByRole("button", { name: `${title} step`, exact: true });
}

/** Scrolls the virtualized list until the step is rendered, and opens its sheet. */
export async function openStep(page: Page, title: string) {
  const list = page.getByTestId("step-list");
  await list.waitFor();
  await expect(async () => {
    if (await getStep(page, title).isVisible()) return;
    await list.evaluate((element) => element.scrollBy(0, 300));
    await expect(getStep(page, title)).toBeVisible({ timeout: 300 });
  }).toPass({ intervals: [0], timeout: 20_000 });
  await getStep(page, title).tap();
}

export async function closeSheet(page: Page) {
  await page.getByRole("button", { name: "Close", exact: true }).tap();
}
