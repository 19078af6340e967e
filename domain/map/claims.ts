import type { Availability } from "@/domain/game/availability";
import {
  DEFAULT_CLOCK_PCT,
  GEOTHERMAL_GENERATOR_ID,
  OIL_EXTRACTOR_ID,
  WELL_EXTRACTOR_ID,
  WELL_PRESSURIZER_ID,
} from "@/domain/game/constants";
import { getExtractorRatePerMin } from "@/domain/game/formulas";
import { getItem, getMachine, getMiner, isFluid } from "@/domain/game/lookups";
import type { GameData, Machine, MapData, MapPoint, Transport } from "@/domain/game/types";
import { deleteRow, putRow, type RowWrite } from "@/domain/world/rowChanges";
import type { ClaimRow } from "@/domain/world/rows";
import type { WorldData } from "@/domain/world/worldData";

export interface ClaimContext {
  game: GameData;
  mapData: MapData;
  availability: Availability;
}

export type ClaimSettings = Pick<ClaimRow, "minerTier" | "clockPct">;

export interface ClaimOutput {
  /** The miner, Oil Extractor, well pressurizer or Geothermal Generator on the point. */
  machine: Machine;
  /** The sum over the satellites for a well, and 0 for a geyser. */
  ratePerMin: number;
  /** The average output of a geyser, and 0 for any other point. */
  generatedMW: number;
  /** The part of `ratePerMin` that the best unlocked belt or pipe carries, with one line per extractor. */
  deliverablePerMin: number;
  /** The belt or pipe that an extractor's output exceeds, or null if it carries all of it. */
  exceededTransport: Transport | null;
}

/** Returns the point that a claim of `point` is stored on: the core for a well satellite, null for a collectible. */
export function getClaimablePoint(mapData: MapData, point: MapPoint): MapPoint | null {
  if (point.wellId) return mapData.pointsById.get(point.wellId) ?? null;
  return point.type === "node" || point.type === "wellCore" || point.type === "geyser" ? point : null;
}

export function isSolidNode(game: GameData, point: MapPoint): boolean {
  return point.type === "node" && point.resourceId !== undefined && !isFluid(getItem(game, point.resourceId));
}

/** The best unlocked miner, at 100% clock. */
export function getDefaultClaimSettings({ game, availability }: ClaimContext, point: MapPoint): ClaimSettings {
  const minerTier = isSolidNode(game, point) ? (availability.bestMiner.minerTier ?? 1) : null;
  return { minerTier, clockPct: DEFAULT_CLOCK_PCT };
}

function getClaimMachine(game: GameData, point: MapPoint, minerTier: number | null): Machine {
  if (point.type === "geyser") return getMachine(game, GEOTHERMAL_GENERATOR_ID);
  if (point.type === "wellCore") return getMachine(game, WELL_PRESSURIZER_ID);
  // minerTier is null on a solid node if an import changed the resource of a claimed oil node.
  return isSolidNode(game, point) ? getMiner(game, minerTier ?? 1) : getMachine(game, OIL_EXTRACTOR_ID);
}

/** `point` is a result of `getClaimablePoint`. */
export function getClaimOutput(context: ClaimContext, point: MapPoint, settings: ClaimSettings): ClaimOutput {
  const { game, mapData, availability } = context;
  const machine = getClaimMachine(game, point, settings.minerTier);
  if (point.type === "geyser") {
    const generatedMW = machine.powerByPurityMW?.[point.purity ?? "normal"].average ?? 0;
    return { machine, generatedMW, ratePerMin: 0, deliverablePerMin: 0, exceededTransport: null };
  }

  const satellites = mapData.satellitesByWellId.get(point.id);
  const extractor = satellites ? getMachine(game, WELL_EXTRACTOR_ID) : machine;
  // Before pipes are unlocked, the limit is that of the first pipe, which precedes every fluid extractor.
  const transport = machine.minerTier ? availability.bestBelt : (availability.bestPipe ?? game.pipes[0]);
  let ratePerMin = 0;
  let deliverablePerMin = 0;
  for (const { purity = "normal" } of satellites ?? [point]) {
    const extractorRate = getExtractorRatePerMin(extractor, purity, settings.clockPct);
    ratePerMin += extractorRate;
    deliverablePerMin += Math.min(extractorRate, transport?.capacityPerMin ?? Infinity);
  }
  const exceededTransport = deliverablePerMin < ratePerMin ? (transport ?? null) : null;
  return { machine, generatedMW: 0, ratePerMin, deliverablePerMin, exceededTransport };
}

/** Claims `pointId`, or changes the settings of its claim. An edited import becomes a manual claim. */
export function getClaimWrites(data: WorldData, pointId: string, settings: ClaimSettings, now: string): RowWrite[] {
  const { minerTier, clockPct } = settings;
  const claimedAt = data.claims.get(pointId)?.claimedAt ?? now;
  return [putRow("claims", { pointId, minerTier, clockPct, claimedAt, source: "manual" })];
}

export function getUnclaimWrites(data: WorldData, pointId: string): RowWrite[] {
  const claim = data.claims.get(pointId);
  return claim ? [deleteRow("claims", claim)] : [];
}
