import { memo } from "react";
import type { PathProps } from "react-native-svg";
import { useTheme, type Theme } from "@/ui/theme";
import { MergedShapes, type Shape } from "./MergedShapes";
import { isFlowOfStep, type SceneFlow } from "./networkScene";

type LineEmphasis = "normal" | "dimmed" | "highlighted";
type LinePaints = Record<`${"belt" | "pipe"}${"" | "Loop" | "Arrow"}` | "pipeBore", PathProps>;

const LOOP_DASHES = [9, 6];

/** A belt is one line and a pipe is a hollow tube; either is dashed where it closes a loop. */
export function createLinePaints({ colors, getTone }: Theme, emphasis: LineEmphasis, widthFactor = 1): LinePaints {
  const pipeTone = getTone("blue");
  const beltColor = { normal: colors.outline, dimmed: colors.track, highlighted: colors.accent }[emphasis];
  const pipeColor = { normal: pipeTone.solid, dimmed: pipeTone.border, highlighted: colors.accent }[emphasis];
  const belt = { fill: "none", stroke: beltColor, strokeWidth: (emphasis === "highlighted" ? 3.5 : 2.5) * widthFactor };
  const pipe = { fill: "none", stroke: pipeColor, strokeWidth: 7 * Math.sqrt(widthFactor) };
  return {
    belt,
    beltLoop: { ...belt, strokeDasharray: LOOP_DASHES },
    beltArrow: { fill: beltColor },
    pipe,
    pipeLoop: { ...pipe, strokeDasharray: LOOP_DASHES },
    pipeBore: { fill: "none", stroke: pipeTone.surface, strokeWidth: 3.4 },
    pipeArrow: { fill: pipeColor },
  };
}

function listShapes(flows: readonly SceneFlow[], paints: LinePaints): Shape[] {
  const lines = flows.map(({ flow, linePath, isPipe }) => {
    const kind = isPipe ? "pipe" : "belt";
    return { path: linePath, paint: paints[flow.edge?.isLoopBack ? (`${kind}Loop` as const) : kind] };
  });
  const bores = flows
    .filter(({ isPipe }) => isPipe)
    .map(({ linePath }) => ({ path: linePath, paint: paints.pipeBore }));
  const arrows = flows.map(({ arrowPath, isPipe }) => ({
    path: arrowPath,
    paint: isPipe ? paints.pipeArrow : paints.beltArrow,
  }));
  return [...lines, ...bores, ...arrows];
}

interface FlowLinesProps {
  flows: readonly SceneFlow[];
  highlightedStepId: string | null;
  /** Thickens the lines, so that they stay visible when zoomed out. */
  widthFactor: number;
}

export const FlowLines = memo(function FlowLines({ flows, highlightedStepId, widthFactor }: FlowLinesProps) {
  const theme = useTheme();
  const highlightedFlows = flows.filter(({ flow }) => isFlowOfStep(flow, highlightedStepId));
  const otherFlows = flows.filter(({ flow }) => !isFlowOfStep(flow, highlightedStepId));
  const otherEmphasis = highlightedFlows.length > 0 ? "dimmed" : "normal";
  return (
    <>
      <MergedShapes shapes={listShapes(otherFlows, createLinePaints(theme, otherEmphasis, widthFactor))} />
      <MergedShapes shapes={listShapes(highlightedFlows, createLinePaints(theme, "highlighted", widthFactor))} />
    </>
  );
});
