import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useSaveImportActions } from "@/context/saveImport";
import { useWorldData } from "@/context/world";
import { getUndoableImport } from "@/domain/save-import/snapshot";
import { formatRelativeTime } from "@/locales/formatTime";
import { Button } from "@/ui/Button";
import { Card } from "@/ui/Card";
import { Text } from "@/ui/Text";
import { showToast } from "@/ui/Toast";
import { getSessionTitle } from "./sessionTitle";

const MIN_TEXT_WIDTH = 130;
/** Fits a name of 60 characters on a small phone. A save file can hold a longer one. */
const MAX_NAME_LINES = 4;

/** Renders nothing unless the active world's last import can be undone. */
export function UndoImportBanner(): ReactNode {
  const { t } = useTranslation("saveImport", { keyPrefix: "banner" });
  const snapshot = useWorldData(getUndoableImport);
  const { undoImport } = useSaveImportActions();
  const { fontScale } = useWindowDimensions();
  const [isUndoing, setIsUndoing] = useState(false);
  if (!snapshot) return null;

  async function undoAndReport(): Promise<void> {
    setIsUndoing(true);
    const result = await undoImport();
    setIsUndoing(false);
    if ("redo" in result) showToast(t(result.status), { action: { label: t("redo"), onPress: result.redo } });
  }

  // The banner stays until the next import, so it is one row unless large text needs the whole width.
  return (
    <Card variant="filled" style={styles.banner}>
      <View accessible style={[styles.lines, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
        <Text variant="detailStrong" numberOfLines={MAX_NAME_LINES}>
          {getSessionTitle(snapshot.sessionName)}
        </Text>
        <Text variant="detail" color="muted">
          {t("importedAt", { time: formatRelativeTime(snapshot.importedAt) })}
        </Text>
      </View>
      <Button label={t("undo")} variant="raised" busy={isUndoing} onPress={() => void undoAndReport()} />
    </Card>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "flex-end",
    paddingVertical: 8,
    paddingRight: 8,
  },
  lines: { flexGrow: 1, flexShrink: 1 },
});
