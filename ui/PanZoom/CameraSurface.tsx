import { dequal } from "dequal/lite";
import {
  startTransition,
  useCallback,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
  type Ref,
} from "react";
import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import {
  centreCamera,
  fitCamera,
  getViewportCentre,
  toContentPoint,
  zoomCamera,
  type Camera,
  type CameraBounds,
  type Insets,
  type Point,
  type Rect,
  type Size,
} from "./camera";
import { useCameraGesture, type TouchCallbacks } from "./useCameraGesture";

export interface PanZoomView {
  /** The camera when it last came to rest. */
  camera: Camera;
  viewport: Size;
  /** The camera of the current frame, for animated styles. */
  liveCamera: SharedValue<Camera>;
}

/** Animated camera moves. `insets` are the covered parts of the viewport, and default to the `insets` prop. */
export interface PanZoomHandle {
  /** `focus` is a viewport point, by default the centre. */
  zoomBy: (factor: number, focus?: Point) => void;
  centreOn: (contentPoint: Point, options?: { scale?: number; insets?: Insets }) => void;
  fitRect: (contentRect: Rect, options?: { maxScale?: number; insets?: Insets }) => void;
  /** Returns to the camera that `getInitialCamera` gives for the current bounds. */
  reset: () => void;
}

export interface CameraSurfaceProps extends TouchCallbacks {
  /** Set once the viewport is measured, before the first `onCameraSettled`. */
  ref?: Ref<PanZoomHandle>;
  /** Defaults to fitting the whole content. */
  getInitialCamera?: (bounds: CameraBounds) => Camera;
  /** Called for the initial camera and whenever it comes to rest elsewhere; never during a gesture. */
  onCameraSettled?: (view: PanZoomView) => void;
  /** Gesture test ids append -pan, -pinch, -tap, -double-tap and -long-press. */
  testID: string;
  /** Laid out in content coordinates. Children receive no touches: hit-test in the touch callbacks. */
  children: (view: PanZoomView) => ReactNode;
}

const MOVE_DURATION_MS = 320;

function fitContent(bounds: CameraBounds): Camera {
  return fitCamera({ x: 0, y: 0, ...bounds.content }, bounds.insets, bounds);
}

export function CameraSurface({
  ref,
  bounds,
  getInitialCamera = fitContent,
  onCameraSettled,
  children,
  ...gestureOptions
}: CameraSurfaceProps & { bounds: CameraBounds }): ReactElement {
  const { viewport } = bounds;
  const [camera, setCamera] = useState(() => getInitialCamera(bounds));
  const liveCamera = useSharedValue(camera);
  const view = useMemo(() => ({ camera, viewport, liveCamera }), [camera, viewport, liveCamera]);

  // A transition lets React interrupt the redraw for a tap.
  const settleCamera = useCallback((next: Camera) => {
    startTransition(() => setCamera((current) => (dequal(current, next) ? current : next)));
  }, []);
  const gesture = useCameraGesture({ ...gestureOptions, camera: liveCamera, bounds, onSettle: settleCamera });

  const animateCamera = useCallback(
    (target: Camera) => {
      const timing = { duration: MOVE_DURATION_MS, easing: Easing.out(Easing.cubic) };
      liveCamera.set(
        withTiming({ ...target }, timing, (isFinished) => {
          if (isFinished) scheduleOnRN(settleCamera, target);
        }),
      );
    },
    [liveCamera, settleCamera],
  );

  useImperativeHandle(
    ref,
    () => ({
      zoomBy: (factor, focus = getViewportCentre(bounds.viewport, bounds.insets)) =>
        animateCamera(zoomCamera(liveCamera.get(), factor, focus, bounds)),
      centreOn: (point, { scale = liveCamera.get().scale, insets = bounds.insets } = {}) =>
        animateCamera(centreCamera(point, scale, insets, bounds)),
      fitRect: (rect, { maxScale, insets = bounds.insets } = {}) =>
        animateCamera(fitCamera(rect, insets, bounds, maxScale)),
      reset: () => animateCamera(getInitialCamera(bounds)),
    }),
    [animateCamera, bounds, getInitialCamera, liveCamera],
  );

  // A rotation or split-screen resize keeps the same content in the centre.
  const previousViewport = useRef(viewport);
  useEffect(() => {
    if (previousViewport.current === bounds.viewport) return;
    const current = liveCamera.get();
    const centre = toContentPoint(current, getViewportCentre(previousViewport.current, bounds.insets));
    previousViewport.current = bounds.viewport;
    animateCamera(centreCamera(centre, current.scale, bounds.insets, bounds));
  }, [animateCamera, bounds, liveCamera]);

  const reportSettledView = useEffectEvent((settledView: PanZoomView) => onCameraSettled?.(settledView));
  useEffect(() => reportSettledView(view), [view]);

  const transformStyle = useAnimatedStyle(() => {
    const { x, y, scale } = liveCamera.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <GestureDetector gesture={gesture}>
      {/* A browser would follow a tap with a click on whatever the tap has opened. */}
      <View collapsable={false} style={StyleSheet.absoluteFill} onTouchEnd={(event) => event.preventDefault()}>
        <Animated.View style={[StyleSheet.absoluteFill, styles.content, transformStyle]}>
          {children(view)}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  content: { transformOrigin: "0px 0px", pointerEvents: "none" },
});
