import { unstable_LowPriority as LOW_PRIORITY, unstable_scheduleCallback as scheduleCallback } from "scheduler";

/** With the step that is in progress when it expires, a slice stays short enough for touches to feel immediate. */
const TIME_SLICE_MS = 12;

/** A generator that yields wherever its work can pause. */
export type Task<Result = void> = Generator<unknown, Result, undefined>;

export type TaskOutcome<Result> = { status: "completed"; result: Result } | { status: "cancelled" };

interface TaskOptions {
  signal?: AbortSignal;
  /** Called before each return to the event loop. */
  onSuspend?: () => void;
}

/** Resumes after pending touches and renders. A timer would idle until the next frame, and stops in the background on Android. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => scheduleCallback(LOW_PRIORITY, () => resolve()));
}

/** Runs `task` in time slices, between which touches and rendering proceed. */
export async function runInTimeSlices<Result>(
  task: Task<Result>,
  options: TaskOptions = {},
): Promise<TaskOutcome<Result>> {
  for (;;) {
    await yieldToEventLoop();
    if (options.signal?.aborted) return { status: "cancelled" };
    const deadline = performance.now() + TIME_SLICE_MS;
    do {
      const step = task.next();
      if (step.done) return { status: "completed", result: step.value };
    } while (performance.now() < deadline);
    options.onSuspend?.();
  }
}

/** Runs `task` in time slices to its end. */
export async function completeInTimeSlices<Result>(task: Task<Result>): Promise<Result> {
  const outcome = await runInTimeSlices(task);
  if (outcome.status === "cancelled") throw new Error("A task without a signal was cancelled.");
  return outcome.result;
}
