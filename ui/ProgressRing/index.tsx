import checkIcon from "@iconify-icons/material-symbols/check-rounded";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle } from "react-native-svg";
import { Icon } from "@/ui/Icon";
import { useTheme } from "@/ui/theme";

interface ProgressRingProps {
  /** From 0 to 1; at 1 the ring turns green with a tick. Show the count beside it, as screen readers skip the ring. */
  fraction: number;
  size?: number;
}

export function ProgressRing({ fraction, size = 30 }: ProgressRingProps): ReactElement {
  const { colors, getTone } = useTheme();
  const isComplete = fraction >= 1;
  const strokeWidth = size / 9;
  const center = size / 2;
  const radius = center - strokeWidth / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = { cx: center, cy: center, r: radius, strokeWidth, fill: "none" };
  return (
    <View aria-hidden style={[styles.ring, { width: size, height: size }]}>
      <Svg width={size} height={size} style={styles.drawing}>
        <Circle {...circle} stroke={isComplete ? getTone("success").text : colors.track} />
        {fraction > 0 && !isComplete && (
          <Circle
            {...circle}
            stroke={colors.accent}
            strokeLinecap="round"
            strokeDasharray={[fraction * circumference, circumference]}
          />
        )}
      </Svg>
      {isComplete && <Icon icon={checkIcon} size={size * 0.7} color="success" />}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: "center", justifyContent: "center" },
  drawing: { position: "absolute", transform: [{ rotate: "-90deg" }] },
});
