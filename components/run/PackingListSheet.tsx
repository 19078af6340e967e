import boltIcon from "@iconify-icons/material-symbols/bolt-rounded";
import warningIcon from "@iconify-icons/material-symbols/warning-outline-rounded";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { formatItemAmount } from "@/components/game/gameWording";
import { ItemGlyph } from "@/components/game/Glyph";
import { useOpenItemLookup } from "@/components/game/useOpenItemLookup";
import { formatPower } from "@/components/points/pointWording";
import { useGame } from "@/context/world";
import type { MapPoint } from "@/domain/game/types";
import { getPackingList } from "@/domain/run/packingList";
import { Icon } from "@/ui/Icon";
import { Notice } from "@/ui/Notice";
import { Row, RowGroup } from "@/ui/Row";
import { Sheet } from "@/ui/Sheet";
import { Text } from "@/ui/Text";

interface PackingListSheetProps {
  points: readonly MapPoint[];
  isOpen: boolean;
  onClose: () => void;
}

export function PackingListSheet({ points, ...sheetProps }: PackingListSheetProps): ReactElement {
  const { t } = useTranslation(["run", "points"]);
  const game = useGame();
  const openItemLookup = useOpenItemLookup();
  const { items, power, stopCountByHazard } = getPackingList(points);
  return (
    <Sheet {...sheetProps} title={t("packing.title")} eyebrow={t("stops.left", { count: points.length })}>
      {items.length === 0 && !power ? (
        <Notice tone="success" message={t("packing.empty")} />
      ) : (
        <RowGroup label={t("packing.items")}>
          {items.map((item) => (
            <Row
              key={item.itemId}
              chevron
              leading={<ItemGlyph itemId={item.itemId} variant="bare" size={24} />}
              title={formatItemAmount(game, item)}
              onPress={() => openItemLookup(item.itemId)}
            />
          ))}
          {power && (
            <Row
              leading={<Icon icon={boltIcon} color="accent" />}
              title={t("packing.power", { power: formatPower(power.totalMW) })}
              detail={t("packing.powerDetail", { count: power.siteCount, peak: formatPower(power.peakMW) })}
            />
          )}
        </RowGroup>
      )}
      {stopCountByHazard.size > 0 && (
        <RowGroup label={t("packing.hazards")}>
          {Array.from(stopCountByHazard, ([hazard, count]) => (
            <Row
              key={hazard}
              leading={<Icon icon={warningIcon} color="warning" />}
              title={t(`points:hazard.${hazard}`)}
              trailing={<Text color="muted">{t("packing.stopCount", { count })}</Text>}
            />
          ))}
        </RowGroup>
      )}
      <Text variant="detail" color="muted">
        {t("packing.hazardNote")}
      </Text>
    </Sheet>
  );
}
