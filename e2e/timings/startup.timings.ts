import { printResult } from "@/benchmarks/measure";
import { defineTiming } from "@/e2e/support/timing";

interface TraceEvent {
  name: string;
  /** The thread's CPU clock in microseconds. */
  tts: number;
}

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

defineTiming("cold start", async (page) => {
  const browser = page.context().browser()!;
  await page.addInitScript(markMilestones, SELECTORS_BY_MILESTONE);
  await browser.startTracing(page, { categories: ["blink.user_timing"] });
  await page.reload();
  await page.waitForTimeout(5000);
  const { traceEvents } = JSON.parse((await browser.stopTracing()).toString()) as { traceEvents: TraceEvent[] };
  const getCpuTimeMs = (mark: string) => traceEvents.find(({ name }) => name === mark)!.tts / 1000;
  for (const milestone of Object.keys(SELECTORS_BY_MILESTONE)) {
    printResult(`cold start to ${milestone}`, getCpuTimeMs(milestone) - getCpuTimeMs("bundle start"), "ms", "in all");
  }
});
