import { formatQuantity } from "@/components/game/gameWording";
import { getItem } from "@/domain/game/lookups";
import type { GameData, MapPoint, Purity } from "@/domain/game/types";
import type { ClaimOutput } from "@/domain/map/claims";
import { formatNumber } from "@/domain/numbers/formatNumber";
import { i18n } from "@/locales/i18n";

export function getPurityLabel(purity: Purity): string {
  return i18n.t(`claims:purity.${purity}`);
}

/** "Iron Ore", "Geyser" or "Blue Power Slug". */
export function getPointName(game: GameData, { type, resourceId = "", slugColour = "blue" }: MapPoint): string {
  switch (type) {
    case "node":
    case "wellCore":
    case "wellSatellite":
      return getItem(game, resourceId).name;
    case "slug":
      return i18n.t(`claims:point.slug.${slugColour}`);
    default:
      return i18n.t(`claims:point.${type}`);
  }
}

/** "Pure node", "Resource well" or "Collectible". */
export function getPointKindLabel({ type, purity = "normal" }: MapPoint): string {
  const isPlainCollectible = type === "slug" || type === "somersloop" || type === "sphere";
  return i18n.t(`claims:pointKind.${isPlainCollectible ? "collectible" : type}`, { purity: getPurityLabel(purity) });
}

export function formatPower(powerMW: number): string {
  return i18n.t("claims:power", { amount: formatNumber(powerMW, 1) });
}

export function formatPercent(percentage: number): string {
  return i18n.t("claims:percent", { amount: formatNumber(percentage) });
}

/** "240/min", "240 m³/min", or "400 MW" for a geyser. */
export function formatClaimOutput(game: GameData, { resourceId }: MapPoint, output: ClaimOutput): string {
  if (!resourceId) return formatPower(output.generatedMW);
  return formatQuantity(game, { itemId: resourceId, amount: output.ratePerMin }, true);
}
