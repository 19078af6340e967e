import gameTables from "@/assets/game/game.json";
import mapPoints from "@/assets/game/map-points.json";
import type { GameFileService } from "./types";

// Metro's inline requires evaluate each file at the first call, so a load failure surfaces in the caller.
export const gameFiles: GameFileService = {
  readGameTables: () => gameTables,
  readMapPoints: () => mapPoints,
};
