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

function solveModel(problem: RunProblem, exactItemIds: ReadonlySet<string>): ProcessRun[] | null {
  const { request, processes, getCost, limitCost } = problem;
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
  return processes
    .map((process, index) => ({ process, craftCount: values[index] ?? 0 }))
    .filter(({ craftCount }) => craftCount > 0);
}

/** An unpinned recipe that makes more of its main product than is needed, for no by-product that it may run for. */
function findOverrun(request: PlanRequest, runs: readonly ProcessRun[]): Process | undefined {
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
      process.outputs.every(({ itemId }) => hasSurplus(itemId) || request.pinsByItemId.has(itemId)),
  )?.process;
}

/**
 * Solves for the cheapest crafts that meet the demands; null if there are none. A recipe must not run for the sake
 * of a pinned by-product: either it stops or its main product has no surplus. That is not linear, so one of the two
 * is imposed on each recipe that breaks the rule, and the model is solved again.
 */
export function solveRuns(problem: RunProblem, exactItemIds: ReadonlySet<string> = new Set()): ProcessRun[] | null {
  const runs = solveModel(problem, exactItemIds);
  const overrun = runs && problem.request.pinsByItemId.size > 0 ? findOverrun(problem.request, runs) : undefined;
  if (!runs || !overrun) return runs;

  const withoutOverrun = { ...problem, processes: problem.processes.filter((process) => process !== overrun) };
  const hasOtherProducer = runs.some(({ process }) => process !== overrun && hasItem(process.outputs, overrun.itemId));
  if (exactItemIds.has(overrun.itemId)) return runs;
  const withoutSurplus = new Set([...exactItemIds, overrun.itemId]);
  return hasOtherProducer
    ? (solveRuns(withoutOverrun, exactItemIds) ?? solveRuns(problem, withoutSurplus))
    : (solveRuns(problem, withoutSurplus) ?? solveRuns(withoutOverrun, exactItemIds));
}
