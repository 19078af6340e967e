import type { Recipe } from "@/domain/game/types";
import { hasItem } from "@/domain/planner/amounts";

import { collectCandidates, type SelectionScope } from "./candidates";
import { isFixedProcess, removeSomersloops, type PlanRequest } from "./request";
import { solveFlows, type FlowResult, type Flows } from "./solveFlows";

export function listRecipes({ runs }: Pick<Flows, "runs">): Recipe[] {
  return runs.flatMap(({ process }) => (process.kind === "recipe" ? [process.recipe] : []));
}

/** Closes the main products of the kept recipes. */
export function createWideScope({ keptRecipes, openItemIds }: PlanRequest): SelectionScope {
  const productIds = new Set(Array.from(keptRecipes, (recipe) => recipe.outputs[0].itemId));
  return { isClosed: (itemId) => productIds.has(itemId) && !openItemIds.has(itemId), canForce: () => true };
}

/** Also closes the by-products that the plan already uses, and forces only the targets and a pinned recipe's inputs. */
function createNarrowScope(request: PlanRequest): SelectionScope {
  const { demands, keptRecipes, openItemIds, pinsByItemId } = request;
  const wideScope = createWideScope(request);
  const usedIds = new Set(demands.map(({ itemId }) => itemId));
  const outputIds = new Set<string>();
  for (const { inputs, outputs } of keptRecipes) {
    for (const { itemId } of inputs) usedIds.add(itemId);
    for (const { itemId } of outputs) outputIds.add(itemId);
  }
  return {
    isClosed: (itemId) =>
      wideScope.isClosed(itemId) || (outputIds.has(itemId) && usedIds.has(itemId) && !openItemIds.has(itemId)),
    canForce: (itemId) =>
      hasItem(demands, itemId) || [...pinsByItemId.values()].some(({ inputs }) => hasItem(inputs, itemId)),
  };
}

/**
 * The flows of a saved plan whose limited supplies suffice; null for any other. Recipes for the rest of a supplied item
 * are then no candidates, as they and their chains could run for their by-products and so change the plan.
 */
function solveWithinSupplies(request: PlanRequest): FlowResult {
  const { suppliedLimits, keptRecipes, openItemIds, inputLimits } = request;
  if (suppliedLimits.size === 0 || keptRecipes.size === 0 || inputLimits) return null;
  const scope = createNarrowScope(request);
  const isOnlySupplied = (itemId: string): boolean =>
    suppliedLimits.has(itemId) && ![...keptRecipes].some(({ outputs }) => hasItem(outputs, itemId));
  const isClosed = (itemId: string): boolean =>
    scope.isClosed(itemId) || (isOnlySupplied(itemId) && !openItemIds.has(itemId));
  const candidates = collectCandidates(request, { ...scope, isClosed });
  return candidates.every((process) => isFixedProcess(request, process)) ? solveFlows(request, candidates) : null;
}

/**
 * Stage 1: minimises the objective over the whole chain, without Somersloops. Items with a kept recipe stay as they
 * are; an item that is only a by-product gets a recipe of its own if the kept recipes cannot supply enough of it.
 */
export function selectRecipes(fullRequest: PlanRequest): FlowResult {
  const request = removeSomersloops(fullRequest);
  const suppliedFlows = solveWithinSupplies(request);
  if (suppliedFlows) return suppliedFlows;
  const candidates = collectCandidates(request, createNarrowScope(request));
  const flows = solveFlows(request, candidates);
  if (flows || request.keptRecipes.size === 0) return flows;
  const widerCandidates = collectCandidates(request, createWideScope(request));
  const triedIds = new Set(candidates.map(({ id }) => id));
  return widerCandidates.every(({ id }) => triedIds.has(id)) ? null : solveFlows(request, widerCandidates);
}
