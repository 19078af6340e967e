import addIcon from "@iconify-icons/material-symbols/add-rounded";
import supplyIcon from "@iconify-icons/material-symbols/local-shipping-outline-rounded";
import timerIcon from "@iconify-icons/material-symbols/timer-outline-rounded";
import maximizeIcon from "@iconify-icons/material-symbols/trending-up-rounded";
import objectiveIcon from "@iconify-icons/material-symbols/tune-rounded";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { EditorProps } from "@/components/editor/editorSheet";
import { useEditorLayout } from "@/components/editor/useEditorLayout";
import { Chip, ChipGroup } from "@/ui/Chip";

export function OptionChips({ editor, sheets }: EditorProps): ReactElement {
  const { t } = useTranslation("editor");
  const { mode, objective, suppliedInputs, maximization } = editor.definition;
  const objectiveName = t(`objective.${objective}.name`);
  return (
    <ChipGroup scroll={useEditorLayout() === "singlePane"}>
      {mode !== "power" && (
        <Chip
          icon={addIcon}
          label={t("target.add")}
          onPress={() => sheets.open({ kind: "targetPicker", replacedItemId: null })}
        />
      )}
      {mode === "batch" && editor.plan && (
        <Chip icon={timerIcon} label={t("finishTime.chip")} onPress={() => sheets.open({ kind: "finishTime" })} />
      )}
      <Chip
        icon={objectiveIcon}
        label={objectiveName}
        accessibilityLabel={t("objective.chip", { objective: objectiveName })}
        onPress={() => sheets.open({ kind: "objective" })}
      />
      {mode !== "batch" && (
        <Chip
          icon={maximizeIcon}
          label={t("maximize.chip")}
          value={maximization ? t("maximize.on") : undefined}
          onPress={() => sheets.open({ kind: "maximize" })}
        />
      )}
      <Chip
        icon={supplyIcon}
        label={t("supply.title")}
        value={suppliedInputs.length > 0 ? String(suppliedInputs.length) : undefined}
        onPress={() => sheets.open({ kind: "supply" })}
      />
    </ChipGroup>
  );
}
