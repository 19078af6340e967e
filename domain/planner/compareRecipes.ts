import { listRecipesByOutput } from "@/domain/game/lookups";
import type { Recipe, UnlockRequirements } from "@/domain/game/types";

import { findPin, pinRecipe, unpinRecipe } from "./edits/pinEdits";
import { keepSelection } from "./edits/selectionEdits";
import type { EditContext, PlanContext } from "./planContext";
import type { PlanDefinition } from "./planDefinition";
import type { PlanResult } from "./planResult";
import { solvePlan } from "./solvePlan";

export interface RecipeOption {
  /** Null for the Automatic row. */
  recipe: Recipe | null;
  isLocked: boolean;
  missingUnlocks: UnlockRequirements;
  /** The current plan runs the recipe. */
  isInUse: boolean;
  /** The recipe is pinned for the item; for the Automatic row, none is. */
  isChosen: boolean;
}

export interface RecipeOutcome {
  /** The whole plan with the option chosen. */
  result: PlanResult;
  /** The plan after choosing the option; null for a locked one. */
  definition: PlanDefinition | null;
}

/** The rows of Recipe compare for an item: Automatic, then the unlocked recipes, then the locked ones. */
export function listRecipeOptions(context: PlanContext, definition: PlanDefinition, itemId: string): RecipeOption[] {
  const current = solvePlan(context, definition);
  const stepIds = new Set(current.status === "solved" ? current.steps.map(({ id }) => id) : []);
  const pin = findPin(definition, itemId);
  const options = listRecipesByOutput(context.game, itemId).map((recipe) => {
    const missingUnlocks = context.availability.getMissingRecipeUnlocks(recipe);
    const isLocked = missingUnlocks.length > 0;
    return { recipe, isLocked, missingUnlocks, isInUse: stepIds.has(recipe.id), isChosen: pin?.recipeId === recipe.id };
  });
  const getRank = ({ recipe, isLocked }: (typeof options)[number]): number =>
    (isLocked ? 4 : 0) + (recipe.outputs[0].itemId === itemId ? 0 : 2) + (recipe.isAlternate ? 1 : 0);
  return [
    { recipe: null, isLocked: false, missingUnlocks: [], isInUse: false, isChosen: !pin },
    ...options.sort((first, second) => getRank(first) - getRank(second)),
  ];
}

/** Solves as if `recipe` were unlocked, and if that is not enough for its inputs, as if everything were. */
function previewLockedRecipe(
  context: PlanContext,
  definition: PlanDefinition,
  itemId: string,
  recipe: Recipe,
): PlanResult {
  const { availability } = context;
  const kept = keepSelection(definition, solvePlan(context, definition));
  const solveWith = (unlocks: Partial<PlanContext["availability"]>): PlanResult => {
    const previewContext = { ...context, availability: { ...availability, ...unlocks } };
    return solvePlan(previewContext, pinRecipe(previewContext, kept, itemId, recipe.id));
  };
  const result = solveWith({ isRecipeUsable: (other) => other === recipe || availability.isRecipeUsable(other) });
  if (result.status !== "noUnlockedRecipe") return result;
  return solveWith({ isRecipeUsable: () => true, isUnlocked: () => true });
}

/** The outcome of one row. Each call solves the plan, so a caller can yield between rows. */
export function evaluateRecipeOption(
  context: EditContext,
  definition: PlanDefinition,
  itemId: string,
  { recipe, isLocked }: RecipeOption,
): RecipeOutcome {
  if (recipe && isLocked) return { result: previewLockedRecipe(context, definition, itemId, recipe), definition: null };
  const chosen = recipe ? pinRecipe(context, definition, itemId, recipe.id) : unpinRecipe(context, definition, itemId);
  return { result: solvePlan(context, chosen), definition: chosen };
}
