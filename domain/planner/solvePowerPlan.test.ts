import { applyWorldSettings, DEFAULT_WORLD_SETTINGS } from "@/domain/game/worldSettings";
import {
  createContext,
  createPowerPlan,
  createTierContext,
  game,
  getItemId,
  getItemStep,
  getMachineId,
  getSolvedPlan,
  nameAmounts,
  standardContext,
} from "@/test/planFixtures";

import { convertPowerBasis, createDefaultPowerTarget, listFuelChoices, listGeneratorChoices } from "./powerChoices";
import { solvePlan } from "./solvePlan";

const tier3 = createTierContext(3);
const tier5 = createTierContext(5);

describe("power plans", () => {
  test("4 coal generators burn 60 coal and 180 water for 300 MW, 265 net", () => {
    const { totals, power } = getSolvedPlan(tier3, createPowerPlan("Coal", { amount: 4 }));
    expect(nameAmounts(totals.raw)).toEqual({ Coal: 60, Water: 180 });
    expect(power).toMatchObject({ grossMW: 300, drawMW: 35, netMW: 265 });
  });

  test("10 fuel generators need 300 oil for 2,500 MW, 2,250 net, and leave 150 resin", () => {
    const { totals, power } = getSolvedPlan(tier5, createPowerPlan("Fuel", { amount: 10 }));
    expect(nameAmounts(totals.raw)).toEqual({ "Crude Oil": 300 });
    expect(nameAmounts(totals.surplus)).toEqual({ "Polymer Resin": 150 });
    expect(power?.grossMW).toBe(2500);
    expect(power?.netMW).toBeCloseTo(2250);
  });

  test("one uranium plant takes 0.2 rods and 240 water and leaves 10 waste", () => {
    const plan = getSolvedPlan(standardContext, createPowerPlan("Uranium Fuel Rod", { amount: 1 }));
    expect(nameAmounts(getItemStep(plan, "generator", "Uranium Fuel Rod").inputs)).toEqual({
      "Uranium Fuel Rod": 0.2,
      Water: 240,
    });
    expect(nameAmounts(plan.power!.waste)).toEqual({ "Uranium Waste": 10 });
  });

  test("output and fuel are linear in the generators' clock", () => {
    const { totals, power } = getSolvedPlan(tier3, createPowerPlan("Coal", { amount: 4, clockPct: 250 }));
    expect(power?.grossMW).toBe(750);
    expect(nameAmounts(totals.raw)).toEqual({ Coal: 150, Water: 450 });
  });

  test("a gross target sets the generator count", () => {
    expect(getSolvedPlan(tier3, createPowerPlan("Coal", { basis: "grossMW", amount: 600 })).power?.generatorCount).toBe(
      8,
    );
  });

  test("a net target adds generators for the chain's own draw", () => {
    const { power } = getSolvedPlan(tier3, createPowerPlan("Coal", { basis: "netMW", amount: 530 }));
    expect(power?.generatorCount).toBeCloseTo(8);
  });

  test("a net target is met where a supplied fuel runs out", () => {
    const suppliedInputs = [{ itemId: getItemId("Fuel"), limit: 85 }];
    const { power } = getSolvedPlan(
      tier5,
      createPowerPlan("Fuel", { basis: "netMW", amount: 5000 }, { suppliedInputs }),
    );
    expect(power?.netMW).toBeCloseTo(5000);
  });

  test("a net target is met where upstream reactors start beyond a supplied fuel's limit", () => {
    const suppliedInputs = [{ itemId: getItemId("Ficsonium Fuel Rod"), limit: 1 }];
    const definition = createPowerPlan("Ficsonium Fuel Rod", { basis: "netMW", amount: 5000 }, { suppliedInputs });
    const costlyGame = applyWorldSettings(game, { ...DEFAULT_WORLD_SETTINGS, recipeCostMultiplier: 1.5 });
    const context = createContext(({ kind }) => kind !== "alternate", costlyGame);
    expect(getSolvedPlan(context, definition).power?.netMW).toBeCloseTo(5000);
  });

  test("a net target gets further recipes if a supply suffices only for the gross figure", () => {
    const context = createContext(
      ({ kind, name }) => name === "Turbo Blend Fuel" || (kind !== "alternate" && name !== "Compacted Coal"),
    );
    const suppliedInputs = [{ itemId: getItemId("Compacted Coal"), limit: 25 }];
    const definition = createPowerPlan("Turbofuel", { basis: "netMW", amount: 1000 }, { suppliedInputs });
    expect(getSolvedPlan(context, definition).power?.netMW).toBeCloseTo(1000);
  });

  test("upstream reactors are outside the gross figure and inside the net figure", () => {
    const power = getSolvedPlan(standardContext, createPowerPlan("Plutonium Fuel Rod", { amount: 1 })).power!;
    expect(power.grossMW).toBe(2500);
    expect(power.upstreamMW).toBeCloseTo(5000);
    expect(power.netMW).toBeCloseTo(7500 - power.drawMW);
  });

  test("a net target fails when the chain uses more than it makes", () => {
    const costlyGame = applyWorldSettings(game, { ...DEFAULT_WORLD_SETTINGS, powerConsumptionMultiplier: 10 });
    const context = createContext(({ tier }) => tier === 3, costlyGame);
    const result = solvePlan(context, createPowerPlan("Coal", { basis: "netMW", amount: 100 }));
    expect(result).toEqual({ status: "negativeNetPower", drawRatio: expect.closeTo(350 / 300) as number });
  });

  test("a locked generator names what unlocks it", () => {
    const result = solvePlan(createTierContext(1), createPowerPlan("Coal", {}));
    expect(result).toMatchObject({ status: "lockedGenerator", missingUnlocks: [["Schematic_3-1_C"]] });
  });
});

describe("power choices", () => {
  test("generators above the player's tier are locked", () => {
    expect(listGeneratorChoices(tier3).map(({ isLocked }) => isLocked)).toEqual([false, false, true, true]);
  });

  test("a fuel that cannot be made yet is locked", () => {
    const choices = listFuelChoices(tier3, getMachineId("Coal-Powered Generator"));
    expect(choices.filter(({ isLocked }) => !isLocked).map(({ fuel }) => fuel.fuelItemId)).toEqual([getItemId("Coal")]);
  });

  test("the default is the strongest generator that the player can fuel", () => {
    expect(createDefaultPowerTarget(tier5)?.fuelItemId).toBe(getItemId("Fuel"));
  });

  test("the default before Solid Biofuel is Biomass, not leaves by the hundred", () => {
    expect(createDefaultPowerTarget(createTierContext(0))?.fuelItemId).toBe(getItemId("Biomass"));
  });

  test("switching from a count to MW keeps the size of the plant", () => {
    const { power } = createPowerPlan("Coal", { amount: 4 });
    expect(convertPowerBasis(game, power!, "grossMW", null)).toMatchObject({ basis: "grossMW", amount: 300 });
  });
});
