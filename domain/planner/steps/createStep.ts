import { DEFAULT_CLOCK_PCT, MIN_CLOCK_PCT } from "@/domain/game/constants";
import { getShardCount } from "@/domain/game/formulas";
import { getItem, isFluid } from "@/domain/game/lookups";
import { RELATIVE_TOLERANCE, roundUp } from "@/domain/planner/amounts";
import { getPoweredMachine, resolveExtractor } from "@/domain/planner/extractors";
import type { StepOverride } from "@/domain/planner/planDefinition";
import type { ExtractionStep, MachineStepBase, PlanStep } from "@/domain/planner/planResult";
import { isPinnedRecipe, type PlanRequest } from "@/domain/planner/solver/request";

import { createExtractorSetup, createGeneratorSetup, createRecipeSetup, type MachineSetup } from "./machineSetup";
import type { OrderedNode } from "./orderNodes";

export interface StepSettings {
  request: PlanRequest;
  overridesByStepId: ReadonlyMap<string, Pick<StepOverride, "clockPct" | "batchMachineCount">>;
}

function getEvenClockPct(clockPct: number, machineCount: number, wholeMachineCount: number): number | null {
  const evenClockPct = (clockPct * machineCount) / wholeMachineCount;
  return evenClockPct < MIN_CLOCK_PCT || evenClockPct > clockPct * (1 - RELATIVE_TOLERANCE) ? null : evenClockPct;
}

/** `batchMachineCount` is read only in Batch mode, where the duration follows from it. */
function createMachineStep(
  { context, isBatch }: PlanRequest,
  { node, primingItemIds }: OrderedNode,
  setup: MachineSetup,
  batchMachineCount: number,
): MachineStepBase {
  const { process, craftCount, inputs, outputs } = node;
  const { machine, clockPct, craftsPerMin } = setup;
  const machineCount = isBatch ? batchMachineCount : craftCount / craftsPerMin;
  const wholeMachineCount = roundUp(machineCount);
  const shardsPerMachine = getShardCount(clockPct);
  return {
    id: process.id,
    itemId: process.itemId,
    inputs,
    outputs,
    machineId: machine.id,
    machineCount,
    wholeMachineCount,
    clockPct,
    evenClockPct: isBatch ? null : getEvenClockPct(clockPct, machineCount, wholeMachineCount),
    shardsPerMachine,
    totalShards: shardsPerMachine * wholeMachineCount,
    somersloops: setup.somersloops,
    somersloopSlots: machine.somersloopSlots,
    powerMW: setup.powerMW * machineCount,
    peakPowerMW: setup.peakPowerMW * machineCount,
    generatedMW: setup.generatedMW * machineCount,
    isStalledBySurplus:
      !isBatch &&
      outputs.some(({ itemId, surplusAmount }) => surplusAmount > 0 && isFluid(getItem(context.game, itemId))),
    primingItemIds,
    batch: isBatch ? { craftCount: roundUp(craftCount), durationMin: craftCount / craftsPerMin / machineCount } : null,
  };
}

function createExtractionStep(
  request: PlanRequest,
  orderedNode: OrderedNode,
  batchDurationMin: number,
): ExtractionStep {
  const { process, craftCount } = orderedNode.node;
  const setting = resolveExtractor(request.context, request.extractors, process.itemId);
  if (!setting) throw new Error(`No unlocked extractor for itemId "${process.itemId}"`);
  const setup = createExtractorSetup(request.context.game, setting);
  const batchMachineCount = batchDurationMin > 0 ? craftCount / setup.craftsPerMin / batchDurationMin : 1;
  const step = createMachineStep(request, orderedNode, setup, batchMachineCount);

  const powered = getPoweredMachine(request.context.game, setup.machine);
  const poweredCount = roundUp(step.machineCount * powered.share);
  return Object.assign(step, {
    kind: "extraction" as const,
    totalShards: step.shardsPerMachine * poweredCount,
    purity: setup.machine.pointType ? setting.purity : null,
    pressurizer:
      powered.machine === setup.machine ? null : { machineId: powered.machine.id, wholeMachineCount: poweredCount },
  });
}

/** `batchDurationMin` is the time in which an extraction step of a batch must deliver; 0 gives it one extractor. */
export function createStep(
  { request, overridesByStepId }: StepSettings,
  orderedNode: OrderedNode,
  batchDurationMin: number,
): PlanStep {
  const { process, inputs, outputs } = orderedNode.node;
  const { game } = request.context;
  const { clockPct = DEFAULT_CLOCK_PCT, batchMachineCount = 1 } = overridesByStepId.get(process.id) ?? {};
  switch (process.kind) {
    case "recipe": {
      const { recipe } = process;
      const setup = createRecipeSetup(game, recipe, clockPct, request.somersloopsByRecipeId.get(recipe.id) ?? 0);
      const step = createMachineStep(request, orderedNode, setup, batchMachineCount);
      return Object.assign(step, {
        kind: process.kind,
        recipeId: recipe.id,
        isPinned: isPinnedRecipe(request, recipe),
      });
    }
    case "generator":
    case "fuelBurning": {
      const setup = createGeneratorSetup(game, process.fuel, clockPct);
      const step = createMachineStep(request, orderedNode, setup, batchMachineCount);
      return Object.assign(step, { kind: process.kind, fuelItemId: process.fuel.fuelItemId });
    }
    case "extraction":
      return createExtractionStep(request, orderedNode, batchDurationMin);
    default:
      return { kind: process.kind, id: process.id, itemId: process.itemId, inputs, outputs };
  }
}
