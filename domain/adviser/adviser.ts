import { createAvailability } from "@/domain/game/availability";
import type { PlanContext } from "@/domain/planner/planContext";
import type { PlanResult } from "@/domain/planner/planResult";
import { solvePlan, solveSelection } from "@/domain/planner/solvePlan";
import type { Alternate } from "./alternates";
import { findDependentItemIds, listRootItemIds } from "./dependentItems";
import { comparePlans, type PlanEffect } from "./planEffect";
import type { Subject } from "./subjects";

export interface Trial {
  alternate: Alternate;
  subject: Subject;
}

/** Null if the alternate does not improve the subject. */
export type TrialRunner = (trial: Trial) => PlanEffect | null;

export interface Advice {
  alternate: Alternate;
  effects: readonly PlanEffect[];
  /** The advice is complete when this equals `subjectCount`. */
  checkedCount: number;
  subjectCount: number;
}

export function isComplete({ checkedCount, subjectCount }: Advice): boolean {
  return checkedCount === subjectCount;
}

function memoizeByIdentity<Key, Value>(compute: (key: Key) => Value): (key: Key) => Value {
  const valuesByKey = new Map<Key, Value>();
  return (key) => {
    if (!valuesByKey.has(key)) valuesByKey.set(key, compute(key));
    return valuesByKey.get(key) as Value;
  };
}

/**
 * A trial compares the subject's best selection with the alternate against its best selection without it, so that an
 * improvement which the player could already make is never credited to the alternate. Results are remembered.
 */
export function createTrialRunner(context: PlanContext, unlockedIds: ReadonlySet<string>): TrialRunner {
  const { game } = context;
  const solveBaseline = memoizeByIdentity(({ definition }: Subject): PlanResult => solvePlan(context, definition));

  const getEvaluator = memoizeByIdentity(({ unlockable, recipes }: Alternate) => {
    const availability = createAvailability(game, new Set([...unlockedIds, unlockable.id]));
    const trialContext = { ...context, availability };
    const newRecipes = recipes.filter(
      (recipe) => availability.isRecipeUsable(recipe) && !context.availability.isRecipeUsable(recipe),
    );
    const dependentIds = findDependentItemIds(trialContext, newRecipes);

    return memoizeByIdentity((subject: Subject) => {
      if (!listRootItemIds(game, subject.definition).some((itemId) => dependentIds.has(itemId))) return null;
      const selection = solveSelection(trialContext, subject.definition);
      if (selection.status !== "solved" || !newRecipes.some(({ id }) => selection.selectedRecipeIds.includes(id)))
        return null;
      const plan = solvePlan(trialContext, subject.definition);
      return plan.status === "solved" ? comparePlans(game, subject, solveBaseline(subject), plan) : null;
    });
  });

  return ({ alternate, subject }) => getEvaluator(alternate)(subject);
}

/** All trials of the first alternate come first, so that its advice completes early. */
export function listTrials(alternates: readonly Alternate[], subjects: readonly Subject[]): Trial[] {
  return alternates.flatMap((alternate) => subjects.map((subject) => ({ alternate, subject })));
}

/** Groups `results` by alternate. They are in the order of `listTrials`, and may end early. */
export function collectAdvice(
  alternates: readonly Alternate[],
  subjectCount: number,
  results: readonly (PlanEffect | null)[],
): Advice[] {
  return alternates.map((alternate, index) => {
    const ownResults = results.slice(index * subjectCount, (index + 1) * subjectCount);
    const effects = ownResults.filter((effect) => effect !== null);
    return { alternate, effects, checkedCount: ownResults.length, subjectCount };
  });
}
