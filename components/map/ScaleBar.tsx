import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { formatDistance } from "@/components/points/offsetWording";
import { getScaleBar } from "@/domain/map/scaleBar";
import { Text } from "@/ui/Text";
import { radii, spacing } from "@/ui/theme";
import { useMapPalette } from "./mapPalette";

export function ScaleBar({ scale, left, bottom }: { scale: number; left: number; bottom: number }): ReactElement {
  const { ink, halo } = useMapPalette();
  const { distanceM, width } = getScaleBar(scale);
  return (
    <View style={[styles.scaleBar, { left: left + spacing.lg, bottom: bottom + spacing.sm, backgroundColor: halo }]}>
      <View style={[styles.bar, { width, borderColor: ink }]} />
      <Text variant="captionStrong" maxFontSizeMultiplier={1.3} style={{ color: ink }}>
        {formatDistance(distanceM)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  scaleBar: {
    position: "absolute",
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingHorizontal: 7,
    paddingVertical: spacing.xxs,
    borderRadius: radii.small,
    pointerEvents: "none",
  },
  bar: { height: 6, borderWidth: 1.5, borderTopWidth: 0 },
});
