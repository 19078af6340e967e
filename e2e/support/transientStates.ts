import type { Page } from "@playwright/test";

const MIN_TOAST_DURATION_MS = 4000;

/** Cancels every later task that runs in time slices, so that its screen stays in the loading state. */
export async function holdLoadingStates(page: Page) {
  await page.evaluate(() => {
    window.AbortController = class extends AbortController {
      constructor() {
        super();
        this.abort();
      }
    };
  });
}

/** Drops every later timeout that is long enough to be that of a toast. */
export async function holdToasts(page: Page) {
  await page.evaluate((minDelayMs) => {
    const setTimeout = window.setTimeout.bind(window);
    window.setTimeout = ((handler: TimerHandler, delayMs = 0, ...parameters: unknown[]) =>
      delayMs >= minDelayMs ? 0 : setTimeout(handler, delayMs, ...parameters)) as typeof window.setTimeout;
  }, MIN_TOAST_DURATION_MS);
}
