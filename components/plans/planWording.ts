import { joinItemNames } from "@/components/editor/joinNames";
import { formatItemAmount } from "@/components/game/gameWording";
import { getItem, getMachine } from "@/domain/game/lookups";
import type { GameData } from "@/domain/game/types";
import { formatNumber, formatSignedNumber } from "@/domain/numbers/formatNumber";
import type { PlanDefinition } from "@/domain/planner/planDefinition";
import type { SolvedPlan } from "@/domain/planner/planResult";
import { isSavedPlan, type ListedPlan } from "@/domain/world/planList";
import { i18n } from "@/locales/i18n";

export type PlanGoal = Pick<PlanDefinition, "mode" | "targets" | "power" | "maximization">;

/** A card has room for the names of more targets, but not for their amounts. */
const MAX_QUANTIFIED_TARGET_COUNT = 2;

export function getPlanName(plan: ListedPlan): string {
  return isSavedPlan(plan) ? plan.name : (plan.suggestedName ?? i18n.t("plans:untitled"));
}

export function getPlanGoal(plan: ListedPlan): PlanGoal {
  return isSavedPlan(plan) ? plan : plan.definition;
}

export function getGoalItemId({ mode, power, targets }: PlanGoal): string | undefined {
  return mode === "power" ? power?.fuelItemId : targets[0]?.itemId;
}

/** What the plan is for, without solving it: "10/min Rotor" or "8× Coal-Powered Generator on Coal". */
export function describeGoal(game: GameData, { mode, power, targets, maximization }: PlanGoal): string {
  if (mode === "power") {
    if (!power) return i18n.t("plans:goal.none");
    const fuel = getItem(game, power.fuelItemId).name;
    if (maximization) return i18n.t("plans:goal.maximumPower", { fuel });
    const generator = getMachine(game, power.generatorId).name;
    return i18n.t(`plans:goal.${power.basis}`, { amount: formatNumber(power.amount), generator, fuel });
  }
  if (targets.length === 0) return i18n.t("plans:goal.none");
  const isRate = mode === "rate";
  const itemIds = targets.map(({ itemId }) => itemId);
  if (isRate && maximization) return i18n.t("plans:goal.maximum", { items: joinItemNames(game, itemIds) });
  if (targets.length > MAX_QUANTIFIED_TARGET_COUNT) return joinItemNames(game, itemIds);
  return targets
    .map(({ itemId, ratePerMin, quantity }) =>
      formatItemAmount(game, { itemId, amount: (isRate ? ratePerMin : quantity) ?? 0 }, isRate),
    )
    .join(", ");
}

/** "93 MW" drawn, or "+525 MW net" for a Power plan. */
export function describePower({ power, totals }: SolvedPlan): string {
  const powerMW = power?.netMW ?? totals.powerMW;
  const fractionDigits = Math.abs(powerMW) < 1000 ? 1 : 0;
  return power
    ? i18n.t("plans:netPower", { amount: formatSignedNumber(powerMW, fractionDigits) })
    : i18n.t("plans:power", { amount: formatNumber(powerMW, fractionDigits) });
}
