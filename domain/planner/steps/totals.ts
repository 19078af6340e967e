import { WATER_ID } from "@/domain/game/constants";
import type { ItemAmount } from "@/domain/game/types";
import { addAmount, mergeAmounts, sumBy } from "@/domain/planner/amounts";
import {
  isMachineStep,
  type MachineStep,
  type MachineTotal,
  type PlanStep,
  type PlanTotals,
} from "@/domain/planner/planResult";

function sumLargestFirst(amounts: readonly ItemAmount[]): ItemAmount[] {
  return mergeAmounts(amounts).sort((first, second) => second.amount - first.amount);
}

function countMachines(steps: readonly MachineStep[]): MachineTotal[] {
  const counts = new Map<string, number>();
  for (const step of steps) {
    addAmount(counts, step.machineId, step.wholeMachineCount);
    if (step.kind === "extraction" && step.pressurizer) {
      addAmount(counts, step.pressurizer.machineId, step.pressurizer.wholeMachineCount);
    }
  }
  return Array.from(counts, ([machineId, wholeMachineCount]) => ({ machineId, wholeMachineCount })).sort(
    (first, second) => second.wholeMachineCount - first.wholeMachineCount,
  );
}

export function computeTotals(steps: readonly PlanStep[]): PlanTotals {
  const sumOutputs = (...kinds: PlanStep["kind"][]): ItemAmount[] =>
    sumLargestFirst(steps.filter(({ kind }) => kinds.includes(kind)).flatMap(({ outputs }) => outputs));
  const machineSteps = steps.filter(isMachineStep);
  const machines = countMachines(machineSteps);
  const raw = sumOutputs("extraction");
  const surplusOutputs = steps.flatMap(({ outputs }) => outputs).filter(({ surplusAmount }) => surplusAmount > 0);
  return {
    powerMW: sumBy(machineSteps, (step) => step.powerMW),
    peakPowerMW: sumBy(machineSteps, (step) => step.peakPowerMW),
    generatedMW: sumBy(machineSteps, (step) => step.generatedMW),
    wholeMachineCount: sumBy(machines, (total) => total.wholeMachineCount),
    machines,
    raw,
    rawSum: sumBy(raw, ({ itemId, amount }) => (itemId === WATER_ID ? 0 : amount)),
    manual: sumOutputs("handGathered", "handCrafted"),
    supplied: sumOutputs("supplied"),
    surplus: sumLargestFirst(surplusOutputs.map(({ itemId, surplusAmount }) => ({ itemId, amount: surplusAmount }))),
    shards: sumBy(machineSteps, (step) => step.totalShards),
    somersloops: sumBy(machineSteps, (step) => step.somersloops * step.wholeMachineCount),
  };
}
