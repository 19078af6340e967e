import { useMemo } from "react";
import { Gesture, type ComposedGesture } from "react-native-gesture-handler";
import {
  cancelAnimation,
  Easing,
  useReducedMotion,
  useSharedValue,
  withTiming,
  type SharedValue,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { clampTranslation, toContentPoint, zoomCamera, type Camera, type CameraBounds, type Point } from "./camera";

export interface PanZoomTouch {
  contentPoint: Point;
  viewportPoint: Point;
  scale: number;
}

export interface TouchCallbacks {
  /** Delayed by the double-tap interval when `onDoubleTap` is set. */
  onTap?: (touch: PanZoomTouch) => void;
  onDoubleTap?: (touch: PanZoomTouch) => void;
  onLongPress?: (touch: PanZoomTouch) => void;
}

interface CameraGestureOptions extends TouchCallbacks {
  camera: SharedValue<Camera>;
  bounds: CameraBounds;
  onSettle: (camera: Camera) => void;
  testID: string;
}

const TAP_MAX_DISTANCE = 10;
const DOUBLE_TAP_MAX_DISTANCE = 30;
const DOUBLE_TAP_MAX_DELAY_MS = 240;
const LONG_PRESS_DURATION_MS = 450;
const INERTIA_MIN_SPEED = 150;
const INERTIA_DURATION_MS = 550;
/** A cubic ease-out starts at three times its mean speed, so this travel time continues the release velocity. */
const INERTIA_TRAVEL_SEC = INERTIA_DURATION_MS / 1000 / 3;

/** Drives `camera` on the UI thread; React is called only when the camera settles or a tap is recognised. */
export function useCameraGesture(options: CameraGestureOptions): ComposedGesture {
  const { camera, bounds, onSettle, onTap, onDoubleTap, onLongPress, testID } = options;
  const isMotionReduced = useReducedMotion();
  const isPanning = useSharedValue(false);
  const isPinching = useSharedValue(false);
  const hasPinched = useSharedValue(false);
  const pinchFocus = useSharedValue<Point>({ x: 0, y: 0 });

  return useMemo(() => {
    const settleIfReleased = (): void => {
      "worklet";
      if (!isPanning.get() && !isPinching.get()) scheduleOnRN(onSettle, camera.get());
    };
    const translateCamera = (deltaX: number, deltaY: number): Camera => {
      "worklet";
      const { x, y, scale } = camera.get();
      return clampTranslation({ x: x + deltaX, y: y + deltaY, scale }, bounds);
    };
    const reportTouch = (callback: TouchCallbacks["onTap"], { x, y }: Point): void => {
      "worklet";
      if (!callback) return;
      const contentPoint = toContentPoint(camera.get(), { x, y });
      scheduleOnRN(callback, { contentPoint, viewportPoint: { x, y }, scale: camera.get().scale });
    };

    // The pan follows the centroid of all pointers, so the pinch only has to scale.
    const pan = Gesture.Pan()
      .withTestId(`${testID}-pan`)
      .averageTouches(true)
      .onBegin(() => {
        cancelAnimation(camera);
        hasPinched.set(false);
      })
      .onStart(() => isPanning.set(true))
      .onChange((event) => camera.set(translateCamera(event.changeX, event.changeY)))
      .onFinalize(({ velocityX, velocityY }, isCompleted) => {
        isPanning.set(false);
        const isFling = isCompleted && !hasPinched.get() && Math.hypot(velocityX, velocityY) > INERTIA_MIN_SPEED;
        if (!isFling || isMotionReduced) {
          settleIfReleased();
          return;
        }
        const target = translateCamera(velocityX * INERTIA_TRAVEL_SEC, velocityY * INERTIA_TRAVEL_SEC);
        const timing = { duration: INERTIA_DURATION_MS, easing: Easing.out(Easing.cubic) };
        camera.set(
          withTiming({ ...target }, timing, (isFinished) => {
            if (isFinished) settleIfReleased();
          }),
        );
      });

    const pinch = Gesture.Pinch()
      .withTestId(`${testID}-pinch`)
      .onStart(() => {
        isPinching.set(true);
        hasPinched.set(true);
      })
      // Touch positions are relative to the view on every platform; the event's focal point is not.
      .onTouchesMove(({ allTouches: [first, second] }) => {
        if (first && second) pinchFocus.set({ x: (first.x + second.x) / 2, y: (first.y + second.y) / 2 });
      })
      .onChange(({ scaleChange }) => camera.set(zoomCamera(camera.get(), scaleChange, pinchFocus.get(), bounds)))
      .onEnd(() => {
        isPinching.set(false);
        settleIfReleased();
      });

    const tap = Gesture.Tap()
      .withTestId(`${testID}-tap`)
      .enabled(onTap !== undefined)
      .maxDistance(TAP_MAX_DISTANCE)
      .onStart((event) => reportTouch(onTap, event));

    const doubleTap = Gesture.Tap()
      .withTestId(`${testID}-double-tap`)
      .numberOfTaps(2)
      .maxDelay(DOUBLE_TAP_MAX_DELAY_MS)
      .maxDistance(DOUBLE_TAP_MAX_DISTANCE)
      .onStart((event) => reportTouch(onDoubleTap, event));

    const longPress = Gesture.LongPress()
      .withTestId(`${testID}-long-press`)
      .enabled(onLongPress !== undefined)
      .minDuration(LONG_PRESS_DURATION_MS)
      .onStart((event) => reportTouch(onLongPress, event));

    const taps = onDoubleTap ? Gesture.Exclusive(doubleTap, tap) : tap;
    return Gesture.Race(Gesture.Simultaneous(pinch, pan), longPress, taps);
  }, [
    camera,
    bounds,
    onSettle,
    onTap,
    onDoubleTap,
    onLongPress,
    testID,
    isMotionReduced,
    isPanning,
    isPinching,
    hasPinched,
    pinchFocus,
  ]);
}
