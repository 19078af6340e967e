import gameTables from "@/assets/game/game.json";
import mapPointTable from "@/assets/game/map-points.json";
import { createGameData } from "./gameData";
import { createMapData } from "./mapData";
import type { GameData, MapData } from "./types";

/** For scripts, tests and benchmarks. The app receives the tables through its services. */
export function loadBundledGame(): GameData {
  return createGameData(gameTables);
}

export function loadBundledMap(): MapData {
  return createMapData(mapPointTable);
}
