import type { Position } from "@/domain/game/types";
import { completeTask } from "@/test/completeTask";
import { getRandomPosition, listPoints } from "@/test/mapFixtures";
import { createRandom } from "@/test/random";
import { findRoute } from "./findRoute";
import { getRouteLength } from "./legLength";

const STOP_COUNT = 8;
const SEEDS = Array.from({ length: 12 }, (_, index) => index + 1);
const { sqrt } = Math;

function getRoute<Point extends Position>(origin: Position, points: Point[], stopCount: number) {
  return completeTask(findRoute(origin, points, stopCount));
}

function getDistance(from: Position, to: Position) {
  return sqrt((to.x - from.x) ** 2 + (to.y - from.y) ** 2 + (to.z - from.z) ** 2);
}

/** Tries every ordered selection of `stopCount` points, except those that already exceed `limit`. */
function findShortestLength(origin: Position, points: Position[], stopCount: number, limit: number): number {
  if (stopCount === 0) return 0;
  let shortestLength = limit;
  for (const point of points) {
    const distance = getDistance(origin, point);
    if (distance >= shortestLength) continue;
    const otherPoints = points.filter((other) => other !== point && getDistance(point, other) < shortestLength);
    const length = distance + findShortestLength(point, otherPoints, stopCount - 1, shortestLength - distance);
    if (length < shortestLength) shortestLength = length;
  }
  return shortestLength;
}

function getRatioToOptimum(origin: Position, points: Position[]) {
  const route = getRoute(origin, points, STOP_COUNT);
  expect(new Set(route).size).toBe(STOP_COUNT);
  const length = getRouteLength([origin, ...route]);
  return length / findShortestLength(origin, points, STOP_COUNT, 1.01 * length);
}

test.each([8, 16])("8 stops of %d seeded points are the brute-force optimum", (pointCount) => {
  for (const seed of SEEDS) {
    const random = createRandom(seed);
    const points = Array.from({ length: pointCount }, () => getRandomPosition(random));
    expect(getRatioToOptimum(getRandomPosition(random), points)).toBeCloseTo(1, 9);
  }
});

test.each(["crashSite", "slug"] as const)("8 of the map's %s points are the brute-force optimum", (type) => {
  const random = createRandom(6);
  const ratios = SEEDS.map(() => getRatioToOptimum(getRandomPosition(random), listPoints({ type })));
  expect(Math.max(...ratios)).toBeCloseTo(1, 9);
});

test("the route reaches a cluster that lies beyond a hundred nearer points", () => {
  const ring = Array.from({ length: 100 }, (_, index) => ({
    x: 990 * Math.cos(index),
    y: 990 * Math.sin(index),
    z: 0,
  }));
  const cluster = [1000, 1001, 1002].map((z) => ({ x: 0, y: 0, z }));
  expect(getRoute({ x: 0, y: 0, z: 0 }, [...ring, ...cluster], 3)).toEqual(cluster);
});

test("a dense cluster is preferred to nearer but scattered points", () => {
  const cluster = [500, 510, 520].map((x) => ({ x, y: 0, z: 0 }));
  const scattered = [-100, -400, -700].map((x) => ({ x, y: 0, z: 0 }));
  expect(getRoute({ x: 0, y: 0, z: 0 }, [...scattered, ...cluster], 3)).toEqual(cluster);
});

test("a route finishes one level before it climbs to the next", () => {
  const points = [10, 20, 30, 40].map((x, index) => ({ x, y: 0, z: (index % 2) * 200 }));
  expect(getRoute({ x: 0, y: 0, z: 0 }, points, 4).map(({ z }) => z)).toEqual([0, 0, 200, 200]);
});

test("a route has 30 distinct stops when 30 are requested", () => {
  expect(new Set(getRoute({ x: 0, y: -1050, z: 0 }, listPoints({ type: "slug" }), 30)).size).toBe(30);
});

test("every point is visited when there are fewer than requested, even in distant clusters", () => {
  const points = Array.from({ length: 28 }, (_, index) => ({ x: (index % 2) * 3000 + index, y: 0, z: 0 }));
  expect(new Set(getRoute({ x: 0, y: 0, z: 0 }, points, 30)).size).toBe(28);
});

test("points at one position are separate stops", () => {
  const points = ["a", "b", "c"].map((id) => ({ id, x: 5, y: 5, z: 0 }));
  expect(new Set(getRoute({ x: 5, y: 5, z: 0 }, points, 3)).size).toBe(3);
});

test("the route is empty without points", () => {
  expect(getRoute({ x: 0, y: 0, z: 0 }, [], 5)).toEqual([]);
});
