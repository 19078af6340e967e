import { createAvailability } from "./availability";
import { loadBundledGame } from "./bundledData";
import { getRecipe } from "./lookups";

const PART_ASSEMBLY = "Schematic_2-1_C";
const OIL_PROCESSING = "Schematic_5-1_C";

const game = loadBundledGame();
const createWithUnlocks = (...unlockableIds: string[]) => createAvailability(game, new Set(unlockableIds));

describe("isRecipeUsable", () => {
  test.each(["Recipe_IronPlate_C", "Recipe_Wire_C"])("%s is usable without any unlock", (recipeId) => {
    expect(createWithUnlocks().isRecipeUsable(getRecipe(game, recipeId))).toBe(true);
  });

  test("needs the recipe's machine", () => {
    const recipe = getRecipe(game, "Recipe_IronPlateReinforced_C");

    expect([
      createWithUnlocks().isRecipeUsable(recipe),
      createWithUnlocks(PART_ASSEMBLY).isRecipeUsable(recipe),
    ]).toEqual([false, true]);
  });

  test.each(["Research_Caterium_4_1_C", "Schematic_7-5_C"])("accepts %s as one of several unlockers", (id) => {
    expect(createWithUnlocks(PART_ASSEMBLY, id).isRecipeUsable(getRecipe(game, "Recipe_AILimiter_C"))).toBe(true);
  });
});

describe("missing unlocks", () => {
  test("lists the options for the recipe and for its machine", () => {
    expect(createWithUnlocks().getMissingRecipeUnlocks(getRecipe(game, "Recipe_AILimiter_C"))).toEqual([
      ["Schematic_7-5_C", "Research_Caterium_4_1_C"],
      [PART_ASSEMBLY],
    ]);
  });

  test("lists a milestone once when it unlocks both recipe and machine", () => {
    expect(createWithUnlocks().getMissingRecipeUnlocks(getRecipe(game, "Recipe_Plastic_C"))).toEqual([
      [OIL_PROCESSING],
    ]);
  });

  test("names the first extractor of a resource", () => {
    expect(createWithUnlocks().getMissingResourceUnlocks("Desc_LiquidOil_C")).toEqual([[OIL_PROCESSING]]);
  });

  test("is empty for a resource with any unlocked extractor", () => {
    expect(createWithUnlocks("Schematic_8-2_C").getMissingResourceUnlocks("Desc_LiquidOil_C")).toEqual([]);
  });
});

describe("best equipment", () => {
  test("is Mk.1 without pipes in a new world", () => {
    expect(createWithUnlocks()).toMatchObject({ bestMiner: { minerTier: 1 }, bestBelt: { tier: 1 }, bestPipe: null });
  });

  test("is the highest unlocked tier even when a lower one is locked", () => {
    expect(createWithUnlocks("Schematic_8-4_C", "Schematic_6-1_C", "Schematic_6-5_C")).toMatchObject({
      bestMiner: { minerTier: 3 },
      bestBelt: { tier: 4 },
      bestPipe: { tier: 2 },
    });
  });
});
