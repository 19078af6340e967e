import type { ItemAmount } from "@/domain/game/types";
import { sumBy } from "@/domain/planner/amounts";

import type { ProgramColumn } from "./matrix";
import type { Process, ProcessRun } from "./processes";
import type { PlanRequest } from "./request";
import { solveProgram } from "./solveProgram";

export interface RunModel {
  request: PlanRequest;
  processes: readonly Process[];
  getCost: (process: Process) => number;
  /** If set, the processes' limits can be bought in proportion; the largest limit costs this much per unit. */
  limitCost?: number;
  /** The items that may have no surplus. */
  exactItemIds?: readonly string[];
}

/** Solves one linear program for the cheapest crafts that meet the demands; null if there are none. */
export function solveModel({ request, processes, getCost, limitCost, exactItemIds }: RunModel): ProcessRun[] | null {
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
  return runs.filter(({ craftCount }) => craftCount > 0);
}

/** The objective value of `runs`, which `solveModel` minimises. */
export function getModelCost({ getCost, limitCost = 0, processes }: RunModel, runs: readonly ProcessRun[]): number {
  const largestLimit = Math.max(0, ...processes.map(({ limit }) => limit).filter(Number.isFinite));
  const largestShare = Math.max(0, ...runs.map(({ process, craftCount }) => craftCount / process.limit));
  return (
    sumBy(runs, ({ process, craftCount }) => getCost(process) * craftCount) + limitCost * largestLimit * largestShare
  );
}
