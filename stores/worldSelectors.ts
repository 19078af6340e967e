import memoizeOne from "memoize-one";
import { createAvailability, type Availability } from "@/domain/game/availability";
import { createGameData } from "@/domain/game/gameData";
import { applyNodeOverrides, createMapData } from "@/domain/game/mapData";
import type { GameData, MapData, WorldSettings } from "@/domain/game/types";
import { applyWorldSettings } from "@/domain/game/worldSettings";
import { getUnlockedIds } from "@/domain/world/unlocks";
import type { WorldData } from "@/domain/world/worldData";
import { getWorldSettings } from "@/domain/world/worldSettings";
import type { GameFileService } from "@/services/types";

export class GameDataError extends Error {}

/** Each result keeps its identity until a table that it depends on changes. */
export interface WorldSelectors {
  selectGame: (data: WorldData) => GameData;
  selectUnlockedIds: (data: WorldData) => ReadonlySet<string>;
  selectAvailability: (data: WorldData) => Availability;
  selectMapData: (data: WorldData) => MapData;
  /** The map without any node overrides. */
  getDefaultMap: () => MapData;
}

function loadBundledFile<Data>(fileName: string, load: () => Data): Data {
  try {
    return load();
  } catch (cause) {
    throw new GameDataError(`The bundled ${fileName} failed to load.`, { cause });
  }
}

export function createWorldSelectors(gameFiles: GameFileService): WorldSelectors {
  const defaultGame = loadBundledFile("game tables", () => createGameData(gameFiles.readGameTables()));
  // Map points load at first use, which keeps them out of start-up.
  const getDefaultMap = memoizeOne(() => loadBundledFile("map points", () => createMapData(gameFiles.readMapPoints())));
  const getGame = memoizeOne((settings: WorldSettings) => applyWorldSettings(defaultGame, settings));
  const getCachedUnlockedIds = memoizeOne(getUnlockedIds);
  const getAvailability = memoizeOne(createAvailability);
  const getMapData = memoizeOne((overrides: WorldData["nodeOverrides"]) =>
    applyNodeOverrides(getDefaultMap(), overrides.values()),
  );

  const selectGame = (data: WorldData): GameData => getGame(getWorldSettings(data));
  return {
    getDefaultMap,
    selectGame,
    selectUnlockedIds: (data) => getCachedUnlockedIds(data.unlocks),
    selectAvailability: (data) => getAvailability(selectGame(data), getCachedUnlockedIds(data.unlocks)),
    selectMapData: (data) => getMapData(data.nodeOverrides),
  };
}
