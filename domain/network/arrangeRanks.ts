import { Graph, layout, type EdgeLabel, type GraphLabel, type NodeLabel } from "@dagrejs/dagre";
import type { GraphLink, GraphNode, NetworkGraph } from "./networkGraph";
import { separateSlots, type Slot } from "./separateSlots";

export interface ArrangedNode extends Slot {
  node: GraphNode;
  rank: number;
  /** The links whose labels sit above this node. */
  inputs: Connection[];
  outputs: Connection[];
}

export interface Connection {
  link: GraphLink;
  upstream: ArrangedNode;
  downstream: ArrangedNode;
  /** One lane for each rank that the link passes through, shared with its bundle. */
  lanes: Slot[];
  /** The positions of the line's ends, set by `assignPorts`. */
  upstreamX: number;
  downstreamX: number;
}

export interface Arrangement {
  ranks: ArrangedNode[][];
  connections: Connection[];
}

const MAX_FULLY_ORDERED_STEP_COUNT = 45;
const LANE_SIZE = 14;
const LANE_WEIGHT = 0.01;
const OPEN_END_WEIGHT = 0.1;

export function isSelfLoop({ upstream, downstream }: Connection): boolean {
  return upstream === downstream;
}

/** Places each node directly before its earliest consumer, and an open end directly after its producer. */
function assignRanks(nodes: readonly ArrangedNode[]): ArrangedNode[][] {
  for (const entry of nodes.toReversed()) {
    for (const { downstream } of entry.outputs) {
      if (!downstream.node.isOpenEnd) entry.rank = Math.min(entry.rank, downstream.rank - 1);
    }
  }
  const firstRank = Math.min(...nodes.map(({ rank }) => rank));
  const ranks: ArrangedNode[][] = [];
  for (const entry of nodes) {
    const producer = entry.node.isOpenEnd ? entry.inputs[0]?.upstream : undefined;
    entry.rank = producer ? producer.rank + 1 : entry.rank - firstRank;
    (ranks[entry.rank] ??= []).push(entry);
  }
  return ranks;
}

/**
 * Dagre adds two hidden nodes for every rank that an edge spans, which is too slow for a large plan, so it receives
 * only the edges between adjacent ranks. A large plan keeps one of them per node. The edges point upstream, because
 * dagre's initial depth-first order of that forest then has no crossings and needs no improvement.
 */
function positionNodes(nodes: readonly ArrangedNode[]): void {
  const stepNodes = nodes.filter(({ node }) => !node.isOpenEnd);
  const isLarge = stepNodes.length > MAX_FULLY_ORDERED_STEP_COUNT;
  const graph = new Graph<GraphLabel, NodeLabel, EdgeLabel>();
  graph.setGraph({ ranker: "tight-tree", nodesep: 0, edgesep: 0 });
  for (const { node, size } of stepNodes) graph.setNode(node.id, { width: size, height: 1 });
  for (const { node, outputs, rank } of stepNodes) {
    const adjacent = outputs.filter(({ downstream }) => downstream.rank === rank + 1 && !downstream.node.isOpenEnd);
    for (const { link } of isLarge ? adjacent.slice(0, 1) : adjacent) graph.setEdge(link.downstreamId, node.id, {});
  }
  layout(graph, { disableOptimalOrderHeuristic: isLarge });
  for (const entry of stepNodes) entry.centre = graph.node(entry.node.id).x ?? 0;
}

function getMeanCentre(connections: readonly Connection[]): number {
  return connections.reduce((sum, { downstream }) => sum + downstream.centre, 0) / connections.length;
}

/** Opens a lane between the nodes of each rank for every bundle that passes through it. */
function insertLanes({ ranks, connections }: Arrangement): void {
  ranks.forEach((rankNodes, rank) => {
    const bundles = new Map<string, Connection[]>();
    for (const connection of connections) {
      const { upstream, downstream, link } = connection;
      if (downstream.rank === rank && downstream.node.isOpenEnd) downstream.centre = upstream.centre;
      if (upstream.rank >= rank || downstream.rank <= rank) continue;
      bundles.set(link.bundleId, [...(bundles.get(link.bundleId) ?? []), connection]);
    }
    const lanes = [...bundles.values()].map((bundle) => {
      const centre = bundle[0]?.lanes.at(-1)?.centre ?? getMeanCentre(bundle);
      const lane = { centre, size: LANE_SIZE, weight: LANE_WEIGHT };
      for (const connection of bundle) connection.lanes.push(lane);
      return lane;
    });
    separateSlots([...rankNodes, ...lanes]);
  });
}

/** Assigns every node a rank and a horizontal centre. `getSlotSize` includes the clearance. */
export function arrangeRanks(graph: NetworkGraph, getSlotSize: (entry: ArrangedNode) => number): Arrangement {
  const nodes = graph.nodes.map((node): ArrangedNode => {
    const weight = node.isOpenEnd ? OPEN_END_WEIGHT : 1;
    return { node, rank: 0, centre: 0, size: 0, weight, inputs: [], outputs: [] };
  });
  const nodesById = new Map(nodes.map((entry) => [entry.node.id, entry]));
  const connections = graph.links.map((link): Connection => {
    const upstream = nodesById.get(link.upstreamId);
    const downstream = nodesById.get(link.downstreamId);
    if (!upstream || !downstream) throw new Error(`Link "${link.id}" refers to a node that is not in the graph.`);
    const connection = { link, upstream, downstream, lanes: [], upstreamX: 0, downstreamX: 0 };
    downstream.inputs.push(connection);
    if (!isSelfLoop(connection)) upstream.outputs.push(connection);
    return connection;
  });
  for (const entry of nodes) entry.size = getSlotSize(entry);

  const arrangement = { ranks: assignRanks(nodes), connections };
  positionNodes(nodes);
  insertLanes(arrangement);
  return arrangement;
}
