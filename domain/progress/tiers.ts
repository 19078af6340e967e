import type { GameData, Unlockable } from "@/domain/game/types";
import type { RowWrite } from "@/domain/world/rowChanges";
import { countUnlocked, getSetUnlockedWrites, isUnlocked, listUnlockables, type UnlockRows } from "./unlocks";

interface Tier {
  tier: number;
  milestones: readonly Unlockable[];
}

export function groupByTier(milestones: readonly Unlockable[]): Tier[] {
  const tierNumbers = new Set(milestones.map(({ tier = 0 }) => tier));
  return Array.from(tierNumbers, (tier) => ({ tier, milestones: milestones.filter((entry) => entry.tier === tier) }));
}

/** In ascending order, from tier 0. */
export function listTiers(game: GameData): Tier[] {
  return groupByTier(listUnlockables(game, "milestone"));
}

/**
 * The highest tier with a ticked milestone, or the next one once that tier is complete; null after the last tier.
 * Players skip milestones, so an incomplete lower tier does not count.
 */
export function getWorkingTier(tiers: readonly Tier[], unlocks: UnlockRows): Tier | null {
  const startedIndex = tiers.findLastIndex(({ milestones }) => countUnlocked(unlocks, milestones) > 0);
  const isIncomplete = ({ milestones }: Tier): boolean => countUnlocked(unlocks, milestones) < milestones.length;
  return tiers.slice(Math.max(0, startedIndex)).find(isIncomplete) ?? null;
}

/** The highest tier whose milestones, and those of all lower tiers, are ticked; null if tier 0 is incomplete. */
export function getCompletedTier(tiers: readonly Tier[], unlocks: UnlockRows): number | null {
  const incompleteIndex = tiers.findIndex(({ milestones }) => !milestones.every(({ id }) => isUnlocked(unlocks, id)));
  return tiers[(incompleteIndex === -1 ? tiers.length : incompleteIndex) - 1]?.tier ?? null;
}

/**
 * Ticks the milestones up to `tier` and the elevator phases that open them, and unticks later milestones and phases.
 * The phase that follows `tier` directly keeps its state, since it can be delivered before the next tier is started.
 */
export function getSetTierWrites(game: GameData, unlocks: UnlockRows, tier: number): RowWrite[] {
  const milestones = listUnlockables(game, "milestone");
  const phases = listUnlockables(game, "elevatorPhase");
  const lastTier = milestones.at(-1)?.tier ?? 0;
  const getFirstOpenedTier = (phase: Unlockable): number => phase.unlocksTiers?.[0] ?? lastTier + 1;
  const reached = [
    ...milestones.filter((milestone) => (milestone.tier ?? 0) <= tier),
    ...phases.filter((phase) => getFirstOpenedTier(phase) <= tier),
  ];
  const unreached = [
    ...milestones.filter((milestone) => (milestone.tier ?? 0) > tier),
    ...phases.filter((phase) => getFirstOpenedTier(phase) > tier + 1),
  ];
  return [...getSetUnlockedWrites(unlocks, reached, true), ...getSetUnlockedWrites(unlocks, unreached, false)];
}
