import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/ui/Button";
import type { EditorProps } from "./editorSheet";
import { useSaveFlow } from "./useSaveFlow";

/** Save while the plan has unsaved changes, and Build otherwise. */
export function MainAction(props: EditorProps): ReactElement {
  const { t } = useTranslation(["editor", "common"]);
  const { requestSave } = useSaveFlow(props);
  const { hasChanges, plan } = props.editor;
  return (
    <Button
      label={hasChanges ? t("common:save") : t("actions.buildShort")}
      variant={hasChanges && plan ? "primary" : "raised"}
      disabled={!hasChanges && !plan}
      onPress={() => requestSave({ opensBuildView: !hasChanges })}
    />
  );
}
