import checkIcon from "@iconify-icons/material-symbols/check-rounded";
import type { ReactElement, ReactNode } from "react";
import { View, type StyleProp, type ViewStyle } from "react-native";
import { ScrollView } from "react-native-gesture-handler";
import { Icon, type IconSource } from "@/ui/Icon";
import { Pressable } from "@/ui/Pressable";
import { Text } from "@/ui/Text";
import { createThemedStyles, radii, sizes, spacing } from "@/ui/theme";

interface ChipProps {
  label: string;
  onPress: () => void;
  icon?: IconSource;
  leading?: ReactNode;
  /** A figure in bold after the label. */
  value?: string;
  /** Makes the chip a filter with a tick. */
  selected?: boolean;
  /** Defaults to "checkbox" when `selected` is set. */
  role?: "button" | "checkbox" | "radio";
  /** For use on a filled card. */
  raised?: boolean;
  disabled?: boolean;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  icon,
  leading,
  value,
  selected,
  role = selected === undefined ? "button" : "checkbox",
  raised = false,
  accessibilityLabel = value === undefined ? label : `${label} ${value}`,
  ...pressableProps
}: ChipProps): ReactElement {
  const styles = useStyles();
  const { disabled = false } = pressableProps;
  const shownIcon = selected ? checkIcon : icon;
  return (
    <Pressable
      label={accessibilityLabel}
      role={role}
      aria-checked={selected}
      haptic={selected === undefined ? undefined : "selection"}
      style={styles.target}
      {...pressableProps}
    >
      <View style={[styles.chip, raised && styles.raised, selected && styles.selected, disabled && styles.disabled]}>
        {shownIcon && <Icon icon={shownIcon} size={17} color={selected ? "accent" : "muted"} />}
        {leading}
        <Text variant="chip" color={disabled ? "muted" : "default"} style={styles.label}>
          {label}
        </Text>
        {value !== undefined && <Text variant="detailStrong">{value}</Text>}
      </View>
    </Pressable>
  );
}

interface ChipGroupProps {
  /** Keeps the chips on one line, which scrolls from edge to edge across the gutters of its parent. */
  scroll?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function ChipGroup({ scroll = false, style, children }: ChipGroupProps): ReactElement {
  const styles = useStyles();
  if (!scroll) return <View style={[styles.wrappingGroup, style]}>{children}</View>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.scroller, style]}
      contentContainerStyle={styles.scrollContent}
    >
      {children}
    </ScrollView>
  );
}

const CHIP_GAP = 7;

const useStyles = createThemedStyles(({ colors }) => ({
  target: { minHeight: sizes.touchTarget, maxWidth: "100%", justifyContent: "center", alignSelf: "flex-start" },
  chip: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
    minHeight: 36,
    minWidth: sizes.touchTarget,
    paddingHorizontal: 11,
    paddingVertical: spacing.xs,
    borderRadius: radii.chip,
    borderWidth: 1,
    borderColor: "transparent",
    backgroundColor: colors.control,
  },
  raised: { backgroundColor: colors.controlPressed },
  selected: { backgroundColor: colors.selected },
  disabled: { backgroundColor: "transparent", borderColor: colors.border },
  label: { flexShrink: 1 },
  wrappingGroup: { flexDirection: "row", flexWrap: "wrap", columnGap: CHIP_GAP },
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -sizes.gutter },
  scrollContent: { gap: CHIP_GAP, paddingHorizontal: sizes.gutter },
}));
