import { solve } from "yalps";

import { createFullModel } from "@/benchmarks/fullModel";
import { findObtainableItemIds } from "@/domain/game/itemAccess";
import { getMachine, getRecipe, listRecipesByOutput } from "@/domain/game/lookups";
import { createContext, everythingContext, game, getSolvedPlan } from "@/test/planFixtures";
import { createRandom } from "@/test/random";

import { addAmount, getAmount } from "./amounts";
import { pinRecipe } from "./edits/pinEdits";
import { keepSelection } from "./edits/selectionEdits";
import { EMPTY_PLAN_DEFINITION, type Objective, type PlanDefinition } from "./planDefinition";
import { isMachineStep, type SolvedPlan } from "./planResult";
import { solvePlan } from "./solvePlan";

const OBJECTIVES: Objective[] = ["fewestResources", "standardRecipes", "spareRareResources", "leastPower"];

/** Random unlocks, and random targets among the items that they make obtainable. */
function createRandomCase(seed: number, settings: Partial<PlanDefinition> = {}) {
  const getRandom = createRandom(seed * 104_729);
  const pickValue = <T>(values: readonly T[]) => values[Math.floor(getRandom() * values.length)]!;
  const [maxTier, unlockedShare] = [pickValue([2, 5, 7, 9, 9]), pickValue([0, 0.3, 0.7, 1])];
  const context = createContext(({ tier }) => (tier === undefined ? getRandom() < unlockedShare : tier <= maxTier));
  const itemIds = [...findObtainableItemIds(game, context.availability)].filter((itemId) =>
    listRecipesByOutput(game, itemId).some(context.availability.isRecipeUsable),
  );
  const targets = Array.from({ length: pickValue([1, 2, 6]) }, () => ({
    itemId: pickValue(itemIds),
    ratePerMin: pickValue([0.01, 7.5, 60, 20_000]),
    quantity: pickValue([1, 50, 333, 10_000]),
  }));
  const definition = { ...EMPTY_PLAN_DEFINITION, objective: pickValue(OBJECTIVES), targets, ...settings };
  return { seed, context, definition, plan: getSolvedPlan(context, definition) };
}

function createRandomCases(caseCount: number, settings?: Partial<PlanDefinition>) {
  return Array.from({ length: caseCount }, (_, index) => createRandomCase(index + 1, settings));
}

/** The items whose `amounts` do not sum to zero. */
function listImbalances(amounts: readonly (readonly [key: string, amount: number])[]) {
  const [sums, magnitudes] = [new Map<string, number>(), new Map<string, number>()];
  for (const [key, amount] of amounts) {
    addAmount(sums, key, amount);
    addAmount(magnitudes, key, Math.abs(amount));
  }
  return [...sums].filter(([key, sum]) => Math.abs(sum) > magnitudes.get(key)! * 1e-6 + 1e-6);
}

/** Recomputes each recipe step from the game tables and its count, and not from its reported flows. */
function listItemFlows({ steps, targets, totals }: SolvedPlan) {
  const stepFlows = steps.flatMap((step) => {
    const recipe = step.kind === "recipe" ? getRecipe(game, step.recipeId) : undefined;
    const factor =
      recipe && isMachineStep(step) ? (step.batch?.craftCount ?? (step.machineCount * 60) / recipe.durationSec) : 1;
    const { inputs, outputs } = recipe ?? step;
    return [
      ...inputs.map(({ itemId, amount }) => [itemId, -amount * factor] as const),
      ...outputs.map(({ itemId, amount }) => [itemId, amount * factor] as const),
    ];
  });
  return [...stepFlows, ...[...targets, ...totals.surplus].map(({ itemId, amount }) => [itemId, -amount] as const)];
}

const casesByMode = { rate: createRandomCases(30), batch: createRandomCases(30, { mode: "batch" }) };

