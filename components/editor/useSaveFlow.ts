import { useTranslation } from "react-i18next";
import { useAppNavigation } from "@/context/useAppNavigation";
import { playHaptic } from "@/ui/haptics";
import { showToast } from "@/ui/Toast";
import type { EditorProps } from "./editorSheet";

interface SaveOptions {
  /** The Build view shows only saved plans, so it opens after the save. */
  opensBuildView: boolean;
}

interface SaveFlow {
  saveAs: (name: string, options: SaveOptions) => Promise<void>;
  /** Saves what is unsaved, asking for a name the first time. */
  requestSave: (options: SaveOptions) => void;
}

export function useSaveFlow({ editor, sheets }: EditorProps): SaveFlow {
  const { t } = useTranslation("editor");
  const navigation = useAppNavigation();
  const openBuildView = (): void => navigation.push("BuildView", { planId: editor.planId });

  async function saveAs(name: string, { opensBuildView }: SaveOptions): Promise<void> {
    if (!(await editor.savePlan(name))) return;
    sheets.closeAll();
    playHaptic("completion");
    if (opensBuildView) openBuildView();
    else showToast(t("saved"));
  }

  function requestSave(options: SaveOptions): void {
    if (!editor.context.isSaved) sheets.open({ kind: "name", ...options });
    else if (editor.hasChanges) void saveAs(editor.name, options);
    else if (options.opensBuildView) openBuildView();
  }

  return { saveAs, requestSave };
}
