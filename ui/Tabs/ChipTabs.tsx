import { useEffect, useRef, useState, type ReactElement } from "react";
import { ScrollView, View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { TabTarget, type ChoiceProps } from "@/ui/Choice";
import { Text } from "@/ui/Text";
import { createThemedStyles, radii, sizes } from "@/ui/theme";

// Leaves the end of the previous tab in view, which shows that the row scrolls.
const SELECTED_TAB_INSET = 70;

/** Tabs that do not fit side by side: a scrolling row that keeps the selected one in view. */
export function ChipTabs<Value extends string>(props: ChoiceProps<Value>): ReactElement {
  const styles = useStyles();
  const scrollRef = useRef<ScrollView>(null);
  const isMotionReduced = useReducedMotion();
  const [offsetByValue, setOffsetByValue] = useState<Partial<Record<Value, number>>>({});
  const selectedOffset = offsetByValue[props.value] ?? 0;

  useEffect(() => {
    scrollRef.current?.scrollTo({ x: Math.max(0, selectedOffset - SELECTED_TAB_INSET), animated: !isMotionReduced });
  }, [selectedOffset, isMotionReduced]);

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      role="tablist"
      aria-label={props.label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.scroller, props.style]}
      contentContainerStyle={styles.content}
    >
      {props.options.map(({ value, label }) => (
        <TabTarget
          key={value}
          label={label}
          isSelected={value === props.value}
          onPress={() => props.onChange(value)}
          onLayout={({ nativeEvent: { layout } }) => setOffsetByValue((offsets) => ({ ...offsets, [value]: layout.x }))}
          style={styles.target}
        >
          <View style={[styles.tab, value === props.value && styles.selected]}>
            <Text variant="detailStrong" color={value === props.value ? "default" : "muted"}>
              {label}
            </Text>
          </View>
        </TabTarget>
      ))}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  scroller: { flexGrow: 0, flexShrink: 0 },
  content: { gap: 7, paddingHorizontal: sizes.gutter },
  target: { minHeight: sizes.touchTarget, justifyContent: "center" },
  tab: { paddingHorizontal: 12, paddingVertical: 9, borderRadius: radii.chip, backgroundColor: colors.control },
  selected: { backgroundColor: colors.selected },
}));
