import { solve } from "yalps";

import { getAmount, sumBy } from "@/domain/planner/amounts";
import { createRandom } from "@/test/random";

import type { LinearProgram } from "./matrix";
import { solveProgram } from "./solveProgram";

const PROGRAM_COUNT = 300;
const ITEM_IDS = ["a", "b", "c", "d", "e", "f", "g"];

/** Denser in loops, by-products and stocks than any plan, so that every reduction of the presolver applies. */
function createRandomProgram(seed: number): LinearProgram {
  const getRandom = createRandom(seed * 104_729);
  const pickInteger = (min: number, max: number) => min + Math.floor(getRandom() * (max - min + 1));
  const pickAmounts = (count: number) => {
    const itemIds = new Set(Array.from({ length: count }, () => ITEM_IDS[pickInteger(0, ITEM_IDS.length - 1)]!));
    return Array.from(itemIds, (itemId) => ({ itemId, amount: pickInteger(1, 6) }));
  };
  return {
    columns: Array.from({ length: pickInteger(4, 14) }, () => ({
      cost: pickInteger(0, 9),
      inputs: pickAmounts(pickInteger(0, 2)),
      outputs: pickAmounts(getRandom() < 0.3 ? 2 : 1),
    })),
    demands: pickAmounts(3).map(({ itemId, amount }) => ({ itemId, amount: getRandom() < 0.2 ? -amount : amount })),
  };
}

function getNetAmount({ inputs, outputs }: LinearProgram["columns"][number], itemId: string) {
  return getAmount(outputs, itemId) - getAmount(inputs, itemId);
}

function solveWithoutPresolve({ columns, demands }: LinearProgram) {
  const { status, result } = solve({
    direction: "minimize",
    objective: "cost",
    constraints: ITEM_IDS.map((itemId) => [itemId, { min: getAmount(demands, itemId) }] as const),
    variables: columns.map((column, index) => {
      const netAmounts = ITEM_IDS.map((itemId) => [itemId, getNetAmount(column, itemId)] as const);
      return [index, [["cost", column.cost], ...netAmounts]] as const;
    }),
  });
  return status === "optimal" ? result : null;
}

const cases = Array.from({ length: PROGRAM_COUNT }, (_, index) => {
  const program = createRandomProgram(index + 1);
  const values = solveProgram(program);
  const runs = values && program.columns.map((column, columnIndex) => ({ column, value: values[columnIndex]! }));
  return { seed: index + 1, program, runs };
});

test("presolving changes neither the optimal cost nor the feasibility of a program", () => {
  const mismatches = cases.filter(({ program, runs }) => {
    const expectedCost = solveWithoutPresolve(program);
    if (!runs || expectedCost === null) return (runs === null) !== (expectedCost === null);
    return Math.abs(sumBy(runs, ({ column, value }) => column.cost * value) - expectedCost) > 1e-5;
  });
  expect(mismatches.map(({ seed }) => seed)).toEqual([]);
});

test("the values of the eliminated columns meet every demand", () => {
  const shortCases = cases.filter(({ program, runs }) =>
    ITEM_IDS.some(
      (itemId) =>
        runs &&
        sumBy(runs, ({ column, value }) => getNetAmount(column, itemId) * value) <
          getAmount(program.demands, itemId) - 1e-6,
    ),
  );
  expect(shortCases.map(({ seed }) => seed)).toEqual([]);
});

test("an item's source is not dropped in favour of a free loop that ties with it", () => {
  const listAmounts = (amountsById: Record<string, number>) =>
    Object.entries(amountsById).map(([itemId, amount]) => ({ itemId, amount }));
  const columns = [
    { cost: 0, inputs: listAmounts({ c: 2 }), outputs: listAmounts({ d: 2 }) },
    { cost: 0, inputs: listAmounts({ b: 2 }), outputs: listAmounts({ c: 2, a: 2 }) },
    { cost: 0, inputs: listAmounts({ d: 1 }), outputs: listAmounts({ b: 1 }) },
    { cost: 1, inputs: [], outputs: listAmounts({ d: 2 }) },
  ];
  expect(solveProgram({ columns, demands: listAmounts({ a: 2, b: 1 }) })?.at(-1)).toBeCloseTo(0.5);
});
