import { createWorldData, type WorldData } from "@/domain/world/worldData";
import { applyWrites, createDataAtTier, createUnlockRows, findUnlockable, game } from "@/test/progressFixtures";
import { getCompletedTier, getSetTierWrites, getWorkingTier, listTiers } from "./tiers";
import { countUnlocked, isUnlocked, listUnlockables } from "./unlocks";

const tiers = listTiers(game);

function setTier(data: WorldData, tier: number) {
  return applyWrites(data, getSetTierWrites(game, data.unlocks, tier));
}

function countPhases({ unlocks }: WorldData) {
  return countUnlocked(unlocks, listUnlockables(game, "elevatorPhase"));
}

describe("getSetTierWrites", () => {
  test("ticks every milestone up to and including the tier", () => {
    const { unlocks } = createDataAtTier(2);

    expect(tiers.map(({ milestones }) => countUnlocked(unlocks, milestones))).toEqual([6, 3, 5, 0, 0, 0, 0, 0, 0, 0]);
  });

  test.each([
    [2, 0],
    [3, 1],
    [6, 2],
    [9, 4],
  ])("at tier %i ticks the %i phases that open it", (tier, expectedCount) => {
    expect(countPhases(createDataAtTier(tier))).toBe(expectedCount);
  });

  test("unticks later milestones when the tier is lowered", () => {
    const { unlocks } = setTier(createDataAtTier(7), 3);

    expect(countUnlocked(unlocks, listUnlockables(game, "milestone"))).toBe(18);
  });

  test.each([
    [3, 1],
    [4, 2],
  ])("lowering to tier %i keeps the %i phases that can be delivered by then", (tier, expectedCount) => {
    expect(countPhases(setTier(createDataAtTier(9), tier))).toBe(expectedCount);
  });

  test("leaves research and alternates unchanged", () => {
    const names = ["Quickwire", "Wet Concrete"];

    const { unlocks } = setTier(createDataAtTier(5, ...names), 0);

    expect(names.filter((name) => isUnlocked(unlocks, findUnlockable(name).id))).toEqual(names);
  });
});

describe("getWorkingTier", () => {
  test.each([
    ["a fresh world", createWorldData(), 0],
    ["a complete tier 2", createDataAtTier(2), 3],
    ["a skipped tier", createWorldData({ unlocks: createUnlockRows("Oil Processing") }), 5],
    ["every milestone", createDataAtTier(9), undefined],
  ])("with %s", (_description, { unlocks }, expectedTier) => {
    expect(getWorkingTier(tiers, unlocks)?.tier).toBe(expectedTier);
  });
});

describe("getCompletedTier", () => {
  test.each([
    ["a fresh world", createWorldData(), null],
    ["a started tier 3", createDataAtTier(2, "Coal Power"), 2],
    ["every milestone", createDataAtTier(9), 9],
  ])("with %s", (_description, { unlocks }, expectedTier) => {
    expect(getCompletedTier(tiers, unlocks)).toBe(expectedTier);
  });
});
