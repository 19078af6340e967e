import path from "node:path";
import { readTerrainSource } from "./terrainSource";
import { writeTerrainData } from "./writeTerrainData";
import { writeTiles } from "./writeTiles";

const OUTPUT_DIRECTORY = path.join(__dirname, "../../assets/map");

async function generateMapTiles(terrainDirectory: string | undefined): Promise<void> {
  if (!terrainDirectory) throw new Error("Usage: npm run generate:map -- <terrain directory>");
  const source = await readTerrainSource(terrainDirectory);
  await writeTerrainData(source, OUTPUT_DIRECTORY);
  await writeTiles(source, OUTPUT_DIRECTORY);
}

generateMapTiles(process.argv[2]).catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
