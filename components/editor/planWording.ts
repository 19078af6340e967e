import { formatItemAmount } from "@/components/game/gameWording";
import type { GameData, ItemAmount } from "@/domain/game/types";
import { formatCompactNumber, formatNumber } from "@/domain/numbers/formatNumber";
import type { PlanTotals, SolvedPlan } from "@/domain/planner/planResult";
import { i18n } from "@/locales/i18n";
import { joinNames } from "./joinNames";
import { formatPower } from "./formatFigures";

/** Keeps a fluid's amount on the line of its unit. */
function formatUnbrokenRate(game: GameData, target: ItemAmount): string {
  return formatItemAmount(game, target, true).replace(" m³", "\u00a0m³");
}

/** "10 generators, 2,250 MW net" or "80/min Iron Plate". */
export function getMaximumOutputText(game: GameData, { power, targets }: SolvedPlan): string {
  if (!power) return joinNames(targets.map((target) => formatUnbrokenRate(game, target)));
  const amount = formatNumber(power.generatorCount);
  return i18n.t("editor:maximize.generators", { count: power.generatorCount, amount, power: formatPower(power.netMW) });
}

/** "120 raw · 93 MW · 15 machines". */
export function getTotalsText({ rawSum, powerMW, wholeMachineCount }: PlanTotals): string {
  return i18n.t("editor:compare.totals", {
    count: wholeMachineCount,
    raw: formatCompactNumber(rawSum),
    power: formatCompactNumber(powerMW),
    machines: formatCompactNumber(wholeMachineCount),
  });
}
