import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { useDeferredValue, useEffect, type ReactElement, type ReactNode } from "react";
import { useColorScheme } from "react-native";
import { usePreference } from "@/context/preferences";
import { useServices } from "@/context/runtime";
import { ThemeProvider, useTheme } from "@/ui/theme";
import { COLOR_SCHEME_PREFERENCE, HUE_PREFERENCE, KEEP_AWAKE_PREFERENCE } from "./appearance";

function SystemChrome(): ReactElement {
  const { colorScheme, colors } = useTheme();
  useEffect(() => void setBackgroundColorAsync(colors.background), [colors.background]);
  return <StatusBar style={colorScheme === "dark" ? "light" : "dark"} />;
}

export function AppearanceProvider({ children }: { children: ReactNode }): ReactElement {
  const { display } = useServices();
  const systemColorScheme = useColorScheme() === "dark" ? "dark" : "light";
  const [colorScheme] = usePreference(COLOR_SCHEME_PREFERENCE);
  const [hue] = usePreference(HUE_PREFERENCE);
  const [isKeptAwake] = usePreference(KEEP_AWAKE_PREFERENCE);

  useEffect(() => display.setColorScheme(colorScheme), [colorScheme, display]);
  useEffect(() => (isKeptAwake ? display.keepAwake() : undefined), [display, isKeptAwake]);

  // A new theme re-renders every mounted screen, which must not block touches.
  const shownColorScheme = useDeferredValue(colorScheme === "system" ? systemColorScheme : colorScheme);
  const shownHue = useDeferredValue(hue);

  return (
    <ThemeProvider colorScheme={shownColorScheme} hue={shownHue}>
      <SystemChrome />
      {children}
    </ThemeProvider>
  );
}
