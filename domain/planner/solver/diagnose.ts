import { getItem, getMachine } from "@/domain/game/lookups";
import type { ItemAmount, Recipe, UnlockRequirements } from "@/domain/game/types";
import { hasItem } from "@/domain/planner/amounts";
import { findComponents } from "@/domain/planner/collections";
import type { PlanContext } from "@/domain/planner/planContext";
import type { PlanFailure } from "@/domain/planner/planResult";
import { listRecipesByOutput } from "@/domain/planner/recipeIndex";

import { collectCandidates, isUnpackaging } from "./candidates";
import type { Process } from "./processes";
import type { PlanRequest } from "./request";
import { closeProducts } from "./selectRecipes";
import { solveFlows } from "./solveFlows";
import { solveProgram } from "./solveProgram";

/** The items that `processes` can make from nothing. An item outside the set may still come from a primed loop. */
function findMakeableItems(processes: readonly Process[]): Set<string> {
  const itemIds = new Set<string>();
  const reversedProcesses = processes.toReversed();
  let previousSize;
  do {
    previousSize = itemIds.size;
    for (const { inputs, outputs } of reversedProcesses) {
      if (inputs.every(({ itemId }) => itemIds.has(itemId))) outputs.forEach(({ itemId }) => itemIds.add(itemId));
    }
  } while (itemIds.size > previousSize);
  return itemIds;
}

/** Lower is the more usual way to make the item. */
function rankRecipe(recipe: Recipe, itemId: string): number {
  if (isUnpackaging(recipe)) return 3;
  if (recipe.outputs[0].itemId !== itemId) return 2;
  return recipe.isAlternate ? 1 : 0;
}

function getMissingItemUnlocks({ game, availability }: PlanContext, itemId: string): UnlockRequirements {
  if (getItem(game, itemId).isRaw) return availability.getMissingResourceUnlocks(itemId);
  const [recipe] = listRecipesByOutput(game, itemId)
    .filter((candidate) => !availability.isRecipeUsable(candidate))
    .sort((first, second) => rankRecipe(first, itemId) - rankRecipe(second, itemId));
  if (recipe) return availability.getMissingRecipeUnlocks(recipe);
  const fuel = game.generatorFuels.find(({ wasteItemId }) => wasteItemId === itemId);
  return fuel ? availability.getMissingUnlocks(getMachine(game, fuel.generatorId)) : [];
}

/** Follows the most usual unlocked recipe down to an input that has none. */
function findBlockingItem(request: PlanRequest, candidates: readonly Process[], targetItemId: string): string {
  const makeableIds = findMakeableItems(candidates);
  const visitedIds = new Set([targetItemId]);
  for (let itemId = targetItemId; ;) {
    const rank = (process: Process): number => (process.kind === "recipe" ? rankRecipe(process.recipe, itemId) : 0);
    const hasLockedRecipe = getMissingItemUnlocks(request.context, itemId).length > 0;
    const [producer] = candidates
      .filter((process) => hasItem(process.outputs, itemId))
      // A by-product leads the search on only if there is no recipe to unlock for the item itself.
      .filter(
        ({ id, itemId: productId }) =>
          productId === itemId || !hasLockedRecipe || id === request.pinsByItemId.get(itemId)?.id,
      )
      .sort((first, second) => rank(first) - rank(second));
    const input = producer?.inputs.find((entry) => !makeableIds.has(entry.itemId) && !visitedIds.has(entry.itemId));
    if (!input) return itemId;
    itemId = input.itemId;
    visitedIds.add(itemId);
  }
}

/** A loop that yields none of its items even when everything from outside it is free. */
function findUnbalancedLoop(request: PlanRequest, candidates: readonly Process[]): PlanFailure | undefined {
  const makeableIds = findMakeableItems(candidates);
  const listProducers = (itemId: string): Process[] => candidates.filter(({ outputs }) => hasItem(outputs, itemId));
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
    if (producers.length > 0 && !solveProgram({ columns, demands, exactItemIds: new Set() })) {
      return { status: "unbalancedLoop", recipeIds: producers.map(({ id }) => id), itemIds };
    }
  }
  return undefined;
}

function listCandidates(request: PlanRequest): Process[] {
  return collectCandidates(request, closeProducts(request));
}

export function isFeasible(request: PlanRequest): boolean {
  const candidates = listCandidates(request);
  const makeableIds = findMakeableItems(candidates);
  return request.demands.every(({ itemId }) => makeableIds.has(itemId)) || solveFlows(request, candidates) !== null;
}

function createBlocker(request: PlanRequest, targetItemId: string): PlanFailure {
  const itemId = findBlockingItem(request, listCandidates(request), targetItemId);
  const missingUnlocks = getMissingItemUnlocks(request.context, itemId);
  return { status: "noUnlockedRecipe", targetItemId, itemId, missingUnlocks };
}

function findShortSupply(request: PlanRequest): PlanFailure | undefined {
  if (request.suppliedLimits.size === 0) return undefined;
  // Made dearer than any recipe, a supplied item exceeds its limit only if nothing else can provide it.
  const candidates = listCandidates(request);
  const columns = candidates.map(({ inputs, outputs, limit }) => ({ inputs, outputs, cost: limit < Infinity ? 1 : 0 }));
  const values = solveProgram({ columns, demands: request.demands, exactItemIds: new Set() });
  const short = values && candidates.find(({ limit }, index) => (values[index] ?? 0) > limit);
  return short ? { status: "insufficientSupply", itemId: short.itemId } : undefined;
}

/** Explains why no crafts meet the demands of `request`. */
export function diagnoseFailure(fullRequest: PlanRequest): PlanFailure {
  const request = { ...fullRequest, inputLimits: null };
  const target = request.demands.find((demand) => !isFeasible({ ...request, demands: [demand] }));
  if (!target) {
    const pins = [...request.pinsByItemId];
    const recipeIds = pins.map(([, recipe]) => recipe.id);
    return findShortSupply(request) ?? { status: "unbalancedLoop", recipeIds, itemIds: pins.map(([itemId]) => itemId) };
  }

  const targetRequest = { ...request, demands: [target] };
  const freeRequest = { ...targetRequest, pinsByItemId: new Map<string, Recipe>(), keptRecipes: new Set<Recipe>() };
  if (!isFeasible(freeRequest)) return createBlocker(freeRequest, target.itemId);
  return (
    findUnbalancedLoop(targetRequest, listCandidates(targetRequest)) ?? createBlocker(targetRequest, target.itemId)
  );
}
