// `selectRecipes` counts fractional crafts. In a small batch, the recipe that is cheapest per part may make three where
// one is needed. An integer program would take seconds, so the most wasteful recipes are excluded by trial instead.
import { listRecipesByOutput } from "@/domain/game/lookups";
import type { Recipe } from "@/domain/game/types";

import { getFallbackPenalty, getTotalCost } from "./objectives";
import type { ProcessRun } from "./processes";
import { isChosenRecipe, removeSomersloops, type PlanRequest } from "./request";
import { roundCrafts, type RoundedCrafts } from "./roundCrafts";
import { listRecipes, selectRecipes } from "./selectRecipes";
import type { Flows } from "./solveFlows";

/** Whole crafts that cost at most this multiple of the fractional ones are accepted as they are. */
const ACCEPTED_COST_RATIO = 1.2;
/** Each trial costs a selection, and a third one saves less than 1% on average. */
const MAX_TRIAL_COUNT = 2;

interface Trial extends RoundedCrafts {
  excludedRecipes: readonly Recipe[];
  cost: number;
}

function roundSelection(request: PlanRequest, selection: Flows, excludedRecipes: readonly Recipe[]): Trial | null {
  const rounded = roundCrafts(request, listRecipes(selection), selection.runs);
  if (rounded.status !== "solved") return null;
  return { ...rounded, excludedRecipes, cost: getTotalCost(request, rounded.runs) };
}

function excludeRecipes(request: PlanRequest, excludedRecipes: readonly Recipe[]): PlanRequest {
  const { availability } = request.context;
  const isRecipeUsable = (recipe: Recipe): boolean =>
    !excludedRecipes.includes(recipe) && availability.isRecipeUsable(recipe);
  return { ...request, context: { ...request.context, availability: { ...availability, isRecipeUsable } } };
}

/** True if the solver selected `recipe`, and another one makes fewer of its product in a craft. */
function isReplaceable(request: PlanRequest, recipe: Recipe): boolean {
  if (isChosenRecipe(request, recipe)) return false;
  const { game, availability } = request.context;
  const [product] = recipe.outputs;
  return listRecipesByOutput(game, product.itemId).some(
    (other) =>
      other.outputs[0].itemId === product.itemId &&
      other.outputs[0].amount < product.amount &&
      availability.isRecipeUsable(other),
  );
}

/** The recipes that one with a smaller craft could replace, by the cost of their leftover, highest first. */
function listWastefulRecipes(request: PlanRequest, trial: Trial): Recipe[] {
  const getLeftoverCost = ({ outputs: [product] }: Recipe): number =>
    trial.leftovers.find(({ itemId }) => itemId === product.itemId)?.cost ?? 0;
  return listRecipes(trial)
    .filter((recipe) => getLeftoverCost(recipe) > 0 && isReplaceable(request, recipe))
    .sort((first, second) => getLeftoverCost(second) - getLeftoverCost(first));
}

/** A selection that is cheaper than `selection` in whole crafts; null if none is found. Somersloops are ignored. */
export function selectBatchRecipes(fullRequest: PlanRequest, selection: Flows): Recipe[] | null {
  const request = removeSomersloops(fullRequest);
  if (!listRecipes(selection).some((recipe) => isReplaceable(request, recipe))) return null;
  const acceptedCost = getTotalCost(request, selection.runs) * ACCEPTED_COST_RATIO;
  const isAddedFallback = ({ process }: ProcessRun): boolean =>
    getFallbackPenalty(request, process) > 0 && !selection.runs.some((run) => run.process.id === process.id);

  let best = roundSelection(request, selection, []);
  let cheaperRecipes: Recipe[] | null = null;
  const triedRecipes = new Set<Recipe>();
  while (best && best.cost > acceptedCost && triedRecipes.size < MAX_TRIAL_COUNT) {
    const recipe = listWastefulRecipes(request, best).find((candidate) => !triedRecipes.has(candidate));
    if (!recipe) break;
    triedRecipes.add(recipe);
    const excludedRecipes = [...best.excludedRecipes, recipe];
    const flows = selectRecipes(excludeRecipes(request, excludedRecipes));
    if (flows?.status !== "solved" || flows.runs.some(isAddedFallback)) continue;
    const trial = roundSelection(request, flows, excludedRecipes);
    if (trial && trial.cost < best.cost) {
      best = trial;
      cheaperRecipes = listRecipes(flows);
    }
  }
  return cheaperRecipes;
}
