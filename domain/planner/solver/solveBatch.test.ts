import { getUnlockable } from "@/domain/game/lookups";
import { applyWorldSettings, DEFAULT_WORLD_SETTINGS } from "@/domain/game/worldSettings";
import { convertBatchToRate, createBatchDefinition, finishInHours } from "@/domain/planner/edits/batchEdits";
import { pinRecipe } from "@/domain/planner/edits/pinEdits";
import { keepSelection } from "@/domain/planner/edits/selectionEdits";
import { setBatchMachineCount, setStepClock, setStepSomersloops } from "@/domain/planner/edits/stepEdits";
import { solvePlan } from "@/domain/planner/solvePlan";
import {
  createBatchPlan,
  createContext,
  createPin,
  createRatePlan,
  createTierContext,
  everythingContext,
  game,
  getItemId,
  getItemStep,
  getRecipeId,
  getRecipeStep,
  getSolvedPlan,
  listRecipeNames,
  nameAmounts,
  standardContext,
} from "@/test/planFixtures";

const tier2 = createTierContext(2);
const smartPlating = createBatchPlan({ "Smart Plating": 50 });
const plan = getSolvedPlan(tier2, smartPlating);
const rodStep = getRecipeStep(plan, "Iron Rod");

describe("50 Smart Plating", () => {
  test("takes 463 screw crafts with 2 screws left, 713 rods and 1,163 ore", () => {
    expect(getRecipeStep(plan, "Screws").batch?.craftCount).toBe(463);
    expect(nameAmounts(plan.totals.surplus)).toEqual({ Screws: 2 });
    expect(rodStep.batch?.craftCount).toBe(713);
    expect(nameAmounts(plan.totals.raw)).toEqual({ "Iron Ore": 1163 });
  });

  test("has Iron Rod as its slowest step, at 47.53 minutes", () => {
    expect(plan.batch?.slowestStepId).toBe(getRecipeId("Iron Rod"));
    expect(plan.batch?.durationMin).toBeCloseTo(47.53);
  });

  test("divides a step's minutes by its machines and its clock", () => {
    const edited = setStepClock(setBatchMachineCount(smartPlating, rodStep, 4), rodStep, 200);
    expect(getRecipeStep(getSolvedPlan(tier2, edited), "Iron Rod").batch?.durationMin).toBeCloseTo(47.53 / 8);
  });

  test("needs half the crafts of a step with a Somersloop", () => {
    const edited = setStepSomersloops(smartPlating, rodStep, 1);
    expect(getRecipeStep(getSolvedPlan(tier2, edited), "Iron Rod").batch?.craftCount).toBe(357);
  });

  test("finishes in a quarter of an hour with the fewest machines", () => {
    const faster = getSolvedPlan(tier2, finishInHours(smartPlating, plan, 0.25));
    expect(faster.batch?.durationMin).toBeLessThanOrEqual(15);
    expect(getRecipeStep(faster, "Iron Rod").machineCount).toBe(4);
  });

  test("turns into the rate plan that takes the same time", () => {
    const ratePlan = getSolvedPlan(tier2, convertBatchToRate(game, smartPlating, plan)!);
    expect(ratePlan.mode).toBe("rate");
    expect(ratePlan.targets[0]!.amount * plan.batch!.durationMin).toBeCloseTo(50);
  });
});

test("the dark matter loop of the last milestone terminates close to the fractional optimum", () => {
  const { costs } = getUnlockable(game, "Schematic_9-4_C");
  const targets = costs.map(({ itemId, amount }) => ({ itemId, ratePerMin: amount }));
  const optimum = getSolvedPlan(everythingContext, createRatePlan({}, { targets })).totals.rawSum;
  expect(getSolvedPlan(everythingContext, createBatchDefinition(costs)).totals.rawSum).toBeLessThan(optimum * 1.02);
});

describe("with Heavy Encased Frame, which makes three at a time", () => {
  const context = createTierContext(6, "Heavy Encased Frame");
  const planFrames = (quantity: number) => getSolvedPlan(context, createBatchPlan({ "Heavy Modular Frame": quantity }));

  test("one frame is made by the standard recipe", () => {
    expect(listRecipeNames(planFrames(1))).toContain("Heavy Modular Frame");
  });

  test("a hundred frames are made by the alternate", () => {
    expect(listRecipeNames(planFrames(100))).toContain("Heavy Encased Frame");
  });

  test("a saved batch keeps the alternate when it shrinks to one frame", () => {
    const saved = keepSelection(createBatchPlan({ "Heavy Modular Frame": 1 }), planFrames(100));
    expect(listRecipeNames(getSolvedPlan(context, saved))).toContain("Heavy Encased Frame");
  });
});

test("burning rods for their waste is counted in rods", () => {
  const wastePlan = getSolvedPlan(standardContext, createBatchPlan({ "Uranium Waste": 120 }));
  expect(getItemStep(wastePlan, "fuelBurning", "Uranium Fuel Rod").batch).toEqual({ craftCount: 3, durationMin: 15 });
});

