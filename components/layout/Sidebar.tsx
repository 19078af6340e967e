import { Image } from "expo-image";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import appIcon from "@/assets/app/icon.png";
import { Icon } from "@/ui/Icon";
import { Pressable } from "@/ui/Pressable";
import { Text } from "@/ui/Text";
import { createThemedStyles, radii, spacing } from "@/ui/theme";
import { TABS, type TabNavigationProps } from "./tabs";

export function Sidebar({ selectedTab, onSelectTab }: TabNavigationProps): ReactElement {
  const { t } = useTranslation("shell");
  const styles = useStyles();
  return (
    <ScrollView style={styles.sidebar} contentContainerStyle={styles.content}>
      <View style={styles.brand}>
        <Image source={appIcon} style={styles.appIcon} />
        <Text variant="title">{t("appName")}</Text>
      </View>
      <View role="tablist" style={styles.tabs}>
        {TABS.map(({ name, icon, selectedIcon }) => {
          const isSelected = name === selectedTab;
          return (
            <Pressable
              key={name}
              role="tab"
              label={t(`tabs.${name}`)}
              aria-selected={isSelected}
              haptic="navigation"
              onPress={() => onSelectTab(name)}
              style={[styles.tab, isSelected && styles.selectedTab]}
            >
              <Icon icon={isSelected ? selectedIcon : icon} color={isSelected ? "accent" : "muted"} />
              <Text variant={isSelected ? "bodyStrong" : "body"} color={isSelected ? "default" : "muted"}>
                {t(`tabs.${name}`)}
              </Text>
            </Pressable>
          );
        })}
      </View>
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ getTone }) => ({
  sidebar: { flexGrow: 0, width: 220 },
  content: { gap: spacing.lg, paddingHorizontal: spacing.md, paddingVertical: spacing.xl },
  brand: { flexDirection: "row", alignItems: "center", gap: spacing.sm, paddingHorizontal: spacing.xs },
  appIcon: { width: 40, height: 40, borderRadius: radii.chip },
  tabs: { gap: spacing.xs },
  tab: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: 50,
    paddingHorizontal: spacing.md,
    borderRadius: radii.field,
  },
  selectedTab: { backgroundColor: getTone("accent").surfacePressed },
}));
