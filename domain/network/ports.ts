import { isSelfLoop, type ArrangedNode, type Connection } from "./arrangeRanks";
import { CARD_HEIGHT, SELF_LOOP_MARGIN, TALL_LABEL_HEIGHT, type Orientation } from "./dimensions";

const LABEL_GAP = 4;
const NODE_GAP = 18;
const OUTPUT_PORT_SPACING = 20;

function getLabelPitch({ link }: Connection, orientation: Orientation): number {
  return orientation.getCross(link.labelWidth, TALL_LABEL_HEIGHT) + LABEL_GAP;
}

function getLabelSpan({ inputs }: ArrangedNode, orientation: Orientation): number {
  return inputs.reduce((sum, input) => sum + getLabelPitch(input, orientation), 0);
}

/** The extent of a card and its row of labels across the flow. */
export function getNodeCrossSize(entry: ArrangedNode, orientation: Orientation): number {
  return Math.max(orientation.getCross(entry.node.width, CARD_HEIGHT), getLabelSpan(entry, orientation));
}

export function getSlotSize(entry: ArrangedNode, orientation: Orientation): number {
  const loopMargin = entry.inputs.some(isSelfLoop) ? 2 * SELF_LOOP_MARGIN : 0;
  return getNodeCrossSize(entry, orientation) + loopMargin + NODE_GAP;
}

/** A card grows across the flow until each of its inputs reaches it in a straight line. */
export function getCardCrossSize(entry: ArrangedNode, orientation: Orientation): number {
  const inputReaches = entry.inputs.map(
    ({ downstreamPort }) => 2 * Math.abs(downstreamPort - entry.centre) + CARD_HEIGHT,
  );
  return Math.max(orientation.getCross(entry.node.width, CARD_HEIGHT), ...inputReaches);
}

function getOrigin(input: Connection): number {
  return isSelfLoop(input) ? Number.MAX_SAFE_INTEGER : (input.lanes.at(-1) ?? input.upstream).centre;
}

function getHeading(output: Connection): number {
  return (output.lanes[0] ?? output.downstream).centre;
}

/** Orders a node's inputs and outputs by the side that their lines come from or go to, so that they do not cross. */
export function assignPorts(entry: ArrangedNode, orientation: Orientation): void {
  let offset = entry.centre - getLabelSpan(entry, orientation) / 2;
  for (const input of [...entry.inputs].sort((left, right) => getOrigin(left) - getOrigin(right))) {
    const pitch = getLabelPitch(input, orientation);
    input.downstreamPort = offset + pitch / 2;
    offset += pitch;
  }

  const outputs = [...entry.outputs].sort((left, right) => getHeading(left) - getHeading(right));
  const bundleIds = [...new Set(outputs.map(({ link }) => link.bundleId))];
  const spacing = Math.min(OUTPUT_PORT_SPACING, getCardCrossSize(entry, orientation) / (bundleIds.length + 1));
  for (const output of outputs) {
    output.upstreamPort =
      entry.centre + (bundleIds.indexOf(output.link.bundleId) - (bundleIds.length - 1) / 2) * spacing;
  }
}
