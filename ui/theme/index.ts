export { useIsShort, useIsWide } from "./breakpoints";
export type { Theme, ToneName } from "./createTheme";
export { getForegroundColor, type Foreground } from "./foreground";
export { DEFAULT_HUE, getColorScale, HUES, type ColorScheme, type Hue } from "./hues";
export { createThemedStyles, ThemeProvider, useTheme } from "./ThemeProvider";
export { floatingShadow, radii, sizes, spacing, springs } from "./tokens";
export { fontFamilies, fontSources, textRoles, type TextVariant } from "./typography";
