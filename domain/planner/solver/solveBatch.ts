import type { Blocker, PlanFailure } from "@/domain/planner/planResult";

import { collectSelectedProcesses } from "./balanceFlows";
import type { ProcessRun } from "./processes";
import type { PlanRequest } from "./request";
import { roundCrafts } from "./roundCrafts";
import { listRecipes, selectRecipes } from "./selectRecipes";
import type { Flows } from "./solveFlows";
import { solveRequest, type BalancedFlows } from "./solveRequest";
import { cacheStage, getBalanceKey } from "./stageCache";

export interface BatchFlows extends BalancedFlows {
  blockers: readonly Blocker[];
}

/** Rounds to whole crafts. If that needs more of a supplied item than there is, a recipe is selected for the rest. */
function roundWithTopUps(
  request: PlanRequest,
  runs: readonly ProcessRun[],
  selection: Flows,
  toppedUpIds: readonly string[],
): BatchFlows | PlanFailure {
  const rounded = roundCrafts(request, collectSelectedProcesses(request, selection), runs);
  if (rounded.status === "solved") return { ...selection, runs: rounded.runs, selection, blockers: [] };

  const { itemId } = rounded;
  if (!request.suppliedLimits.has(itemId) || toppedUpIds.includes(itemId)) {
    const recipeIds = runs.filter(({ process }) => process.itemId === itemId).map(({ process }) => process.id);
    return { status: "unbalancedLoop", recipeIds, itemIds: [itemId] };
  }
  const shortIds = [...toppedUpIds, itemId];
  const extendedSelection = selectRecipes({
    ...request,
    keptRecipes: new Set([...request.keptRecipes, ...listRecipes(selection)]),
    suppliedLimits: new Map([...request.suppliedLimits].filter(([suppliedId]) => !shortIds.includes(suppliedId))),
  });
  if (extendedSelection?.status !== "solved") return { status: "insufficientSupply", itemId };
  return roundWithTopUps(request, runs, extendedSelection, shortIds);
}

function solveUnblockedDemands(request: PlanRequest): BatchFlows | PlanFailure {
  const flows = solveRequest(request);
  if (flows.status === "solved") return roundWithTopUps(request, flows.runs, flows.selection, []);
  if (flows.status !== "noUnlockedRecipe" || request.demands.length === 1) return flows;

  const { targetItemId, itemId, missingUnlocks } = flows;
  const demands = request.demands.filter((demand) => demand.itemId !== targetItemId);
  const rest = solveUnblockedDemands({ ...request, demands });
  if (rest.status !== "solved") return rest;
  return { ...rest, blockers: [{ targetItemId, itemId, missingUnlocks }, ...rest.blockers] };
}

/** The first two stages in whole crafts. A locked target is left out and named, unless every target is locked. */
export const solveBatch = cacheStage(getBalanceKey, solveUnblockedDemands);
