import { setExtractor, setStepClock, setStepSomersloops } from "@/domain/planner/edits/stepEdits";
import {
  createPin,
  createRatePlan,
  createTierContext,
  everythingContext,
  getItemId,
  getItemStep,
  getMachineId,
  getRecipeId,
  getRecipeStep,
  getSolvedPlan,
  listRecipeNames,
  nameAmounts,
  standardContext,
} from "@/test/planFixtures";

const tier1 = createTierContext(1);
const ironPlates = createRatePlan({ "Iron Plate": 60 });

describe("machines and power", () => {
  test("constructors at 250% are 1.2 machines, 16.12 MW and 3 shards each", () => {
    const edited = setStepClock(ironPlates, getRecipeStep(getSolvedPlan(tier1, ironPlates), "Iron Plate"), 250);
    expect(getRecipeStep(getSolvedPlan(tier1, edited), "Iron Plate")).toMatchObject({
      machineCount: expect.closeTo(1.2) as number,
      powerMW: expect.closeTo(16.12) as number,
      shardsPerMachine: 3,
      totalShards: 6,
    });
  });

  test("a smelter with a Somersloop turns 30 ore into 60 ingots at 16 MW", () => {
    const definition = createRatePlan({ "Iron Ingot": 60 });
    const edited = setStepSomersloops(definition, getRecipeStep(getSolvedPlan(tier1, definition), "Iron Ingot"), 1);
    const smelter = getRecipeStep(getSolvedPlan(tier1, edited), "Iron Ingot");
    expect(smelter).toMatchObject({
      machineCount: 1,
      inputs: [{ amount: 30 }],
      outputs: [{ amount: 60 }],
      powerMW: 16,
    });
  });

  test("8 Ballistic Warp Drives with 4 Somersloops a machine use 16", () => {
    const overrides = [{ ...createPin("Ballistic Warp Drive", "Ballistic Warp Drive"), somersloops: 4 }];
    const plan = getSolvedPlan(standardContext, createRatePlan({ "Ballistic Warp Drive": 8 }, { overrides }));
    expect(plan.totals.somersloops).toBe(16);
  });

  test("Somersloops do not change the selected recipes", () => {
    const definition = createRatePlan({ Screws: 100 });
    const overrides = [{ ...createPin("Screws", "Screws"), isPinned: false, somersloops: 1 }];
    const context = createTierContext(4, "Steel Screws", "Solid Steel Ingot");
    expect(listRecipeNames(getSolvedPlan(context, { ...definition, overrides }))).toEqual(
      listRecipeNames(getSolvedPlan(context, definition)),
    );
  });

  test("4.2 rods by Uranium Fuel Unit need 7 machines, not 8", () => {
    const overrides = [createPin("Uranium Fuel Rod", "Uranium Fuel Unit")];
    const plan = getSolvedPlan(everythingContext, createRatePlan({ "Uranium Fuel Rod": 4.2 }, { overrides }));
    expect(getRecipeStep(plan, "Uranium Fuel Unit")).toMatchObject({ wholeMachineCount: 7, evenClockPct: null });
  });

  test("2.67 machines even out as 3 at 88.8889%", () => {
    const step = getRecipeStep(getSolvedPlan(tier1, createRatePlan({ "Iron Rod": 40 })), "Iron Rod");
    expect(step.wholeMachineCount).toBe(3);
    expect(step.evenClockPct).toBeCloseTo(88.8889, 4);
  });

  test("a recipe with a power range counts its average and reports its peak", () => {
    const step = getRecipeStep(
      getSolvedPlan(standardContext, createRatePlan({ "Nuclear Pasta": 0.5 })),
      "Nuclear Pasta",
    );
    expect(step).toMatchObject({ powerMW: 1000, peakPowerMW: 1500 });
  });
});

