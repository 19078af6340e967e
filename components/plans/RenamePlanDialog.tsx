import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { NameDialog } from "@/components/fields/NameDialog";
import { useCommit } from "@/context/world";
import { MAX_PLAN_NAME_LENGTH } from "@/domain/planner/planDefinition";
import { getRenamePlanWrites } from "@/domain/world/planList";

interface RenamePlanDialogProps {
  planId: string;
  name: string;
  onClose: () => void;
}

/** Changes only the name of a saved plan; its unsaved changes stay unsaved. */
export function RenamePlanDialog({ planId, name, onClose }: RenamePlanDialogProps): ReactElement {
  const { t } = useTranslation("editor");
  const commit = useCommit();

  async function renamePlan(nextName: string): Promise<void> {
    const result = await commit((data) => getRenamePlanWrites(data, planId, nextName));
    if (result.status === "committed") onClose();
  }

  return (
    <NameDialog
      title={t("name.renameTitle")}
      label={t("name.label")}
      maxLength={MAX_PLAN_NAME_LENGTH}
      initialName={name}
      onSave={renamePlan}
      onClose={onClose}
    />
  );
}
