import type { ReactElement } from "react";
import { View } from "react-native";
import { Pressable } from "@/ui/Pressable";
import type { ChoiceProps } from "@/ui/SegmentedControl";
import { Text } from "@/ui/Text";
import { createThemedStyles, radii, sizes } from "@/ui/theme";

export { ChipTabs } from "./ChipTabs";

export function Tabs<Value extends string>({
  label,
  options,
  value,
  onChange,
  style,
}: ChoiceProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="tablist" aria-label={label} style={[styles.list, style]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="tab"
            label={option.label}
            aria-selected={isSelected}
            disabled={option.disabled}
            haptic="navigation"
            onPress={() => onChange(option.value)}
            style={styles.tab}
          >
            <Text variant={isSelected ? "bodyStrong" : "body"} color={isSelected ? "default" : "muted"} align="center">
              {option.label}
            </Text>
            {isSelected && <View style={styles.underline} />}
          </Pressable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  list: { flexDirection: "row", borderBottomWidth: 1, borderColor: colors.border },
  tab: { flex: 1, minHeight: sizes.touchTarget, justifyContent: "center" },
  underline: {
    position: "absolute",
    left: 0,
    right: 0,
    bottom: -1,
    height: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
}));
