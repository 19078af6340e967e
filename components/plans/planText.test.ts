import { game, solveDefinition, solveRate } from "@/test/solvedPlans";
import { formatPlanText } from "./planText";

test("a rate plan lists its totals, resources and steps", () => {
  expect(formatPlanText(game, "Plates", solveRate("tier1", "Desc_IronPlate_C", 60))).toBe(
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
  const plan = solveDefinition("tier1", { mode: "batch", targets: [{ itemId: "Desc_IronScrew_C", quantity: 10 }] });
  expect(formatPlanText(game, "Screws", plan)).toMatch(/^Screws\n10 Screws\n[^]*LEFT OVER\n• 2 Screws/);
});

test("a power plan gives its net power", () => {
  const power = {
    generatorId: "Build_GeneratorCoal_C",
    fuelItemId: "Desc_Coal_C",
    basis: "generatorCount",
    amount: 4,
    clockPct: 100,
  } as const;
  expect(formatPlanText(game, "Coal", solveDefinition("standard", { mode: "power", power }))).toMatch(
    /^Coal\n\+2\d\d(\.\d)? MW net/,
  );
});

test("a surplus is listed", () => {
  expect(formatPlanText(game, "Plastic", solveRate("standard", "Desc_Plastic_C", 20))).toContain(
    "SURPLUS\n• 10 m³/min Heavy Oil Residue",
  );
});
