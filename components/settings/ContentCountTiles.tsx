import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { ContentCounts } from "@/domain/backup/countContents";
import { formatNumber } from "@/domain/numbers/formatNumber";
import { StatTile, StatTileGroup } from "@/ui/StatTile";

export function ContentCountTiles({ counts }: { counts: Partial<ContentCounts> }): ReactElement {
  const { t } = useTranslation("settings");
  return (
    <StatTileGroup>
      {(Object.entries(counts) as [keyof ContentCounts, number][]).map(([kind, count]) => (
        <StatTile key={kind} value={formatNumber(count)} label={t(`counts.${kind}`, { count })} />
      ))}
    </StatTileGroup>
  );
}
