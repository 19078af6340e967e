import { createWorldData } from "@/domain/world/worldData";
import { countBuiltSteps } from "./builtSteps";

const { builtSteps } = createWorldData({
  builtSteps: [
    { planId: "first", stepId: "ore" },
    { planId: "first", stepId: "removed" },
    { planId: "second", stepId: "ingot" },
  ],
});

test("counts only the ticks of the plan's current steps", () => {
  expect(countBuiltSteps(builtSteps, "first", ["ore", "ingot"])).toBe(1);
});
