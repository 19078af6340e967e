import type { ItemAmount } from "@/domain/game/types";
import { RELATIVE_TOLERANCE } from "@/domain/planner/amounts";
import { isMachineStep, type PlanEdge, type PlanStep, type SolvedPlan } from "@/domain/planner/planResult";
import type { ProcessRun } from "@/domain/planner/solver/processes";

import { createStep, type StepSettings } from "./createStep";
import { linkRuns, type Link } from "./linkRuns";
import { orderNodes } from "./orderNodes";
import { computeTotals } from "./totals";
import { getTransport } from "./transport";

/** Whole crafts are exact but for floating-point error, and one leftover among millions still counts. */
const BATCH_TOLERANCE = 1e-13;

export function getDurationMin(step: PlanStep | undefined): number {
  return step && isMachineStep(step) ? (step.batch?.durationMin ?? 0) : 0;
}

function createEdges({ request }: StepSettings, steps: readonly PlanStep[], links: readonly Link[]): PlanEdge[] {
  const indexesByStepId = new Map(steps.map(({ id }, index) => [id, index]));
  const getIndex = (stepId: string | null): number =>
    (stepId === null ? undefined : indexesByStepId.get(stepId)) ?? steps.length;
  return links.map(({ itemId, amount, from, to }) => {
    const fromStepId = from.process.id;
    const toStepId = to?.process.id ?? null;
    const [fromIndex, toIndex] = [getIndex(fromStepId), getIndex(toStepId)];
    // A source without a machine has no duration, and delivers as fast as its consumer takes.
    const durationMin = request.isBatch ? getDurationMin(steps[fromIndex]) || getDurationMin(steps[toIndex]) : 1;
    const ratePerMin = durationMin > 0 ? amount / durationMin : 0;
    return {
      id: `${fromStepId}>${toStepId ?? "target"}:${itemId}`,
      fromStepId,
      toStepId,
      itemId,
      amount,
      ratePerMin,
      isLoopBack: toIndex <= fromIndex,
      transport: getTransport(request.context, itemId, ratePerMin),
    };
  });
}

/** Stage 3: applies the clocks to the balanced `runs`, and derives machines, power, belts and pipes. */
export function computeSteps(
  settings: StepSettings,
  runs: readonly ProcessRun[],
  targets: readonly ItemAmount[],
): Pick<SolvedPlan, "steps" | "edges" | "totals"> {
  const { context, isBatch } = settings.request;
  // The solver's order depends on the recipes that it rejected, and would reshuffle the steps when a plan is saved.
  const sortedRuns = [...runs].sort((first, second) => (first.process.id < second.process.id ? -1 : 1));
  const graph = linkRuns(sortedRuns, targets, isBatch ? BATCH_TOLERANCE : RELATIVE_TOLERANCE);
  const orderedNodes = orderNodes(context.game, graph);

  const pacingNodes = isBatch ? orderedNodes.filter(({ node }) => node.process.kind !== "extraction") : [];
  const batchDurationMin = Math.max(0, ...pacingNodes.map((node) => getDurationMin(createStep(settings, node, 0))));
  const steps = orderedNodes.map((node) => createStep(settings, node, batchDurationMin));
  const links = [...orderedNodes.flatMap(({ node }) => node.incomingLinks), ...graph.targetLinks];
  return { steps, edges: createEdges(settings, steps, links), totals: computeTotals(steps) };
}
