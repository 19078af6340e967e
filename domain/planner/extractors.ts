import { DEFAULT_CLOCK_PCT, WELL_PRESSURIZER_ID } from "@/domain/game/constants";
import { getMachine, listExtractors } from "@/domain/game/lookups";
import type { GameData, Machine } from "@/domain/game/types";

import type { PlanContext } from "./planContext";
import type { ExtractorSetting } from "./planDefinition";

const SATELLITES_PER_PRESSURIZER = 7;

/** The machine that draws an extractor's power and holds its shards, and how many of it one extractor needs. */
export function getPoweredMachine(game: GameData, extractor: Machine): { machine: Machine; share: number } {
  return extractor.pointType === "wellSatellite"
    ? { machine: getMachine(game, WELL_PRESSURIZER_ID), share: 1 / SATELLITES_PER_PRESSURIZER }
    : { machine: extractor, share: 1 };
}

/** The stored setting if its machine is unlocked, otherwise the default machine; null if none is unlocked. */
export function resolveExtractor(
  { game, availability }: PlanContext,
  storedSettings: readonly ExtractorSetting[],
  itemId: string,
): ExtractorSetting | null {
  const stored = storedSettings.find((setting) => setting.itemId === itemId);
  const unlocked = listExtractors(game, itemId).filter(availability.isUnlocked);
  if (stored && unlocked.some((machine) => machine.id === stored.machineId)) return stored;

  const machine = unlocked.includes(availability.bestMiner) ? availability.bestMiner : unlocked[0];
  if (!machine) return null;
  return { itemId, purity: "normal", clockPct: DEFAULT_CLOCK_PCT, ...stored, machineId: machine.id };
}
