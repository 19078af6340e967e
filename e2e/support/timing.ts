import type { Locator, Page } from "@playwright/test";
import { printResult } from "@/benchmarks/measure";
import type { SampleName } from "@/dev/sampleWorlds";
import { openPreview, test, waitUntilStable } from "./preview";

const TASK_BUDGET_MS = 100;
const SETTLE_MS = 1000;
const IDLE_WINDOW_MS = 500;
const MAX_IDLE_TASK_MS = 10;

interface TraceEvent {
  name: string;
  pid: number;
  tid: number;
  /** Thread CPU time in microseconds. */
  tdur?: number;
  args: { name?: string };
}

export interface Timer {
  /** Times `action` and the work that follows it. `action` must not query the page, as that runs on the same thread. */
  timeAction: (label: string, action: () => Promise<unknown>, settleMs?: number) => Promise<void>;
  timeTap: (label: string, target: Locator, settleMs?: number) => Promise<void>;
}

function getMainThreadTaskDurations(trace: Buffer) {
  const { traceEvents } = JSON.parse(trace.toString()) as { traceEvents: TraceEvent[] };
  const getThreadId = ({ pid, tid }: TraceEvent) => `${pid}:${tid}`;
  const mainThreadIds = new Set(traceEvents.filter(({ args }) => args.name === "CrRendererMain").map(getThreadId));
  return traceEvents
    .filter((event) => event.name === "RunTask" && mainThreadIds.has(getThreadId(event)))
    .map(({ tdur = 0 }) => tdur / 1000);
}

/** Resolves once the main thread has been idle for a whole window, so that no sliced work escapes the trace. */
async function waitUntilIdle(page: Page, minDurationMs: number) {
  const devTools = await page.context().newCDPSession(page);
  await devTools.send("Performance.enable", { timeDomain: "threadTicks" });
  async function readTaskTimeMs() {
    const { metrics } = await devTools.send("Performance.getMetrics");
    return metrics.find(({ name }) => name === "TaskDuration")!.value * 1000;
  }
  await page.waitForTimeout(minDurationMs);
  for (let isIdle = false; !isIdle;) {
    const startMs = await readTaskTimeMs();
    await page.waitForTimeout(IDLE_WINDOW_MS);
    isIdle = (await readTaskTimeMs()) - startMs < MAX_IDLE_TASK_MS;
  }
  await devTools.detach();
}

function createTimer(page: Page, world: SampleName): Timer {
  const browser = page.context().browser()!;

  const timeAction: Timer["timeAction"] = async (label, action, settleMs = SETTLE_MS) => {
    await waitUntilIdle(page, 0);
    await browser.startTracing(page, { categories: ["disabled-by-default-devtools.timeline"] });
    await action();
    await waitUntilIdle(page, settleMs);
    const durations = getMainThreadTaskDurations(await browser.stopTracing());
    const longestMs = durations.reduce((longest, duration) => Math.max(longest, duration), 0);
    const totalMs = durations.reduce((total, duration) => total + duration, 0);
    const note = `longest task, ${totalMs.toFixed(0)} ms in all${longestMs > TASK_BUDGET_MS ? ", OVER" : ""}`;
    printResult(`${world}: ${label}`, longestMs, "ms", note);
  };

  const timeTap: Timer["timeTap"] = async (label, target, settleMs) => {
    const { x, y, width, height } = await waitUntilStable(target);
    await timeAction(label, () => page.touchscreen.tap(x + width / 2, y + height / 2), settleMs);
  };

  return { timeAction, timeTap };
}

/** Prints main-thread CPU time, which includes the browser's layout and painting, at the usual and the tenfold size. */
export function defineTiming(title: string, run: (page: Page, timer: Timer) => Promise<void>) {
  for (const world of ["late", "large"] as const) {
    test(`${title}, ${world} world`, async ({ page }) => {
      await openPreview(page, world);
      // A reload drops the caches that building the sample filled.
      await page.reload();
      await page.getByRole("tab", { name: "Planner" }).waitFor();
      await run(page, createTimer(page, world));
    });
  }
}
