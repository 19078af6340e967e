import { LITRES_PER_CUBIC_METRE, PURITY_FACTORS } from "@/domain/game/constants";
import type { GeneratorFuel, ItemAmount, Machine, MapPointType, PowerRange, Transport } from "@/domain/game/types";
import {
  type Docs,
  type DocsClass,
  getBoolean,
  getClass,
  getDisplayName,
  getEntries,
  getNumber,
  getText,
  listClasses,
  parseClassIds,
} from "./docsFile";
import { getDocsUnitsPerAmount, parseItemAmounts } from "./items";
import type { FindUnlockers } from "./schematics";
import { MACHINE_CORRECTIONS } from "./supplementalTables";

/** In display order. `listExtractors` relies on the order of the extractors. */
const MACHINE_CLASSES: { nativeClass: RegExp; kind: Machine["kind"]; pointType?: MapPointType }[] = [
  { nativeClass: /^FGBuildableManufacturer/, kind: "producer" },
  { nativeClass: /^FGBuildableResourceExtractor$/, kind: "extractor", pointType: "node" },
  { nativeClass: /^FGBuildableWaterPump$/, kind: "extractor" },
  { nativeClass: /^FGBuildableFrackingExtractor$/, kind: "extractor", pointType: "wellSatellite" },
  { nativeClass: /^FGBuildableFrackingActivator$/, kind: "pressurizer", pointType: "wellCore" },
  { nativeClass: /^FGBuildableGenerator(Fuel|Nuclear)$/, kind: "generator" },
  { nativeClass: /^FGBuildableGeneratorGeoThermal$/, kind: "generator", pointType: "geyser" },
];

/** Belt speed is in cm/s, and items are 120 cm apart. */
const BELT_ITEMS_PER_MIN_PER_SPEED = 60 / 120;

/** A building's recipe has the building's descriptor as its product: Desc_X_C for Build_X_C. */
function getBuildRecipe(docs: Docs, building: DocsClass): DocsClass {
  const descriptorId = building.id.replace(/^Build_/, "Desc_");
  const recipe = listClasses(docs, /^FGRecipe$/).find((candidate) =>
    parseClassIds(getText(candidate, "mProduct")).includes(descriptorId),
  );
  if (!recipe) throw new Error(`No recipe has the product "${descriptorId}"`);
  return recipe;
}

function convertConstruction(
  docs: Docs,
  building: DocsClass,
  findUnlockers: FindUnlockers,
): { buildCost: ItemAmount[]; unlockedBy: string[] } {
  const recipe = getBuildRecipe(docs, building);
  const unlockedBy = findUnlockers(recipe.id);
  if (!unlockedBy) throw new Error(`No visible schematic unlocks "${recipe.id}"`);
  return { buildCost: parseItemAmounts(docs, getText(recipe, "mIngredients")), unlockedBy };
}

function parseTier(building: DocsClass): number | undefined {
  const tier = /Mk\.(\d)$/.exec(getDisplayName(building))?.[1];
  return tier ? Number(tier) : undefined;
}

function listResourceIds(docs: Docs, extractor: DocsClass): string[] {
  if (getBoolean(extractor, "mOnlyAllowCertainResources"))
    return parseClassIds(getText(extractor, "mAllowedResources"));
  return listClasses(docs, /^FGResourceDescriptor$/)
    .filter((resource) => getText(extractor, "mAllowedResourceForms").includes(getText(resource, "mForm")))
    .map(({ id }) => id);
}

function convertExtraction(docs: Docs, extractor: DocsClass): Partial<Machine> {
  const resourceIds = listResourceIds(docs, extractor).sort();
  const unitsPerMin = (getNumber(extractor, "mItemsPerCycle") * 60) / getNumber(extractor, "mExtractCycleTime");
  const minerTier = parseTier(extractor);
  return { resourceIds, minerTier, ratePerMin: minerTier ? unitsPerMin : unitsPerMin / LITRES_PER_CUBIC_METRE };
}

