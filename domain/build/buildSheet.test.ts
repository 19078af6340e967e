import { getMachine } from "@/domain/game/lookups";
import type { StepOverride } from "@/domain/planner/planDefinition";
import {
  createPin,
  createRatePlan,
  createTierContext,
  game,
  getSolvedPlan,
  nameAmounts,
  standardContext,
} from "@/test/planFixtures";
import { listBuildCost, listBuildEntries } from "./buildSheet";

function listPlateEntries(ratePerMin: number, override: Partial<StepOverride> = {}) {
  const overrides = [{ ...createPin("Iron Plate", "Iron Plate"), ...override }];
  return listBuildEntries(
    getSolvedPlan(createTierContext(1), createRatePlan({ "Iron Plate": ratePerMin }, { overrides })),
  );
}

test("entries run from ore to product", () => {
  expect(listPlateEntries(60).map(({ step }) => step.itemId)).toEqual([
    "Desc_OreIron_C",
    "Desc_IronIngot_C",
    "Desc_IronPlate_C",
  ]);
});

test("whole machines get the clock that gives the exact rate", () => {
  const { machines, clockPct } = listPlateEntries(50).at(-1)!.setup!;
  expect(machines.wholeMachineCount * 20 * (clockPct / 100)).toBeCloseTo(50, 9);
});

test("shards are counted at the evened-out clock", () => {
  // 1.2 constructors at 250% become 2 at 150%, which need one shard each.
  expect(nameAmounts(listBuildCost(game, listPlateEntries(60, { clockPct: 250 })))).toMatchObject({ "Power Shard": 2 });
});

test("Somersloops are counted over whole machines", () => {
  expect(nameAmounts(listBuildCost(game, listPlateEntries(60, { somersloops: 1 })))).toMatchObject({ Somersloop: 2 });
});

test("the cost sums the parts of every whole machine", () => {
  const parts = listBuildCost(game, listPlateEntries(60));
  // 2 Miner Mk.1, 3 Smelters and 3 Constructors.
  expect(nameAmounts(parts)).toEqual({
    "Portable Miner": 2,
    "Iron Plate": 20,
    Concrete: 20,
    "Iron Rod": 15,
    Wire: 24,
    "Reinforced Iron Plate": 6,
    Cable: 24,
  });
});

test("the cost of a resource well includes its pressurizer", () => {
  const entries = listBuildEntries(getSolvedPlan(standardContext, createRatePlan({ "Nitrogen Gas": 60 })));
  const pressurizerParts = getMachine(game, entries[0]!.setup!.pressurizers!.machineId).buildCost;
  const partIds = listBuildCost(game, entries).map(({ itemId }) => itemId);
  expect(partIds).toEqual(expect.arrayContaining(pressurizerParts.map(({ itemId }) => itemId)));
});
