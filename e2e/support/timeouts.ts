import type { Page } from "@playwright/test";

/** From now on, a timeout of exactly `delayMs` never fires. With 0, work in time slices stays in its loading state. */
export async function dropTimeouts(page: Page, delayMs: number) {
  await page.evaluate((droppedDelayMs) => {
    const { setTimeout } = window;
    window.setTimeout = ((handler: TimerHandler, delay?: number, ...parameters: unknown[]) =>
      delay === droppedDelayMs ? 0 : setTimeout(handler, delay, ...parameters)) as typeof window.setTimeout;
  }, delayMs);
}
