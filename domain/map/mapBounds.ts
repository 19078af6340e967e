/** A horizontal position in metres; +x is east and +y is south. */
export interface Point2D {
  x: number;
  y: number;
}

export interface Rectangle extends Point2D {
  width: number;
  height: number;
}

export const MAP_SIZE_M = 7500;

/** The square of the in-game map, which the tiles and the terrain grid cover. */
export const MAP_BOUNDS: Rectangle = { x: -3247, y: -3750, width: MAP_SIZE_M, height: MAP_SIZE_M };

/** The smallest rectangle around the playable land. */
export const LAND_BOUNDS: Rectangle = { x: -3000, y: -3300, width: 7150, height: 6400 };

export function containsPoint(rectangle: Rectangle, { x, y }: Point2D): boolean {
  return (
    x >= rectangle.x && x <= rectangle.x + rectangle.width && y >= rectangle.y && y <= rectangle.y + rectangle.height
  );
}

export function doRectanglesIntersect(first: Rectangle, second: Rectangle): boolean {
  return (
    first.x < second.x + second.width &&
    second.x < first.x + first.width &&
    first.y < second.y + second.height &&
    second.y < first.y + first.height
  );
}
