import { useMemo, useState } from "react";
import type { EditorSheet, SheetControls } from "./editorSheet";

export function useSheetStack(): [readonly EditorSheet[], SheetControls] {
  const [stack, setStack] = useState<readonly EditorSheet[]>([]);
  const controls = useMemo<SheetControls>(
    () => ({
      open: (sheet) => setStack([sheet]),
      push: (sheet) => setStack((current) => [...current.filter(({ kind }) => kind !== sheet.kind), sheet]),
      close: (kind) => setStack((current) => current.filter((sheet) => sheet.kind !== kind)),
      closeAll: () => setStack([]),
    }),
    [],
  );
  return [stack, controls];
}
