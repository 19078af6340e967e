import type { ItemAmount } from "@/domain/game/types";
import type { PlanContext } from "@/domain/planner/planContext";
import { EMPTY_PLAN_DEFINITION, type PlanDefinition } from "@/domain/planner/planDefinition";
import { clampToRules, RATE_RULES } from "@/domain/planner/planLimits";
import type { SurplusUse } from "@/domain/planner/surplusUses";

import { setSuppliedInput } from "./inputEdits";
import { pinRecipe } from "./pinEdits";

/** A Rate plan of its own that consumes `surplus`, for a plan whose targets cannot grow. */
export function createSurplusDefinition(
  context: PlanContext,
  surplus: ItemAmount,
  { recipe, product }: SurplusUse,
): PlanDefinition {
  const targets = [{ itemId: product.itemId, ratePerMin: clampToRules(product.amount, RATE_RULES) }];
  const supplied = setSuppliedInput(
    { ...EMPTY_PLAN_DEFINITION, targets },
    surplus.itemId,
    clampToRules(surplus.amount, RATE_RULES),
  );
  return pinRecipe(context, supplied, product.itemId, recipe.id);
}
