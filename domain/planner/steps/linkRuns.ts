import { appendValue } from "@/domain/game/indexes";
import type { ItemAmount } from "@/domain/game/types";
import { hasItem } from "@/domain/planner/amounts";
import type { StepInput, StepOutput } from "@/domain/planner/planResult";
import type { ProcessRun } from "@/domain/planner/solver/processes";

export interface StepNode extends ProcessRun {
  inputs: StepInput[];
  outputs: StepOutput[];
  incomingLinks: Link[];
}

export interface Link extends ItemAmount {
  from: StepNode;
  /** Null for a target. */
  to: StepNode | null;
  isByproduct: boolean;
}

export interface StepGraph {
  nodes: StepNode[];
  targetLinks: Link[];
}

interface Supply {
  node: StepNode;
  output: StepOutput;
}

interface Demand {
  node: StepNode | null;
  input: StepInput;
  remainingAmount: number;
}

const MIN_SURPLUS = 1e-6;

/** Lower is served first: a by-product returns to its own step, then to the steps that feed that step. */
function rankDemand(supplier: StepNode, { node }: Demand): number {
  if (node === supplier) return 0;
  return node && hasItem(supplier.inputs, node.process.itemId) ? 1 : 2;
}

const isByproduct = ({ node, output }: Supply): boolean => node.process.itemId !== output.itemId;

function distributeSupply(supply: Supply, demands: readonly Demand[], tolerance: number, targetLinks: Link[]): void {
  const { node: from, output } = supply;
  const isRecycled = isByproduct(supply);
  const orderedDemands = isRecycled
    ? [...demands].sort((first, second) => rankDemand(from, first) - rankDemand(from, second))
    : demands;
  for (const demand of orderedDemands) {
    const amount = Math.min(output.surplusAmount, demand.remainingAmount);
    if (amount <= tolerance * Math.min(output.amount, demand.input.amount)) continue;
    output.surplusAmount -= amount;
    demand.remainingAmount -= amount;
    if (isRecycled) demand.input.recycledAmount += amount;
    const link = { itemId: output.itemId, amount, from, to: demand.node, isByproduct: isRecycled };
    (demand.node?.incomingLinks ?? targetLinks).push(link);
  }
  if (output.surplusAmount <= Math.max(MIN_SURPLUS, tolerance * output.amount)) output.surplusAmount = 0;
}

/**
 * Assigns each output to the inputs that it feeds: by-products first, and one consumer at a time, which needs the
 * fewest belts. Remainders below the relative `tolerance` are dropped.
 */
export function linkRuns(runs: readonly ProcessRun[], targets: readonly ItemAmount[], tolerance: number): StepGraph {
  const supplies: Supply[] = [];
  const demandsByItemId = new Map<string, Demand[]>();
  const addDemand = (node: StepNode | null, itemId: string, amount: number): StepInput => {
    const input = { itemId, amount, recycledAmount: 0 };
    appendValue(demandsByItemId, itemId, { node, input, remainingAmount: amount });
    return input;
  };

  const nodes = runs.map(({ process, craftCount }) => {
    const node: StepNode = { process, craftCount, inputs: [], outputs: [], incomingLinks: [] };
    for (const { itemId, amount } of process.inputs) node.inputs.push(addDemand(node, itemId, amount * craftCount));
    for (const { itemId, amount } of process.outputs) {
      const output = { itemId, amount: amount * craftCount, surplusAmount: amount * craftCount };
      node.outputs.push(output);
      supplies.push({ node, output });
    }
    return node;
  });
  for (const { itemId, amount } of targets) addDemand(null, itemId, amount);

  const targetLinks: Link[] = [];
  for (const supply of [...supplies.filter(isByproduct), ...supplies.filter((entry) => !isByproduct(entry))]) {
    distributeSupply(supply, demandsByItemId.get(supply.output.itemId) ?? [], tolerance, targetLinks);
  }
  return { nodes, targetLinks };
}
