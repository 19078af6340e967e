import { memo, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import Svg, { parse } from "react-native-svg";
import { getForegroundColor, useTheme, type Foreground } from "@/ui/theme";

/** The default export of an Iconify icon module. */
export interface IconSource {
  body: string;
  width?: number;
  height?: number;
}

interface IconProps {
  icon: IconSource;
  size?: number;
  color?: Foreground;
  /** A colour value, which replaces `color`. */
  tint?: string;
}

const DEFAULT_SIZE = 24;

const shapesByIcon = new WeakMap<IconSource, ReactNode>();

/** The SVG elements of `icon`, parsed once. They are filled with the `color` of their parent. */
function getIconShapes(icon: IconSource): ReactNode {
  if (!shapesByIcon.has(icon)) shapesByIcon.set(icon, parse(`<svg>${icon.body}</svg>`)?.children);
  return shapesByIcon.get(icon);
}

export const Icon = memo(function Icon({ icon, size = DEFAULT_SIZE, color = "muted", tint }: IconProps) {
  const theme = useTheme();
  return (
    <Svg
      aria-hidden
      width={size}
      height={size}
      viewBox={`0 0 ${icon.width ?? DEFAULT_SIZE} ${icon.height ?? DEFAULT_SIZE}`}
      color={tint ?? getForegroundColor(theme, color)}
      style={styles.icon}
    >
      {getIconShapes(icon)}
    </Svg>
  );
});

const styles = StyleSheet.create({ icon: { flexShrink: 0, pointerEvents: "none" } });
