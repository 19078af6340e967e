import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Icon, type IconSource } from "@/ui/Icon";
import { Text } from "@/ui/Text";
import { radii, spacing, useTheme, type Foreground, type ToneName } from "@/ui/theme";

interface BadgeProps {
  label: string;
  icon?: IconSource;
  iconColor?: Foreground;
  tone?: ToneName;
}

/** A short fact or state that cannot be pressed. */
export function Badge({ label, icon, tone, iconColor = tone }: BadgeProps): ReactElement {
  const backgroundColor = useTheme().getTone(tone ?? "neutral").surfacePressed;
  return (
    <View style={[styles.badge, { backgroundColor }]}>
      {icon && <Icon icon={icon} size={16} color={iconColor} />}
      <Text variant="chip" color={tone} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: "row",
    alignItems: "center",
    gap: 4,
    maxWidth: "100%",
    paddingHorizontal: spacing.sm,
    paddingVertical: 4,
    borderRadius: radii.chip,
  },
  label: { flexShrink: 1 },
});
