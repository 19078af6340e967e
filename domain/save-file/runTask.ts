import type { Task } from "./types";

/** With the chunk that is in progress when it expires, a slice stays below 50 ms without a JIT. */
const TIME_SLICE_MS = 12;

interface RunOptions {
  signal?: AbortSignal;
  /** Called before each return to the event loop. */
  onSuspend(): void;
}

/** Runs `task` in time slices, between which touches and rendering proceed. */
export async function runTask(task: Task, options: RunOptions): Promise<"completed" | "cancelled"> {
  for (;;) {
    await new Promise((resolve) => setTimeout(resolve, 0));
    if (options.signal?.aborted) return "cancelled";
    const deadline = Date.now() + TIME_SLICE_MS;
    do {
      if (task.next().done) return "completed";
    } while (Date.now() < deadline);
    options.onSuspend();
  }
}
