import { appendValue, indexById } from "./indexes";
import { assertTable, getProperty } from "./tableValidation";
import type { MapData, MapPoint, MapPointType, NodeOverride, Position } from "./types";

type PointDetails = Omit<MapPoint, "id" | "type" | keyof Position>;

/** The schema of assets/game/map-points.json. A point's id is `idPrefix` followed by its name. */
interface MapPointTable {
  idPrefix: string;
  points: readonly [name: string, type: MapPointType, x: number, y: number, z: number, details?: PointDetails][];
}

function isPointRow(row: unknown): boolean {
  return (
    Array.isArray(row) &&
    typeof row[0] === "string" &&
    typeof row[1] === "string" &&
    typeof row[2] === "number" &&
    typeof row[3] === "number" &&
    typeof row[4] === "number"
  );
}

function assertMapPointTable(table: unknown): asserts table is MapPointTable {
  if (typeof getProperty(table, "idPrefix") !== "string") throw new Error('Map point table has no "idPrefix"');
  assertTable(table, "points", isPointRow);
}

function indexPoints(points: readonly MapPoint[]): MapData {
  const satellitesByWellId = new Map<string, MapPoint[]>();
  for (const point of points) if (point.wellId) appendValue(satellitesByWellId, point.wellId, point);
  return { points, pointsById: indexById(points), satellitesByWellId };
}

/** Indexes the parsed content of assets/game/map-points.json. Throws if `table` is malformed. */
export function createMapData(table: unknown): MapData {
  assertMapPointTable(table);
  return indexPoints(
    table.points.map(([name, type, x, y, z, details]) => ({ id: table.idPrefix + name, type, x, y, z, ...details })),
  );
}

/**
 * Applies a world's randomised resources and purities. A well has one resource, so an override of its core also
 * applies to its satellites. A field that the point does not have (the resource of a geyser) is ignored.
 */
export function applyNodeOverrides(map: MapData, overrides: Iterable<NodeOverride>): MapData {
  const overridesByPointId = new Map(Array.from(overrides, (override) => [override.pointId, override]));
  if (overridesByPointId.size === 0) return map;

  return indexPoints(
    map.points.map((point) => {
      const override = overridesByPointId.get(point.id);
      const wellOverride = point.wellId ? overridesByPointId.get(point.wellId) : undefined;
      if (!override && !wellOverride) return point;
      return {
        ...point,
        resourceId: point.resourceId && (wellOverride?.resourceId ?? override?.resourceId ?? point.resourceId),
        purity: point.purity && (override?.purity ?? point.purity),
      };
    }),
  );
}
