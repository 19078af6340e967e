import { createAvailability } from "@/domain/game/availability";
import { loadBundledGame } from "@/domain/game/bundledData";
import { applyWorldSettings, DEFAULT_WORLD_SETTINGS } from "@/domain/game/worldSettings";
import { keepSelection, reselectRecipes } from "@/domain/planner/edits/selectionEdits";
import { EMPTY_PLAN_DEFINITION, type PlanDefinition } from "@/domain/planner/planDefinition";
import type { SolvedPlan } from "@/domain/planner/planResult";
import { solvePlan } from "@/domain/planner/solvePlan";
import { createWorldData } from "@/domain/world/worldData";
import { collectAdvice, createTrialRunner, isComplete, listTrials } from "./adviser";
import { listLockedAlternates } from "./alternates";
import { getMeanChanges, rankAdvice } from "./ranking";
import { listSubjects, type Subject } from "./subjects";

const defaultGame = loadBundledGame();

function createWorld(maxTier: number, alternateNames: string[] = [], game = defaultGame) {
  const unlockedIds = new Set(
    [...game.unlockables.values()]
      .filter(({ kind, tier, name }) => (kind === "alternate" ? alternateNames.includes(name) : (tier ?? 9) <= maxTier))
      .map(({ id }) => id),
  );
  const context = { game, availability: createAvailability(game, unlockedIds) };
  const alternates = listLockedAlternates(game, context.availability, unlockedIds);
  return { context, unlockedIds, alternates };
}

function createRateDefinition(itemId: string, ratePerMin: number, changes: Partial<PlanDefinition> = {}) {
  return { ...EMPTY_PLAN_DEFINITION, targets: [{ itemId, ratePerMin }], ...changes };
}

function getAdviceList(world: ReturnType<typeof createWorld>, names: string[], definitions: PlanDefinition[]) {
  const alternates = names.map((name) => world.alternates.find(({ unlockable }) => unlockable.name === name)!);
  const subjects = definitions.map((definition, index): Subject => ({
    kind: "plan",
    id: `${index}`,
    name: "",
    definition,
  }));
  const results = listTrials(alternates, subjects).map(createTrialRunner(world.context, world.unlockedIds));
  return collectAdvice(alternates, subjects.length, results);
}

function getEffects(world: ReturnType<typeof createWorld>, name: string, definition: PlanDefinition) {
  return getAdviceList(world, [name], [definition])[0]!.effects;
}

const PLATES = createRateDefinition("Desc_IronPlateReinforced_C", 10);
const STEEL = createRateDefinition("Desc_SteelIngot_C", 60);
const PLASTIC = createRateDefinition("Desc_Plastic_C", 60);

