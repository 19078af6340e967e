import { listDefaultInputLimits } from "@/domain/planner/edits/inputEdits";
import type { PlanDefinition } from "@/domain/planner/planDefinition";
import { solvePlan } from "@/domain/planner/solvePlan";
import {
  createPin,
  createPowerPlan,
  createRatePlan,
  createTierContext,
  everythingContext,
  getItemId,
  getSolvedPlan,
  nameAmounts,
  standardContext,
} from "@/test/planFixtures";

function limitInputs(ratesByName: Record<string, number>): Partial<PlanDefinition> {
  const limits = Object.entries(ratesByName).map(([name, ratePerMin]) => ({ itemId: getItemId(name), ratePerMin }));
  return { maximization: { source: "inputs", limits } };
}

function claimNodes(ratesByName: Record<string, number>) {
  const claimedSupplyPerMin = new Map(Object.entries(ratesByName).map(([name, rate]) => [getItemId(name), rate]));
  return { ...standardContext, claimedSupplyPerMin };
}

describe("maximising over given inputs", () => {
  test("300 oil on standard Fuel runs 10 fuel generators", () => {
    const plan = getSolvedPlan(createTierContext(5), createPowerPlan("Fuel", {}, limitInputs({ "Crude Oil": 300 })));
    expect(plan.power?.generatorCount).toBeCloseTo(10);
    expect(plan.limitingItemIds).toEqual([getItemId("Crude Oil")]);
  });

  test("the limiting input is used up and no other is exceeded", () => {
    const plan = getSolvedPlan(
      standardContext,
      createRatePlan({ "Steel Ingot": 1 }, limitInputs({ "Iron Ore": 240, Coal: 90 })),
    );
    expect(nameAmounts(plan.totals.raw)).toEqual({ "Iron Ore": 90, Coal: 90 });
    expect(plan.limitingItemIds).toEqual([getItemId("Coal")]);
  });

  test("several targets keep their proportion", () => {
    const plan = getSolvedPlan(
      standardContext,
      createRatePlan({ "Iron Plate": 2, "Iron Rod": 1 }, limitInputs({ "Iron Ore": 120 })),
    );
    expect(nameAmounts(plan.targets)).toEqual({ "Iron Plate": 60, "Iron Rod": 30 });
  });

  test("targets nine orders of magnitude apart keep their proportion", () => {
    const limits = limitInputs({
      "Copper Ore": 1200,
      "Iron Ore": 300,
      Coal: 300,
      Uranium: 60,
      Sulfur: 300,
      Bauxite: 1200,
    });
    const definition = createRatePlan({ "Plutonium Waste": 1_000_000, "Turbo Rifle Ammo": 0.001, Battery: 1 }, limits);
    const [waste, ammo] = getSolvedPlan(standardContext, definition).targets;
    expect(waste!.amount / ammo!.amount / 1e9).toBeCloseTo(1);
  });

  test("an unlisted resource is not used where the listed ones suffice", () => {
    const plan = getSolvedPlan(everythingContext, createRatePlan({ "Iron Plate": 1 }, limitInputs({ "Iron Ore": 70 })));
    expect(nameAmounts(plan.totals.raw)).toEqual({ "Iron Ore": 70, Water: 40 });
  });

  test("an unlisted resource is added where the chain cannot do without it", () => {
    const plan = getSolvedPlan(standardContext, createRatePlan({ "Steel Ingot": 1 }, limitInputs({ "Iron Ore": 120 })));
    expect(nameAmounts(plan.totals.raw)).toEqual({ "Iron Ore": 120, Coal: 120 });
  });

  test("a listed part is supplied and not made", () => {
    const plan = getSolvedPlan(standardContext, createRatePlan({ "Iron Plate": 1 }, limitInputs({ "Iron Ingot": 90 })));
    expect(nameAmounts([...plan.targets, ...plan.totals.raw])).toEqual({ "Iron Plate": 60 });
  });

  test("a pin that cannot supply its item is named as a loop, not as a short input", () => {
    const overrides = [createPin("Water", "Unpackage Water")];
    const definition = createPowerPlan("Coal", {}, { ...limitInputs({ Coal: 1 }), overrides });
    expect(solvePlan(everythingContext, definition).status).toBe("unbalancedLoop");
  });

  test("inputs that the chain does not use leave it unlimited", () => {
    expect(solvePlan(standardContext, createRatePlan({ "Iron Plate": 1 }, limitInputs({ Coal: 60 })))).toEqual({
      status: "unlimited",
    });
  });

  test.each(["Iron Ore", "Iron Ingot"])("the default limits reproduce a plan whose %s is supplied", (name) => {
    const definition = createRatePlan(
      { "Iron Plate": 60 },
      { suppliedInputs: [{ itemId: getItemId(name), limit: null }] },
    );
    const limits = listDefaultInputLimits(getSolvedPlan(standardContext, definition));
    const plan = getSolvedPlan(standardContext, { ...definition, maximization: { source: "inputs", limits } });
    expect(nameAmounts(plan.targets)).toEqual({ "Iron Plate": 60 });
  });
});

describe("maximising over claimed nodes", () => {
  const maximization = { source: "claims" } as const;

  test("water needs no claim", () => {
    const plan = getSolvedPlan(claimNodes({ Coal: 120 }), createPowerPlan("Coal", {}, { maximization }));
    expect(plan.power?.generatorCount).toBeCloseTo(8);
  });

  test("a resource without a claim is named", () => {
    const result = solvePlan(claimNodes({ "Iron Ore": 120 }), createRatePlan({ "Steel Ingot": 1 }, { maximization }));
    expect(result).toEqual({ status: "missingInputs", itemIds: [getItemId("Coal")] });
  });
});
