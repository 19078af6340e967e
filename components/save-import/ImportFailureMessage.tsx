import damagedIcon from "@iconify-icons/material-symbols/broken-image-outline-rounded";
import unreadableIcon from "@iconify-icons/material-symbols/cloud-off-outline-rounded";
import fileIcon from "@iconify-icons/material-symbols/draft-outline-rounded";
import versionIcon from "@iconify-icons/material-symbols/history-rounded";
import wrongFileIcon from "@iconify-icons/material-symbols/unknown-document-outline-rounded";
import tooLargeIcon from "@iconify-icons/material-symbols/weight-outline";
import { useEffect, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { MAX_SAVE_SIZE_MB } from "@/domain/save-file/readSaveFile";
import { Badge } from "@/ui/Badge";
import { EmptyState } from "@/ui/EmptyState";
import type { IconSource } from "@/ui/Icon";
import { Text } from "@/ui/Text";
import { spacing } from "@/ui/theme";
import type { ImportFailure } from "./useSaveReader";

const ICONS: Record<ImportFailure["status"], IconSource> = {
  unsupported: versionIcon,
  corrupted: damagedIcon,
  notWorldSave: wrongFileIcon,
  wrongExtension: wrongFileIcon,
  tooLarge: tooLargeIcon,
  unreadable: unreadableIcon,
};

interface ImportFailureMessageProps {
  failure: ImportFailure;
  fileName: string | null;
}

export function ImportFailureMessage({ failure, fileName }: ImportFailureMessageProps): ReactElement {
  const { t } = useTranslation("saveImport", { keyPrefix: "failure" });
  const [title, message] =
    failure.status === "unsupported"
      ? [t("unsupported"), t(`reason.${failure.reason}`)]
      : [t(`${failure.status}.title`), t(`${failure.status}.message`, { maxSize: MAX_SAVE_SIZE_MB })];

  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);

  return (
    <EmptyState icon={ICONS[failure.status]} tone="error" title={title} message={message}>
      <View style={styles.details}>
        {fileName !== null && <Badge icon={fileIcon} label={fileName} />}
        <Text variant="detail" color="muted">
          {t("unchanged")}
        </Text>
      </View>
    </EmptyState>
  );
}

const styles = StyleSheet.create({ details: { alignItems: "center", gap: spacing.sm } });
