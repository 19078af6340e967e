import type { Rectangle } from "@/domain/map/mapBounds";
import { isSelfLoop, type Connection } from "./arrangeRanks";
import { LABEL_HEIGHT, SELF_LOOP_MARGIN, type Orientation } from "./dimensions";
import { getCardCrossSize, getNodeCrossSize } from "./ports";

/** The main-axis positions of one rank: its labels, then its cards. */
export interface Band {
  start: number;
  labelEnd: number;
  cardStart: number;
  end: number;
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

/** Runs straight through each band and curves only between bands, where there are no cards or labels. */
function traceLine(connection: Connection, bands: readonly Band[], { formatPoint }: Orientation): string {
  const { upstream, downstream, lanes, link, upstreamPort, downstreamPort } = connection;
  let main = getBand(bands, upstream.rank).end + (link.isReversed ? ARROW_LENGTH : 0);
  let cross = upstreamPort;
  let path = `M${formatPoint(main, cross)}`;
  const curveTo = (nextMain: number, nextCross: number): void => {
    const middle = (main + nextMain) / 2;
    path += `C${formatPoint(middle, cross)} ${formatPoint(middle, nextCross)} ${formatPoint(nextMain, nextCross)}`;
    cross = nextCross;
  };
  lanes.forEach((lane, index) => {
    const band = getBand(bands, upstream.rank + index + 1);
    curveTo(band.start, lane.centre);
    path += `L${formatPoint(band.end, cross)}`;
    main = band.end;
  });
  const arrowRoom = downstream.node.kind === "step" ? 0 : ARROW_LENGTH;
  curveTo(getBand(bands, downstream.rank).start - arrowRoom, downstreamPort);
  return path;
}

/** Leaves the side of the card and returns around its last label. */
function traceSelfLoop({ upstream, downstreamPort }: Connection, band: Band, orientation: Orientation): string {
  const { formatPoint } = orientation;
  const main = (band.cardStart + band.end) / 2;
  const side = upstream.centre + getNodeCrossSize(upstream, orientation) / 2 + SELF_LOOP_MARGIN;
  const turn = band.start - 2 * SELF_LOOP_MARGIN;
  return (
    `M${formatPoint(main, upstream.centre + getCardCrossSize(upstream, orientation) / 2)}` +
    `Q${formatPoint(main, side)} ${formatPoint(main - SELF_LOOP_MARGIN, side)}L${formatPoint(band.start, side)}` +
    `C${formatPoint(turn, side)} ${formatPoint(turn, downstreamPort)} ${formatPoint(band.start, downstreamPort)}`
  );
}

function traceArrow(tip: number, base: number, cross: number, { formatPoint }: Orientation): string {
  return `M${formatPoint(tip, cross)}L${formatPoint(base, cross - ARROW_HALF_WIDTH)}L${formatPoint(base, cross + ARROW_HALF_WIDTH)}Z`;
}

export function routeLink(connection: Connection, bands: readonly Band[], orientation: Orientation): LinkLayout {
  const { link, upstream, downstream, upstreamPort, downstreamPort } = connection;
  const band = getBand(bands, downstream.rank);
  const departure = getBand(bands, upstream.rank).end;
  const arrival = downstream.node.kind === "step" ? band.cardStart : band.start;
  const lineEnd = link.isReversed ? arrival : arrival - ARROW_LENGTH + 1;
  const approach = isSelfLoop(connection)
    ? traceSelfLoop(connection, band, orientation)
    : traceLine(connection, bands, orientation);
  return {
    linePath: `${approach}L${orientation.formatPoint(lineEnd, downstreamPort)}`,
    arrowPath: link.isReversed
      ? traceArrow(departure, departure + ARROW_LENGTH + 1, upstreamPort, orientation)
      : traceArrow(arrival, arrival - ARROW_LENGTH, downstreamPort, orientation),
    label: orientation.createRectangle(
      band.start,
      orientation.getMain(band.labelEnd - band.start, LABEL_HEIGHT),
      downstreamPort,
      orientation.getCross(link.labelWidth, LABEL_HEIGHT),
    ),
  };
}
