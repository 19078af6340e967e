import { useEffect, type ReactElement } from "react";
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from "react-native-reanimated";
import { radii, useTheme } from "@/ui/theme";

const PULSE_DURATION_MS = 1000;

export function Skeleton({ height }: { height: number }): ReactElement {
  const { colors } = useTheme();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      aria-hidden
      style={[{ height, borderRadius: radii.field, backgroundColor: colors.controlRaised }, pulseStyle]}
    />
  );
}
