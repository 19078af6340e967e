import { dequal } from "dequal/lite";
import type { MapData, NodeOverride, Purity, WorldSettings } from "@/domain/game/types";
import { DEFAULT_WORLD_SETTINGS } from "@/domain/game/worldSettings";
import { deleteRow, putRow, type RowWrite } from "./rowChanges";
import { getSingleRow, type WorldData } from "./worldData";

export function getWorldSettings(data: WorldData): WorldSettings {
  return getSingleRow(data, "worldSettings") ?? DEFAULT_WORLD_SETTINGS;
}

export function hasCustomSettings(data: WorldData): boolean {
  return data.nodeOverrides.size > 0 || !dequal(getWorldSettings(data), DEFAULT_WORLD_SETTINGS);
}

export function getNodeOverrideWrite(
  data: WorldData,
  pointId: string,
  fields: Partial<Omit<NodeOverride, "pointId">>,
): RowWrite {
  return putRow("nodeOverrides", {
    pointId,
    resourceId: null,
    purity: null,
    ...data.nodeOverrides.get(pointId),
    ...fields,
  });
}

/** The game's purity setting covers nodes and well satellites, and leaves geysers unchanged. */
export function getUniformPurityWrites(data: WorldData, mapData: MapData, purity: Purity): RowWrite[] {
  return mapData.points
    .filter(({ type }) => type === "node" || type === "wellSatellite")
    .map(({ id }) => getNodeOverrideWrite(data, id, { purity }));
}

export function getResetNodeWrites(data: WorldData): RowWrite[] {
  return [...data.nodeOverrides.values()].map((row) => deleteRow("nodeOverrides", row));
}