describe("a trial", () => {
  test.each([
    ["default settings", 1],
    ["doubled recipe costs", 2],
  ])("equals the change after unlocking and re-optimising a saved plan, with %s", (_, recipeCostMultiplier) => {
    const game = applyWorldSettings(defaultGame, { ...DEFAULT_WORLD_SETTINGS, recipeCostMultiplier });
    const world = createWorld(5, [], game);
    const before = solvePlan(world.context, PLATES) as SolvedPlan;
    const { context } = createWorld(5, ["Pure Iron Ingot"], game);
    const after = solvePlan(context, reselectRecipes(context, keepSelection(PLATES, before))) as SolvedPlan;

    expect(getEffects(world, "Pure Iron Ingot", PLATES)).toMatchObject([
      {
        changes: {
          resources: expect.closeTo(after.totals.rawSum - before.totals.rawSum) as number,
          power: expect.closeTo(after.totals.powerMW - before.totals.powerMW) as number,
          machines: after.totals.wholeMachineCount - before.totals.wholeMachineCount,
        },
      },
    ]);
  });

  test("finds that Solid Steel Ingot saves a third of the ore and coal", () => {
    expect(getEffects(createWorld(3), "Solid Steel Ingot", STEEL)).toMatchObject([
      { kind: "saving", changes: { resources: expect.closeTo(-40) as number }, gain: expect.closeTo(1 / 3) as number },
    ]);
  });

  test("finds a saving of machines at equal resources", () => {
    expect(getEffects(createWorld(2), "Cast Screws", PLATES)).toMatchObject([
      { changes: { machines: -2 }, relativeChanges: { resources: 0 } },
    ]);
  });

  test("finds no effect on a plan outside the recipe's chain", () => {
    expect(getEffects(createWorld(5), "Cast Screws", PLASTIC)).toEqual([]);
  });

  test("finds no effect when an unlocked alternate is already better", () => {
    expect(getEffects(createWorld(2, ["Stitched Iron Plate"]), "Cast Screws", PLATES)).toEqual([]);
  });

  test("finds no effect on a plan that uses standard recipes only", () => {
    expect(getEffects(createWorld(3), "Solid Steel Ingot", { ...STEEL, objective: "standardRecipes" })).toEqual([]);
  });

  test("reports more output for a maximised plan", () => {
    const limits = ["Desc_OreIron_C", "Desc_Coal_C"].map((itemId) => ({ itemId, ratePerMin: 120 }));

    const effects = getEffects(createWorld(3), "Solid Steel Ingot", {
      ...STEEL,
      maximization: { source: "inputs", limits },
    });

    expect(effects).toMatchObject([{ kind: "moreOutput", gain: expect.closeTo(0.5) as number }]);
  });

  test("reports a plan that only the alternate makes possible", () => {
    const miners = createRateDefinition("BP_ItemDescriptorPortableMiner_C", 1);

    expect(getEffects(createWorld(3), "Automated Miner", miners)).toMatchObject([{ kind: "enabled" }]);
  });

  test("misses no alternate that lowers the raw resources of a plan", () => {
    const world = createWorld(9, ["Heavy Oil Residue"]);
    const definition = createRateDefinition("Desc_ComputerSuper_C", 5);
    const getRawSum = (context: typeof world.context) => (solvePlan(context, definition) as SolvedPlan).totals.rawSum;
    const names = world.alternates.map(({ unlockable }) => unlockable.name);

    const expectedNames = names.filter(
      (name) => getRawSum(createWorld(9, ["Heavy Oil Residue", name]).context) < 0.999 * getRawSum(world.context),
    );
    const savingNames = getAdviceList(world, names, [definition])
      .filter((advice) => getMeanChanges(advice).resources < -0.001)
      .map(({ alternate }) => alternate.unlockable.name);

    expect(expectedNames.length).toBeGreaterThan(5);
    expect(savingNames).toEqual(expectedNames);
  });
});

describe("advice", () => {
  test("ranks resource savings above machine savings, and no effect last", () => {
    const adviceList = getAdviceList(
      createWorld(5),
      ["Fine Concrete", "Cast Screws", "Solid Steel Ingot"],
      [PLATES, STEEL],
    );

    expect(rankAdvice(adviceList).map(({ alternate }) => alternate.unlockable.name)).toEqual([
      "Solid Steel Ingot",
      "Cast Screws",
      "Fine Concrete",
    ]);
  });

  test("counts an unaffected plan as no change in the mean", () => {
    const [advice] = getAdviceList(createWorld(5), ["Solid Steel Ingot"], [STEEL, PLASTIC]);

    expect(getMeanChanges(advice!).resources).toBeCloseTo(-1 / 6);
  });

  test("is complete for an alternate once all of its trials have run", () => {
    const adviceList = collectAdvice(createWorld(1).alternates.slice(0, 2), 2, [null, null, null]);

    expect(adviceList.map(isComplete)).toEqual([true, false]);
  });
});

describe("listSubjects", () => {
  test("includes what remains of the next elevator phase", () => {
    const itemId = "Desc_SpaceElevatorPart_1_C";
    const data = createWorldData({
      deliveries: [{ phaseId: "GP_Project_Assembly_Phase_1", itemId, amount: 20, source: "manual" }],
    });

    expect(listSubjects(createWorld(2).context, data)).toMatchObject([
      { kind: "phase", definition: { mode: "batch", targets: [{ itemId, quantity: 30 }] } },
    ]);
  });

  test("leaves out a phase whose parts are all locked", () => {
    expect(listSubjects(createWorld(1).context, createWorldData())).toEqual([]);
  });

  test("drops the recipes that a saved plan keeps", () => {
    const { overrides, ...fields } = { ...STEEL, selectedRecipeIds: ["Recipe_IngotSteel_C"] };
    const data = createWorldData({ plans: [{ ...fields, id: "steel", name: "Steel", createdAt: "", updatedAt: "" }] });

    expect(listSubjects(createWorld(2).context, data)[0]).toMatchObject({
      name: "Steel",
      definition: { selectedRecipeIds: [] },
    });
  });
});
