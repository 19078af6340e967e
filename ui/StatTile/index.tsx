import type { ReactElement, ReactNode } from "react";
import { View, type StyleProp, type ViewStyle } from "react-native";
import { Text } from "@/ui/Text";
import { createThemedStyles, radii, spacing, type Foreground } from "@/ui/theme";

interface StatTileProps {
  value: string;
  label: string;
  /** Smaller text after the value, such as a unit or an exact figure. */
  note?: string;
  color?: Foreground;
  style?: StyleProp<ViewStyle>;
}

export function StatTile({ value, label, note, color, style }: StatTileProps): ReactElement {
  const styles = useStyles();
  return (
    <View accessible aria-label={[value, note, label].filter(Boolean).join(" ")} style={[styles.tile, style]}>
      <View style={styles.figures}>
        <Text variant="figure" color={color}>
          {value}
        </Text>
        {note !== undefined && (
          <Text variant="detail" color="muted">
            {note}
          </Text>
        )}
      </View>
      <Text variant="detail" color="muted">
        {label}
      </Text>
    </View>
  );
}

/** Lays tiles out side by side, and wraps them when their figures do not fit. */
export function StatTileGroup({ children }: { children: ReactNode }): ReactElement {
  return <View style={useStyles().group}>{children}</View>;
}

const useStyles = createThemedStyles(({ colors }) => ({
  group: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: "30%",
    paddingHorizontal: 13,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.controlRaised,
  },
  figures: { flexDirection: "row", flexWrap: "wrap", alignItems: "baseline", columnGap: spacing.xs },
}));
