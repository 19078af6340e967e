import type { ItemAmount } from "@/domain/game/types";

import type { PlanContext } from "./planContext";
import { EMPTY_PLAN_DEFINITION, type PlanDefinition } from "./planDefinition";
import { toEditableRate } from "./planLimits";
import { solvePlan } from "./solvePlan";

export interface WasteUse {
  /** The fuel that the whole chain makes of the waste, per minute. */
  product: ItemAmount;
  /** A Rate plan that makes as much of the fuel as the waste allows. */
  definition: PlanDefinition;
}

/** The unlocked fuels that can be made of `waste`, a rate. Empty if no generator leaves that item as waste. */
export function listWasteUses(context: PlanContext, waste: ItemAmount): WasteUse[] {
  const { generatorFuels } = context.game;
  const spentFuel = generatorFuels.find(({ wasteItemId }) => wasteItemId === waste.itemId);
  const limits = [{ itemId: waste.itemId, ratePerMin: toEditableRate(waste.amount) }];
  return generatorFuels
    .filter((fuel) => fuel.generatorId === spentFuel?.generatorId && fuel !== spentFuel)
    .flatMap(({ fuelItemId }) => {
      const definition: PlanDefinition = {
        ...EMPTY_PLAN_DEFINITION,
        targets: [{ itemId: fuelItemId, ratePerMin: 1 }],
        maximization: { source: "inputs", limits },
      };
      const result = solvePlan(context, definition);
      return result.status === "solved" ? result.targets.map((product) => ({ product, definition })) : [];
    });
}
