import * as z from "zod";
import gameTables from "@/assets/game/game.json";
import { createAvailability } from "./availability";
import { loadBundledGame, loadBundledMap } from "./bundledData";
import { findObtainableItemIds } from "./itemAccess";
import type { MapPoint } from "./types";

const game = loadBundledGame();
const map = loadBundledMap();

const itemId = z.enum([...game.items.keys()]);
const machineId = z.enum([...game.machines.keys()]);
const unlockableId = z.enum([...game.unlockables.keys()]);
const positive = z.number().positive();
const amount = z.strictObject({ itemId, amount: positive });
const powerRange = z.strictObject({ min: z.number(), max: positive, average: positive });
const purity = z.enum(["impure", "normal", "pure"]);
const named = { id: z.string().min(1), name: z.string().min(1) };
const gated = { unlockedBy: z.array(unlockableId) };
const transport = z.strictObject({ ...named, ...gated, tier: z.int().positive(), capacityPerMin: positive });

const rowSchemas = {
  items: z.strictObject({
    ...named,
    form: z.enum(["solid", "liquid", "gas"]),
    stackSize: z.int().positive().nullable(),
    sinkPoints: z.int().nonnegative(),
    isRaw: z.boolean(),
    isHandGathered: z.boolean(),
    isHandCrafted: z.boolean(),
  }),
  recipes: z.strictObject({
    ...named,
    ...gated,
    machineId,
    durationSec: positive,
    inputs: z.array(amount).max(4),
    outputs: z.array(amount).min(1).max(2),
    isAlternate: z.boolean(),
    variablePowerMW: powerRange.optional(),
  }),
  workshopRecipes: z.strictObject({
    ...named,
    ...gated,
    inputs: z.array(amount).min(1),
    output: amount,
    isShopPurchase: z.boolean(),
  }),
  machines: z.strictObject({
    ...named,
    ...gated,
    kind: z.enum(["producer", "extractor", "pressurizer", "generator"]),
    powerMW: z.number().nonnegative(),
    powerExponent: positive,
    canOverclock: z.boolean(),
    somersloopSlots: z.int().min(0).max(4),
    buildCost: z.array(amount).min(1),
    ratePerMin: positive.optional(),
    resourceIds: z.array(itemId).optional(),
    minerTier: z.int().min(1).max(3).optional(),
    pointType: z.enum(["node", "wellCore", "wellSatellite", "geyser"]).optional(),
    powerByPurityMW: z.record(purity, powerRange).optional(),
  }),
  generatorFuels: z.strictObject({
    generatorId: machineId,
    fuelItemId: itemId,
    burnSecPerItem: positive,
    supplementItemId: itemId.optional(),
    supplementPerMin: positive.optional(),
    wasteItemId: itemId.optional(),
    wastePerFuelItem: positive.optional(),
  }),
  belts: transport,
  pipes: transport,
  unlockables: z.strictObject({
    ...named,
    kind: z.enum(["milestone", "research", "alternate", "elevatorPhase"]),
    costs: z.array(amount),
    requires: z.array(z.array(unlockableId).min(1)),
    tier: z.int().min(0).max(9).optional(),
    treeId: z.enum(game.researchTrees.map(({ id }) => id)).optional(),
    phase: z.int().positive().optional(),
    unlocksTiers: z.array(z.int()).optional(),
    inventorySlots: z.int().positive().optional(),
    buildingNames: z.array(z.string().min(1)).optional(),
  }),
  mapSupplyPerMin: amount,
};

const pointSchema = z.strictObject({
  id: z.string(),
  type: z.string(),
  x: z.number().min(-3247).max(4253),
  y: z.number().min(-3750).max(3750),
  z: z.number().min(-250).max(500),
  resourceId: z.enum([...game.mapSupplyPerMin.keys()]).optional(),
  purity: purity.optional(),
  slugColour: z.enum(["blue", "yellow", "purple"]).optional(),
  wellId: z.enum(map.points.filter(({ type }) => type === "wellCore").map(({ id }) => id)).optional(),
  legacyId: z.string().optional(),
  requirement: z.union([amount, z.strictObject({ powerMW: positive })]).optional(),
  hazards: z.array(z.enum(["cave", "nobelisk", "radiation", "gas", "creatures"])).optional(),
});

describe("bundled game tables", () => {
  test.each(Object.keys(rowSchemas) as (keyof typeof rowSchemas)[])(
    "every row of %s has valid fields and references",
    (tableName) => {
      expect(z.array(rowSchemas[tableName]).safeParse(gameTables[tableName]).error).toBeUndefined();
    },
  );

  test.each([
    ["items", 175],
    ["recipes", 276],
    ["machines", 23],
    ["unlockables", 259],
  ] as const)("%s has %i rows with unique ids", (tableName, rowCount) => {
    expect([gameTables[tableName].length, game[tableName].size]).toEqual([rowCount, rowCount]);
  });

  test("every item is obtainable when everything is unlocked", () => {
    const obtainableIds = findObtainableItemIds(game, createAvailability(game, new Set(game.unlockables.keys())));

    expect([...game.items.keys()].filter((id) => !obtainableIds.has(id))).toEqual([]);
  });

  test("every recipe draws power", () => {
    const unpowered = [...game.recipes.values()].filter(
      (recipe) => !recipe.variablePowerMW && game.machines.get(recipe.machineId)!.powerMW === 0,
    );

    expect(unpowered).toEqual([]);
  });

  test("a recipe of a hidden schematic is unlocked by the milestone that grants it", () => {
    expect(game.recipes.get("Recipe_ResidualPlastic_C")!.unlockedBy).toEqual(["Schematic_5-1_C"]);
  });

  test("fluid amounts are in cubic metres", () => {
    expect(game.recipes.get("Recipe_Plastic_C")!.inputs).toEqual([{ itemId: "Desc_LiquidOil_C", amount: 3 }]);
  });
});

describe("bundled map points", () => {
  test("every point has valid fields and references", () => {
    expect(z.array(pointSchema).safeParse(map.points).error).toBeUndefined();
  });

  test("ids are unique", () => {
    expect(map.pointsById.size).toBe(map.points.length);
  });

  test.each<[string, number, (keyof MapPoint)[]]>([
    ["node", 459, ["resourceId", "purity"]],
    ["wellCore", 17, ["resourceId"]],
    ["wellSatellite", 118, ["resourceId", "purity", "wellId"]],
    ["geyser", 31, ["purity"]],
    ["slug", 1242, ["slugColour"]],
    ["somersloop", 106, ["hazards"]],
    ["sphere", 298, ["hazards"]],
    ["crashSite", 118, ["hazards"]],
  ])("type %s has %i points with the fields %j", (type, pointCount, keys) => {
    const completePoints = map.points.filter((point) => point.type === type && keys.every((key) => key in point));

    expect(completePoints).toHaveLength(pointCount);
  });
});
