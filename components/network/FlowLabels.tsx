import { memo, type ReactElement } from "react";
import { getItem } from "@/domain/game/lookups";
import type { GameData } from "@/domain/game/types";
import { TALL_LABEL_HEIGHT } from "@/domain/network/dimensions";
import { radii, useTheme } from "@/ui/theme";
import { getFlowWording } from "./flowWording";
import { MergedShapes, traceRoundedRectangle } from "./MergedShapes";
import { isFlowOfStep, LABEL_PADDING, type SceneFlow } from "./networkScene";
import { FittedText } from "./SvgParts";

const TONE_BY_FLOW_KIND = { internal: "neutral", target: "success", surplus: "warning" } as const;

interface LabelContext {
  game: GameData;
  isBatch: boolean;
}

const LabelText = memo(function LabelText({ game, isBatch, sceneFlow }: LabelContext & { sceneFlow: SceneFlow }) {
  const { colors, getTone } = useTheme();
  const { flow, label } = sceneFlow;
  const { rate, detail, substitute } = getFlowWording(game, flow, isBatch);
  const lineProps = { x: label.x + label.width / 2, maxWidth: label.width - LABEL_PADDING, isCentred: true };
  const nameColor = getTone(TONE_BY_FLOW_KIND[flow.kind]).text;
  return (
    <>
      <FittedText
        {...lineProps}
        y={label.y + 15}
        text={getItem(game, flow.itemId).name}
        variant="caption"
        color={nameColor}
      />
      <FittedText
        {...lineProps}
        y={label.y + 29}
        text={`${rate} · ${detail}`}
        variant="captionStrong"
        color={colors.text}
      />
      {substitute !== null && (
        <FittedText
          {...lineProps}
          y={label.y + 43}
          text={substitute}
          variant="captionStrong"
          color={getTone("warning").text}
        />
      )}
    </>
  );
});

interface FlowLabelsProps extends LabelContext {
  flows: readonly SceneFlow[];
  highlightedStepId: string | null;
}

export function FlowLabels({ flows, highlightedStepId, ...context }: FlowLabelsProps): ReactElement {
  const { colors, getTone } = useTheme();
  const paints = {
    internal: { fill: colors.control },
    target: { fill: getTone("success").surface, stroke: getTone("success").border },
    surplus: { fill: getTone("warning").surface, stroke: getTone("warning").border },
    highlighted: { fill: colors.control, stroke: colors.accent, strokeWidth: 1.5 },
  };
  const shapes = flows.map(({ flow, label }) => {
    const height = flow.edge?.transport.isUnlocked === false ? TALL_LABEL_HEIGHT : label.height;
    const isHighlighted = flow.kind === "internal" && isFlowOfStep(flow, highlightedStepId);
    return {
      path: traceRoundedRectangle({ ...label, height }, radii.chip),
      paint: paints[isHighlighted ? "highlighted" : flow.kind],
    };
  });
  return (
    <>
      <MergedShapes shapes={shapes} />
      {flows.map((sceneFlow) => (
        <LabelText key={sceneFlow.flow.id} sceneFlow={sceneFlow} {...context} />
      ))}
    </>
  );
}
