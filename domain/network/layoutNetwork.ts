import { dequal } from "dequal/lite";
import memoizeOne from "memoize-one";
import type { Rectangle } from "@/domain/map/mapBounds";
import { arrangeRanks, type Arrangement } from "./arrangeRanks";
import { CARD_HEIGHT, DOWNWARD, RIGHTWARD, TALL_LABEL_HEIGHT, type Orientation } from "./dimensions";
import type { NetworkGraph } from "./networkGraph";
import { assignPorts, getCardCrossSize, getSlotSize } from "./ports";
import { getBand, routeLink, type Band, type LinkLayout } from "./routeLink";

export interface NetworkLayout {
  direction: Orientation["direction"];
  width: number;
  height: number;
  cardsByStepId: ReadonlyMap<string, Rectangle>;
  linksByFlowId: ReadonlyMap<string, LinkLayout>;
}

/** A downward flow suits a phone until ranks grow wide; cards and labels stack three times tighter in columns. */
const MAX_DOWNWARD_LINK_COUNT = 18;

function measureBands({ ranks }: Arrangement, { getMain, arrowGap, rankGap }: Orientation): Band[] {
  let start = 0;
  return ranks.map((rankNodes) => {
    const labelSizes = rankNodes.flatMap(({ inputs }) =>
      inputs.map(({ link }) => getMain(link.labelWidth, TALL_LABEL_HEIGHT)),
    );
    const cardSizes = rankNodes.map(({ node }) => (node.kind === "step" ? getMain(node.width, CARD_HEIGHT) : 0));
    const labelEnd = start + Math.max(0, ...labelSizes);
    const cardStart = labelSizes.length > 0 ? labelEnd + arrowGap : start;
    const band = { start, labelEnd, cardStart, end: cardStart + Math.max(...cardSizes) };
    start = band.end + rankGap;
    return band;
  });
}

/** Shifts the arrangement to start at 0 on the cross axis, and returns its extent. */
function normalizeCrossAxis({ ranks, connections }: Arrangement): number {
  const slots = [...ranks.flat(), ...new Set(connections.flatMap(({ lanes }) => lanes))];
  const start = Math.min(...slots.map(({ centre, size }) => centre - size / 2));
  for (const slot of slots) slot.centre -= start;
  return Math.max(...slots.map(({ centre, size }) => centre + size / 2));
}

/** `graph` must have at least one node. */
export function computeLayout(graph: NetworkGraph): NetworkLayout {
  const orientation = graph.links.length <= MAX_DOWNWARD_LINK_COUNT ? DOWNWARD : RIGHTWARD;
  const arrangement = arrangeRanks(graph, (entry) => getSlotSize(entry, orientation));
  const crossSize = normalizeCrossAxis(arrangement);
  const bands = measureBands(arrangement, orientation);

  const cardsByStepId = new Map<string, Rectangle>();
  for (const entry of arrangement.ranks.flat()) {
    assignPorts(entry, orientation);
    if (entry.node.kind !== "step") continue;
    const { cardStart, end } = getBand(bands, entry.rank);
    const cardCrossSize = getCardCrossSize(entry, orientation);
    cardsByStepId.set(
      entry.node.id,
      orientation.createRectangle(cardStart, end - cardStart, entry.centre, cardCrossSize),
    );
  }
  const linksByFlowId = new Map(
    arrangement.connections.map((connection) => [connection.link.id, routeLink(connection, bands, orientation)]),
  );
  const { width, height } = orientation.createRectangle(0, getBand(bands, bands.length - 1).end, 0, crossSize);
  return { direction: orientation.direction, width, height, cardsByStepId, linksByFlowId };
}

/** Returns the previous layout, with its identity, for as long as the structure of the graph is unchanged. */
export const layoutNetwork = memoizeOne(computeLayout, dequal);
