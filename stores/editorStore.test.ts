import { EMPTY_PLAN_DEFINITION } from "@/domain/planner/planDefinition";
import { createEditorStore, MAX_UNDO_DEPTH } from "./editorStore";

function createPlateEditor() {
  const createDefinition = (ratePerMin: number) => ({
    ...EMPTY_PLAN_DEFINITION,
    targets: [{ itemId: "Desc_IronPlate_C", ratePerMin }],
  });
  const store = createEditorStore(createDefinition(20));
  return {
    ...store.getState(),
    getState: store.getState,
    getRate: () => store.getState().definition.targets[0]?.ratePerMin,
    setRate: (rate: number, groupKey?: string) => store.getState().applyEdit(() => createDefinition(rate), groupKey),
  };
}

test("undo reverts one edit at a time", () => {
  const editor = createPlateEditor();
  editor.setRate(30);
  editor.setRate(40);
  editor.undo();
  expect(editor.getRate()).toBe(30);
});

test("redo applies an undone edit again", () => {
  const editor = createPlateEditor();
  editor.setRate(30);
  editor.undo();
  editor.redo();
  expect(editor.getRate()).toBe(30);
});

test("an edit after undo clears the redo stack", () => {
  const editor = createPlateEditor();
  editor.setRate(30);
  editor.undo();
  editor.setRate(50);
  expect(editor.getState().redoStack).toEqual([]);
});

test("edits with one group key share an undo entry", () => {
  const editor = createPlateEditor();
  for (const rate of [21, 22, 23]) editor.setRate(rate, "drag");
  editor.undo();
  expect(editor.getRate()).toBe(20);
});

test("closing a group starts a new undo entry for the same key", () => {
  const editor = createPlateEditor();
  editor.setRate(21, "drag");
  editor.closeGroup();
  editor.setRate(22, "drag");
  editor.undo();
  expect(editor.getRate()).toBe(21);
});

test("an edit that changes nothing adds no undo entry", () => {
  const editor = createPlateEditor();
  editor.setRate(20);
  expect(editor.getState().undoStack).toEqual([]);
});

test("the undo stack is limited to MAX_UNDO_DEPTH entries", () => {
  const editor = createPlateEditor();
  for (let index = 0; index <= MAX_UNDO_DEPTH; index += 1) editor.setRate(100 + index);
  expect(editor.getState().undoStack).toHaveLength(MAX_UNDO_DEPTH);
});
