import { Image } from "expo-image";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import appIcon from "@/assets/app/icon.png";
import { Text } from "@/ui/Text";
import { radii, spacing, useIsShort } from "@/ui/theme";
import { TabItems } from "./TabItems";
import type { TabNavigationProps } from "./tabs";

export const SIDEBAR_WIDTH = 220;

/** On a phone in landscape it shrinks to a rail, which leaves the width to the content. */
export function Sidebar(navigationProps: TabNavigationProps): ReactElement {
  const { t } = useTranslation("shell");
  const isShort = useIsShort();
  if (isShort) return <TabItems {...navigationProps} labelPosition="below" style={styles.rail} />;
  return (
    <View style={styles.sidebar}>
      <View style={styles.brand}>
        <Image source={appIcon} style={styles.appIcon} />
        <Text variant="title">{t("appName")}</Text>
      </View>
      <TabItems {...navigationProps} labelPosition="beside" style={styles.tabs} />
    </View>
  );
}

const styles = StyleSheet.create({
  rail: { paddingHorizontal: spacing.sm, paddingVertical: spacing.md },
  sidebar: { width: SIDEBAR_WIDTH, gap: spacing.lg, paddingHorizontal: spacing.md, paddingVertical: spacing.xl },
  brand: { flexDirection: "row", alignItems: "center", gap: spacing.sm, paddingHorizontal: spacing.xs },
  appIcon: { width: 40, height: 40, borderRadius: radii.chip },
  tabs: { gap: spacing.xs },
});
