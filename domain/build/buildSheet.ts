import { getShardCount } from "@/domain/game/formulas";
import { getMachine } from "@/domain/game/lookups";
import type { GameData, ItemAmount } from "@/domain/game/types";
import {
  isMachineStep,
  type MachineStep,
  type PlanEdge,
  type PlanStep,
  type SolvedPlan,
} from "@/domain/planner/planResult";

/** How the player sets up the whole machines of one step. */
export interface MachineSetup {
  machineCount: number;
  /** The clock at which the whole machines give exactly the planned rate. */
  clockPct: number;
  shardCount: number;
  somersloopCount: number;
}

export interface BuildEntry {
  step: PlanStep;
  /** Null for a step without a machine. */
  setup: MachineSetup | null;
  incomingEdges: readonly PlanEdge[];
  outgoingEdges: readonly PlanEdge[];
}

export interface BuildSheet {
  /** In order from ore to product. */
  entries: readonly BuildEntry[];
  /** The parts for every machine, largest amount first. Belts and pipes are priced by length and left out. */
  cost: readonly ItemAmount[];
  shardCount: number;
  somersloopCount: number;
}

function getPressurizer(step: MachineStep): { machineId: string; wholeMachineCount: number } | null {
  return step.kind === "extraction" ? step.pressurizer : null;
}

export function getMachineSetup(step: MachineStep): MachineSetup {
  const clockPct = step.evenClockPct ?? step.clockPct;
  // Evening out lowers the clock, which can free shards that the planned clock would need.
  const shardedMachineCount = (getPressurizer(step) ?? step).wholeMachineCount;
  return {
    machineCount: step.wholeMachineCount,
    clockPct,
    shardCount: getShardCount(clockPct) * shardedMachineCount,
    somersloopCount: step.somersloops * step.wholeMachineCount,
  };
}

function sumBuildCost(game: GameData, steps: readonly MachineStep[]): ItemAmount[] {
  const amountsByItemId = new Map<string, number>();
  for (const buildings of steps.flatMap((step) => [step, getPressurizer(step)])) {
    if (!buildings) continue;
    for (const { itemId, amount } of getMachine(game, buildings.machineId).buildCost) {
      amountsByItemId.set(itemId, (amountsByItemId.get(itemId) ?? 0) + amount * buildings.wholeMachineCount);
    }
  }
  return [...amountsByItemId]
    .map(([itemId, amount]) => ({ itemId, amount }))
    .sort((left, right) => right.amount - left.amount);
}

export function createBuildSheet(game: GameData, plan: SolvedPlan): BuildSheet {
  const entries = plan.steps.map((step) => ({
    step,
    setup: isMachineStep(step) ? getMachineSetup(step) : null,
    incomingEdges: [] as PlanEdge[],
    outgoingEdges: [] as PlanEdge[],
  }));
  const entriesByStepId = new Map<string | null, (typeof entries)[number]>(
    entries.map((entry) => [entry.step.id, entry]),
  );
  for (const edge of plan.edges) {
    entriesByStepId.get(edge.fromStepId)?.outgoingEdges.push(edge);
    entriesByStepId.get(edge.toStepId)?.incomingEdges.push(edge);
  }
  return {
    entries,
    cost: sumBuildCost(game, plan.steps.filter(isMachineStep)),
    shardCount: entries.reduce((sum, { setup }) => sum + (setup?.shardCount ?? 0), 0),
    somersloopCount: entries.reduce((sum, { setup }) => sum + (setup?.somersloopCount ?? 0), 0),
  };
}
