import { loadBundledMap } from "@/domain/game/bundledData";
import { createWorldData } from "@/domain/world/worldData";
import {
  CLAIMED_LAYER_ID,
  DEFAULT_LAYER_SETTINGS,
  filterVisiblePoints,
  hideAllLayers,
  isolateLayers,
  listPointLayers,
  revealPoint,
  toggleLayer,
  togglePurity,
  type LayerSettings,
} from "./layers";

const IRON_ID = "Desc_OreIron_C";
const { points } = loadBundledMap();
const layers = listPointLayers(points);
const claimedNode = points.find((point) => point.resourceId === IRON_ID && point.purity === "pure")!;
const collectedSlug = points.find((point) => point.type === "slug")!;
const marks = createWorldData({
  claims: [{ pointId: claimedNode.id, minerTier: 1, clockPct: 100, claimedAt: "", source: "manual" }],
  collected: [{ pointId: collectedSlug.id, collectedAt: "", source: "manual" }],
});

function getVisiblePoints(settings: LayerSettings) {
  return filterVisiblePoints(points, marks, settings);
}

test("all 2,389 points are visible by default", () => {
  expect(getVisiblePoints(DEFAULT_LAYER_SETTINGS)).toHaveLength(2389);
});

test("the well layer counts each well once", () => {
  expect(layers.find(({ id }) => id === "wellCore")?.points).toHaveLength(17);
});

test("hiding the well layer hides the satellites too", () => {
  expect(getVisiblePoints(toggleLayer(DEFAULT_LAYER_SETTINGS, "wellCore"))).toHaveLength(2389 - 17 - 118);
});

test("hiding a purity hides only the points of that purity", () => {
  expect(getVisiblePoints(togglePurity(DEFAULT_LAYER_SETTINGS, "impure"))).toEqual(
    points.filter(({ purity }) => purity !== "impure"),
  );
});

test("hiding all layers leaves no point", () => {
  expect(getVisiblePoints(hideAllLayers(DEFAULT_LAYER_SETTINGS, layers))).toEqual([]);
});

test("an isolated resource includes its claimed nodes", () => {
  expect(getVisiblePoints(isolateLayers(DEFAULT_LAYER_SETTINGS, layers, [IRON_ID]))).toEqual(
    points.filter(({ resourceId }) => resourceId === IRON_ID),
  );
});

test("the isolated claimed layer shows exactly the claimed points", () => {
  expect(getVisiblePoints(isolateLayers(DEFAULT_LAYER_SETTINGS, layers, [CLAIMED_LAYER_ID]))).toEqual([claimedNode]);
});

test("hiding the claimed layer hides a claimed node", () => {
  expect(getVisiblePoints(toggleLayer(DEFAULT_LAYER_SETTINGS, CLAIMED_LAYER_ID))).not.toContain(claimedNode);
});

test("hiding collected points hides a collected slug", () => {
  expect(getVisiblePoints({ ...DEFAULT_LAYER_SETTINGS, isCollectedHidden: true })).not.toContain(collectedSlug);
});

test.each([claimedNode, collectedSlug])("revealPoint makes a hidden $type visible", (point) => {
  const settings = hideAllLayers({ hiddenLayerIds: [], hiddenPurities: ["pure"], isCollectedHidden: true }, layers);
  expect(getVisiblePoints(revealPoint(settings, point, marks))).toContain(point);
});
