/** Facts that the Docs file lacks or gets wrong. docs/game-data.md lists their sources. */
import type { Item, Machine, ResearchTree, Unlockable } from "@/domain/game/types";

export const STARTING_SCHEMATIC_ID = "Schematic_StartingRecipes_C";
export const OVERCLOCKING_RESEARCH_ID = "Research_PowerSlugs_2_C";
export const AMPLIFICATION_RESEARCH_ID = "Research_Alien_ProductionBooster_C";

export const HAND_GATHERED_ITEM_IDS = new Set([
  "Desc_Berry_C",
  "Desc_Crystal_C",
  "Desc_Crystal_mk2_C",
  "Desc_Crystal_mk3_C",
  "Desc_HatcherParts_C",
  "Desc_HogParts_C",
  "Desc_Leaves_C",
  "Desc_Mycelia_C",
  "Desc_Nut_C",
  "Desc_Shroom_C",
  "Desc_SpitterParts_C",
  "Desc_StingerParts_C",
  "Desc_WAT1_C",
  "Desc_WAT2_C",
  "Desc_Wood_C",
]);

/** Research costs name the Hard Drive, but the Docs file has no class for it. */
export const HARD_DRIVE: Item = {
  id: "Desc_HardDrive_C",
  name: "Hard Drive",
  form: "solid",
  stackSize: null,
  sinkPoints: 0,
  isRaw: false,
  isHandGathered: true,
  isHandCrafted: false,
};

export const MACHINE_CORRECTIONS: Partial<Record<string, Partial<Machine>>> = {
  // The Docs file shows 0 because the Smelter does not override the engine's default of 1.
  Build_SmelterMk1_C: { somersloopSlots: 1 },
  // A well's clock is set on its pressurizer.
  Build_FrackingExtractor_C: { canOverclock: false },
};

/** Removed from the MAM, although their display names lack the "Discontinued" prefix. */
export const UNMARKED_DISCONTINUED_RESEARCH_IDS = new Set([
  "Research_Quartz_3_C",
  "Research_Sulfur_2_C",
  "Research_Sulfur_3_2_C",
]);

/** A research node belongs to the tree whose asset directory holds it, unless a tree lists it in `movedResearchIds`. */
export const RESEARCH_TREES: (ResearchTree & { assetDirectory: string; movedResearchIds?: string[] })[] = [
  { id: "BPD_ResearchTree_AlienOrganisms_C", name: "Alien Megafauna", assetDirectory: "AlienOrganisms_RS" },
  { id: "BPD_ResearchTree_AlienTech_C", name: "Alien Technology", assetDirectory: "AlienTech_RS" },
  { id: "BPD_ResearchTree_Caterium_C", name: "Caterium", assetDirectory: "Caterium_RS" },
  { id: "BPD_ResearchTree_Mycelia_C", name: "Mycelia", assetDirectory: "Mycelia_RS" },
  { id: "BPD_ResearchTree_Nutrients_C", name: "Nutrients", assetDirectory: "Nutrients_RS" },
  { id: "BPD_ResearchTree_PowerSlugs_C", name: "Power Slugs", assetDirectory: "PowerSlugs_RS" },
  {
    id: "BPD_ResearchTree_Quartz_C",
    name: "Quartz",
    assetDirectory: "Quartz_RS",
    movedResearchIds: ["Research_Caterium_3_1_C", "Research_Caterium_4_3_C"],
  },
  { id: "BPD_ResearchTree_Sulfur_C", name: "Sulfur", assetDirectory: "Sulfur_RS" },
];

/** Each cost is a pair of the number in `Desc_SpaceElevatorPart_<number>_C` and the amount. */
const PHASE_TABLE: { name: string; unlocksTiers: number[]; costs: [partNumber: number, amount: number][] }[] =
  // prettier-ignore
  [
    { name: "Distribution Platform", unlocksTiers: [3, 4], costs: [[1, 50]] },
    { name: "Construction Dock", unlocksTiers: [5, 6], costs: [[1, 1000], [2, 1000], [3, 100]] },
    { name: "Main Body", unlocksTiers: [7, 8], costs: [[2, 2500], [4, 500], [5, 100]] },
    { name: "Propulsion", unlocksTiers: [9], costs: [[7, 500], [6, 500], [9, 100], [8, 250]] },
    { name: "Assembly", unlocksTiers: [], costs: [[9, 1000], [10, 1000], [12, 256], [11, 200]] },
  ];

export const ELEVATOR_PHASES: Unlockable[] = PHASE_TABLE.map(({ name, unlocksTiers, costs }, index) => ({
  id: `GP_Project_Assembly_Phase_${index + 1}`,
  kind: "elevatorPhase",
  name,
  phase: index + 1,
  unlocksTiers,
  costs: costs.map(([partNumber, amount]) => ({ itemId: `Desc_SpaceElevatorPart_${partNumber}_C`, amount })),
  requires: [],
}));
