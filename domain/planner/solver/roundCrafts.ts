import { addAmount, sumBy } from "@/domain/planner/amounts";
import { appendValue, findComponents } from "@/domain/planner/collections";

import { getObjectiveCost } from "./objectives";
import { isSource, type Process, type ProcessRun } from "./processes";
import type { PlanRequest } from "./request";

export type RoundingResult =
  | { status: "solved"; runs: ProcessRun[] }
  /** No selected process can make up the deficit of the item. */
  | { status: "short"; itemId: string };

/** In crafts and in item units. */
const ROUNDING_TOLERANCE = 1e-7;
const MAX_SWEEP_COUNT = 500;
const LOOP_PRICE_ITERATION_COUNT = 32;

function getNetOutput({ inputs, outputs }: Process, itemId: string): number {
  const getAmount = (entry: { itemId: string; amount: number }): number => (entry.itemId === itemId ? entry.amount : 0);
  return sumBy(outputs, getAmount) - sumBy(inputs, getAmount);
}

/**
 * For each item, the process that makes up a deficit: the cheapest one, by-products aside. Prices are iterated round
 * a loop, where that of a loop that consumes more than it yields grows without bound, so repairs do not enter it.
 */
function chooseRepairProcesses(request: PlanRequest, processes: readonly Process[]): Map<string, Process | undefined> {
  const producersByItemId = new Map<string, Process[]>();
  for (const process of processes) {
    for (const { itemId } of process.outputs) {
      const isAllowed = (request.pinsByItemId.get(itemId)?.id ?? process.id) === process.id;
      if (isAllowed && process.limit === Infinity && getNetOutput(process, itemId) > 0) {
        appendValue(producersByItemId, itemId, process);
      }
    }
  }
  const listInputIds = (itemId: string): string[] =>
    (producersByItemId.get(itemId) ?? []).flatMap(({ inputs }) => inputs.map((input) => input.itemId));

  const prices = new Map<string, number>();
  const choices = new Map<string, Process | undefined>();
  function chooseProcess(itemId: string): void {
    const producers = producersByItemId.get(itemId) ?? [];
    const unitCosts = producers.map((process) => {
      const inputCost = sumBy(process.inputs, (input) => input.amount * (prices.get(input.itemId) ?? 0));
      return (getObjectiveCost(request, process) + inputCost) / getNetOutput(process, itemId);
    });
    const price = Math.min(...unitCosts);
    choices.set(itemId, producers[unitCosts.indexOf(price)]);
    if (producers.length > 0) prices.set(itemId, price);
  }

  const demandIds = request.demands.map(({ itemId }) => itemId);
  const inputIds = processes.flatMap(({ inputs }) => inputs.map(({ itemId }) => itemId));
  for (const itemIds of findComponents([...demandIds, ...inputIds], listInputIds)) {
    const iterationCount = itemIds.length > 1 ? LOOP_PRICE_ITERATION_COUNT : 1;
    for (let iteration = 0; iteration < iterationCount; iteration++) itemIds.forEach(chooseProcess);
  }
  return new Map([...choices].reverse());
}

/** Whole crafts of the processes that convert items, and what they leave of each item. */
class CraftLedger {
  readonly craftCounts = new Map<Process, number>();
  readonly balances = new Map<string, number>();
  private readonly sourceLimits = new Map<string, number>();

  constructor(request: PlanRequest, sources: readonly Process[]) {
    for (const { itemId, amount } of request.demands) addAmount(this.balances, itemId, -amount);
    for (const { itemId, limit } of sources) addAmount(this.sourceLimits, itemId, limit);
  }

  /** Negative if the item is short even with all that its sources can bring in. */
  getSpareAmount(itemId: string): number {
    return (this.balances.get(itemId) ?? 0) + (this.sourceLimits.get(itemId) ?? 0);
  }

  addCrafts(process: Process, craftCount: number): void {
    addAmount(this.craftCounts, process, craftCount);
    for (const { itemId, amount } of process.inputs) addAmount(this.balances, itemId, -amount * craftCount);
    for (const { itemId, amount } of process.outputs) addAmount(this.balances, itemId, amount * craftCount);
  }
}

/** Adds crafts, from the products to the ore, until nothing is short. Returns an item that stays short, if any. */
function repairDeficits(
  ledger: CraftLedger,
  repairProcesses: ReadonlyMap<string, Process | undefined>,
): string | undefined {
  let shortItemId: string | undefined;
  for (let sweep = 0; sweep < MAX_SWEEP_COUNT; sweep++) {
    shortItemId = undefined;
    for (const [itemId, process] of repairProcesses) {
      const deficit = -ledger.getSpareAmount(itemId) - ROUNDING_TOLERANCE;
      if (deficit <= 0) continue;
      if (!process) return itemId;
      ledger.addCrafts(process, Math.ceil(deficit / getNetOutput(process, itemId)));
      shortItemId = itemId;
    }
    if (shortItemId === undefined) break;
  }
  return shortItemId;
}

/** Removes the crafts that by-products and rounding have made unnecessary. */
function removeSpareCrafts(ledger: CraftLedger): void {
  let hasChanged;
  do {
    hasChanged = false;
    for (const [process, craftCount] of ledger.craftCounts) {
      const spareCounts = process.outputs.map(({ itemId }) => {
        const netOutput = getNetOutput(process, itemId);
        return netOutput > 0 ? Math.floor((ledger.getSpareAmount(itemId) + ROUNDING_TOLERANCE) / netOutput) : Infinity;
      });
      const removableCount = Math.min(craftCount, ...spareCounts);
      if (removableCount <= 0) continue;
      ledger.addCrafts(process, -removableCount);
      hasChanged = true;
    }
  } while (hasChanged);
}

/** Turns fractional `runs` into whole crafts of `processes` that leave no deficit and of which none is removable. */
export function roundCrafts(
  request: PlanRequest,
  processes: readonly Process[],
  runs: readonly ProcessRun[],
): RoundingResult {
  const sources = processes.filter(isSource);
  const ledger = new CraftLedger(request, sources);
  const fractionalCounts = new Map(runs.map(({ process, craftCount }) => [process.id, craftCount]));
  for (const process of processes.filter((candidate) => !isSource(candidate))) {
    ledger.addCrafts(process, Math.floor((fractionalCounts.get(process.id) ?? 0) + ROUNDING_TOLERANCE));
  }

  const shortItemId = repairDeficits(ledger, chooseRepairProcesses(request, processes));
  if (shortItemId !== undefined) return { status: "short", itemId: shortItemId };
  removeSpareCrafts(ledger);

  // A supplied item precedes its extraction in `processes`, and so is used first.
  for (const source of sources) {
    const deficit = -(ledger.balances.get(source.itemId) ?? 0);
    if (deficit > ROUNDING_TOLERANCE) ledger.addCrafts(source, Math.min(deficit, source.limit));
  }
  const wholeRuns = Array.from(ledger.craftCounts, ([process, craftCount]) => ({ process, craftCount }));
  return { status: "solved", runs: wholeRuns.filter(({ craftCount }) => craftCount > 0) };
}
