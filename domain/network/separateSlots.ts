/** A horizontal interval in one rank. */
export interface Slot {
  centre: number;
  /** Includes the clearance to its neighbours. */
  size: number;
  /** The resistance to being moved. */
  weight: number;
}

interface Block {
  slots: Slot[];
  size: number;
  weight: number;
  start: number;
}

/**
 * Moves the centres so that no slots overlap, keeping their order and minimising the weighted squared movement
 * (pool adjacent violators).
 */
export function separateSlots(slots: readonly Slot[]): void {
  const blocks: Block[] = [];
  for (const slot of [...slots].sort((left, right) => left.centre - right.centre)) {
    let block: Block = { slots: [slot], size: slot.size, weight: slot.weight, start: slot.centre - slot.size / 2 };
    for (
      let previous = blocks.at(-1);
      previous && previous.start + previous.size > block.start;
      previous = blocks.at(-1)
    ) {
      blocks.pop();
      const weight = previous.weight + block.weight;
      const start = (previous.start * previous.weight + (block.start - previous.size) * block.weight) / weight;
      block = { slots: [...previous.slots, ...block.slots], size: previous.size + block.size, weight, start };
    }
    blocks.push(block);
  }
  for (const block of blocks) {
    let offset = block.start;
    for (const slot of block.slots) {
      slot.centre = offset + slot.size / 2;
      offset += slot.size;
    }
  }
}
