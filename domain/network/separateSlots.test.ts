import { separateSlots } from "./separateSlots";

function getSeparatedCentres(slots: { centre: number; size: number; weight: number }[]) {
  separateSlots(slots);
  return slots.map(({ centre }) => Math.round(centre));
}

test("slots that do not overlap stay in place", () => {
  expect(
    getSeparatedCentres([
      { centre: 50, size: 10, weight: 1 },
      { centre: 0, size: 10, weight: 1 },
    ]),
  ).toEqual([50, 0]);
});

test("overlapping slots of equal weight move apart equally", () => {
  expect(
    getSeparatedCentres([
      { centre: 0, size: 20, weight: 1 },
      { centre: 10, size: 20, weight: 1 },
    ]),
  ).toEqual([-5, 15]);
});

test("a light slot gives way to a heavy one", () => {
  expect(
    getSeparatedCentres([
      { centre: 100, size: 100, weight: 1000 },
      { centre: 110, size: 10, weight: 1 },
    ]),
  ).toEqual([100, 155]);
});
