import { useIsFocused } from "@react-navigation/native";
import { dequal } from "dequal/lite";
import { startTransition, useEffect, useState } from "react";
import { findImprovement, type Improvement } from "@/domain/planner/improvement";
import type { PlanEditor } from "./usePlanEditor";

const SETTLE_MS = 700;

/** Searches once edits have settled. The last offer stays until then, so that the list does not jump while typing. */
export function useImprovement({ context, definition, plan }: PlanEditor, isPaused: boolean): Improvement | null {
  const [improvement, setImprovement] = useState<Improvement | null>(null);
  const isActive = useIsFocused() && !isPaused;
  useEffect(() => {
    if (!isActive) return;
    const timer = setTimeout(() => {
      const found = findImprovement(context, definition);
      startTransition(() => setImprovement(found));
    }, SETTLE_MS);
    return () => clearTimeout(timer);
  }, [context, definition, isActive]);
  return dequal(improvement?.current.selectedRecipeIds, plan?.selectedRecipeIds) ? improvement : null;
}
