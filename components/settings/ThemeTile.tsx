import checkIcon from "@iconify-icons/material-symbols/check-circle-rounded";
import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Icon, type IconSource } from "@/ui/Icon";
import { Pressable } from "@/ui/Pressable";
import { Text } from "@/ui/Text";
import { getColorScale, radii, spacing, ThemeProvider, useTheme, type ColorScheme, type Hue } from "@/ui/theme";

interface TileContentProps {
  label: string;
  /** Replaces the colour swatches. */
  icon?: IconSource;
  isSelected: boolean;
  onPress: () => void;
}

const SWATCH_STEPS = [6, 9, 11] as const;

function TileContent({ label, icon, isSelected, onPress }: TileContentProps): ReactElement {
  const { colors, hue, colorScheme } = useTheme();
  const scale = getColorScale(hue, colorScheme);
  return (
    <Pressable
      role="radio"
      label={label}
      aria-checked={isSelected}
      haptic="selection"
      onPress={onPress}
      style={[
        styles.tile,
        { backgroundColor: colors.control, borderColor: isSelected ? colors.accent : colors.border },
      ]}
    >
      <View style={styles.preview}>
        {icon ? (
          <Icon icon={icon} size={34} />
        ) : (
          SWATCH_STEPS.map((step) => <View key={step} style={[styles.swatch, { backgroundColor: scale[step] }]} />)
        )}
      </View>
      <Text variant="bodyStrong" numberOfLines={1} adjustsFontSizeToFit>
        {label}
      </Text>
      {isSelected && (
        <View style={styles.badge}>
          <Icon icon={checkIcon} size={20} color="accent" />
        </View>
      )}
    </Pressable>
  );
}

interface ThemeTileProps<Value> extends Omit<TileContentProps, "onPress"> {
  hue: Hue;
  colorScheme: ColorScheme;
  value: Value;
  onSelect: (value: Value) => void;
}

function ThemedCell<Value>({
  hue,
  colorScheme,
  value,
  onSelect,
  ...contentProps
}: ThemeTileProps<Value>): ReactElement {
  return (
    <View style={styles.cell}>
      <ThemeProvider hue={hue} colorScheme={colorScheme}>
        <TileContent {...contentProps} onPress={() => onSelect(value)} />
      </ThemeProvider>
    </View>
  );
}

/** A choice drawn in the theme that it selects. The cast keeps the type parameter, which `memo` drops. */
export const ThemeTile = memo(ThemedCell) as typeof ThemedCell;

const styles = StyleSheet.create({
  cell: { width: "33.33%", padding: spacing.xs },
  tile: {
    minHeight: 100,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    padding: spacing.xs,
    paddingTop: spacing.md,
    borderRadius: radii.card,
    borderWidth: 2,
  },
  preview: { flexDirection: "row" },
  swatch: { width: 26, height: 26, marginHorizontal: -4, borderRadius: radii.pill },
  badge: { position: "absolute", top: spacing.xs, right: spacing.xs },
});
