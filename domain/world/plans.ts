import { dequal } from "dequal/lite";
import type { PlanDefinition, StepOverride } from "@/domain/planner/planDefinition";
import { deleteRow, putRow, type RowWrite } from "./rowChanges";
import type { OverrideRow, PlanRow } from "./rows";
import type { WorldData } from "./worldData";

type PlanTables = Pick<WorldData, "plans" | "overrides">;

const overrideIndexes = new WeakMap<WorldData["overrides"], Map<string, OverrideRow[]>>();

/** Indexes the table once per version, so that reading every plan stays linear. */
function getOverrideRows({ overrides }: Pick<WorldData, "overrides">, planId: string): readonly OverrideRow[] {
  let rowsByPlanId = overrideIndexes.get(overrides);
  if (!rowsByPlanId) {
    rowsByPlanId = new Map();
    for (const row of overrides.values()) rowsByPlanId.set(row.planId, [...(rowsByPlanId.get(row.planId) ?? []), row]);
    overrideIndexes.set(overrides, rowsByPlanId);
  }
  return rowsByPlanId.get(planId) ?? [];
}

function sortOverrides(overrides: readonly StepOverride[]): StepOverride[] {
  return [...overrides].sort((left, right) => (left.recipeId < right.recipeId ? -1 : 1));
}

export function readDefinition(data: Pick<WorldData, "overrides">, plan: PlanRow): PlanDefinition {
  const { id, name, createdAt, updatedAt, ...definition } = plan;
  const overrides = getOverrideRows(data, id).map(({ planId, ...override }) => override);
  return { ...definition, overrides: sortOverrides(overrides) };
}

/** Returns null when no saved plan has `planId`. */
export function readSavedDefinition(data: PlanTables, planId: string): PlanDefinition | null {
  const plan = data.plans.get(planId);
  return plan ? readDefinition(data, plan) : null;
}

export function isSameDefinition(left: PlanDefinition, right: PlanDefinition): boolean {
  return dequal(
    { ...left, overrides: sortOverrides(left.overrides) },
    { ...right, overrides: sortOverrides(right.overrides) },
  );
}

export function getDiscardDraftWrites(data: WorldData, planId: string): RowWrite[] {
  const draft = data.drafts.get(planId);
  return draft ? [deleteRow("drafts", draft)] : [];
}

/** Creates or replaces the plan and discards its draft. Duplicating a plan is saving it under a new `planId`. */
export function getSavePlanWrites(
  data: WorldData,
  planId: string,
  name: string,
  definition: PlanDefinition,
): RowWrite[] {
  const { overrides, ...planFields } = definition;
  const updatedAt = new Date().toISOString();
  const createdAt = data.plans.get(planId)?.createdAt ?? updatedAt;
  return [
    putRow("plans", { ...planFields, id: planId, name, createdAt, updatedAt }),
    ...getOverrideRows(data, planId).map((row) => deleteRow("overrides", row)),
    ...overrides.map((override) => putRow("overrides", { ...override, planId })),
    ...getDiscardDraftWrites(data, planId),
  ];
}

export function getDeletePlanWrites(data: WorldData, planId: string): RowWrite[] {
  const plan = data.plans.get(planId);
  return [
    ...(plan ? [deleteRow("plans", plan)] : []),
    ...getOverrideRows(data, planId).map((row) => deleteRow("overrides", row)),
    ...[...data.builtSteps.values()].filter((row) => row.planId === planId).map((row) => deleteRow("builtSteps", row)),
    ...getDiscardDraftWrites(data, planId),
  ];
}
