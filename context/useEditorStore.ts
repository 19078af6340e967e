import { useState } from "react";
import { EMPTY_PLAN_DEFINITION } from "@/domain/planner/planDefinition";
import { readSavedDefinition } from "@/domain/world/plans";
import { createEditorStore, type EditorStore } from "@/stores/editorStore";
import { useWorldStore } from "./world";

export type { EditorState, EditorStore, PlanEdit } from "@/stores/editorStore";

/** Starts from the draft of `planId`, else from the saved plan, else from an empty plan. */
export function useEditorStore(planId: string): EditorStore {
  const worldStore = useWorldStore();
  const [store] = useState(() => {
    const { data } = worldStore.getState();
    return createEditorStore(
      data.drafts.get(planId)?.definition ?? readSavedDefinition(data, planId) ?? EMPTY_PLAN_DEFINITION,
    );
  });
  return store;
}
