// Solves every case of a cases file and prints the results as one JSON array. See docs/solver.md.
import { createAvailability } from "@/domain/game/availability";
import { loadBundledGame } from "@/domain/game/bundledData";
import type { ItemAmount } from "@/domain/game/types";
import type { PlanResult, PlanStep } from "@/domain/planner/planResult";
import { solvePlan } from "@/domain/planner/solvePlan";

import { readPlanCases } from "./planCases";

function indexAmounts(amounts: readonly ItemAmount[]): Record<string, number> {
  return Object.fromEntries(amounts.map(({ itemId, amount }) => [itemId, amount]));
}

function describeStep(step: PlanStep): object[] {
  if (step.kind === "recipe") {
    const { recipeId, machineCount, clockPct, somersloops, powerMW, batch } = step;
    return [batch ? { recipeId, ...batch } : { recipeId, machineCount, clockPct, somersloops, powerMW }];
  }
  if (step.kind === "generator" || step.kind === "fuelBurning") {
    return [
      { generatorId: step.machineId, fuelItemId: step.fuelItemId, machineCount: step.machineCount, ...step.batch },
    ];
  }
  return [];
}

function describeResult(result: PlanResult): object {
  if (result.status === "lockedGenerator") return { ...result, status: "noUnlockedRecipe" };
  if (result.status !== "solved") return result;
  const { status, totals, batch } = result;
  const [blocker] = batch?.blockers ?? [];
  if (blocker) return { status: "noUnlockedRecipe", ...blocker };

  const steps = result.steps.flatMap(describeStep);
  const raw = indexAmounts([...totals.raw, ...totals.manual]);
  return batch
    ? { status, steps, rawQuantity: raw, leftovers: indexAmounts(totals.surplus) }
    : { status, steps, rawPerMin: raw };
}

const [casesPath] = process.argv.slice(2);
if (!casesPath) {
  console.error("Usage: npm run inspect:plan -- <cases.json>");
  process.exit(2);
}

const game = loadBundledGame();
const entries = readPlanCases(casesPath).map(({ id, unlockedIds, definition }) => {
  // A new availability object leaves the stage caches cold.
  const startMs = performance.now();
  const result = solvePlan({ game, availability: createAvailability(game, unlockedIds) }, definition);
  return { id, elapsedMs: performance.now() - startMs, ...describeResult(result) };
});
console.log(JSON.stringify(entries));
