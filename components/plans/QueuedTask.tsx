import { useIsFocused } from "@react-navigation/native";
import { useEffect } from "react";
import { TAB_PREFERENCE, usePreference } from "@/context/preferences";
import { yieldToEventLoop } from "@/domain/scheduling/timeSlices";

let queueTail = Promise.resolve();

/** Runs one task per turn of the event loop, since a screenful of solves in one turn would delay touches. */
function enqueueTask(task: () => void, signal: AbortSignal): void {
  queueTail = queueTail.then(() => (signal.aborted ? undefined : yieldToEventLoop()));
  // Branches off the queue, so that a task that throws does not stop the later ones.
  void queueTail.then(() => {
    if (!signal.aborted) task();
  });
}

/**
 * Runs `task` once Planner home is in view, unless it unmounts first. It is a component rather than a hook so that
 * navigating does not render its parent again.
 */
export function QueuedTask({ task }: { task: () => void }): null {
  const isFocused = useIsFocused();
  const [tab] = usePreference(TAB_PREFERENCE);
  const isInView = isFocused && tab === "planner";

  useEffect(() => {
    if (!isInView) return;
    const controller = new AbortController();
    enqueueTask(task, controller.signal);
    return () => controller.abort();
  }, [isInView, task]);

  return null;
}
