import type { ItemAmount, PowerRange, Recipe, WorkshopRecipe } from "@/domain/game/types";
import {
  type Docs,
  type DocsClass,
  getDisplayName,
  getNumber,
  getText,
  isEventContent,
  listClasses,
  parseClassIds,
} from "./docsFile";
import { parseItemAmounts } from "./items";
import { type FindUnlockers, listShopRecipeIds } from "./schematics";

const WORKSHOP_ID = "BP_WorkshopComponent_C";

function listLiveRecipes(docs: Docs): DocsClass[] {
  return listClasses(docs, /^FGRecipe$/).filter((recipe) => !isEventContent(recipe));
}

function findProducer(docs: Docs, recipe: DocsClass): DocsClass | undefined {
  return parseClassIds(getText(recipe, "mProducedIn"))
    .map((id) => docs.get(id))
    .find((building) => building?.nativeClass.startsWith("FGBuildableManufacturer"));
}

function parseOutputs(docs: Docs, recipe: DocsClass): [ItemAmount, ...ItemAmount[]] {
  const [mainProduct, ...byProducts] = parseItemAmounts(docs, getText(recipe, "mProduct"));
  if (!mainProduct) throw new Error(`Recipe "${recipe.id}" has an empty mProduct`);
  return [mainProduct, ...byProducts];
}

/** Some recipes of fixed-power machines also carry a range, which the game ignores. */
function convertVariablePower(recipe: DocsClass, producer: DocsClass): PowerRange | undefined {
  if (producer.nativeClass !== "FGBuildableManufacturerVariablePower") return undefined;
  const min = getNumber(recipe, "mVariablePowerConsumptionConstant");
  const max = min + getNumber(recipe, "mVariablePowerConsumptionFactor");
  return { min, max, average: (min + max) / 2 };
}

export function convertRecipes(docs: Docs, findUnlockers: FindUnlockers): Recipe[] {
  return listLiveRecipes(docs).flatMap((recipe) => {
    const producer = findProducer(docs, recipe);
    const unlockedBy = findUnlockers(recipe.id);
    if (!producer || !unlockedBy) return [];
    return {
      id: recipe.id,
      name: getDisplayName(recipe),
      machineId: producer.id,
      durationSec: getNumber(recipe, "mManufactoringDuration"),
      inputs: parseItemAmounts(docs, getText(recipe, "mIngredients")),
      outputs: parseOutputs(docs, recipe),
      // Class name and unlock source contradict each other for several recipes; players see the display name.
      isAlternate: getText(recipe, "mDisplayName").startsWith("Alternate: "),
      variablePowerMW: convertVariablePower(recipe, producer),
      unlockedBy,
    };
  });
}

export function convertWorkshopRecipes(docs: Docs, findUnlockers: FindUnlockers): WorkshopRecipe[] {
  const shopRecipeIds = new Set(listShopRecipeIds(docs));
  return listLiveRecipes(docs)
    .filter((recipe) => getText(recipe, "mProducedIn").includes(WORKSHOP_ID) && !findProducer(docs, recipe))
    .flatMap((recipe) => {
      const unlockedBy = findUnlockers(recipe.id);
      if (!unlockedBy && !shopRecipeIds.has(recipe.id)) return [];
      return {
        id: recipe.id,
        name: getDisplayName(recipe),
        inputs: parseItemAmounts(docs, getText(recipe, "mIngredients")),
        output: parseOutputs(docs, recipe)[0],
        isShopPurchase: !unlockedBy,
        unlockedBy: unlockedBy ?? [],
      };
    });
}
