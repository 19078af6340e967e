import type { ReactElement } from "react";
import { View } from "react-native";
import type { ChoiceProps } from "@/ui/Choice";
import { Pressable } from "@/ui/Pressable";
import { Text } from "@/ui/Text";
import { createThemedStyles, radii, sizes, spacing } from "@/ui/theme";

// A longer label widens its segment, so that it does not break inside a word.
const EQUAL_WIDTH_CHARACTERS = 6;

export function SegmentedControl<Value extends string | number>(props: ChoiceProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={props.label} style={[styles.track, props.style]}>
      {props.options.map((option) => {
        const isSelected = option.value === props.value;
        return (
          <Pressable
            key={option.value}
            role="radio"
            label={option.label}
            aria-checked={isSelected}
            disabled={option.disabled}
            haptic="selection"
            onPress={() => props.onChange(option.value)}
            style={[styles.target, { flex: Math.max(option.label.length, EQUAL_WIDTH_CHARACTERS) }]}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <Text
                variant={isSelected ? "bodyStrong" : "body"}
                color={isSelected ? "default" : "muted"}
                align="center"
                maxFontSizeMultiplier={1.3}
                style={option.disabled && styles.disabledLabel}
              >
                {option.label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: { flexDirection: "row", borderRadius: radii.sheet, backgroundColor: colors.control },
  target: { minHeight: sizes.touchTarget, padding: 4 },
  segment: { flexGrow: 1, justifyContent: "center", paddingHorizontal: spacing.xxs, borderRadius: radii.card },
  selected: { backgroundColor: colors.selected },
  disabledLabel: { textDecorationLine: "line-through" },
}));
