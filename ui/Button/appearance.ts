import type { Foreground, Theme } from "@/ui/theme";

export type ButtonVariant = "primary" | "tonal" | "raised" | "text" | "destructive";

interface ButtonAppearance {
  fill: string;
  pressedFill: string;
  foreground: Foreground;
  borderColor?: string;
}

export function getButtonAppearance(theme: Theme, variant: ButtonVariant, isDisabled: boolean): ButtonAppearance {
  const { colors } = theme;
  if (isDisabled) {
    const borderColor = variant === "text" ? undefined : colors.border;
    return { fill: "transparent", pressedFill: "transparent", foreground: "muted", borderColor };
  }
  switch (variant) {
    case "primary":
      return { fill: colors.accent, pressedFill: colors.accentPressed, foreground: "onAccent" };
    case "tonal":
      return { fill: colors.control, pressedFill: colors.controlPressed, foreground: "default" };
    case "raised":
      return { fill: colors.controlPressed, pressedFill: colors.selected, foreground: "default" };
    case "text":
      return { fill: "transparent", pressedFill: colors.controlPressed, foreground: "accent" };
    case "destructive": {
      const tone = theme.getTone("error");
      return { fill: tone.surface, pressedFill: tone.surfacePressed, foreground: "error" };
    }
  }
}
