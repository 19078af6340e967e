import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { EditorSheetProps } from "@/components/editor/editorSheet";
import { setObjective } from "@/domain/planner/edits/selectionEdits";
import type { Objective } from "@/domain/planner/planDefinition";
import { Menu } from "@/ui/Menu";

const OBJECTIVES: readonly Objective[] = ["fewestResources", "standardRecipes", "spareRareResources", "leastPower"];

export function ObjectiveMenu({ editor, onClose }: EditorSheetProps): ReactElement {
  const { t } = useTranslation("editor");
  const items = OBJECTIVES.map((objective) => ({
    label: t(`objective.${objective}.name`),
    detail: t(`objective.${objective}.detail`),
    selected: objective === editor.definition.objective,
    onPress: () => editor.applyEdit((current) => setObjective(editor.context, current, objective)),
  }));
  return <Menu isOpen title={t("objective.title")} items={items} onClose={onClose} />;
}
