import memoizeOne from "memoize-one";

import type { GameData, Recipe } from "@/domain/game/types";

import { appendValue } from "./collections";

const indexRecipesByOutput = memoizeOne((game: GameData) => {
  const recipesByItemId = new Map<string, Recipe[]>();
  for (const recipe of game.recipes.values()) {
    for (const { itemId } of recipe.outputs) appendValue(recipesByItemId, itemId, recipe);
  }
  return recipesByItemId;
});

/** Every recipe that outputs `itemId`, as its main product or as a by-product. */
export function listRecipesByOutput(game: GameData, itemId: string): readonly Recipe[] {
  return indexRecipesByOutput(game).get(itemId) ?? [];
}
