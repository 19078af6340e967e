import { dequal } from "dequal/lite";
import memoizeOne from "memoize-one";
import type { Rectangle } from "@/domain/map/mapBounds";
import { arrangeRanks, type Arrangement } from "./arrangeRanks";
import { CARD_HEIGHT, TALL_LABEL_HEIGHT } from "./dimensions";
import type { NetworkGraph } from "./networkGraph";
import { assignPorts, getCardWidth, getSlotSize } from "./ports";
import { getBand, routeLink, type Band, type LinkLayout } from "./routeLink";

export interface NetworkLayout {
  width: number;
  height: number;
  cardsByStepId: ReadonlyMap<string, Rectangle>;
  linksByFlowId: ReadonlyMap<string, LinkLayout>;
}

const ARROW_GAP = 11;
const MIN_RANK_GAP = 28;
const MAX_RANK_GAP = 220;
const RANK_GAP_PER_TRAVEL = 0.16;

/** The gap above each rank grows with the furthest sideways move in it, so that its curves stay distinct. */
function measureRankGaps({ ranks, connections }: Arrangement): number[] {
  const gaps = ranks.map(() => MIN_RANK_GAP);
  for (const { upstream, downstream, lanes } of connections) {
    let previousX = upstream.centre;
    [...lanes, downstream].forEach(({ centre }, index) => {
      const rank = upstream.rank + index + 1;
      const gap = Math.min(MAX_RANK_GAP, Math.round(Math.abs(centre - previousX) * RANK_GAP_PER_TRAVEL));
      gaps[rank] = Math.max(gaps[rank] ?? 0, gap);
      previousX = centre;
    });
  }
  return gaps;
}

function measureBands(arrangement: Arrangement): Band[] {
  const gaps = measureRankGaps(arrangement);
  let bottom = 0;
  return arrangement.ranks.map((rankNodes, rank) => {
    const hasLabels = rankNodes.some(({ inputs }) => inputs.length > 0);
    const hasCards = rankNodes.some(({ node }) => !node.isOpenEnd);
    const top = hasLabels ? bottom + (gaps[rank] ?? 0) : bottom;
    const cardTop = hasLabels ? top + TALL_LABEL_HEIGHT + ARROW_GAP : top;
    bottom = hasCards ? cardTop + CARD_HEIGHT : top + TALL_LABEL_HEIGHT;
    return { top, cardTop, bottom };
  });
}

/** Shifts the arrangement to start at x = 0, and returns its width. */
function alignLeft({ ranks, connections }: Arrangement): number {
  const slots = [...ranks.flat(), ...new Set(connections.flatMap(({ lanes }) => lanes))];
  const left = Math.min(...slots.map(({ centre, size }) => centre - size / 2));
  for (const slot of slots) slot.centre -= left;
  return Math.max(...slots.map(({ centre, size }) => centre + size / 2));
}

/** Lays out `graph`, which must have at least one node, from top to bottom. */
export function computeLayout(graph: NetworkGraph): NetworkLayout {
  const arrangement = arrangeRanks(graph, getSlotSize);
  const width = alignLeft(arrangement);
  const bands = measureBands(arrangement);

  const cardsByStepId = new Map<string, Rectangle>();
  for (const entry of arrangement.ranks.flat()) {
    assignPorts(entry);
    if (entry.node.isOpenEnd) continue;
    const cardWidth = getCardWidth(entry);
    const x = Math.round(entry.centre - cardWidth / 2);
    cardsByStepId.set(entry.node.id, {
      x,
      y: getBand(bands, entry.rank).cardTop,
      width: cardWidth,
      height: CARD_HEIGHT,
    });
  }
  const linksByFlowId = new Map(
    arrangement.connections.map((connection) => [connection.link.id, routeLink(connection, bands)]),
  );
  return { width, height: getBand(bands, bands.length - 1).bottom, cardsByStepId, linksByFlowId };
}

/** Returns the previous layout, with its identity, for as long as the structure of the graph is unchanged. */
export const layoutNetwork = memoizeOne(computeLayout, dequal);
