import { hasItem } from "./amounts";
import type { PlanContext } from "./planContext";
import type { PlanDefinition } from "./planDefinition";
import type { PlanNotice, PlanStep } from "./planResult";

function listRecipeNotices(
  { game, availability }: PlanContext,
  definition: PlanDefinition,
  steps: readonly PlanStep[],
): PlanNotice[] {
  const pins = definition.overrides.filter(
    ({ isPinned, itemId }) => isPinned && steps.some(({ outputs }) => hasItem(outputs, itemId)),
  );
  const recipeIds = new Set([...pins.map(({ recipeId }) => recipeId), ...definition.selectedRecipeIds]);
  return [...recipeIds].flatMap((recipeId): PlanNotice[] => {
    const recipe = game.recipes.get(recipeId);
    if (!recipe || availability.isRecipeUsable(recipe)) return [];
    const itemId = pins.find((pin) => pin.recipeId === recipeId)?.itemId ?? recipe.outputs[0].itemId;
    const producers = steps.filter((step) => step.kind === "recipe" && step.itemId === itemId);
    const substitute = producers.find(({ id }) => !recipeIds.has(id)) ?? producers[0];
    return [{ kind: "lockedRecipe", itemId, recipeId, substituteRecipeId: substitute?.id ?? null }];
  });
}

function listExtractorNotices(definition: PlanDefinition, steps: readonly PlanStep[]): PlanNotice[] {
  return definition.extractors.flatMap(({ itemId, machineId }): PlanNotice[] => {
    const step = steps.find((candidate) => candidate.kind === "extraction" && candidate.itemId === itemId);
    if (step?.kind !== "extraction" || step.machineId === machineId) return [];
    return [{ kind: "lockedExtractor", itemId, machineId, substituteMachineId: step.machineId }];
  });
}

/** The stored choices of `definition` that `steps` had to replace because they are locked. */
export function listNotices(
  context: PlanContext,
  definition: PlanDefinition,
  steps: readonly PlanStep[],
): PlanNotice[] {
  return [...listRecipeNotices(context, definition, steps), ...listExtractorNotices(definition, steps)];
}
