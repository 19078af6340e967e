import dateIcon from "@iconify-icons/material-symbols/calendar-today-outline-rounded";
import modIcon from "@iconify-icons/material-symbols/extension-outline-rounded";
import playTimeIcon from "@iconify-icons/material-symbols/schedule-outline-rounded";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { COLLECTIBLE_TYPES } from "@/domain/map/collected";
import { formatSignedNumber } from "@/domain/numbers/formatNumber";
import type { LoadedSave } from "@/domain/save-file/readSaveFile";
import {
  countMarks,
  UNLOCK_CATEGORIES,
  type ImportSummary,
  type MarkCategory,
} from "@/domain/save-import/importSummary";
import { formatDateTime, formatDuration } from "@/locales/formatTime";
import { Badge } from "@/ui/Badge";
import { Card } from "@/ui/Card";
import { StatTile, StatTileGroup } from "@/ui/StatTile";
import { Text } from "@/ui/Text";
import { spacing } from "@/ui/theme";
import { getSessionTitle } from "./sessionTitle";

const MAX_LARGE_TITLE_LENGTH = 30;

interface SaveOverviewProps {
  loadedSave: LoadedSave;
  summary: ImportSummary;
}

export const SaveOverview = memo(function SaveOverview({ loadedSave, summary }: SaveOverviewProps) {
  const { t } = useTranslation("saveImport");
  const { save, fileName } = loadedSave;
  const formatAdded = (categories: readonly MarkCategory[]): string =>
    formatSignedNumber(countMarks(summary.marked, categories));
  const title = getSessionTitle(save.sessionName);
  const unmarkedCount = countMarks(summary.unmarked);
  return (
    <Card>
      <View>
        <Text variant="detail" color="muted" numberOfLines={1}>
          {fileName}
        </Text>
        <Text role="heading" variant={title.length > MAX_LARGE_TITLE_LENGTH ? "heading" : "title"} numberOfLines={4}>
          {title}
        </Text>
      </View>
      <View style={styles.badges}>
        <Badge icon={playTimeIcon} label={t("save.playTime", { duration: formatDuration(save.playDurationSec) })} />
        <Badge icon={dateIcon} label={formatDateTime(save.savedAt)} />
        {save.isModded && <Badge icon={modIcon} label={t("save.modded")} />}
      </View>
      <StatTileGroup>
        <StatTile value={formatAdded(UNLOCK_CATEGORIES)} label={t("totals.unlocks")} />
        <StatTile value={formatAdded(COLLECTIBLE_TYPES)} label={t("totals.collectibles")} />
        <StatTile
          value={formatSignedNumber(-unmarkedCount)}
          label={t("totals.unmarked")}
          color={unmarkedCount > 0 ? "warning" : undefined}
        />
      </StatTileGroup>
    </Card>
  );
});

const styles = StyleSheet.create({ badges: { flexDirection: "row", flexWrap: "wrap", gap: spacing.xs } });
