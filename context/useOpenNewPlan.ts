import { useCallback } from "react";
import type { PlanDefinition } from "@/domain/planner/planDefinition";
import { putRow } from "@/domain/world/rowChanges";
import { useServices } from "./runtime";
import { useAppNavigation } from "./useAppNavigation";
import { useCommit } from "./world";

export interface NewPlan {
  definition: PlanDefinition;
  suggestedName: string;
}

/** Opens the editor on an empty plan, or on a draft of `newPlan`. */
export function useOpenNewPlan(): (newPlan?: NewPlan) => Promise<void> {
  const { createId } = useServices();
  const commit = useCommit();
  const navigation = useAppNavigation();
  return useCallback(
    async (newPlan) => {
      const planId = createId();
      if (newPlan) {
        const result = await commit(() => [
          putRow("drafts", { ...newPlan, planId, updatedAt: new Date().toISOString() }),
        ]);
        if (result.status === "failed") return;
      }
      navigation.push("PlanEditor", { planId });
    },
    [commit, createId, navigation],
  );
}
