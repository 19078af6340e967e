import type { GameData } from "@/domain/game/types";
import { sumBy } from "@/domain/planner/amounts";
import { getOutput, measureGain } from "@/domain/planner/improvement";
import { isMachineStep, type PlanResult, type SolvedPlan } from "@/domain/planner/planResult";
import type { Subject } from "./subjects";

export const MEASURES = ["resources", "power", "machines"] as const;

export type Measure = (typeof MEASURES)[number];
export type Measures = Readonly<Record<Measure, number>>;

export type PlanEffect =
  /** The plan, or one of its parts, cannot be made without the alternate. */
  | { kind: "enabled"; subject: Subject }
  | {
      /** A maximised plan uses up its inputs either way, so it gains output. */
      kind: "saving" | "moreOutput";
      subject: Subject;
      /** The fraction by which the plan's own objective improves. */
      gain: number;
      /** After minus before, in the units of `measureUsage`. */
      changes: Measures;
      /** `changes` as fractions of the usage before, per unit of output. */
      relativeChanges: Measures;
    };

/** Smaller relative changes are solver rounding. */
const MIN_RELATIVE_CHANGE = 1e-4;

export function mapMeasures(getValue: (measure: Measure) => number): Measures {
  return { resources: getValue("resources"), power: getValue("power"), machines: getValue("machines") };
}

/**
 * Raw resources per minute, MW and whole machines. A batch's power and machine count depend on how fast the player
 * runs it, so a batch is measured in total resources, MWh and machine hours.
 */
function measureUsage({ totals, steps, batch }: SolvedPlan): Measures {
  if (!batch) return { resources: totals.rawSum, power: totals.powerMW, machines: totals.wholeMachineCount };
  const sumHours = (key: "powerMW" | "machineCount"): number =>
    sumBy(steps.filter(isMachineStep), (step) => (step[key] * (step.batch?.durationMin ?? 0)) / 60);
  return { resources: totals.rawSum, power: sumHours("powerMW"), machines: sumHours("machineCount") };
}

/** Null if `after` is no better than `before`. */
export function comparePlans(
  game: GameData,
  subject: Subject,
  before: PlanResult,
  after: SolvedPlan,
): PlanEffect | null {
  if (before.status !== "solved" || after.targets.length > before.targets.length) return { kind: "enabled", subject };

  const outputRatio = after.limitingItemIds.length > 0 ? getOutput(after) / getOutput(before) : 1;
  const usageBefore = measureUsage(before);
  const usageAfter = measureUsage(after);
  const relativeChanges = mapMeasures((measure) => {
    const change = usageBefore[measure] > 0 ? usageAfter[measure] / outputRatio / usageBefore[measure] - 1 : 0;
    return Math.abs(change) < MIN_RELATIVE_CHANGE ? 0 : change;
  });
  // The gain is undefined for a plan that used no raw resource.
  const objectiveGain = measureGain(game, subject.definition.objective, before, after);
  const gain = Number.isFinite(objectiveGain) ? objectiveGain : 0;
  if (gain < MIN_RELATIVE_CHANGE && MEASURES.every((measure) => relativeChanges[measure] >= 0)) return null;

  return {
    kind: outputRatio > 1 + MIN_RELATIVE_CHANGE ? "moreOutput" : "saving",
    subject,
    gain,
    changes: mapMeasures((measure) => usageAfter[measure] - usageBefore[measure]),
    relativeChanges,
  };
}
