import { formatItemAmount, formatQuantity } from "@/components/game/gameWording";
import { getItem } from "@/domain/game/lookups";
import type { GameData } from "@/domain/game/types";
import type { NetworkFlow } from "@/domain/network/networkGraph";
import { formatNumber } from "@/domain/numbers/formatNumber";
import type { EdgeTransport } from "@/domain/planner/planResult";
import { i18n } from "@/locales/i18n";

/** "Mk.2" or "3 × Mk.1". */
export function formatLines({ tier, lineCount }: Pick<EdgeTransport, "tier" | "lineCount">): string {
  return lineCount > 1
    ? i18n.t("network:lines", { tier, lineCount: formatNumber(lineCount) })
    : i18n.t("network:tier", { tier });
}

export interface FlowWording {
  /** The item, with its total quantity in Batch mode. */
  name: string;
  rate: string;
  /** The minimum tier, or what becomes of a surplus. */
  detail: string;
  /** What the player can build instead, when the minimum tier is locked. */
  substitute: string | null;
}

export function getFlowWording(game: GameData, { itemId, amount, edge }: NetworkFlow, isBatch: boolean): FlowWording {
  const { name: itemName } = getItem(game, itemId);
  if (!edge) {
    const detail = i18n.t(isBatch ? "network:leftover" : "network:surplus");
    return { name: itemName, rate: formatQuantity(game, { itemId, amount }, !isBatch), detail, substitute: null };
  }
  const { isUnlocked, buildable } = edge.transport;
  const wording = {
    name: isBatch ? formatItemAmount(game, { itemId, amount }) : itemName,
    rate: formatQuantity(game, { itemId, amount: edge.ratePerMin }, true),
    detail: formatLines(edge.transport),
  };
  if (isUnlocked) return { ...wording, substitute: null };
  return {
    ...wording,
    substitute: buildable
      ? i18n.t("network:buildable", { lines: formatLines(buildable) })
      : i18n.t("network:notUnlocked"),
  };
}
