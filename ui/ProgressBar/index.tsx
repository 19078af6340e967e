import type { ReactElement } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { radii, useTheme, type ToneName } from "@/ui/theme";

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  tone?: ToneName;
  /** Without a label the bar is decorative, and screen readers skip it. */
  label?: string;
  style?: StyleProp<ViewStyle>;
}

export function ProgressBar({ fraction, tone = "accent", label, style }: ProgressBarProps): ReactElement {
  const { colors, getTone } = useTheme();
  const fillColor = tone === "neutral" ? colors.outline : getTone(tone).solid;
  const percentage = 100 * Math.min(1, Math.max(0, fraction));
  return (
    <View
      accessible={label !== undefined}
      aria-hidden={label === undefined}
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percentage)}
      style={[styles.track, { backgroundColor: colors.controlPressed }, style]}
    >
      <View style={[styles.fill, { width: `${percentage}%`, backgroundColor: fillColor }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, borderRadius: radii.pill, overflow: "hidden" },
  fill: { height: "100%", borderRadius: radii.pill },
});
