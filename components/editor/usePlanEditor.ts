import { useMemo, useState } from "react";
import { useDebouncedCallback } from "use-debounce";
import { useStore } from "zustand";
import { useEditorStore, type PlanEdit } from "@/context/useEditorStore";
import { usePlanContext } from "@/context/usePlanContext";
import { useCommit, useWorldData, useWorldStore } from "@/context/world";
import { keepSelection } from "@/domain/planner/edits/selectionEdits";
import type { EditContext } from "@/domain/planner/planContext";
import { EMPTY_PLAN_DEFINITION, type PlanDefinition } from "@/domain/planner/planDefinition";
import type { PlanResult, SolvedPlan } from "@/domain/planner/planResult";
import { solvePlan } from "@/domain/planner/solvePlan";
import { hasUnsavedChanges } from "@/domain/world/drafts";
import { getSavePlanWrites, readSavedDefinition } from "@/domain/world/plans";
import { suggestPlanName } from "./suggestPlanName";
import { useDraftAutosave } from "./useDraftAutosave";

export const UNDO_GROUP_TIMEOUT_MS = 800;

export interface PlanEditor {
  planId: string;
  /** The saved name, or a suggestion until the first save. */
  name: string;
  context: EditContext;
  definition: PlanDefinition;
  result: PlanResult;
  /** `result` if it is solved. */
  plan: SolvedPlan | null;
  hasChanges: boolean;
  canUndo: boolean;
  canRedo: boolean;
  /** Edits with one `groupKey` share an undo entry until `applyFieldEdit` ends the group. */
  applyEdit: (edit: PlanEdit, groupKey?: string) => void;
  /** For typed values: the keystrokes of one number share an undo entry, which a pause ends. */
  applyFieldEdit: (edit: PlanEdit, groupKey: string) => void;
  undo: () => void;
  redo: () => void;
  discardChanges: () => void;
  /** Resolves to false when the write failed. */
  savePlan: (name: string) => Promise<boolean>;
}

/** A name that came with the draft, such as an elevator phase's. A name derived from the targets follows them instead. */
function useGivenName(planId: string, context: EditContext): string | null {
  const worldStore = useWorldStore();
  const [givenName] = useState(() => {
    const draft = worldStore.getState().data.drafts.get(planId);
    return draft && draft.suggestedName !== suggestPlanName(context.game, draft.definition)
      ? draft.suggestedName
      : null;
  });
  return givenName;
}

export function usePlanEditor(planId: string): PlanEditor {
  const worldStore = useWorldStore();
  const commit = useCommit();
  const plans = useWorldData((data) => data.plans);
  const overrides = useWorldData((data) => data.overrides);
  const store = useEditorStore(planId);
  const { applyEdit, closeGroup, undo, redo, replaceDefinition } = store.getState();
  const definition = useStore(store, (state) => state.definition);
  const canUndo = useStore(store, (state) => state.undoStack.length > 0);
  const canRedo = useStore(store, (state) => state.redoStack.length > 0);

  const isSaved = plans.has(planId);
  const planContext = usePlanContext(definition.maximization?.source === "claims");
  const context = useMemo(() => ({ ...planContext, isSaved }), [planContext, isSaved]);
  const result = useMemo(() => solvePlan(context, definition), [context, definition]);

  const givenName = useGivenName(planId, context);
  const name = plans.get(planId)?.name ?? givenName ?? suggestPlanName(context.game, definition);
  useDraftAutosave(store, planId, name);
  const scheduleCloseGroup = useDebouncedCallback(closeGroup, UNDO_GROUP_TIMEOUT_MS);

  async function savePlan(planName: string): Promise<boolean> {
    const keptDefinition = keepSelection(definition, result);
    const { status } = await commit((data) => getSavePlanWrites(data, planId, planName, keptDefinition));
    if (status === "failed") return false;
    // An edit made during the write stays as an unsaved change.
    if (store.getState().definition === definition) replaceDefinition(keptDefinition);
    return true;
  }

  return {
    planId,
    name,
    context,
    definition,
    result,
    plan: result.status === "solved" ? result : null,
    hasChanges: hasUnsavedChanges({ plans, overrides }, planId, definition),
    canUndo,
    canRedo,
    applyEdit: (edit, groupKey) => {
      scheduleCloseGroup.cancel();
      applyEdit(edit, groupKey);
    },
    applyFieldEdit: (edit, groupKey) => {
      applyEdit(edit, groupKey);
      scheduleCloseGroup();
    },
    undo,
    redo,
    discardChanges: () =>
      applyEdit(() => readSavedDefinition(worldStore.getState().data, planId) ?? EMPTY_PLAN_DEFINITION),
    savePlan,
  };
}
