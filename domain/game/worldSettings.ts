import { LITRES_PER_CUBIC_METRE, PACKAGER_ID } from "./constants";
import { createGameIndexes } from "./indexes";
import { getItem, isFluid } from "./lookups";
import type { GameData, ItemAmount, PowerRange, WorldSettings } from "./types";

export const DEFAULT_WORLD_SETTINGS: WorldSettings = {
  recipeCostMultiplier: 1,
  powerConsumptionMultiplier: 1,
  elevatorCostMultiplier: 1,
};

function mapValues<T>(table: ReadonlyMap<string, T>, transform: (record: T) => T): Map<string, T> {
  return new Map(Array.from(table, ([id, record]) => [id, transform(record)]));
}

/** The game counts whole items and whole litres, rounds half up, and never rounds an ingredient away. */
function scaleAmounts(game: GameData, amounts: readonly ItemAmount[], multiplier: number): ItemAmount[] {
  return amounts.map(({ itemId, amount }) => {
    const unitsPerAmount = isFluid(getItem(game, itemId)) ? LITRES_PER_CUBIC_METRE : 1;
    return { itemId, amount: Math.max(1, Math.round(amount * unitsPerAmount * multiplier)) / unitsPerAmount };
  });
}

function scalePowerRange({ min, max, average }: PowerRange, multiplier: number): PowerRange {
  return { min: min * multiplier, max: max * multiplier, average: average * multiplier };
}

function applyRecipeCost(game: GameData, multiplier: number): GameData {
  if (multiplier === 1) return game;
  const scaleCosts = (amounts: readonly ItemAmount[]): ItemAmount[] => scaleAmounts(game, amounts, multiplier);
  return {
    ...game,
    recipes: mapValues(game.recipes, (recipe) =>
      recipe.machineId === PACKAGER_ID ? recipe : { ...recipe, inputs: scaleCosts(recipe.inputs) },
    ),
    workshopRecipes: game.workshopRecipes.map((recipe) => ({ ...recipe, inputs: scaleCosts(recipe.inputs) })),
    machines: mapValues(game.machines, (machine) => ({ ...machine, buildCost: scaleCosts(machine.buildCost) })),
  };
}

function applyPowerConsumption(game: GameData, multiplier: number): GameData {
  if (multiplier === 1) return game;
  return {
    ...game,
    recipes: mapValues(game.recipes, (recipe) =>
      recipe.variablePowerMW
        ? { ...recipe, variablePowerMW: scalePowerRange(recipe.variablePowerMW, multiplier) }
        : recipe,
    ),
    machines: mapValues(game.machines, (machine) =>
      machine.kind === "generator" ? machine : { ...machine, powerMW: machine.powerMW * multiplier },
    ),
  };
}

function applyElevatorCost(game: GameData, multiplier: number): GameData {
  if (multiplier === 1) return game;
  return {
    ...game,
    unlockables: mapValues(game.unlockables, (unlockable) =>
      unlockable.kind === "elevatorPhase"
        ? { ...unlockable, costs: scaleAmounts(game, unlockable.costs, multiplier) }
        : unlockable,
    ),
  };
}

/** Applies a world's multipliers to the default tables. Returns `game` itself for the default settings. */
export function applyWorldSettings(game: GameData, settings: WorldSettings): GameData {
  const withRecipeCost = applyRecipeCost(game, settings.recipeCostMultiplier);
  const withPowerConsumption = applyPowerConsumption(withRecipeCost, settings.powerConsumptionMultiplier);
  const scaled = applyElevatorCost(withPowerConsumption, settings.elevatorCostMultiplier);
  if (scaled === game) return game;
  return { ...scaled, ...createGameIndexes([...scaled.recipes.values()], [...scaled.machines.values()]) };
}
