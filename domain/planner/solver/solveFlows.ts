import { WATER_ID } from "@/domain/game/constants";
import { RELATIVE_TOLERANCE } from "@/domain/planner/amounts";
import type { PlanFailure } from "@/domain/planner/planResult";

import { getFallbackPenalty, getObjectiveCost } from "./objectives";
import type { Process, ProcessRun } from "./processes";
import type { InputLimits, PlanRequest } from "./request";
import { solveRuns } from "./solveRuns";

export interface Flows {
  status: "solved";
  runs: readonly ProcessRun[];
  /** The factor by which maximisation scaled the demands; otherwise 1. */
  scale: number;
  limitingItemIds: readonly string[];
}

/** Null if no crafts meet the demands. */
export type FlowResult = Flows | Extract<PlanFailure, { status: "unlimited" | "missingInputs" }> | null;

/** The weight of the objective in a solve that first minimises something else. */
const SECONDARY_WEIGHT = 1e-6;
/** The weight of the listed inputs when looking for the other resources that the chain cannot do without. */
const LISTED_INPUT_WEIGHT = 1e-2;

/** The candidates without the fallback processes that `runs` does not use. */
function dropUnusedFallbacks(
  request: PlanRequest,
  candidates: readonly Process[],
  runs: readonly ProcessRun[],
): Process[] {
  const usedIds = new Set(runs.map(({ process }) => process.id));
  return candidates.filter((process) => usedIds.has(process.id) || getFallbackPenalty(request, process) === 0);
}

/** Minimises `getCost`, and admits only the fallback processes without which there is no solution. */
function solveWithFallbacks(
  request: PlanRequest,
  candidates: readonly Process[],
  getCost: (process: Process) => number,
): ProcessRun[] | null {
  const preferred = dropUnusedFallbacks(request, candidates, []);
  const runs = solveRuns({ request, processes: preferred, getCost });
  if (runs || preferred.length === candidates.length) return runs;

  const getPenalty = (process: Process): number =>
    getFallbackPenalty(request, process) + getCost(process) * SECONDARY_WEIGHT;
  const fallbackRuns = solveRuns({ request, processes: candidates, getCost: getPenalty });
  return (
    fallbackRuns && solveRuns({ request, processes: dropUnusedFallbacks(request, candidates, fallbackRuns), getCost })
  );
}

/** Finds the crafts that use the smallest share of the limits, and scales them up until one limit is reached. */
function solveAtLimits(request: PlanRequest, processes: readonly Process[]): FlowResult {
  const getCost = (process: Process): number => getObjectiveCost(request, process) * SECONDARY_WEIGHT;
  const runs = solveRuns({ request, processes, getCost, limitCost: 1 });
  if (!runs) return null;

  const getShare = ({ process, craftCount }: ProcessRun): number => craftCount / process.limit;
  const largestShare = Math.max(...runs.map(getShare));
  if (largestShare === 0) return { status: "unlimited" };
  const limitingRuns = runs.filter((run) => getShare(run) >= largestShare * (1 - RELATIVE_TOLERANCE));
  return {
    status: "solved",
    runs: runs.map(({ process, craftCount }) => ({ process, craftCount: craftCount / largestShare })),
    scale: 1 / largestShare,
    limitingItemIds: [...new Set(limitingRuns.map(({ process }) => process.itemId))],
  };
}

/** The crafts for the unscaled demands with all limits lifted, preferring the listed inputs to other resources. */
function solveWithoutLimits(
  request: PlanRequest,
  candidates: readonly Process[],
  limits: InputLimits,
): ProcessRun[] | null {
  return solveWithFallbacks(
    request,
    candidates.map((process) => ({ ...process, limit: Infinity })),
    (process) =>
      getObjectiveCost(request, process) * (limits.ratesPerMin.has(process.itemId) ? LISTED_INPUT_WEIGHT : 1),
  );
}

function isUnlisted(limits: InputLimits, { kind, itemId }: Process): boolean {
  return kind === "extraction" && itemId !== WATER_ID && !limits.ratesPerMin.has(itemId);
}

function maximizeFlows(request: PlanRequest, candidates: readonly Process[], limits: InputLimits): FlowResult {
  const isMissing = (process: Process): boolean =>
    process.limit <= 0 || (limits.source === "claims" && isUnlisted(limits, process));
  const available = candidates.filter((process) => !isMissing(process));
  const unlimitedRuns = solveWithoutLimits(request, available, limits);
  if (!unlimitedRuns) {
    const neededIds = solveWithoutLimits(request, candidates, limits)?.map(({ process }) => process.id);
    if (!neededIds) return null;
    const missing = candidates.filter((process) => isMissing(process) && neededIds.includes(process.id));
    return { status: "missingInputs", itemIds: missing.map(({ itemId }) => itemId) };
  }

  // The listed inputs are topped up with the resources that the chain cannot do without. If those could replace the
  // listed inputs altogether, only the recipes that use the listed inputs remain.
  const usedIds = new Set(unlimitedRuns.map(({ process }) => process.id));
  const usable = dropUnusedFallbacks(request, available, unlimitedRuns);
  const attempts = [
    usable.filter((process) => !isUnlisted(limits, process)),
    usable.filter((process) => !isUnlisted(limits, process) || usedIds.has(process.id)),
    usable.filter((process) => usedIds.has(process.id)),
  ];
  let result: FlowResult = null;
  for (const processes of attempts) {
    result = solveAtLimits(request, processes) ?? result;
    if (result?.status === "solved") break;
  }
  return result;
}

/** The one model of both `selectRecipes` and `balanceFlows`, which differ in their `candidates`. */
export function solveFlows(request: PlanRequest, candidates: readonly Process[]): FlowResult {
  if (request.inputLimits) return maximizeFlows(request, candidates, request.inputLimits);
  const runs = solveWithFallbacks(request, candidates, (process) => getObjectiveCost(request, process));
  return runs && { status: "solved", runs, scale: 1, limitingItemIds: [] };
}
