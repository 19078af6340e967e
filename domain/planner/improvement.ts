import type { GameData } from "@/domain/game/types";

import { sumBy } from "./amounts";
import { clearSelection, keepRecipes } from "./edits/selectionEdits";
import type { PlanContext } from "./planContext";
import type { Objective, PlanDefinition } from "./planDefinition";
import { isMachineStep, type SolvedPlan } from "./planResult";
import { solvePlan } from "./solvePlan";
import { getResourceWeight } from "./solver/objectives";

export interface Improvement {
  /** "output" is for a maximised plan; the other measures are those of the objective. */
  measure: "resources" | "rareResources" | "power" | "output";
  /** The fraction that is saved, or that the output grows by. */
  gain: number;
  current: SolvedPlan;
  improved: SolvedPlan;
  /** The plan after accepting. */
  definition: PlanDefinition;
}

const MIN_GAIN = 0.01;

const MEASURES_BY_OBJECTIVE: Readonly<Record<Objective, Improvement["measure"]>> = {
  fewestResources: "resources",
  standardRecipes: "resources",
  spareRareResources: "rareResources",
  leastPower: "power",
};

function getObjectiveValue(game: GameData, objective: Objective, { steps, totals }: SolvedPlan): number {
  if (objective !== "leastPower") {
    return sumBy(totals.raw, ({ itemId, amount }) => amount * getResourceWeight(game, objective, itemId));
  }
  // The power of a batch depends on its machine counts, so its energy is compared.
  return sumBy(steps.filter(isMachineStep), ({ powerMW, batch }) => powerMW * (batch?.durationMin ?? 1));
}

export function getOutput({ power, targets }: SolvedPlan): number {
  return power?.grossMW ?? sumBy(targets, ({ amount }) => amount);
}

/** The fraction of the objective that `improved` saves; for a maximised plan, the fraction that its output grows by. */
export function measureGain(game: GameData, objective: Objective, current: SolvedPlan, improved: SolvedPlan): number {
  if (current.limitingItemIds.length > 0) return getOutput(improved) / getOutput(current) - 1;
  const currentValue = getObjectiveValue(game, objective, current);
  return currentValue > 0 ? 1 - getObjectiveValue(game, objective, improved) / currentValue : 0;
}

/** What a fresh selection would gain over the kept recipes; null if that is less than 1%. */
export function findImprovement(context: PlanContext, definition: PlanDefinition): Improvement | null {
  if (definition.selectedRecipeIds.length === 0) return null;
  const current = solvePlan(context, definition);
  const improved = solvePlan(context, clearSelection(definition));
  if (current.status !== "solved" || improved.status !== "solved") return null;

  const gain = measureGain(context.game, definition.objective, current, improved);
  if (gain < MIN_GAIN) return null;
  const measure = current.limitingItemIds.length > 0 ? "output" : MEASURES_BY_OBJECTIVE[definition.objective];
  return { measure, gain, current, improved, definition: keepRecipes(definition, improved) };
}
