import { getItem, isFluid } from "@/domain/game/lookups";
import type { GameData } from "@/domain/game/types";
import { sumBy } from "@/domain/planner/amounts";
import { findComponents } from "@/domain/planner/findComponents";
import { isSource } from "@/domain/planner/solver/processes";

import type { Link, StepGraph, StepNode } from "./linkRuns";

export interface OrderedNode {
  node: StepNode;
  primingItemIds: string[];
}

/** The links of the inputs that only `pendingNodes` provide. */
function listBlockedLinks({ incomingLinks }: StepNode, pendingNodes: ReadonlySet<StepNode>): Link[] {
  return incomingLinks.filter(({ itemId }) =>
    incomingLinks.every((link) => link.itemId !== itemId || pendingNodes.has(link.from)),
  );
}

/** A solid is easier to load by hand than a fluid, and a returning by-product is where a loop naturally starts. */
function getPrimingCost(game: GameData, link: Link): number {
  return (isFluid(getItem(game, link.itemId)) ? 4 : 1) + (link.isByproduct ? 0 : 1);
}

/** Orders the steps of a loop as they can be started, priming a step whenever none can start by itself. */
function orderLoop(game: GameData, loopNodes: readonly StepNode[]): OrderedNode[] {
  const pendingNodes = new Set(loopNodes);
  const ordered: OrderedNode[] = [];
  while (pendingNodes.size > 0) {
    const { node, links } = Array.from(pendingNodes, (candidate) => {
      const blockedLinks = listBlockedLinks(candidate, pendingNodes);
      return {
        node: candidate,
        links: blockedLinks,
        cost: sumBy(blockedLinks, (link) => getPrimingCost(game, link)),
      };
    }).reduce((cheapest, candidate) => (candidate.cost < cheapest.cost ? candidate : cheapest));
    pendingNodes.delete(node);
    ordered.push({ node, primingItemIds: [...new Set(links.map(({ itemId }) => itemId))] });
  }
  return ordered;
}

/** Orders the steps from ore to product: the sources, then each branch of each target in turn. */
export function orderNodes(game: GameData, { nodes, targetLinks }: StepGraph): OrderedNode[] {
  const finalNodes = nodes.filter(
    (node) => node.process.kind === "generator" || targetLinks.some(({ from }) => from === node),
  );
  const components = findComponents([...finalNodes, ...nodes], (node) => node.incomingLinks.map(({ from }) => from));
  const ordered = components.flatMap((component) => {
    const [node] = component;
    const isLoop = component.length > 1 || node?.incomingLinks.some(({ from }) => from === node);
    return node && !isLoop ? { node, primingItemIds: [] } : orderLoop(game, component);
  });
  return [
    ...ordered.filter(({ node }) => isSource(node.process)),
    ...ordered.filter(({ node }) => !isSource(node.process)),
  ];
}
