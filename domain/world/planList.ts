import { MAX_PLAN_NAME_LENGTH } from "@/domain/planner/planDefinition";
import { getSavePlanWrites, readSavedDefinition } from "./plans";
import { putRow, type RowWrite } from "./rowChanges";
import type { DraftRow, PlanRow } from "./rows";
import { truncateName } from "./truncateName";
import type { WorldData } from "./worldData";

/** A saved plan, or the draft of a plan that was never saved. */
export type ListedPlan = PlanRow | DraftRow;

export function isSavedPlan(plan: ListedPlan): plan is PlanRow {
  return "id" in plan;
}

export function getPlanId(plan: ListedPlan): string {
  return isSavedPlan(plan) ? plan.id : plan.planId;
}

export function sortByLastEdit<Row extends ListedPlan>(rows: Iterable<Row>): Row[] {
  return [...rows].sort(
    (left, right) => Number(left.updatedAt < right.updatedAt) - Number(left.updatedAt > right.updatedAt),
  );
}

/** Shortens `name` as far as needed for `formatCopyName(name)` to be a valid plan name. */
export function createCopyName(name: string, formatCopyName: (name: string) => string): string {
  const maxLength = MAX_PLAN_NAME_LENGTH - formatCopyName("").length;
  return formatCopyName(truncateName(name, maxLength));
}

/** The copy has the saved recipes and step settings, and neither the ticks nor the draft of the original. */
export function getDuplicatePlanWrites(
  data: WorldData,
  planId: string,
  copy: { id: string; name: string },
): RowWrite[] {
  const definition = readSavedDefinition(data, planId);
  return definition ? getSavePlanWrites(data, copy.id, copy.name, definition) : [];
}

export function getRenamePlanWrites(data: WorldData, planId: string, name: string): RowWrite[] {
  const plan = data.plans.get(planId);
  return plan ? [putRow("plans", { ...plan, name })] : [];
}
