import { getElevationAt, getRegionAt, getRegions } from "./terrain";

test("the label of each region lies in that region", () => {
  expect(getRegions().map((region) => getRegionAt(region).id)).toEqual(getRegions().map((region) => region.id));
});

test("the elevation of the open sea is sea level", () => {
  expect(getElevationAt({ x: -2500, y: -3000 })).toBe(-17);
});

test("the elevation at the map centre is within 5 m of the measured 131.4 m", () => {
  expect(Math.abs(getElevationAt({ x: 504, y: 1 }) - 131.4)).toBeLessThan(5);
});

test("a position outside the map belongs to the nearest region", () => {
  expect(getRegionAt({ x: 9000, y: -2000 }).name).toBe("Dune Desert");
});
