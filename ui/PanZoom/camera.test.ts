import {
  centreCamera,
  clampTranslation,
  fitCamera,
  getVisibleRect,
  toContentPoint,
  toViewportPoint,
  ZERO_INSETS,
  zoomCamera,
} from "./camera";

const bounds = {
  viewport: { width: 400, height: 800 },
  content: { width: 4000, height: 4000 },
  insets: ZERO_INSETS,
  minScale: 0.1,
  maxScale: 8,
};

test.each([0.01, 0.1, 0.37, 1, 2.5, 64])("coordinates round-trip at scale %d", (scale) => {
  const camera = { x: -123.4, y: 56.7, scale };
  const point = toContentPoint(camera, toViewportPoint(camera, { x: 3210.5, y: 17.25 }));
  expect(point.x).toBeCloseTo(3210.5, 8);
  expect(point.y).toBeCloseTo(17.25, 8);
});

test("zooming keeps the content under the focal point", () => {
  const camera = { x: -1000, y: -1500, scale: 1 };
  const focus = { x: 120, y: 640 };
  expect(toContentPoint(zoomCamera(camera, 2, focus, bounds), focus)).toEqual(toContentPoint(camera, focus));
});

test("zooming past the maximum scale does not move the camera", () => {
  const camera = { x: -1000, y: -1500, scale: 8 };
  expect(zoomCamera(camera, 2, { x: 120, y: 640 }, bounds)).toEqual(camera);
});

test("large content cannot be dragged further than the insets", () => {
  const insets = { top: 50, right: 20, bottom: 0, left: 0 };
  expect(clampTranslation({ x: -9000, y: 900, scale: 1 }, { ...bounds, insets })).toEqual({
    x: -3620,
    y: 50,
    scale: 1,
  });
});

test("content smaller than the viewport stays inside it", () => {
  expect(clampTranslation({ x: 0, y: 900, scale: 0.1 }, bounds)).toEqual({ x: 0, y: 400, scale: 0.1 });
});

test("centring uses the area between the insets", () => {
  const point = { x: 2000, y: 2000 };
  const camera = centreCamera(point, 2, { ...ZERO_INSETS, bottom: 300 }, bounds);
  expect(toViewportPoint(camera, point)).toEqual({ x: 200, y: 250 });
});

test("fitting shows the whole rectangle as large as possible", () => {
  const camera = fitCamera({ x: 1000, y: 1000, width: 800, height: 400 }, ZERO_INSETS, bounds);
  expect(getVisibleRect(camera, bounds.viewport)).toEqual({ x: 1000, y: 400, width: 800, height: 1600 });
});

test("fitting an empty rectangle stops at the maximum scale", () => {
  expect(fitCamera({ x: 1000, y: 1000, width: 0, height: 0 }, ZERO_INSETS, bounds).scale).toBe(8);
});
