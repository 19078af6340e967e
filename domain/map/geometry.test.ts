import { getOffset } from "./geometry";

const origin = { x: 100, y: 100, z: 50 };

test.each([
  [0, -10, 0, "north"],
  [10, -10, 45, "northEast"],
  [10, 0, 90, "east"],
  [0, 10, 180, "south"],
  [-10, 0, 270, "west"],
  [-10, -10, 315, "northWest"],
])("an offset of (%d, %d) has the bearing %d° (%s)", (x, y, bearingDeg, direction) => {
  expect(getOffset(origin, { x: 100 + x, y: 100 + y, z: 0 })).toMatchObject({ bearingDeg, direction });
});

test("a bearing just below 360° is north", () => {
  expect(getOffset(origin, { x: 99, y: 0, z: 0 }).direction).toBe("north");
});

test("the height difference is separate from the distance", () => {
  expect(getOffset(origin, { x: 130, y: 140, z: -70 })).toMatchObject({ distanceM: 50, heightDifferenceM: -120 });
});