describe.each(["rate", "batch"] as const)("for any targets and unlocks in %s mode", (mode) => {
  const cases = casesByMode[mode];

  test("flows balance", () => {
    for (const { seed, plan } of cases) expect([seed, listImbalances(listItemFlows(plan))]).toEqual([seed, []]);
  });

  test("edges carry exactly the inputs of each step", () => {
    for (const { seed, plan } of cases) {
      const needs = plan.steps.flatMap(({ id, inputs }) =>
        inputs.map(({ itemId, amount }) => [id + itemId, -amount] as const),
      );
      const deliveries = plan.edges.flatMap(({ toStepId, itemId, amount }) =>
        toStepId ? [[toStepId + itemId, amount] as const] : [],
      );
      expect([seed, listImbalances([...needs, ...deliveries])]).toEqual([seed, []]);
    }
  });

  test("nothing locked is used", () => {
    for (const { seed, context, plan } of cases) {
      const gates = [
        ...plan.steps.filter(isMachineStep).map(({ machineId }) => getMachine(game, machineId)),
        ...plan.selectedRecipeIds.map((recipeId) => getRecipe(game, recipeId)),
      ];
      expect([seed, gates.filter((gate) => !context.availability.isUnlocked(gate))]).toEqual([seed, []]);
    }
  });
});

test("no craft of a batch is removable", () => {
  for (const { seed, plan } of casesByMode.batch) {
    const removableSteps = plan.steps
      .filter((step) => step.kind === "recipe")
      .filter(({ recipeId }) => {
        const { inputs, outputs } = getRecipe(game, recipeId);
        return outputs.every(
          ({ itemId, amount }) => getAmount(plan.totals.surplus, itemId) >= amount - getAmount(inputs, itemId),
        );
      });
    expect([seed, removableSteps]).toEqual([seed, []]);
  }
});

test("the pruned model reaches the optimum of the full model", () => {
  const automatedCases = createRandomCases(20, { objective: "fewestResources" }).filter(
    ({ plan }) => plan.totals.manual.length === 0,
  );
  for (const { seed, context, definition, plan } of automatedCases) {
    const { demands, columns } = createFullModel(context, definition);
    const automatedColumns = columns.filter(({ netAmounts }) =>
      [...netAmounts.keys()].every((itemId) => !game.items.get(itemId)?.isHandGathered),
    );
    const { result } = solve({
      direction: "minimize",
      objective: "cost",
      constraints: Array.from(demands, ([itemId, min]) => [itemId, { min }] as const),
      variables: automatedColumns.map(
        ({ cost, netAmounts }, index) => [index, [["cost", cost], ...netAmounts]] as const,
      ),
    });
    expect([seed, plan.totals.rawSum <= result + 1e-6]).toEqual([seed, true]);
  }
});

test("saving a plan changes neither its steps nor their order", () => {
  for (const { seed, context, definition, plan } of [...casesByMode.rate, ...casesByMode.batch]) {
    const listStepIds = ({ steps }: SolvedPlan) => steps.map(({ id }) => id);
    const savedPlan = getSolvedPlan(context, keepSelection(definition, plan));
    expect([seed, listStepIds(savedPlan)]).toEqual([seed, listStepIds(plan)]);
  }
});

test("choosing any recipe for any of its outputs gives a plan that uses it, or names a loop that it is part of", () => {
  const mismatches = [...game.items.keys()].flatMap((itemId) =>
    listRecipesByOutput(game, itemId).flatMap(({ id }) => {
      const definition = { ...EMPTY_PLAN_DEFINITION, targets: [{ itemId, ratePerMin: 10 }] };
      const result = solvePlan(everythingContext, pinRecipe(everythingContext, definition, itemId, id));
      const isUsed = result.status === "solved" && result.steps.some((step) => step.id === id);
      const isNamed = result.status === "unbalancedLoop" && result.recipeIds.includes(id);
      return isUsed || isNamed ? [] : `${id} for ${itemId}: ${result.status}`;
    }),
  );
  expect(mismatches).toEqual([]);
});
