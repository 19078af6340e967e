import { memo } from "react";
import { useTranslation } from "react-i18next";
import { formatPurityCounts, getPointName } from "@/components/points/pointWording";
import { useGame, useMapData, useWorldData } from "@/context/world";
import { isCollectible } from "@/domain/map/collected";
import type { PointLayer } from "@/domain/map/layers";
import { formatNumber } from "@/domain/numbers/formatNumber";
import { LayerRow } from "./LayerRow";
import { MarkerBadge } from "./MarkerBadge";
import type { LayerActions } from "./useLayerActions";

interface PointLayerRowProps {
  layer: PointLayer;
  isVisible: boolean;
  actions: LayerActions;
}

export const PointLayerRow = memo(function PointLayerRow({ layer, isVisible, actions }: PointLayerRowProps) {
  const { t } = useTranslation("map");
  const game = useGame();
  const { satellitesByWellId } = useMapData();
  const collected = useWorldData((data) => data.collected);
  const { id, samplePoint, points } = layer;
  const { type } = samplePoint;

  function getDetail(): string {
    if (isCollectible(samplePoint)) {
      const collectedCount = points.filter((point) => collected.has(point.id)).length;
      return t("layers.collectedCount", {
        collected: formatNumber(collectedCount),
        total: formatNumber(points.length),
      });
    }
    if (type === "wellCore") {
      return t("layers.satelliteCount", { count: [...satellitesByWellId.values()].flat().length });
    }
    return formatPurityCounts(points);
  }

  return (
    <LayerRow
      title={type === "wellCore" || type === "geyser" ? t(`types.${type}`) : getPointName(game, samplePoint)}
      count={isCollectible(samplePoint) ? undefined : points.length}
      detail={getDetail()}
      symbol={<MarkerBadge point={{ ...samplePoint, purity: undefined }} magnification={1.15} />}
      isVisible={isVisible}
      onToggle={() => actions.toggleLayer(id)}
      onIsolate={() => actions.isolateLayers([id])}
    />
  );
});
