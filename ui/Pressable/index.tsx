import { useEffect, useState, type ReactElement, type ReactNode } from "react";
import {
  Animated,
  Pressable as NativePressable,
  StyleSheet,
  type PressableProps as NativePressableProps,
  type Role,
  type StyleProp,
  type ViewStyle,
} from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { playHaptic, type HapticEvent } from "@/ui/haptics";
import { springs } from "@/ui/theme";

// A touch that becomes a scroll within this time shows no press. A shorter tap still shows one.
const PRESS_DELAY_MS = 50;

// Reanimated would register a shared value and a worklet on the UI thread for every row and button that mounts.
const AnimatedPressable = Animated.createAnimatedComponent(NativePressable);

export interface PressableProps extends Omit<
  NativePressableProps,
  "children" | "style" | "role" | "onPress" | "onPressIn" | "onPressOut"
> {
  /** The name that a screen reader announces. */
  label: string;
  role: Role;
  onPress: () => void;
  haptic?: HapticEvent;
  pressedScale?: number;
  style?: StyleProp<ViewStyle>;
  /** Without it, a press under reduced motion dims the control in place of scaling it. */
  pressedStyle?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function Pressable({
  label,
  onPress,
  haptic,
  pressedScale = 0.95,
  style,
  pressedStyle,
  ...pressableProps
}: PressableProps): ReactElement {
  const [isPressed, setIsPressed] = useState(false);
  // Created at the first press, as most controls are never pressed.
  const [scale, setScale] = useState<Animated.Value | null>(null);
  const isMotionReduced = useReducedMotion();
  if (isPressed && !scale && !isMotionReduced) setScale(new Animated.Value(1));

  useEffect(() => {
    const toValue = isPressed ? pressedScale : 1;
    if (scale) Animated.spring(scale, { ...springs.control, toValue, useNativeDriver: true }).start();
  }, [isPressed, pressedScale, scale]);

  function handlePress(): void {
    if (haptic) playHaptic(haptic);
    onPress();
  }

  return (
    <AnimatedPressable
      aria-label={label}
      onPress={handlePress}
      onPressIn={() => setIsPressed(true)}
      onPressOut={() => setIsPressed(false)}
      unstable_pressDelay={PRESS_DELAY_MS}
      style={[
        style,
        isPressed && (pressedStyle ?? (isMotionReduced && styles.dimmed)),
        scale && { transform: [{ scale }] },
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({ dimmed: { opacity: 0.6 } });
