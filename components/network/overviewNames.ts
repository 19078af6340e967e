import { doRectanglesIntersect, type Rectangle } from "@/domain/map/mapBounds";
import { estimateTextWidth } from "@/ui/Text/estimateTextWidth";
import { splitIntoTwoLines } from "./textFitting";

export const NAME_FONT_SIZE = 12;
export const NAME_LINE_HEIGHT = 13;

const NAME_PADDING = 3;
/** A wider name is tried on two lines first, which leaves room for its neighbours. */
const MAX_ONE_LINE_WIDTH = 62;

export interface OverviewTile {
  title: string;
  bounds: Rectangle;
}

export interface OverviewName {
  lines: readonly string[];
  bounds: Rectangle;
}

function createName({ bounds: tile }: OverviewTile, lines: readonly string[], maxX: number): OverviewName {
  const width = Math.max(...lines.map((line) => estimateTextWidth(line, NAME_FONT_SIZE))) + NAME_PADDING;
  const x = Math.max(0, Math.min(tile.x + (tile.width - width) / 2, maxX - width));
  const height = lines.length * NAME_LINE_HEIGHT + NAME_PADDING;
  return { lines, bounds: { x, y: tile.y + tile.height + 1, width, height } };
}

/** Puts each title under its tile, between 0 and `maxX`, unless it would cover a tile or the name of an earlier tile. */
export function layoutNames(tiles: readonly OverviewTile[], maxX: number): OverviewName[] {
  const occupied = tiles.map(({ bounds }) => bounds);
  return tiles.flatMap((tile) => {
    const oneLine = createName(tile, [tile.title], maxX);
    const twoLines = createName(tile, splitIntoTwoLines(tile.title), maxX);
    const candidates = oneLine.bounds.width <= MAX_ONE_LINE_WIDTH ? [oneLine, twoLines] : [twoLines, oneLine];
    const name = candidates.find(({ bounds }) => !occupied.some((other) => doRectanglesIntersect(other, bounds)));
    if (name) occupied.push(name.bounds);
    return name ?? [];
  });
}
