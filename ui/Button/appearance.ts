import type { ViewStyle } from "react-native";
import { createThemedStyles, type Foreground } from "@/ui/theme";

export type ButtonVariant = "primary" | "tonal" | "raised" | "text" | "destructive";

interface ButtonAppearance {
  fillStyle: ViewStyle;
  pressedStyle: ViewStyle;
  foreground: Foreground;
}

const FOREGROUND_BY_VARIANT: Record<ButtonVariant, Foreground> = {
  primary: "onAccent",
  tonal: "default",
  raised: "default",
  text: "accent",
  destructive: "error",
};

export function useButtonAppearance(variant: ButtonVariant, isDisabled: boolean): ButtonAppearance {
  const fillStyles = useFillStyles();
  return {
    fillStyle: fillStyles[isDisabled && variant !== "text" ? "disabled" : variant],
    pressedStyle: usePressedStyles()[variant],
    foreground: isDisabled ? "muted" : FOREGROUND_BY_VARIANT[variant],
  };
}

const useFillStyles = createThemedStyles(({ colors, getTone }) => ({
  primary: { backgroundColor: colors.accent },
  tonal: { backgroundColor: colors.control },
  raised: { backgroundColor: colors.controlPressed },
  text: {},
  destructive: { backgroundColor: getTone("error").surface },
  disabled: { borderColor: colors.border },
}));

const usePressedStyles = createThemedStyles(({ colors, getTone }) => ({
  primary: { backgroundColor: colors.accentPressed },
  tonal: { backgroundColor: colors.controlPressed },
  raised: { backgroundColor: colors.selected },
  text: { backgroundColor: colors.controlPressed },
  destructive: { backgroundColor: getTone("error").surfacePressed },
}));
