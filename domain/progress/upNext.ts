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

/** The next elevator phase once its parts can be made, otherwise the next milestone; null when both are complete. */
export function findUpNext(game: GameData, availability: Availability, unlocks: UnlockRows): Unlockable | null {
  const isPending = ({ id }: Unlockable): boolean => !isUnlocked(unlocks, id);
  const tiers = listTiers(game);
  // A ticked milestone proves that the phases before its tier were delivered, ticked or not.
  const highestStartedTier = tiers.findLast(({ milestones }) => !milestones.every(isPending))?.tier ?? 0;
  const phase = listUnlockables(game, "elevatorPhase").find(
    (candidate) => isPending(candidate) && (candidate.unlocksTiers?.[0] ?? Infinity) > highestStartedTier,
  );
  if (phase && canProduceCosts(game, availability, phase)) return phase;

  const workingTier = getWorkingTier(tiers, unlocks);
  const isWorkingTierOpen = workingTier && !phase?.unlocksTiers?.includes(workingTier.tier);
  const candidates = isWorkingTierOpen ? workingTier.milestones : tiers.flatMap(({ milestones }) => milestones);
  const milestone = candidates.find(
    (candidate) => isPending(candidate) && !phase?.unlocksTiers?.includes(candidate.tier ?? 0),
  );
  return milestone ?? phase ?? null;
}
