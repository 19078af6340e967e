import { listFlows } from "@/domain/network/networkGraph";
import type { SolvedPlan } from "@/domain/planner/planResult";
import {
  createBatchPlan,
  createRatePlan,
  createTierContext,
  game,
  getSolvedPlan,
  standardContext,
} from "@/test/planFixtures";
import { getFlowWording } from "./flowWording";

function getWording(plan: SolvedPlan, itemId: string) {
  return getFlowWording(
    game,
    listFlows(plan).find((flow) => flow.itemId === itemId)!,
    plan.mode === "batch",
  );
}

test("a belt shows its rate and minimum tier", () => {
  expect(getWording(getSolvedPlan(standardContext, createRatePlan({ "Iron Plate": 60 })), "Desc_OreIron_C")).toEqual({
    name: "Iron Ore",
    rate: "90/min",
    detail: "Mk.2",
    substitute: null,
  });
});

test("a belt above the best unlocked tier also shows what can be built now", () => {
  expect(
    getWording(getSolvedPlan(createTierContext(1), createRatePlan({ "Iron Plate": 60 })), "Desc_OreIron_C").substitute,
  ).toBe("For now 2 × Mk.1");
});

test("a batch flow shows its total quantity", () => {
  const plan = getSolvedPlan(createTierContext(1), createBatchPlan({ "Iron Plate": 100 }));
  expect(getWording(plan, "Desc_IronIngot_C").name).toBe("150 Iron Ingot");
});

test("a flow beyond the highest tier shows its line count", () => {
  expect(
    getWording(getSolvedPlan(standardContext, createRatePlan({ Plastic: 1000 })), "Desc_LiquidOil_C"),
  ).toMatchObject({
    rate: "1,500 m³/min",
    detail: "3 × Mk.2",
  });
});
