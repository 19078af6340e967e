import { GAME_DATA_VERSION } from "./constants";
import { createGameIndexes, indexById } from "./indexes";
import { assertTable, getProperty } from "./tableValidation";
import type { GameData, GameTables } from "./types";

const REQUIRED_KEYS_BY_TABLE = {
  items: ["id", "name", "form"],
  recipes: ["id", "name", "machineId", "durationSec", "inputs", "outputs", "unlockedBy"],
  workshopRecipes: ["id", "name", "inputs", "output", "unlockedBy"],
  machines: ["id", "name", "kind", "powerMW", "buildCost", "unlockedBy"],
  generatorFuels: ["generatorId", "fuelItemId", "burnSecPerItem"],
  belts: ["id", "capacityPerMin", "unlockedBy"],
  pipes: ["id", "capacityPerMin", "unlockedBy"],
  unlockables: ["id", "name", "kind", "costs", "requires"],
  researchTrees: ["id", "name"],
  mapSupplyPerMin: ["itemId", "amount"],
};

function assertGameTables(tables: unknown): asserts tables is GameTables {
  const version = getProperty(tables, "version");
  if (version !== GAME_DATA_VERSION) {
    throw new Error(`Game tables have version ${JSON.stringify(version)}, expected "${GAME_DATA_VERSION}"`);
  }
  if (!getProperty(tables, "features")) throw new Error('Table "features" is missing');
  for (const [tableName, keys] of Object.entries(REQUIRED_KEYS_BY_TABLE)) {
    assertTable(tables, tableName, (row) => keys.every((key) => getProperty(row, key) !== undefined));
  }
}

/** Indexes the parsed content of assets/game/game.json. Throws if `tables` is malformed. */
export function createGameData(tables: unknown): GameData {
  assertGameTables(tables);
  return {
    ...tables,
    ...createGameIndexes(tables.recipes, tables.machines),
    items: indexById(tables.items),
    recipes: indexById(tables.recipes),
    machines: indexById(tables.machines),
    unlockables: indexById(tables.unlockables),
    mapSupplyPerMin: new Map(tables.mapSupplyPerMin.map(({ itemId, amount }) => [itemId, amount])),
  };
}
