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

/** Higher than the cost of making any item. */
const INITIAL_LOOP_PRICE = 1e9;
const MAX_LOOP_ITERATION_COUNT = 32;
const PRICE_TOLERANCE = 1e-3;

function isSamePrice(first: number, second: number): boolean {
  return Math.abs(first - second) <= first * PRICE_TOLERANCE;
}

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
 * For each item, the process that makes up a deficit: the cheapest one, by-products aside. The prices in a loop are
 * iterated down from a high value, which only a source or a loop with a net yield lowers, so repairs enter no other.
 */
export function chooseRepairProcesses(request: PlanRequest, processes: readonly Process[]): RepairProcesses {
  const producersByItemId = indexProducers(request, processes);
  const listInputIds = (itemId: string): string[] =>
    (producersByItemId.get(itemId) ?? []).flatMap(({ process }) => process.inputs.map((input) => input.itemId));

  const prices = new Map<string, number>();
  const choices = new Map<string, Process | undefined>();
  const getPrice = (itemId: string): number => prices.get(itemId) ?? 0;
  const getInputCost = ({ itemId, amount }: ItemAmount): number => amount * getPrice(itemId);
  function chooseProcess(itemId: string): void {
    const producers = producersByItemId.get(itemId) ?? [];
    const unitCosts = producers.map(
      ({ process, cost, netOutput }) => (cost + sumBy(process.inputs, getInputCost)) / netOutput,
    );
    const price = Math.min(...unitCosts);
    choices.set(itemId, producers[unitCosts.indexOf(price)]?.process);
    if (producers.length > 0) prices.set(itemId, price);
  }
  /** Returns true if the prices converge. */
  function iteratePrices(itemIds: readonly string[], initialPrice: number): boolean {
    for (const itemId of itemIds) prices.set(itemId, initialPrice);
    for (let iteration = 0; iteration < MAX_LOOP_ITERATION_COUNT; iteration++) {
      const previousPrices = itemIds.map(getPrice);
      itemIds.forEach(chooseProcess);
      if (itemIds.every((itemId, index) => isSamePrice(getPrice(itemId), previousPrices[index] ?? 0))) return true;
    }
    return false;
  }
  function chooseLoopProcesses(itemIds: readonly string[]): void {
    const hasConverged = iteratePrices(itemIds, INITIAL_LOOP_PRICE);
    // An item that only circulates, such as the canisters of Diluted Packaged Fuel, has no source to lower its price.
    // From 0, the price of a loop that consumes more than it yields grows, though slowly if its other inputs are free.
    if (!hasConverged || itemIds.some((itemId) => getPrice(itemId) >= INITIAL_LOOP_PRICE)) iteratePrices(itemIds, 0);
  }

  const demandIds = request.demands.map(({ itemId }) => itemId);
  const inputIds = processes.flatMap(({ inputs }) => inputs.map(({ itemId }) => itemId));
  for (const itemIds of findComponents([...demandIds, ...inputIds], listInputIds)) {
    if (itemIds.length > 1) chooseLoopProcesses(itemIds);
    else itemIds.forEach(chooseProcess);
  }
  return { processesByItemId: new Map([...choices].reverse()), prices };
}
