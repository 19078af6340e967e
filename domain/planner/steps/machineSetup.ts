import { DEFAULT_CLOCK_PCT } from "@/domain/game/constants";
import {
  getClockedPowerMW,
  getCraftsPerMin,
  getExtractorRatePerMin,
  getFuelPerMin,
  getPowerFactor,
  getRecipePowerMW,
} from "@/domain/game/formulas";
import { getMachine } from "@/domain/game/lookups";
import type { GameData, GeneratorFuel, Machine, Recipe } from "@/domain/game/types";
import { getPoweredMachine } from "@/domain/planner/extractors";
import type { ExtractorSetting } from "@/domain/planner/planDefinition";

/** One machine of a step, with its clock and Somersloops applied. */
export interface MachineSetup {
  machine: Machine;
  clockPct: number;
  somersloops: number;
  craftsPerMin: number;
  powerMW: number;
  peakPowerMW: number;
  generatedMW: number;
}

export function createRecipeSetup(game: GameData, recipe: Recipe, clockPct: number, somersloops: number): MachineSetup {
  const machine = getMachine(game, recipe.machineId);
  const powerFactor = getPowerFactor(machine, clockPct, somersloops);
  return {
    machine,
    clockPct,
    somersloops,
    craftsPerMin: (getCraftsPerMin(recipe) * clockPct) / DEFAULT_CLOCK_PCT,
    powerMW: getRecipePowerMW(recipe, machine) * powerFactor,
    peakPowerMW: (recipe.variablePowerMW?.max ?? machine.powerMW) * powerFactor,
    generatedMW: 0,
  };
}

export function createGeneratorSetup(game: GameData, fuel: GeneratorFuel, clockPct: number): MachineSetup {
  const machine = getMachine(game, fuel.generatorId);
  return {
    machine,
    clockPct,
    somersloops: 0,
    craftsPerMin: (getFuelPerMin(fuel) * clockPct) / DEFAULT_CLOCK_PCT,
    powerMW: 0,
    peakPowerMW: 0,
    generatedMW: getClockedPowerMW(machine, clockPct),
  };
}

export function createExtractorSetup(game: GameData, { machineId, purity, clockPct }: ExtractorSetting): MachineSetup {
  const machine = getMachine(game, machineId);
  const powered = getPoweredMachine(game, machine);
  const powerMW = getClockedPowerMW(powered.machine, clockPct) * powered.share;
  return {
    machine,
    clockPct,
    somersloops: 0,
    craftsPerMin: getExtractorRatePerMin(machine, purity, clockPct),
    powerMW,
    peakPowerMW: powerMW,
    generatedMW: 0,
  };
}
