import { dequal } from "dequal/lite";
import { useEffect, useState } from "react";
import { findImprovement, type Improvement } from "@/domain/planner/improvement";
import type { PlanEditor } from "./usePlanEditor";

const SETTLE_MS = 700;

/** Searches once edits have settled. The last offer stays until then, so that the list does not jump while typing. */
export function useImprovement({ context, definition, plan }: PlanEditor, isPaused: boolean): Improvement | null {
  const [improvement, setImprovement] = useState<Improvement | null>(null);
  useEffect(() => {
    if (isPaused) return;
    const timer = setTimeout(() => setImprovement(findImprovement(context, definition)), SETTLE_MS);
    return () => clearTimeout(timer);
  }, [context, definition, isPaused]);
  return dequal(improvement?.current.selectedRecipeIds, plan?.selectedRecipeIds) ? improvement : null;
}
