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

/** Names the pins that only rounding needs, or else the recipes of the short item. */
function createLoopFailure({ pinsByItemId }: PlanRequest, { runs }: BalancedFlows, itemId: string): PlanFailure {
  const processes = runs.map(({ process }) => process);
  const idlePins = [...pinsByItemId.values()].filter((recipe) => !processes.some(({ id }) => id === recipe.id));
  const loopMembers = idlePins.length > 0 ? idlePins : processes.filter((process) => process.itemId === itemId);
  return { status: "unbalancedLoop", recipeIds: loopMembers.map(({ id }) => id), itemIds: [itemId] };
}

/**
 * Rounds to whole crafts. That can need more of an item than is supplied, or run a pinned recipe that by-products had
 * made unnecessary. Recipes are then selected for the short item.
 */
function roundWithTopUps(
  request: PlanRequest,
  flows: BalancedFlows,
  toppedUpIds: readonly string[],
): BatchFlows | PlanFailure {
  const rounded = roundCrafts(request, flows.selectedRecipes, flows.runs);
  if (rounded.status === "solved") return { ...flows, runs: rounded.runs, blockers: [] };

  // A supply can also sustain a loop that consumes more than it yields. Any item of that loop may then be the short one.
  const productIds = flows.selectedRecipes.map(({ outputs }) => outputs[0].itemId);
  const suppliedIds = [rounded.itemId, ...productIds].filter((candidateId) => request.suppliedLimits.has(candidateId));
  const itemId = [...suppliedIds, rounded.itemId].find((candidateId) => !toppedUpIds.includes(candidateId));
  if (itemId === undefined) return createLoopFailure(request, flows, rounded.itemId);
  const shortIds = [...toppedUpIds, itemId];
  // The item is the only demand, so that its chain does not rely on by-products that the other targets happen to leave.
  const topUp = selectRecipes({
    ...request,
    demands: [{ itemId, amount: 1 }],
    keptRecipes: new Set([...request.keptRecipes, ...flows.selectedRecipes]),
    suppliedLimits: new Map([...request.suppliedLimits].filter(([suppliedId]) => !shortIds.includes(suppliedId))),
  });
  if (topUp?.status !== "solved") {
    return suppliedIds.includes(itemId)
      ? { status: "insufficientSupply", itemId }
      : createLoopFailure(request, flows, itemId);
  }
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
  // The recipes that the plan keeps for the locked target must survive an edit or a save.
  const selectedRecipes = [...new Set([...rest.selectedRecipes, ...request.keptRecipes])];
  return { ...rest, selectedRecipes, blockers: [{ targetItemId, itemId, missingUnlocks }, ...rest.blockers] };
}

/** The first two stages in whole crafts. A locked target is left out and named, unless every target is locked. */
export const solveBatch = cacheStage(getBalanceKey, solveUnblockedDemands);
