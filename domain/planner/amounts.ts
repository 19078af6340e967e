import type { ItemAmount } from "@/domain/game/types";

/** Differences below this fraction of an amount are solver rounding. */
export const RELATIVE_TOLERANCE = 1e-7;

export function addAmount<Key>(totals: Map<Key, number>, key: Key, amount: number): void {
  totals.set(key, (totals.get(key) ?? 0) + amount);
}

export function scaleAmounts(amounts: readonly ItemAmount[], factor: number): ItemAmount[] {
  return amounts.map(({ itemId, amount }) => ({ itemId, amount: amount * factor }));
}

/** Sums the amounts of equal items, in order of first appearance. */
export function mergeAmounts(amounts: readonly ItemAmount[]): ItemAmount[] {
  const totals = new Map<string, number>();
  for (const { itemId, amount } of amounts) addAmount(totals, itemId, amount);
  return Array.from(totals, ([itemId, amount]) => ({ itemId, amount }));
}

export function sumBy<T>(records: readonly T[], getValue: (record: T) => number): number {
  return records.reduce((sum, record) => sum + getValue(record), 0);
}

export function getAmount(amounts: readonly ItemAmount[], itemId: string): number {
  return amounts.find((entry) => entry.itemId === itemId)?.amount ?? 0;
}

export function hasItem(amounts: readonly ItemAmount[], itemId: string): boolean {
  return amounts.some((entry) => entry.itemId === itemId);
}

/** Rounds up with a tolerance: 7.000000000000001 machines is 7. */
export function roundUp(count: number): number {
  return Math.ceil(count - Math.min(count * RELATIVE_TOLERANCE, 1e-4));
}
