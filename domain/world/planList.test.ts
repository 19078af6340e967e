import { EMPTY_PLAN_DEFINITION } from "@/domain/planner/planDefinition";
import { createCopyName, getDuplicatePlanWrites } from "./planList";
import { getSavePlanWrites, readSavedDefinition } from "./plans";
import { applyChanges, diffWrites, type RowWrite } from "./rowChanges";
import { createWorldData, type WorldData } from "./worldData";

const formatCopyName = (name: string) => `${name} copy`;

function applyWrites(data: WorldData, createWrites: (data: WorldData) => RowWrite[]) {
  return applyChanges(data, diffWrites(data, createWrites(data)));
}

test("the copy of a 60-character name has 60 characters", () => {
  expect(createCopyName("x".repeat(60), formatCopyName)).toBe(`${"x".repeat(55)} copy`);
});

test("shortening a name never splits an emoji", () => {
  expect(createCopyName("🏭".repeat(30), formatCopyName)).toBe(`${"🏭".repeat(27)} copy`);
});

test("a duplicate keeps the recipes and step settings", () => {
  const override = {
    recipeId: "Recipe_IronPlate_C",
    itemId: "Desc_IronPlate_C",
    isPinned: true,
    clockPct: 250,
    somersloops: 1,
    batchMachineCount: 1,
  };
  const definition = { ...EMPTY_PLAN_DEFINITION, selectedRecipeIds: [override.recipeId], overrides: [override] };
  const saved = applyWrites(createWorldData(), (data) => getSavePlanWrites(data, "original", "Plates", definition));

  const duplicated = applyWrites(saved, (data) =>
    getDuplicatePlanWrites(data, "original", { id: "copy", name: "Copy" }),
  );

  expect(readSavedDefinition(duplicated, "copy")).toEqual(definition);
});
