import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import type { ContentCounts } from "@/domain/backup/countContents";
import { formatNumber } from "@/domain/numbers/formatNumber";
import { StatTile, StatTileGroup } from "@/ui/StatTile";
import { useIsShort } from "@/ui/theme";

export function ContentCountTiles({ counts }: { counts: Partial<ContentCounts> }): ReactElement {
  const { t } = useTranslation("settings");
  const isShort = useIsShort();
  return (
    <StatTileGroup>
      {(Object.entries(counts) as [keyof ContentCounts, number][]).map(([kind, count]) => (
        <StatTile
          key={kind}
          value={formatNumber(count)}
          label={t(`counts.${kind}`, { count })}
          style={isShort && styles.singleRowTile}
        />
      ))}
    </StatTileGroup>
  );
}

const styles = StyleSheet.create({ singleRowTile: { minWidth: "15%" } });