describe("extraction", () => {
  test("the best unlocked miner is the default", () => {
    const step = getItemStep(getSolvedPlan(createTierContext(4), ironPlates), "extraction", "Iron Ore");
    expect(step).toMatchObject({ machineId: getMachineId("Miner Mk.2"), purity: "normal", machineCount: 0.75 });
  });

  test("a pure node halves the miners", () => {
    const miners = getItemStep(getSolvedPlan(tier1, ironPlates), "extraction", "Iron Ore");
    const plan = getSolvedPlan(tier1, setExtractor(ironPlates, miners, { purity: "pure" }));
    expect(getItemStep(plan, "extraction", "Iron Ore").machineCount).toBe(0.75);
  });

  test("nitrogen takes a 150 MW pressurizer for 7 satellites", () => {
    const step = getItemStep(
      getSolvedPlan(standardContext, createRatePlan({ "Nitrogen Gas": 420 })),
      "extraction",
      "Nitrogen Gas",
    );
    expect(step).toMatchObject({
      machineCount: 7,
      powerMW: expect.closeTo(150) as number,
      pressurizer: { wholeMachineCount: 1 },
    });
  });
});

describe("flows", () => {
  test("a surplus fluid stalls its step", () => {
    const plan = getSolvedPlan(standardContext, createRatePlan({ Plastic: 20 }));
    expect(nameAmounts(plan.totals.surplus)).toEqual({ "Heavy Oil Residue": 10 });
    expect(getRecipeStep(plan, "Plastic").isStalledBySurplus).toBe(true);
  });

  test("a surplus solid does not stall its step", () => {
    expect(getRecipeStep(getSolvedPlan(standardContext, createRatePlan({ Fuel: 40 })), "Fuel").isStalledBySurplus).toBe(
      false,
    );
  });

  test("recycled water is shown apart from fresh water", () => {
    const step = getRecipeStep(
      getSolvedPlan(standardContext, createRatePlan({ "Aluminum Ingot": 240 })),
      "Alumina Solution",
    );
    const water = step.inputs.find(({ itemId }) => itemId === getItemId("Water"))!;
    expect(water.amount).toBeCloseTo(360);
    expect(water.recycledAmount).toBeCloseTo(120);
  });

  test("the edge that returns a by-product is the only loop edge", () => {
    const { edges } = getSolvedPlan(standardContext, createRatePlan({ "Aluminum Ingot": 240 }));
    expect(edges.filter(({ isLoopBack }) => isLoopBack)).toMatchObject([
      {
        itemId: getItemId("Water"),
        fromStepId: getRecipeId("Aluminum Scrap"),
        toStepId: getRecipeId("Alumina Solution"),
      },
    ]);
  });

  test("a canister loop is primed with empty canisters", () => {
    const plan = getSolvedPlan(
      createTierContext(6, "Diluted Packaged Fuel", "Heavy Oil Residue"),
      createRatePlan({ Fuel: 80 }),
    );
    const primedSteps = plan.steps.filter((step) => step.kind === "recipe" && step.primingItemIds.length > 0);
    expect(primedSteps).toMatchObject([
      { id: getRecipeId("Packaged Water"), primingItemIds: [getItemId("Empty Canister")] },
    ]);
  });

  test("a loop that a fresh input starts needs no priming", () => {
    const { steps } = getSolvedPlan(standardContext, createRatePlan({ "Encased Uranium Cell": 25 }));
    expect(steps.flatMap((step) => (step.kind === "recipe" ? step.primingItemIds : []))).toEqual([]);
  });

  test("an edge above the best unlocked belt also gives what can be built now", () => {
    const [oreEdge] = getSolvedPlan(tier1, ironPlates).edges;
    expect(oreEdge?.transport).toEqual({
      kind: "belt",
      tier: 2,
      lineCount: 1,
      isUnlocked: false,
      buildable: { tier: 1, lineCount: 2 },
    });
  });

  test("a flow above the largest pipe takes several lines", () => {
    const [waterEdge] = getSolvedPlan(standardContext, createRatePlan({ Water: 1500 })).edges;
    expect(waterEdge?.transport).toMatchObject({ kind: "pipe", tier: 2, lineCount: 3, isUnlocked: true });
  });
});
