import { useCallback } from "react";
import type { PlanDefinition } from "@/domain/planner/planDefinition";
import { findIdenticalDraft } from "@/domain/world/drafts";
import { putRow } from "@/domain/world/rowChanges";
import { useServices } from "./runtime";
import { useAppNavigation } from "./useAppNavigation";
import { useCommit } from "./world";

export interface NewPlan {
  definition: PlanDefinition;
  suggestedName: string;
}

/** Opens the editor on an empty plan, or on a draft of `newPlan`. An identical draft that was never saved is reused. */
export function useOpenNewPlan(): (newPlan?: NewPlan) => Promise<void> {
  const { createId } = useServices();
  const commit = useCommit();
  const navigation = useAppNavigation();
  return useCallback(
    async (newPlan) => {
      let planId = createId();
      if (newPlan) {
        const result = await commit((data) => {
          planId = findIdenticalDraft(data, newPlan)?.planId ?? planId;
          return [putRow("drafts", { ...newPlan, planId, updatedAt: new Date().toISOString() })];
        });
        if (result.status === "failed") return;
      }
      navigation.push("PlanEditor", { planId });
    },
    [commit, createId, navigation],
  );
}
