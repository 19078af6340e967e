import type { MapPoint } from "@/domain/game/types";
import { getDistance } from "@/domain/map/geometry";
import { getRegionAt } from "@/domain/map/terrain";
import { createWorldData } from "@/domain/world/worldData";
import { completeTask } from "@/test/completeTask";
import {
  applyWrites,
  createClaimRow,
  createContextAtTier,
  CRUDE_OIL_ID,
  findPoint,
  IRON_ORE_ID,
  listPoints,
  mapData,
  NOW,
} from "@/test/mapFixtures";
import { createRandom } from "@/test/random";
import { findSites, getClaimSiteWrites } from "./findSites";

const COPPER_ORE_ID = "Desc_OreCopper_C";
const COAL_ID = "Desc_Coal_C";
const player = { x: 0, y: -1050 };

function searchSites(tier: number, rates: Record<string, number>, claimedPoints: MapPoint[] = [], clockPct = 100) {
  const { claims } = createWorldData({ claims: claimedPoints.map((point) => createClaimRow(point)) });
  const demands = Object.entries(rates).map(([resourceId, ratePerMin]) => ({ resourceId, ratePerMin, clockPct }));
  return completeTask(findSites(createContextAtTier(tier), claims, demands, player));
}

function getSites(...parameters: Parameters<typeof searchSites>) {
  const result = searchSites(...parameters);
  if (result.status !== "found") throw new Error(`The search has status "${result.status}", expected "found".`);
  return result.sites;
}

// Miner Mk.1 on a Mk.1 belt at tier 1, and Miner Mk.2 on a Mk.3 belt at tier 4.
test.each([
  [1, { impure: 30, normal: 60, pure: 60 }],
  [4, { impure: 60, normal: 120, pure: 240 }],
])("at tier %d the nodes of every site cover seeded demands, and none is redundant", (tier, ratesByPurity) => {
  const random = createRandom(tier);
  for (let index = 0; index < 10; index++) {
    const demand = Object.fromEntries([IRON_ORE_ID, COPPER_ORE_ID, COAL_ID].map((id) => [id, 1 + 500 * random()]));
    for (const { nodes } of getSites(tier, demand)) {
      for (const [resourceId, demandPerMin] of Object.entries(demand)) {
        const rates = nodes
          .filter(({ point }) => point.resourceId === resourceId)
          .map(({ point }) => ratesByPurity[point.purity!]);
        const supplyPerMin = rates.reduce((sum, rate) => sum + rate, 0);
        expect(supplyPerMin).toBeGreaterThanOrEqual(demandPerMin);
        expect(supplyPerMin - Math.min(...rates)).toBeLessThan(demandPerMin);
      }
    }
  }
});

test("the first site for two resources is their closest pair of nodes", () => {
  const distances = listPoints({ resourceId: IRON_ORE_ID }).flatMap((iron) =>
    listPoints({ resourceId: COAL_ID }).map((coal) => getDistance(iron, coal)),
  );
  expect(getSites(4, { [IRON_ORE_ID]: 30, [COAL_ID]: 30 })[0].radiusM).toBeCloseTo(Math.min(...distances) / 2);
});

test("three sites are returned, tightest first", () => {
  const radii = getSites(4, { [IRON_ORE_ID]: 600, [COPPER_ORE_ID]: 200 }).map(({ radiusM }) => radiusM);
  expect(radii).toHaveLength(3);
  expect(radii).toEqual([...radii].sort((a, b) => a - b));
});

test("of the single nodes that suffice, the one nearest the player is first", () => {
  expect(getSites(4, { [IRON_ORE_ID]: 240 })[0].nodes.map(({ point }) => point.id)).toEqual([
    expect.stringMatching(/Node462$/),
  ]);
});

test("a compact site near the player is offered before a tighter one far away", () => {
  const createPair = (x: number, radiusM: number) =>
    [-radiusM, radiusM].map((y) => ({ ...findPoint({ resourceId: IRON_ORE_ID, purity: "normal" }), x, y }));
  const points = [createPair(3000, 5), createPair(2000, 10), createPair(1000, 15), createPair(0, 40)].flat();
  const context = { ...createContextAtTier(1), mapData: { ...mapData, points } };
  const demands = [{ resourceId: IRON_ORE_ID, ratePerMin: 120, clockPct: 100 }];
  expect(completeTask(findSites(context, new Map(), demands, { x: 0, y: 0 }))).toMatchObject({
    sites: [{ radiusM: 5 }, { radiusM: 15 }, { radiusM: 40 }],
  });
});

test("without a player, the single nodes are in starting areas", () => {
  const demands = [{ resourceId: IRON_ORE_ID, ratePerMin: 60, clockPct: 100 }];
  const result = completeTask(findSites(createContextAtTier(1), new Map(), demands, null));
  const regions = result.status === "found" ? result.sites.map(({ centre }) => getRegionAt(centre)) : [];
  expect(regions.map(({ isStartingArea }) => isStartingArea)).toEqual([true, true, true]);
});

test("neighbouring nodes do not count as different sites", () => {
  const [first, second] = getSites(4, { [IRON_ORE_ID]: 30 });
  expect(getDistance(first.centre, second!.centre)).toBeGreaterThanOrEqual(300);
});

test("neighbouring nodes are separate sites once no others are free", () => {
  const nodes = listPoints({ resourceId: IRON_ORE_ID });
  const isNeighbour = (node: MapPoint, other: MapPoint) => other !== node && getDistance(node, other) < 100;
  const first = nodes.find((node) => nodes.some((other) => isNeighbour(node, other)))!;
  const second = nodes.find((other) => isNeighbour(first, other));
  const claimedPoints = nodes.filter((node) => node !== first && node !== second);
  expect(getSites(4, { [IRON_ORE_ID]: 30 }, claimedPoints)).toHaveLength(2);
});

test("claimed nodes are not offered", () => {
  const claimedPoints = listPoints({ resourceId: IRON_ORE_ID, purity: "pure" });
  const points = getSites(4, { [IRON_ORE_ID]: 480 }, claimedPoints).flatMap(({ nodes }) =>
    nodes.map(({ point }) => point),
  );
  expect(points.filter((point) => claimedPoints.includes(point))).toEqual([]);
});

test("oil wells are not counted before the pressurizer is unlocked", () => {
  expect(searchSites(5, { [CRUDE_OIL_ID]: 4500 })).toMatchObject({ shortages: [{ supplyPerMin: 3960 }] });
});

test("a gas comes from a well", () => {
  expect(getSites(8, { Desc_NitrogenGas_C: 200 })[0].nodes).toMatchObject([{ point: { type: "wellCore" } }]);
});

test("a shortage names only the resources that fall short", () => {
  expect(searchSites(9, { [IRON_ORE_ID]: 60, Desc_OreUranium_C: 900 })).toMatchObject({
    status: "shortage",
    shortages: [{ resourceId: "Desc_OreUranium_C", demandPerMin: 900, supplyPerMin: 840 }],
  });
});

test("an empty demand needs no site", () => {
  expect(searchSites(1, {})).toEqual({ status: "noDemand" });
});

test("claiming a site claims each node with the best miner at the demand's clock", () => {
  const [site] = getSites(4, { [IRON_ORE_ID]: 700 }, [], 150);
  const data = createWorldData();
  expect([...applyWrites(data, getClaimSiteWrites(data, site, NOW)).claims.values()]).toEqual(
    site.nodes.map(({ point }) => createClaimRow(point, { minerTier: 2, clockPct: 150 })),
  );
});
