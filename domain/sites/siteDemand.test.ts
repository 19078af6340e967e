import { EMPTY_PLAN_DEFINITION, type PlanDefinition } from "@/domain/planner/planDefinition";
import type { SolvedPlan } from "@/domain/planner/planResult";
import { solvePlan } from "@/domain/planner/solvePlan";
import { createContextAtTier, IRON_ORE_ID } from "@/test/mapFixtures";
import { getSiteDemand } from "./siteDemand";

const plates = { targets: [{ itemId: "Desc_IronPlate_C", ratePerMin: 60, quantity: 100 }] };

function getDemand(fields: Partial<PlanDefinition>) {
  return getSiteDemand(solvePlan(createContextAtTier(3), { ...EMPTY_PLAN_DEFINITION, ...fields }) as SolvedPlan);
}

test("a Rate plan needs its raw rates", () => {
  expect(getDemand(plates).resources).toEqual([{ resourceId: IRON_ORE_ID, ratePerMin: 90, clockPct: 100 }]);
});

test("a batch of 100 plates needs its 150 ore over the 5 minutes that it runs", () => {
  expect(getDemand({ ...plates, mode: "batch" }).resources).toMatchObject([{ ratePerMin: 30 }]);
});

test("a batch of ore needs the rate of one extractor", () => {
  const demand = getDemand({ mode: "batch", targets: [{ itemId: IRON_ORE_ID, quantity: 600 }] });
  expect(demand.resources).toMatchObject([{ ratePerMin: 60 }]);
});

test("a supplied resource needs no node", () => {
  expect(getDemand({ ...plates, suppliedInputs: [{ itemId: IRON_ORE_ID, limit: null }] }).resources).toEqual([]);
});

test("water is reported apart from the nodes", () => {
  const demand = getDemand({ targets: [{ itemId: "Desc_Water_C", ratePerMin: 180 }] });
  expect(demand).toEqual({ resources: [], waterPerMin: 180 });
});

test("an overclocked extraction step sets the clock of the site", () => {
  const extractor = { itemId: IRON_ORE_ID, machineId: "Build_MinerMk1_C", purity: "normal", clockPct: 200 } as const;
  expect(getDemand({ ...plates, extractors: [extractor] }).resources).toMatchObject([{ clockPct: 200 }]);
});
