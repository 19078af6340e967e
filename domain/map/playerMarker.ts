import type { Position } from "@/domain/game/types";
import { putRow, type RowWrite } from "@/domain/world/rowChanges";
import type { MarkerRow } from "@/domain/world/rows";
import { getSingleRow, type WorldData } from "@/domain/world/worldData";

export function getPlayerMarker(data: WorldData): MarkerRow | null {
  return getSingleRow(data, "marker");
}

export function getSetMarkerWrites({ x, y, z }: Position, setAt: string): RowWrite[] {
  return [putRow("marker", { x, y, z, setAt })];
}
