import { getItem, listRecipesByOutput } from "@/domain/game/lookups";
import type { PlanContext } from "@/domain/planner/planContext";
import type { PlanDefinition } from "@/domain/planner/planDefinition";

/** Every item that any selection of usable recipes could need for the plan. A recipe for another item cannot matter. */
export function findChainItemIds({ game, availability }: PlanContext, definition: PlanDefinition): Set<string> {
  const { mode, targets, power, overrides } = definition;
  const pinnedRecipes = overrides
    .filter(({ isPinned }) => isPinned)
    .flatMap(({ recipeId }) => game.recipes.get(recipeId) ?? []);
  const itemIds = new Set([
    ...(mode === "power" && power ? [power.fuelItemId] : targets.map(({ itemId }) => itemId)),
    ...pinnedRecipes.flatMap(({ inputs }) => inputs.map(({ itemId }) => itemId)),
  ]);

  // A Set iterator also visits the entries that the loop adds.
  for (const itemId of itemIds) {
    if (getItem(game, itemId).isRaw) continue;
    for (const recipe of listRecipesByOutput(game, itemId)) {
      if (availability.isRecipeUsable(recipe)) for (const input of recipe.inputs) itemIds.add(input.itemId);
    }
    for (const fuel of game.generatorFuels) if (fuel.wasteItemId === itemId) itemIds.add(fuel.fuelItemId);
  }
  return itemIds;
}
