import type { GameData } from "@/domain/game/types";
import type { EditContext, PlanContext } from "@/domain/planner/planContext";
import type { PlanDefinition, StepOverride } from "@/domain/planner/planDefinition";
import { createChain, isFeasible } from "@/domain/planner/solver/chain";
import { createRequest } from "@/domain/planner/solver/request";
import { solveSelection } from "@/domain/planner/solvePlan";

import { updateOverride } from "./overrides";
import { clearSelection, keepRecipes } from "./selectionEdits";

export function findPin(definition: PlanDefinition, itemId: string): StepOverride | undefined {
  return definition.overrides.find((override) => override.isPinned && override.itemId === itemId);
}

function releaseRecipes(definition: PlanDefinition, isReleased: (recipeId: string) => boolean): PlanDefinition {
  return { ...definition, selectedRecipeIds: definition.selectedRecipeIds.filter((recipeId) => !isReleased(recipeId)) };
}

/** Removes the item's pin and its kept recipes. */
function releaseItem(game: GameData, definition: PlanDefinition, itemId: string): PlanDefinition {
  const getProductId = (recipeId: string): string | undefined => game.recipes.get(recipeId)?.outputs[0].itemId;
  const released = releaseRecipes(definition, (recipeId) => getProductId(recipeId) === itemId);
  const pin = findPin(definition, itemId);
  if (!pin) return released;
  const changes = { isPinned: false, itemId: getProductId(pin.recipeId) ?? itemId };
  return updateOverride(released, { id: pin.recipeId, itemId }, changes);
}

function canMakeItem(context: PlanContext, definition: PlanDefinition, itemId: string): boolean {
  return isFeasible(createChain(createRequest(context, definition, [{ itemId, amount: 1 }])));
}

/**
 * Makes `recipeId` the only recipe for `itemId`. The other items keep their recipes, except those that would form a
 * loop with it that cannot be balanced and that other recipes avoid.
 */
export function pinRecipe(
  context: PlanContext,
  definition: PlanDefinition,
  itemId: string,
  recipeId: string,
): PlanDefinition {
  const released = releaseItem(context.game, keepRecipes(definition, solveSelection(context, definition)), itemId);
  const pinned = updateOverride(released, { id: recipeId, itemId }, { isPinned: true, itemId });
  const result = solveSelection(context, pinned);
  if (result.status !== "unbalancedLoop") return keepRecipes(pinned, result);
  if (!canMakeItem(context, clearSelection(pinned), itemId)) return pinned;
  const withoutLoop = releaseRecipes(pinned, (keptId) => result.recipeIds.includes(keptId));
  const reselected = solveSelection(context, withoutLoop);
  const isUsed = reselected.status === "solved" && reselected.selectedRecipeIds.includes(recipeId);
  return isUsed ? keepRecipes(pinned, reselected) : pinned;
}

/** Lets the solver select the item's recipe again. */
export function unpinRecipe(context: EditContext, definition: PlanDefinition, itemId: string): PlanDefinition {
  if (!findPin(definition, itemId)) return definition;
  const released = releaseItem(context.game, definition, itemId);
  return context.isSaved
    ? keepRecipes(released, solveSelection(context, released, [itemId]))
    : clearSelection(released);
}
