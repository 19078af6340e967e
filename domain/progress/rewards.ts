import memoizeOne from "memoize-one";
import type { GameData, Gated, Recipe } from "@/domain/game/types";

interface Rewards {
  /** Machines, belts and pipes first, then recipes, equipment and other buildings. */
  names: string[];
  recipes: Recipe[];
}

const NO_REWARDS: Rewards = { names: [], recipes: [] };

const indexRewards = memoizeOne((game: GameData): Map<string, Rewards> => {
  const rewardsById = new Map<string, Rewards>();
  function addReward({ name, unlockedBy }: Gated & { name: string }, recipe?: Recipe): void {
    for (const unlockableId of unlockedBy) {
      const rewards = rewardsById.get(unlockableId) ?? { names: [], recipes: [] };
      if (!rewards.names.includes(name)) rewards.names.push(name);
      if (recipe) rewards.recipes.push(recipe);
      rewardsById.set(unlockableId, rewards);
    }
  }
  for (const building of [...game.machines.values(), ...game.belts, ...game.pipes]) addReward(building);
  for (const recipe of game.recipes.values()) addReward(recipe, recipe);
  for (const workshopRecipe of game.workshopRecipes) addReward(workshopRecipe);
  for (const { id, buildingNames = [] } of game.unlockables.values()) {
    for (const name of buildingNames) addReward({ name, unlockedBy: [id] });
  }
  return rewardsById;
});

export function getRewards(game: GameData, unlockableId: string): Rewards {
  return indexRewards(game).get(unlockableId) ?? NO_REWARDS;
}
