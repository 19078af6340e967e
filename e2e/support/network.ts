import type { Page } from "@playwright/test";
import { openPlan } from "./editor";
import { tapAndWaitForExit } from "./preview";

const NAME_TO_GLYPH_OFFSET = 16;

export function getNetworkText(page: Page, text: string | RegExp) {
  return page.getByTestId("network").getByText(text, { exact: true }).first();
}

/** Starts in the editor. */
export async function showNetwork(page: Page) {
  // A tablet shows the network beside the list, without tabs.
  const tab = page.getByRole("tab", { name: "Network" });
  await tab.or(page.getByTestId("network")).first().waitFor();
  if (await tab.isVisible()) await tab.tap();
  await getNetworkText(page, /./).waitFor();
}

export async function openNetwork(page: Page, planName: string) {
  await openPlan(page, planName);
  await showNetwork(page);
}

export async function getNetworkTextCentre(page: Page, text: string | RegExp) {
  const { x, y, width, height } = (await getNetworkText(page, text).boundingBox())!;
  return { x: x + width / 2, y: y + height / 2 };
}

/** The drawing receives no touches itself, so this taps the position of the text. */
export async function tapNetworkText(page: Page, text: string | RegExp) {
  const { x, y } = await getNetworkTextCentre(page, text);
  await page.touchscreen.tap(x, y);
}

/** Taps the glyph above a name in the overview, which zooms to that step and opens its sheet, and closes the sheet. */
export async function zoomToStep(page: Page, title: string) {
  const { x, y } = await getNetworkTextCentre(page, title);
  await page.touchscreen.tap(x, y - NAME_TO_GLYPH_OFFSET);
  await tapAndWaitForExit(page, "Close");
  await getNetworkText(page, /Mk\.\d/).waitFor({ state: "attached" });
}
