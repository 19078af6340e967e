import { findObtainableItemIds } from "@/domain/game/itemAccess";
import type { GameData } from "@/domain/game/types";
import { fillTarget } from "@/domain/planner/edits/targetEdits";
import type { PlanContext } from "@/domain/planner/planContext";
import { EMPTY_PLAN_DEFINITION, type PlanDefinition } from "@/domain/planner/planDefinition";
import type { Blocker } from "@/domain/planner/planResult";
import { solvePlan } from "@/domain/planner/solvePlan";

/** A Rate plan for the item at the planner's default rate. */
export function createItemDefinition(game: GameData, itemId: string): PlanDefinition {
  return { ...EMPTY_PLAN_DEFINITION, targets: [fillTarget(game, "rate", { itemId })] };
}

/** Why the player cannot obtain the item yet, as the planner would report it; null if they can. */
export function findItemBlocker(context: PlanContext, itemId: string): Blocker | null {
  const { game, availability } = context;
  if (findObtainableItemIds(game, availability).has(itemId)) return null;

  const workshopRecipe = game.workshopRecipes.find(({ output }) => output.itemId === itemId);
  if (workshopRecipe) {
    return { targetItemId: itemId, itemId, missingUnlocks: availability.getMissingUnlocks(workshopRecipe) };
  }
  const result = solvePlan(context, createItemDefinition(game, itemId));
  return result.status === "noUnlockedRecipe" ? result : null;
}
