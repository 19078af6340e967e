import gameTables from "@/assets/game/game.json";
import { createGameData } from "./gameData";
import { getItem } from "./lookups";

describe("createGameData", () => {
  test.each([null, "text", {}])("rejects %j", (tables) => {
    expect(() => createGameData(tables)).toThrow("Game tables have version undefined");
  });

  test("rejects tables of another game version", () => {
    expect(() => createGameData({ ...gameTables, version: "1.1" })).toThrow('version "1.1", expected "1.2"');
  });

  test("names a missing table", () => {
    expect(() => createGameData({ ...gameTables, recipes: undefined })).toThrow('Table "recipes" is missing');
  });

  test("names the index of a malformed row", () => {
    const items = [gameTables.items[0], { id: "Desc_Wire_C" }];

    expect(() => createGameData({ ...gameTables, items })).toThrow('Table "items" has a malformed row at index 1');
  });
});

test("a lookup names an unknown id", () => {
  expect(() => getItem(createGameData(gameTables), "Desc_Modded_C")).toThrow('Unknown itemId "Desc_Modded_C"');
});
