import type { ItemAmount } from "@/domain/game/types";
import { addAmount, hasItem, RELATIVE_TOLERANCE } from "@/domain/planner/amounts";

import type { ProgramColumn } from "./presolve";
import type { Process, ProcessRun } from "./processes";
import { isPinnedRecipe, type PlanRequest } from "./request";
import { solveProgram } from "./solveProgram";

export interface RunProblem {
  request: PlanRequest;
  processes: readonly Process[];
  getCost: (process: Process) => number;
  /** If set, the processes' limits can be bought in proportion; the largest limit costs this much per unit. */
  limitCost?: number;
}

interface RunModel extends RunProblem {
  /** The items that may have no surplus. */
  exactItemIds: ReadonlySet<string>;
}

interface SolvedModel {
  model: RunModel;
  runs: ProcessRun[];
}

function solveModel(model: RunModel): SolvedModel | null {
  const { request, processes, getCost, limitCost, exactItemIds } = model;
  // A limit is modelled as a stock of a pseudo-item, named after the process, of which each craft uses one.
  const stocks: ItemAmount[] = [];
  const columns = processes.map((process): ProgramColumn => {
    const { id, inputs, outputs, limit } = process;
    if (limit === Infinity) return { cost: getCost(process), inputs, outputs };
    stocks.push({ itemId: id, amount: limit });
    return { cost: getCost(process), inputs: [...inputs, { itemId: id, amount: 1 }], outputs };
  });

  const demands = [...request.demands];
  if (limitCost === undefined) {
    demands.push(...stocks.map(({ itemId, amount }) => ({ itemId, amount: -amount })));
  } else if (stocks.length > 0) {
    columns.push({ cost: limitCost * Math.max(...stocks.map(({ amount }) => amount)), inputs: [], outputs: stocks });
  }

  const values = solveProgram({ columns, demands, exactItemIds });
  if (!values) return null;
  const runs = processes.map((process, index) => ({ process, craftCount: values[index] ?? 0 }));
  return { model, runs: runs.filter(({ craftCount }) => craftCount > 0) };
}

/** An unpinned recipe that makes more of its main product than is needed, for no by-product that it may run for. */
function findOverrun({ model: { request, exactItemIds }, runs }: SolvedModel): Process | undefined {
  if (request.pinsByItemId.size === 0) return undefined;
  const produced = new Map<string, number>();
  const consumed = new Map(request.demands.map(({ itemId, amount }) => [itemId, amount]));
  for (const { process, craftCount } of runs) {
    for (const { itemId, amount } of process.outputs) addAmount(produced, itemId, amount * craftCount);
    for (const { itemId, amount } of process.inputs) addAmount(consumed, itemId, amount * craftCount);
  }
  const hasSurplus = (itemId: string): boolean =>
    (produced.get(itemId) ?? 0) * (1 - RELATIVE_TOLERANCE) > (consumed.get(itemId) ?? 0);

  return runs.find(
    ({ process }) =>
      process.kind === "recipe" &&
      !isPinnedRecipe(request, process.recipe) &&
      !exactItemIds.has(process.itemId) &&
      process.outputs.every(({ itemId }) => hasSurplus(itemId) || request.pinsByItemId.has(itemId)),
  )?.process;
}

/** Either the recipe stops, or its main product has no surplus. Another producer may have a right to a surplus. */
function resolveOverrun({ model, runs }: SolvedModel, overrun: Process): SolvedModel | null {
  const stopped = { ...model, processes: model.processes.filter((process) => process !== overrun) };
  const withoutSurplus = { ...model, exactItemIds: new Set([...model.exactItemIds, overrun.itemId]) };
  const hasOtherProducer = runs.some(({ process }) => process !== overrun && hasItem(process.outputs, overrun.itemId));
  return hasOtherProducer
    ? (solveModel(stopped) ?? solveModel(withoutSurplus))
    : (solveModel(withoutSurplus) ?? solveModel(stopped));
}

/**
 * Solves for the cheapest crafts that meet the demands; null if there are none. The rule that a recipe must not run
 * for the sake of a pinned by-product is not linear, so it is imposed on one offending recipe at a time.
 */
export function solveRuns(problem: RunProblem): ProcessRun[] | null {
  let solved = solveModel({ ...problem, exactItemIds: new Set() });
  while (solved) {
    const overrun = findOverrun(solved);
    if (!overrun) return solved.runs;
    solved = resolveOverrun(solved, overrun);
  }
  return null;
}
