import type { ItemAmount } from "@/domain/game/types";
import type { PlanEditor } from "./usePlanEditor";

export type EditorSheet =
  | { kind: "step"; stepId: string }
  | { kind: "compare"; itemId: string }
  | { kind: "surplus"; surplus: ItemAmount }
  /** A null `replacedItemId` adds a target. */
  | { kind: "targetPicker"; replacedItemId: string | null }
  | { kind: "generator" | "objective" | "supply" | "maximize" | "finishTime" | "summary" | "actions" | "rename" }
  /** Asks for the name at the first save. */
  | { kind: "name"; opensBuildView: boolean };

export interface SheetControls {
  /** Replaces every open sheet. */
  open: (sheet: EditorSheet) => void;
  /** Opens `sheet` above the open sheets. */
  push: (sheet: EditorSheet) => void;
  close: (kind: EditorSheet["kind"]) => void;
  closeAll: () => void;
}

export interface EditorProps {
  editor: PlanEditor;
  sheets: SheetControls;
}

export interface EditorSheetProps extends EditorProps {
  onClose: () => void;
}
