import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { formatOffset } from "@/components/points/offsetWording";
import { PointGlyph } from "@/components/points/PointGlyph";
import { getPointName } from "@/components/points/pointWording";
import { useGame, useWorldData } from "@/context/world";
import type { MapPoint } from "@/domain/game/types";
import { getOffset } from "@/domain/map/geometry";
import { formatNumber } from "@/domain/numbers/formatNumber";
import { CheckMark } from "@/ui/Checkbox";
import { Row, RowGroup } from "@/ui/Row";
import { Sheet } from "@/ui/Sheet";

interface CollectibleChooserProps {
  /** Nearest to the touch first; empty while the sheet is closed. */
  points: readonly MapPoint[];
  onChoose: (point: MapPoint) => void;
  onClose: () => void;
}

export function CollectibleChooser({ points, onChoose, onClose }: CollectibleChooserProps): ReactElement {
  const { t } = useTranslation("map");
  const game = useGame();
  const collected = useWorldData((data) => data.collected);

  // Neighbours often share a name, so each row also says where it lies from the one under the finger.
  function getDetail(point: MapPoint): string {
    const [nearestPoint = point] = points;
    const offset = getOffset(nearestPoint, point);
    const location = point === nearestPoint ? t("chooser.nearest") : formatOffset(offset);
    return `${location} · ${t("card.altitude", { altitude: formatNumber(point.z, 0) })}`;
  }

  return (
    <Sheet isOpen={points.length > 0} onClose={onClose} eyebrow={t("chooser.eyebrow")} title={t("chooser.title")}>
      <RowGroup>
        {points.map((point) => (
          <Row
            key={point.id}
            role="checkbox"
            aria-checked={collected.has(point.id)}
            title={getPointName(game, point)}
            detail={getDetail(point)}
            leading={<PointGlyph point={point} />}
            trailing={<CheckMark checked={collected.has(point.id)} />}
            onPress={() => onChoose(point)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
