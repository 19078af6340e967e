import { getMachineLine, getStepTitle } from "@/components/editor/stepWording";
import type { PlanStep } from "@/domain/planner/planResult";
import { i18n } from "@/locales/i18n";
import { getFlowWording } from "./flowWording";
import { isFlowOfStep, type NetworkScene } from "./networkScene";

/** What a screen reader says for a step: its card, then the label of each of its belts and pipes. */
export function describeStep({ game, flows, isBatch }: NetworkScene, step: PlanStep): string {
  const flowSentences = flows
    .filter(({ flow }) => isFlowOfStep(flow, step.id))
    .map(({ flow }) => {
      const { name, rate, detail, substitute } = getFlowWording(game, flow, isBatch);
      const text = [name, rate, detail, substitute].filter(Boolean).join(", ");
      return i18n.t(flow.toStepId === step.id ? "network:flowIn" : "network:flowOut", { flow: text });
    });
  return [`${getStepTitle(game, step)}, ${getMachineLine(game, step)}`, ...flowSentences].join(". ");
}
