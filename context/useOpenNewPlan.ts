import { useNavigation } from "@react-navigation/native";
import { useCallback, useRef } from "react";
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
  const { push } = useAppNavigation();
  const navigation = useNavigation();
  const isWritingRef = useRef(false);
  return useCallback(
    async (newPlan) => {
      // A second press would leave a second draft behind.
      if (isWritingRef.current || !navigation.isFocused()) return;
      const planId = createId();
      if (newPlan) {
        isWritingRef.current = true;
        const result = await commit(() => [
          putRow("drafts", { ...newPlan, planId, updatedAt: new Date().toISOString() }),
        ]);
        isWritingRef.current = false;
        if (result.status === "failed") return;
      }
      push("PlanEditor", { planId });
    },
    [commit, createId, navigation, push],
  );
}
