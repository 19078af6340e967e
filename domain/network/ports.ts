import { isSelfLoop, type ArrangedNode, type Connection } from "./arrangeRanks";
import { SELF_LOOP_MARGIN } from "./dimensions";

const LABEL_GAP = 4;
const NODE_GAP = 18;
const INPUT_PORT_MARGIN = 27;
const OUTPUT_PORT_SPACING = 20;

function getLabelRowWidth({ inputs }: ArrangedNode): number {
  return inputs.reduce((sum, { link }) => sum + link.labelWidth + LABEL_GAP, 0);
}

/** The width of a card together with the row of labels above it. */
export function getNodeWidth(entry: ArrangedNode): number {
  return Math.max(entry.node.width, getLabelRowWidth(entry));
}

export function getSlotSize(entry: ArrangedNode): number {
  return getNodeWidth(entry) + (entry.inputs.some(isSelfLoop) ? 2 * SELF_LOOP_MARGIN : 0) + NODE_GAP;
}

/** A card widens until each of its inputs reaches it in a straight line. */
export function getCardWidth({ node, inputs, centre }: ArrangedNode): number {
  return Math.max(
    node.width,
    ...inputs.map(({ downstreamX }) => 2 * (Math.abs(downstreamX - centre) + INPUT_PORT_MARGIN)),
  );
}

function getOriginX(input: Connection): number {
  return isSelfLoop(input) ? Number.MAX_SAFE_INTEGER : (input.lanes.at(-1) ?? input.upstream).centre;
}

function getHeadingX(output: Connection): number {
  return (output.lanes[0] ?? output.downstream).centre;
}

/** Orders a node's inputs and outputs by the side that their lines come from or go to, so that they do not cross. */
export function assignPorts(entry: ArrangedNode): void {
  let offset = entry.centre - getLabelRowWidth(entry) / 2;
  for (const input of [...entry.inputs].sort((left, right) => getOriginX(left) - getOriginX(right))) {
    const pitch = input.link.labelWidth + LABEL_GAP;
    input.downstreamX = offset + pitch / 2;
    offset += pitch;
  }

  const outputs = [...entry.outputs].sort((left, right) => getHeadingX(left) - getHeadingX(right));
  const bundleIds = [...new Set(outputs.map(({ link }) => link.bundleId))];
  const spacing = Math.min(OUTPUT_PORT_SPACING, entry.node.width / (bundleIds.length + 1));
  for (const output of outputs) {
    output.upstreamX = entry.centre + (bundleIds.indexOf(output.link.bundleId) - (bundleIds.length - 1) / 2) * spacing;
  }
}
