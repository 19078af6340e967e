import { MAP_SIZE_M } from "@/domain/map/mapBounds";
import type { CartographyStyle, Rgb } from "./cartographyStyles";
import { blurRaster, clampToUnit, getGradient, type PixelWindow, resampleRaster, smoothStep } from "./raster";
import { getHillshade, type ReliefFields } from "./reliefFields";
import { SEA_LEVEL_M, type TerrainSource } from "./terrainSource";

/** Farther from land than this, the map has only smooth gradients, which the base image shows without loss. */
export const DETAIL_DISTANCE_M = 110;

const MINOR_CONTOUR_INTERVAL_M = 10;
const MAJOR_CONTOUR_INTERVAL_M = 50;
const WATER_LINE_INTERVAL_M = 22;
const EDGE_FADE_M = 190;

/** The relief of one window, with a border of one pixel for gradients. */
export interface ReliefWindow {
  window: PixelWindow;
  fields: ReliefFields;
}

/** The colour of one pixel while layers are composited onto it. */
class Pixel {
  red = 0;
  green = 0;
  blue = 0;

  mix(colour: Rgb, opacity: number): void {
    this.red += (colour[0] - this.red) * opacity;
    this.green += (colour[1] - this.green) * opacity;
    this.blue += (colour[2] - this.blue) * opacity;
  }

  multiply(colour: Rgb, opacity: number): void {
    this.red *= 1 + (colour[0] / 255 - 1) * opacity;
    this.green *= 1 + (colour[1] / 255 - 1) * opacity;
    this.blue *= 1 + (colour[2] / 255 - 1) * opacity;
  }
}

/** Returns the red, green and blue rasters of the region tints, blended at the borders. */
export function computeTintRasters(source: TerrainSource, style: CartographyStyle): Float32Array[] {
  const tints = source.regions.map(({ id }) => {
    const tint = style.tintsByRegionId[id];
    if (!tint) throw new Error(`REGION_TINTS has no entry for the region "${id}".`);
    return tint;
  });
  return [0, 1, 2].map((channel) =>
    blurRaster(
      source.regionIndexes.map((regionIndex) => tints[regionIndex]?.[channel] ?? 0),
      42,
    ),
  );
}

export function resampleRelief(fields: ReliefFields, tile: PixelWindow): ReliefWindow {
  const window = { ...tile, left: tile.left - 1, top: tile.top - 1, sizePx: tile.sizePx + 2 };
  const entries = Object.entries(fields).map(([name, raster]) => [name, resampleRaster(raster, window)]);
  return { window, fields: Object.fromEntries(entries) as ReliefFields };
}

function getSteepness(values: Float32Array, index: number, stride: number): number {
  return Math.sqrt(getGradient(values, index, 1) ** 2 + getGradient(values, index, stride) ** 2) + 1e-6;
}

/** Signed distance in pixels to the outline of a coverage raster; it keeps outlines sharp at any enlargement. */
function getOutlineDistance(coverage: Float32Array, index: number, stride: number): number {
  return ((coverage[index] ?? 0) - 0.5) / Math.max(0.03, getSteepness(coverage, index, stride));
}

/** Anti-aliased coverage of the lines on which `value` is a multiple of `interval`. */
function getIsolineCoverage(value: number, changePerPixel: number, interval: number, widthPx: number): number {
  const distancePx = Math.abs(value - Math.round(value / interval) * interval) / changePerPixel;
  return clampToUnit(widthPx / 2 + 0.5 - distancePx);
}

