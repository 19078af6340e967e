import { indexByOutput } from "@/domain/game/indexes";
import type { ItemAmount, Recipe } from "@/domain/game/types";
import { findComponents } from "@/domain/planner/findComponents";
import type { PlanFailure } from "@/domain/planner/planResult";

import { findBlocker } from "./blockers";
import { createChain, isFeasible, type Chain } from "./chain";
import type { Process } from "./processes";
import { removeChoices, type PlanRequest } from "./request";
import { solveProgram } from "./solveProgram";

interface ItemChain {
  chain: Chain;
  itemId: string;
}

/** A loop that cannot yield its items even when everything from outside it is free. */
function findUnbalancedLoop({ request, candidates, makeableIds }: Chain): PlanFailure | undefined {
  const producersByItemId = indexByOutput(candidates);
  const listProducers = (itemId: string): Process[] => producersByItemId.get(itemId) ?? [];
  const listUnmakeableIds = (amounts: readonly ItemAmount[]): string[] =>
    amounts.map(({ itemId }) => itemId).filter((itemId) => !makeableIds.has(itemId));
  const components = findComponents(listUnmakeableIds(request.demands), (itemId) =>
    listProducers(itemId).flatMap(({ inputs }) => listUnmakeableIds(inputs)),
  );

  for (const itemIds of components) {
    const producers = [...new Set(itemIds.flatMap(listProducers))];
    const columns = producers.map(({ inputs, outputs }) => ({
      cost: 1,
      inputs: inputs.filter(({ itemId }) => itemIds.includes(itemId)),
      outputs,
    }));
    const demands = itemIds.map((itemId) => ({ itemId, amount: 1 }));
    if (producers.length > 0 && !solveProgram({ columns, demands })) {
      return { status: "unbalancedLoop", recipeIds: producers.map(({ id }) => id), itemIds };
    }
  }
  return undefined;
}

/** As the only process with a cost, a limited supply exceeds its limit only if nothing else can provide the rest. */
function findShortSupply({ request, candidates }: Chain): PlanFailure | undefined {
  const columns = candidates.map(({ inputs, outputs, limit }) => ({ inputs, outputs, cost: limit < Infinity ? 1 : 0 }));
  const values = solveProgram({ columns, demands: request.demands });
  const short = values && candidates.find(({ limit }, index) => (values[index] ?? 0) > limit);
  return short ? { status: "insufficientSupply", itemId: short.itemId } : undefined;
}

/** Reports a pinned or kept recipe only if the target could be made without it. */
function diagnoseTarget(chain: Chain, targetItemId: string): PlanFailure {
  const { request } = chain;
  if (request.pinsByItemId.size === 0 && request.keptRecipes.size === 0) return findBlocker(chain, targetItemId);
  const freeChain = createChain(removeChoices(request));
  if (!isFeasible(freeChain)) return findBlocker(freeChain, targetItemId);
  return findUnbalancedLoop(chain) ?? findBlocker(chain, targetItemId);
}

/** The chain of an input of `recipe` that nothing unlocked makes, whatever the plan keeps or pins. */
export function findLockedInput(request: PlanRequest, recipe: Recipe): ItemChain | undefined {
  return recipe.inputs
    .map((input) => ({ chain: createChain({ ...removeChoices(request), demands: [input] }), itemId: input.itemId }))
    .find(({ chain }) => !isFeasible(chain));
}

/** By-products can make a target feasible although a recipe that is pinned in its chain has a locked input. */
function findLockedPin(request: PlanRequest, targetChains: readonly ItemChain[]): PlanFailure | undefined {
  for (const recipe of request.pinsByItemId.values()) {
    const target = targetChains.find(({ chain }) => chain.candidates.some(({ id }) => id === recipe.id));
    const input = target && findLockedInput(request, recipe);
    if (input) return { ...findBlocker(input.chain, input.itemId), targetItemId: target.itemId };
  }
  return undefined;
}

/** The pinned recipes, and the kept ones that are in a loop with one of them. */
function listPinnedLoopIds(request: PlanRequest): string[] {
  const pinnedRecipes = new Set(request.pinsByItemId.values());
  const producersByItemId = indexByOutput([...new Set([...pinnedRecipes, ...request.keptRecipes])]);
  return findComponents(pinnedRecipes, ({ inputs }) =>
    inputs.flatMap(({ itemId }) => producersByItemId.get(itemId) ?? []),
  )
    .filter((recipes) => recipes.some((recipe) => pinnedRecipes.has(recipe)))
    .flatMap((recipes) => recipes.map(({ id }) => id));
}

/** Explains why no crafts meet the demands of `request`. */
export function diagnoseFailure(request: PlanRequest): PlanFailure {
  const targetChains: ItemChain[] = [];
  for (const demand of request.demands) {
    const chain = createChain({ ...request, demands: [demand] });
    if (!isFeasible(chain)) return diagnoseTarget(chain, demand.itemId);
    targetChains.push({ chain, itemId: demand.itemId });
  }
  // Each target can be made, so the fault lies in the amounts: a supply limit, or the rule for pinned by-products.
  // A maximised plan scales to its limits, so it cannot exceed one.
  const shortSupply = request.inputLimits ? undefined : findShortSupply(createChain(request));
  return (
    shortSupply ??
    findLockedPin(request, targetChains) ?? {
      status: "unbalancedLoop",
      recipeIds: listPinnedLoopIds(request),
      itemIds: [...request.pinsByItemId.keys()],
    }
  );
}
