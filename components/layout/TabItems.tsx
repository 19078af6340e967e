import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View, type StyleProp, type ViewStyle } from "react-native";
import { TabTarget } from "@/ui/Choice";
import { Icon } from "@/ui/Icon";
import { Text } from "@/ui/Text";
import { createThemedStyles, radii, spacing } from "@/ui/theme";
import { TABS, type TabNavigationProps } from "./tabs";

interface TabItemsProps extends TabNavigationProps {
  /** Where each label is relative to its icon. */
  labelPosition: "below" | "beside";
  style: StyleProp<ViewStyle>;
}

const LABEL_VARIANTS = {
  below: { selected: "captionStrong", unselected: "caption" },
  beside: { selected: "bodyStrong", unselected: "body" },
} as const;

export function TabItems({ selectedTab, onSelectTab, labelPosition, style }: TabItemsProps): ReactElement {
  const { t } = useTranslation("shell");
  const styles = useStyles();
  const isLabelBelow = labelPosition === "below";
  return (
    <View role="tablist" style={style}>
      {TABS.map(({ name, icon, selectedIcon }) => {
        const isSelected = name === selectedTab;
        const selectionStyle = isSelected && styles.selected;
        const label = t(`tabs.${name}`);
        return (
          <TabTarget
            key={name}
            label={label}
            isSelected={isSelected}
            onPress={() => onSelectTab(name)}
            style={isLabelBelow ? styles.stackedTab : [styles.rowTab, selectionStyle]}
          >
            <View style={isLabelBelow && [styles.indicator, selectionStyle]}>
              <Icon icon={isSelected ? selectedIcon : icon} color={isSelected ? "accent" : "muted"} />
            </View>
            <Text
              variant={LABEL_VARIANTS[labelPosition][isSelected ? "selected" : "unselected"]}
              color={isSelected ? "default" : "muted"}
              numberOfLines={1}
              maxFontSizeMultiplier={1.5}
            >
              {label}
            </Text>
          </TabTarget>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ getTone }) => ({
  stackedTab: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xxs,
    paddingTop: 8,
    paddingBottom: spacing.xs,
  },
  indicator: { paddingHorizontal: 18, paddingVertical: 4, borderRadius: radii.card, overflow: "hidden" },
  rowTab: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: 50,
    paddingHorizontal: spacing.md,
    borderRadius: radii.field,
  },
  selected: { backgroundColor: getTone("accent").surfacePressed },
}));
