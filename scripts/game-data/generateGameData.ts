/** Usage: npm run generate:game -- <path of the game's CommunityResources/Docs/en-US.json> */
import { writeFileSync } from "node:fs";
import path from "node:path";
import mapPointTable from "@/assets/game/map-points.json";
import { createMapData } from "@/domain/game/mapData";
import type { GameTables } from "@/domain/game/types";
import { readDocs } from "./docsFile";
import { createGameTables } from "./gameTables";

const OUTPUT_PATH = path.join(__dirname, "../../assets/game/game.json");

/** One record per line keeps the diff of a game update readable. */
function serializeTables(tables: GameTables): string {
  const entries = Object.entries(tables).map(([tableName, table]) => {
    const json = Array.isArray(table)
      ? `[\n${table.map((record) => JSON.stringify(record)).join(",\n")}\n]`
      : JSON.stringify(table);
    return `"${tableName}":${json}`;
  });
  return `{\n${entries.join(",\n")}\n}\n`;
}

const docsPath = process.argv[2];
if (!docsPath) {
  console.error("Missing argument: the path of the game's CommunityResources/Docs/en-US.json");
  process.exit(1);
}

const tables = createGameTables(readDocs(docsPath), createMapData(mapPointTable));
writeFileSync(OUTPUT_PATH, serializeTables(tables));
console.log(`Wrote ${tables.items.length} items and ${tables.recipes.length} recipes to ${OUTPUT_PATH}`);
