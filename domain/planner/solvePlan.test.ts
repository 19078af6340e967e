import { applyWorldSettings, DEFAULT_WORLD_SETTINGS } from "@/domain/game/worldSettings";
import {
  createContext,
  createPin,
  createRatePlan,
  createTierContext,
  everythingContext,
  game,
  getItemId,
  getItemStep,
  getMachineId,
  getRecipeId,
  getSolvedPlan,
  listRecipeNames,
  nameAmounts,
  standardContext,
} from "@/test/planFixtures";

import { keepSelection } from "./edits/selectionEdits";
import { EMPTY_PLAN_DEFINITION } from "./planDefinition";
import { solvePlan } from "./solvePlan";

describe("recipe selection", () => {
  test("60 Iron Plate at tier 1 takes 3 constructors, 3 smelters, 1.5 miners and 31.5 MW", () => {
    const plan = getSolvedPlan(createTierContext(1), createRatePlan({ "Iron Plate": 60 }));
    expect(plan.steps).toMatchObject([
      { machineId: getMachineId("Miner Mk.1"), machineCount: 1.5, wholeMachineCount: 2 },
      { machineId: getMachineId("Smelter"), machineCount: 3 },
      { machineId: getMachineId("Constructor"), machineCount: 3 },
    ]);
    expect(nameAmounts(plan.totals.raw)).toEqual({ "Iron Ore": 90 });
    expect(plan.totals.powerMW).toBeCloseTo(31.5);
  });

  test("60 Iron Plate at double recipe cost needs 360 ore", () => {
    const costlyGame = applyWorldSettings(game, { ...DEFAULT_WORLD_SETTINGS, recipeCostMultiplier: 2 });
    const plan = getSolvedPlan(
      createContext(() => false, costlyGame),
      createRatePlan({ "Iron Plate": 60 }),
    );
    expect(nameAmounts(plan.totals.raw)).toEqual({ "Iron Ore": 360 });
  });

  test.each([
    ["Plastic", "Rubber", "Fuel"],
    ["Plastic", "Fuel", "Rubber"],
    ["Rubber", "Plastic", "Fuel"],
    ["Rubber", "Fuel", "Plastic"],
    ["Fuel", "Plastic", "Rubber"],
    ["Fuel", "Rubber", "Plastic"],
  ])("60 each of %s, %s and %s take 180 oil and leave no surplus", (first, second, third) => {
    const { totals } = getSolvedPlan(standardContext, createRatePlan({ [first]: 60, [second]: 60, [third]: 60 }));
    expect(nameAmounts(totals.raw)).toEqual({ "Crude Oil": 180 });
    expect(totals.surplus).toEqual([]);
  });

  test("240 Aluminum Ingot credits its silica and water by-products", () => {
    const { totals } = getSolvedPlan(standardContext, createRatePlan({ "Aluminum Ingot": 240 }));
    expect(nameAmounts(totals.raw)).toEqual({ Bauxite: 240, Coal: 120, "Raw Quartz": 120, Water: 240 });
  });

  test("90 Plastic with every alternate takes 30 oil and 100 water", () => {
    const { totals } = getSolvedPlan(everythingContext, createRatePlan({ Plastic: 90 }));
    expect(nameAmounts(totals.raw)).toEqual({ "Crude Oil": 30, Water: 100 });
  });

  test("80 Fuel by Diluted Packaged Fuel takes 30 oil and no plastic", () => {
    const context = createTierContext(6, "Diluted Packaged Fuel", "Heavy Oil Residue");
    const plan = getSolvedPlan(context, createRatePlan({ Fuel: 80 }));
    expect(nameAmounts(plan.totals.raw)).toEqual({ "Crude Oil": 30, Water: 80 });
    expect(listRecipeNames(plan)).toEqual([
      "Heavy Oil Residue",
      "Packaged Water",
      "Diluted Packaged Fuel",
      "Unpackage Fuel",
    ]);
  });

  test("0.2 Plutonium Fuel Rod needs 4 uranium plants", () => {
    const plan = getSolvedPlan(standardContext, createRatePlan({ "Plutonium Fuel Rod": 0.2 }));
    expect(getItemStep(plan, "fuelBurning", "Uranium Fuel Rod").machineCount).toBeCloseTo(4);
  });

  test("targets of the same item add up", () => {
    const { targets } = createRatePlan({ "Iron Plate": 30 });
    const plan = getSolvedPlan(standardContext, { ...EMPTY_PLAN_DEFINITION, targets: [...targets, ...targets] });
    expect(nameAmounts(plan.targets)).toEqual({ "Iron Plate": 60 });
  });

  test("a tiny target survives beside a huge one", () => {
    const plan = getSolvedPlan(everythingContext, createRatePlan({ Plastic: 1_000_000, Silica: 0.001 }));
    const edge = plan.edges.find(({ itemId, toStepId }) => itemId === getItemId("Silica") && toStepId === null);
    expect(edge?.amount).toBeCloseTo(0.001, 7);
  });

  test("saving does not change the choice between two chains that tie in resources and power", () => {
    const cheapGame = applyWorldSettings(game, { ...DEFAULT_WORLD_SETTINGS, recipeCostMultiplier: 0.5 });
    const context = createContext(() => true, cheapGame);
    const definition = createRatePlan({ "Empty Canister": 1, Fuel: 60 });
    const plan = getSolvedPlan(context, definition);
    expect(listRecipeNames(getSolvedPlan(context, keepSelection(definition, plan)))).toEqual(listRecipeNames(plan));
  });

  test("a raw resource is extracted although a Converter could make it", () => {
    expect(listRecipeNames(getSolvedPlan(everythingContext, createRatePlan({ Uranium: 60 })))).toEqual([]);
  });

  test("an automated chain is preferred to gathering, at any cost", () => {
    const { totals } = getSolvedPlan(standardContext, createRatePlan({ "Power Shard": 1 }));
    expect(totals.manual).toEqual([]);
  });

  test("wood is gathered before creature remains", () => {
    const { totals } = getSolvedPlan(standardContext, createRatePlan({ Biomass: 100 }));
    expect(nameAmounts(totals.manual)).toEqual({ Wood: 20 });
  });

  test("a plan without targets is empty", () => {
    expect(solvePlan(standardContext, EMPTY_PLAN_DEFINITION)).toEqual({ status: "empty" });
  });
});

