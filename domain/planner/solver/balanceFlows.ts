import { collectCandidates } from "./candidates";
import type { Process } from "./processes";
import type { PlanRequest } from "./request";
import { listRecipes } from "./selectRecipes";
import { solveFlows, type FlowResult, type Flows } from "./solveFlows";

function keepSelection(request: PlanRequest, selection: Flows): PlanRequest {
  return { ...request, keptRecipes: new Set(listRecipes(selection)) };
}

/** The selected recipes with their Somersloops, and the sources that they can draw on. */
export function collectSelectedProcesses(request: PlanRequest, selection: Flows): Process[] {
  return collectCandidates(keepSelection(request, selection), () => true);
}

/** Stage 2: solves the model restricted to the selected recipes, with Somersloops applied. */
export function balanceFlows(request: PlanRequest, selection: Flows): FlowResult {
  const hasSomersloops = selection.runs.some(({ process }) => request.somersloopsByRecipeId.has(process.id));
  if (!hasSomersloops) return selection;
  return solveFlows(keepSelection(request, selection), collectSelectedProcesses(request, selection));
}
