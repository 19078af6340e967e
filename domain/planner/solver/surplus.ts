import type { ItemAmount } from "@/domain/game/types";
import { addAmount, RELATIVE_TOLERANCE } from "@/domain/planner/amounts";

interface Activity {
  process: { inputs: readonly ItemAmount[]; outputs: readonly ItemAmount[] };
  craftCount: number;
}

/** What `runs` leave of each item beyond `demands`, rounding error aside. A negative demand is a stock. */
export function listSurplus(runs: readonly Activity[], demands: readonly ItemAmount[]): ItemAmount[] {
  const produced = new Map<string, number>();
  const consumed = new Map<string, number>();
  for (const { itemId, amount } of demands) addAmount(amount < 0 ? produced : consumed, itemId, Math.abs(amount));
  for (const { process, craftCount } of runs) {
    for (const { itemId, amount } of process.outputs) addAmount(produced, itemId, amount * craftCount);
    for (const { itemId, amount } of process.inputs) addAmount(consumed, itemId, amount * craftCount);
  }
  return [...produced].flatMap(([itemId, producedAmount]) => {
    const amount = producedAmount - (consumed.get(itemId) ?? 0);
    return amount > producedAmount * RELATIVE_TOLERANCE ? [{ itemId, amount }] : [];
  });
}
