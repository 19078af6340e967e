import { createAvailability } from "@/domain/game/availability";
import { loadBundledGame } from "@/domain/game/bundledData";
import { listItemSources, listItemUses } from "./itemLinks";

const game = loadBundledGame();
const availability = createAvailability(game, new Set());
const listSourceIds = (itemId: string) => listItemSources(game, availability, itemId).map(({ id }) => id);

describe("listItemSources", () => {
  test("starts with the standard recipe", () => {
    expect(listSourceIds("Desc_Plastic_C")[0]).toBe("Recipe_Plastic_C");
  });

  test("includes a recipe that has the item as a by-product", () => {
    expect(listSourceIds("Desc_HeavyOilResidue_C")).toContain("Recipe_Rubber_C");
  });

  test("lists extractors before recipes", () => {
    expect(listSourceIds("Desc_LiquidOil_C")).toEqual([
      "Build_OilPump_C",
      "Build_FrackingExtractor_C",
      "Recipe_UnpackageOil_C",
    ]);
  });

  test("has a source for every item that is not gathered by hand", () => {
    const items = [...game.items.values()].filter(({ isHandGathered }) => !isHandGathered);

    expect(items.filter(({ id }) => listSourceIds(id).length === 0)).toEqual([]);
  });
});

describe("listItemUses", () => {
  test("covers recipes, unlocks, buildings and equipment", () => {
    const kinds = listItemUses(game, availability, "Desc_Rotor_C").map(({ kind }) => kind);

    expect([...new Set(kinds)]).toEqual(["recipe", "unlockCost", "buildCost", "workshop"]);
  });

  test("includes a generator that needs the item as its supplement", () => {
    expect(listItemUses(game, availability, "Desc_Water_C").map(({ id }) => id)).toContain(
      "Build_GeneratorCoal_C Desc_Coal_C",
    );
  });
});
