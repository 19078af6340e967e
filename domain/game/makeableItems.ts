/** Anything that turns items into items. A source has no inputs. */
export interface Conversion {
  inputs: readonly { itemId: string }[];
  outputs: readonly { itemId: string }[];
}

/** The items that `conversions` can make from nothing. This is fastest if they are ordered from the sources on. */
export function findMakeableItemIds(conversions: readonly Conversion[]): Set<string> {
  const itemIds = new Set<string>();
  const isMakeable = ({ itemId }: { itemId: string }): boolean => itemIds.has(itemId);
  let pending = conversions;
  for (;;) {
    const blocked: Conversion[] = [];
    for (const conversion of pending) {
      if (conversion.inputs.every(isMakeable)) conversion.outputs.forEach(({ itemId }) => itemIds.add(itemId));
      else blocked.push(conversion);
    }
    if (blocked.length === pending.length) return itemIds;
    pending = blocked;
  }
}
