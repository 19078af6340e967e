import { doRectanglesIntersect, MAP_BOUNDS, MAP_SIZE_M, type Rectangle } from "./mapBounds";

export const BASE_IMAGE_SIZE_PX = 2048;
export const TILE_SIZE_PX = 1024;
/** Tiles per side of the map at each level above the base image, coarsest first. */
export const TILE_COUNTS = [4, 10] as const;

/** The lowest image density that looks sharp, in image pixels per dp. */
const MIN_PIXELS_PER_DP = 1.7;

export interface Tile {
  /** The file name without its extension. */
  name: string;
  column: number;
  row: number;
  bounds: Rectangle;
}

/** The largest scale, in dp per metre, at which an image of the whole map is sharp. */
function getMaxSharpScale(imageSizePx: number): number {
  return imageSizePx / MAP_SIZE_M / MIN_PIXELS_PER_DP;
}

export const MAX_MAP_SCALE = getMaxSharpScale(Math.max(...TILE_COUNTS) * TILE_SIZE_PX);

export function listLevelTiles(tileCount: number): Tile[] {
  const sizeM = MAP_SIZE_M / tileCount;
  return Array.from({ length: tileCount ** 2 }, (_, index) => {
    const column = index % tileCount;
    const row = Math.floor(index / tileCount);
    const bounds = { x: MAP_BOUNDS.x + column * sizeM, y: MAP_BOUNDS.y + row * sizeM, width: sizeM, height: sizeM };
    return { name: `${tileCount}-${column}-${row}`, column, row, bounds };
  });
}

/**
 * Returns the tiles to draw over the base image, bottom first. To bound memory, the finest level covers only
 * `visibleRect`; the coarser one covers `overscanRect`, and shows during a pan and while finer tiles decode.
 */
export function selectTiles(scale: number, visibleRect: Rectangle, overscanRect: Rectangle): Tile[] {
  const [coarseCount, fineCount] = TILE_COUNTS;
  const selectLevel = (tileCount: number, lowerImageSizePx: number, rect: Rectangle): Tile[] =>
    scale > getMaxSharpScale(lowerImageSizePx)
      ? listLevelTiles(tileCount).filter(({ bounds }) => doRectanglesIntersect(bounds, rect))
      : [];
  return [
    ...selectLevel(coarseCount, BASE_IMAGE_SIZE_PX, overscanRect),
    ...selectLevel(fineCount, coarseCount * TILE_SIZE_PX, visibleRect),
  ];
}
