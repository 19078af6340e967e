import { collectKeptCandidates } from "./candidates";
import { restrictToRecipes, type PlanRequest } from "./request";
import { listRecipes } from "./selectRecipes";
import { solveFlows, type FlowResult, type Flows } from "./solveFlows";

/** Stage 2: solves the model restricted to the selected recipes, with Somersloops applied. */
export function balanceFlows(request: PlanRequest, selection: Flows): FlowResult {
  const hasSomersloops = selection.runs.some(({ process }) => request.somersloopsByRecipeId.has(process.id));
  if (!hasSomersloops) return selection;
  const selectedRequest = restrictToRecipes(request, listRecipes(selection));
  return solveFlows(selectedRequest, collectKeptCandidates(selectedRequest));
}
