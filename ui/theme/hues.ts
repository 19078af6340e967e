import * as radixColors from "@radix-ui/colors";

// prettier-ignore
export const HUES = [
  "bronze", "gold", "brown", "orange", "tomato", "red", "ruby", "crimson", "pink", "plum", "purple", "violet", "iris",
  "indigo", "blue", "sky", "cyan", "teal", "mint", "jade", "green", "grass", "lime", "yellow", "amber", "sand", "olive",
  "sage", "slate", "mauve", "gray",
] as const;

export type Hue = (typeof HUES)[number];
export type ColorScheme = "light" | "dark";
export type ScaleStep = 1 | 2 | 3 | 4 | 5 | 6 | 7 | 8 | 9 | 10 | 11 | 12;
export type ColorScale = Readonly<Record<ScaleStep, string>>;

export const DEFAULT_HUE: Hue = "bronze";

/** The Radix scale of `hue`, indexed by step. */
export function getColorScale(hue: Hue, colorScheme: ColorScheme): ColorScale {
  const colors = Object.values<string>(radixColors[colorScheme === "dark" ? (`${hue}Dark` as const) : hue]);
  return Object.fromEntries(colors.map((color, index) => [index + 1, color])) as ColorScale;
}
