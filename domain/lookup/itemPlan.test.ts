import { createAvailability } from "@/domain/game/availability";
import { loadBundledGame } from "@/domain/game/bundledData";
import { listItemEntries } from "@/domain/game/itemAccess";
import { findItemBlocker } from "./itemPlan";

const game = loadBundledGame();
const createContext = (unlockedIds: string[]) => ({
  game,
  availability: createAvailability(game, new Set(unlockedIds)),
});

test("names the ingredient that blocks an unlocked recipe", () => {
  const context = createContext(["Schematic_2-1_C", "Schematic_4-1_C"]);

  expect(findItemBlocker(context, "Desc_Stator_C")).toMatchObject({
    itemId: "Desc_SteelPipe_C",
    missingUnlocks: [["Schematic_3-4_C"]],
  });
});

test.each([0, 3, 6, 9])(
  "at tier %i, exactly the items that search shows as locked name a missing unlock",
  (maxTier) => {
    const milestones = [...game.unlockables.values()].filter(({ tier }) => (tier ?? Infinity) <= maxTier);
    const context = createContext(milestones.map(({ id }) => id));

    const mismatches = listItemEntries(game, context.availability).filter(
      ({ item, isLocked }) => isLocked !== Boolean(findItemBlocker(context, item.id)?.missingUnlocks.length),
    );

    expect(mismatches.map(({ item }) => item.name)).toEqual([]);
  },
);
