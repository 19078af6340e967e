import { BricolageGrotesque_700Bold } from "@expo-google-fonts/bricolage-grotesque/700Bold";
import { Jost_400Regular } from "@expo-google-fonts/jost/400Regular";
import { Jost_500Medium } from "@expo-google-fonts/jost/500Medium";
import { Jost_600SemiBold } from "@expo-google-fonts/jost/600SemiBold";
import { Jost_800ExtraBold } from "@expo-google-fonts/jost/800ExtraBold";
import type { TextStyle } from "react-native";

/** The argument for expo-font's `useFonts`. */
export const fontSources = {
  BricolageGrotesque_700Bold,
  Jost_400Regular,
  Jost_500Medium,
  Jost_600SemiBold,
  Jost_800ExtraBold,
};

export const fontFamilies = {
  display: "BricolageGrotesque_700Bold",
  regular: "Jost_400Regular",
  medium: "Jost_500Medium",
  semibold: "Jost_600SemiBold",
  extraBold: "Jost_800ExtraBold",
} as const satisfies Record<string, keyof typeof fontSources>;

export const textRoles = {
  display: { fontFamily: fontFamilies.display, fontSize: 35, lineHeight: 42, letterSpacing: -0.5 },
  title: { fontFamily: fontFamilies.display, fontSize: 25, lineHeight: 30, letterSpacing: -0.3 },
  heading: { fontFamily: fontFamilies.display, fontSize: 20, lineHeight: 25 },
  figureLarge: { fontFamily: fontFamilies.display, fontSize: 30, lineHeight: 36 },
  figure: { fontFamily: fontFamilies.display, fontSize: 23, lineHeight: 28 },
  label: { fontFamily: fontFamilies.semibold, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: fontFamilies.regular, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: fontFamilies.semibold, fontSize: 16, lineHeight: 22 },
  detail: { fontFamily: fontFamilies.regular, fontSize: 14, lineHeight: 19 },
  detailStrong: { fontFamily: fontFamilies.semibold, fontSize: 14, lineHeight: 19 },
  chip: { fontFamily: fontFamilies.medium, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 13, lineHeight: 17 },
  captionStrong: { fontFamily: fontFamilies.semibold, fontSize: 13, lineHeight: 17 },
  eyebrow: {
    fontFamily: fontFamilies.extraBold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.8,
    textTransform: "uppercase",
  },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textRoles;
