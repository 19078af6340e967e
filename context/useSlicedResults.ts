import { useEffect, useState } from "react";
import { runInTimeSlices, type Task } from "@/domain/scheduling/timeSlices";

export interface SlicedResults<Result> {
  /** The results so far, in the order of the inputs. */
  results: readonly Result[];
  isComplete: boolean;
}

interface Progress<Input, Result> {
  inputs: readonly Input[];
  compute: (input: Input) => Result;
  results: readonly Result[];
}

/** A render can take longer than a time slice, so one after each slice would multiply the total time. */
const PROGRESS_INTERVAL_MS = 150;
const NO_RESULTS: readonly never[] = [];

/** Maps `inputs` after rendering, without blocking touches. Memoize both arguments: a new one restarts the work. */
export function useSlicedResults<Input, Result>(
  inputs: readonly Input[],
  compute: (input: Input) => Result,
): SlicedResults<Result> {
  const [progress, setProgress] = useState<Progress<Input, Result> | null>(null);

  useEffect(() => {
    const controller = new AbortController();
    const results: Result[] = [];
    function* computeResults(): Task {
      for (const input of inputs) yield results.push(compute(input));
    }
    const publishResults = (): void => setProgress({ inputs, compute, results: [...results] });
    let nextPublishTime = 0;
    const publishProgress = (): void => {
      if (performance.now() < nextPublishTime) return;
      nextPublishTime = performance.now() + PROGRESS_INTERVAL_MS;
      publishResults();
    };
    runInTimeSlices(computeResults(), { signal: controller.signal, onSuspend: publishProgress }).then(
      ({ status }) => {
        if (status === "completed") publishResults();
      },
      (error: unknown) => {
        // An error thrown by a state updater reaches the nearest error boundary.
        setProgress(() => {
          throw error;
        });
      },
    );
    return () => controller.abort();
  }, [compute, inputs]);

  const results = progress?.inputs === inputs && progress.compute === compute ? progress.results : NO_RESULTS;
  return { results, isComplete: results.length === inputs.length };
}
