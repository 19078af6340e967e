import { getItem } from "@/domain/game/lookups";
import type { GameData } from "@/domain/game/types";
import { MAX_PLAN_NAME_LENGTH, type PlanDefinition } from "@/domain/planner/planDefinition";
import { i18n } from "@/locales/i18n";
import { joinItemNames } from "./joinNames";

export function suggestPlanName(game: GameData, { mode, power, targets }: PlanDefinition): string {
  if (mode === "power") {
    return power
      ? i18n.t("editor:name.power", { fuel: getItem(game, power.fuelItemId).name })
      : i18n.t("editor:name.new");
  }
  const [firstTarget] = targets;
  if (!firstTarget) return i18n.t("editor:name.new");
  const fullName = joinItemNames(
    game,
    targets.map(({ itemId }) => itemId),
  );
  if (fullName.length <= MAX_PLAN_NAME_LENGTH) return fullName;
  return i18n.t("editor:name.andMore", { item: getItem(game, firstTarget.itemId).name, count: targets.length - 1 });
}
