import type { Recipe } from "@/domain/game/types";
import { hasItem } from "@/domain/planner/amounts";
import type { Blocker, PlanFailure } from "@/domain/planner/planResult";

import { restrictToRecipes, type PlanRequest } from "./request";
import { roundCrafts, type Shortage } from "./roundCrafts";
import { selectBatchRecipes } from "./selectBatchRecipes";
import { listRecipes, selectRecipes } from "./selectRecipes";
import { getSelection, solveRequest, type BalancedFlows } from "./solveRequest";
import { cacheStage, getBalanceKey, getSelectionKey } from "./stageCache";

export interface BatchFlows extends BalancedFlows {
  blockers: readonly Blocker[];
}

/** The items that `recipes` output, but none of them as its main product. */
function listByproductIds(recipes: readonly Recipe[]): string[] {
  const productIds = new Set(recipes.map(({ outputs }) => outputs[0].itemId));
  return recipes
    .flatMap(({ outputs }) => outputs.map(({ itemId }) => itemId))
    .filter((itemId) => !productIds.has(itemId));
}

/** Names the supply that ran out, or the pins that only rounding needs, or else the recipes of the short item. */
function diagnoseShortage(request: PlanRequest, flows: BalancedFlows, shortage: Shortage): PlanFailure {
  const { itemId, otherItemIds } = shortage;
  const byproductIds = listByproductIds(flows.selectedRecipes);
  const causeIds = [itemId, ...otherItemIds.filter((otherId) => byproductIds.includes(otherId))];
  const suppliedId = causeIds.find((causeId) => request.suppliedLimits.has(causeId));
  if (suppliedId !== undefined) return { status: "insufficientSupply", itemId: suppliedId };

  const processes = flows.runs.map(({ process }) => process);
  const unusedPins = [...request.pinsByItemId.values()].filter((pin) => !processes.some(({ id }) => id === pin.id));
  const loopMembers = unusedPins.length > 0 ? unusedPins : processes.filter(({ outputs }) => hasItem(outputs, itemId));
  return { status: "unbalancedLoop", recipeIds: loopMembers.map(({ id }) => id), itemIds: [itemId] };
}

/**
 * The items for which a further recipe may end `shortage`, most likely first. A loop that consumes more than it yields
 * is sustained by a limited supply or by another step's by-product, and any item of that loop may be the short one.
 */
function listShortageCauseIds(request: PlanRequest, recipes: readonly Recipe[], shortage: Shortage): string[] {
  const shortIds = [shortage.itemId, ...shortage.otherItemIds];
  const byproductIds = listByproductIds(recipes);
  return [
    ...shortIds.filter((itemId) => request.suppliedLimits.has(itemId)),
    ...shortIds.filter((itemId) => byproductIds.includes(itemId)),
    shortage.itemId,
  ];
}

/** The recipes to add to `recipes` for more of `itemId`, without the supplies of `unsuppliedIds`. May be empty. */
function selectAdditionalRecipes(
  request: PlanRequest,
  recipes: readonly Recipe[],
  itemId: string,
  unsuppliedIds: readonly string[],
): Recipe[] {
  function selectNewRecipes(openItemIds: ReadonlySet<string>): Recipe[] {
    // The item is the only demand, so that its chain does not rely on by-products that the other targets leave.
    const flows = selectRecipes({
      ...request,
      demands: [{ itemId, amount: 1 }],
      keptRecipes: new Set([...request.keptRecipes, ...recipes]),
      openItemIds,
      suppliedLimits: new Map(
        [...request.suppliedLimits].filter(([suppliedId]) => !unsuppliedIds.includes(suppliedId)),
      ),
    });
    return flows?.status === "solved" ? listRecipes(flows).filter((recipe) => !recipes.includes(recipe)) : [];
  }
  const addedRecipes = selectNewRecipes(request.openItemIds);
  if (addedRecipes.length > 0 || !listByproductIds(recipes).includes(itemId)) return addedRecipes;
  // Fractional crafts can obtain the by-product from recipes with which whole crafts have just failed.
  return selectNewRecipes(new Set([...request.openItemIds, itemId]));
}

/**
 * Rounds to whole crafts. That can need more of an item than is supplied or left as a by-product, or run a pinned
 * recipe that by-products had made unnecessary. Recipes are then selected for a short item.
 */
function roundAndExtendSelection(
  request: PlanRequest,
  flows: BalancedFlows,
  unsuppliedIds: readonly string[],
): BatchFlows | PlanFailure {
  const { selectedRecipes } = flows;
  const rounded = roundCrafts(request, selectedRecipes, flows.runs);
  if (rounded.status === "solved") return { ...flows, runs: rounded.runs, blockers: [] };

  for (const itemId of new Set(listShortageCauseIds(request, selectedRecipes, rounded))) {
    const itemIds = [...unsuppliedIds, itemId];
    const addedRecipes = selectAdditionalRecipes(request, selectedRecipes, itemId, itemIds);
    const extendedFlows = { ...flows, selectedRecipes: [...selectedRecipes, ...addedRecipes] };
    if (addedRecipes.length > 0) return roundAndExtendSelection(request, extendedFlows, itemIds);
  }
  return diagnoseShortage(request, flows, rounded);
}

const getCheaperSelection = cacheStage(getSelectionKey, (request) => {
  const selection = getSelection(request);
  return { recipes: selection.status === "solved" ? selectBatchRecipes(request, selection) : null };
});

function solveUnblockedDemands(request: PlanRequest): BatchFlows | PlanFailure {
  const { recipes } = getCheaperSelection(request);
  const batchRequest = recipes ? restrictToRecipes(request, recipes) : request;
  const flows = solveRequest(batchRequest);
  if (flows.status === "solved") return roundAndExtendSelection(batchRequest, flows, []);
  if (flows.status !== "noUnlockedRecipe" || request.demands.length === 1) return flows;

  const { targetItemId, itemId, missingUnlocks } = flows;
  const demands = request.demands.filter((demand) => demand.itemId !== targetItemId);
  const rest = solveUnblockedDemands({ ...request, demands });
  if (rest.status !== "solved") return rest;
  // The recipes that the plan keeps for the locked target must survive an edit or a save.
  const selectedRecipes = [...new Set([...rest.selectedRecipes, ...request.keptRecipes])];
  return { ...rest, selectedRecipes, blockers: [{ targetItemId, itemId, missingUnlocks }, ...rest.blockers] };
}

/** The first two stages in whole crafts. A locked target is left out and named, unless every target is locked. */
export const solveBatch = cacheStage(getBalanceKey, solveUnblockedDemands);
