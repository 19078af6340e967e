import { createAvailability } from "./availability";
import { loadBundledGame } from "./bundledData";
import { listItemEntries } from "./itemAccess";

const game = loadBundledGame();
const listEntries = (...unlockableIds: string[]) =>
  listItemEntries(game, createAvailability(game, new Set(unlockableIds)));
const findEntry = (name: string, ...unlockableIds: string[]) =>
  listEntries(...unlockableIds).find(({ item }) => item.name === name)!;

test("an item with an unlocked recipe is locked while an ingredient is", () => {
  expect(findEntry("Motor", "Schematic_2-1_C", "Schematic_4-1_C").isLocked).toBe(true);
});

test("an item is unlocked once its whole chain is", () => {
  expect(findEntry("Motor", "Schematic_2-1_C", "Schematic_3-4_C", "Schematic_4-1_C").isLocked).toBe(false);
});

test("a resource is locked until it has an extractor", () => {
  expect(findEntry("Crude Oil").isLocked).toBe(true);
});

test("locked items come last", () => {
  const lockStates = listEntries().map(({ isLocked }) => isLocked);

  expect(lockStates.lastIndexOf(false) + 1).toBe(lockStates.indexOf(true));
});

test.each([
  ["Iron Ingot", "Smelter"],
  ["Uranium Waste", "Nuclear Power Plant"],
])("the usual machine of %s is the %s", (itemName, machineName) => {
  expect(findEntry(itemName).machine?.name).toBe(machineName);
});

test("equipment has no machine while only the workshop can make it", () => {
  expect(findEntry("Portable Miner")).toMatchObject({ machine: undefined, isLocked: false });
});
