import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { MAX_BACKUP_SIZE_MB, type BackupFailure } from "@/domain/backup/readBackup";
import { Button } from "@/ui/Button";
import { Notice } from "@/ui/Notice";
import { Sheet } from "@/ui/Sheet";

export type RestoreFailure = BackupFailure | { status: "unreadable" };

export function RestoreFailureSheet({
  failure,
  onClose,
}: {
  failure: RestoreFailure;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation(["settings", "common"]);
  return (
    <Sheet isOpen onClose={onClose} title={t("restore.failedTitle")}>
      <Notice
        tone="error"
        title={t("restore.unchanged")}
        message={t(`restore.failures.${failure.status}`, { ...failure, maxSizeMB: MAX_BACKUP_SIZE_MB })}
      />
      <Button label={t("common:done")} size="large" onPress={onClose} />
    </Sheet>
  );
}
