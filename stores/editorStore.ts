import { createStore, type StoreApi } from "zustand/vanilla";
import type { PlanDefinition } from "@/domain/planner/planDefinition";
import { isSameDefinition } from "@/domain/world/plans";

export const MAX_UNDO_DEPTH = 100;

export type PlanEdit = (definition: PlanDefinition) => PlanDefinition;

export interface EditorState {
  definition: PlanDefinition;
  undoStack: readonly PlanDefinition[];
  redoStack: readonly PlanDefinition[];
  /** The `groupKey` of the last edit, while later edits can still join its undo entry. */
  openGroupKey: string | null;
  /** Consecutive edits with one `groupKey`, such as those of a slider drag, share an undo entry until `closeGroup`. */
  applyEdit: (edit: PlanEdit, groupKey?: string) => void;
  closeGroup: () => void;
  undo: () => void;
  redo: () => void;
  /** Replaces the definition without an undo entry. */
  replaceDefinition: (definition: PlanDefinition) => void;
}

export type EditorStore = StoreApi<EditorState>;

export function createEditorStore(initialDefinition: PlanDefinition): EditorStore {
  return createStore<EditorState>((set, get) => ({
    definition: initialDefinition,
    undoStack: [],
    redoStack: [],
    openGroupKey: null,
    applyEdit: (edit, groupKey) => {
      const { definition, undoStack, openGroupKey } = get();
      const editedDefinition = edit(definition);
      if (isSameDefinition(editedDefinition, definition)) return;
      set({
        definition: editedDefinition,
        undoStack: groupKey === openGroupKey ? undoStack : [...undoStack, definition].slice(-MAX_UNDO_DEPTH),
        redoStack: [],
        openGroupKey: groupKey ?? null,
      });
    },
    closeGroup: () => set({ openGroupKey: null }),
    undo: () => {
      const { definition, undoStack, redoStack } = get();
      const previous = undoStack.at(-1);
      if (!previous) return;
      set({
        definition: previous,
        undoStack: undoStack.slice(0, -1),
        redoStack: [...redoStack, definition],
        openGroupKey: null,
      });
    },
    redo: () => {
      const { definition, undoStack, redoStack } = get();
      const next = redoStack.at(-1);
      if (!next) return;
      set({
        definition: next,
        undoStack: [...undoStack, definition],
        redoStack: redoStack.slice(0, -1),
        openGroupKey: null,
      });
    },
    replaceDefinition: (definition) => set({ definition, openGroupKey: null }),
  }));
}
