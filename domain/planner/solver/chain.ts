import { findMakeableItemIds } from "@/domain/game/makeableItems";

import { collectCandidates } from "./candidates";
import type { Process } from "./processes";
import type { PlanRequest } from "./request";
import { createWideScope } from "./selectRecipes";
import { solveProgram } from "./solveProgram";

/** Everything that could make the demands of a request. */
export interface Chain {
  request: PlanRequest;
  candidates: readonly Process[];
  /** The items that can be made from nothing. Another item may still come from a loop that is primed. */
  makeableIds: ReadonlySet<string>;
}

export function createChain(request: PlanRequest): Chain {
  const candidates = collectCandidates(request, createWideScope(request));
  return { request, candidates, makeableIds: findMakeableItemIds(candidates.toReversed()) };
}

/** True if the chain can make its demands, limits aside. */
export function isFeasible({ request: { demands }, candidates, makeableIds }: Chain): boolean {
  if (demands.every(({ itemId }) => makeableIds.has(itemId))) return true;
  const columns = candidates.map(({ inputs, outputs }) => ({ inputs, outputs, cost: 1 }));
  return solveProgram({ columns, demands }) !== null;
}
