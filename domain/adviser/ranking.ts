import { sumBy } from "@/domain/planner/amounts";
import type { Advice } from "./adviser";
import { mapMeasures, type Measures, type PlanEffect } from "./planEffect";

/** Differences below one percent of one plan leave the decision to the next criterion. */
const SCORE_RESOLUTION = 0.01;

/** The mean relative change over all subjects, in which an unaffected one counts as 0. */
export function getMeanChanges({ effects, subjectCount }: Advice): Measures {
  return mapMeasures(
    (measure) =>
      sumBy(effects, (effect) => (effect.kind === "enabled" ? 0 : effect.relativeChanges[measure])) / subjectCount,
  );
}

/** Compared in order; higher is better. */
function listScores({ effects }: Pick<Advice, "effects">): number[] {
  const savings = effects.filter((effect) => effect.kind !== "enabled");
  const roundScore = (score: number): number => Math.round(score / SCORE_RESOLUTION);
  return [
    Math.sign(effects.length),
    effects.length - savings.length,
    roundScore(sumBy(savings, ({ gain }) => gain)),
    roundScore(-sumBy(savings, ({ relativeChanges }) => relativeChanges.power)),
    roundScore(-sumBy(savings, ({ relativeChanges }) => relativeChanges.machines)),
  ];
}

function compareScores(first: readonly number[], second: readonly number[]): number {
  return first.map((score, index) => (second[index] ?? 0) - score).find((difference) => difference !== 0) ?? 0;
}

/** Best first: by the plans that it makes possible, then by the plans' own objectives, power and machines. */
export function rankAdvice(adviceList: readonly Advice[]): Advice[] {
  return [...adviceList].sort((first, second) => compareScores(listScores(first), listScores(second)));
}

/** Largest effect first. */
export function rankEffects(effects: readonly PlanEffect[]): PlanEffect[] {
  return [...effects].sort((first, second) =>
    compareScores(listScores({ effects: [first] }), listScores({ effects: [second] })),
  );
}