/** A geyser's output oscillates between 50% and 150% of its average. */
function convertGeothermalPower(generator: DocsClass): Partial<Machine> {
  const powerMW = getNumber(generator, "mVariablePowerProductionFactor");
  const getRange = (purityFactor: number): PowerRange => {
    const average = powerMW * purityFactor;
    return { min: average * 0.5, max: average * 1.5, average };
  };
  const { impure, normal, pure } = PURITY_FACTORS;
  return { powerMW, powerByPurityMW: { impure: getRange(impure), normal: getRange(normal), pure: getRange(pure) } };
}

export function convertMachines(docs: Docs, findUnlockers: FindUnlockers): Machine[] {
  return MACHINE_CLASSES.flatMap(({ nativeClass, kind, pointType }) =>
    listClasses(docs, nativeClass)
      .map((building) => ({
        id: building.id,
        name: getDisplayName(building),
        kind,
        powerMW: getNumber(building, kind === "generator" ? "mPowerProduction" : "mPowerConsumption"),
        // Generator output is linear in clock speed; the exponent in the Docs file is unused.
        powerExponent: kind === "generator" ? 1 : getNumber(building, "mPowerConsumptionExponent"),
        canOverclock: getBoolean(building, "mCanChangePotential"),
        somersloopSlots: kind === "producer" ? getNumber(building, "mProductionShardSlotSize") : 0,
        pointType,
        ...(kind === "extractor" && convertExtraction(docs, building)),
        ...(kind === "pressurizer" && { resourceIds: listResourceIds(docs, building) }),
        ...(pointType === "geyser" && convertGeothermalPower(building)),
        ...convertConstruction(docs, building, findUnlockers),
        ...MACHINE_CORRECTIONS[building.id],
      }))
      .sort((a, b) => (kind === "generator" ? a.powerMW - b.powerMW : a.name.localeCompare(b.name, "en"))),
  );
}

export function convertGeneratorFuels(docs: Docs, machines: readonly Machine[]): GeneratorFuel[] {
  return machines.flatMap(({ id: generatorId, powerMW }) => {
    const generator = getClass(docs, generatorId);
    return getEntries(generator, "mFuel").map((fuel) => {
      const { mFuelClass: fuelItemId = "", mSupplementalResourceClass: supplementItemId, mByproduct } = fuel;
      const energyMJ = getNumber(getClass(docs, fuelItemId), "mEnergyValue") * getDocsUnitsPerAmount(docs, fuelItemId);
      const supplementLitresPerMin = powerMW * 60 * getNumber(generator, "mSupplementalToPowerRatio");
      return {
        generatorId,
        fuelItemId,
        burnSecPerItem: energyMJ / powerMW,
        ...(supplementItemId && {
          supplementItemId,
          supplementPerMin: supplementLitresPerMin / LITRES_PER_CUBIC_METRE,
        }),
        ...(mByproduct && { wasteItemId: mByproduct, wastePerFuelItem: Number(fuel.mByproductAmount) }),
      };
    });
  });
}

function convertTransports(
  docs: Docs,
  findUnlockers: FindUnlockers,
  buildings: DocsClass[],
  getCapacityPerMin: (building: DocsClass) => number,
): Transport[] {
  return buildings
    .map((building) => ({
      id: building.id,
      name: getDisplayName(building),
      tier: parseTier(building) ?? 1,
      capacityPerMin: getCapacityPerMin(building),
      unlockedBy: convertConstruction(docs, building, findUnlockers).unlockedBy,
    }))
    .sort((a, b) => a.tier - b.tier);
}

export function convertBelts(docs: Docs, findUnlockers: FindUnlockers): Transport[] {
  const belts = listClasses(docs, /^FGBuildableConveyorBelt$/);
  return convertTransports(
    docs,
    findUnlockers,
    belts,
    (belt) => getNumber(belt, "mSpeed") * BELT_ITEMS_PER_MIN_PER_SPEED,
  );
}

export function convertPipes(docs: Docs, findUnlockers: FindUnlockers): Transport[] {
  // The variants without a flow indicator differ in appearance only.
  const pipes = listClasses(docs, /^FGBuildablePipeline$/).filter(({ id }) => !id.includes("NoIndicator"));
  return convertTransports(docs, findUnlockers, pipes, (pipe) => getNumber(pipe, "mFlowLimit") * 60);
}
