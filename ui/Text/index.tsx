import type { ReactElement } from "react";
import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";
import { getForegroundColor, textRoles, useTheme, type Foreground, type TextVariant } from "@/ui/theme";

export const MAX_FONT_SCALE = 2;
// Titles are large already, and would otherwise break inside a word.
const MAX_TITLE_FONT_SCALE = 1.3;

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: Foreground;
  align?: "center" | "right";
}

export function Text({
  variant = "body",
  color = variant === "eyebrow" ? "muted" : "default",
  align,
  style,
  ...textProps
}: TextProps): ReactElement {
  const theme = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={variant === "display" || variant === "title" ? MAX_TITLE_FONT_SCALE : MAX_FONT_SCALE}
      style={[textRoles[variant], { color: getForegroundColor(theme, color), textAlign: align }, style]}
      {...textProps}
    />
  );
}
