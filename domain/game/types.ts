/** Fluids are in m³, power in MW, and rates per minute at 100% clock. Ids are the game's class names. */
export interface ItemAmount {
  itemId: string;
  amount: number;
}

export type ItemForm = "solid" | "liquid" | "gas";
export type Purity = "impure" | "normal" | "pure";

export interface Item {
  id: string;
  name: string;
  form: ItemForm;
  stackSize: number | null;
  sinkPoints: number;
  isRaw: boolean;
  isHandGathered: boolean;
  isHandCrafted: boolean;
}

export interface Gated {
  /** Unlockable ids, of which any one suffices. Empty for starting content. */
  unlockedBy: readonly string[];
}

export interface PowerRange {
  min: number;
  max: number;
  average: number;
}

export interface Recipe extends Gated {
  id: string;
  name: string;
  machineId: string;
  durationSec: number;
  inputs: readonly ItemAmount[];
  /** The first output is the main product; a second one is the by-product. */
  outputs: readonly [ItemAmount, ...ItemAmount[]];
  isAlternate: boolean;
  /** Replaces the machine's `powerMW`. */
  variablePowerMW?: PowerRange;
}

/** Crafted by hand at the Equipment Workshop, and therefore never part of a plan. */
export interface WorkshopRecipe extends Gated {
  id: string;
  name: string;
  inputs: readonly ItemAmount[];
  output: ItemAmount;
  /** Bought in the AWESOME Shop, which the app does not track; `unlockedBy` is then empty. */
  isShopPurchase: boolean;
}

export interface Machine extends Gated {
  id: string;
  name: string;
  kind: "producer" | "extractor" | "pressurizer" | "generator";
  /** Power drawn, or produced when `kind` is "generator". */
  powerMW: number;
  powerExponent: number;
  canOverclock: boolean;
  somersloopSlots: number;
  buildCost: readonly ItemAmount[];
  /** Extractor output on a normal node, miner tier included. */
  ratePerMin?: number;
  resourceIds?: readonly string[];
  minerTier?: number;
  /** The map point type that the machine is built on. */
  pointType?: MapPointType;
  powerByPurityMW?: Readonly<Record<Purity, PowerRange>>;
}

export interface GeneratorFuel {
  generatorId: string;
  fuelItemId: string;
  burnSecPerItem: number;
  supplementItemId?: string;
  supplementPerMin?: number;
  wasteItemId?: string;
  wastePerFuelItem?: number;
}

/** A belt or a pipe. */
export interface Transport extends Gated {
  id: string;
  name: string;
  tier: number;
  capacityPerMin: number;
}

/** Unlockable ids. Every entry is required; within an entry, any one id suffices. */
export type UnlockRequirements = readonly (readonly string[])[];

export interface Unlockable {
  id: string;
  kind: "milestone" | "research" | "alternate" | "elevatorPhase";
  name: string;
  costs: readonly ItemAmount[];
  /** Milestones only; the HUB upgrades are tier 0. */
  tier?: number;
  /** Research only. */
  treeId?: string;
  /** Elevator phases only. */
  phase?: number;
  unlocksTiers?: readonly number[];
  requires: UnlockRequirements;
  inventorySlots?: number;
  /** Everything that it adds to the build menu, machines included. */
  buildingNames?: readonly string[];
}

export interface ResearchTree {
  id: string;
  name: string;
}

/** Derived from `recipes` and `machines`, and read through the functions in lookups.ts. */
export interface GameIndexes {
  recipesByOutputId: ReadonlyMap<string, readonly Recipe[]>;
  extractorsByResourceId: ReadonlyMap<string, readonly Machine[]>;
}

/** The read-only game tables of one world, with its multipliers applied. Maps iterate in display order. */
export interface GameData extends GameIndexes {
  version: string;
  items: ReadonlyMap<string, Item>;
  recipes: ReadonlyMap<string, Recipe>;
  workshopRecipes: readonly WorkshopRecipe[];
  machines: ReadonlyMap<string, Machine>;
  generatorFuels: readonly GeneratorFuel[];
  belts: readonly Transport[];
  pipes: readonly Transport[];
  unlockables: ReadonlyMap<string, Unlockable>;
  researchTrees: readonly ResearchTree[];
  features: { overclocking: Gated; somersloopAmplification: Gated };
  /** Total rate of each resource over the default map with the best extractors at 100% clock. */
  mapSupplyPerMin: ReadonlyMap<string, number>;
}

/** The schema of assets/game/game.json. */
export interface GameTables extends Omit<
  GameData,
  "items" | "recipes" | "machines" | "unlockables" | "mapSupplyPerMin" | keyof GameIndexes
> {
  items: readonly Item[];
  recipes: readonly Recipe[];
  machines: readonly Machine[];
  unlockables: readonly Unlockable[];
  mapSupplyPerMin: readonly ItemAmount[];
}

export interface WorldSettings {
  recipeCostMultiplier: number;
  powerConsumptionMultiplier: number;
  elevatorCostMultiplier: number;
}

export type CollectibleType = "slug" | "somersloop" | "sphere" | "crashSite";
export type MapPointType = "node" | "wellCore" | "wellSatellite" | "geyser" | CollectibleType;
export type SlugColour = "blue" | "yellow" | "purple";
export type Hazard = "cave" | "nobelisk" | "radiation" | "gas" | "creatures";

/** Metres; +x is east, +y is south and +z is up. */
export interface Position {
  x: number;
  y: number;
  z: number;
}

export interface MapPoint extends Position {
  id: string;
  type: MapPointType;
  resourceId?: string;
  purity?: Purity;
  slugColour?: SlugColour;
  /** The core of a well satellite. */
  wellId?: string;
  /** The id in saves before game version 1.2. */
  legacyId?: string;
  requirement?: ItemAmount | { powerMW: number };
  hazards?: readonly Hazard[];
}

/** A null field keeps the default of the map. */
export interface NodeOverride {
  pointId: string;
  resourceId: string | null;
  purity: Purity | null;
}

/** The map points of one world, with its node overrides applied. */
export interface MapData {
  points: readonly MapPoint[];
  pointsById: ReadonlyMap<string, MapPoint>;
  satellitesByWellId: ReadonlyMap<string, readonly MapPoint[]>;
}
