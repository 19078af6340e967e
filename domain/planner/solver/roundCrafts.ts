import type { ItemAmount, Recipe } from "@/domain/game/types";
import { addAmount, mergeAmounts } from "@/domain/planner/amounts";

import { collectKeptCandidates } from "./candidates";
import { getObjectiveCost, getTotalCost } from "./objectives";
import { getNetOutput, isSource, type Process, type ProcessRun } from "./processes";
import { chooseRepairProcesses, type RepairProcesses } from "./repairProcesses";
import { restrictToRecipes, type PlanRequest } from "./request";
import { solveRuns } from "./solveRuns";

export interface Leftover extends ItemAmount {
  cost: number;
}

export interface RoundedCrafts {
  status: "solved";
  runs: ProcessRun[];
  /** The leftovers that come from rounding: less than one craft of a main product. */
  leftovers: Leftover[];
}

/** No selected process can make up the deficit of `itemId`. */
export interface Shortage {
  status: "short";
  itemId: string;
  /** The items that are short as a consequence, such as the rest of a loop. */
  otherItemIds: string[];
}

export type RoundingResult = RoundedCrafts | Shortage;

/** In crafts and in item units. */
const ROUNDING_TOLERANCE = 1e-7;
const MAX_SWEEP_COUNT = 500;

/** Whole crafts of the processes that convert items, and what they leave of each item. */
class CraftState {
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

/**
 * Adds crafts, from the products to the ore, until nothing is short. Returns the items that stay short. If the repairs
 * diverge, the first of them is part of the loop, as nothing else can have made it short again.
 */
function repairDeficits(state: CraftState, repairProcesses: RepairProcesses): string[] {
  let shortItemIds: string[] = [];
  for (let sweep = 0; sweep < MAX_SWEEP_COUNT; sweep++) {
    shortItemIds = [];
    for (const [itemId, process] of repairProcesses.processesByItemId) {
      const deficit = -state.getSpareAmount(itemId) - ROUNDING_TOLERANCE;
      if (deficit <= 0) continue;
      if (!process) return [itemId];
      state.addCrafts(process, Math.ceil(deficit / getNetOutput(process, itemId)));
      shortItemIds.push(itemId);
    }
    if (shortItemIds.length === 0) break;
  }
  return shortItemIds;
}

/** Removes the crafts that by-products and rounding have made unnecessary. */
function removeSpareCrafts(state: CraftState): void {
  let hasChanged;
  do {
    hasChanged = false;
    for (const [process, craftCount] of state.craftCounts) {
      const spareCounts = process.outputs.map(({ itemId }) => {
        const netOutput = getNetOutput(process, itemId);
        return netOutput > 0 ? Math.floor((state.getSpareAmount(itemId) + ROUNDING_TOLERANCE) / netOutput) : Infinity;
      });
      const removableCount = Math.min(craftCount, ...spareCounts);
      if (removableCount <= 0) continue;
      state.addCrafts(process, -removableCount);
      hasChanged = true;
    }
  } while (hasChanged);
}

function listLeftovers({ balances }: CraftState, runs: readonly ProcessRun[], { prices }: RepairProcesses): Leftover[] {
  const leftovers = new Map<string, number>();
  for (const { process } of runs) {
    const amount = balances.get(process.itemId) ?? 0;
    if (amount > ROUNDING_TOLERANCE && amount < getNetOutput(process, process.itemId))
      leftovers.set(process.itemId, amount);
  }
  return Array.from(leftovers, ([itemId, amount]) => ({ itemId, amount, cost: amount * (prices.get(itemId) ?? 0) }));
}

function roundRuns(
  request: PlanRequest,
  processes: readonly Process[],
  repairProcesses: RepairProcesses,
  runs: readonly ProcessRun[],
): RoundingResult {
  const sources = processes.filter(isSource);
  const state = new CraftState(request, sources);
  const fractionalCounts = new Map(runs.map(({ process, craftCount }) => [process.id, craftCount]));
  for (const process of processes.filter((candidate) => !isSource(candidate))) {
    state.addCrafts(process, Math.floor((fractionalCounts.get(process.id) ?? 0) + ROUNDING_TOLERANCE));
  }

  const [shortItemId, ...otherItemIds] = repairDeficits(state, repairProcesses);
  if (shortItemId !== undefined) return { status: "short", itemId: shortItemId, otherItemIds };
  removeSpareCrafts(state);

  // A supplied item precedes its extraction in `processes`, and so is used first.
  for (const source of sources) {
    const deficit = -(state.balances.get(source.itemId) ?? 0);
    if (deficit > ROUNDING_TOLERANCE) state.addCrafts(source, Math.min(deficit, source.limit));
  }
  const wholeRuns = Array.from(state.craftCounts, ([process, craftCount]) => ({ process, craftCount })).filter(
    ({ craftCount }) => craftCount > 0,
  );
  return { status: "solved", runs: wholeRuns, leftovers: listLeftovers(state, wholeRuns, repairProcesses) };
}

/**
 * Turns fractional `runs` into whole crafts of `recipes` that leave no deficit and of which none is removable.
 * Rounding up a product changes the best mix of recipes above it, so the model is solved once more with the
 * leftovers as demands, and the cheaper of the two roundings is returned.
 */
export function roundCrafts(
  request: PlanRequest,
  recipes: readonly Recipe[],
  runs: readonly ProcessRun[],
): RoundingResult {
  const keptRequest = restrictToRecipes(request, recipes);
  const processes = collectKeptCandidates(keptRequest);
  const repairProcesses = chooseRepairProcesses(request, processes);
  const first = roundRuns(request, processes, repairProcesses, runs);
  if (first.status !== "solved" || first.leftovers.length === 0) return first;

  const getCost = (process: Process): number => getObjectiveCost(request, process);
  const demands = mergeAmounts([...request.demands, ...first.leftovers]);
  const adjustedRuns = solveRuns({ request: { ...keptRequest, demands }, processes, getCost });
  const second = adjustedRuns && roundRuns(request, processes, repairProcesses, adjustedRuns);
  if (second?.status !== "solved") return first;
  return getTotalCost(request, second.runs) < getTotalCost(request, first.runs) ? second : first;
}
