import type { Blocker, PlanFailure } from "@/domain/planner/planResult";

import { restrictToRecipes, type PlanRequest } from "./request";
import { roundCrafts } from "./roundCrafts";
import { selectBatchRecipes } from "./selectBatchRecipes";
import { listRecipes, selectRecipes } from "./selectRecipes";
import { getSelection, solveRequest, type BalancedFlows } from "./solveRequest";
import { cacheStage, getBalanceKey, getSelectionKey } from "./stageCache";

export interface BatchFlows extends BalancedFlows {
  blockers: readonly Blocker[];
}

/** Rounds to whole crafts. If that needs more of a supplied item than there is, a recipe is selected for the rest. */
function roundWithTopUps(
  request: PlanRequest,
  flows: BalancedFlows,
  toppedUpIds: readonly string[],
): BatchFlows | PlanFailure {
  const rounded = roundCrafts(request, flows.selectedRecipes, flows.runs);
  if (rounded.status === "solved") return { ...flows, runs: rounded.runs, blockers: [] };

  const { itemId } = rounded;
  if (!request.suppliedLimits.has(itemId) || toppedUpIds.includes(itemId)) {
    const recipeIds = flows.runs.filter(({ process }) => process.itemId === itemId).map(({ process }) => process.id);
    return { status: "unbalancedLoop", recipeIds, itemIds: [itemId] };
  }
  const shortIds = [...toppedUpIds, itemId];
  const extendedSelection = selectRecipes({
    ...request,
    keptRecipes: new Set([...request.keptRecipes, ...flows.selectedRecipes]),
    suppliedLimits: new Map([...request.suppliedLimits].filter(([suppliedId]) => !shortIds.includes(suppliedId))),
  });
  if (extendedSelection?.status !== "solved") return { status: "insufficientSupply", itemId };
  return roundWithTopUps(request, { ...flows, selectedRecipes: listRecipes(extendedSelection) }, shortIds);
}

const getCheaperSelection = cacheStage(getSelectionKey, (request) => {
  const selection = getSelection(request);
  return { recipes: selection.status === "solved" ? selectBatchRecipes(request, selection) : null };
});

function solveUnblockedDemands(request: PlanRequest): BatchFlows | PlanFailure {
  const { recipes } = getCheaperSelection(request);
  const batchRequest = recipes ? restrictToRecipes(request, recipes) : request;
  const flows = solveRequest(batchRequest);
  if (flows.status === "solved") return roundWithTopUps(batchRequest, flows, []);
  if (flows.status !== "noUnlockedRecipe" || request.demands.length === 1) return flows;

  const { targetItemId, itemId, missingUnlocks } = flows;
  const demands = request.demands.filter((demand) => demand.itemId !== targetItemId);
  const rest = solveUnblockedDemands({ ...request, demands });
  if (rest.status !== "solved") return rest;
  return { ...rest, blockers: [{ targetItemId, itemId, missingUnlocks }, ...rest.blockers] };
}

/** The first two stages in whole crafts. A locked target is left out and named, unless every target is locked. */
export const solveBatch = cacheStage(getBalanceKey, solveUnblockedDemands);
