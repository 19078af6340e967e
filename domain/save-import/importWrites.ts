import { dequal } from "dequal/lite";
import { DEFAULT_CLOCK_PCT, MAX_CLOCK_PCT, MIN_CLOCK_PCT } from "@/domain/game/constants";
import { getMachine } from "@/domain/game/lookups";
import type { GameData, MapData, NodeOverride, WorldSettings } from "@/domain/game/types";
import { DEFAULT_WORLD_SETTINGS } from "@/domain/game/worldSettings";
import { containsPoint, MAP_BOUNDS } from "@/domain/map/mapBounds";
import { getSetMarkerWrites } from "@/domain/map/playerMarker";
import { getAmount } from "@/domain/planner/amounts";
import { clampToRules } from "@/domain/planner/planLimits";
import { isUnlocked, listUnlockables } from "@/domain/progress/unlocks";
import type { ParsedSave, SavedPlayer } from "@/domain/save-file/types";
import { deleteRow, putRow, type RowWrite } from "@/domain/world/rowChanges";
import type { ClaimRow, MarkSource } from "@/domain/world/rows";
import { getSingleRow, joinKey, type WorldData } from "@/domain/world/worldData";
import { MULTIPLIER_RANGE } from "@/domain/world/worlds";

export interface ImportOptions {
  keepsManualMarks: boolean;
  takesClaims: boolean;
  /** The player whose position becomes the marker, or null to leave the marker. */
  player: SavedPlayer | null;
}

export interface ImportInput {
  save: ParsedSave;
  options: ImportOptions;
  game: GameData;
  mapData: MapData;
}

export interface TimedImportInput extends ImportInput {
  importedAt: string;
}

/** Returns the players who stand on the bundled map. */
export function listImportablePlayers(save: ParsedSave): SavedPlayer[] {
  return save.isDefaultMap ? save.players.filter((player) => containsPoint(MAP_BOUNDS, player)) : [];
}

export function getDefaultOptions(save: ParsedSave): ImportOptions {
  return { keepsManualMarks: true, takesClaims: true, player: listImportablePlayers(save)[0] ?? null };
}

function isReplaceable({ source }: { source: MarkSource }, options: ImportOptions): boolean {
  return source === "import" || !options.keepsManualMarks;
}

function getUnlockWrites(data: WorldData, { save, options, game }: TimedImportInput): RowWrite[] {
  const completedPhases = listUnlockables(game, "elevatorPhase").slice(0, save.completedElevatorPhaseCount);
  const savedIds = new Set([...save.purchasedSchematicIds, ...completedPhases.map(({ id }) => id)]);
  const addedIds = [...savedIds].filter((id) => game.unlockables.has(id) && !isUnlocked(data.unlocks, id));
  const removedRows = [...data.unlocks.values()].filter(
    (row) => row.unlocked && !savedIds.has(row.unlockableId) && isReplaceable(row, options),
  );
  return [
    ...addedIds.map((unlockableId) => putRow("unlocks", { unlockableId, unlocked: true, source: "import" })),
    ...removedRows.map((row) => deleteRow("unlocks", row)),
  ];
}

function getCollectedWrites(data: WorldData, { save, options, importedAt }: TimedImportInput): RowWrite[] {
  const savedIds = new Set(Object.values(save.collectedPointIds).flat());
  const addedIds = [...savedIds].filter((pointId) => !data.collected.has(pointId));
  const removedRows = [...data.collected.values()].filter(
    (row) => !savedIds.has(row.pointId) && isReplaceable(row, options),
  );
  return [
    ...addedIds.map((pointId) => putRow("collected", { pointId, collectedAt: importedAt, source: "import" })),
    ...removedRows.map((row) => deleteRow("collected", row)),
  ];
}

/** A well is claimed through its pressurizer. Of several extractors on one node, the most productive one counts. */
function getSavedClaims({ save, game, mapData, importedAt }: TimedImportInput): Map<string, ClaimRow> {
  const extractors = save.extractors
    .map((extractor) => ({ ...extractor, machine: getMachine(game, extractor.machineId) }))
    .filter(({ pointId, machine }) => {
      const pointType = mapData.pointsById.get(pointId)?.type;
      return pointType === machine.pointType && pointType !== "wellSatellite";
    })
    .sort(
      (left, right) =>
        (left.machine.ratePerMin ?? 1) * left.clockPct - (right.machine.ratePerMin ?? 1) * right.clockPct,
    );
  return new Map(
    extractors.map(({ pointId, machine, clockPct }) => [
      pointId,
      {
        pointId,
        minerTier: machine.minerTier ?? null,
        // Mods allow clocks outside the game's range.
        clockPct: machine.canOverclock
          ? clampToRules(clockPct, { min: MIN_CLOCK_PCT, max: MAX_CLOCK_PCT })
          : DEFAULT_CLOCK_PCT,
        claimedAt: importedAt,
        source: "import",
      },
    ]),
  );
}

