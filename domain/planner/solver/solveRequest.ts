import type { Recipe } from "@/domain/game/types";
import { hasItem } from "@/domain/planner/amounts";
import type { PlanFailure } from "@/domain/planner/planResult";

import { balanceFlows } from "./balanceFlows";
import { createChain, isFeasible } from "./chain";
import { diagnoseFailure, findLockedInput } from "./diagnose";
import type { PlanRequest } from "./request";
import { listRecipes, selectRecipes } from "./selectRecipes";
import type { Flows } from "./solveFlows";
import { cacheStage, getBalanceKey, getSelectionKey } from "./stageCache";

export interface BalancedFlows extends Flows {
  selectedRecipes: readonly Recipe[];
}

/** True if a pinned recipe has a locked input, while the kept recipes would work without the pins. */
function isBlockedByPin(request: PlanRequest): boolean {
  const pinnedRecipes = [...request.pinsByItemId.values()];
  if (!pinnedRecipes.some((recipe) => findLockedInput(request, recipe))) return false;
  const keptRecipes = new Set([...request.keptRecipes].filter((recipe) => !pinnedRecipes.includes(recipe)));
  return isFeasible(createChain({ ...request, keptRecipes, pinsByItemId: new Map() }));
}

/**
 * A kept recipe with an input that is locked now is released, so that its product gets a substitute. A pin that cannot
 * run releases nothing: a plan that avoids the pinned item would hide that the pin has no effect.
 */
function selectWithSubstitutes(request: PlanRequest): Flows | PlanFailure {
  const result = selectRecipes(request) ?? diagnoseFailure(request);
  if (result.status !== "noUnlockedRecipe" || request.keptRecipes.size === 0 || isBlockedByPin(request)) return result;
  const unaffected = [...request.keptRecipes].filter(({ inputs }) => !hasItem(inputs, result.itemId));
  const keptRecipes = new Set(unaffected.length < request.keptRecipes.size ? unaffected : []);
  return selectWithSubstitutes({ ...request, keptRecipes });
}

export const getSelection = cacheStage(getSelectionKey, selectWithSubstitutes);

/** Runs the first two stages, each only if its inputs differ from those of a recent call. */
export const solveRequest = cacheStage(getBalanceKey, (request): BalancedFlows | PlanFailure => {
  const selection = getSelection(request);
  if (selection.status !== "solved") return selection;
  const flows = balanceFlows(request, selection) ?? diagnoseFailure(request);
  return flows.status === "solved" ? { ...flows, selectedRecipes: listRecipes(selection) } : flows;
});
