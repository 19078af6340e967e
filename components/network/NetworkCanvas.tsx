import { memo, type ReactElement } from "react";
import Svg, { Path, Rect } from "react-native-svg";
import { doRectanglesIntersect, type Rectangle } from "@/domain/map/mapBounds";
import { getLayerFrame, ViewportLayer, type LayerFrame, type PanZoomView } from "@/ui/PanZoom";
import { useTheme } from "@/ui/theme";
import { FlowLabels } from "./FlowLabels";
import { FlowLines } from "./FlowLines";
import { MergedShapes } from "./MergedShapes";
import type { NetworkScene } from "./networkScene";
import { listCardShapes, StepCards } from "./StepCards";
import { StepOverview } from "./StepOverview";

/** Below this scale the text on cards and labels is too small to read, and the overview replaces them. */
export const MIN_DETAIL_SCALE = 0.5;

const BACKDROP_MAX_SIZE = 720;
const GRID_PITCH = 24;
const MIN_FINE_GRID_SCALE = 0.7;
const OVERVIEW_LINE_SCALE = 0.24;

interface SceneProps {
  scene: NetworkScene;
  highlightedStepId: string | null;
}

function formatViewBox({ x, y, width, height }: Rectangle): string {
  return `${x} ${y} ${width} ${height}`;
}

/** Draws each row of dots as one line with zero-length dashes. */
function DotGrid({ area, scale }: { area: Rectangle; scale: number }): ReactElement {
  const pitch = scale < MIN_FINE_GRID_SCALE ? 2 * GRID_PITCH : GRID_PITCH;
  const left = Math.floor(area.x / pitch) * pitch;
  let path = "";
  for (let y = Math.floor(area.y / pitch) * pitch; y < area.y + area.height; y += pitch) {
    path += `M${left} ${y}h${area.width + pitch}`;
  }
  const { border } = useTheme().colors;
  return <Path d={path} stroke={border} strokeWidth={2} strokeLinecap="round" strokeDasharray={[0.1, pitch - 0.1]} />;
}

/** The whole network at low resolution, which shows wherever a gesture outruns the sharp layer. */
const Backdrop = memo(function Backdrop({ scene: { layout, flows, steps }, highlightedStepId }: SceneProps) {
  const theme = useTheme();
  const scale = Math.min(1, BACKDROP_MAX_SIZE / Math.max(layout.width, layout.height));
  const frame: LayerFrame = {
    size: { width: layout.width * scale, height: layout.height * scale },
    contentRect: { x: 0, y: 0, width: layout.width, height: layout.height },
  };
  return (
    <ViewportLayer frame={frame}>
      <Svg {...frame.size} viewBox={formatViewBox(frame.contentRect)}>
        <FlowLines flows={flows} highlightedStepId={highlightedStepId} widthFactor={1} />
        <MergedShapes shapes={listCardShapes(theme, steps, highlightedStepId)} />
      </Svg>
    </ViewportLayer>
  );
});

export const NetworkCanvas = memo(function NetworkCanvas({
  scene,
  highlightedStepId,
  view,
}: SceneProps & { view: PanZoomView }) {
  const { colors } = useTheme();
  const frame = getLayerFrame(view);
  const { contentRect } = frame;
  const { scale } = view.camera;
  const { game, isBatch, flows } = scene;
  const isDetailed = scale >= MIN_DETAIL_SCALE;
  const visibleSteps = scene.steps.filter(({ card }) => doRectanglesIntersect(card, contentRect));
  return (
    <>
      <Backdrop scene={scene} highlightedStepId={highlightedStepId} />
      <ViewportLayer frame={frame}>
        <Svg {...frame.size} viewBox={formatViewBox(contentRect)}>
          <Rect {...contentRect} fill={colors.background} />
          {isDetailed && <DotGrid area={contentRect} scale={scale} />}
          <FlowLines
            flows={flows}
            highlightedStepId={highlightedStepId}
            widthFactor={Math.max(1, OVERVIEW_LINE_SCALE / scale)}
          />
          {isDetailed ? (
            <>
              <FlowLabels
                game={game}
                isBatch={isBatch}
                highlightedStepId={highlightedStepId}
                flows={flows.filter(({ label }) => doRectanglesIntersect(label, contentRect))}
              />
              <StepCards game={game} steps={visibleSteps} highlightedStepId={highlightedStepId} />
            </>
          ) : (
            <StepOverview
              game={game}
              steps={visibleSteps}
              highlightedStepId={highlightedStepId}
              scale={scale}
              layoutWidth={scene.layout.width}
            />
          )}
        </Svg>
      </ViewportLayer>
    </>
  );
});
