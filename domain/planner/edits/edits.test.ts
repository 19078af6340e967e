import { findImprovement } from "@/domain/planner/improvement";
import type { EditContext } from "@/domain/planner/planContext";
import { EMPTY_PLAN_DEFINITION, type PlanDefinition } from "@/domain/planner/planDefinition";
import { solvePlan } from "@/domain/planner/solvePlan";
import { listSurplusUses } from "@/domain/planner/surplusUses";
import {
  asSaved,
  createBatchPlan,
  createRatePlan,
  createTierContext,
  everythingContext,
  getItemId,
  getMachineId,
  getRecipeId,
  getRecipeStep,
  getSolvedPlan,
  listRecipeNames,
  standardContext,
} from "@/test/planFixtures";

import { pinRecipe, unpinRecipe } from "./pinEdits";
import { keepSelection, setObjective } from "./selectionEdits";
import { setStepClock } from "./stepEdits";
import { setMode, setTargets } from "./targetEdits";

function savePlan(context: EditContext, definition: PlanDefinition) {
  return keepSelection(definition, getSolvedPlan(context, definition));
}

const listNames = (context: EditContext, definition: PlanDefinition) =>
  listRecipeNames(getSolvedPlan(context, definition));

const tier3 = createTierContext(3);
const withPureIron = asSaved(createTierContext(5, "Pure Iron Ingot"));
const savedPlates = savePlan(tier3, createRatePlan({ "Iron Plate": 60 }));

describe("a saved plan", () => {
  test("is unchanged after an alternate and a miner are unlocked", () => {
    expect(getSolvedPlan(withPureIron, savedPlates).steps).toEqual(getSolvedPlan(tier3, savedPlates).steps);
  });

  test("offers the improvement with its saving", () => {
    const improvement = findImprovement(withPureIron, savedPlates)!;
    expect(improvement.gain).toBeCloseTo(1 - 7 / 13);
    expect(listNames(withPureIron, improvement.definition)).toEqual(["Pure Iron Ingot", "Iron Plate"]);
  });

  test("offers nothing while its recipes are the best", () => {
    expect(findImprovement(tier3, savedPlates)).toBeNull();
  });

  test("keeps its recipes when a target is added", () => {
    const edited = setTargets(withPureIron, savedPlates, [...savedPlates.targets, { itemId: getItemId("Iron Rod") }]);
    expect(listNames(withPureIron, edited)).toEqual(["Iron Ingot", "Iron Plate", "Iron Rod"]);
  });

  test("keeps an item that it has only as a by-product", () => {
    const saved = savePlan(standardContext, createRatePlan({ "Petroleum Coke": 120 }));
    expect(listNames(everythingContext, saved)).toEqual(["Rubber", "Petroleum Coke"]);
  });

  test("gets no recipe from the chain of an item whose limited supply suffices", () => {
    const selectedRecipeIds = [getRecipeId("Plastic"), getRecipeId("Petroleum Coke")];
    const suppliedInputs = [{ itemId: getItemId("Cable"), limit: 10 }];
    const saved = createRatePlan({ "Petroleum Coke": 120, Cable: 10 }, { selectedRecipeIds, suppliedInputs });
    expect(listNames(everythingContext, saved)).toEqual(["Plastic", "Petroleum Coke"]);
  });

  test("selects a recipe for a new target that was only a by-product", () => {
    const saved = savePlan(standardContext, createRatePlan({ "Alumina Solution": 12 }));
    const edited = setTargets(asSaved(standardContext), saved, [
      ...saved.targets,
      { itemId: getItemId("Silica"), ratePerMin: 100 },
    ]);
    expect(listNames(standardContext, edited)).toEqual(["Alumina Solution", "Silica"]);
  });

  test("selects afresh when its objective changes", () => {
    const edited = setObjective(withPureIron, savedPlates, "spareRareResources");
    expect(listNames(withPureIron, edited)).toContain("Pure Iron Ingot");
  });

  test("shows substitutes, with notices, for a recipe and a miner that are locked again", () => {
    const saved = savePlan(withPureIron, createRatePlan({ "Iron Plate": 60 }));
    expect(getSolvedPlan(tier3, saved).notices).toMatchObject([
      { kind: "lockedRecipe", recipeId: getRecipeId("Pure Iron Ingot"), substituteRecipeId: getRecipeId("Iron Ingot") },
      {
        kind: "lockedExtractor",
        machineId: getMachineId("Miner Mk.2"),
        substituteMachineId: getMachineId("Miner Mk.1"),
      },
    ]);
  });

  test("replaces an unlocked recipe whose input is locked again", () => {
    const saved = savePlan(createTierContext(4, "Steel Screws"), createRatePlan({ Screws: 100 }));
    expect(listNames(createTierContext(2, "Steel Screws"), saved)).toEqual(["Iron Ingot", "Iron Rod", "Screws"]);
  });
});

