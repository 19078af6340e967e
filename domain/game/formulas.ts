import { CLOCK_PCT_PER_SHARD, DEFAULT_CLOCK_PCT, PURITY_FACTORS, SOMERSLOOP_POWER_EXPONENT } from "./constants";
import type { GeneratorFuel, Machine, Purity, Recipe } from "./types";

/** Power shards that one machine needs to run at `clockPct`. */
export function getShardCount(clockPct: number): number {
  return Math.max(0, Math.ceil((clockPct - DEFAULT_CLOCK_PCT) / CLOCK_PCT_PER_SHARD));
}

/** The factor by which `somersloopCount` Somersloops multiply a machine's output. */
export function getSomersloopFactor(machine: Machine, somersloopCount: number): number {
  return machine.somersloopSlots === 0 ? 1 : 1 + somersloopCount / machine.somersloopSlots;
}

/** The factor by which clock speed and Somersloops multiply a machine's power. */
export function getPowerFactor(machine: Machine, clockPct: number, somersloopCount = 0): number {
  return (
    (clockPct / DEFAULT_CLOCK_PCT) ** machine.powerExponent *
    getSomersloopFactor(machine, somersloopCount) ** SOMERSLOOP_POWER_EXPONENT
  );
}

/** Power that one machine draws, or one generator produces, at `clockPct`. */
export function getClockedPowerMW(machine: Machine, clockPct: number): number {
  return machine.powerMW * getPowerFactor(machine, clockPct);
}

/** Average power of one machine that runs `recipe` at 100% clock. */
export function getRecipePowerMW(recipe: Recipe, machine: Machine): number {
  return recipe.variablePowerMW?.average ?? machine.powerMW;
}

export function getCraftsPerMin(recipe: Recipe): number {
  return 60 / recipe.durationSec;
}

/** Fuel that one generator burns at 100% clock. */
export function getFuelPerMin(fuel: GeneratorFuel): number {
  return 60 / fuel.burnSecPerItem;
}

/** Output of one extractor. An extractor without a `pointType` (the Water Extractor) ignores `purity`. */
export function getExtractorRatePerMin(extractor: Machine, purity: Purity, clockPct = DEFAULT_CLOCK_PCT): number {
  const purityFactor = extractor.pointType ? PURITY_FACTORS[purity] : 1;
  return ((extractor.ratePerMin ?? 0) * purityFactor * clockPct) / DEFAULT_CLOCK_PCT;
}
