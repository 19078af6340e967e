import { createAvailability } from "@/domain/game/availability";
import { loadBundledGame } from "@/domain/game/bundledData";
import type { Unlockable } from "@/domain/game/types";
import { EMPTY_PLAN_DEFINITION, type PlanDefinition } from "@/domain/planner/planDefinition";
import { solvePlan } from "@/domain/planner/solvePlan";

export const game = loadBundledGame();

function createContext(isUnlocked: (unlockable: Unlockable) => boolean) {
  const unlockedIds = [...game.unlockables.values()].filter(isUnlocked).map(({ id }) => id);
  return { game, availability: createAvailability(game, new Set(unlockedIds)) };
}

export const contexts = {
  tier1: createContext(({ tier }) => (tier ?? Infinity) <= 1),
  standard: createContext(({ kind }) => kind === "milestone"),
  everything: createContext(() => true),
};

export function solveDefinition(contextName: keyof typeof contexts, fields: Partial<PlanDefinition>) {
  const result = solvePlan(contexts[contextName], { ...EMPTY_PLAN_DEFINITION, ...fields });
  if (result.status !== "solved") throw new Error(`The plan has status "${result.status}", expected "solved".`);
  return result;
}

export function solveRate(contextName: keyof typeof contexts, itemId: string, ratePerMin: number) {
  return solveDefinition(contextName, { targets: [{ itemId, ratePerMin }] });
}
