import { blurRaster, clampToUnit, computeDistances, getGradient, smoothStep } from "./raster";
import { SOURCE_PIXEL_M, SOURCE_SIZE_PX, type TerrainSource } from "./terrainSource";

/** Rasters that both colour schemes share. */
export type ReliefFields = Record<
  | "surfaceM"
  | "contourSurfaceM"
  | "broadLight"
  | "shadow"
  | "waterCoverage"
  | "waterDepthM"
  | "voidCoverage"
  | "rockCoverage"
  | "convexityM"
  | "landDistanceM"
  | "smoothLandDistanceM",
  Float32Array
>;

/** The void has no elevation; a low one makes the rim of the land shade as a cliff. */
const VOID_ELEVATION_M = -120;
const SUN_ALTITUDE_TANGENT = Math.tan((40 * Math.PI) / 180);

/** Light from the north-west at 45° on a surface with the given slopes; flat ground is 1. */
export function getHillshade(eastSlope: number, southSlope: number): number {
  return Math.max(0, (1 + 0.68 * (eastSlope + southSlope)) / Math.sqrt(1 + eastSlope ** 2 + southSlope ** 2));
}

function computeBroadLight(surfaceM: Float32Array): Float32Array {
  const smoothedM = blurRaster(surfaceM, 11);
  const slopeFactor = 1.7 / SOURCE_PIXEL_M;
  return smoothedM.map((_, index) =>
    getHillshade(
      slopeFactor * getGradient(smoothedM, index, 1),
      slopeFactor * getGradient(smoothedM, index, SOURCE_SIZE_PX),
    ),
  );
}

/** Carries the top of the shadow from each pixel to its south-eastern neighbour. */
function computeCastShadow(surfaceM: Float32Array): Float32Array {
  const dropPerPixelM = Math.SQRT2 * SOURCE_PIXEL_M * SUN_ALTITUDE_TANGENT;
  const shadowTopM = surfaceM.slice();
  for (let index = SOURCE_SIZE_PX + 1; index < surfaceM.length; index++) {
    if (index % SOURCE_SIZE_PX === 0) continue;
    shadowTopM[index] = Math.max(surfaceM[index] ?? 0, (shadowTopM[index - SOURCE_SIZE_PX - 1] ?? 0) - dropPerPixelM);
  }
  return blurRaster(
    shadowTopM.map((topM, index) => smoothStep(0, 22, topM - (surfaceM[index] ?? 0))),
    2,
  );
}

/** Cast shadow plus ambient occlusion, which is how far a pixel lies below its surroundings at two radii. */
function computeShadow(surfaceM: Float32Array): Float32Array {
  const nearMeanM = blurRaster(surfaceM, 9);
  const farMeanM = blurRaster(surfaceM, 60);
  const castShadow = computeCastShadow(surfaceM);
  return surfaceM.map(
    (heightM, index) =>
      0.26 * clampToUnit(((nearMeanM[index] ?? 0) - heightM) / 20) +
      0.24 * clampToUnit(((farMeanM[index] ?? 0) - heightM) / 70) +
      0.26 * (castShadow[index] ?? 0),
  );
}

export function computeReliefFields(source: TerrainSource): ReliefFields {
  const { waterCoverage, voidCoverage, rockCoverage, waterDepthM } = source;
  const surfaceM = source.elevationM.map((elevationM, index) =>
    Number.isNaN(elevationM) ? VOID_ELEVATION_M : elevationM + (waterDepthM[index] ?? 0),
  );
  const landCoverage = waterCoverage.map((water, index) => 1 - water - (voidCoverage[index] ?? 0));
  const landDistanceM = blurRaster(computeDistances(landCoverage), 3);
  const contourSurfaceM = blurRaster(surfaceM, 2);
  return {
    surfaceM,
    contourSurfaceM,
    convexityM: surfaceM.map((heightM, index) => heightM - (contourSurfaceM[index] ?? 0)),
    broadLight: computeBroadLight(surfaceM),
    shadow: computeShadow(surfaceM),
    waterCoverage,
    waterDepthM: blurRaster(waterDepthM, 7),
    voidCoverage,
    rockCoverage,
    landDistanceM,
    smoothLandDistanceM: blurRaster(landDistanceM, 90),
  };
}
