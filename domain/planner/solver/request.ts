import { WATER_ID } from "@/domain/game/constants";
import { getMachine } from "@/domain/game/lookups";
import type { ItemAmount, Recipe } from "@/domain/game/types";
import type { PlanContext } from "@/domain/planner/planContext";
import type { ExtractorSetting, Maximization, Objective, PlanDefinition } from "@/domain/planner/planDefinition";

import type { Process } from "./processes";

export interface InputLimits {
  source: Maximization["source"];
  ratesPerMin: ReadonlyMap<string, number>;
}

/** What the solver stages read of a plan, in every mode. It holds only recipes that are unlocked. */
export interface PlanRequest {
  context: PlanContext;
  objective: Objective;
  isBatch: boolean;
  /** Sorted by item id, so that the order of entry cannot decide a tie. */
  demands: readonly ItemAmount[];
  pinsByItemId: ReadonlyMap<string, Recipe>;
  keptRecipes: ReadonlySet<Recipe>;
  /** Items that get a new selection although a kept recipe outputs them. */
  openItemIds: ReadonlySet<string>;
  extractors: readonly ExtractorSetting[];
  /** The limit of each supplied item; Infinity is unlimited. */
  suppliedLimits: ReadonlyMap<string, number>;
  /** Set if the demands are to be scaled as far as these inputs allow. */
  inputLimits: InputLimits | null;
  somersloopsByRecipeId: ReadonlyMap<string, number>;
}

function getInputLimits(context: PlanContext, { mode, maximization }: PlanDefinition): InputLimits | null {
  if (!maximization || mode === "batch") return null;
  if (maximization.source === "inputs") {
    const ratesPerMin = new Map(maximization.limits.map(({ itemId, ratePerMin }) => [itemId, ratePerMin]));
    return { source: "inputs", ratesPerMin };
  }
  const ratesPerMin = new Map(context.claimedSupplyPerMin);
  // Water Extractors need no node, so a claimed water well is no limit.
  ratesPerMin.delete(WATER_ID);
  return { source: "claims", ratesPerMin };
}

export function createRequest(
  context: PlanContext,
  definition: PlanDefinition,
  demands: readonly ItemAmount[],
  openItemIds: readonly string[] = [],
): PlanRequest {
  const { game, availability } = context;
  const storedRecipes = definition.selectedRecipeIds.flatMap((recipeId) => game.recipes.get(recipeId) ?? []);
  const lockedOutputs = storedRecipes
    .filter((recipe) => !availability.isRecipeUsable(recipe))
    .flatMap((recipe) => recipe.outputs);

  const pinsByItemId = new Map<string, Recipe>();
  const somersloopsByRecipeId = new Map<string, number>();
  for (const { itemId, recipeId, isPinned, somersloops } of definition.overrides) {
    const recipe = game.recipes.get(recipeId);
    if (!recipe || !availability.isRecipeUsable(recipe)) continue;
    if (isPinned) pinsByItemId.set(itemId, recipe);
    const somersloopCount = Math.min(somersloops, getMachine(game, recipe.machineId).somersloopSlots);
    if (somersloopCount > 0) somersloopsByRecipeId.set(recipeId, somersloopCount);
  }

  return {
    context,
    objective: definition.objective,
    isBatch: definition.mode === "batch",
    demands: [...demands].sort((first, second) => (first.itemId < second.itemId ? -1 : 1)),
    pinsByItemId,
    keptRecipes: new Set(storedRecipes.filter(availability.isRecipeUsable)),
    openItemIds: new Set([...openItemIds, ...lockedOutputs.map(({ itemId }) => itemId)]),
    extractors: definition.extractors,
    suppliedLimits: new Map(definition.suppliedInputs.map(({ itemId, limit }) => [itemId, limit ?? Infinity])),
    inputLimits: getInputLimits(context, definition),
    somersloopsByRecipeId,
  };
}

/** The request of a plan that keeps exactly `recipes`. */
export function restrictToRecipes(request: PlanRequest, recipes: Iterable<Recipe>): PlanRequest {
  return { ...request, keptRecipes: new Set(recipes), openItemIds: new Set() };
}

/** The request of a plan that keeps and pins nothing. */
export function removeChoices(request: PlanRequest): PlanRequest {
  return { ...restrictToRecipes(request, []), pinsByItemId: new Map() };
}

export function removeSomersloops(request: PlanRequest): PlanRequest {
  return { ...request, somersloopsByRecipeId: new Map() };
}

export function isPinnedRecipe(request: PlanRequest, recipe: Recipe): boolean {
  return recipe.outputs.some(({ itemId }) => request.pinsByItemId.get(itemId) === recipe);
}

/** True if the plan keeps or pins `recipe`, as opposed to the solver selecting it now. */
export function isChosenRecipe(request: PlanRequest, recipe: Recipe): boolean {
  return request.keptRecipes.has(recipe) || isPinnedRecipe(request, recipe);
}

/** True unless `process` is a recipe that the solver may select or leave out. */
export function isFixedProcess(request: PlanRequest, process: Process): boolean {
  return process.kind !== "recipe" || isChosenRecipe(request, process.recipe);
}
