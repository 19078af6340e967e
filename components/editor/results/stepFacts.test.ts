import { createRatePlan, everythingContext, game, getRecipeStep, getSolvedPlan } from "@/test/planFixtures";
import { listStepNotes } from "./stepFacts";

test("an input that is partly recycled gives its fresh and recycled rates", () => {
  const plan = getSolvedPlan(everythingContext, createRatePlan({ "Aluminum Ingot": 240 }));
  expect(listStepNotes(game, getRecipeStep(plan, "Sloppy Alumina"))).toContainEqual({
    kind: "recycled",
    text: "Water: 72 m³/min fresh, 168 m³/min recycled",
  });
});

test("a rounding error in a fully recycled input is not reported as a fresh amount", () => {
  const plan = getSolvedPlan(everythingContext, createRatePlan({ "Turbo Motor": 100_000 }));
  expect(listStepNotes(game, getRecipeStep(plan, "Residual Rubber"))).toEqual([]);
});
