import { createWorldData } from "@/domain/world/worldData";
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
import { getClaimablePoint, getClaimOutput, getClaimWrites, getDefaultClaimSettings } from "./claims";
import { getClaimTotals, sortClaimedPoints } from "./claimTotals";

const context = createContextAtTier(9);
const pureIron = findPoint({ resourceId: IRON_ORE_ID, purity: "pure" });
const impureIron = findPoint({ resourceId: IRON_ORE_ID, purity: "impure" });
const pureOil = findPoint({ type: "node", resourceId: CRUDE_OIL_ID, purity: "pure" });
const pureGeyser = findPoint({ type: "geyser", purity: "pure" });
const well = findPoint({ type: "wellCore" });

describe("getClaimOutput", () => {
  test("a pure node with Miner Mk.3 at 250% gives 1,200/min", () => {
    expect(getClaimOutput(context, pureIron, { minerTier: 3, clockPct: 250 }).ratePerMin).toBe(1200);
  });

  test("a pure oil node gives 240/min, whatever the stored miner tier", () => {
    expect(getClaimOutput(context, pureOil, { minerTier: 3, clockPct: 100 }).ratePerMin).toBe(240);
  });

  test("a fractional clock scales the rate", () => {
    expect(getClaimOutput(context, impureIron, { minerTier: 2, clockPct: 62.5 }).ratePerMin).toBe(37.5);
  });

  test("a well gives the sum of its satellites at the pressurizer's clock", () => {
    const ratesByPurity = { impure: 30, normal: 60, pure: 120 };
    const baseRate = listPoints({ wellId: well.id }).reduce((sum, { purity }) => sum + ratesByPurity[purity!], 0);
    expect(getClaimOutput(context, well, { minerTier: null, clockPct: 150 }).ratePerMin).toBe(1.5 * baseRate);
  });

  test("a pure geyser generates 400 MW and extracts nothing", () => {
    const output = getClaimOutput(context, pureGeyser, { minerTier: null, clockPct: 100 });
    expect(output).toMatchObject({ generatedMW: 400, ratePerMin: 0 });
  });

  test("a rate above the best unlocked belt is flagged", () => {
    const output = getClaimOutput(createContextAtTier(1), pureIron, { minerTier: 1, clockPct: 100 });
    expect(output).toMatchObject({ ratePerMin: 120, deliverablePerMin: 60, exceededTransport: { tier: 1 } });
  });

  test("a rate equal to the belt's capacity is not flagged", () => {
    expect(getClaimOutput(context, pureIron, { minerTier: 3, clockPct: 250 }).exceededTransport).toBeNull();
  });

  test("oil is compared with the best pipe", () => {
    const output = getClaimOutput(createContextAtTier(5), pureOil, { minerTier: null, clockPct: 250 });
    expect(output).toMatchObject({ ratePerMin: 600, deliverablePerMin: 300 });
  });

  test("each satellite of a well has its own pipe", () => {
    const output = getClaimOutput(context, well, { minerTier: null, clockPct: 250 });
    expect(output.ratePerMin).toBeGreaterThan(600);
    expect(output.exceededTransport).toBeNull();
  });
});

describe("claiming", () => {
  test("a solid node defaults to the best unlocked miner", () => {
    expect(getDefaultClaimSettings(createContextAtTier(4), pureIron)).toEqual({ minerTier: 2, clockPct: 100 });
  });

  test("an oil node has no miner tier", () => {
    expect(getDefaultClaimSettings(context, pureOil).minerTier).toBeNull();
  });

  test("a satellite is claimed through its well", () => {
    expect(getClaimablePoint(mapData, findPoint({ wellId: well.id }))).toBe(well);
  });

  test("a collectible cannot be claimed", () => {
    expect(getClaimablePoint(mapData, findPoint({ type: "crashSite" }))).toBeNull();
  });

  test("editing an imported claim makes it manual and keeps its time", () => {
    const data = createWorldData({ claims: [createClaimRow(pureIron, { source: "import" })] });
    const writes = getClaimWrites(data, pureIron.id, { minerTier: 2, clockPct: 50 }, "2027-01-01T00:00:00.000Z");
    expect(applyWrites(data, writes).claims.get(pureIron.id)).toMatchObject({ source: "manual", claimedAt: NOW });
  });
});

describe("getClaimTotals", () => {
  test("rates are summed per resource, largest first, apart from generation", () => {
    const { claims } = createWorldData({
      claims: [pureIron, impureIron, pureOil, pureGeyser].map((point) => createClaimRow(point)),
    });
    const totals = getClaimTotals(context, claims);
    expect([...totals.ratePerMinByResourceId]).toEqual([
      [CRUDE_OIL_ID, 240],
      [IRON_ORE_ID, 150],
    ]);
    expect(totals).toMatchObject({ ratePerMin: 390, generatedMW: 400 });
  });

  test("a row for an unknown or unclaimable point is ignored", () => {
    const points = [{ id: "unknown" }, findPoint({ type: "slug" }), findPoint({ wellId: well.id })];
    const { claims } = createWorldData({ claims: points.map((point) => createClaimRow(point)) });
    expect(getClaimTotals(context, claims).claimedPoints).toEqual([]);
  });
});

test("claims are sorted by resource name, with geysers last", () => {
  const { claims } = createWorldData({ claims: [pureGeyser, pureIron, pureOil].map((point) => createClaimRow(point)) });
  const sortedPoints = sortClaimedPoints(context.game, getClaimTotals(context, claims).claimedPoints);
  expect(sortedPoints.map(({ point }) => point)).toEqual([pureOil, pureIron, pureGeyser]);
});
