import type { Rectangle } from "@/domain/map/mapBounds";
import { isSelfLoop, type Connection } from "./arrangeRanks";
import { LABEL_HEIGHT, SELF_LOOP_MARGIN } from "./dimensions";
import { getCardWidth, getNodeWidth } from "./ports";

/** The vertical extent of one rank: its labels, then its cards. */
export interface Band {
  top: number;
  cardTop: number;
  bottom: number;
}

export interface LinkLayout {
  /** SVG path data of the line and of its filled arrowhead. */
  linePath: string;
  arrowPath: string;
  /** The label at its two-line height. */
  label: Rectangle;
}

const ARROW_LENGTH = 9;
const ARROW_HALF_WIDTH = 6;

export function getBand(bands: readonly Band[], rank: number): Band {
  const band = bands[rank];
  if (!band) throw new RangeError(`Rank ${rank} is outside the ${bands.length} bands of the layout.`);
  return band;
}

function formatPoint(x: number, y: number): string {
  return `${Math.round(x)} ${Math.round(y)}`;
}

function traceCurve(fromX: number, fromY: number, toX: number, toY: number): string {
  const middleY = (fromY + toY) / 2;
  return `C${formatPoint(fromX, middleY)} ${formatPoint(toX, middleY)} ${formatPoint(toX, toY)}`;
}

/** Runs straight through each band and curves only between bands, where there are no cards or labels. */
function traceLine(
  { upstream, downstream, lanes, link, upstreamX, downstreamX }: Connection,
  bands: readonly Band[],
): string {
  let x = upstreamX;
  let y = getBand(bands, upstream.rank).bottom + (link.isReversed ? ARROW_LENGTH : 0);
  let path = `M${formatPoint(x, y)}`;
  lanes.forEach(({ centre }, index) => {
    const { top, bottom } = getBand(bands, upstream.rank + index + 1);
    path += `${traceCurve(x, y, centre, top)}L${formatPoint(centre, bottom)}`;
    x = centre;
    y = bottom;
  });
  const arrowRoom = downstream.node.isOpenEnd ? ARROW_LENGTH : 0;
  return path + traceCurve(x, y, downstreamX, getBand(bands, downstream.rank).top - arrowRoom);
}

/** Leaves the right side of the card and returns around its last label. */
function traceSelfLoop({ upstream, downstreamX }: Connection, { top, cardTop, bottom }: Band): string {
  const y = (cardTop + bottom) / 2;
  const sideX = upstream.centre + getNodeWidth(upstream) / 2 + SELF_LOOP_MARGIN;
  const turnY = top - 2 * SELF_LOOP_MARGIN;
  return (
    `M${formatPoint(upstream.centre + getCardWidth(upstream) / 2, y)}` +
    `Q${formatPoint(sideX, y)} ${formatPoint(sideX, y - SELF_LOOP_MARGIN)}L${formatPoint(sideX, top)}` +
    `C${formatPoint(sideX, turnY)} ${formatPoint(downstreamX, turnY)} ${formatPoint(downstreamX, top)}`
  );
}

function traceArrow(x: number, tipY: number, baseY: number): string {
  return `M${formatPoint(x, tipY)}L${formatPoint(x - ARROW_HALF_WIDTH, baseY)}L${formatPoint(x + ARROW_HALF_WIDTH, baseY)}Z`;
}

export function routeLink(connection: Connection, bands: readonly Band[]): LinkLayout {
  const { link, upstream, downstream, upstreamX, downstreamX } = connection;
  const band = getBand(bands, downstream.rank);
  const startY = getBand(bands, upstream.rank).bottom;
  const endY = downstream.node.isOpenEnd ? band.top : band.cardTop;
  const approach = isSelfLoop(connection) ? traceSelfLoop(connection, band) : traceLine(connection, bands);
  // The arrowhead overlaps the line by one unit, so that no seam shows.
  const arrowSize = ARROW_LENGTH + 1;
  return {
    linePath: `${approach}L${formatPoint(downstreamX, link.isReversed ? endY : endY - ARROW_LENGTH)}`,
    arrowPath: link.isReversed
      ? traceArrow(upstreamX, startY, startY + arrowSize)
      : traceArrow(downstreamX, endY, endY - arrowSize),
    label: {
      x: Math.round(downstreamX - link.labelWidth / 2),
      y: band.top,
      width: link.labelWidth,
      height: LABEL_HEIGHT,
    },
  };
}
