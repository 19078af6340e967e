import { formatQuantity } from "@/components/game/gameWording";
import { formatPower } from "@/components/points/pointWording";
import type { GameData, MapPoint } from "@/domain/game/types";
import type { ClaimOutput } from "@/domain/map/claims";
import { formatNumber } from "@/domain/numbers/formatNumber";
import { i18n } from "@/locales/i18n";

export function formatPercent(percentage: number): string {
  return i18n.t("claims:percent", { amount: formatNumber(percentage) });
}

/** "240/min", "240 m³/min", or "400 MW" for a geyser. */
export function formatClaimOutput(game: GameData, { resourceId }: MapPoint, output: ClaimOutput): string {
  if (!resourceId) return formatPower(output.generatedMW);
  return formatQuantity(game, { itemId: resourceId, amount: output.ratePerMin }, true);
}
