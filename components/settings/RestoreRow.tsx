import restoreIcon from "@iconify-icons/material-symbols/settings-backup-restore-rounded";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useRuntime } from "@/context/runtime";
import { readBackup, type BackupResult } from "@/domain/backup/readBackup";
import { Row } from "@/ui/Row";
import { Spinner } from "@/ui/Spinner";
import { RestoreFailureSheet, type RestoreFailure } from "./RestoreFailureSheet";
import { RestoreSummarySheet } from "./RestoreSummarySheet";

export function RestoreRow(): ReactElement {
  const { t } = useTranslation("settings");
  const { services, selectors, worldStore } = useRuntime();
  const [isBusy, setIsBusy] = useState(false);
  const [result, setResult] = useState<BackupResult | RestoreFailure | null>(null);

  async function pickBackup(): Promise<BackupResult | null> {
    const file = await services.files.pickFile();
    if (!file) return null;
    const { data } = worldStore.getState();
    const tables = { game: selectors.selectGame(data), mapData: selectors.selectMapData(data) };
    return readBackup(file, { ...tables, computeSha256: services.hashing.computeSha256 }).finally(file.release);
  }

  async function openBackup(): Promise<void> {
    setIsBusy(true);
    setResult(await pickBackup().catch(() => ({ status: "unreadable" as const })));
    setIsBusy(false);
  }

  const closeSheet = (): void => setResult(null);
  return (
    <>
      <Row
        icon={restoreIcon}
        title={t("restore.title")}
        detail={t("restore.detail")}
        disabled={isBusy}
        trailing={isBusy && <Spinner />}
        onPress={() => void openBackup()}
      />
      {result?.status === "valid" && <RestoreSummarySheet backup={result} onClose={closeSheet} />}
      {result && result.status !== "valid" && <RestoreFailureSheet failure={result} onClose={closeSheet} />}
    </>
  );
}
