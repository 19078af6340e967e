import type { ReactElement } from "react";
import { View } from "react-native";
import { Icon, type IconSource } from "@/ui/Icon";
import { Text } from "@/ui/Text";
import { createThemedStyles, radii, spacing, useTheme, type Foreground, type ToneName } from "@/ui/theme";

interface BadgeProps {
  label: string;
  icon?: IconSource;
  iconColor?: Foreground;
  tone?: ToneName;
}

/** A short fact or state that cannot be pressed. */
export function Badge({ label, icon, tone, iconColor = tone }: BadgeProps): ReactElement {
  const styles = useStyles();
  const { getTone } = useTheme();
  return (
    <View style={[styles.badge, tone && { backgroundColor: getTone(tone).surfacePressed }]}>
      {icon && <Icon icon={icon} size={16} color={iconColor} />}
      <Text variant="chip" color={tone} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  badge: {
    flexDirection: "row",
    alignItems: "center",
    gap: 4,
    maxWidth: "100%",
    paddingHorizontal: spacing.sm,
    paddingVertical: 4,
    borderRadius: radii.chip,
    backgroundColor: colors.controlRaised,
  },
  label: { flexShrink: 1 },
}));
