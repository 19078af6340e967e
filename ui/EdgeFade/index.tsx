import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { spacing } from "@/ui/theme";

export const EDGE_FADE_HEIGHT = spacing.md;

/** Fades out the content that scrolls under its parent's top edge. `color` is the parent's "#rrggbb" background. */
export function EdgeFade({ color }: { color: string }): ReactElement {
  return <LinearGradient colors={[`${color}00`, color]} style={styles.fade} />;
}

const styles = StyleSheet.create({
  fade: {
    position: "absolute",
    top: -EDGE_FADE_HEIGHT,
    left: 0,
    right: 0,
    height: EDGE_FADE_HEIGHT,
    pointerEvents: "none",
  },
});
