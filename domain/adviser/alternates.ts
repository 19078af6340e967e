import type { Availability } from "@/domain/game/availability";
import { getItem, getMachine } from "@/domain/game/lookups";
import type { GameData, Recipe, Unlockable, UnlockRequirements } from "@/domain/game/types";

/** A hard drive result that the player has not unlocked. */
export interface Alternate {
  unlockable: Unlockable;
  /** The recipe that it is named after comes first. Empty for a result that adds inventory slots. */
  recipes: readonly Recipe[];
  productName: string;
  /** What the MAM needs before it offers this result. */
  missingPrerequisites: UnlockRequirements;
  /** What the player needs in order to build its machine. */
  missingMachineUnlocks: UnlockRequirements;
}

/** The results that the MAM can offer now come first. */
export function listLockedAlternates(
  game: GameData,
  availability: Availability,
  unlockedIds: ReadonlySet<string>,
): Alternate[] {
  const recipes = [...game.recipes.values()];
  return [...game.unlockables.values()]
    .filter(({ id, kind }) => kind === "alternate" && !unlockedIds.has(id))
    .map((unlockable) => {
      const ownRecipes = recipes
        .filter(({ unlockedBy }) => unlockedBy.includes(unlockable.id))
        .sort((first, second) => Number(second.name === unlockable.name) - Number(first.name === unlockable.name));
      const [mainRecipe] = ownRecipes;
      return {
        unlockable,
        recipes: ownRecipes,
        productName: mainRecipe ? getItem(game, mainRecipe.outputs[0].itemId).name : "",
        missingPrerequisites: unlockable.requires.filter((unlockedBy) => !availability.isUnlocked({ unlockedBy })),
        missingMachineUnlocks: mainRecipe ? availability.getMissingUnlocks(getMachine(game, mainRecipe.machineId)) : [],
      };
    })
    .sort(
      (first, second) => Math.sign(first.missingPrerequisites.length) - Math.sign(second.missingPrerequisites.length),
    );
}
