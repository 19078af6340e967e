import { createDataAtTier, findUnlockable, game } from "@/test/progressFixtures";
import { filterAlternates } from "./alternates";

const alternates = ["Wet Concrete", "Quickwire Stator", "Pink Diamonds"].map(findUnlockable);

test.each([
  ["findable", createDataAtTier(4), ["Wet Concrete"]],
  ["findable", createDataAtTier(4, "Wet Concrete", "Caterium Ingots"), ["Quickwire Stator"]],
  ["unlocked", createDataAtTier(4, "Pink Diamonds"), ["Pink Diamonds"]],
] as const)("the filter %s keeps the matching alternates (%#)", (filter, { unlocks }, expectedNames) => {
  expect(filterAlternates(game, unlocks, alternates, filter).map(({ name }) => name)).toEqual(expectedNames);
});
