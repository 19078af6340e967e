import svgpath from "svgpath";
import type { MapPoint } from "@/domain/game/types";
import { createWorldData } from "@/domain/world/worldData";
import { createMarkerPathBuilder } from "./markerPaths";

const buildPaths = createMarkerPathBuilder(() => "M256 256L512 256");
const NO_MARKS = createWorldData();

function createMarker(id: string, fields: Partial<MapPoint>, x = 0) {
  const point: MapPoint = { id, type: "node", x: 0, y: 0, z: 0, ...fields };
  return { point, x, y: 0 };
}

test("markers with the same appearance share one path", () => {
  const dots = [createMarker("a", { resourceId: "iron" }, 1), createMarker("b", { resourceId: "iron" }, 2)];
  expect(buildPaths({ dots, badges: [] }, NO_MARKS).groups.map((group) => group.dots)).toEqual(["M10 0l1 1M20 0l1 1"]);
});

test("collected markers form a separate group underneath", () => {
  const dots = [createMarker("a", { type: "sphere" }), createMarker("b", { type: "sphere" })];
  const marks = createWorldData({ collected: [{ pointId: "b", collectedAt: "", source: "manual" }] });
  expect(buildPaths({ dots, badges: [] }, marks).groups.map(({ isCollected }) => isCollected)).toEqual([true, false]);
});

test("a glyph is centred on its badge", () => {
  const [group] = buildPaths({ dots: [], badges: [createMarker("a", {}, 50)] }, NO_MARKS).groups;
  expect(svgpath(group!.glyphs).abs().toString()).toBe("M500 0M500 0L588.4 0");
});

test.each([
  ["impure", 1],
  ["normal", 2],
  ["pure", 3],
] as const)("a %s node has %i pips", (purity, pipCount) => {
  const { pips } = buildPaths({ dots: [], badges: [createMarker("a", { purity })] }, NO_MARKS);
  expect(pips.match(/h/g)).toHaveLength(pipCount);
});

test("only a claimed badge has a flag", () => {
  const claims = [{ pointId: "b", minerTier: 1, clockPct: 100, claimedAt: "", source: "manual" } as const];
  const badges = [createMarker("a", {}, 10), createMarker("b", {}, 90)];
  expect(buildPaths({ dots: [], badges }, createWorldData({ claims })).flags.match(/M\d+/g)).toEqual(["M900"]);
});
