import { LAND_BOUNDS } from "@/domain/map/mapBounds";
import { MAX_MAP_SCALE } from "@/domain/map/tiles";
import { toContentPoint, toViewportPoint, ZERO_INSETS } from "@/ui/PanZoom/camera";
import { createInitialCamera, getMapView, toContent, toWorld } from "./mapCamera";

const VIEWPORT = { width: 390, height: 760 };
const CENTRE = { x: -2900, y: 2750 };

describe.each([0.05, 0.1, 0.2, 0.4, MAX_MAP_SCALE])("at scale %f", (scale) => {
  const camera = createInitialCamera({ centre: CENTRE, scale }, VIEWPORT, ZERO_INSETS);

  test("a remembered view is restored, even at the edge of the map", () => {
    expect(getMapView(camera, VIEWPORT)).toEqual({
      centre: { x: expect.closeTo(CENTRE.x) as number, y: expect.closeTo(CENTRE.y) as number },
      scale,
    });
  });

  test("screen and world coordinates round-trip", () => {
    const { x, y } = toViewportPoint(camera, toContent(toWorld(toContentPoint(camera, { x: 33, y: 701 }))));
    expect(x).toBeCloseTo(33, 6);
    expect(y).toBeCloseTo(701, 6);
  });
});

test("the covering view fills the height of a phone with land", () => {
  expect(createInitialCamera("cover", VIEWPORT, ZERO_INSETS).scale).toBeCloseTo(VIEWPORT.height / LAND_BOUNDS.height);
});

test("the default view fits the land to the width of a phone", () => {
  expect(createInitialCamera(null, VIEWPORT, ZERO_INSETS).scale).toBeCloseTo(VIEWPORT.width / LAND_BOUNDS.width);
});
