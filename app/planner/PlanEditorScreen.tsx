import moreIcon from "@iconify-icons/material-symbols/more-horiz";
import redoIcon from "@iconify-icons/material-symbols/redo-rounded";
import undoIcon from "@iconify-icons/material-symbols/undo-rounded";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { ScreenProps } from "@/app/screenProps";
import { EditorBody } from "@/components/editor/EditorBody";
import { FirstTargetSearch } from "@/components/editor/inputs/FirstTargetSearch";
import { EditorSheets } from "@/components/editor/sheets/EditorSheets";
import { useEditorLayout } from "@/components/editor/useEditorLayout";
import { usePlanEditor } from "@/components/editor/usePlanEditor";
import { useSheetStack } from "@/components/editor/useSheetStack";
import { useAppNavigation } from "@/context/useAppNavigation";
import { IconButton } from "@/ui/IconButton";
import { Screen } from "@/ui/Screen";

export function PlanEditorScreen({ route }: ScreenProps<"PlanEditor">): ReactElement {
  const { t } = useTranslation(["editor", "common"]);
  const navigation = useAppNavigation();
  const hasTwoPanes = useEditorLayout() !== "singlePane";
  const [openSheets, sheets] = useSheetStack();
  const editor = usePlanEditor(route.params.planId, { isImmediate: openSheets.some(({ kind }) => kind === "step") });
  const { mode, targets } = editor.definition;
  const needsTarget = mode !== "power" && targets.length === 0;

  return (
    <Screen
      title={editor.name}
      eyebrow={t(editor.hasChanges ? "mode.draftEyebrow" : "mode.eyebrow", { mode: t(`mode.${mode}`) })}
      onBack={navigation.goBack}
      fullWidth={hasTwoPanes && !needsTarget}
      extendsToBottom
      actions={
        <>
          {(editor.canUndo || editor.canRedo) && (
            <IconButton icon={undoIcon} label={t("actions.undo")} disabled={!editor.canUndo} onPress={editor.undo} />
          )}
          {(hasTwoPanes || needsTarget) && (editor.canUndo || editor.canRedo) && (
            <IconButton icon={redoIcon} label={t("actions.redo")} disabled={!editor.canRedo} onPress={editor.redo} />
          )}
          {!needsTarget && (
            <IconButton icon={moreIcon} label={t("actions.label")} onPress={() => sheets.open({ kind: "actions" })} />
          )}
        </>
      }
    >
      {needsTarget ? (
        <FirstTargetSearch editor={editor} />
      ) : (
        <EditorBody editor={editor} sheets={sheets} openSheets={openSheets} />
      )}
      <EditorSheets editor={editor} sheets={sheets} openSheets={openSheets} />
    </Screen>
  );
}
