import { startTransition, useEffect, useState } from "react";
import { runInTimeSlices, type Task } from "@/domain/scheduling/timeSlices";

export interface TaskResult<Result> {
  /** While `isPending`, the result of the previous task, or undefined before the first one ends. */
  result: Result | undefined;
  isPending: boolean;
}

/** Runs a task in time slices after rendering. Memoize `createTask`: a new one cancels the task and starts another. */
export function useTaskResult<Result>(createTask: () => Task<Result>): TaskResult<Result> {
  const [completed, setCompleted] = useState<{ createTask: () => Task<Result>; result: Result } | null>(null);

  useEffect(() => {
    const controller = new AbortController();
    runInTimeSlices(createTask(), { signal: controller.signal }).then(
      (outcome) => {
        if (outcome.status === "completed") startTransition(() => setCompleted({ createTask, result: outcome.result }));
      },
      (error: unknown) => {
        // An error thrown by a state updater reaches the nearest error boundary.
        setCompleted(() => {
          throw error;
        });
      },
    );
    return () => controller.abort();
  }, [createTask]);

  return { result: completed?.result, isPending: completed?.createTask !== createTask };
}
