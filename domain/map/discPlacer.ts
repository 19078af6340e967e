import type { Point2D } from "./mapBounds";

interface Disc extends Point2D {
  radius: number;
}

const SHIFT_STEP = 6;
const SHIFT_DIRECTION_COUNT = 12;
/** More than the columns of any frame, so that cell keys are unique. */
const GRID_STRIDE = 1024;

/** Offsets on growing circles, starting with no offset. */
function listShifts(maxShift: number): Point2D[] {
  const shifts = [{ x: 0, y: 0 }];
  for (let distance = SHIFT_STEP; distance <= maxShift; distance += SHIFT_STEP) {
    for (let directionIndex = 0; directionIndex < SHIFT_DIRECTION_COUNT; directionIndex++) {
      const angle = (2 * Math.PI * directionIndex) / SHIFT_DIRECTION_COUNT;
      shifts.push({ x: distance * Math.cos(angle), y: distance * Math.sin(angle) });
    }
  }
  return shifts;
}

function isOverlapping(disc: Disc, x: number, y: number, radius: number): boolean {
  const deltaX = disc.x - x;
  const deltaY = disc.y - y;
  const clearance = disc.radius + radius;
  return deltaX * deltaX + deltaY * deltaY < clearance * clearance;
}

/**
 * Returns a function that reserves the free position nearest to `target` for a disc of at most `maxRadius`, or
 * returns null if there is none within `maxShift`.
 */
export function createDiscPlacer(
  maxRadius: number,
  maxShift: number,
): (target: Point2D, radius: number) => Point2D | null {
  const shifts = listShifts(maxShift);
  const reach = 2 * maxRadius + maxShift;
  const cellSize = 2 * reach;
  // A disc is listed in all four cells within its reach, so a search reads only the cell of its target.
  const discsByCell = new Map<number, Disc[]>();
  const getCellKey = (x: number, y: number): number =>
    Math.floor(y / cellSize) * GRID_STRIDE + Math.floor(x / cellSize);

  function addDisc(disc: Disc): void {
    const firstKey = getCellKey(disc.x - reach, disc.y - reach);
    for (const key of [firstKey, firstKey + 1, firstKey + GRID_STRIDE, firstKey + GRID_STRIDE + 1]) {
      const discs = discsByCell.get(key);
      if (discs) discs.push(disc);
      else discsByCell.set(key, [disc]);
    }
  }

  return (target, radius) => {
    const cellDiscs = discsByCell.get(getCellKey(target.x, target.y)) ?? [];
    const neighbours = cellDiscs.filter((disc) => isOverlapping(disc, target.x, target.y, radius + maxShift));
    let obstacle: Disc | undefined;
    for (const shift of shifts) {
      const x = target.x + shift.x;
      const y = target.y + shift.y;
      // The obstacle of the previous position usually blocks this one too.
      if (obstacle && isOverlapping(obstacle, x, y, radius)) continue;
      obstacle = neighbours.find((disc) => isOverlapping(disc, x, y, radius));
      if (obstacle) continue;
      addDisc({ x, y, radius });
      return { x, y };
    }
    return null;
  };
}
