import { appendValue } from "@/domain/game/indexes";
import { getItem } from "@/domain/game/lookups";
import type { GameData, Recipe } from "@/domain/game/types";
import type { PlanContext } from "@/domain/planner/planContext";
import type { PlanDefinition } from "@/domain/planner/planDefinition";

/** The outputs of `recipes`, and every item that some selection of usable recipes could make from them. */
export function findDependentItemIds({ game, availability }: PlanContext, recipes: readonly Recipe[]): Set<string> {
  const outputIdsByInputId = new Map<string, string[]>();
  for (const { inputs, outputs } of [...game.recipes.values()].filter(availability.isRecipeUsable)) {
    for (const { itemId } of outputs) {
      if (!getItem(game, itemId).isRaw)
        for (const input of inputs) appendValue(outputIdsByInputId, input.itemId, itemId);
    }
  }
  for (const { fuelItemId, wasteItemId } of game.generatorFuels) {
    if (wasteItemId) appendValue(outputIdsByInputId, fuelItemId, wasteItemId);
  }

  const itemIds = new Set(recipes.flatMap(({ outputs }) => outputs.map(({ itemId }) => itemId)));
  // A Set iterator also visits the entries that the loop adds.
  for (const itemId of itemIds) outputIdsByInputId.get(itemId)?.forEach((outputId) => itemIds.add(outputId));
  return itemIds;
}

/** The items that a plan's chain starts from: its targets or its fuel, and the inputs of its pinned recipes. */
export function listRootItemIds(game: GameData, { mode, targets, power, overrides }: PlanDefinition): string[] {
  const pinnedInputs = overrides
    .filter(({ isPinned }) => isPinned)
    .flatMap(({ recipeId }) => game.recipes.get(recipeId)?.inputs ?? []);
  const demands = mode === "power" && power ? [{ itemId: power.fuelItemId }] : targets;
  return [...demands, ...pinnedInputs].map(({ itemId }) => itemId);
}
