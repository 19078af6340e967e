import places from "@/assets/map/places.json";
import terrainGrid from "@/assets/map/terrainGrid.json";
import type { Position } from "@/domain/game/types";
import { MAP_BOUNDS, MAP_SIZE_M, type Point2D } from "./mapBounds";

/** `x` and `y` are the position of the name's label. */
export interface Region extends Point2D {
  id: string;
  name: string;
  landAreaKm2: number;
  isStartingArea: boolean;
}

export interface Landmark extends Point2D {
  name: string;
}

/** A region row has one letter per cell; "A" is the first region. */
export const FIRST_REGION_CHAR_CODE = 65;

export function getRegions(): readonly Region[] {
  return places.regions;
}

export function getLandmarks(): readonly Landmark[] {
  return places.landmarks;
}

function getCellIndex(offsetM: number, cellCount: number): number {
  return Math.min(cellCount - 1, Math.max(0, Math.floor((offsetM / MAP_SIZE_M) * cellCount)));
}

function getCell<Cell>(rows: readonly ArrayLike<Cell>[], { x, y }: Point2D): Cell {
  const cell = rows[getCellIndex(y - MAP_BOUNDS.y, rows.length)]?.[getCellIndex(x - MAP_BOUNDS.x, rows.length)];
  if (cell === undefined) throw new RangeError(`The terrain grid has no cell at x=${x}, y=${y}.`);
  return cell;
}

/** Median altitude in metres of the ground or water surface in the 29 m cell. A map point has its own, exact `z`. */
export function getElevationAt(position: Point2D): number {
  return getCell(terrainGrid.elevationRows, position);
}

/** The point of the surface at `x` and `y`, or at the nearest edge of the map if they lie outside it. */
export function getSurfacePosition({ x, y }: Point2D): Position {
  const clampToMap = (value: number, min: number): number => Math.min(min + MAP_SIZE_M, Math.max(min, value));
  return { x: clampToMap(x, MAP_BOUNDS.x), y: clampToMap(y, MAP_BOUNDS.y), z: getElevationAt({ x, y }) };
}

/** Sea, void and positions outside the map belong to the nearest region. */
export function getRegionAt(position: Point2D): Region {
  const regionIndex = getCell(terrainGrid.regionRows, position).charCodeAt(0) - FIRST_REGION_CHAR_CODE;
  const region = places.regions[regionIndex];
  if (!region) throw new RangeError(`The terrain grid refers to the unknown regionIndex ${regionIndex}.`);
  return region;
}
