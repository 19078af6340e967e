import { findObtainableItemIds } from "@/domain/game/itemAccess";
import type { Unlockable } from "@/domain/game/types";
import { createBatchDefinition } from "@/domain/planner/edits/batchEdits";
import { clearSelection } from "@/domain/planner/edits/selectionEdits";
import type { PlanContext } from "@/domain/planner/planContext";
import type { PlanDefinition } from "@/domain/planner/planDefinition";
import { getCostsToPlan } from "@/domain/progress/deliveries";
import { findNextPhase } from "@/domain/progress/upNext";
import { readDefinition } from "@/domain/world/plans";
import type { WorldData } from "@/domain/world/worldData";

/** A factory that an alternate is tried on. `definition` keeps no recipes, so every solve selects afresh. */
export type Subject = { id: string; definition: PlanDefinition } & (
  { kind: "plan"; name: string } | { kind: "phase"; phase: Unlockable }
);

export type SubjectData = Pick<WorldData, "plans" | "overrides" | "unlocks" | "deliveries">;

/** The saved plans, last edited first, and a batch of the unlocked parts that the next elevator phase still needs. */
export function listSubjects({ game, availability }: PlanContext, data: SubjectData): Subject[] {
  const plans = [...data.plans.values()]
    .sort((first, second) => (first.updatedAt < second.updatedAt ? 1 : -1))
    .map((plan): Subject => ({
      kind: "plan",
      id: plan.id,
      name: plan.name,
      definition: clearSelection(readDefinition(data, plan)),
    }));
  const phase = findNextPhase(game, data.unlocks);
  if (!phase) return plans;
  const obtainableIds = findObtainableItemIds(game, availability);
  const costs = getCostsToPlan(data, phase).filter(({ itemId }) => obtainableIds.has(itemId));
  if (costs.length === 0) return plans;
  return [...plans, { kind: "phase", id: phase.id, phase, definition: createBatchDefinition(costs) }];
}
