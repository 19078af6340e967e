import { getItem } from "@/domain/game/lookups";
import type { ItemAmount, Recipe } from "@/domain/game/types";

import { hasItem } from "./amounts";
import type { PlanContext } from "./planContext";
import type { PlanDefinition, PlanTarget } from "./planDefinition";
import { clampToRules, QUANTITY_RULES, RATE_RULES } from "./planLimits";
import type { SolvedPlan } from "./planResult";

export interface SurplusUse {
  recipe: Recipe;
  /** What the recipe makes of the whole surplus. */
  product: ItemAmount;
  /** The plan with `product` added to its targets; null for a Power or maximised plan, whose targets cannot grow. */
  definition: PlanDefinition | null;
}

function addToTargets({ mode, targets }: PlanDefinition, { itemId, amount }: ItemAmount): PlanTarget[] {
  const existing = targets.find((target) => target.itemId === itemId);
  // The rate is not rounded, because a trace of surplus would still stall a fluid line.
  const increased =
    mode === "batch"
      ? { quantity: clampToRules((existing?.quantity ?? 0) + Math.floor(amount), QUANTITY_RULES) }
      : { ratePerMin: clampToRules((existing?.ratePerMin ?? 0) + amount, RATE_RULES) };
  if (!existing) return [...targets, { itemId, ...increased }];
  return targets.map((target) => (target === existing ? { ...target, ...increased } : target));
}

/** The unlocked recipes that would consume `surplus`, those with the fewest other inputs first. */
export function listSurplusUses(
  { game, availability }: PlanContext,
  definition: PlanDefinition,
  plan: SolvedPlan,
  surplus: ItemAmount,
): SurplusUse[] {
  const canAddTarget = plan.mode !== "power" && plan.limitingItemIds.length === 0;
  return [...game.recipes.values()]
    .flatMap((recipe): SurplusUse[] => {
      const input = recipe.inputs.find(({ itemId }) => itemId === surplus.itemId);
      const [output] = recipe.outputs;
      if (!input || !availability.isRecipeUsable(recipe)) return [];
      if (getItem(game, output.itemId).isRaw || hasItem(recipe.outputs, surplus.itemId)) return [];

      const craftCount =
        plan.mode === "batch" ? Math.floor(surplus.amount / input.amount) : surplus.amount / input.amount;
      if (craftCount === 0) return [];
      const product = { itemId: output.itemId, amount: output.amount * craftCount };
      const selectedRecipeIds = [...new Set([...plan.selectedRecipeIds, recipe.id])];
      const edited = { ...definition, targets: addToTargets(definition, product), selectedRecipeIds };
      return [{ recipe, product, definition: canAddTarget ? edited : null }];
    })
    .sort((first, second) => first.recipe.inputs.length - second.recipe.inputs.length);
}
