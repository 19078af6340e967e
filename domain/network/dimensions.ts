import type { Rectangle } from "@/domain/map/mapBounds";

export const CARD_HEIGHT = 54;
export const LABEL_HEIGHT = 36;
/** The height of a label with a third line, which the layout always reserves. */
export const TALL_LABEL_HEIGHT = 50;
export const SELF_LOOP_MARGIN = 14;

/** Converts between screen axes and the main axis (along the flow) and cross axis of one flow direction. */
export interface Orientation {
  direction: "down" | "right";
  /** The space between ranks, in which lines change lane. */
  rankGap: number;
  /** The space between a label and its card. */
  arrowGap: number;
  getMain: (horizontal: number, vertical: number) => number;
  getCross: (horizontal: number, vertical: number) => number;
  formatPoint: (main: number, cross: number) => string;
  createRectangle: (mainStart: number, mainSize: number, crossCentre: number, crossSize: number) => Rectangle;
}

export const DOWNWARD: Orientation = {
  direction: "down",
  rankGap: 30,
  arrowGap: 8,
  getMain: (_horizontal, vertical) => vertical,
  getCross: (horizontal) => horizontal,
  formatPoint: (main, cross) => `${Math.round(cross)} ${Math.round(main)}`,
  createRectangle: (y, height, centre, width) => ({ x: Math.round(centre - width / 2), y, width, height }),
};

export const RIGHTWARD: Orientation = {
  direction: "right",
  rankGap: 110,
  arrowGap: 20,
  getMain: (horizontal) => horizontal,
  getCross: (_horizontal, vertical) => vertical,
  formatPoint: (main, cross) => `${Math.round(main)} ${Math.round(cross)}`,
  createRectangle: (x, width, centre, height) => ({ x, y: Math.round(centre - height / 2), width, height }),
};
