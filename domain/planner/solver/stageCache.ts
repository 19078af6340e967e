import type { Availability } from "@/domain/game/availability";
import type { GameData } from "@/domain/game/types";

import type { PlanRequest } from "./request";

const MAX_ENTRY_COUNT = 32;

/** Identifies everything that recipe selection reads: no clock, Somersloop or batch machine count. */
export function getSelectionKey(request: PlanRequest): string {
  return JSON.stringify([
    request.objective,
    request.isBatch,
    request.demands,
    Array.from(request.pinsByItemId, ([itemId, recipe]) => [itemId, recipe.id]),
    Array.from(request.keptRecipes, (recipe) => recipe.id),
    [...request.openItemIds],
    request.extractors.map(({ itemId, machineId, purity }) => [itemId, machineId, purity]),
    [...request.suppliedLimits],
    request.inputLimits && [request.inputLimits.source, ...request.inputLimits.ratesPerMin],
  ]);
}

export function getBalanceKey(request: PlanRequest): string {
  return getSelectionKey(request) + JSON.stringify([...request.somersloopsByRecipeId]);
}

/** Remembers the most recently used results of a stage, for as long as their `availability` is in use. */
export function cacheStage<Result extends object>(
  getKey: (request: PlanRequest) => string,
  runStage: (request: PlanRequest) => Result,
): (request: PlanRequest) => Result {
  const caches = new WeakMap<Availability, { game: GameData; results: Map<string, Result> }>();
  return (request) => {
    const { game, availability } = request.context;
    const cache = caches.get(availability);
    const results = cache?.game === game ? cache.results : new Map<string, Result>();
    caches.set(availability, { game, results });

    const key = getKey(request);
    const result = results.get(key) ?? runStage(request);
    results.delete(key);
    results.set(key, result);
    const [oldestKey] = results.keys();
    if (oldestKey !== undefined && results.size > MAX_ENTRY_COUNT) results.delete(oldestKey);
    return result;
  };
}
