import { SOURCE_PIXEL_M, SOURCE_SIZE_PX as SIZE } from "./terrainSource";

/** A square of an image of `imageSizePx` that covers the whole map. */
export interface PixelWindow {
  imageSizePx: number;
  left: number;
  top: number;
  sizePx: number;
}

export function clampToUnit(value: number): number {
  return value < 0 ? 0 : value > 1 ? 1 : value;
}

/** 0 at `start`, 1 at `end` and eased between them; `end` may be below `start`. */
export function smoothStep(start: number, end: number, value: number): number {
  const fraction = clampToUnit((value - start) / (end - start));
  return fraction * fraction * (3 - 2 * fraction);
}

function clampIndex(index: number): number {
  return index < 0 ? 0 : index >= SIZE ? SIZE - 1 : index;
}

function boxBlurAndTranspose(input: Float32Array, radiusPx: number): Float32Array {
  const output = new Float32Array(input.length);
  for (let row = 0; row < SIZE; row++) {
    const line = input.subarray(row * SIZE, (row + 1) * SIZE);
    let sum = 0;
    for (let column = -radiusPx; column <= radiusPx; column++) sum += line[clampIndex(column)] ?? 0;
    for (let column = 0; column < SIZE; column++) {
      output[column * SIZE + row] = sum / (2 * radiusPx + 1);
      sum += (line[clampIndex(column + radiusPx + 1)] ?? 0) - (line[clampIndex(column - radiusPx)] ?? 0);
    }
  }
  return output;
}

/** Approximates a Gaussian blur with two box blurs per axis. sharp's blur would quantise the values. */
export function blurRaster(input: Float32Array, sigmaM: number): Float32Array {
  const radiusPx = Math.max(1, Math.round((1.2 * sigmaM) / SOURCE_PIXEL_M));
  let output = input;
  for (let pass = 0; pass < 4; pass++) output = boxBlurAndTranspose(output, radiusPx);
  return output;
}

/** Chamfer distance in metres to the nearest pixel whose `coverage` exceeds one half. */
export function computeDistances(coverage: Float32Array): Float32Array {
  const distancesM = coverage.map((value) => (value > 0.5 ? 0 : SIZE * SOURCE_PIXEL_M));
  const neighbours = [
    [-1, 0],
    [0, -1],
    [-1, -1],
    [1, -1],
    [-2, -1],
    [2, -1],
    [-1, -2],
    [1, -2],
  ].map(([dx = 0, dy = 0]) => ({ dx, dy, lengthM: Math.hypot(dx, dy) * SOURCE_PIXEL_M }));
  // The second pass runs over the reversed raster, which covers the opposite neighbours.
  for (let pass = 0; pass < 2; pass++) {
    for (let index = 0; index < distancesM.length; index++) {
      let distanceM = distancesM[index] ?? 0;
      if (distanceM === 0) continue;
      const column = index % SIZE;
      const row = (index - column) / SIZE;
      for (const { dx, dy, lengthM } of neighbours) {
        const neighbourM = distancesM[clampIndex(row + dy) * SIZE + clampIndex(column + dx)] ?? 0;
        distanceM = Math.min(distanceM, neighbourM + lengthM);
      }
      distancesM[index] = distanceM;
    }
    distancesM.reverse();
  }
  return distancesM;
}

interface SplineSample {
  firstIndex: number;
  weights: readonly [number, number, number, number];
}

function getSplineSamples(firstPixel: number, { sizePx, imageSizePx }: PixelWindow): SplineSample[] {
  return Array.from({ length: sizePx }, (_, offset) => {
    const position = ((firstPixel + offset + 0.5) * SIZE) / imageSizePx - 0.5;
    const t = position - Math.floor(position);
    const u = 1 - t;
    return {
      firstIndex: Math.floor(position) - 1,
      weights: [u ** 3 / 6, t ** 3 / 2 - t * t + 2 / 3, u ** 3 / 2 - u * u + 2 / 3, t ** 3 / 6],
    };
  });
}

/** Enlarges with a cubic B-spline, whose continuous slope keeps the source pixels out of the hillshade. */
export function resampleRaster(input: Float32Array, window: PixelWindow): Float32Array {
  const columnSamples = getSplineSamples(window.left, window);
  const linesByRow = new Map<number, Float32Array>();
  const getLine = (row: number): Float32Array => {
    const cachedLine = linesByRow.get(row);
    if (cachedLine) return cachedLine;
    const line = new Float32Array(window.sizePx);
    const rowStart = clampIndex(row) * SIZE;
    columnSamples.forEach(({ firstIndex, weights }, column) => {
      let sum = 0;
      for (let tap = 0; tap < 4; tap++)
        sum += (weights[tap] ?? 0) * (input[rowStart + clampIndex(firstIndex + tap)] ?? 0);
      line[column] = sum;
    });
    linesByRow.set(row, line);
    return line;
  };

  const output = new Float32Array(window.sizePx ** 2);
  getSplineSamples(window.top, window).forEach(({ firstIndex, weights }, row) => {
    const outputLine = output.subarray(row * window.sizePx, (row + 1) * window.sizePx);
    weights.forEach((weight, tap) => {
      const line = getLine(firstIndex + tap);
      for (let column = 0; column < line.length; column++) {
        outputLine[column] = (outputLine[column] ?? 0) + weight * (line[column] ?? 0);
      }
    });
  });
  return output;
}

/** Change of `values` per pixel along the axis whose index step is `stride`. */
export function getGradient(values: Float32Array, index: number, stride: number): number {
  const centre = values[index] ?? 0;
  return ((values[index + stride] ?? centre) - (values[index - stride] ?? centre)) / 2;
}
