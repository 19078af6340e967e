import { useTranslation } from "react-i18next";
import { useAppNavigation } from "@/context/useAppNavigation";
import { playHaptic } from "@/ui/haptics";
import { showToast } from "@/ui/Toast";
import type { EditorProps, SavedPlanRoute } from "./editorSheet";

interface SaveFlow {
  saveAs: (name: string, nextRoute?: SavedPlanRoute) => Promise<void>;
  /** Saves what is unsaved, asking for a name the first time, and then opens `nextRoute`. */
  requestSave: (nextRoute?: SavedPlanRoute) => void;
}

export function useSaveFlow({ editor, sheets }: EditorProps): SaveFlow {
  const { t } = useTranslation("editor");
  const navigation = useAppNavigation();

  async function saveAs(name: string, nextRoute?: SavedPlanRoute): Promise<void> {
    if (!(await editor.savePlan(name))) return;
    sheets.closeAll();
    playHaptic("completion");
    if (nextRoute) navigation.push(nextRoute, { planId: editor.planId });
    else showToast(t("saved"));
  }

  function requestSave(nextRoute?: SavedPlanRoute): void {
    if (!editor.context.isSaved) sheets.open({ kind: "name", nextRoute });
    else if (editor.hasChanges) void saveAs(editor.name, nextRoute);
    else if (nextRoute) navigation.push(nextRoute, { planId: editor.planId });
  }

  return { saveAs, requestSave };
}
