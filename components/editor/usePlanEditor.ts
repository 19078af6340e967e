import { useDeferredValue, useMemo, useState } from "react";
import { useDebouncedCallback } from "use-debounce";
import { useStore } from "zustand";
import { useEditorStore, type EditorStore, type PlanEdit } from "@/context/useEditorStore";
import { usePlanContext } from "@/context/usePlanContext";
import { useWorldData, useWorldStore } from "@/context/world";
import { keepSelection } from "@/domain/planner/edits/selectionEdits";
import type { EditContext } from "@/domain/planner/planContext";
import { EMPTY_PLAN_DEFINITION, type PlanDefinition } from "@/domain/planner/planDefinition";
import type { PlanResult, SolvedPlan } from "@/domain/planner/planResult";
import { solvePlan } from "@/domain/planner/solvePlan";
import { hasUnsavedChanges } from "@/domain/world/drafts";
import { getSavePlanWrites, readSavedDefinition } from "@/domain/world/plans";
import { suggestPlanName } from "./suggestPlanName";
import { useDraftAutosave } from "./useDraftAutosave";

const UNDO_GROUP_TIMEOUT_MS = 800;

interface EditorActions {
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

export interface PlanEditor extends EditorActions {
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

function useEditorActions(store: EditorStore, planId: string, context: EditContext): EditorActions {
  const worldStore = useWorldStore();
  const scheduleCloseGroup = useDebouncedCallback(store.getState().closeGroup, UNDO_GROUP_TIMEOUT_MS);
  return useMemo(() => {
    const { applyEdit, undo, redo, replaceDefinition } = store.getState();
    return {
      undo,
      redo,
      applyEdit: (edit, groupKey) => {
        scheduleCloseGroup.cancel();
        applyEdit(edit, groupKey);
      },
      applyFieldEdit: (edit, groupKey) => {
        applyEdit(edit, groupKey);
        scheduleCloseGroup();
      },
      discardChanges: () =>
        applyEdit(() => readSavedDefinition(worldStore.getState().data, planId) ?? EMPTY_PLAN_DEFINITION),
      savePlan: async (name) => {
        const { definition } = store.getState();
        const keptDefinition = keepSelection(definition, solvePlan(context, definition));
        const { status } = await worldStore
          .getState()
          .commit((data) => getSavePlanWrites(data, planId, name, keptDefinition));
        if (status === "failed") return false;
        // An edit made during the write stays as an unsaved change.
        if (store.getState().definition === definition) replaceDefinition(keptDefinition);
        return true;
      },
    };
  }, [context, planId, scheduleCloseGroup, store, worldStore]);
}

/**
 * An edit is solved in an interruptible pass, after its tap or keystroke is painted. With `isImmediate` it is solved at
 * once, as the stream of touches on a slider would keep interrupting that pass.
 */
export function usePlanEditor(planId: string, { isImmediate }: { isImmediate: boolean }): PlanEditor {
  const plans = useWorldData((data) => data.plans);
  const overrides = useWorldData((data) => data.overrides);
  const store = useEditorStore(planId);
  const storedDefinition = useStore(store, (state) => state.definition);
  const deferredDefinition = useDeferredValue(storedDefinition);
  const definition = isImmediate ? storedDefinition : deferredDefinition;
  const canUndo = useStore(store, (state) => state.undoStack.length > 0);
  const canRedo = useStore(store, (state) => state.redoStack.length > 0);

  const isSaved = plans.has(planId);
  const planContext = usePlanContext(definition.maximization?.source === "claims");
  const context = useMemo(() => ({ ...planContext, isSaved }), [planContext, isSaved]);
  const result = useMemo(() => solvePlan(context, definition), [context, definition]);
  const actions = useEditorActions(store, planId, context);

  const givenName = useGivenName(planId, context);
  const name = plans.get(planId)?.name ?? givenName ?? suggestPlanName(context.game, definition);
  const hasChanges = hasUnsavedChanges({ plans, overrides }, planId, definition);
  useDraftAutosave(store, planId, name);

  return useMemo(() => {
    const plan = result.status === "solved" ? result : null;
    return { ...actions, planId, name, context, definition, result, plan, hasChanges, canUndo, canRedo };
  }, [actions, planId, name, context, definition, result, hasChanges, canUndo, canRedo]);
}
