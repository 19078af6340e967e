import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { PlanEditor } from "@/components/editor/usePlanEditor";
import { setMode } from "@/domain/planner/edits/targetEdits";
import type { PlanMode } from "@/domain/planner/planDefinition";
import { SegmentedControl } from "@/ui/SegmentedControl";

const MODES: readonly PlanMode[] = ["rate", "batch", "power"];

export function ModeSwitch({ editor }: { editor: PlanEditor }): ReactElement {
  const { t } = useTranslation("editor");
  return (
    <SegmentedControl
      label={t("mode.label")}
      options={MODES.map((mode) => ({ value: mode, label: t(`mode.${mode}`) }))}
      value={editor.definition.mode}
      onChange={(mode) => editor.applyEdit((current) => setMode(editor.context, current, mode))}
    />
  );
}
