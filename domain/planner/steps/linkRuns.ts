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

interface Need {
  node: StepNode | null;
  input: StepInput;
  openAmount: number;
}

const MIN_SURPLUS = 1e-6;

/** Lower is served first: a by-product returns to its own step, then to the steps that feed that step. */
function rankNeed(supplier: StepNode, { node }: Need): number {
  if (node === supplier) return 0;
  return node && hasItem(supplier.inputs, node.process.itemId) ? 1 : 2;
}

const isByproduct = ({ node, output }: Supply): boolean => node.process.itemId !== output.itemId;

function distributeSupply(supply: Supply, needs: readonly Need[], tolerance: number, targetLinks: Link[]): void {
  const { node: from, output } = supply;
  const isRecycled = isByproduct(supply);
  const orderedNeeds = isRecycled
    ? [...needs].sort((first, second) => rankNeed(from, first) - rankNeed(from, second))
    : needs;
  for (const need of orderedNeeds) {
    const amount = Math.min(output.surplusAmount, need.openAmount);
    if (amount <= tolerance * Math.min(output.amount, need.input.amount)) continue;
    output.surplusAmount -= amount;
    need.openAmount -= amount;
    if (isRecycled) need.input.recycledAmount += amount;
    const link = { itemId: output.itemId, amount, from, to: need.node, isByproduct: isRecycled };
    (need.node?.incomingLinks ?? targetLinks).push(link);
  }
  if (output.surplusAmount <= Math.max(MIN_SURPLUS, tolerance * output.amount)) output.surplusAmount = 0;
}

/**
 * Assigns each output to the inputs that it feeds: by-products first, and one consumer at a time, which needs the
 * fewest belts. Remainders below the relative `tolerance` are dropped.
 */
export function linkRuns(runs: readonly ProcessRun[], targets: readonly ItemAmount[], tolerance: number): StepGraph {
  const supplies: Supply[] = [];
  const needsByItemId = new Map<string, Need[]>();
  const addNeed = (node: StepNode | null, itemId: string, amount: number): StepInput => {
    const input = { itemId, amount, recycledAmount: 0 };
    appendValue(needsByItemId, itemId, { node, input, openAmount: amount });
    return input;
  };

  const nodes = runs.map(({ process, craftCount }) => {
    const node: StepNode = { process, craftCount, inputs: [], outputs: [], incomingLinks: [] };
    for (const { itemId, amount } of process.inputs) node.inputs.push(addNeed(node, itemId, amount * craftCount));
    for (const { itemId, amount } of process.outputs) {
      const output = { itemId, amount: amount * craftCount, surplusAmount: amount * craftCount };
      node.outputs.push(output);
      supplies.push({ node, output });
    }
    return node;
  });
  for (const { itemId, amount } of targets) addNeed(null, itemId, amount);

  const targetLinks: Link[] = [];
  for (const supply of [...supplies.filter(isByproduct), ...supplies.filter((entry) => !isByproduct(entry))]) {
    distributeSupply(supply, needsByItemId.get(supply.output.itemId) ?? [], tolerance, targetLinks);
  }
  return { nodes, targetLinks };
}
