import type { Preference } from "@/context/preferences";
import { DEFAULT_HUE, type ColorScheme, type Hue } from "@/ui/theme";

export type ColorSchemeSetting = ColorScheme | "system";

export const COLOR_SCHEME_PREFERENCE: Preference<ColorSchemeSetting> = { key: "colorScheme", defaultValue: "system" };
export const HUE_PREFERENCE: Preference<Hue> = { key: "hue", defaultValue: DEFAULT_HUE };
export const KEEP_AWAKE_PREFERENCE: Preference<boolean> = { key: "keepAwake", defaultValue: false };
