import {
  createPin,
  createRatePlan,
  createTierContext,
  everythingContext,
  game,
  getItemId,
  getSolvedPlan,
  nameAmounts,
} from "@/test/planFixtures";

import { evaluateRecipeOption, listRecipeOptions } from "./compareRecipes";
import { pinRecipe } from "./edits/pinEdits";
import type { SolvedPlan } from "./planResult";

const screwsId = getItemId("Screws");
const context = createTierContext(2, "Cast Screws");
const definition = createRatePlan({ "Reinforced Iron Plate": 10 });

test("the rows are Automatic, the unlocked recipes and the locked ones", () => {
  expect(listRecipeOptions(context, definition, screwsId)).toMatchObject([
    { recipe: null, isChosen: true },
    { recipe: { name: "Screws" }, isLocked: false, isInUse: false },
    { recipe: { name: "Cast Screws" }, isLocked: false, isInUse: true },
    { recipe: { name: "Steel Screws" }, isLocked: true, missingUnlocks: [["Schematic_Alternate_Screw2_C"]] },
  ]);
});

test("every recipe in use for an item is marked", () => {
  const options = listRecipeOptions(everythingContext, createRatePlan({ Plastic: 90 }), getItemId("Rubber"));
  expect(options.filter(({ isInUse }) => isInUse).map(({ recipe }) => recipe?.name)).toEqual([
    "Residual Rubber",
    "Recycled Rubber",
  ]);
});

test("a row's totals equal the plan's after choosing it", () => {
  const computers = createRatePlan({ Computer: 5 });
  const itemId = getItemId("Circuit Board");
  for (const option of listRecipeOptions(everythingContext, computers, itemId)) {
    const { result, definition: chosen } = evaluateRecipeOption(everythingContext, computers, itemId, option);
    const uncachedContext = { game, availability: { ...everythingContext.availability } };
    expect(result).toEqual(getSolvedPlan(uncachedContext, chosen!));
  }
});

test("a locked row has whole-chain totals, even with locked inputs, and cannot be chosen", () => {
  const option = listRecipeOptions(context, definition, screwsId).at(-1)!;
  const outcome = evaluateRecipeOption(context, definition, screwsId, option);
  expect(outcome.definition).toBeNull();
  expect((outcome.result as SolvedPlan).steps.map(({ id }) => id)).toContain(option.recipe?.id);
});

test("a locked row foretells the plan after unlocking and choosing the recipe", () => {
  const itemId = getItemId("Iron Ingot");
  const tier5 = createTierContext(5);
  const option = listRecipeOptions(tier5, definition, itemId).find(({ recipe }) => recipe?.name === "Pure Iron Ingot")!;
  const { totals } = evaluateRecipeOption(tier5, definition, itemId, option).result as SolvedPlan;
  const unlocked = createTierContext(5, "Pure Iron Ingot");
  const chosen = getSolvedPlan(unlocked, pinRecipe(unlocked, definition, itemId, option.recipe!.id));
  expect(nameAmounts(totals.raw)).toEqual(nameAmounts(chosen.totals.raw));
});

test("the Automatic row unpins", () => {
  const pinned = { ...definition, overrides: [createPin("Screws", "Screws")] };
  const [automatic] = listRecipeOptions(context, pinned, screwsId);
  expect(automatic?.isChosen).toBe(false);
  expect(evaluateRecipeOption(context, pinned, screwsId, automatic!).definition).toEqual(definition);
});
