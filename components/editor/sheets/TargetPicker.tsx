import { useCallback, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { EditorSheetProps } from "@/components/editor/editorSheet";
import { ItemPickerSheet } from "@/components/game/ItemPickerSheet";
import type { Item } from "@/domain/game/types";
import { setTargets } from "@/domain/planner/edits/targetEdits";

export function TargetPicker({
  editor,
  replacedItemId,
  onClose,
}: EditorSheetProps & { replacedItemId: string | null }): ReactElement {
  const { t } = useTranslation("editor");
  const { targets } = editor.definition;
  const isNewTarget = useCallback((item: Item) => targets.every(({ itemId }) => itemId !== item.id), [targets]);

  function selectItem(itemId: string): void {
    const nextTargets = replacedItemId
      ? targets.map((target) => (target.itemId === replacedItemId ? { itemId } : target))
      : [...targets, { itemId }];
    editor.applyEdit((current) => setTargets(editor.context, current, nextTargets));
    onClose();
  }

  return (
    <ItemPickerSheet
      isOpen
      title={t(replacedItemId ? "target.change" : "target.add")}
      filter={isNewTarget}
      onSelect={selectItem}
      onClose={onClose}
    />
  );
}
