import { useEffect, useState, type ReactElement } from "react";
import { View, type AccessibilityActionEvent } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { clamp, useAnimatedStyle, useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { playHaptic } from "@/ui/haptics";
import { Text } from "@/ui/Text";
import { createThemedStyles, radii, sizes, textRoles } from "@/ui/theme";

const THUMB_SIZE = 28;
const TRACK_HEIGHT = 12;
const TICK_LABEL_WIDTH = 50;
const ACCESSIBILITY_ACTIONS = [{ name: "increment" }, { name: "decrement" }];

interface SliderProps {
  label: string;
  value: number;
  min: number;
  max: number;
  /** Called with the whole number under the thumb. Values that pass while the JS thread is busy are skipped. */
  onChange: (value: number) => void;
  /** Called once per drag, tap or screen reader adjustment. */
  onChangeEnd?: (value: number) => void;
  ticks?: readonly number[];
  /** The fill has the accent colour from this value on. */
  threshold?: number;
  /** The value as a screen reader announces it. */
  valueText?: string;
  accessibilityStep?: number;
  /** Also identifies the gestures: `<testID>-pan` and `<testID>-tap`. */
  testID?: string;
}

export function Slider({
  label,
  value,
  min,
  max,
  onChange,
  onChangeEnd,
  ticks = [],
  threshold = min,
  valueText,
  accessibilityStep = 1,
  testID = "slider",
}: SliderProps): ReactElement {
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  const thumbValue = useSharedValue(value);
  const isDragging = useSharedValue(false);
  const isReportPending = useSharedValue(false);
  const pixelsPerUnit = Math.max(width - THUMB_SIZE, 1) / (max - min);

  useEffect(() => {
    if (!isDragging.get()) thumbValue.set(value);
  }, [value, isDragging, thumbValue]);

  function getOffset(sliderValue: number): number {
    "worklet";
    return THUMB_SIZE / 2 + (clamp(sliderValue, min, max) - min) * pixelsPerUnit;
  }

  function reportValue(): void {
    isReportPending.set(false);
    onChange(thumbValue.get());
  }

  function moveThumb(x: number): void {
    "worklet";
    const nextValue = clamp(Math.round(min + (x - THUMB_SIZE / 2) / pixelsPerUnit), min, max);
    if (nextValue === thumbValue.get()) return;
    thumbValue.set(nextValue);
    if (isReportPending.get()) return;
    isReportPending.set(true);
    scheduleOnRN(reportValue);
  }

  function finishChange(): void {
    "worklet";
    isDragging.set(false);
    if (onChangeEnd) scheduleOnRN(onChangeEnd, thumbValue.get());
  }

  const pan = Gesture.Pan()
    .withTestId(`${testID}-pan`)
    .activeOffsetX([-4, 4])
    .failOffsetY([-10, 10])
    .onStart(({ x }) => {
      isDragging.set(true);
      scheduleOnRN(playHaptic, "dragStart");
      moveThumb(x);
    })
    .onUpdate(({ x }) => moveThumb(x))
    .onEnd(finishChange);
  const tap = Gesture.Tap()
    .withTestId(`${testID}-tap`)
    .maxDistance(10)
    .onStart(({ x }) => {
      moveThumb(x);
      finishChange();
    });

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    const direction = nativeEvent.actionName === "increment" ? 1 : -1;
    const nextValue = clamp(Math.round(value) + direction * accessibilityStep, min, max);
    onChange(nextValue);
    onChangeEnd?.(nextValue);
  }

  const thumbStyle = useAnimatedStyle(() => ({ transform: [{ translateX: getOffset(thumbValue.get()) }] }));

  return (
    <View>
      <GestureDetector gesture={Gesture.Race(pan, tap)} touchAction="pan-y">
        <View
          accessible
          // iOS derives its adjustable trait from this name only, not from role="slider".
          accessibilityRole="adjustable"
          aria-label={label}
          aria-valuemin={min}
          aria-valuemax={max}
          aria-valuenow={Math.round(value)}
          aria-valuetext={valueText}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={handleAccessibilityAction}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
          testID={testID}
          style={styles.target}
        >
          <View style={styles.track}>
            {threshold > min && <View style={[styles.lowFill, { width: getOffset(threshold) }]} />}
            <Animated.View style={[styles.remainder, thumbStyle]} />
          </View>
          <Animated.View style={[styles.thumb, thumbStyle]} />
        </View>
      </GestureDetector>
      {ticks.length > 0 && (
        <View aria-hidden style={styles.ticks}>
          {ticks.map((tick) => (
            <Text
              key={tick}
              variant="caption"
              color="muted"
              align="center"
              maxFontSizeMultiplier={1.3}
              style={[styles.tick, { left: getOffset(tick) }]}
            >
              {tick}
            </Text>
          ))}
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: { height: sizes.touchTarget, justifyContent: "center" },
  // The track is filled throughout and `remainder` covers the part after the thumb, so a drag needs no layout pass.
  track: { height: TRACK_HEIGHT, borderRadius: radii.pill, overflow: "hidden", backgroundColor: colors.accent },
  lowFill: { height: TRACK_HEIGHT, backgroundColor: colors.outline },
  remainder: { position: "absolute", width: "100%", height: TRACK_HEIGHT, backgroundColor: colors.controlPressed },
  thumb: {
    position: "absolute",
    left: -THUMB_SIZE / 2,
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.text,
  },
  ticks: { height: textRoles.caption.lineHeight, marginTop: -4 },
  tick: { position: "absolute", width: TICK_LABEL_WIDTH, marginLeft: -TICK_LABEL_WIDTH / 2 },
}));
