import { useEffect, useRef, useState, type ReactElement } from "react";
import { ScrollView, View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { Pressable } from "@/ui/Pressable";
import type { ChoiceProps } from "@/ui/SegmentedControl";
import { Text } from "@/ui/Text";
import { createThemedStyles, radii, sizes, spacing } from "@/ui/theme";

// Leaves the end of the previous tab in view, which shows that the row scrolls.
const SELECTED_TAB_INSET = 70;

/** Tabs that do not fit side by side: a scrolling row that keeps the selected one in view. */
export function ChipTabs<Value extends string>({
  label,
  options,
  value,
  onChange,
  style,
}: ChoiceProps<Value>): ReactElement {
  const styles = useStyles();
  const scrollRef = useRef<ScrollView>(null);
  const isMotionReduced = useReducedMotion();
  const [offsetByValue, setOffsetByValue] = useState<Partial<Record<Value, number>>>({});
  const selectedOffset = offsetByValue[value] ?? 0;

  useEffect(() => {
    scrollRef.current?.scrollTo({ x: Math.max(0, selectedOffset - SELECTED_TAB_INSET), animated: !isMotionReduced });
  }, [selectedOffset, isMotionReduced]);

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      role="tablist"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.scroller, style]}
      contentContainerStyle={styles.content}
    >
      {options.map((option) => (
        <Pressable
          key={option.value}
          role="tab"
          label={option.label}
          aria-selected={option.value === value}
          haptic="navigation"
          onPress={() => onChange(option.value)}
          onLayout={({ nativeEvent: { layout } }) =>
            setOffsetByValue((offsets) => ({ ...offsets, [option.value]: layout.x }))
          }
          style={styles.target}
        >
          <View style={[styles.tab, option.value === value && styles.selected]}>
            <Text variant="detailStrong" color={option.value === value ? "default" : "muted"}>
              {option.label}
            </Text>
          </View>
        </Pressable>
      ))}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  scroller: { flexGrow: 0, flexShrink: 0 },
  content: { gap: 7, paddingHorizontal: sizes.gutter },
  target: { minHeight: sizes.touchTarget, justifyContent: "center" },
  tab: { paddingHorizontal: spacing.md, paddingVertical: 9, borderRadius: radii.chip, backgroundColor: colors.control },
  selected: { backgroundColor: colors.selected },
}));
