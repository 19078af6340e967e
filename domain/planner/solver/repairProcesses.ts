import { appendValue } from "@/domain/game/indexes";
import type { ItemAmount } from "@/domain/game/types";
import { sumBy } from "@/domain/planner/amounts";
import { findComponents } from "@/domain/planner/findComponents";

import { getObjectiveCost } from "./objectives";
import { getNetOutput, type Process } from "./processes";
import type { PlanRequest } from "./request";

export interface RepairProcesses {
  /** From the products to the ore. Undefined for an item that only a limited supply provides. */
  processesByItemId: ReadonlyMap<string, Process | undefined>;
  /** The cost of one more unit of each item. */
  prices: ReadonlyMap<string, number>;
}

interface Producer {
  process: Process;
  cost: number;
  netOutput: number;
}

const LOOP_PRICE_ITERATION_COUNT = 32;

/** The processes that may make more of each item. For a pinned item, that is only the pinned recipe. */
function indexProducers(request: PlanRequest, processes: readonly Process[]): Map<string, Producer[]> {
  const producersByItemId = new Map<string, Producer[]>();
  for (const process of processes) {
    if (process.limit < Infinity) continue;
    const cost = getObjectiveCost(request, process);
    for (const { itemId } of process.outputs) {
      const isAllowed = (request.pinsByItemId.get(itemId)?.id ?? process.id) === process.id;
      const netOutput = getNetOutput(process, itemId);
      if (isAllowed && netOutput > 0) appendValue(producersByItemId, itemId, { process, cost, netOutput });
    }
  }
  return producersByItemId;
}

/**
 * For each item, the process that makes up a deficit: the cheapest one, by-products aside. Prices are iterated round
 * a loop, where that of a loop that consumes more than it yields grows without bound, so repairs do not enter it.
 */
export function chooseRepairProcesses(request: PlanRequest, processes: readonly Process[]): RepairProcesses {
  const producersByItemId = indexProducers(request, processes);
  const listInputIds = (itemId: string): string[] =>
    (producersByItemId.get(itemId) ?? []).flatMap(({ process }) => process.inputs.map((input) => input.itemId));

  const prices = new Map<string, number>();
  const choices = new Map<string, Process | undefined>();
  const getInputCost = ({ itemId, amount }: ItemAmount): number => amount * (prices.get(itemId) ?? 0);
  function chooseProcess(itemId: string): void {
    const producers = producersByItemId.get(itemId) ?? [];
    const unitCosts = producers.map(
      ({ process, cost, netOutput }) => (cost + sumBy(process.inputs, getInputCost)) / netOutput,
    );
    const price = Math.min(...unitCosts);
    choices.set(itemId, producers[unitCosts.indexOf(price)]?.process);
    if (producers.length > 0) prices.set(itemId, price);
  }

  const demandIds = request.demands.map(({ itemId }) => itemId);
  const inputIds = processes.flatMap(({ inputs }) => inputs.map(({ itemId }) => itemId));
  for (const itemIds of findComponents([...demandIds, ...inputIds], listInputIds)) {
    const iterationCount = itemIds.length > 1 ? LOOP_PRICE_ITERATION_COUNT : 1;
    for (let iteration = 0; iteration < iterationCount; iteration++) itemIds.forEach(chooseProcess);
  }
  return { processesByItemId: new Map([...choices].reverse()), prices };
}