function getClaimWrites(data: WorldData, input: TimedImportInput): RowWrite[] {
  if (!input.options.takesClaims) return [];
  const savedClaims = getSavedClaims(input);
  const changedClaims = [...savedClaims.values()].filter(({ pointId, minerTier, clockPct }) => {
    const row = data.claims.get(pointId);
    return !row || (isReplaceable(row, input.options) && (row.minerTier !== minerTier || row.clockPct !== clockPct));
  });
  const removedRows = [...data.claims.values()].filter(
    (row) => !savedClaims.has(row.pointId) && isReplaceable(row, input.options),
  );
  return [...changedClaims.map((row) => putRow("claims", row)), ...removedRows.map((row) => deleteRow("claims", row))];
}

/** A completed phase counts as delivered in full, so its rows are left alone. A save can raise a manual amount. */
function getDeliveryWrites(data: WorldData, { save, options, game }: TimedImportInput): RowWrite[] {
  const openPhases = listUnlockables(game, "elevatorPhase").slice(save.completedElevatorPhaseCount);
  return openPhases.flatMap(({ id: phaseId, costs }, index) =>
    costs.flatMap(({ itemId }) => {
      const amount = index === 0 ? getAmount(save.targetPhaseDeliveredParts, itemId) : 0;
      const row = data.deliveries.get(joinKey(phaseId, itemId));
      const isKept = row && (row.amount === amount || (row.amount > amount && !isReplaceable(row, options)));
      if (isKept) return [];
      if (amount > 0) return [putRow("deliveries", { phaseId, itemId, amount, source: "import" })];
      return row ? [deleteRow("deliveries", row)] : [];
    }),
  );
}

function getMarkerWrites(data: WorldData, { options: { player }, importedAt }: TimedImportInput): RowWrite[] {
  const marker = getSingleRow(data, "marker");
  if (!player || (marker?.x === player.x && marker.y === player.y)) return [];
  return getSetMarkerWrites(player, importedAt);
}

function getWorldSettingsWrites(data: WorldData, { save }: TimedImportInput): RowWrite[] {
  const currentSettings = getSingleRow(data, "worldSettings") ?? DEFAULT_WORLD_SETTINGS;
  const getMultiplier = (key: keyof WorldSettings): number => clampToRules(save.worldSettings[key], MULTIPLIER_RANGE);
  const savedSettings: WorldSettings = {
    recipeCostMultiplier: getMultiplier("recipeCostMultiplier"),
    powerConsumptionMultiplier: getMultiplier("powerConsumptionMultiplier"),
    elevatorCostMultiplier: getMultiplier("elevatorCostMultiplier"),
  };
  return dequal(currentSettings, savedSettings) ? [] : [putRow("worldSettings", savedSettings)];
}

/** A resource that the game data lacks comes from a mod; that node keeps the resource of the default map. */
export function listNodeOverrides(save: ParsedSave, game: GameData): NodeOverride[] {
  return save.nodeOverrides
    .map((override) =>
      game.items.get(override.resourceId ?? "")?.isRaw ? override : { ...override, resourceId: null },
    )
    .filter(({ resourceId, purity }) => resourceId ?? purity);
}

function getNodeOverrideWrites(data: WorldData, { save, game }: TimedImportInput): RowWrite[] {
  return [
    ...Array.from(data.nodeOverrides.values(), (row) => deleteRow("nodeOverrides", row)),
    ...listNodeOverrides(save, game).map((row) => putRow("nodeOverrides", row)),
  ];
}

/** Returns the writes that bring the player's data in line with the save. Some may have no effect. */
export function getContentWrites(data: WorldData, input: TimedImportInput): RowWrite[] {
  return [
    getUnlockWrites,
    getCollectedWrites,
    getClaimWrites,
    getDeliveryWrites,
    getMarkerWrites,
    getWorldSettingsWrites,
    getNodeOverrideWrites,
  ].flatMap((getWrites) => getWrites(data, input));
}
