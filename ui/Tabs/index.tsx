import type { ReactElement } from "react";
import { View } from "react-native";
import { TabTarget, type ChoiceProps } from "@/ui/Choice";
import { Text } from "@/ui/Text";
import { createThemedStyles, radii, sizes } from "@/ui/theme";

export { ChipTabs } from "./ChipTabs";

export function Tabs<Value extends string>(props: ChoiceProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="tablist" aria-label={props.label} style={[styles.list, props.style]}>
      {props.options.map(({ value, label, disabled }) => {
        const isSelected = value === props.value;
        return (
          <TabTarget
            key={value}
            label={label}
            isSelected={isSelected}
            disabled={disabled}
            onPress={() => props.onChange(value)}
            style={styles.tab}
          >
            <Text variant={isSelected ? "bodyStrong" : "body"} color={isSelected ? "default" : "muted"} align="center">
              {label}
            </Text>
            {isSelected && <View style={styles.underline} />}
          </TabTarget>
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