describe("objectives", () => {
  test("Standard recipes ignores a cheaper alternate", () => {
    const plan = getSolvedPlan(
      everythingContext,
      createRatePlan({ "Iron Plate": 60 }, { objective: "standardRecipes" }),
    );
    expect(listRecipeNames(plan)).toEqual(["Iron Ingot", "Iron Plate"]);
  });

  test("Standard recipes takes an alternate where nothing else works", () => {
    const plan = getSolvedPlan(
      everythingContext,
      createRatePlan({ "Portable Miner": 1 }, { objective: "standardRecipes" }),
    );
    const alternateIds = plan.selectedRecipeIds.filter((recipeId) => game.recipes.get(recipeId)!.isAlternate);
    expect(alternateIds).toEqual([getRecipeId("Automated Miner")]);
  });

  test("Spare rare resources trades caterium for more of a common ore", () => {
    const context = createTierContext(3, "Caterium Wire", "Caterium Ingot", "Iron Wire");
    const getRaw = (objective: "fewestResources" | "spareRareResources") =>
      nameAmounts(getSolvedPlan(context, createRatePlan({ Wire: 72 }, { objective })).totals.raw);
    expect(getRaw("fewestResources")).toEqual({ "Caterium Ore": 27 });
    expect(getRaw("spareRareResources")).toEqual({ "Iron Ore": 40 });
  });

  test("Least power draws less than Fewest resources", () => {
    const getPowerMW = (objective: "fewestResources" | "leastPower") =>
      getSolvedPlan(everythingContext, createRatePlan({ Computer: 10 }, { objective })).totals.powerMW;
    expect(getPowerMW("leastPower")).toBeLessThan(getPowerMW("fewestResources"));
  });
});

describe("failures", () => {
  test("a locked target names what unlocks it", () => {
    expect(solvePlan(createTierContext(1), createRatePlan({ Plastic: 1 }))).toEqual({
      status: "noUnlockedRecipe",
      targetItemId: getItemId("Plastic"),
      itemId: getItemId("Plastic"),
      missingUnlocks: [["Schematic_5-1_C"]],
    });
  });

  test("the blocking item is the locked input further down the chain", () => {
    const context = createContext(({ kind, id }) => kind === "milestone" && id !== "Schematic_5-1_C");
    expect(solvePlan(context, createRatePlan({ "Empty Canister": 1 }))).toMatchObject({ itemId: getItemId("Plastic") });
  });

  test("a loop that only packages and unpackages names its steps", () => {
    const overrides = [createPin("Fuel", "Unpackage Fuel"), createPin("Packaged Fuel", "Packaged Fuel")];
    const result = solvePlan(standardContext, createRatePlan({ Fuel: 60 }, { overrides }));
    expect(result).toMatchObject({
      status: "unbalancedLoop",
      recipeIds: [getRecipeId("Packaged Fuel"), getRecipeId("Unpackage Fuel")],
    });
  });
});

describe("supplied inputs", () => {
  const supplyIngots = (limit: number | null) =>
    createRatePlan({ "Iron Plate": 60 }, { suppliedInputs: [{ itemId: getItemId("Iron Ingot"), limit }] });

  test.each([null, 90, 500])("the chain above an item disappears when it is supplied up to %s", (limit) => {
    const plan = getSolvedPlan(standardContext, supplyIngots(limit));
    expect(plan.steps.map(({ kind }) => kind)).toEqual(["supplied", "recipe"]);
    expect(nameAmounts(plan.totals.supplied)).toEqual({ "Iron Ingot": 90 });
  });

  test("the plan makes what a limited supply lacks", () => {
    const { totals } = getSolvedPlan(standardContext, supplyIngots(30));
    expect(nameAmounts([...totals.supplied, ...totals.raw])).toEqual({ "Iron Ingot": 30, "Iron Ore": 60 });
  });

  test("a supply that falls short of a locked item is named", () => {
    const definition = createRatePlan(
      { Plastic: 60 },
      { suppliedInputs: [{ itemId: getItemId("Plastic"), limit: 10 }] },
    );
    expect(solvePlan(createTierContext(1), definition)).toEqual({
      status: "insufficientSupply",
      itemId: getItemId("Plastic"),
    });
  });
});