test("costs that are gathered or crafted by hand are listed as such", () => {
  const { steps } = getSolvedPlan(tier2, createBatchPlan({ Mycelia: 5, Chainsaw: 1 }));
  expect(steps.map(({ kind }) => kind).sort()).toEqual(["handCrafted", "handGathered"]);
});

test("a Portable Miner is crafted by hand until its alternate is unlocked", () => {
  expect(getSolvedPlan(tier2, createBatchPlan({ "Portable Miner": 2 })).steps).toMatchObject([{ kind: "handCrafted" }]);
});

test("a locked part is named while the rest is planned", () => {
  const partial = getSolvedPlan(tier2, createBatchPlan({ "Iron Plate": 10, Plastic: 10 }));
  expect(nameAmounts(partial.targets)).toEqual({ "Iron Plate": 10 });
  expect(partial.batch?.blockers).toMatchObject([
    { targetItemId: getItemId("Plastic"), missingUnlocks: [["Schematic_5-1_C"]] },
  ]);
});

test("a batch of locked parts only has no unlocked recipe", () => {
  expect(solvePlan(tier2, createBatchPlan({ Rubber: 10, Plastic: 10 })).status).toBe("noUnlockedRecipe");
});

test("a kept recipe whose input is locked now is not used for rounding", () => {
  const selectedRecipeIds = [getRecipeId("Coated Iron Plate"), getRecipeId("Iron Ingot")];
  const definition = createBatchPlan({ "Iron Plate": 3 }, { selectedRecipeIds });
  const substituted = getSolvedPlan(createTierContext(2, "Coated Iron Plate"), definition);
  expect(listRecipeNames(substituted)).toEqual(["Iron Ingot", "Iron Plate"]);
});

test("a supply that only rounding exceeds is supplemented by a recipe", () => {
  const suppliedInputs = [{ itemId: getItemId("Iron Ingot"), limit: 5 }];
  const { totals } = getSolvedPlan(tier2, createBatchPlan({ "Iron Plate": 3 }, { suppliedInputs }));
  expect(nameAmounts([...totals.supplied, ...totals.raw])).toEqual({ "Iron Ingot": 5, "Iron Ore": 1 });
});

test("a loop that only a limited supply sustains gets a source of its own when rounding exceeds the supply", () => {
  const suppliedInputs = [{ itemId: getItemId("Turbofuel"), limit: 40 }];
  const definition = createBatchPlan({ "Ionized Fuel": 100, "Rocket Fuel": 13 }, { suppliedInputs });
  expect(listRecipeNames(getSolvedPlan(standardContext, definition))).toContain("Compacted Coal");
});

test("a loop that a limited supply of its by-product sustains gets a source of that by-product", () => {
  const suppliedInputs = [{ itemId: getItemId("Compacted Coal"), limit: 2 }];
  const definition = createBatchPlan({ "Rocket Fuel": 2 }, { suppliedInputs });
  expect(listRecipeNames(getSolvedPlan(standardContext, definition))).toContain("Compacted Coal");
});

test("a by-product that whole crafts of the kept recipes exhaust gets a recipe of its own", () => {
  const definition = createBatchPlan({ "Singularity Cell": 10, "Alien Power Matrix": 10 });
  const pinned = pinRecipe(standardContext, definition, getItemId("Power Shard"), getRecipeId("Power Shard (5)"));
  expect(listRecipeNames(getSolvedPlan(standardContext, pinned))).toContain("Dark Matter Residue");
});

test("rounding does not take canisters from a loop that loses them, although its other inputs are free", () => {
  const costlyGame = applyWorldSettings(game, { ...DEFAULT_WORLD_SETTINGS, recipeCostMultiplier: 1.5 });
  const suppliedInputs = [{ itemId: getItemId("Heavy Oil Residue"), limit: null }];
  const recipeNames = ["Unpackage Fuel", "Diluted Packaged Fuel", "Packaged Water", "Steel Canister", "Steel Ingot"];
  const definition = createBatchPlan({ Fuel: 10 }, { suppliedInputs, selectedRecipeIds: recipeNames.map(getRecipeId) });
  const context = createContext(() => true, costlyGame);
  expect(solvePlan(context, definition).status).toBe("solved");
});

test("a pinned recipe that only rounding needs gets recipes for its inputs", () => {
  const overrides = [createPin("Silica", "Distilled Silica")];
  const definition = createBatchPlan({ "Cooling System": 1 }, { objective: "standardRecipes", overrides });
  expect(solvePlan(everythingContext, definition).status).toBe("solved");
});

test("a pinned loop that only rounding needs is named", () => {
  const overrides = [createPin("Heavy Oil Residue", "Unpackage Heavy Oil Residue")];
  expect(solvePlan(everythingContext, createBatchPlan({ Rubber: 50 }, { overrides }))).toMatchObject({
    status: "unbalancedLoop",
    recipeIds: [getRecipeId("Unpackage Heavy Oil Residue")],
  });
});
