import type { CollectibleType, Position, Unlockable, WorldSettings } from "@/domain/game/types";
import { DEFAULT_WORLD_SETTINGS } from "@/domain/game/worldSettings";
import { COLLECTIBLE_TYPES, isCollectible } from "@/domain/map/collected";
import { diffWrites } from "@/domain/world/rowChanges";
import type { RowChange } from "@/domain/world/rows";
import type { WorldData } from "@/domain/world/worldData";
import { getContentWrites, type ImportInput } from "./importWrites";

export type MarkCategory = Unlockable["kind"] | CollectibleType | "claim";

/** Unlockable or map point ids in display order. Empty categories are omitted. */
export type MarkGroups = { category: MarkCategory; ids: string[] }[];

export interface ValueChange<Key extends string = string> {
  key: Key;
  before: number;
  after: number;
}

export interface ImportSummary {
  /** Unlocks and collectibles, which no option affects. */
  marked: MarkGroups;
  unmarked: MarkGroups;
  addedClaimIds: string[];
  /** Claims that stay, with another miner or clock. */
  updatedClaimIds: string[];
  /** Keyed by item id. */
  deliveries: (ValueChange & { phaseId: string })[];
  multipliers: ValueChange<keyof WorldSettings>[];
  changedNodeCount: number;
  /** Where the marker moves to. */
  marker: Position | null;
}

export const UNLOCK_CATEGORIES: readonly MarkCategory[] = ["milestone", "research", "alternate", "elevatorPhase"];
const MARK_CATEGORIES: readonly MarkCategory[] = [...UNLOCK_CATEGORIES, ...COLLECTIBLE_TYPES, "claim"];

export function countMarks(groups: MarkGroups, categories = MARK_CATEGORIES): number {
  return groups.reduce((count, { category, ids }) => count + (categories.includes(category) ? ids.length : 0), 0);
}

/** An import only adds and removes marks, so the side of each change that holds a row tells which it is. */
function groupMarks(
  changes: readonly RowChange[],
  side: "before" | "after",
  { game, mapData }: ImportInput,
): MarkGroups {
  const unlockableIds = new Set<string>();
  const idsByCategory = new Map<MarkCategory, string[]>(MARK_CATEGORIES.map((category) => [category, []]));
  for (const change of changes) {
    if (change.table === "unlocks" && change[side]?.unlocked) {
      unlockableIds.add(change[side].unlockableId);
    } else if (change.table === "collected" && change[side]) {
      const point = mapData.pointsById.get(change[side].pointId);
      if (point && isCollectible(point)) idsByCategory.get(point.type)?.push(point.id);
    } else if (change.table === "claims" && side === "before" && change.before && !change.after) {
      idsByCategory.get("claim")?.push(change.before.pointId);
    }
  }
  for (const { id, kind } of game.unlockables.values()) {
    if (unlockableIds.has(id)) idsByCategory.get(kind)?.push(id);
  }
  return Array.from(idsByCategory, ([category, ids]) => ({ category, ids })).filter(({ ids }) => ids.length > 0);
}

function listDeliveryChanges({ before, after }: RowChange<"deliveries">): ImportSummary["deliveries"] {
  const row = after ?? before;
  return row ? [{ phaseId: row.phaseId, key: row.itemId, before: before?.amount ?? 0, after: after?.amount ?? 0 }] : [];
}

function listMultiplierChanges(change: RowChange<"worldSettings">): ImportSummary["multipliers"] {
  const before = change.before ?? DEFAULT_WORLD_SETTINGS;
  const after = change.after ?? DEFAULT_WORLD_SETTINGS;
  return (Object.keys(DEFAULT_WORLD_SETTINGS) as (keyof WorldSettings)[])
    .filter((key) => before[key] !== after[key])
    .map((key) => ({ key, before: before[key], after: after[key] }));
}

/** Describes the same changes that applying the import commits. */
export function summarizeImport(data: WorldData, input: ImportInput): ImportSummary {
  // The timestamp is not part of the summary, so any value serves.
  const changes = diffWrites(data, getContentWrites(data, { ...input, importedAt: input.save.savedAt }));
  const claimChanges = changes.filter((change) => change.table === "claims");
  return {
    marked: groupMarks(changes, "after", input),
    unmarked: groupMarks(changes, "before", input),
    addedClaimIds: claimChanges.flatMap(({ before, after }) => (!before && after ? [after.pointId] : [])),
    updatedClaimIds: claimChanges.flatMap(({ before, after }) => (before && after ? [after.pointId] : [])),
    deliveries: changes.filter((change) => change.table === "deliveries").flatMap(listDeliveryChanges),
    multipliers: changes.filter((change) => change.table === "worldSettings").flatMap(listMultiplierChanges),
    changedNodeCount: changes.filter(({ table }) => table === "nodeOverrides").length,
    marker: changes.find((change) => change.table === "marker")?.after ?? null,
  };
}
