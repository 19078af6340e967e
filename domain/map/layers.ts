import type { MapPoint, Purity } from "@/domain/game/types";
import type { PointMarks } from "./nearestSearch";

export const CLAIMED_LAYER_ID = "claimed";
export const PLAYER_LAYER_ID = "player";

/** Stores what is hidden, so that a layer added by a game update starts visible. */
export interface LayerSettings {
  hiddenLayerIds: readonly string[];
  hiddenPurities: readonly Purity[];
  isCollectedHidden: boolean;
}

export const DEFAULT_LAYER_SETTINGS: LayerSettings = {
  hiddenLayerIds: [],
  hiddenPurities: [],
  isCollectedHidden: false,
};

export interface PointLayer {
  id: string;
  /** Supplies the name and the glyph of the layer. */
  samplePoint: MapPoint;
  /** Excludes well satellites, so that a well counts once. */
  points: MapPoint[];
}

/** Nodes have one layer per resource and slugs one per colour; a well shares its layer with its satellites. */
function getLayerId(point: MapPoint): string {
  if (point.type === "node") return point.resourceId ?? point.type;
  if (point.type === "wellSatellite") return "wellCore";
  return point.slugColour ?? point.type;
}

/** Returns the layers of `points`, the most numerous first. */
export function listPointLayers(points: readonly MapPoint[]): PointLayer[] {
  const layersById = new Map<string, PointLayer>();
  for (const point of points) {
    if (point.type === "wellSatellite") continue;
    const id = getLayerId(point);
    const layer = layersById.get(id);
    if (layer) layer.points.push(point);
    else layersById.set(id, { id, samplePoint: point, points: [point] });
  }
  return [...layersById.values()].sort((first, second) => second.points.length - first.points.length);
}

/**
 * The claimed layer filters the claimed points of the visible layers; alone, it shows every claimed point.
 * Returns `points` itself when nothing is hidden, so that a new mark does not lay the markers out again.
 */
export function filterVisiblePoints(
  points: readonly MapPoint[],
  { collected, claims }: PointMarks,
  { hiddenLayerIds, hiddenPurities, isCollectedHidden }: LayerSettings,
): readonly MapPoint[] {
  if (hiddenLayerIds.length === 0 && hiddenPurities.length === 0 && !isCollectedHidden) return points;
  const hiddenIds = new Set(hiddenLayerIds);
  const isClaimedHidden = hiddenIds.has(CLAIMED_LAYER_ID);
  const isClaimed = (point: MapPoint): boolean => claims.has(point.wellId ?? point.id);
  const layerPoints = points.filter((point) => !hiddenIds.has(getLayerId(point)));
  return (layerPoints.length > 0 ? layerPoints : points.filter(isClaimed)).filter(
    (point) =>
      !(point.purity && hiddenPurities.includes(point.purity)) &&
      !(isCollectedHidden && collected.has(point.id)) &&
      !(isClaimedHidden && isClaimed(point)),
  );
}

function toggleValue<Value>(values: readonly Value[], value: Value): Value[] {
  return values.includes(value) ? values.filter((other) => other !== value) : [...values, value];
}

export function toggleLayer(settings: LayerSettings, layerId: string): LayerSettings {
  return { ...settings, hiddenLayerIds: toggleValue(settings.hiddenLayerIds, layerId) };
}

export function togglePurity(settings: LayerSettings, purity: Purity): LayerSettings {
  return { ...settings, hiddenPurities: toggleValue(settings.hiddenPurities, purity) };
}

export function showAllLayers(settings: LayerSettings): LayerSettings {
  return { ...settings, hiddenLayerIds: [], hiddenPurities: [] };
}

/** Hides every point. The player marker keeps its setting. */
export function hideAllLayers(settings: LayerSettings, layers: readonly PointLayer[]): LayerSettings {
  const playerLayerIds = settings.hiddenLayerIds.filter((id) => id === PLAYER_LAYER_ID);
  return { ...settings, hiddenLayerIds: [...layers.map(({ id }) => id), CLAIMED_LAYER_ID, ...playerLayerIds] };
}

export function showLayers(settings: LayerSettings, layerIds: readonly string[]): LayerSettings {
  return { ...settings, hiddenLayerIds: settings.hiddenLayerIds.filter((id) => !layerIds.includes(id)) };
}

/** Shows the points of `layerIds`, claimed or not, and no others. */
export function isolateLayers(
  settings: LayerSettings,
  layers: readonly PointLayer[],
  layerIds: readonly string[],
): LayerSettings {
  return showLayers(hideAllLayers(settings, layers), [...layerIds, CLAIMED_LAYER_ID]);
}

/** Turns on whatever hides `point`, and nothing else. */
export function revealPoint(settings: LayerSettings, point: MapPoint, marks: PointMarks): LayerSettings {
  const claimedLayerIds = marks.claims.has(point.wellId ?? point.id) ? [CLAIMED_LAYER_ID] : [];
  return {
    ...showLayers(settings, [getLayerId(point), ...claimedLayerIds]),
    hiddenPurities: settings.hiddenPurities.filter((purity) => purity !== point.purity),
    isCollectedHidden: settings.isCollectedHidden && !marks.collected.has(point.id),
  };
}
