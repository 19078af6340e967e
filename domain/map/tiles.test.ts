import { readdirSync } from "node:fs";
import { loadBundledMap } from "@/domain/game/bundledData";
import { containsPoint, MAP_BOUNDS } from "./mapBounds";
import { MAX_MAP_SCALE, selectTiles } from "./tiles";

const SMALL_RECT = { x: 10, y: 10, width: 100, height: 100 };

test("the whole map needs only the base image", () => {
  expect(selectTiles(0.055, MAP_BOUNDS, MAP_BOUNDS)).toEqual([]);
});

test("the largest scale draws the fine tile over the coarse one", () => {
  expect(selectTiles(MAX_MAP_SCALE, SMALL_RECT, SMALL_RECT).map(({ name }) => name)).toEqual(["4-1-2", "10-4-5"]);
});

test.each(["dark", "light"])("every tile with a map point is bundled in the %s scheme", (scheme) => {
  const { points } = loadBundledMap();
  const expectedFiles = selectTiles(MAX_MAP_SCALE, MAP_BOUNDS, MAP_BOUNDS)
    .filter(({ bounds }) => points.some((point) => containsPoint(bounds, point)))
    .map(({ name }) => `${name}.webp`);
  expect(readdirSync(`assets/map/${scheme}`)).toEqual(expect.arrayContaining(expectedFiles));
});
