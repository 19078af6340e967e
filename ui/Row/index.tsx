import chevronIcon from "@iconify-icons/material-symbols/chevron-right-rounded";
import type { ReactElement, ReactNode } from "react";
import { View, type StyleProp, type ViewStyle } from "react-native";
import { Icon, type IconSource } from "@/ui/Icon";
import { Pressable, type PressableProps } from "@/ui/Pressable";
import { Section } from "@/ui/SectionLabel";
import { Text } from "@/ui/Text";
import { createThemedStyles, radii, spacing, type Foreground } from "@/ui/theme";

export interface RowProps extends Partial<
  Pick<PressableProps, "role" | "label" | "haptic" | "aria-checked" | "aria-selected">
> {
  title: string;
  detail?: string;
  icon?: IconSource;
  leading?: ReactNode;
  /** Must not be a control when the row has `onPress`. */
  trailing?: ReactNode;
  /** Marks a row that opens another screen or a sheet. */
  chevron?: boolean;
  color?: Foreground;
  onPress?: () => void;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  /** Further lines under the title. */
  children?: ReactNode;
}

export function Row({
  title,
  detail,
  icon,
  leading,
  trailing,
  chevron = false,
  color,
  onPress,
  disabled = false,
  style,
  children,
  role = "button",
  label = title,
  ...pressableProps
}: RowProps): ReactElement {
  const styles = useStyles();
  const content = (
    <>
      {leading}
      {icon && <Icon icon={icon} color={disabled ? "muted" : color} />}
      <View style={styles.lines}>
        <Text variant="bodyStrong" color={disabled ? "muted" : color}>
          {title}
        </Text>
        {detail !== undefined && (
          <Text variant="detail" color="muted">
            {detail}
          </Text>
        )}
        {children}
      </View>
      {trailing}
      {chevron && <Icon icon={chevronIcon} />}
    </>
  );
  if (!onPress) {
    return <View style={[styles.row, style]}>{content}</View>;
  }
  return (
    <Pressable
      role={role}
      label={label}
      accessibilityHint={detail}
      onPress={onPress}
      disabled={disabled}
      pressedScale={0.98}
      style={[styles.row, style]}
      pressedStyle={styles.pressed}
      {...pressableProps}
    >
      {content}
    </Pressable>
  );
}

export function RowGroup({ label, children }: { label?: string; children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <Section label={label}>
      <View style={styles.group}>{children}</View>
    </Section>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: 52,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
  },
  pressed: { backgroundColor: colors.controlPressed },
  lines: { flex: 1 },
  group: { paddingVertical: spacing.xxs, borderRadius: radii.card, backgroundColor: colors.control },
}));
