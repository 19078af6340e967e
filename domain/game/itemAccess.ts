import type { Availability } from "./availability";
import { getMachine } from "./lookups";
import { findMakeableItemIds } from "./makeableItems";
import type { GameData, Item, Machine } from "./types";

export interface ItemEntry {
  item: Item;
  /** The machine of the item's standard recipe, or the generator that leaves it as waste. */
  machine: Machine | undefined;
  isLocked: boolean;
}

/** The items whose whole chain is unlocked, from extraction or gathering on. */
export function findObtainableItemIds(game: GameData, availability: Availability): Set<string> {
  const sourceOutputs = [
    ...[...game.items.values()]
      .filter(({ id, isRaw, isHandGathered }) => isHandGathered || (isRaw && availability.isResourceAvailable(id)))
      .map(({ id }) => ({ itemId: id })),
    // The parts of equipment can be crafted by hand too, before their machines are unlocked.
    ...game.workshopRecipes.filter(availability.isUnlocked).map(({ output }) => output),
  ];
  return findMakeableItemIds([
    { inputs: [], outputs: sourceOutputs },
    ...[...game.recipes.values()].filter(availability.isRecipeUsable),
    ...game.generatorFuels.flatMap(({ generatorId, fuelItemId, wasteItemId }) =>
      wasteItemId && availability.isUnlocked(getMachine(game, generatorId))
        ? { inputs: [{ itemId: fuelItemId }], outputs: [{ itemId: wasteItemId }] }
        : [],
    ),
  ]);
}

function indexUsualMachineIds(game: GameData): Map<string, string> {
  const recipes = [...game.recipes.values()].reverse();
  // A later entry replaces an earlier one, so these run from the least to the most typical source.
  return new Map([
    ...game.generatorFuels.flatMap((fuel) => (fuel.wasteItemId ? [[fuel.wasteItemId, fuel.generatorId] as const] : [])),
    ...recipes.flatMap(({ outputs, machineId }) => outputs.map(({ itemId }) => [itemId, machineId] as const)),
    ...recipes
      .filter(({ name, outputs }) => name === game.items.get(outputs[0].itemId)?.name)
      .map(({ outputs, machineId }) => [outputs[0].itemId, machineId] as const),
  ]);
}

/** Equipment that the player can craft by hand and no unlocked machine can make yet. */
function findWorkshopOnlyItemIds(game: GameData, availability: Availability): Set<string> {
  const itemIds = new Set(game.workshopRecipes.filter(availability.isUnlocked).map(({ output }) => output.itemId));
  for (const recipe of game.recipes.values()) {
    const { itemId } = recipe.outputs[0];
    if (itemIds.has(itemId) && availability.isRecipeUsable(recipe)) itemIds.delete(itemId);
  }
  return itemIds;
}

function getRank({ item, machine, isLocked }: ItemEntry): number {
  if (isLocked) return 3;
  if (item.isRaw) return 1;
  return machine ? 0 : 2;
}

/** Every item by name, within these groups: machine-made, raw, obtained by hand, locked. */
export function listItemEntries(game: GameData, availability: Availability): ItemEntry[] {
  const obtainableIds = findObtainableItemIds(game, availability);
  const machineIdsByItemId = indexUsualMachineIds(game);
  for (const itemId of findWorkshopOnlyItemIds(game, availability)) machineIdsByItemId.delete(itemId);
  return Array.from(game.items.values(), (item) => {
    const machineId = machineIdsByItemId.get(item.id);
    return {
      item,
      machine: machineId ? getMachine(game, machineId) : undefined,
      isLocked: !obtainableIds.has(item.id),
    };
  }).sort((first, second) => getRank(first) - getRank(second));
}
