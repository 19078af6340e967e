import { createAvailability } from "@/domain/game/availability";
import { loadBundledGame } from "@/domain/game/bundledData";
import { keepSelection } from "@/domain/planner/edits/selectionEdits";
import type { PlanContext } from "@/domain/planner/planContext";
import { EMPTY_PLAN_DEFINITION, type PlanDefinition } from "@/domain/planner/planDefinition";
import { solvePlan } from "@/domain/planner/solvePlan";
import type { RowLists } from "@/domain/world/worldData";

export interface SamplePlan extends Partial<Omit<PlanDefinition, "overrides">> {
  id: string;
  name: string;
}

export const MID_GAME_PLANS: readonly SamplePlan[] = [
  { id: "plate-works", name: "Plate works", targets: [{ itemId: "Desc_IronPlateReinforced_C", ratePerMin: 10 }] },
  {
    id: "coal-lake",
    name: "Coal lake",
    mode: "power",
    power: {
      generatorId: "Build_GeneratorCoal_C",
      fuelItemId: "Desc_Coal_C",
      basis: "generatorCount",
      amount: 8,
      clockPct: 100,
    },
  },
  {
    id: "smart-plating",
    name: "Smart Plating run",
    mode: "batch",
    targets: [{ itemId: "Desc_SpaceElevatorPart_1_C", quantity: 50 }],
  },
  {
    id: "oil-coast",
    name: "Oil coast",
    targets: ["Desc_Plastic_C", "Desc_Rubber_C", "Desc_LiquidFuel_C"].map((itemId) => ({ itemId, ratePerMin: 60 })),
  },
];

export const LATE_GAME_PLANS: readonly SamplePlan[] = [
  {
    id: "project-assembly",
    name: "Project Assembly",
    targets: [
      { itemId: "Desc_SpaceElevatorPart_9_C", ratePerMin: 5 },
      { itemId: "Desc_SpaceElevatorPart_10_C", ratePerMin: 5 },
      { itemId: "Desc_SpaceElevatorPart_12_C", ratePerMin: 1.28 },
      { itemId: "Desc_SpaceElevatorPart_11_C", ratePerMin: 1 },
    ],
  },
  {
    id: "plutonium-plant",
    name: "Plutonium plant",
    mode: "power",
    power: {
      generatorId: "Build_GeneratorNuclear_C",
      fuelItemId: "Desc_PlutoniumFuelRod_C",
      basis: "generatorCount",
      amount: 4,
      clockPct: 100,
    },
  },
  { id: "aluminum", name: "Red Forest aluminum", targets: [{ itemId: "Desc_AluminumIngot_C", ratePerMin: 240 }] },
  {
    id: "turbo-motors",
    name: "Turbo motor megafactory on the northern edge of Dune Desert",
    targets: [{ itemId: "Desc_MotorLightweight_C", ratePerMin: 100_000 }],
  },
  ...MID_GAME_PLANS,
];

/** One plan with 20 targets, then the late-game plans, then single-target plans up to 500 in all. */
export function listLargeWorldPlans(): SamplePlan[] {
  const parts = [...loadBundledGame().items.values()].filter(
    (item) => !item.isRaw && !item.isHandGathered && !item.isHandCrafted,
  );
  const targets = parts.filter((_, index) => index % 6 === 0).map(({ id }) => ({ itemId: id, ratePerMin: 10 }));
  const partPlans = [10, 20, 30, 60].flatMap((ratePerMin) =>
    parts.map(({ id, name }) => ({
      id: `${id}-${ratePerMin}`,
      name: `${name} ${ratePerMin}`,
      targets: [{ itemId: id, ratePerMin }],
    })),
  );
  return [
    { id: "everything", name: "Everything factory", targets: targets.slice(0, 20) },
    ...LATE_GAME_PLANS,
    ...partPlans,
  ].slice(0, 500);
}

const MS_PER_MINUTE = 60_000;

/** The saved form of `definition`, with the recipes and extractors that the solver selects in `context`. */
function createSavedDefinition(definition: PlanDefinition, context: PlanContext): PlanDefinition {
  return keepSelection(definition, solvePlan(context, definition));
}

export function createSamplePlans(
  samplePlans: readonly SamplePlan[],
  unlockedIds: ReadonlySet<string>,
): Pick<RowLists, "plans"> {
  const game = loadBundledGame();
  const context = { game, availability: createAvailability(game, unlockedIds) };
  return {
    plans: samplePlans.map(({ id, name, ...fields }, index) => {
      const { overrides, ...definition } = createSavedDefinition({ ...EMPTY_PLAN_DEFINITION, ...fields }, context);
      const updatedAt = new Date(Date.now() - (2 + 1500 * index) * MS_PER_MINUTE).toISOString();
      return { ...definition, id, name, createdAt: updatedAt, updatedAt };
    }),
  };
}
