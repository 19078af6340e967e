import { getScaleBar } from "./scaleBar";

test("the scale bar is the longest round distance within 100 dp", () => {
  expect(getScaleBar(0.25)).toEqual({ distanceM: 200, width: 50 });
});