describe("a new plan", () => {
  test("selects afresh when its targets change", () => {
    const context = { ...withPureIron, isSaved: false };
    expect(listNames(context, setTargets(context, savedPlates, savedPlates.targets))).toContain("Pure Iron Ingot");
  });

  test("gives a new target the output of one machine", () => {
    const { targets } = setTargets(tier3, EMPTY_PLAN_DEFINITION, [{ itemId: getItemId("Iron Plate") }]);
    expect(targets).toEqual([{ itemId: getItemId("Iron Plate"), ratePerMin: 20 }]);
  });

  test("keeps its rates across a switch of mode", () => {
    const batch = setMode(tier3, createRatePlan({ "Iron Plate": 45 }), "batch");
    expect(setMode(tier3, batch, "rate").targets).toMatchObject([{ ratePerMin: 45, quantity: 100 }]);
  });
});

describe("pinning", () => {
  const context = asSaved(createTierContext(5, "Pure Iron Ingot", "Coated Iron Plate"));
  const pinned = pinRecipe(context, savedPlates, getItemId("Iron Plate"), getRecipeId("Coated Iron Plate"));

  test("keeps the other items' recipes and selects for new inputs", () => {
    expect(listNames(context, pinned)).toEqual(["Iron Ingot", "Plastic", "Coated Iron Plate"]);
  });

  test("survives a change of objective", () => {
    expect(listNames(context, setObjective(context, pinned, "standardRecipes"))).toContain("Coated Iron Plate");
  });

  test("is undone by unpinning, which selects for the item again", () => {
    const standard = pinRecipe(context, pinned, getItemId("Iron Plate"), getRecipeId("Iron Plate"));
    const unpinned = unpinRecipe(context, standard, getItemId("Iron Plate"));
    expect(unpinned.overrides).toEqual([]);
    expect(listNames(context, unpinned)).toContain("Coated Iron Plate");
  });

  test("releases a kept recipe that would close an unbalanced loop", () => {
    const oilContext = createTierContext(6, "Diluted Packaged Fuel");
    const saved = savePlan(standardContext, createRatePlan({ "Packaged Fuel": 10, Fuel: 10 }));
    const edited = pinRecipe(oilContext, saved, getItemId("Fuel"), getRecipeId("Unpackage Fuel"));
    expect(listNames(oilContext, edited)).toContain("Diluted Packaged Fuel");
  });

  test("releases a kept recipe whose loop with the pinned one balances only by overproducing", () => {
    const saved = savePlan(standardContext, createBatchPlan({ "Dark Matter Crystal": 100 }));
    const [itemId, recipeId] = [getItemId("Dark Matter Residue"), getRecipeId("Superposition Oscillator")];
    expect(listNames(everythingContext, pinRecipe(everythingContext, saved, itemId, recipeId))).toContain(
      "Superposition Oscillator",
    );
  });

  test("adds a second recipe for an item when only that yields an input of the pinned recipe", () => {
    const saved = savePlan(standardContext, createRatePlan({ Silica: 60, "Quartz Crystal": 600 }));
    const edited = pinRecipe(everythingContext, saved, getItemId("Silica"), getRecipeId("Distilled Silica"));
    expect(listNames(everythingContext, edited)).toEqual(
      expect.arrayContaining(["Quartz Crystal", "Quartz Purification"]),
    );
  });

  describe("a recipe with a locked input", () => {
    const tier5 = createTierContext(5, "Leached Copper Ingot", "Iron Wire");
    const pinLeachedCopper = (definition: PlanDefinition) =>
      pinRecipe(tier5, savePlan(tier3, definition), getItemId("Copper Ingot"), getRecipeId("Leached Copper Ingot"));
    const blocker = { itemId: getItemId("Sulfuric Acid") };

    test("names that input, although other recipes could avoid the pinned item", () => {
      expect(solvePlan(tier5, pinLeachedCopper(createRatePlan({ Wire: 60 })))).toMatchObject(blocker);
    });

    test("keeps the recipes of the part that it blocks in a batch", () => {
      const edited = pinLeachedCopper(createBatchPlan({ Wire: 60, "Iron Plate": 10 }));
      expect(getSolvedPlan(tier5, edited).batch?.blockers).toMatchObject([blocker]);
    });
  });
});

test("a step that is set back to its defaults leaves no override", () => {
  const step = getRecipeStep(getSolvedPlan(tier3, savedPlates), "Iron Plate");
  expect(setStepClock(setStepClock(savedPlates, step, 150), step, 100)).toEqual(savedPlates);
});

describe("uses of a surplus", () => {
  const context = createTierContext(5);
  const definition = createRatePlan({ Plastic: 60 });
  const plan = getSolvedPlan(context, definition);
  const uses = listSurplusUses(context, definition, plan, plan.totals.surplus[0]!);

  test("are the unlocked recipes that consume it", () => {
    expect(uses.map(({ recipe }) => recipe.name).sort()).toEqual([
      "Packaged Heavy Oil Residue",
      "Petroleum Coke",
      "Residual Fuel",
    ]);
  });

  test.each(["Petroleum Coke", "Residual Fuel"])("leave no surplus once %s is chosen", (name) => {
    const use = uses.find(({ recipe }) => recipe.name === name)!;
    expect(getSolvedPlan(context, use.definition!).totals.surplus).toEqual([]);
  });
});
