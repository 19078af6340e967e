import type { MapPoint, MapPointType } from "@/domain/game/types";
import { findDoubleTappedCollectibles, findTappedPoint } from "./hitTest";
import type { MarkerLayout } from "./markerLayout";

const ORIGIN = { x: 0, y: 0 };

function createPoint(type: MapPointType, x: number): MapPoint {
  return { id: `${type}-${x}`, type, x, y: 0, z: 0 };
}

/** One metre is one dp. */
function createLayout(dotPoints: MapPoint[], badgePoints: MapPoint[] = []): MarkerLayout {
  const toMarker = (point: MapPoint) => ({ point, x: point.x, y: point.y });
  const frame = { rect: { ...ORIGIN, width: 400, height: 400 }, scale: 1 };
  return { frame, dots: dotPoints.map(toMarker), badges: badgePoints.map(toMarker), dotRadius: 3 };
}

describe("findTappedPoint", () => {
  test("returns the nearest dot", () => {
    expect(findTappedPoint(createLayout([createPoint("slug", 15), createPoint("node", 6)]), ORIGIN)?.type).toBe("node");
  });

  test("prefers a badge to the dot that it covers", () => {
    const layout = createLayout([createPoint("slug", 0)], [createPoint("node", 10)]);
    expect(findTappedPoint(layout, ORIGIN)?.type).toBe("node");
  });

  test("returns null beyond the touch target", () => {
    expect(findTappedPoint(createLayout([createPoint("node", 23)]), ORIGIN)).toBeNull();
  });
});

describe("findDoubleTappedCollectibles", () => {
  test("returns a lone collectible", () => {
    const slug = createPoint("slug", 5);
    expect(findDoubleTappedCollectibles(createLayout([slug, createPoint("sphere", 40)]), ORIGIN)).toEqual([slug]);
  });

  test("returns every collectible under the finger, nearest first", () => {
    const [sphere, slug] = [createPoint("sphere", 12), createPoint("slug", 2)];
    expect(findDoubleTappedCollectibles(createLayout([sphere, slug]), ORIGIN)).toEqual([slug, sphere]);
  });

  test("returns nothing when a node is nearer than the only collectible", () => {
    const layout = createLayout([createPoint("slug", 15), createPoint("node", 2)]);
    expect(findDoubleTappedCollectibles(layout, ORIGIN)).toEqual([]);
  });

  test("returns nothing when there are too many to choose from", () => {
    const slugs = Array.from({ length: 7 }, (_, x) => createPoint("slug", x));
    expect(findDoubleTappedCollectibles(createLayout(slugs), ORIGIN)).toEqual([]);
  });
});
