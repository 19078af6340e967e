import type { ExpoConfig } from "expo/config";
import appPackage from "./package.json";

const APPLICATION_ID = "app.oreline.companion";
const BACKGROUND_COLORS = { light: "#fdfcfc", dark: "#141110", icon: "#1c1917" };

const config: ExpoConfig = {
  name: "Oreline",
  slug: "oreline",
  description: appPackage.description,
  version: appPackage.version,
  platforms: ["ios", "android"],
  userInterfaceStyle: "automatic",
  icon: "./assets/app/icon.png",
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    // iPhones stay upright. iPads have their own key, and Android has no separate setting for tablets.
    infoPlist: { UISupportedInterfaceOrientations: ["UIInterfaceOrientationPortrait"] },
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: "./assets/app/adaptive-icon.png",
      monochromeImage: "./assets/app/monochrome-icon.png",
      backgroundColor: BACKGROUND_COLORS.icon,
    },
    allowBackup: false,
    blockedPermissions: [
      "android.permission.ACCESS_NETWORK_STATE",
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.SYSTEM_ALERT_WINDOW",
      "android.permission.WRITE_EXTERNAL_STORAGE",
    ],
  },
  plugins: [
    "expo-font",
    "expo-sqlite",
    "./plugins/withOfflineRelease",
    [
      "expo-splash-screen",
      {
        image: "./assets/app/splash-icon.png",
        imageWidth: 240,
        backgroundColor: BACKGROUND_COLORS.light,
        dark: { backgroundColor: BACKGROUND_COLORS.dark },
      },
    ],
  ],
};

export default config;
