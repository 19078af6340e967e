import { DEFAULT_CLOCK_PCT } from "@/domain/game/constants";
import { getClockedPowerMW } from "@/domain/game/formulas";
import { getMachine } from "@/domain/game/lookups";
import type { GameData, GeneratorFuel, Machine, UnlockRequirements } from "@/domain/game/types";

import { roundUp } from "./amounts";
import type { PlanContext } from "./planContext";
import { EMPTY_PLAN_DEFINITION, type PowerTarget } from "./planDefinition";
import { clampToRules, GENERATOR_COUNT_RULES, TARGET_MW_RULES } from "./planLimits";
import type { PowerDetails } from "./planResult";
import { findBlocker } from "./solver/blockers";
import { createChain, isFeasible } from "./solver/chain";
import { createRequest } from "./solver/request";

export interface FuelChoice {
  fuel: GeneratorFuel;
  /** True if the generator is locked, or the fuel cannot be made yet. */
  isLocked: boolean;
  missingUnlocks: UnlockRequirements;
}

export interface GeneratorChoice {
  generator: Machine;
  isLocked: boolean;
  missingUnlocks: UnlockRequirements;
}

const DEFAULT_GENERATOR_COUNT = 4;
/** For each generator, the earliest that is unlocked is the default. */
const PREFERRED_FUEL_IDS: readonly string[] = [
  "Desc_Biofuel_C",
  "Desc_GenericBiomass_C",
  "Desc_Coal_C",
  "Desc_LiquidFuel_C",
  "Desc_NuclearFuelRod_C",
];

/** The generators that burn fuel, weakest first. */
export function listGeneratorChoices({ game, availability }: PlanContext): GeneratorChoice[] {
  return [...new Set(game.generatorFuels.map(({ generatorId }) => getMachine(game, generatorId)))]
    .sort((first, second) => first.powerMW - second.powerMW)
    .map((generator) => {
      const missingUnlocks = availability.getMissingUnlocks(generator);
      return { generator, isLocked: missingUnlocks.length > 0, missingUnlocks };
    });
}

function createFuelChoice(context: PlanContext, fuel: GeneratorFuel): FuelChoice {
  const missingUnlocks = context.availability.getMissingUnlocks(getMachine(context.game, fuel.generatorId));
  if (missingUnlocks.length > 0) return { fuel, isLocked: true, missingUnlocks };
  const chain = createChain(createRequest(context, EMPTY_PLAN_DEFINITION, [{ itemId: fuel.fuelItemId, amount: 1 }]));
  if (isFeasible(chain)) return { fuel, isLocked: false, missingUnlocks: [] };
  return { fuel, isLocked: true, missingUnlocks: findBlocker(chain, fuel.fuelItemId).missingUnlocks };
}

export function listFuelChoices(context: PlanContext, generatorId: string): FuelChoice[] {
  return context.game.generatorFuels
    .filter((fuel) => fuel.generatorId === generatorId)
    .map((fuel) => createFuelChoice(context, fuel));
}

/** The generator's usual fuel if it is unlocked, otherwise its first unlocked one. */
function findDefaultFuel(context: PlanContext, generatorId: string): GeneratorFuel | undefined {
  const fuels = context.game.generatorFuels.filter((fuel) => fuel.generatorId === generatorId);
  const preferredFuels = PREFERRED_FUEL_IDS.flatMap((itemId) =>
    fuels.filter(({ fuelItemId }) => fuelItemId === itemId),
  );
  return [...preferredFuels, ...fuels].find((fuel) => !createFuelChoice(context, fuel).isLocked);
}

/** A few of the strongest generators that the player can fuel. */
export function createDefaultPowerTarget(context: PlanContext): PowerTarget | null {
  for (const { generator } of listGeneratorChoices(context).toReversed()) {
    const fuel = findDefaultFuel(context, generator.id);
    if (!fuel) continue;
    const { generatorId, fuelItemId } = fuel;
    return {
      generatorId,
      fuelItemId,
      basis: "generatorCount",
      amount: DEFAULT_GENERATOR_COUNT,
      clockPct: DEFAULT_CLOCK_PCT,
    };
  }
  return null;
}

/** Switches between a count and a target in MW at the same size. Between gross and net, the figure stays. */
export function convertPowerBasis(
  game: GameData,
  power: PowerTarget,
  basis: PowerTarget["basis"],
  details: PowerDetails | null,
): PowerTarget {
  if ((basis === "generatorCount") === (power.basis === "generatorCount")) return { ...power, basis };
  const generatorMW = getClockedPowerMW(getMachine(game, power.generatorId), power.clockPct);
  if (basis === "generatorCount") {
    const count = roundUp(details?.generatorCount ?? power.amount / generatorMW);
    return { ...power, basis, amount: clampToRules(count, GENERATOR_COUNT_RULES) };
  }
  return { ...power, basis, amount: clampToRules(Math.round(power.amount * generatorMW), TARGET_MW_RULES) };
}
