import { POWER_SHARD_ID, SOMERSLOOP_ID } from "@/domain/game/constants";
import { getShardCount } from "@/domain/game/formulas";
import { getMachine } from "@/domain/game/lookups";
import type { GameData, ItemAmount } from "@/domain/game/types";
import { mergeAmounts, scaleAmounts, sumBy } from "@/domain/planner/amounts";
import {
  isMachineStep,
  type MachineStep,
  type MachineTotal,
  type PlanEdge,
  type PlanStep,
  type SolvedPlan,
} from "@/domain/planner/planResult";

/** How the player sets up the whole machines of one step. */
export interface BuildSetup {
  machines: MachineTotal;
  pressurizers: MachineTotal | null;
  /** The clock at which the whole machines give exactly the planned rate. */
  clockPct: number;
  shardsPerMachine: number;
  shardCount: number;
  somersloopsPerMachine: number;
}

export interface BuildEntry {
  step: PlanStep;
  /** Null for a step without a machine. */
  setup: BuildSetup | null;
  incomingEdges: PlanEdge[];
  outgoingEdges: PlanEdge[];
}

function getBuildSetup(step: MachineStep): BuildSetup {
  const machines = { machineId: step.machineId, wholeMachineCount: step.wholeMachineCount };
  const pressurizers = step.kind === "extraction" ? step.pressurizer : null;
  const clockPct = step.evenClockPct ?? step.clockPct;
  // Evening out lowers the clock, which can free shards that the planned clock would need.
  const shardsPerMachine = getShardCount(clockPct);
  const shardCount = shardsPerMachine * (pressurizers ?? machines).wholeMachineCount;
  return { machines, pressurizers, clockPct, shardsPerMachine, shardCount, somersloopsPerMachine: step.somersloops };
}

/** One entry for each step, in order from ore to product. */
export function listBuildEntries(plan: SolvedPlan): BuildEntry[] {
  const entriesByStepId = new Map<string | null, BuildEntry>();
  for (const step of plan.steps) {
    const setup = isMachineStep(step) ? getBuildSetup(step) : null;
    entriesByStepId.set(step.id, { step, setup, incomingEdges: [], outgoingEdges: [] });
  }
  for (const edge of plan.edges) {
    entriesByStepId.get(edge.fromStepId)?.outgoingEdges.push(edge);
    entriesByStepId.get(edge.toStepId)?.incomingEdges.push(edge);
  }
  return [...entriesByStepId.values()];
}

/** The parts by descending amount, then shards and Somersloops. Belts and pipes are priced by length and left out. */
export function listBuildCost(game: GameData, entries: readonly BuildEntry[]): ItemAmount[] {
  const setups = entries.flatMap(({ setup }) => setup ?? []);
  const buildings = setups.flatMap(({ machines, pressurizers }) =>
    pressurizers ? [machines, pressurizers] : machines,
  );
  const parts = buildings.flatMap(({ machineId, wholeMachineCount }) =>
    scaleAmounts(getMachine(game, machineId).buildCost, wholeMachineCount),
  );
  const boosters = [
    { itemId: POWER_SHARD_ID, amount: sumBy(setups, ({ shardCount }) => shardCount) },
    {
      itemId: SOMERSLOOP_ID,
      amount: sumBy(setups, (setup) => setup.machines.wholeMachineCount * setup.somersloopsPerMachine),
    },
  ];
  return [
    ...mergeAmounts(parts).sort((left, right) => right.amount - left.amount),
    ...boosters.filter(({ amount }) => amount > 0),
  ];
}
