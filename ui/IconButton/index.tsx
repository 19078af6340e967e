import type { ReactElement } from "react";
import { StyleSheet, type StyleProp, type ViewStyle } from "react-native";
import { useButtonAppearance, type ButtonVariant } from "@/ui/Button/appearance";
import { Icon, type IconSource } from "@/ui/Icon";
import { Pressable } from "@/ui/Pressable";
import { radii, sizes, useTheme, type Foreground } from "@/ui/theme";

interface IconButtonProps {
  icon: IconSource;
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  color?: Foreground;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  variant = "tonal",
  color,
  disabled = false,
  style,
  ...pressableProps
}: IconButtonProps): ReactElement {
  const { colors } = useTheme();
  const { fillStyle, pressedStyle, foreground } = useButtonAppearance(variant, disabled);
  const defaultColor = variant === "primary" || variant === "destructive" ? foreground : "muted";
  return (
    <Pressable
      role="button"
      disabled={disabled}
      pressedScale={0.9}
      style={[styles.button, fillStyle, style]}
      pressedStyle={pressedStyle}
      {...pressableProps}
    >
      <Icon icon={icon} color={color ?? defaultColor} tint={disabled ? colors.track : undefined} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: "transparent",
  },
});
