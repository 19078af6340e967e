import type { Task } from "@/domain/scheduling/timeSlices";

/** Runs `task` to its end without returning to the event loop. */
export function completeTask<Result>(task: Task<Result>): Result {
  for (;;) {
    const step = task.next();
    if (step.done) return step.value;
  }
}
