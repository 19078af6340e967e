import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { CompareSheet } from "@/components/editor/compare/CompareSheet";
import type { EditorProps, EditorSheet } from "@/components/editor/editorSheet";
import { StepSheet } from "@/components/editor/step/StepSheet";
import { useSaveFlow } from "@/components/editor/useSaveFlow";
import { NameDialog } from "@/components/fields/NameDialog";
import { RenamePlanDialog } from "@/components/plans/RenamePlanDialog";
import { MAX_PLAN_NAME_LENGTH } from "@/domain/planner/planDefinition";
import { ActionsMenu } from "./ActionsMenu";
import { FinishTimeSheet } from "./FinishTimeSheet";
import { GeneratorSheet } from "./GeneratorSheet";
import { MaximizeSheet } from "./MaximizeSheet";
import { ObjectiveMenu } from "./ObjectiveMenu";
import { SummarySheet } from "./SummarySheet";
import { SupplySheet } from "./SupplySheet";
import { SurplusSheet } from "./SurplusSheet";
import { TargetPicker } from "./TargetPicker";

const OpenSheet = memo(function OpenSheet({ sheet, ...editorProps }: EditorProps & { sheet: EditorSheet }) {
  const { t } = useTranslation("editor");
  const { saveAs } = useSaveFlow(editorProps);
  const { editor, sheets } = editorProps;
  const props = { editor, sheets, onClose: () => sheets.close(sheet.kind) };
  switch (sheet.kind) {
    case "step":
      return <StepSheet {...props} stepId={sheet.stepId} />;
    case "compare":
      return <CompareSheet {...props} itemId={sheet.itemId} />;
    case "surplus":
      return <SurplusSheet {...props} surplus={sheet.surplus} />;
    case "targetPicker":
      return <TargetPicker {...props} replacedItemId={sheet.replacedItemId} />;
    case "generator":
      return <GeneratorSheet {...props} />;
    case "objective":
      return <ObjectiveMenu {...props} />;
    case "supply":
      return <SupplySheet {...props} />;
    case "maximize":
      return <MaximizeSheet {...props} />;
    case "finishTime":
      return <FinishTimeSheet {...props} />;
    case "summary":
      return <SummarySheet {...props} />;
    case "actions":
      return <ActionsMenu {...props} />;
    case "rename":
      return <RenamePlanDialog planId={editor.planId} name={editor.name} onClose={props.onClose} />;
    case "name":
      return (
        <NameDialog
          title={t("name.title")}
          label={t("name.label")}
          maxLength={MAX_PLAN_NAME_LENGTH}
          initialName={editor.name}
          onSave={(name) => saveAs(name, sheet)}
          onClose={props.onClose}
        />
      );
  }
});

export function EditorSheets({
  openSheets,
  ...editorProps
}: EditorProps & { openSheets: readonly EditorSheet[] }): ReactElement[] {
  return openSheets.map((sheet) => <OpenSheet key={sheet.kind} sheet={sheet} {...editorProps} />);
}
