import type { Availability } from "@/domain/game/availability";
import { listExtractors, listRecipesByOutput } from "@/domain/game/lookups";
import type {
  GameData,
  GeneratorFuel,
  ItemAmount,
  Machine,
  Recipe,
  Unlockable,
  WorkshopRecipe,
} from "@/domain/game/types";
import { hasItem } from "@/domain/planner/amounts";

/** One way in which an item is made or used. */
export type ItemLink = { id: string } & (
  | { kind: "recipe"; recipe: Recipe }
  | { kind: "workshop"; recipe: WorkshopRecipe }
  | { kind: "extraction"; extractor: Machine; resourceId: string }
  | { kind: "generator"; fuel: GeneratorFuel }
  | { kind: "buildCost"; machine: Machine; cost: ItemAmount }
  | { kind: "unlockCost"; unlockable: Unlockable; cost: ItemAmount }
);

function linkRecipes(recipes: readonly Recipe[], getRank: (recipe: Recipe) => number): ItemLink[] {
  return [...recipes]
    .sort((first, second) => getRank(first) - getRank(second))
    .map((recipe) => ({ kind: "recipe", id: recipe.id, recipe }));
}

function linkWorkshopRecipes(recipes: readonly WorkshopRecipe[]): ItemLink[] {
  return recipes.map((recipe) => ({ kind: "workshop", id: recipe.id, recipe }));
}

function linkFuels(fuels: readonly GeneratorFuel[]): ItemLink[] {
  return fuels.map((fuel) => ({ kind: "generator", id: `${fuel.generatorId} ${fuel.fuelItemId}`, fuel }));
}

/** Extractors first, then the standard recipe, other usable recipes and locked ones. */
export function listItemSources(game: GameData, availability: Availability, itemId: string): ItemLink[] {
  const itemName = game.items.get(itemId)?.name;
  const getRank = (recipe: Recipe): number => {
    if (recipe.name === itemName) return 0;
    return (availability.isRecipeUsable(recipe) ? 1 : 3) + Number(recipe.outputs[0].itemId !== itemId);
  };
  return [
    ...listExtractors(game, itemId).map((extractor): ItemLink => ({
      kind: "extraction",
      id: extractor.id,
      extractor,
      resourceId: itemId,
    })),
    ...linkWorkshopRecipes(game.workshopRecipes.filter(({ output }) => output.itemId === itemId)),
    ...linkFuels(game.generatorFuels.filter(({ wasteItemId }) => wasteItemId === itemId)),
    ...linkRecipes(listRecipesByOutput(game, itemId), getRank),
  ];
}

/** Grouped by kind; usable recipes come before locked ones. */
export function listItemUses(game: GameData, availability: Availability, itemId: string): ItemLink[] {
  const findCost = (costs: readonly ItemAmount[]): ItemAmount | undefined =>
    costs.find((cost) => cost.itemId === itemId);
  return [
    ...linkRecipes(
      [...game.recipes.values()].filter(({ inputs }) => hasItem(inputs, itemId)),
      (recipe) => (availability.isRecipeUsable(recipe) ? 0 : 2) + Number(recipe.isAlternate),
    ),
    ...linkFuels(game.generatorFuels.filter((fuel) => fuel.fuelItemId === itemId || fuel.supplementItemId === itemId)),
    ...[...game.unlockables.values()].flatMap((unlockable): ItemLink[] => {
      const cost = findCost(unlockable.costs);
      return cost ? [{ kind: "unlockCost", id: unlockable.id, unlockable, cost }] : [];
    }),
    ...[...game.machines.values()].flatMap((machine): ItemLink[] => {
      const cost = findCost(machine.buildCost);
      return cost ? [{ kind: "buildCost", id: machine.id, machine, cost }] : [];
    }),
    ...linkWorkshopRecipes(game.workshopRecipes.filter(({ inputs }) => hasItem(inputs, itemId))),
  ];
}
