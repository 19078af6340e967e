import { EMPTY_PLAN_DEFINITION, type PlanDefinition } from "@/domain/planner/planDefinition";
import type { SolvedPlan } from "@/domain/planner/planResult";
import { solvePlan } from "@/domain/planner/solvePlan";
import { createWorldData } from "@/domain/world/worldData";
import { createClaimRow, createContextAtTier, findPoint, IRON_ORE_ID, NOW } from "@/test/mapFixtures";
import { getBuiltUsage, getClaimBalances, listBuiltPlans } from "./claimBalances";
import { getClaimTotals } from "./claimTotals";

const context = createContextAtTier(3);
const plates = { targets: [{ itemId: "Desc_IronPlate_C", ratePerMin: 60 }] };
const coalPower: Partial<PlanDefinition> = {
  mode: "power",
  power: {
    generatorId: "Build_GeneratorCoal_C",
    fuelItemId: "Desc_Coal_C",
    basis: "generatorCount",
    amount: 4,
    clockPct: 100,
  },
};

function createBuiltWorld(fields: Partial<PlanDefinition>, stepIds?: string[]) {
  const definition = { ...EMPTY_PLAN_DEFINITION, ...fields };
  const builtStepIds = stepIds ?? (solvePlan(context, definition) as SolvedPlan).steps.map(({ id }) => id);
  return createWorldData({
    plans: [{ ...definition, id: "plan", name: "Plan", createdAt: NOW, updatedAt: NOW }],
    builtSteps: builtStepIds.map((stepId) => ({ planId: "plan", stepId })),
  });
}

function getUsage(fields: Partial<PlanDefinition>, stepIds?: string[]) {
  const data = createBuiltWorld(fields, stepIds);
  return getBuiltUsage(context, data, data.plans.get("plan")!);
}

function getTotals(...points: { id: string }[]) {
  return getClaimTotals(context, createWorldData({ claims: points.map((point) => createClaimRow(point)) }).claims);
}

test("a fully built plan for 60 plates uses 90 ore and draws 31.5 MW", () => {
  expect(getUsage(plates)).toEqual({ resources: [{ itemId: IRON_ORE_ID, amount: 90 }], drawMW: 31.5, generatedMW: 0 });
});

test("a step that is not built uses and draws nothing", () => {
  expect(getUsage(plates, ["Recipe_IronPlate_C"])).toEqual({ resources: [], drawMW: 12, generatedMW: 0 });
});

test("ore supplied from elsewhere still counts as used", () => {
  const usage = getUsage({ ...plates, suppliedInputs: [{ itemId: IRON_ORE_ID, limit: null }] });
  expect(usage!.resources).toEqual([{ itemId: IRON_ORE_ID, amount: 90 }]);
});

test("built generators count as generation, and their water needs no claim", () => {
  expect(getUsage(coalPower)).toMatchObject({ resources: [{ itemId: "Desc_Coal_C", amount: 60 }], generatedMW: 300 });
});

test("a plan without a solution has no usage", () => {
  expect(getUsage({ targets: [{ itemId: "Desc_Computer_C", ratePerMin: 1 }] }, ["Recipe_Computer_C"])).toBeNull();
});

test("a Batch plan is not listed as built", () => {
  const data = createBuiltWorld({ mode: "batch", targets: [{ itemId: "Desc_IronPlate_C", quantity: 100 }] });
  expect(listBuiltPlans(data)).toEqual([]);
});

test("the demand of all plans is set against the claimed supply", () => {
  const totals = getTotals(findPoint({ resourceId: IRON_ORE_ID, purity: "pure" }));
  expect(getClaimBalances(totals, [getUsage(plates)!, getUsage(plates)!]).resources).toEqual([
    { resourceId: IRON_ORE_ID, extractedPerMin: 120, supply: 120, demand: 180, surplus: -60 },
  ]);
});

test("output that the belt cannot carry is no supply", () => {
  const { claims } = createWorldData({
    claims: [createClaimRow(findPoint({ resourceId: IRON_ORE_ID, purity: "pure" }))],
  });
  const totals = getClaimTotals(createContextAtTier(1), claims);
  expect(getClaimBalances(totals, [getUsage(plates)!]).resources).toMatchObject([
    { extractedPerMin: 120, supply: 60, surplus: -30 },
  ]);
});

test("a resource that is used without a claim is listed as short", () => {
  expect(getClaimBalances(getTotals(), [getUsage(plates)!]).resources).toMatchObject([{ supply: 0, surplus: -90 }]);
});

test("claimed geysers add to the generation of built plans", () => {
  const totals = getTotals(findPoint({ type: "geyser", purity: "normal" }));
  expect(getClaimBalances(totals, [getUsage(coalPower)!]).power.supply).toBe(500);
});
