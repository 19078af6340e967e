import type { Page } from "@playwright/test";
import { getMedian, printResult } from "@/benchmarks/measure";
import { defineTiming } from "@/e2e/support/timing";

interface TraceEvent {
  name: string;
  /** The thread's CPU clock in microseconds. */
  tts: number;
}

const RUN_COUNT = 9;
const STARTUP_TIMEOUT_MS = 2000;
const SELECTORS_BY_MILESTONE = { "tab bar": "[role=tablist]", "plan cards": "[aria-label^='Options for']" };

function markMilestones(selectorsByMilestone: Record<string, string>) {
  // Metro assigns this global in the first statement of the bundle, after the browser has compiled it.
  Object.defineProperty(globalThis, "__BUNDLE_START_TIME__", { set: () => performance.mark("bundle start") });
  for (const [milestone, selector] of Object.entries(selectorsByMilestone)) {
    const observer = new MutationObserver(() => {
      if (!document.querySelector(selector)) return;
      performance.mark(milestone);
      observer.disconnect();
    });
    observer.observe(document, { childList: true, subtree: true });
  }
}

/** A reload keeps the compiled bytecode, as Hermes loads it. A new page would also time the compiler. */
async function traceReload(page: Page) {
  const browser = page.context().browser()!;
  await browser.startTracing(page, { categories: ["blink.user_timing"] });
  await page.reload();
  // Polling the page would run Playwright's scripts on the timed thread.
  await page.waitForTimeout(STARTUP_TIMEOUT_MS);
  return (JSON.parse((await browser.stopTracing()).toString()) as { traceEvents: TraceEvent[] }).traceEvents;
}

function getCpuTimeMs(traceEvents: TraceEvent[], mark: string) {
  return traceEvents.find(({ name }) => name === mark)!.tts / 1000;
}

defineTiming("cold start", async (page) => {
  await page.addInitScript(markMilestones, SELECTORS_BY_MILESTONE);
  const traces: TraceEvent[][] = [];
  while (traces.length < RUN_COUNT) traces.push(await traceReload(page));
  for (const milestone of Object.keys(SELECTORS_BY_MILESTONE)) {
    const durations = traces.map((trace) => getCpuTimeMs(trace, milestone) - getCpuTimeMs(trace, "bundle start"));
    printResult(`cold start to ${milestone}`, getMedian(durations), "ms", `in all, median of ${RUN_COUNT}`);
  }
});
