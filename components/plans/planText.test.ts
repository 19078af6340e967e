import {
  createBatchPlan,
  createPowerPlan,
  createRatePlan,
  createTierContext,
  game,
  getSolvedPlan,
  standardContext,
} from "@/test/planFixtures";
import { formatPlanText } from "./planText";

test("a rate plan lists its totals, resources and steps", () => {
  expect(
    formatPlanText(game, "Plates", getSolvedPlan(createTierContext(1), createRatePlan({ "Iron Plate": 60 }))),
  ).toBe(
    `Plates
60/min Iron Plate
31.5 MW · 8 machines

RESOURCES
• 90/min Iron Ore

STEPS
1. Iron Ore: 2× Miner Mk.1 at 75%, Normal node
   Out: 90/min Iron Ore
2. Iron Ingot: 3× Smelter at 100%
   In: 90/min Iron Ore
   Out: 90/min Iron Ingot
3. Iron Plate: 3× Constructor at 100%
   In: 90/min Iron Ingot
   Out: 60/min Iron Plate

Planned with Oreline`,
  );
});

test("a batch plan gives quantities and leftovers", () => {
  const plan = getSolvedPlan(createTierContext(1), createBatchPlan({ Screws: 10 }));
  expect(formatPlanText(game, "Screws", plan)).toMatch(/^Screws\n10 Screws\n[^]*LEFT OVER\n• 2 Screws/);
});

test("a power plan gives its net power", () => {
  const plan = getSolvedPlan(standardContext, createPowerPlan("Coal", { amount: 4 }));
  expect(formatPlanText(game, "Coal", plan)).toMatch(/^Coal\n\+2\d\d(\.\d)? MW net/);
});

test("a surplus is listed", () => {
  expect(formatPlanText(game, "Plastic", getSolvedPlan(standardContext, createRatePlan({ Plastic: 20 })))).toContain(
    "SURPLUS\n• 10 m³/min Heavy Oil Residue",
  );
});
