import { test as baseTest, expect, type Locator, type Page } from "@playwright/test";
import type { TabName } from "@/context/navigation";
import type { SampleName } from "@/dev/sampleWorlds";

export { expect };

const POLL_INTERVAL_MS = 50;

export interface PreviewOptions {
  fontScale?: number;
  safeAreaInsets: { top: number; bottom: number; left?: number; right?: number };
}

/** Every test fails on an uncaught error, and on any request beyond the app's own files. */
export const test = baseTest.extend<PreviewOptions & { guardPage: undefined }>({
  fontScale: [undefined, { option: true }],
  safeAreaInsets: [{ top: 24, bottom: 16 }, { option: true }],
  guardPage: [
    async ({ page, baseURL }, runTest) => {
      const violations: string[] = [];
      page.on("pageerror", (error) => violations.push(error.stack ?? error.message));
      await page.route(
        (url) => url.origin !== baseURL,
        (route) => {
          violations.push(`Request to ${route.request().url()}`);
          return route.abort();
        },
      );
      await runTest(undefined);
      expect(violations).toEqual([]);
    },
    { auto: true },
  ],
});

const TAB_LABELS: Record<TabName, string> = {
  planner: "Planner",
  map: "Map",
  progress: "Progress",
  settings: "Settings",
};

/** Runs in the page. True if an ancestor that a finger cannot scroll cuts off the control, or the scroll view around it. */
function isClipped(control: Element) {
  let bottom = control.getBoundingClientRect().bottom;
  for (let ancestor = control.parentElement; ancestor; ancestor = ancestor.parentElement) {
    const { overflowX, overflowY } = getComputedStyle(ancestor);
    const ancestorBottom = ancestor.getBoundingClientRect().bottom;
    if (overflowX === "auto" || overflowY === "auto") bottom = ancestorBottom;
    else if (overflowY === "hidden" && bottom > ancestorBottom + 1) return true;
  }
  return false;
}

/**
 * A control is clipped, and can be still, while its sheet waits to slide in or its section expands. Playwright would
 * scroll the clipping ancestor to reach it, and tap just as the animation moves it.
 */
async function waitUntilUnclipped(control: Locator) {
  await expect.poll(() => control.evaluate(isClipped), { intervals: [POLL_INTERVAL_MS] }).toBe(false);
}

/** Returns the bounding box of `control` once it has stopped moving. */
export async function waitUntilStable(control: Locator) {
  await waitUntilUnclipped(control);
  await control.tap({ trial: true });
  return (await control.boundingBox())!;
}

export async function tapControl(page: Page, name: string | RegExp, role: Parameters<Page["getByRole"]>[0] = "button") {
  const control = page.getByRole(role, { name, exact: true });
  await waitUntilUnclipped(control);
  await control.tap();
}

/** Taps a button that closes its sheet. In a browser the sheet takes touches until the end of its exit animation. */
export async function tapAndWaitForExit(page: Page, name: string) {
  const button = await page.getByRole("button", { name, exact: true }).elementHandle();
  await tapControl(page, name);
  await page.waitForFunction((element) => !element.isConnected, button);
}

export async function openTab(page: Page, tab: TabName) {
  await tapControl(page, TAB_LABELS[tab], "tab");
}

export async function openPreview(page: Page, world: SampleName = "fresh", tab: TabName = "planner") {
  const { fontScale } = test.info().project.use as PreviewOptions;
  await page.goto(`/?world=${world}${fontScale ? `&fontScale=${fontScale}` : ""}`, { timeout: 0 });
  await page.getByRole("tab", { name: TAB_LABELS.planner }).waitFor();
  if (tab !== "planner") await openTab(page, tab);
}

/** Taps the button that opens the system file picker, and picks the file. */
export async function pickFile(page: Page, buttonName: string | RegExp, name: string, content: Uint8Array | string) {
  const fileChooser = page.waitForEvent("filechooser");
  await tapControl(page, buttonName);
  await (await fileChooser).setFiles({ name, mimeType: "application/octet-stream", buffer: Buffer.from(content) });
}
