import { EMPTY_PLAN_DEFINITION } from "@/domain/planner/planDefinition";
import { createCompleteWorlds } from "@/test/completeWorlds";
import { getDeletePlanWrites, getSavePlanWrites, readSavedDefinition } from "./plans";
import { applyChanges, diffWrites, getRevertWrites, type RowWrite } from "./rowChanges";
import { createWorldData, type WorldData } from "./worldData";

const data = createWorldData(createCompleteWorlds()[1]!.rows);
const applyWrites = (before: WorldData, writes: RowWrite[]) => applyChanges(before, diffWrites(before, writes));

test("a saved definition reads back unchanged", () => {
  const { definition } = data.drafts.get("draft")!;

  const saved = applyWrites(data, getSavePlanWrites(data, "draft", "Name", definition));

  expect(readSavedDefinition(saved, "draft")).toEqual(definition);
});

test("saving discards the draft", () => {
  expect(applyWrites(data, getSavePlanWrites(data, "draft", "Name", EMPTY_PLAN_DEFINITION)).drafts.size).toBe(0);
});

test("saving removes the overrides that the definition no longer has", () => {
  expect(applyWrites(data, getSavePlanWrites(data, "plates", "Name", EMPTY_PLAN_DEFINITION)).overrides.size).toBe(0);
});

test("deleting a plan deletes its overrides and built steps", () => {
  const { plans, overrides, builtSteps } = applyWrites(data, getDeletePlanWrites(data, "plates"));

  expect([plans.size, overrides.size, builtSteps.size]).toEqual([0, 0, 0]);
});

test("reverting a deletion restores every row", () => {
  const changes = diffWrites(data, getDeletePlanWrites(data, "plates"));
  const deleted = applyChanges(data, changes);

  expect(applyWrites(deleted, getRevertWrites(deleted, changes))).toEqual(data);
});
