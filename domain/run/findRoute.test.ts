import type { Position } from "@/domain/game/types";
import { getRandomPosition, listPoints } from "@/test/mapFixtures";
import { createRandom } from "@/test/random";
import { findRoute, getRouteLength } from "./findRoute";

const STOP_COUNT = 8;
const SEEDS = Array.from({ length: 12 }, (_, index) => index + 1);
const { sqrt } = Math;

/** Tries every ordered selection of `stopCount` points, except those that already exceed `limit`. */
function findShortestLength(origin: Position, points: Position[], stopCount: number, limit: number): number {
  if (stopCount === 0) return 0;
  let shortestLength = limit;
  for (const point of points) {
    const distance = sqrt((point.x - origin.x) ** 2 + (point.y - origin.y) ** 2 + (point.z - origin.z) ** 2);
    if (distance >= shortestLength) continue;
    const otherPoints = points.filter((other) => other !== point);
    const length = distance + findShortestLength(point, otherPoints, stopCount - 1, shortestLength - distance);
    if (length < shortestLength) shortestLength = length;
  }
  return shortestLength;
}

function getRatioToOptimum(origin: Position, points: Position[]) {
  const route = findRoute(origin, points, STOP_COUNT);
  expect(new Set(route).size).toBe(STOP_COUNT);
  const length = getRouteLength([origin, ...route]);
  return length / findShortestLength(origin, points, STOP_COUNT, 1.01 * length);
}

test.each([8, 16])("8 stops of %d seeded points are within 5%% of the brute-force optimum", (pointCount) => {
  for (const seed of SEEDS) {
    const random = createRandom(seed);
    const points = Array.from({ length: pointCount }, () => getRandomPosition(random));
    expect(getRatioToOptimum(getRandomPosition(random), points)).toBeLessThanOrEqual(1.05);
  }
});

test("8 of the map's crash sites are within 5% of the brute-force optimum", () => {
  const random = createRandom(6);
  const ratios = SEEDS.map(() => getRatioToOptimum(getRandomPosition(random), listPoints({ type: "crashSite" })));
  expect(Math.max(...ratios)).toBeLessThanOrEqual(1.05);
});

test("a dense cluster is preferred to nearer but scattered points", () => {
  const cluster = [500, 510, 520].map((x) => ({ x, y: 0, z: 0 }));
  const scattered = [-100, -400, -700].map((x) => ({ x, y: 0, z: 0 }));
  expect(findRoute({ x: 0, y: 0, z: 0 }, [...scattered, ...cluster], 3)).toEqual(cluster);
});

test("a route finishes one level before it climbs to the next", () => {
  const points = [10, 20, 30, 40].map((x, index) => ({ x, y: 0, z: (index % 2) * 200 }));
  expect(findRoute({ x: 0, y: 0, z: 0 }, points, 4).map(({ z }) => z)).toEqual([0, 0, 200, 200]);
});

test("a route has 30 distinct stops when 30 are requested", () => {
  expect(new Set(findRoute({ x: 0, y: -1050, z: 0 }, listPoints({ type: "slug" }), 30)).size).toBe(30);
});

test("every point is visited when there are fewer than requested, even in distant clusters", () => {
  const points = Array.from({ length: 28 }, (_, index) => ({ x: (index % 2) * 3000 + index, y: 0, z: 0 }));
  expect(new Set(findRoute({ x: 0, y: 0, z: 0 }, points, 30)).size).toBe(28);
});

test("points at one position are separate stops", () => {
  const points = ["a", "b", "c"].map((id) => ({ id, x: 5, y: 5, z: 0 }));
  expect(new Set(findRoute({ x: 5, y: 5, z: 0 }, points, 3)).size).toBe(3);
});

test("the route is empty without points", () => {
  expect(findRoute({ x: 0, y: 0, z: 0 }, [], 5)).toEqual([]);
});
