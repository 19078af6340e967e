import { deleteRow, putRow, type RowWrite } from "@/domain/world/rowChanges";
import { joinKey, type WorldData } from "@/domain/world/worldData";

type BuiltSteps = WorldData["builtSteps"];

export function isStepBuilt(builtSteps: BuiltSteps, planId: string, stepId: string): boolean {
  return builtSteps.has(joinKey(planId, stepId));
}

/** Counts only `stepIds`, since an edit can remove a step that was ticked. */
export function countBuiltSteps(builtSteps: BuiltSteps, planId: string, stepIds: readonly string[]): number {
  return stepIds.filter((stepId) => isStepBuilt(builtSteps, planId, stepId)).length;
}

export function getSetBuiltWrites(planId: string, stepIds: readonly string[], isBuilt: boolean): RowWrite[] {
  return stepIds.map((stepId) => (isBuilt ? putRow : deleteRow)("builtSteps", { planId, stepId }));
}
