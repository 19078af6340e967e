import {
  useCallback,
  useDeferredValue,
  useEffect,
  useEffectEvent,
  useMemo,
  useRef,
  useState,
  type ReactElement,
} from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View, type AccessibilityActionEvent } from "react-native";
import { useGame } from "@/context/world";
import { doRectanglesIntersect, type Rectangle } from "@/domain/map/mapBounds";
import { findFlowAt, findStepAt } from "@/domain/network/hitTest";
import type { SolvedPlan } from "@/domain/planner/planResult";
import { playHaptic } from "@/ui/haptics";
import { PanZoom, type PanZoomHandle, type PanZoomTouch } from "@/ui/PanZoom";
import { getRectCentre, getVisibleRect } from "@/ui/PanZoom/camera";
import { Spinner } from "@/ui/Spinner";
import { spacing, useIsShort } from "@/ui/theme";
import { getOpeningCamera, MAX_FIT_SCALE, MAX_SCALE, READING_SCALE } from "./networkCamera";
import { MIN_DETAIL_SCALE, NetworkCanvas } from "./NetworkCanvas";
import { CONTROLS_HEIGHT, NetworkControls } from "./NetworkControls";
import { createNetworkScene, type NetworkScene } from "./networkScene";
import { describeStep } from "./stepDescription";

/** In viewport units; with it, the smallest card is a 44-point target. */
const TAP_TOLERANCE = { detailed: 8, overview: 30 };

interface NetworkProps {
  /** The step whose sheet is open. Its flows stay highlighted after the sheet closes, until a tap on the background. */
  selectedStepId: string | null;
  onSelectStep: (stepId: string) => void;
}

function NetworkViewer({ scene, selectedStepId, onSelectStep }: NetworkProps & { scene: NetworkScene }): ReactElement {
  const { t } = useTranslation("network");
  const { layout, steps, flows } = scene;
  // A short window is wide enough for the product to sit between the controls.
  const bottomInset = useIsShort() ? spacing.xl : CONTROLS_HEIGHT;
  const panZoom = useRef<PanZoomHandle>(null);
  const [highlightedStepId, setHighlightedStepId] = useState(selectedStepId);
  if (selectedStepId !== null && selectedStepId !== highlightedStepId) setHighlightedStepId(selectedStepId);
  const highlightedIndex = steps.findIndex(({ step }) => step.id === highlightedStepId);
  const highlightedStep = steps[highlightedIndex];

  const revealStep = useCallback(
    (stepId: string | null | undefined, scale?: number) => {
      const card = layout.cardsByStepId.get(stepId ?? "");
      if (card) panZoom.current?.centreOn(getRectCentre(card), { scale });
    },
    [layout],
  );

  const handleTap = useCallback(
    ({ contentPoint, scale }: PanZoomTouch) => {
      const isDetailed = scale >= MIN_DETAIL_SCALE;
      // A label sits beside one end of its line, so a tap on it follows the line to the other end.
      const flowId = isDetailed ? findFlowAt(layout, contentPoint) : null;
      const flow = flows.find((sceneFlow) => sceneFlow.flow.id === flowId)?.flow;
      if (flow) {
        const farStepId = flow.edge?.isLoopBack ? flow.toStepId : flow.fromStepId;
        setHighlightedStepId(farStepId);
        revealStep(farStepId);
        return;
      }
      const stepId = findStepAt(layout, contentPoint, TAP_TOLERANCE[isDetailed ? "detailed" : "overview"] / scale);
      setHighlightedStepId(stepId);
      if (stepId === null) return;
      playHaptic("selection");
      if (!isDetailed) revealStep(stepId, READING_SCALE);
      onSelectStep(stepId);
    },
    [layout, flows, revealStep, onSelectStep],
  );

  function handleAccessibilityAction({ nativeEvent: { actionName } }: AccessibilityActionEvent): void {
    if (actionName === "activate") {
      if (highlightedStep) onSelectStep(highlightedStep.step.id);
      return;
    }
    const nextStepId = steps[highlightedIndex + (actionName === "increment" ? 1 : -1)]?.step.id;
    if (nextStepId === undefined) return;
    setHighlightedStepId(nextStepId);
    revealStep(nextStepId, READING_SCALE);
  }

  const reframeLayout = useEffectEvent(() => {
    if (highlightedStep) revealStep(highlightedStep.step.id);
    else panZoom.current?.reset();
  });
  useEffect(() => reframeLayout(), [layout]);

  // On a wide screen the list beside the network can select a step that is out of view.
  const visibleRect = useRef<Rectangle>(null);
  useEffect(() => {
    const card = layout.cardsByStepId.get(selectedStepId ?? "");
    if (card && visibleRect.current && !doRectanglesIntersect(card, visibleRect.current)) revealStep(selectedStepId);
  }, [layout, revealStep, selectedStepId]);

  return (
    <View style={styles.fill}>
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={t("label")}
        aria-valuetext={
          highlightedStep ? describeStep(scene, highlightedStep.step) : t("summary", { count: steps.length })
        }
        accessibilityActions={[
          { name: "increment" },
          { name: "decrement" },
          { name: "activate", label: t("openStep") },
        ]}
        onAccessibilityAction={handleAccessibilityAction}
        style={styles.fill}
      >
        <PanZoom
          ref={panZoom}
          testID="network"
          contentSize={layout}
          insets={{ top: spacing.md, left: spacing.xs, right: spacing.xs, bottom: bottomInset }}
          maxScale={MAX_SCALE}
          getInitialCamera={(bounds) => getOpeningCamera(scene, bounds)}
          onCameraSettled={({ camera, viewport }) => {
            visibleRect.current = getVisibleRect(camera, viewport);
          }}
          onTap={handleTap}
        >
          {(view) => <NetworkCanvas scene={scene} highlightedStepId={highlightedStepId} view={view} />}
        </PanZoom>
      </View>
      <NetworkControls
        flows={flows}
        onZoom={(factor) => panZoom.current?.zoomBy(factor)}
        onFit={() =>
          panZoom.current?.fitRect(
            { x: 0, y: 0, width: layout.width, height: layout.height },
            { maxScale: MAX_FIT_SCALE },
          )
        }
      />
    </View>
  );
}

export function PlanNetwork({ plan, ...viewerProps }: NetworkProps & { plan: SolvedPlan }): ReactElement {
  const game = useGame();
  // Deferred, so that the tab switch is painted before the layout runs and a slider drag is never held up by a redraw.
  const deferredPlan = useDeferredValue<SolvedPlan | null>(plan, null);
  const scene = useMemo(() => deferredPlan && createNetworkScene(game, deferredPlan), [game, deferredPlan]);
  if (scene) return <NetworkViewer scene={scene} {...viewerProps} />;
  return (
    <View style={styles.loading}>
      <Spinner />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  loading: { flex: 1, alignItems: "center", justifyContent: "center" },
});
