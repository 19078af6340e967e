import type { ItemAmount } from "@/domain/game/types";
import { createWorldData } from "@/domain/world/worldData";
import { applyWrites, findUnlockable } from "@/test/progressFixtures";
import { getCostsToPlan, getDeliveredAmount, getSetDeliveredWrites } from "./deliveries";
import { isUnlocked } from "./unlocks";

const phase = findUnlockable("Construction Dock");
const [plating, framework, wiring] = phase.costs as [ItemAmount, ItemAmount, ItemAmount];

function deliverParts(...deliveries: ItemAmount[]) {
  return deliveries.reduce(
    (data, delivery) => applyWrites(data, getSetDeliveredWrites(data, phase, delivery)),
    createWorldData(),
  );
}

test("plans what remains and omits a part that is delivered in full", () => {
  const data = deliverParts({ ...plating, amount: 400 }, framework);

  expect(getCostsToPlan(data, phase)).toEqual([{ ...plating, amount: 600 }, wiring]);
});

test("plans the whole cost of a delivered phase", () => {
  expect(getCostsToPlan(deliverParts(...phase.costs), phase)).toEqual(phase.costs);
});

test("ticks the phase with the last part, and not before", () => {
  expect(isUnlocked(deliverParts(plating, framework).unlocks, phase.id)).toBe(false);
  expect(isUnlocked(deliverParts(plating, framework, wiring).unlocks, phase.id)).toBe(true);
});

test("stores no row for a delivery of zero", () => {
  expect(deliverParts({ ...plating, amount: 5 }, { ...plating, amount: 0 }).deliveries.size).toBe(0);
});

test("limits the delivered amount to a cost that was lowered later", () => {
  const data = deliverParts({ ...plating, amount: 900 });

  expect(getDeliveredAmount(data, phase.id, { ...plating, amount: 250 })).toBe(250);
});
