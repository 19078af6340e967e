import { useEffect, useMemo, useState } from "react";
import {
  evaluateRecipeOption,
  listRecipeOptions,
  type RecipeOption,
  type RecipeOutcome,
} from "@/domain/planner/compareRecipes";
import type { EditContext } from "@/domain/planner/planContext";
import type { PlanDefinition } from "@/domain/planner/planDefinition";

export interface RecipeRow extends RecipeOption {
  /** Null until the row is solved. */
  outcome: RecipeOutcome | null;
}

/** Solves one row per task, so that the sheet opens at once and touches are handled between rows. */
export function useRecipeRows(context: EditContext, definition: PlanDefinition, itemId: string): RecipeRow[] {
  const options = useMemo(() => listRecipeOptions(context, definition, itemId), [context, definition, itemId]);
  const [outcomes, setOutcomes] = useState<ReadonlyMap<RecipeOption, RecipeOutcome>>(new Map());

  useEffect(() => {
    const solvedOutcomes = new Map<RecipeOption, RecipeOutcome>();
    let timer = setTimeout(solveNextRow);
    function solveNextRow(): void {
      const option = options[solvedOutcomes.size];
      if (!option) return setOutcomes(solvedOutcomes);
      solvedOutcomes.set(option, evaluateRecipeOption(context, definition, itemId, option));
      timer = setTimeout(solveNextRow);
    }
    return () => clearTimeout(timer);
  }, [context, definition, itemId, options]);

  return options.map((option) => ({ ...option, outcome: outcomes.get(option) ?? null }));
}
