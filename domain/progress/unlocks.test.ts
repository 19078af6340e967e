import { createWorldData } from "@/domain/world/worldData";
import { createDataAtTier, createUnlockRows, findUnlockable, game } from "@/test/progressFixtures";
import { countChangedUnlocks, countUnlocked, getSetUnlockedWrites, listUnlockables } from "./unlocks";

const logistics = findUnlockable("Logistics");

test("does not count an unticked row or an unknown id", () => {
  const { unlocks } = createWorldData({
    unlocks: [
      ...createUnlockRows("Coal Power"),
      { unlockableId: logistics.id, unlocked: false, source: "manual" },
      { unlockableId: "Schematic_Unknown_C", unlocked: true, source: "import" },
    ],
  });

  expect(countUnlocked(unlocks, listUnlockables(game, "milestone"))).toBe(1);
});

test("leaves an imported row unchanged when it is ticked again", () => {
  const { unlocks } = createWorldData({ unlocks: [{ unlockableId: logistics.id, unlocked: true, source: "import" }] });

  expect(getSetUnlockedWrites(unlocks, [logistics], true)).toEqual([]);
});

test("counts added and removed unlocks as changes", () => {
  const before = createDataAtTier(0, "Logistics").unlocks;
  const after = createDataAtTier(0, "Coal Power").unlocks;

  expect(countChangedUnlocks(before, after)).toBe(2);
});
