import type { CollectibleType, ItemAmount, NodeOverride, Position, WorldSettings } from "@/domain/game/types";

export interface SaveHeader {
  saveVersion: number;
  sessionName: string;
  playDurationSec: number;
  /** ISO 8601, UTC. */
  savedAt: string;
  /** Identifies the world across its saves. It is unrelated to any account. */
  worldIdentifier: string;
  isModded: boolean;
  isDefaultMap: boolean;
}

export interface SavedPlayer extends Position {
  /** The display name. It is read only from saves with several players. */
  name: string | null;
}

export interface SavedExtractor {
  /** A node, well satellite, well core or geyser. Modded worlds can have several extractors on one point. */
  pointId: string;
  machineId: string;
  clockPct: number;
}

/** Point ids are limited to known map points. Schematic and item ids are unfiltered and include mod content. */
export interface SaveContents {
  purchasedSchematicIds: string[];
  completedElevatorPhaseCount: number;
  /** Parts delivered towards the phase that follows the completed ones. */
  targetPhaseDeliveredParts: ItemAmount[];
  collectedPointIds: Record<CollectibleType, string[]>;
  players: SavedPlayer[];
  extractors: SavedExtractor[];
  nodeOverrides: NodeOverride[];
  worldSettings: WorldSettings;
}

export type ParsedSave = SaveHeader & SaveContents;

export type UnsupportedReason = "tooOld" | "tooNew" | "testBuild" | "unknownEncoding";

export type ParseFailure =
  | { status: "unsupported"; reason: UnsupportedReason }
  | { status: "notWorldSave" }
  /** `detail` is for developers and contains only offsets and sizes. */
  | { status: "corrupted"; detail: string };

export type ParseResult = { status: "parsed"; save: ParsedSave } | { status: "cancelled" } | ParseFailure;
