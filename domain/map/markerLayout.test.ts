import { loadBundledMap } from "@/domain/game/bundledData";
import { findTappedPoint } from "./hitTest";
import { layOutLabels } from "./labelLayout";
import { containsPoint, doRectanglesIntersect, MAP_BOUNDS } from "./mapBounds";
import { BADGE_RADII, layOutMarkers, toFramePoint, toWorldPoint } from "./markerLayout";
import { MAX_MAP_SCALE } from "./tiles";

const { points } = loadBundledMap();
const SCALES = [0.04, 0.055, 0.12, 0.3, 0.45, MAX_MAP_SCALE];
const CENTRAL_RECT = { x: -1000, y: -1500, width: 2000, height: 2000 };

function findPairs<Item>(items: readonly Item[], isMatch: (first: Item, second: Item) => boolean) {
  return items.flatMap((first, index) => items.slice(index + 1).filter((second) => isMatch(first, second)));
}

describe.each(SCALES)("at scale %f", (scale) => {
  const layout = layOutMarkers(points, { rect: CENTRAL_RECT, scale });

  test("each point in the frame has exactly one marker", () => {
    const markerIds = [...layout.badges, ...layout.dots].map(({ point }) => point.id);
    const expectedIds = points.filter((point) => containsPoint(CENTRAL_RECT, point)).map(({ id }) => id);
    expect(markerIds.sort()).toEqual(expectedIds.sort());
  });

  test("no two badges overlap", () => {
    const overlaps = findPairs(
      layout.badges,
      (first, second) =>
        Math.hypot(first.x - second.x, first.y - second.y) <
        BADGE_RADII[first.point.type] + BADGE_RADII[second.point.type],
    );
    expect(overlaps).toEqual([]);
  });

  test("no two labels overlap", () => {
    const labels = layOutLabels(layOutMarkers(points, { rect: MAP_BOUNDS, scale }));
    expect(labels.length).toBeGreaterThan(5);
    expect(findPairs(labels, (first, second) => doRectanglesIntersect(first.box, second.box))).toEqual([]);
  });

  test("frame and world coordinates round-trip", () => {
    const { x, y } = toWorldPoint(layout.frame, toFramePoint(layout.frame, { x: -412.5, y: 333.25 }));
    expect(x).toBeCloseTo(-412.5, 6);
    expect(y).toBeCloseTo(333.25, 6);
  });
});

test("the whole map shows only dots", () => {
  expect(layOutMarkers(points, { rect: MAP_BOUNDS, scale: 0.055 }).badges).toEqual([]);
});

test("a sparse layer has badges at a scale where all layers together have none", () => {
  const frame = { rect: MAP_BOUNDS, scale: 0.1 };
  const geysers = points.filter(({ type }) => type === "geyser");
  expect(layOutMarkers(points, frame).badges).toEqual([]);
  expect(layOutMarkers(geysers, frame).badges.length).toBeGreaterThan(20);
});

test("a highlighted point is a badge on the whole map", () => {
  const { badges } = layOutMarkers(points, { rect: MAP_BOUNDS, scale: 0.055 }, [points[0]!]);
  expect(badges.map(({ point }) => point)).toEqual([points[0]]);
});

test("every point can be tapped at the largest scale", () => {
  const layout = layOutMarkers(points, { rect: MAP_BOUNDS, scale: MAX_MAP_SCALE });
  const unreachableIds = [...layout.badges, ...layout.dots]
    .filter((marker) => findTappedPoint(layout, toWorldPoint(layout.frame, marker)) !== marker.point)
    .map(({ point }) => point.id);
  expect(unreachableIds).toEqual([]);
});
