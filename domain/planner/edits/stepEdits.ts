import { MAX_CLOCK_PCT, MIN_CLOCK_PCT } from "@/domain/game/constants";
import type { ExtractorSetting, PlanDefinition } from "@/domain/planner/planDefinition";
import { BATCH_MACHINE_COUNT_RULES, clampToRules } from "@/domain/planner/planLimits";
import type { ExtractionStep, GeneratorStep, MachineStep, RecipeStep } from "@/domain/planner/planResult";

import { updateOverride } from "./overrides";

export function setExtractor(
  definition: PlanDefinition,
  step: ExtractionStep,
  changes: Partial<Omit<ExtractorSetting, "itemId">>,
): PlanDefinition {
  const { itemId, machineId, purity, clockPct } = step;
  const setting = { itemId, machineId, purity: purity ?? "normal", clockPct, ...changes };
  return {
    ...definition,
    extractors: [...definition.extractors.filter((stored) => stored.itemId !== itemId), setting],
  };
}

export function setStepClock(definition: PlanDefinition, step: MachineStep, requestedClockPct: number): PlanDefinition {
  const clockPct = clampToRules(Math.round(requestedClockPct), { min: MIN_CLOCK_PCT, max: MAX_CLOCK_PCT });
  if (step.kind === "extraction") return setExtractor(definition, step, { clockPct });
  if (step.kind === "generator") return { ...definition, power: definition.power && { ...definition.power, clockPct } };
  return updateOverride(definition, step, { clockPct });
}

export function setStepSomersloops(
  definition: PlanDefinition,
  step: RecipeStep,
  somersloopCount: number,
): PlanDefinition {
  const somersloops = clampToRules(somersloopCount, { min: 0, max: step.somersloopSlots });
  return updateOverride(definition, step, { somersloops });
}

export function setBatchMachineCount(
  definition: PlanDefinition,
  step: RecipeStep | GeneratorStep,
  machineCount: number,
): PlanDefinition {
  return updateOverride(definition, step, { batchMachineCount: clampToRules(machineCount, BATCH_MACHINE_COUNT_RULES) });
}
