import { readFile } from "node:fs/promises";
import path from "node:path";
import sharp from "sharp";
import { z } from "zod";
import { MAP_SIZE_M } from "@/domain/map/mapBounds";

export const SOURCE_SIZE_PX = 4096;
export const SOURCE_PIXEL_M = MAP_SIZE_M / SOURCE_SIZE_PX;
export const SEA_LEVEL_M = -17;

const positionSchema = z.object({ x: z.number(), y: z.number() });
const placesSchema = z.object({
  regions: z.array(
    z.object({
      id: z.string(),
      name: z.string(),
      label: positionSchema,
      landAreaKm2: z.number(),
      isStartingArea: z.boolean(),
    }),
  ),
  landmarks: z.array(positionSchema.extend({ name: z.string() })),
});

/** Row-major rasters of `SOURCE_SIZE_PX` squared. Coverage is 0..1. */
export interface TerrainSource extends z.infer<typeof placesSchema> {
  /** Top of the ground, or the bed under water; NaN in the void. */
  elevationM: Float32Array;
  waterDepthM: Float32Array;
  waterCoverage: Float32Array;
  voidCoverage: Float32Array;
  rockCoverage: Float32Array;
  /** Zero-based index into `regions`. */
  regionIndexes: Float32Array;
}

async function readRaster(file: string, decode: (value: number) => number): Promise<Float32Array> {
  const image = sharp(file);
  const { width, height, depth } = await image.metadata();
  if (width !== SOURCE_SIZE_PX || height !== SOURCE_SIZE_PX) {
    throw new Error(`${file} is ${width}x${height} px; expected ${SOURCE_SIZE_PX}x${SOURCE_SIZE_PX}.`);
  }
  // Without an explicit greyscale colour space, sharp converts to 8-bit RGB.
  const is16Bit = depth === "ushort";
  const bytes = await image
    .toColourspace(is16Bit ? "grey16" : "b-w")
    .raw({ depth })
    .toBuffer();
  const values = is16Bit ? new Uint16Array(bytes.buffer, bytes.byteOffset, bytes.length / 2) : bytes;
  return new Float32Array(values).map(decode);
}

export async function readTerrainSource(terrainDirectory: string): Promise<TerrainSource> {
  const resolveFile = (fileName: string): string => path.join(terrainDirectory, fileName);
  const decodeCoverage = (value: number): number => value / 255;
  return {
    ...placesSchema.parse(JSON.parse(await readFile(resolveFile("regions.json"), "utf8"))),
    elevationM: await readRaster(resolveFile("elevation.png"), (value) => (value === 0 ? NaN : value / 10 - 500)),
    waterDepthM: await readRaster(resolveFile("water-depth.png"), (value) => value / 2),
    waterCoverage: await readRaster(resolveFile("water.png"), decodeCoverage),
    voidCoverage: await readRaster(resolveFile("void.png"), decodeCoverage),
    rockCoverage: await readRaster(resolveFile("rock.png"), decodeCoverage),
    regionIndexes: await readRaster(resolveFile("regions.png"), (value) => value - 1),
  };
}
