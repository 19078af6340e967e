import { createContext, use, useMemo, type ReactElement, type ReactNode } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";
import { createTheme, type Theme } from "./createTheme";
import { DEFAULT_HUE, type ColorScheme, type Hue } from "./hues";
import { sizes } from "./tokens";

const ThemeContext = createContext<Theme | null>(null);

interface ThemeProviderProps {
  colorScheme: ColorScheme;
  hue?: Hue;
  children: ReactNode;
}

export function ThemeProvider({ colorScheme, hue = DEFAULT_HUE, children }: ThemeProviderProps): ReactElement {
  const theme = useMemo(() => createTheme(hue, colorScheme), [hue, colorScheme]);
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  const theme = use(ThemeContext);
  if (!theme) throw new Error("useTheme must be called inside a ThemeProvider.");
  return theme;
}

/** Returns a hook whose style sheet is built once per theme and shared by every component instance. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const stylesByTheme = new WeakMap<Theme, Styles>();
  return function useStyles() {
    const theme = useTheme();
    let styles = stylesByTheme.get(theme);
    if (!styles) {
      styles = StyleSheet.create(buildStyles(theme));
      stylesByTheme.set(theme, styles);
    }
    return styles;
  };
}

export function useIsWide(): boolean {
  return useWindowDimensions().width > sizes.wideBreakpoint;
}
