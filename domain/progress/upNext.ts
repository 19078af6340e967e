import type { Availability } from "@/domain/game/availability";
import type { GameData, Unlockable } from "@/domain/game/types";
import { getWorkingTier, listTiers } from "./tiers";
import { isUnlocked, listUnlockables, type UnlockRows } from "./unlocks";

function canProduceCosts(game: GameData, availability: Availability, { costs }: Unlockable): boolean {
  const recipes = [...game.recipes.values()];
  return costs.every(({ itemId }) =>
    recipes.some((recipe) => recipe.outputs[0].itemId === itemId && availability.isRecipeUsable(recipe)),
  );
}

/** The first phase that is not ticked. A ticked milestone proves that the phases before its tier were delivered. */
export function findNextPhase(game: GameData, unlocks: UnlockRows): Unlockable | null {
  const highestStartedTier =
    listUnlockables(game, "milestone").findLast(({ id }) => isUnlocked(unlocks, id))?.tier ?? 0;
  const isAhead = ({ id, unlocksTiers }: Unlockable): boolean =>
    !isUnlocked(unlocks, id) && (unlocksTiers?.[0] ?? Infinity) > highestStartedTier;
  return listUnlockables(game, "elevatorPhase").find(isAhead) ?? null;
}

/** The next elevator phase once its parts can be made, otherwise the next milestone; null when both are complete. */
export function findUpNext(game: GameData, availability: Availability, unlocks: UnlockRows): Unlockable | null {
  const phase = findNextPhase(game, unlocks);
  if (phase && canProduceCosts(game, availability, phase)) return phase;

  const firstClosedTier = phase?.unlocksTiers?.[0] ?? Infinity;
  const openMilestones = listUnlockables(game, "milestone").filter(
    ({ id, tier = 0 }) => tier < firstClosedTier && !isUnlocked(unlocks, id),
  );
  const workingTier = getWorkingTier(listTiers(game), unlocks)?.tier;
  return openMilestones.find(({ tier }) => tier === workingTier) ?? openMilestones[0] ?? phase;
}
