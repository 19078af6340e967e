import { solvePlan } from "@/domain/planner/solvePlan";
import {
  createPin,
  createRatePlan,
  createTierContext,
  everythingContext,
  getItemId,
  getRecipeId,
  getRecipeStep,
  getSolvedPlan,
  listRecipeNames,
  nameAmounts,
  standardContext,
} from "@/test/planFixtures";

describe("pinned recipes", () => {
  test("a pinned Converter recipe replaces extraction", () => {
    const overrides = [createPin("Iron Ore", "Iron Ore (Limestone)")];
    const { totals } = getSolvedPlan(standardContext, createRatePlan({ "Iron Plate": 60 }, { overrides }));
    expect(nameAmounts(totals.raw)).toEqual({ Limestone: 180, SAM: 30 });
  });

  test("no Rubber refinery appears for Heavy Oil Residue that is pinned to Plastic", () => {
    const overrides = [createPin("Heavy Oil Residue", "Plastic")];
    const plan = getSolvedPlan(everythingContext, createRatePlan({ "Heavy Oil Residue": 60 }, { overrides }));
    expect(listRecipeNames(plan)).toEqual(["Plastic"]);
  });

  test("a recipe with the pinned item as its by-product runs only as far as its main product is needed", () => {
    const overrides = [createPin("Heavy Oil Residue", "Plastic")];
    const plan = getSolvedPlan(
      everythingContext,
      createRatePlan({ "Heavy Oil Residue": 600, Rubber: 20 }, { overrides }),
    );
    expect(nameAmounts(plan.totals.surplus)).toEqual({ Plastic: 1160 });
    expect(getRecipeStep(plan, "Rubber").machineCount).toBeCloseTo(1);
  });

  test("a by-product does not displace the pinned recipe", () => {
    const overrides = [createPin("Heavy Oil Residue", "Plastic")];
    const definition = createRatePlan({ "Heavy Oil Residue": 2.5, "Empty Canister": 60 }, { overrides });
    const context = createTierContext(5, "Diluted Packaged Fuel", "Recycled Plastic", "Recycled Rubber");
    const recipeNames = listRecipeNames(getSolvedPlan(context, definition));
    expect(recipeNames).toContain("Plastic");
    expect(recipeNames).not.toContain("Rubber");
  });

  test("no further chain is built to consume the main product of a recipe that yields the pinned item", () => {
    const overrides = [createPin("Dark Matter Residue", "Neural-Quantum Processor")];
    const plan = getSolvedPlan(everythingContext, createRatePlan({ "Dark Matter Residue": 10 }, { overrides }));
    expect(nameAmounts(plan.totals.surplus)).toEqual({ "Neural-Quantum Processor": 0.4 });
  });

  test("the cheaper of the two ways to remove a surplus is chosen", () => {
    const overrides = [createPin("Polymer Resin", "Fuel")];
    const plan = getSolvedPlan(everythingContext, createRatePlan({ "Circuit Board": 60, Fabric: 60 }, { overrides }));
    expect(plan.totals.rawSum).toBeCloseTo(204.64);
  });

  test("a recipe that is pinned for one output does not run for another that has its own pin", () => {
    const overrides = [
      createPin("Polymer Resin", "Heavy Oil Residue"),
      createPin("Heavy Oil Residue", "Polymer Resin"),
    ];
    const plan = getSolvedPlan(everythingContext, createRatePlan({ Fuel: 40 }, { overrides }));
    expect(listRecipeNames(plan)).not.toContain("Heavy Oil Residue");
  });

  test("water as a by-product does not justify a surplus that is made for the pinned item's sake", () => {
    const settings = { objective: "standardRecipes" as const, overrides: [createPin("Silica", "Distilled Silica")] };
    const plan = getSolvedPlan(everythingContext, createRatePlan({ Battery: 60 }, settings));
    expect(nameAmounts(plan.totals.surplus)).not.toHaveProperty("Aluminum Scrap");
  });

  test.each([
    ["Heavy Oil Residue", "Unpackage Heavy Oil Residue"],
    ["Dark Matter Residue", "Ficsonium Fuel Rod"],
    ["Water", "Unpackage Water"],
  ])("%s pinned to %s, which yields no more than it takes, is an unbalanced loop", (itemName, recipeName) => {
    const overrides = [createPin(itemName, recipeName)];
    const result = solvePlan(everythingContext, createRatePlan({ [itemName]: 10 }, { overrides }));
    expect(result.status === "unbalancedLoop" && result.recipeIds).toContain(getRecipeId(recipeName));
  });

  test("a locked input of the pinned recipe is named when by-products cannot supply the item", () => {
    const overrides = [createPin("Silica", "Distilled Silica")];
    const context = createTierContext(7, "Distilled Silica");
    const result = solvePlan(context, createRatePlan({ "Aluminum Ingot": 60 }, { overrides }));
    expect(result).toMatchObject({ targetItemId: getItemId("Aluminum Ingot"), itemId: getItemId("Nitric Acid") });
  });

  test("a locked pin is substituted, with a notice", () => {
    const overrides = [createPin("Screws", "Cast Screws")];
    const { notices } = getSolvedPlan(standardContext, createRatePlan({ Screws: 40 }, { overrides }));
    expect(notices).toEqual([
      {
        kind: "lockedRecipe",
        itemId: getItemId("Screws"),
        recipeId: getRecipeId("Cast Screws"),
        substituteRecipeId: getRecipeId("Screws"),
      },
    ]);
  });
});
