import { useMemo, useState } from "react";
import { useSlicedResults } from "./useSlicedResults";

function runTask<Result>(task: () => Result): Result {
  return task();
}

/**
 * Runs the memoized `task` after rendering, so that the touch that caused it is answered first.
 * While `isPending`, `result` is that of the previous task, or undefined before the first one ends.
 */
export function useDeferredResult<Result>(task: () => Result): { result: Result | undefined; isPending: boolean } {
  const tasks = useMemo(() => [task], [task]);
  const { results, isComplete } = useSlicedResults(tasks, runTask<Result>);
  const [latestResults, setLatestResults] = useState(results);
  if (isComplete && results !== latestResults) setLatestResults(results);
  return { result: (isComplete ? results : latestResults)[0], isPending: !isComplete };
}
