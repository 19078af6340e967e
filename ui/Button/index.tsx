import type { ReactElement } from "react";
import { StyleSheet, type StyleProp, type ViewStyle } from "react-native";
import { Icon, type IconSource } from "@/ui/Icon";
import { Pressable } from "@/ui/Pressable";
import { Spinner } from "@/ui/Spinner";
import { Text } from "@/ui/Text";
import { radii, sizes, spacing } from "@/ui/theme";
import { useButtonAppearance, type ButtonVariant } from "./appearance";

export type { ButtonVariant };

export interface ButtonProps {
  label: string;
  onPress: () => void;
  /** "raised" is the tonal button for use on a filled card, where "tonal" would have the card's colour. */
  variant?: ButtonVariant;
  size?: "regular" | "large";
  icon?: IconSource;
  busy?: boolean;
  disabled?: boolean;
  /** Replaces `label` for screen readers. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = "tonal",
  size = "regular",
  icon,
  busy = false,
  disabled = false,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactElement {
  const { fillStyle, pressedStyle, foreground } = useButtonAppearance(variant, disabled);
  return (
    <Pressable
      label={accessibilityLabel}
      role="button"
      onPress={onPress}
      disabled={disabled || busy}
      aria-busy={busy}
      style={[styles.button, styles[size], fillStyle, style]}
      pressedStyle={pressedStyle}
    >
      {busy && <Spinner color={foreground} />}
      {icon && !busy && <Icon icon={icon} size={22} color={foreground === "default" ? "muted" : foreground} />}
      <Text variant={size === "large" ? "label" : "bodyStrong"} color={foreground} align="center" style={styles.label}>
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 8,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: "transparent",
  },
  regular: { minHeight: sizes.touchTarget, paddingHorizontal: 17 },
  large: { minHeight: 54, paddingHorizontal: spacing.lg },
  label: { flexShrink: 1 },
});
