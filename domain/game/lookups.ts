import type { GameData, Item, Machine, Recipe, Unlockable } from "./types";

function getRecord<T>(table: ReadonlyMap<string, T>, id: string, idName: string): T {
  const record = table.get(id);
  if (record === undefined) throw new Error(`Unknown ${idName} "${id}"`);
  return record;
}

export function getItem(game: GameData, itemId: string): Item {
  return getRecord(game.items, itemId, "itemId");
}

export function getRecipe(game: GameData, recipeId: string): Recipe {
  return getRecord(game.recipes, recipeId, "recipeId");
}

export function getMachine(game: GameData, machineId: string): Machine {
  return getRecord(game.machines, machineId, "machineId");
}

export function getUnlockable(game: GameData, unlockableId: string): Unlockable {
  return getRecord(game.unlockables, unlockableId, "unlockableId");
}

export function getMiner(game: GameData, minerTier: number): Machine {
  const miner = [...game.machines.values()].find((machine) => machine.minerTier === minerTier);
  if (!miner) throw new Error(`Unknown minerTier ${minerTier}`);
  return miner;
}

/** The extractors of `resourceId`: miners by ascending tier, then the fluid extractors, the well extractor last. */
export function listExtractors(game: GameData, resourceId: string): readonly Machine[] {
  return game.extractorsByResourceId.get(resourceId) ?? [];
}

/** Every recipe that outputs `itemId`, as its main product or as a by-product. */
export function listRecipesByOutput(game: GameData, itemId: string): readonly Recipe[] {
  return game.recipesByOutputId.get(itemId) ?? [];
}

export function isFluid(item: Item): boolean {
  return item.form !== "solid";
}
