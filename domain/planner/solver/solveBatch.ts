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

  // A supply can also sustain a loop that consumes more than it yields. Any item of that loop may then be the short one.
  const productIds = flows.selectedRecipes.map(({ outputs }) => outputs[0].itemId);
  const itemId = [rounded.itemId, ...productIds].find(
    (candidateId) => request.suppliedLimits.has(candidateId) && !toppedUpIds.includes(candidateId),
  );
  if (itemId === undefined) {
    const producers = flows.runs.filter(({ process }) => process.itemId === rounded.itemId);
    return {
      status: "unbalancedLoop",
      recipeIds: producers.map(({ process }) => process.id),
      itemIds: [rounded.itemId],
    };
  }
  const shortIds = [...toppedUpIds, itemId];
  // The item is the only demand, so that its chain does not rely on by-products that the other targets happen to leave.
  const topUp = selectRecipes({
    ...request,
    demands: [{ itemId, amount: 1 }],
    keptRecipes: new Set([...request.keptRecipes, ...flows.selectedRecipes]),
    suppliedLimits: new Map([...request.suppliedLimits].filter(([suppliedId]) => !shortIds.includes(suppliedId))),
  });
  if (topUp?.status !== "solved") return { status: "insufficientSupply", itemId };
  const selectedRecipes = [...new Set([...flows.selectedRecipes, ...listRecipes(topUp)])];
  return roundWithTopUps(request, { ...flows, selectedRecipes }, shortIds);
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
