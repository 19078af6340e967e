import { Fragment, type ReactElement } from "react";
import type { GameData } from "@/domain/game/types";
import { LABEL_HEIGHT, TALL_LABEL_HEIGHT } from "@/domain/network/dimensions";
import { estimateTextWidth } from "@/ui/Text/estimateTextWidth";
import { radii, textRoles, useTheme } from "@/ui/theme";
import { getFlowWording } from "./flowWording";
import { MergedShapes, traceRoundedRectangle } from "./MergedShapes";
import { isFlowOfStep, LABEL_PADDING, type SceneFlow } from "./networkScene";
import { FittedText } from "./SvgParts";

const TONE_BY_FLOW_KIND = { internal: "neutral", target: "success", surplus: "warning" } as const;
const FIRST_BASELINE = 15;
const LINE_HEIGHT = TALL_LABEL_HEIGHT - LABEL_HEIGHT;
/** How much wider than its label a line may be before it wraps rather than shrinks. */
const MAX_OVERFLOW_RATIO = 1.25;

interface FlowLabelsProps {
  game: GameData;
  isBatch: boolean;
  flows: readonly SceneFlow[];
  highlightedStepId: string | null;
}

interface LabelLines {
  name: string;
  rateLine: string;
  extraLine: string | null;
}

// Labels are worded when they first come into view, and not again on each camera move.
const linesByFlow = new WeakMap<SceneFlow, LabelLines>();

function getLabelLines(game: GameData, sceneFlow: SceneFlow, isBatch: boolean): LabelLines {
  let lines = linesByFlow.get(sceneFlow);
  if (lines) return lines;
  const { name, rate, detail, substitute } = getFlowWording(game, sceneFlow.flow, isBatch);
  const rateLine = `${rate} · ${detail}`;
  const isTooWide =
    estimateTextWidth(rateLine, textRoles.captionStrong.fontSize) >
    (sceneFlow.label.width - LABEL_PADDING) * MAX_OVERFLOW_RATIO;
  lines = isTooWide
    ? { name, rateLine: rate, extraLine: substitute ?? detail }
    : { name, rateLine, extraLine: substitute };
  linesByFlow.set(sceneFlow, lines);
  return lines;
}

export function FlowLabels({ game, isBatch, flows, highlightedStepId }: FlowLabelsProps): ReactElement {
  const { colors, getTone } = useTheme();
  const paints = {
    internal: { fill: colors.control },
    target: { fill: getTone("success").surface, stroke: getTone("success").border },
    surplus: { fill: getTone("warning").surface, stroke: getTone("warning").border },
    highlighted: { fill: colors.control, stroke: colors.accent, strokeWidth: 1.5 },
  };
  const labels = flows.map((sceneFlow) => ({ ...sceneFlow, ...getLabelLines(game, sceneFlow, isBatch) }));
  const shapes = labels.map(({ flow, label, extraLine }) => ({
    path: traceRoundedRectangle(
      { ...label, height: extraLine === null ? LABEL_HEIGHT : TALL_LABEL_HEIGHT },
      radii.chip,
    ),
    paint: paints[flow.kind === "internal" && isFlowOfStep(flow, highlightedStepId) ? "highlighted" : flow.kind],
  }));
  return (
    <>
      <MergedShapes shapes={shapes} />
      {labels.map(({ flow, label, name, rateLine, extraLine }) => {
        const lineProps = { x: label.x + label.width / 2, maxWidth: label.width - LABEL_PADDING, isCentred: true };
        const y = label.y + FIRST_BASELINE;
        const nameColor = getTone(TONE_BY_FLOW_KIND[flow.kind]).text;
        const extraColor = flow.edge?.transport.isUnlocked === false ? getTone("warning").text : colors.text;
        return (
          <Fragment key={flow.id}>
            <FittedText {...lineProps} y={y} text={name} variant="caption" color={nameColor} />
            <FittedText
              {...lineProps}
              y={y + LINE_HEIGHT}
              text={rateLine}
              variant="captionStrong"
              color={colors.text}
            />
            {extraLine !== null && (
              <FittedText
                {...lineProps}
                y={y + 2 * LINE_HEIGHT}
                text={extraLine}
                variant="captionStrong"
                color={extraColor}
              />
            )}
          </Fragment>
        );
      })}
    </>
  );
}
