import type { MapPoint } from "@/domain/game/types";
import { createWorldData } from "@/domain/world/worldData";
import {
  createClaimRow,
  createCollectedRow,
  findPoint,
  getRandomPosition,
  IRON_ORE_ID,
  listPoints,
  mapData,
} from "@/test/mapFixtures";
import { createRandom } from "@/test/random";
import { getOffset } from "./geometry";
import type { Point2D } from "./mapBounds";
import { findNearestPoint, type PointFilter } from "./nearestSearch";

const noMarks = createWorldData();
const player = { x: 0, y: -1050, z: 0 };
const pureIron: PointFilter = { types: ["node"], resourceId: IRON_ORE_ID, purity: "pure" };

function sortByDistance(points: MapPoint[], { x, y }: Point2D) {
  return points.sort((a, b) => (a.x - x) ** 2 + (a.y - y) ** 2 - ((b.x - x) ** 2 + (b.y - y) ** 2));
}

test("the pure iron node nearest (0, -1050) is BP_ResourceNode462, 529 m north-west at altitude 80 m", () => {
  const point = findNearestPoint(mapData, noMarks, player, pureIron)!;
  const { distanceM, direction } = getOffset(player, point);
  expect(point.id).toMatch(/\bBP_ResourceNode462$/);
  expect([Math.round(distanceM), direction, Math.round(point.z)]).toEqual([529, "northWest", 80]);
});

test.each<Partial<MapPoint>>([
  { type: "node", resourceId: "Desc_Coal_C" },
  { type: "node", resourceId: IRON_ORE_ID, purity: "impure" },
  { type: "slug", slugColour: "purple" },
  { type: "geyser", purity: "pure" },
  { type: "crashSite" },
])("the nearest %j equals brute force on seeded positions", (fields) => {
  const random = createRandom(4);
  for (let index = 0; index < 40; index++) {
    const origin = getRandomPosition(random);
    const expected = sortByDistance(listPoints(fields), origin)[0];
    expect(findNearestPoint(mapData, noMarks, origin, { ...fields, types: [fields.type!] })).toBe(expected);
  }
});

test("excluding the earlier results gives the next nearest", () => {
  const [first, second, third] = sortByDistance(listPoints({ resourceId: IRON_ORE_ID, purity: "pure" }), player);
  expect(findNearestPoint(mapData, noMarks, player, pureIron, [first!.id, second!.id])).toBe(third);
});

test("isUncollectedOnly passes over a collected point", () => {
  const [first, second] = sortByDistance(listPoints({ type: "slug" }), player);
  const marks = createWorldData({ collected: [createCollectedRow(first!)] });
  expect(findNearestPoint(mapData, marks, player, { types: ["slug"], isUncollectedOnly: true })).toBe(second);
});

test("a collected point matches without isUncollectedOnly", () => {
  const slug = findPoint({ type: "slug" });
  const marks = createWorldData({ collected: [createCollectedRow(slug)] });
  expect(findNearestPoint(mapData, marks, slug, { types: ["slug"] })).toBe(slug);
});

test("isUnclaimedOnly passes over the satellites of a claimed well", () => {
  const core = findPoint({ type: "wellCore" });
  const marks = createWorldData({ claims: [createClaimRow(core)] });
  const point = findNearestPoint(mapData, marks, core, { types: ["wellSatellite"], isUnclaimedOnly: true })!;
  expect(point.wellId).not.toBe(core.id);
});

test("the result is null when nothing matches", () => {
  expect(findNearestPoint(mapData, noMarks, player, { ...pureIron, resourceId: "Desc_OreUranium_C" })).toBeNull();
});
