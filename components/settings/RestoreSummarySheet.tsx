import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useWorldState } from "@/context/world";
import { countContents } from "@/domain/backup/countContents";
import type { Backup } from "@/domain/backup/readBackup";
import { formatDateTime } from "@/locales/formatTime";
import { Button } from "@/ui/Button";
import { Notice } from "@/ui/Notice";
import { Sheet } from "@/ui/Sheet";
import { spacing, useIsShort } from "@/ui/theme";
import { showToast } from "@/ui/Toast";
import { ContentCountTiles } from "./ContentCountTiles";

export function RestoreSummarySheet({ backup, onClose }: { backup: Backup; onClose: () => void }): ReactElement {
  const { t } = useTranslation(["settings", "common"]);
  const readAllWorlds = useWorldState((state) => state.readAllWorlds);
  const replaceWorlds = useWorldState((state) => state.replaceWorlds);
  const isShort = useIsShort();
  const [isRestoring, setIsRestoring] = useState(false);

  async function restoreBackup(): Promise<void> {
    setIsRestoring(true);
    // A restore is also the way out of unreadable data, so a failed read only forgoes the undo.
    const previousContents = await readAllWorlds().catch(() => null);
    const isRestored = await replaceWorlds(backup.contents);
    setIsRestoring(false);
    if (!isRestored) return;
    onClose();
    showToast(t("restore.done"), { onUndo: previousContents ? () => replaceWorlds(previousContents) : undefined });
  }

  return (
    <Sheet
      isOpen
      onClose={onClose}
      eyebrow={t("restore.madeOn", { date: formatDateTime(backup.createdAt) })}
      title={t("restore.summaryTitle")}
    >
      <ContentCountTiles counts={countContents(backup.contents)} />
      {backup.skippedIdCount > 0 && (
        <Notice message={t("restore.skipped", { count: backup.skippedIdCount, version: backup.gameDataVersion })} />
      )}
      <Notice tone="warning" message={t("restore.warning")} />
      <View style={[styles.buttons, isShort && styles.buttonRow]}>
        <Button
          label={t("restore.confirm")}
          variant="destructive"
          size="large"
          busy={isRestoring}
          onPress={() => void restoreBackup()}
          style={isShort && styles.rowButton}
        />
        <Button
          label={t("common:cancel")}
          size="large"
          disabled={isRestoring}
          onPress={onClose}
          style={isShort && styles.rowButton}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: spacing.sm },
  buttonRow: { flexDirection: "row-reverse", flexWrap: "wrap" },
  rowButton: { flexGrow: 1 },
});
