import { createContext, use, type ReactElement, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { createTheme, type Theme } from "./createTheme";
import { DEFAULT_HUE, type ColorScheme, type Hue } from "./hues";

const ThemeContext = createContext<Theme | null>(null);

interface ThemeProviderProps {
  colorScheme: ColorScheme;
  hue?: Hue;
  children: ReactNode;
}

const themesByKey = new Map<string, Theme>();

/** A theme keeps its identity, so that its tones and style sheets are built once. */
function getTheme(hue: Hue, colorScheme: ColorScheme): Theme {
  const key = `${hue} ${colorScheme}`;
  const theme = themesByKey.get(key) ?? createTheme(hue, colorScheme);
  themesByKey.set(key, theme);
  return theme;
}

export function ThemeProvider({ colorScheme, hue = DEFAULT_HUE, children }: ThemeProviderProps): ReactElement {
  return <ThemeContext value={getTheme(hue, colorScheme)}>{children}</ThemeContext>;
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
