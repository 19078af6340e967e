import { useCallback, useMemo } from "react";
import { useSlicedResults } from "@/context/useSlicedResults";
import {
  evaluateRecipeOption,
  listRecipeOptions,
  type RecipeOption,
  type RecipeOutcome,
} from "@/domain/planner/compareRecipes";
import type { EditContext } from "@/domain/planner/planContext";
import type { PlanDefinition } from "@/domain/planner/planDefinition";

export interface RecipeRow extends RecipeOption {
  /** Null until every row is solved, so that the list is sorted once. */
  outcome: RecipeOutcome | null;
}

export function useRecipeRows(context: EditContext, definition: PlanDefinition, itemId: string): RecipeRow[] {
  const options = useMemo(() => listRecipeOptions(context, definition, itemId), [context, definition, itemId]);
  const evaluateOption = useCallback(
    (option: RecipeOption) => evaluateRecipeOption(context, definition, itemId, option),
    [context, definition, itemId],
  );
  const { results, isComplete } = useSlicedResults(options, evaluateOption);
  return options.map((option, index) => ({ ...option, outcome: isComplete ? (results[index] ?? null) : null }));
}
