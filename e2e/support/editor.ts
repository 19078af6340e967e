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

/** Scrolls a virtualized `list` until it renders `row`. */
async function scrollUntilVisible(list: Locator, row: Locator) {
  await list.waitFor();
  await expect(async () => {
    if (await row.isVisible()) return;
    await list.evaluate((element) => element.scrollBy(0, 300));
    await expect(row).toBeVisible({ timeout: 300 });
  }).toPass({ intervals: [0], timeout: 20_000 });
}

export async function openPlan(page: Page, planName: string) {
  const card = page.getByRole("button", { name: new RegExp(`^${planName}`) }).first();
  await scrollUntilVisible(page.getByTestId("plan-list"), card);
  await card.tap();
}

export function getField(page: Page, label: string): Locator {
  return page.getByRole("textbox", { name: label, exact: true });
}

export function getStep(page: Page, title: string): Locator {
  return page.getByRole("button", { name: `${title} step`, exact: true });
}

export async function openStep(page: Page, title: string) {
  await scrollUntilVisible(page.getByTestId("step-list"), getStep(page, title));
  await getStep(page, title).tap();
}

export async function closeSheet(page: Page) {
  await tapControl(page, "Close");
}
