const DISTANCES_M = [2000, 1000, 500, 200, 100] as const;
const MIN_DISTANCE_M = 50;
const MAX_WIDTH = 100;

/** Returns the longest round distance whose bar fits, and its width in dp. `scale` is in dp per metre. */
export function getScaleBar(scale: number): { distanceM: number; width: number } {
  const distanceM = DISTANCES_M.find((candidateM) => candidateM * scale <= MAX_WIDTH) ?? MIN_DISTANCE_M;
  return { distanceM, width: distanceM * scale };
}
