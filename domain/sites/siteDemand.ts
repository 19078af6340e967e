import { DEFAULT_CLOCK_PCT, WATER_ID } from "@/domain/game/constants";
import type { SolvedPlan } from "@/domain/planner/planResult";

export interface ResourceDemand {
  resourceId: string;
  ratePerMin: number;
  /** The clock that the extractors of a site run at. */
  clockPct: number;
}

export interface SiteDemand {
  resources: readonly ResourceDemand[];
  /** Water Extractors need no node, so water does not constrain a site. */
  waterPerMin: number;
}

/** A batch needs its resources over the duration of its slowest step. The plan's overclocking carries over. */
export function getSiteDemand(plan: SolvedPlan): SiteDemand {
  const demands = plan.steps
    .filter((step) => step.kind === "extraction")
    .map(({ itemId, outputs, batch, clockPct }): ResourceDemand => {
      const amount = outputs[0]?.amount ?? 0;
      // A batch of raw resources alone has no slowest step, and takes as long as its extraction.
      const durationMin = plan.batch?.slowestStepId ? plan.batch.durationMin : (batch?.durationMin ?? 1);
      return { resourceId: itemId, ratePerMin: amount / durationMin, clockPct: Math.max(DEFAULT_CLOCK_PCT, clockPct) };
    })
    .filter(({ ratePerMin }) => ratePerMin > 0);
  return {
    resources: demands.filter(({ resourceId }) => resourceId !== WATER_ID),
    waterPerMin: demands.find(({ resourceId }) => resourceId === WATER_ID)?.ratePerMin ?? 0,
  };
}
