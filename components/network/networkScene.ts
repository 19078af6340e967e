import { getStepMachineName, getStepTitle } from "@/components/editor/stepWording";
import { getItem, isFluid } from "@/domain/game/lookups";
import type { GameData } from "@/domain/game/types";
import type { Rectangle } from "@/domain/map/mapBounds";
import { layoutNetwork, type NetworkLayout } from "@/domain/network/layoutNetwork";
import { buildNetworkGraph, listFlows, type NetworkFlow, type NetworkMeasurer } from "@/domain/network/networkGraph";
import type { LinkLayout } from "@/domain/network/routeLink";
import type { PlanStep, SolvedPlan } from "@/domain/planner/planResult";
import { estimateTextWidth } from "@/ui/Text/estimateTextWidth";
import { textRoles } from "@/ui/theme";

export const CARD_TILE_SIZE = 36;
export const CARD_PADDING = 9;
export const CARD_TEXT_OFFSET = CARD_TILE_SIZE + 2 * CARD_PADDING;
export const CARD_END_PADDING = 13;
export const LABEL_PADDING = 8;

const MAX_CARD_TEXT_WIDTH = 170;
const MIN_LABEL_WIDTH = { solid: 112, fluid: 132 };
const MAX_LABEL_WIDTH = 150;

export interface SceneStep {
  step: PlanStep;
  card: Rectangle;
}

export interface SceneFlow extends LinkLayout {
  flow: NetworkFlow;
  isPipe: boolean;
}

/** A solved plan joined with its layout. */
export interface NetworkScene {
  game: GameData;
  isBatch: boolean;
  layout: NetworkLayout;
  steps: readonly SceneStep[];
  flows: readonly SceneFlow[];
}

function createMeasurer(game: GameData, isBatch: boolean): NetworkMeasurer {
  return {
    getCardWidth: (step) => {
      const titleWidth = estimateTextWidth(getStepTitle(game, step), textRoles.bodyStrong.fontSize);
      const machineWidth = estimateTextWidth(`0× ${getStepMachineName(game, step)}`, textRoles.detail.fontSize);
      return CARD_TEXT_OFFSET + Math.min(MAX_CARD_TEXT_WIDTH, Math.max(titleWidth, machineWidth)) + CARD_END_PADDING;
    },
    getLabelWidth: ({ itemId }) => {
      const item = getItem(game, itemId);
      const nameWidth =
        estimateTextWidth(isBatch ? `000 ${item.name}` : item.name, textRoles.caption.fontSize) + 2 * LABEL_PADDING;
      return Math.min(MAX_LABEL_WIDTH, Math.max(MIN_LABEL_WIDTH[isFluid(item) ? "fluid" : "solid"], nameWidth));
    },
  };
}

export function createNetworkScene(game: GameData, plan: SolvedPlan): NetworkScene {
  const isBatch = plan.mode === "batch";
  const flows = listFlows(plan);
  const layout = layoutNetwork(buildNetworkGraph(plan.steps, flows, createMeasurer(game, isBatch)));
  return {
    game,
    isBatch,
    layout,
    steps: plan.steps.flatMap((step) => {
      const card = layout.cardsByStepId.get(step.id);
      return card ? { step, card } : [];
    }),
    flows: flows.flatMap((flow) => {
      const link = layout.linksByFlowId.get(flow.id);
      return link ? { ...link, flow, isPipe: isFluid(getItem(game, flow.itemId)) } : [];
    }),
  };
}

export function isFlowOfStep({ fromStepId, toStepId }: NetworkFlow, stepId: string | null): boolean {
  return stepId !== null && (fromStepId === stepId || toStepId === stepId);
}
