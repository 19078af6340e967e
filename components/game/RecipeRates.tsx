import { memo } from "react";
import { getCraftsPerMin } from "@/domain/game/formulas";
import type { Recipe } from "@/domain/game/types";
import { scaleAmounts } from "@/domain/planner/amounts";
import type { ItemAmountOptions } from "./ItemAmount";
import { RecipeFlow } from "./RecipeFlow";

interface RecipeRatesProps extends Pick<ItemAmountOptions, "onPressItem"> {
  recipe: Recipe;
}

/** What one machine takes and makes per minute at a clock of 100%. */
export const RecipeRates = memo(function RecipeRates({ recipe, onPressItem }: RecipeRatesProps) {
  const craftsPerMin = getCraftsPerMin(recipe);
  return (
    <RecipeFlow
      inputs={scaleAmounts(recipe.inputs, craftsPerMin)}
      outputs={scaleAmounts(recipe.outputs, craftsPerMin)}
      perMinute
      onPressItem={onPressItem}
    />
  );
});
