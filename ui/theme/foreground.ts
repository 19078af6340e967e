import type { Theme, ToneName } from "./createTheme";

/** The colour role of text or an icon. */
export type Foreground = "default" | "muted" | "onAccent" | ToneName;

export function getForegroundColor({ colors, getTone }: Theme, foreground: Foreground): string {
  switch (foreground) {
    case "default":
      return colors.text;
    case "muted":
      return colors.textMuted;
    case "onAccent":
      return colors.onAccent;
    default:
      return getTone(foreground).text;
  }
}
