import { loadBundledGame } from "@/domain/game/bundledData";
import { describeBlockers } from "./failureWording";

test("targets that one locked item blocks share an entry", () => {
  const blockers = ["Desc_ComputerSuper_C", "Desc_MotorLightweight_C"].map((targetItemId) => ({
    targetItemId,
    itemId: "Desc_CoolingSystem_C",
    missingUnlocks: [],
  }));

  const entries = describeBlockers(loadBundledGame(), { batch: { slowestStepId: null, durationMin: 0, blockers } });

  expect(entries.map(({ title }) => title)).toEqual(["No unlocked recipe for Cooling System"]);
  expect(entries[0]?.message).toMatch(/^Supercomputer and Turbo Motor need it\./);
});
