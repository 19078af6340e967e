import backUpIcon from "@iconify-icons/material-symbols/ios-share-rounded";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useServices } from "@/context/runtime";
import { useWorldState } from "@/context/world";
import { writeBackup } from "@/domain/backup/writeBackup";
import { Row } from "@/ui/Row";
import { Spinner } from "@/ui/Spinner";
import { showToast } from "@/ui/Toast";

export function BackUpRow(): ReactElement {
  const { t } = useTranslation("settings");
  const { hashing, sharing } = useServices();
  const readAllWorlds = useWorldState((state) => state.readAllWorlds);
  const [isBusy, setIsBusy] = useState(false);

  async function shareBackup(): Promise<void> {
    setIsBusy(true);
    try {
      const { fileName, json } = await writeBackup(await readAllWorlds(), hashing.computeSha256);
      await sharing.shareJsonFile(fileName, json);
    } catch {
      showToast(t("backup.failed"), { tone: "error" });
    }
    setIsBusy(false);
  }

  return (
    <Row
      icon={backUpIcon}
      title={t("backup.title")}
      detail={t("backup.detail")}
      disabled={isBusy}
      trailing={isBusy && <Spinner />}
      onPress={() => void shareBackup()}
    />
  );
}
