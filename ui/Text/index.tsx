import type { ReactElement } from "react";
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps, type TextStyle } from "react-native";
import { getForegroundColor, textRoles, useTheme, type Foreground, type TextVariant } from "@/ui/theme";

export const MAX_FONT_SCALE = 2;
// Titles are large already, and would otherwise break inside a word.
const MAX_TITLE_FONT_SCALE = 1.3;

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: Foreground;
  align?: "center" | "right";
}

const stylesByKey = new Map<string, TextStyle>();

/** One shared object per combination, which the renderer compares by identity and need not flatten. */
function getTextStyle(variant: TextVariant, color: string, textAlign: TextProps["align"]): TextStyle {
  const key = `${variant} ${color} ${textAlign}`;
  let style = stylesByKey.get(key);
  if (!style) {
    style = StyleSheet.create({ text: { ...textRoles[variant], color, textAlign } }).text;
    stylesByKey.set(key, style);
  }
  return style;
}

export function Text({
  variant = "body",
  color = variant === "eyebrow" ? "muted" : "default",
  align,
  style,
  ...textProps
}: TextProps): ReactElement {
  const textStyle = getTextStyle(variant, getForegroundColor(useTheme(), color), align);
  return (
    <NativeText
      maxFontSizeMultiplier={variant === "display" || variant === "title" ? MAX_TITLE_FONT_SCALE : MAX_FONT_SCALE}
      style={style ? [textStyle, style] : textStyle}
      {...textProps}
    />
  );
}
