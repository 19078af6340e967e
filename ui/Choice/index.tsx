import type { ReactElement } from "react";
import type { StyleProp, ViewStyle } from "react-native";
import { Pressable, type PressableProps } from "@/ui/Pressable";

export interface ChoiceOption<Value> {
  value: Value;
  label: string;
  disabled?: boolean;
}

/** The props of every control that selects one of a few options. */
export interface ChoiceProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly ChoiceOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  style?: StyleProp<ViewStyle>;
}

interface TabTargetProps extends Omit<PressableProps, "role" | "haptic" | "aria-selected"> {
  isSelected: boolean;
}

/** The touch target, screen reader state and haptic of a tab of any shape. */
export function TabTarget({ isSelected, ...pressableProps }: TabTargetProps): ReactElement {
  return <Pressable role="tab" aria-selected={isSelected} haptic="navigation" {...pressableProps} />;
}
