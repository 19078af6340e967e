import type { EditContext, PlanContext } from "@/domain/planner/planContext";
import type { Objective, PlanDefinition } from "@/domain/planner/planDefinition";
import type { PlanResult, SelectionResult } from "@/domain/planner/planResult";
import { solveSelection } from "@/domain/planner/solvePlan";

export function keepRecipes(definition: PlanDefinition, result: SelectionResult): PlanDefinition {
  return result.status === "solved" ? { ...definition, selectedRecipeIds: result.selectedRecipeIds } : definition;
}

/** The definition to save: it stores the recipes and extractors of `result`, so that later unlocks change nothing. */
export function keepSelection(definition: PlanDefinition, result: PlanResult): PlanDefinition {
  if (result.status !== "solved") return definition;
  const unusedExtractors = definition.extractors.filter(
    (stored) => !result.extractors.some(({ itemId }) => itemId === stored.itemId),
  );
  return { ...keepRecipes(definition, result), extractors: [...result.extractors, ...unusedExtractors] };
}

/** Drops the kept recipes, so that the solver selects them all again. Pins and extractors stay. */
export function clearSelection(definition: PlanDefinition): PlanDefinition {
  return { ...definition, selectedRecipeIds: [] };
}

/** Selects every unpinned recipe again and keeps the outcome. */
export function reselectRecipes(context: PlanContext, definition: PlanDefinition): PlanDefinition {
  const cleared = clearSelection(definition);
  return keepRecipes(cleared, solveSelection(context, cleared));
}

export function setObjective(context: EditContext, definition: PlanDefinition, objective: Objective): PlanDefinition {
  if (objective === definition.objective) return definition;
  const edited = { ...definition, objective };
  return context.isSaved ? reselectRecipes(context, edited) : clearSelection(edited);
}
