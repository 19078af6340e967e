import { writeFile } from "node:fs/promises";
import path from "node:path";
import { FIRST_REGION_CHAR_CODE } from "@/domain/map/terrain";
import { SEA_LEVEL_M, SOURCE_SIZE_PX, type TerrainSource } from "./terrainSource";

const GRID_SIZE = 256;
const CELL_SIZE_PX = SOURCE_SIZE_PX / GRID_SIZE;

function mapCells<Cell>(getCell: (firstPixelIndex: number) => Cell): Cell[][] {
  return Array.from({ length: GRID_SIZE }, (_, row) =>
    Array.from({ length: GRID_SIZE }, (_, column) => getCell((row * SOURCE_SIZE_PX + column) * CELL_SIZE_PX)),
  );
}

/** The median ignores the spires and cliff edges that would distort a mean. */
function getMedianSurfaceM({ elevationM, waterDepthM }: TerrainSource, firstPixelIndex: number): number {
  const surfacesM: number[] = [];
  for (let row = 0; row < CELL_SIZE_PX; row++) {
    for (let column = 0; column < CELL_SIZE_PX; column++) {
      const index = firstPixelIndex + row * SOURCE_SIZE_PX + column;
      const surfaceM = (elevationM[index] ?? NaN) + (waterDepthM[index] ?? 0);
      if (!Number.isNaN(surfaceM)) surfacesM.push(surfaceM);
    }
  }
  surfacesM.sort((first, second) => first - second);
  return Math.round(surfacesM[surfacesM.length >> 1] ?? SEA_LEVEL_M);
}

export async function writeTerrainData(source: TerrainSource, outputDirectory: string): Promise<void> {
  const cellCentreOffset = (CELL_SIZE_PX / 2) * (SOURCE_SIZE_PX + 1);
  const terrainGrid = {
    elevationRows: mapCells((index) => getMedianSurfaceM(source, index)),
    regionRows: mapCells((index) => FIRST_REGION_CHAR_CODE + (source.regionIndexes[index + cellCentreOffset] ?? 0)).map(
      (charCodes) => String.fromCharCode(...charCodes),
    ),
  };
  const places = {
    regions: source.regions.map(({ label, ...region }) => ({ ...region, ...label })),
    landmarks: source.landmarks,
  };
  await writeFile(path.join(outputDirectory, "terrainGrid.json"), JSON.stringify(terrainGrid));
  await writeFile(path.join(outputDirectory, "places.json"), JSON.stringify(places, null, 2));
}
