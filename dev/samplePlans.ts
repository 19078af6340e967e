import { EMPTY_PLAN_DEFINITION, type PlanDefinition } from "@/domain/planner/planDefinition";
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

const MS_PER_MINUTE = 60_000;

export function createSamplePlans(
  samplePlans: readonly SamplePlan[],
  _unlockedIds: ReadonlySet<string>,
): Pick<RowLists, "plans"> {
  return {
    plans: samplePlans.map((samplePlan, index) => {
      const { overrides, ...emptyPlan } = EMPTY_PLAN_DEFINITION;
      const updatedAt = new Date(Date.now() - (2 + 700 * index ** 2) * MS_PER_MINUTE).toISOString();
      return { ...emptyPlan, ...samplePlan, createdAt: updatedAt, updatedAt };
    }),
  };
}
