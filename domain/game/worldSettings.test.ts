import { EMPTY_PLAN_DEFINITION } from "@/domain/planner/planDefinition";
import { solvePlan } from "@/domain/planner/solvePlan";
import { createAvailability } from "./availability";
import { loadBundledGame } from "./bundledData";
import { getMachine, getRecipe, getUnlockable } from "./lookups";
import type { ItemAmount, WorldSettings } from "./types";
import { applyWorldSettings, DEFAULT_WORLD_SETTINGS } from "./worldSettings";

const game = loadBundledGame();
const applySettings = (settings: Partial<WorldSettings>) =>
  applyWorldSettings(game, { ...DEFAULT_WORLD_SETTINGS, ...settings });
const listAmounts = (amounts: readonly ItemAmount[]) => amounts.map(({ amount }) => amount);

test("the default settings return the same tables", () => {
  expect(applySettings({})).toBe(game);
});

describe("recipe cost multiplier", () => {
  test.each([
    ["scales solid inputs", "Recipe_IronPlate_C", 2, [6]],
    ["rounds a solid half up", "Recipe_IronPlate_C", 0.5, [2]],
    ["keeps at least one of a solid", "Recipe_IngotIron_C", 0.25, [1]],
    ["keeps the fraction of a fluid", "Recipe_Plastic_C", 0.25, [0.75]],
    ["exempts Packager recipes", "Recipe_PackagedWater_C", 2, [2, 2]],
  ])("%s", (_, recipeId, recipeCostMultiplier, expectedAmounts) => {
    expect(listAmounts(getRecipe(applySettings({ recipeCostMultiplier }), recipeId).inputs)).toEqual(expectedAmounts);
  });

  const doubled = applySettings({ recipeCostMultiplier: 2 });

  test("compounds along a chain: 60 Iron Plate need 360 ore", () => {
    const context = { game: doubled, availability: createAvailability(doubled, new Set()) };

    const plan = solvePlan(context, {
      ...EMPTY_PLAN_DEFINITION,
      targets: [{ itemId: "Desc_IronPlate_C", ratePerMin: 60 }],
    });

    expect(plan).toMatchObject({ totals: { rawSum: expect.closeTo(360) as number } });
  });

  test("keeps outputs", () => {
    expect(listAmounts(getRecipe(doubled, "Recipe_IronPlate_C").outputs)).toEqual([2]);
  });

  test("scales build costs", () => {
    expect(listAmounts(getMachine(doubled, "Build_SmelterMk1_C").buildCost)).toEqual([10, 16]);
  });

  test("keeps the costs of unlockables", () => {
    expect(doubled.unlockables).toBe(game.unlockables);
  });
});

describe("power consumption multiplier", () => {
  const halved = applySettings({ powerConsumptionMultiplier: 0.5 });

  test("scales fixed power", () => {
    expect(getMachine(halved, "Build_AssemblerMk1_C").powerMW).toBe(7.5);
  });

  test("scales variable power", () => {
    expect(getRecipe(halved, "Recipe_AlienPowerFuel_C").variablePowerMW).toEqual({ min: 0, max: 1000, average: 500 });
  });

  test("keeps generation", () => {
    expect(getMachine(halved, "Build_GeneratorCoal_C").powerMW).toBe(75);
  });
});

describe("elevator cost multiplier", () => {
  const quartered = applySettings({ elevatorCostMultiplier: 0.25 });

  test("scales phase costs to whole parts", () => {
    expect(listAmounts(getUnlockable(quartered, "GP_Project_Assembly_Phase_1").costs)).toEqual([13]);
  });

  test("keeps milestone costs", () => {
    expect(getUnlockable(quartered, "Schematic_2-1_C")).toBe(getUnlockable(game, "Schematic_2-1_C"));
  });
});
