import type { ReactElement } from "react";
import { View } from "react-native";
import { CheckMark } from "@/ui/Checkbox";
import { Row, RowGroup } from "@/ui/Row";

interface ChoiceRowsProps<Value> {
  label: string;
  choices: readonly { value: Value; title: string; detail: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function ChoiceRows<Value>({ label, choices, value, onChange }: ChoiceRowsProps<Value>): ReactElement {
  return (
    <RowGroup label={label}>
      <View role="radiogroup" aria-label={label}>
        {choices.map((choice, index) => (
          <Row
            key={index}
            role="radio"
            aria-checked={choice.value === value}
            haptic="selection"
            title={choice.title}
            detail={choice.detail}
            leading={<CheckMark checked={choice.value === value} />}
            onPress={() => onChange(choice.value)}
          />
        ))}
      </View>
    </RowGroup>
  );
}
