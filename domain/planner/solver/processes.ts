import {
  getCraftsPerMin,
  getExtractorRatePerMin,
  getFuelPerMin,
  getRecipePowerMW,
  getSomersloopFactor,
} from "@/domain/game/formulas";
import { getMachine } from "@/domain/game/lookups";
import type { GameData, GeneratorFuel, ItemAmount, Recipe } from "@/domain/game/types";
import { getAmount, scaleAmounts } from "@/domain/planner/amounts";
import { getPoweredMachine } from "@/domain/planner/extractors";
import type { ExtractorSetting } from "@/domain/planner/planDefinition";
import type { SourceStep } from "@/domain/planner/planResult";

interface ProcessBase {
  /** The id of the step that runs the process. */
  id: string;
  /** The main product. */
  itemId: string;
  /** Amounts per craft. One craft burns one fuel item, or brings in one unit of a resource. */
  inputs: readonly ItemAmount[];
  outputs: readonly ItemAmount[];
  /** Power drawn by one craft a minute, at 100% clock and without Somersloops. */
  powerMW: number;
  /** The most crafts that the plan may use. */
  limit: number;
}

/** One way to obtain an item: a column of the linear program, and later a step. */
export type Process = ProcessBase &
  (
    | { kind: "recipe"; recipe: Recipe }
    | { kind: "generator" | "fuelBurning"; fuel: GeneratorFuel }
    | { kind: "extraction" }
    | { kind: SourceStep["kind"] }
  );

/** A process and its crafts: per minute in Rate and Power mode, and in total in Batch mode. */
export interface ProcessRun {
  process: Process;
  craftCount: number;
}

/** The id of a step that has no recipe. A generator or fuel-burning step is named after its fuel. */
export function getStepId(kind: Exclude<Process["kind"], "recipe">, itemId: string): string {
  return `${kind}:${itemId}`;
}

export function createRecipeProcess(game: GameData, recipe: Recipe, somersloopCount: number): Process {
  const machine = getMachine(game, recipe.machineId);
  const factor = getSomersloopFactor(machine, somersloopCount);
  return {
    kind: "recipe",
    id: recipe.id,
    itemId: recipe.outputs[0].itemId,
    recipe,
    inputs: recipe.inputs,
    outputs: factor === 1 ? recipe.outputs : scaleAmounts(recipe.outputs, factor),
    powerMW: getRecipePowerMW(recipe, machine) / getCraftsPerMin(recipe),
    limit: Infinity,
  };
}

export function createFuelProcess(kind: "generator" | "fuelBurning", fuel: GeneratorFuel): Process {
  const { fuelItemId, supplementItemId, supplementPerMin = 0, wasteItemId, wastePerFuelItem = 0 } = fuel;
  const inputs = [{ itemId: fuelItemId, amount: 1 }];
  if (supplementItemId) inputs.push({ itemId: supplementItemId, amount: supplementPerMin / getFuelPerMin(fuel) });
  return {
    kind,
    id: getStepId(kind, fuelItemId),
    itemId: kind === "fuelBurning" && wasteItemId ? wasteItemId : fuelItemId,
    fuel,
    inputs,
    outputs: wasteItemId ? [{ itemId: wasteItemId, amount: wastePerFuelItem }] : [],
    powerMW: 0,
    limit: Infinity,
  };
}

export function createSourceProcess(
  kind: "extraction" | SourceStep["kind"],
  itemId: string,
  limit = Infinity,
): Process {
  return { kind, id: getStepId(kind, itemId), itemId, inputs: [], outputs: [{ itemId, amount: 1 }], powerMW: 0, limit };
}

export function createExtractionProcess(game: GameData, setting: ExtractorSetting, limit: number): Process {
  const extractor = getMachine(game, setting.machineId);
  const { machine, share } = getPoweredMachine(game, extractor);
  return {
    ...createSourceProcess("extraction", setting.itemId, limit),
    powerMW: (machine.powerMW * share) / getExtractorRatePerMin(extractor, setting.purity),
  };
}

/** True if the process brings an item into the plan, as opposed to converting items. */
export function isSource({ kind }: { kind: Process["kind"] }): boolean {
  return kind !== "recipe" && kind !== "fuelBurning" && kind !== "generator";
}

/** What one craft outputs of an item, less what it consumes of it. */
export function getNetOutput({ inputs, outputs }: Process, itemId: string): number {
  return getAmount(outputs, itemId) - getAmount(inputs, itemId);
}
