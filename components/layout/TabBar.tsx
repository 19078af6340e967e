import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Icon } from "@/ui/Icon";
import { Pressable } from "@/ui/Pressable";
import { Text } from "@/ui/Text";
import { createThemedStyles, radii, spacing } from "@/ui/theme";
import { TABS, type TabNavigationProps } from "./tabs";

export function TabBar({ selectedTab, onSelectTab }: TabNavigationProps): ReactElement {
  const { t } = useTranslation("shell");
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View
      role="tablist"
      style={[styles.bar, { paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right }]}
    >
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
            style={styles.tab}
          >
            <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
              <Icon icon={isSelected ? selectedIcon : icon} color={isSelected ? "accent" : "muted"} />
            </View>
            <Text
              variant={isSelected ? "captionStrong" : "caption"}
              color={isSelected ? "default" : "muted"}
              numberOfLines={1}
              maxFontSizeMultiplier={1.5}
            >
              {t(`tabs.${name}`)}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, getTone }) => ({
  bar: { flexDirection: "row", borderTopWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
  tab: { flex: 1, alignItems: "center", gap: spacing.xxs, paddingTop: 8, paddingBottom: spacing.xs },
  indicator: { paddingHorizontal: 18, paddingVertical: 4, borderRadius: radii.card, overflow: "hidden" },
  selectedIndicator: { backgroundColor: getTone("accent").surfacePressed },
}));
