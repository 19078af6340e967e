import { getItem, getMachine, listRecipesByOutput } from "@/domain/game/lookups";
import type { Recipe, UnlockRequirements } from "@/domain/game/types";
import { hasItem } from "@/domain/planner/amounts";
import type { PlanContext } from "@/domain/planner/planContext";
import type { Blocker } from "@/domain/planner/planResult";

import { isUnpackaging } from "./candidates";
import type { Chain } from "./chain";
import type { Process } from "./processes";

/** Lower is the more usual way to make the item. */
function rankRecipe(recipe: Recipe, itemId: string): number {
  if (isUnpackaging(recipe)) return 3;
  if (recipe.outputs[0].itemId !== itemId) return 2;
  return recipe.isAlternate ? 1 : 0;
}

function getMissingItemUnlocks({ game, availability }: PlanContext, itemId: string): UnlockRequirements {
  if (getItem(game, itemId).isRaw) return availability.getMissingResourceUnlocks(itemId);
  const [recipe] = listRecipesByOutput(game, itemId)
    .filter((candidate) => !availability.isRecipeUsable(candidate) && !isUnpackaging(candidate))
    .sort((first, second) => rankRecipe(first, itemId) - rankRecipe(second, itemId));
  if (recipe) return availability.getMissingRecipeUnlocks(recipe);
  const fuel = game.generatorFuels.find(({ wasteItemId }) => wasteItemId === itemId);
  return fuel ? availability.getMissingUnlocks(getMachine(game, fuel.generatorId)) : [];
}

/** The most usual unlocked way to make the item. A by-product counts only if there is no recipe left to unlock. */
function findUsualProducer({ request, candidates }: Chain, itemId: string): Process | undefined {
  const pinnedRecipe = request.pinsByItemId.get(itemId);
  if (pinnedRecipe) return candidates.find(({ id }) => id === pinnedRecipe.id);
  const getRank = (process: Process): number => (process.kind === "recipe" ? rankRecipe(process.recipe, itemId) : 0);
  const [producer] = candidates
    .filter(({ outputs }) => hasItem(outputs, itemId))
    .sort((first, second) => getRank(first) - getRank(second));
  const isUsual = producer && (getRank(producer) < 2 || getMissingItemUnlocks(request.context, itemId).length === 0);
  return isUsual ? producer : undefined;
}

/** Follows the most usual unlocked recipes from the target down to an item that has none. */
export function findBlocker(chain: Chain, targetItemId: string): Blocker & { status: "noUnlockedRecipe" } {
  const path = [targetItemId];
  const findBlockedInput = (itemId: string): string | undefined =>
    findUsualProducer(chain, itemId)
      ?.inputs.map((input) => input.itemId)
      .find((inputId) => !chain.makeableIds.has(inputId) && !path.includes(inputId));
  for (let inputId = findBlockedInput(targetItemId); inputId; inputId = findBlockedInput(inputId)) path.push(inputId);

  // A path that ends in a loop may end at an item with nothing to unlock; an earlier one is then the better answer.
  const blockers = path.map((itemId) => ({
    itemId,
    missingUnlocks: getMissingItemUnlocks(chain.request.context, itemId),
  }));
  const blocker = blockers.findLast(({ missingUnlocks }) => missingUnlocks.length > 0);
  return { status: "noUnlockedRecipe", targetItemId, itemId: targetItemId, missingUnlocks: [], ...blocker };
}