function paintLand(pixel: Pixel, { fields, window }: ReliefWindow, index: number, style: CartographyStyle): void {
  const stride = window.sizePx;
  const pixelM = MAP_SIZE_M / window.imageSizePx;
  const heightM = fields.surfaceM[index] ?? 0;
  const rock = clampToUnit(0.5 + getOutlineDistance(fields.rockCoverage, index, stride) / 1.5);
  const beach = smoothStep(SEA_LEVEL_M + 5, SEA_LEVEL_M + 2, heightM) * smoothStep(-24, -19, heightM);
  pixel.mix(style.beach, 0.5 * beach * (1 - rock));
  pixel.mix(style.rock, 0.5 * rock);
  pixel.mix(style.summit, 0.4 * smoothStep(30, 420, heightM));

  const eastSlope = getGradient(fields.surfaceM, index, 1) / pixelM;
  const southSlope = getGradient(fields.surfaceM, index, stride) / pixelM;
  // Resampling spreads a vertical face over several pixels. Its true edge is where the convexity changes sign, so
  // the slope is limited on the upper side, and the edge is drawn as a thin line.
  const edgeDistancePx = (fields.convexityM[index] ?? 0) / getSteepness(fields.convexityM, index, stride);
  const slope = Math.sqrt(eastSlope ** 2 + southSlope ** 2);
  const exaggeration = 1.6 / (1 + 0.75 * slope * clampToUnit(0.5 + edgeDistancePx) * smoothStep(1, 3, slope));
  const fineLight = getHillshade(exaggeration * eastSlope, exaggeration * southSlope);
  const light = 0.7 * fineLight + 0.3 * (fields.broadLight[index] ?? 1);
  pixel.mix(style.highlight, style.highlightOpacity * clampToUnit((light - 1) / 0.38));
  pixel.multiply(style.shadow, clampToUnit(0.78 * clampToUnit(1 - light) + (fields.shadow[index] ?? 0)));

  // The offset keeps contours off the flat areas that the game places at round altitudes.
  const contourM = (fields.contourSurfaceM[index] ?? 0) + 0.37;
  const contourChange = getSteepness(fields.contourSurfaceM, index, stride);
  const contourSlope = contourChange / pixelM;
  const contour = Math.max(
    0.62 * getIsolineCoverage(contourM, contourChange, MINOR_CONTOUR_INTERVAL_M, 1.3),
    getIsolineCoverage(contourM, contourChange, MAJOR_CONTOUR_INTERVAL_M, 1.8),
  );
  const contourFade = smoothStep(1.1, 0.6, contourSlope) * smoothStep(0.015, 0.05, contourSlope) * (1 - rock);
  pixel.mix(style.contour, style.contourOpacity * contour * contourFade);

  const cliff = smoothStep(1.5, 3.4, slope);
  pixel.mix(style.cliff, style.cliffOpacity * cliff * clampToUnit(0.75 + 0.5 / pixelM - Math.abs(edgeDistancePx)));
}

function paintWater(pixel: Pixel, { fields, window }: ReliefWindow, index: number, style: CartographyStyle): void {
  const landDistanceM = fields.landDistanceM[index] ?? 0;
  const depth = Math.sqrt(clampToUnit((fields.waterDepthM[index] ?? 0) / 45));
  pixel.mix(style.shallowWater, 1);
  pixel.mix(style.deepWater, depth + (1 - depth) * smoothStep(20, 260, fields.smoothLandDistanceM[index] ?? 0));
  pixel.multiply(style.shadow, 0.7 * (fields.shadow[index] ?? 0) * smoothStep(DETAIL_DISTANCE_M, 40, landDistanceM));

  const distanceChange = getSteepness(fields.landDistanceM, index, window.sizePx);
  const waterLine = getIsolineCoverage(landDistanceM + 9, distanceChange, WATER_LINE_INTERVAL_M, 1.4);
  pixel.mix(style.shoreline, 0.3 * waterLine * smoothStep(DETAIL_DISTANCE_M, 0, landDistanceM));
  pixel.mix(style.background, smoothStep(70, 800, fields.smoothLandDistanceM[index] ?? 0));
}

/** Returns the RGB bytes of the tile inside the border of `relief`. */
export function paintTile(
  relief: ReliefWindow,
  tintRasters: Float32Array[],
  style: CartographyStyle,
): Uint8ClampedArray {
  const { fields, window } = relief;
  const [reds, greens, blues] = tintRasters.map((raster) => resampleRaster(raster, window));
  const stride = window.sizePx;
  const edgeFadePx = (EDGE_FADE_M / MAP_SIZE_M) * window.imageSizePx;
  const getEdgeOpacity = (position: number): number =>
    smoothStep(0, edgeFadePx, Math.min(position, window.imageSizePx - position));
  const bytes = new Uint8ClampedArray((stride - 2) ** 2 * 3);
  const pixel = new Pixel();
  let byteIndex = 0;

  for (let row = 1; row < stride - 1; row++) {
    for (let column = 1; column < stride - 1; column++) {
      const index = row * stride + column;
      const shoreDistancePx = getOutlineDistance(fields.waterCoverage, index, stride);
      if (shoreDistancePx > 0) {
        paintWater(pixel, relief, index, style);
      } else {
        pixel.red = reds?.[index] ?? 0;
        pixel.green = greens?.[index] ?? 0;
        pixel.blue = blues?.[index] ?? 0;
        paintLand(pixel, relief, index, style);
        pixel.mix(style.shallowWater, clampToUnit(1 + shoreDistancePx));
      }

      const landDistanceM = fields.landDistanceM[index] ?? 0;
      const shoreline = clampToUnit(1.3 - Math.abs(shoreDistancePx)) * smoothStep(12, 4, landDistanceM);
      pixel.mix(style.shoreline, 0.5 * shoreline);

      const voidOpacity = clampToUnit(0.5 + getOutlineDistance(fields.voidCoverage, index, stride));
      pixel.mix(style.background, voidOpacity);
      pixel.mix(style.voidGlow, voidOpacity * smoothStep(220, -60, landDistanceM));
      pixel.mix(style.background, 1 - getEdgeOpacity(window.left + column) * getEdgeOpacity(window.top + row));

      bytes[byteIndex++] = pixel.red;
      bytes[byteIndex++] = pixel.green;
      bytes[byteIndex++] = pixel.blue;
    }
  }
  return bytes;
}
