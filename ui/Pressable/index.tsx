import { useState, type ReactElement, type ReactNode } from "react";
import {
  Pressable as NativePressable,
  type PressableProps as NativePressableProps,
  type Role,
  type StyleProp,
  type ViewStyle,
} from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from "react-native-reanimated";
import { playHaptic, type HapticEvent } from "@/ui/haptics";
import { springs } from "@/ui/theme";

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
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  function updatePressed(nextIsPressed: boolean): void {
    setIsPressed(nextIsPressed);
    scale.set(withSpring(nextIsPressed ? pressedScale : 1, springs.control));
  }

  function handlePress(): void {
    if (haptic) playHaptic(haptic);
    onPress();
  }

  return (
    <AnimatedPressable
      aria-label={label}
      onPress={handlePress}
      onPressIn={() => updatePressed(true)}
      onPressOut={() => updatePressed(false)}
      style={[style, isPressed && pressedStyle, scaleStyle]}
      {...pressableProps}
    />
  );
}
