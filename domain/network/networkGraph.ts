import type { PlanEdge, PlanStep, SolvedPlan } from "@/domain/planner/planResult";

/** A belt or pipe, or an output that nothing consumes. */
export interface NetworkFlow {
  id: string;
  kind: "internal" | "target" | "surplus";
  itemId: string;
  amount: number;
  fromStepId: string;
  /** Null when the flow leaves the plan. */
  toStepId: string | null;
  /** Null for a surplus. */
  edge: PlanEdge | null;
}

export interface GraphNode {
  id: string;
  /** The end of a target or surplus flow, which has no card. */
  isOpenEnd: boolean;
  width: number;
}

/** A flow oriented from the earlier node to the later one; its label sits above the later node. */
export interface GraphLink {
  id: string;
  upstreamId: string;
  downstreamId: string;
  /** Links with the same value share their line until they branch. */
  bundleId: string;
  /** The items travel from `downstreamId` to `upstreamId`. */
  isReversed: boolean;
  labelWidth: number;
}

/** The structure of a plan without its amounts. `nodes` is in topological order. */
export interface NetworkGraph {
  nodes: readonly GraphNode[];
  links: readonly GraphLink[];
}

/** The widths must not depend on amounts, or every edit would move the layout. */
export interface NetworkMeasurer {
  getCardWidth: (step: PlanStep) => number;
  getLabelWidth: (flow: NetworkFlow) => number;
}

export function listFlows(plan: SolvedPlan): NetworkFlow[] {
  const flows = plan.edges.map((edge): NetworkFlow => {
    const { id, itemId, amount, fromStepId, toStepId } = edge;
    return { id, kind: toStepId === null ? "target" : "internal", itemId, amount, fromStepId, toStepId, edge };
  });
  for (const step of plan.steps) {
    for (const { itemId, surplusAmount } of step.outputs) {
      // The few items that a batch's last craft leaves over need no belt, unlike a by-product.
      if (surplusAmount <= 0 || (plan.mode === "batch" && itemId === step.itemId)) continue;
      const id = `surplus:${step.id}:${itemId}`;
      flows.push({
        id,
        kind: "surplus",
        itemId,
        amount: surplusAmount,
        fromStepId: step.id,
        toStepId: null,
        edge: null,
      });
    }
  }
  return flows;
}

export function buildNetworkGraph(
  steps: readonly PlanStep[],
  flows: readonly NetworkFlow[],
  measurer: NetworkMeasurer,
): NetworkGraph {
  const nodes = steps.map((step): GraphNode => ({ id: step.id, isOpenEnd: false, width: measurer.getCardWidth(step) }));
  const links = flows.map((flow): GraphLink => {
    const { id, fromStepId, toStepId, itemId } = flow;
    if (toStepId === null) nodes.push({ id, isOpenEnd: true, width: 0 });
    const isReversed = (flow.edge?.isLoopBack ?? false) && fromStepId !== toStepId;
    const endId = toStepId ?? id;
    const [upstreamId, downstreamId] = isReversed ? [endId, fromStepId] : [fromStepId, endId];
    const bundleId = isReversed ? id : `${fromStepId}:${itemId}`;
    return { id, upstreamId, downstreamId, bundleId, isReversed, labelWidth: measurer.getLabelWidth(flow) };
  });
  return { nodes, links };
}
