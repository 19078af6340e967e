import { getMachine, getMiner, listExtractors } from "./lookups";
import type { GameData, Gated, Machine, Recipe, Transport, UnlockRequirements } from "./types";

/** What the player can build. Starting content and tier 0 are always available. */
export interface Availability {
  isUnlocked: (gated: Gated) => boolean;
  /** True if both the recipe and its machine are unlocked. */
  isRecipeUsable: (recipe: Recipe) => boolean;
  /** True if an extractor for the resource is unlocked. */
  isResourceAvailable: (resourceId: string) => boolean;
  /** The `getMissing…` functions return an empty list if nothing is missing. */
  getMissingUnlocks: (gated: Gated) => UnlockRequirements;
  getMissingRecipeUnlocks: (recipe: Recipe) => UnlockRequirements;
  getMissingResourceUnlocks: (resourceId: string) => UnlockRequirements;
  bestMiner: Machine;
  bestBelt: Transport;
  /** Null until pipes are unlocked. */
  bestPipe: Transport | null;
}

/** Drops an entry that is satisfied whenever the other is, such as one milestone for both recipe and machine. */
function mergeRequirements(first: readonly string[], second: readonly string[]): UnlockRequirements {
  if (first.every((id) => second.includes(id))) return [first];
  if (second.every((id) => first.includes(id))) return [second];
  return [first, second];
}

export function createAvailability(game: GameData, unlockedIds: ReadonlySet<string>): Availability {
  const isUnlocked = ({ unlockedBy }: Gated): boolean =>
    unlockedBy.length === 0 || unlockedBy.some((id) => unlockedIds.has(id) || game.unlockables.get(id)?.tier === 0);
  const getMissingUnlocks = (gated: Gated): UnlockRequirements => (isUnlocked(gated) ? [] : [gated.unlockedBy]);
  const isResourceAvailable = (resourceId: string): boolean => listExtractors(game, resourceId).some(isUnlocked);

  const bestBelt = game.belts.findLast(isUnlocked);
  if (!bestBelt) throw new Error("game.belts has no belt that is unlocked at tier 0");

  return {
    isUnlocked,
    isResourceAvailable,
    getMissingUnlocks,
    isRecipeUsable: (recipe) => isUnlocked(recipe) && isUnlocked(getMachine(game, recipe.machineId)),
    getMissingRecipeUnlocks: (recipe) => {
      const machine = getMachine(game, recipe.machineId);
      if (isUnlocked(machine)) return getMissingUnlocks(recipe);
      if (isUnlocked(recipe)) return getMissingUnlocks(machine);
      return mergeRequirements(recipe.unlockedBy, machine.unlockedBy);
    },
    getMissingResourceUnlocks: (resourceId) =>
      isResourceAvailable(resourceId) ? [] : listExtractors(game, resourceId).slice(0, 1).flatMap(getMissingUnlocks),
    bestMiner:
      [...game.machines.values()].findLast((machine) => machine.minerTier !== undefined && isUnlocked(machine)) ??
      getMiner(game, 1),
    bestBelt,
    bestPipe: game.pipes.findLast(isUnlocked) ?? null,
  };
}
