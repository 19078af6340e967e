import type { Recipe } from "@/domain/game/types";

import { collectCandidates, type ClosedItemPredicate } from "./candidates";
import { removeSomersloops, type PlanRequest } from "./request";
import { solveFlows, type FlowResult, type Flows } from "./solveFlows";

export function listRecipes({ runs }: Pick<Flows, "runs">): Recipe[] {
  return runs.flatMap(({ process }) => (process.kind === "recipe" ? [process.recipe] : []));
}

/** Closes the main products of the kept recipes. */
export function closeProducts({ keptRecipes, openItemIds }: PlanRequest): ClosedItemPredicate {
  const productIds = new Set(Array.from(keptRecipes, (recipe) => recipe.outputs[0].itemId));
  return (itemId) => productIds.has(itemId) && !openItemIds.has(itemId);
}

/** Closes every output of the kept recipes that the plan already uses, by-products included. */
function closeUsedOutputs(request: PlanRequest): ClosedItemPredicate {
  const isProduct = closeProducts(request);
  const usedIds = new Set(request.demands.map(({ itemId }) => itemId));
  const outputIds = new Set<string>();
  for (const { inputs, outputs } of request.keptRecipes) {
    for (const { itemId } of inputs) usedIds.add(itemId);
    for (const { itemId } of outputs) outputIds.add(itemId);
  }
  return (itemId) =>
    isProduct(itemId) || (outputIds.has(itemId) && usedIds.has(itemId) && !request.openItemIds.has(itemId));
}

/**
 * Stage 1: minimises the objective over the whole chain, without Somersloops. Items with a kept recipe stay as they
 * are; an item that is only a by-product gets a recipe of its own if the kept recipes cannot supply enough of it.
 */
export function selectRecipes(fullRequest: PlanRequest): FlowResult {
  const request = removeSomersloops(fullRequest);
  const candidates = collectCandidates(request, closeUsedOutputs(request));
  const flows = solveFlows(request, candidates);
  if (flows || request.keptRecipes.size === 0) return flows;
  const widerCandidates = collectCandidates(request, closeProducts(request));
  return widerCandidates.length > candidates.length ? solveFlows(request, widerCandidates) : null;
}
