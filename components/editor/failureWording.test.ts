import { game, getItemId } from "@/test/planFixtures";
import { describeBlockers } from "./failureWording";

const CONTROL_SYSTEMS = "Schematic_7-5_C";
const NUCLEAR_POWER = "Schematic_8-1_C";

function describeBatch(...blockers: [targetName: string, itemName: string, unlockableId: string][]) {
  return describeBlockers(game, {
    batch: {
      slowestStepId: null,
      durationMin: 0,
      blockers: blockers.map(([targetName, itemName, unlockableId]) => ({
        targetItemId: getItemId(targetName),
        itemId: getItemId(itemName),
        missingUnlocks: [[unlockableId]],
      })),
    },
  });
}

test("targets that one locked item blocks share an entry", () => {
  const entries = describeBatch(
    ["Supercomputer", "Cooling System", CONTROL_SYSTEMS],
    ["Turbo Motor", "Cooling System", CONTROL_SYSTEMS],
  );

  expect(entries.map(({ title }) => title)).toEqual(["No unlocked recipe for Cooling System"]);
  expect(entries[0]?.message).toMatch(/leaves out Supercomputer and Turbo Motor\.$/);
});

test("locked items are grouped by the unlock that they wait for", () => {
  const entries = describeBatch(
    ["Turbo Motor", "Cooling System", CONTROL_SYSTEMS],
    ["Uranium Fuel Rod", "Uranium Fuel Rod", NUCLEAR_POWER],
    ["Battery", "Battery", CONTROL_SYSTEMS],
  );

  expect(entries.map(({ title }) => title)).toEqual([
    "No unlocked recipe for Cooling System and Battery",
    "No unlocked recipe for Uranium Fuel Rod",
  ]);
});
