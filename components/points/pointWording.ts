import { PURITIES } from "@/domain/game/constants";
import { getItem } from "@/domain/game/lookups";
import type { GameData, MapPoint, Purity } from "@/domain/game/types";
import { formatNumber } from "@/domain/numbers/formatNumber";
import { i18n } from "@/locales/i18n";

export function getPurityLabel(purity: Purity): string {
  return i18n.t(`points:purity.${purity}`);
}

/** "Iron Ore", "Geyser" or "Blue Power Slug". */
export function getPointName(game: GameData, { type, resourceId = "", slugColour = "blue" }: MapPoint): string {
  switch (type) {
    case "node":
    case "wellCore":
    case "wellSatellite":
      return getItem(game, resourceId).name;
    case "slug":
      return i18n.t(`points:point.slug.${slugColour}`);
    default:
      return i18n.t(`points:point.${type}`);
  }
}

/** "Pure node", "Resource well" or "Collectible". */
export function getPointKindLabel({ type, purity = "normal" }: MapPoint): string {
  const isPlainCollectible = type === "slug" || type === "somersloop" || type === "sphere";
  return i18n.t(`points:pointKind.${isPlainCollectible ? "collectible" : type}`, { purity: getPurityLabel(purity) });
}

export function formatPower(powerMW: number): string {
  return i18n.t("points:power", { amount: formatNumber(powerMW, 1) });
}

/** "2 impure, 5 pure". */
export function formatPurityCounts(points: readonly MapPoint[]): string {
  return PURITIES.map((purity) => ({ purity, count: points.filter((point) => point.purity === purity).length }))
    .filter(({ count }) => count > 0)
    .map(({ purity, count }) => i18n.t(`points:purityCount.${purity}`, { count }))
    .join(", ");
}
