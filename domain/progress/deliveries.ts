import type { ItemAmount, Unlockable } from "@/domain/game/types";
import { deleteRow, putRow, type RowWrite } from "@/domain/world/rowChanges";
import type { DeliveryRow } from "@/domain/world/rows";
import { joinKey, type WorldData } from "@/domain/world/worldData";
import { getSetUnlockedWrites, isUnlocked } from "./unlocks";

type DeliveryData = Pick<WorldData, "deliveries" | "unlocks">;

/** A ticked phase counts as delivered in full. The result never exceeds the cost, which a world's multiplier can lower. */
export function getDeliveredAmount(data: DeliveryData, phaseId: string, cost: ItemAmount): number {
  if (isUnlocked(data.unlocks, phaseId)) return cost.amount;
  return Math.min(cost.amount, data.deliveries.get(joinKey(phaseId, cost.itemId))?.amount ?? 0);
}

/** What is left to deliver, or the whole cost when nothing is left, so that a plan is never empty. */
export function getCostsToPlan(data: DeliveryData, { id, costs }: Unlockable): readonly ItemAmount[] {
  const remainingCosts = costs
    .map((cost) => ({ itemId: cost.itemId, amount: cost.amount - getDeliveredAmount(data, id, cost) }))
    .filter(({ amount }) => amount > 0);
  return remainingCosts.length > 0 ? remainingCosts : costs;
}

/** Also ticks the phase when `delivery` completes it. */
export function getSetDeliveredWrites(data: DeliveryData, phase: Unlockable, delivery: ItemAmount): RowWrite[] {
  const row: DeliveryRow = { phaseId: phase.id, ...delivery, source: "manual" };
  const isComplete = phase.costs.every(
    (cost) =>
      (cost.itemId === delivery.itemId ? delivery.amount : getDeliveredAmount(data, phase.id, cost)) >= cost.amount,
  );
  return [
    delivery.amount > 0 ? putRow("deliveries", row) : deleteRow("deliveries", row),
    ...(isComplete ? getSetUnlockedWrites(data.unlocks, [phase], true) : []),
  ];
}
