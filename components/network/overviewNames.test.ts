import { layoutNames } from "./overviewNames";

const createTile = (title: string, x: number, y = 0) => ({ title, bounds: { x, y, width: 20, height: 20 } });
const listLines = (...tiles: ReturnType<typeof createTile>[]) => layoutNames(tiles, 1000).map(({ lines }) => lines);

test("a long name takes two lines", () => {
  expect(listLines(createTile("Reinforced Iron Plate", 200))).toEqual([["Reinforced", "Iron Plate"]]);
});

test("a name takes one line where two would cover the tile below", () => {
  expect(listLines(createTile("Reinforced Iron Plate", 200), createTile("Rotor", 200, 40))).toEqual([
    ["Reinforced Iron Plate"],
    ["Rotor"],
  ]);
});

test("of two names that collide, the earlier one is kept", () => {
  expect(listLines(createTile("Supercomputer", 200), createTile("Computer", 230))).toEqual([["Supercomputer"]]);
});
