import { getCraftsPerMin } from "@/domain/game/formulas";
import { listRecipesByOutput } from "@/domain/game/lookups";
import type { GameData } from "@/domain/game/types";
import type { EditContext } from "@/domain/planner/planContext";
import type { PlanDefinition, PlanMode, PlanTarget, PowerTarget } from "@/domain/planner/planDefinition";
import { toEditableRate } from "@/domain/planner/planLimits";
import { createDefaultPowerTarget } from "@/domain/planner/powerChoices";
import { isUnpackaging } from "@/domain/planner/solver/candidates";
import { solveSelection } from "@/domain/planner/solvePlan";

import { clearSelection } from "./selectionEdits";

const DEFAULT_QUANTITY = 100;
const DEFAULT_RATE_PER_MIN = 60;

/** The output of one machine on the item's standard recipe. */
function getDefaultRate(game: GameData, itemId: string): number {
  const recipes = listRecipesByOutput(game, itemId).filter(
    (recipe) => recipe.outputs[0].itemId === itemId && !isUnpackaging(recipe),
  );
  const recipe = recipes.find(({ isAlternate }) => !isAlternate) ?? recipes[0];
  if (!recipe || game.items.get(itemId)?.isRaw) return DEFAULT_RATE_PER_MIN;
  return toEditableRate(recipe.outputs[0].amount * getCraftsPerMin(recipe));
}

/** Gives `target` the amount that `mode` reads, if it has none. */
export function fillTarget(game: GameData, mode: PlanMode, target: PlanTarget): PlanTarget {
  if (mode === "batch") return { quantity: DEFAULT_QUANTITY, ...target };
  return mode === "rate" ? { ratePerMin: getDefaultRate(game, target.itemId), ...target } : target;
}

function listDemandedItemIds({ mode, targets, power }: PlanDefinition): string[] {
  if (mode !== "power") return targets.map(({ itemId }) => itemId);
  return power ? [power.fuelItemId] : [];
}

/** A new plan selects afresh. A saved plan keeps its recipes and adds those that its new targets need. */
function updateSelection(context: EditContext, previous: PlanDefinition, edited: PlanDefinition): PlanDefinition {
  if (!context.isSaved) return clearSelection(edited);
  const existingItemIds = new Set([
    ...listDemandedItemIds(previous),
    ...edited.selectedRecipeIds.map((recipeId) => context.game.recipes.get(recipeId)?.outputs[0].itemId),
  ]);
  const newItemIds = listDemandedItemIds(edited).filter((itemId) => !existingItemIds.has(itemId));
  const result = newItemIds.length > 0 ? solveSelection(context, edited, newItemIds) : null;
  if (result?.status !== "solved") return edited;
  return { ...edited, selectedRecipeIds: [...new Set([...edited.selectedRecipeIds, ...result.selectedRecipeIds])] };
}

/** Replaces the targets. One without an amount for the current mode gets a default amount. */
export function setTargets(
  context: EditContext,
  definition: PlanDefinition,
  targets: readonly PlanTarget[],
): PlanDefinition {
  const filledTargets = targets.map((target) => fillTarget(context.game, definition.mode, target));
  return updateSelection(context, definition, { ...definition, targets: filledTargets });
}

export function setPowerTarget(context: EditContext, definition: PlanDefinition, power: PowerTarget): PlanDefinition {
  return updateSelection(context, definition, { ...definition, power });
}

export function setMode(context: EditContext, definition: PlanDefinition, mode: PlanMode): PlanDefinition {
  if (mode === definition.mode) return definition;
  return updateSelection(context, definition, {
    ...definition,
    mode,
    targets: definition.targets.map((target) => fillTarget(context.game, mode, target)),
    power: definition.power ?? (mode === "power" ? createDefaultPowerTarget(context) : null),
  });
}
