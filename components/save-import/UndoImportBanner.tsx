import importedIcon from "@iconify-icons/material-symbols/task-outline-rounded";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { StyleProp, ViewStyle } from "react-native";
import { useSaveImportActions } from "@/context/saveImport";
import { useWorldData } from "@/context/world";
import { getUndoableImport } from "@/domain/save-import/snapshot";
import { formatDateTime } from "@/locales/formatTime";
import { Notice } from "@/ui/Notice";
import { showToast } from "@/ui/Toast";
import { getSessionTitle } from "./sessionTitle";

/** Renders nothing unless the active world's last import can be undone. */
export function UndoImportBanner({ style }: { style?: StyleProp<ViewStyle> }): ReactNode {
  const { t } = useTranslation("saveImport", { keyPrefix: "banner" });
  const snapshot = useWorldData(getUndoableImport);
  const { undoImport } = useSaveImportActions();
  const [isUndoing, setIsUndoing] = useState(false);
  if (!snapshot) return null;

  async function undoAndReport(): Promise<void> {
    setIsUndoing(true);
    const outcome = await undoImport();
    setIsUndoing(false);
    if (outcome !== "failed") showToast(t(outcome));
  }

  return (
    <Notice
      icon={importedIcon}
      title={t("title", { sessionName: getSessionTitle(snapshot.sessionName) })}
      message={formatDateTime(snapshot.importedAt)}
      action={{ label: t("undo"), busy: isUndoing, onPress: () => void undoAndReport() }}
      style={style}
    />
  );
}
