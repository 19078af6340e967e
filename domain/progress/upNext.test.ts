import { createAvailability } from "@/domain/game/availability";
import { createWorldData } from "@/domain/world/worldData";
import { createDataAtTier, createUnlockRows, game } from "@/test/progressFixtures";
import { findNextPhase, findUpNext } from "./upNext";

test.each([
  ["the first HUB upgrade in a fresh world", createWorldData(), "HUB Upgrade 1"],
  ["a phase as soon as its parts can be made", createDataAtTier(1, "Part Assembly"), "Distribution Platform"],
  ["a milestone while a part of the phase is locked", createDataAtTier(2, "Coal Power"), "Vehicular Transport"],
  ["the last phase after the last milestone", createDataAtTier(9), "Assembly"],
  ["nothing once everything is ticked", createDataAtTier(9, "Assembly"), undefined],
])("findUpNext returns %s", (_description, { unlocks }, expectedName) => {
  const availability = createAvailability(game, new Set(unlocks.keys()));

  expect(findUpNext(game, availability, unlocks)?.name).toBe(expectedName);
});

test("findNextPhase skips the unticked phases before a ticked milestone", () => {
  const { unlocks } = createWorldData({ unlocks: createUnlockRows("Oil Processing") });

  expect(findNextPhase(game, unlocks)?.phase).toBe(3);
});
