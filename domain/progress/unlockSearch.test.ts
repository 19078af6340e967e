import { game } from "@/test/progressFixtures";
import { listUnlockables } from "./unlocks";
import { listSearchTerms, searchUnlockables } from "./unlockSearch";

test.each([
  ["milestone", "coal pow", "Coal Power"],
  ["milestone", "foundry", "Basic Steel Production"],
  ["alternate", "concrete", "Wet Concrete"],
  ["alternate", "heavy modular frame", "Heavy Encased Frame"],
  ["elevatorPhase", "automated wiring", "Construction Dock"],
] as const)("a %s search for %j finds %s once", (kind, query, expectedName) => {
  const results = searchUnlockables(query, listSearchTerms(game, listUnlockables(game, kind)));

  expect(results.filter(({ name }) => name === expectedName)).toHaveLength(1);
});
