import { useRef, useState, type ReactElement, type ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { formatNumberInput } from "@/domain/numbers/formatNumber";
import { parseNumberInput, type NumberInputResult, type NumberRules } from "@/domain/numbers/parseNumberInput";
import { estimateTextWidth } from "@/ui/Text/estimateTextWidth";
import { TextField, type TextFieldProps } from "@/ui/TextField";
import { spacing, textRoles } from "@/ui/theme";
import { NumberInputError } from "./NumberInputError";

interface NumberFieldProps
  extends
    NumberRules,
    Pick<TextFieldProps, "label" | "variant" | "suffix" | "hint" | "autoFocus" | "placeholder" | "testID"> {
  value: number | null;
  /** Receives each valid value as it is typed. Invalid text restores the value from before the edit. */
  onChange: (value: number) => void;
  onValidityChange?: (isValid: boolean) => void;
  onSubmit?: () => void;
  /** Shares one row with a compact field, which wraps if `leading` would get less than its flex basis. */
  leading?: ReactNode;
  trailing?: ReactNode;
}

interface TypedInput {
  text: string;
  result: NumberInputResult;
  /** The values passed to `onChange` that have not yet returned as `value`. Any other value replaces the text. */
  pendingValues: readonly number[];
}

const MAX_TEXT_LENGTH = 18;
const MIN_COMPACT_CHARACTERS = 2;
const MAX_COMPACT_CHARACTERS = 9;
const COMPACT_WIDTHS = { padding: 34, digit: 11 };

function hasDecimalCommaLocale(): boolean {
  return (0.5).toLocaleString().includes(",");
}

function getCompactWidth(text: string, suffix: string, fontScale: number): number {
  const characterCount = Math.min(Math.max(text.length, MIN_COMPACT_CHARACTERS), MAX_COMPACT_CHARACTERS);
  const textWidth = characterCount * COMPACT_WIDTHS.digit + estimateTextWidth(suffix, textRoles.detail.fontSize);
  return COMPACT_WIDTHS.padding + textWidth * fontScale;
}

/** Returns null if `value` comes from outside. An owner that writes to the database returns typed values late. */
function acknowledgeValue(typedInput: TypedInput, value: number | null): TypedInput | null {
  const index = typedInput.pendingValues.findIndex((pendingValue) => pendingValue === value);
  return index === -1 ? null : { ...typedInput, pendingValues: typedInput.pendingValues.slice(index + 1) };
}

export function NumberField({
  value,
  onChange,
  onValidityChange,
  onSubmit,
  min,
  max,
  isInteger,
  leading,
  trailing,
  ...fieldProps
}: NumberFieldProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const [typedInput, setTypedInput] = useState<TypedInput | null>(null);
  const [previousValue, setPreviousValue] = useState(value);
  const valueBeforeEdit = useRef(value);
  if (value !== previousValue) {
    setPreviousValue(value);
    setTypedInput(typedInput && acknowledgeValue(typedInput, value));
  }
  const rules = { min, max, isInteger };
  const text = typedInput?.text ?? (value === null ? "" : formatNumberInput(value));

  function handleChangeText(nextText: string): void {
    if (!typedInput) valueBeforeEdit.current = value;
    const result = parseNumberInput(nextText, rules, hasDecimalCommaLocale());
    // "1,2" is valid on the way to the ambiguous "1,200", and must not remain as the value.
    const nextValue = result.status === "valid" ? result.value : (valueBeforeEdit.current ?? value);
    const pendingValues = typedInput?.pendingValues ?? [];
    const isChanged = nextValue !== null && nextValue !== (pendingValues.at(-1) ?? value);
    setTypedInput({ text: nextText, result, pendingValues: isChanged ? [...pendingValues, nextValue] : pendingValues });
    onValidityChange?.(result.status === "valid");
    if (isChanged) onChange(nextValue);
  }

  function handleChooseValue(chosenValue: number): void {
    setTypedInput(null);
    onValidityChange?.(true);
    onChange(chosenValue);
  }

  const isInvalid = typedInput !== null && typedInput.result.status !== "valid";
  const isCompact = fieldProps.variant === "compact";
  return (
    <View style={styles.container}>
      <View style={styles.row}>
        {leading}
        <View style={isCompact ? styles.compactControls : styles.controls}>
          <TextField
            {...fieldProps}
            value={text}
            onChangeText={handleChangeText}
            onBlur={() => {
              if (!isInvalid) setTypedInput(null);
            }}
            onSubmitEditing={isInvalid ? undefined : onSubmit}
            isInvalid={isInvalid}
            inputMode={isInteger ? "numeric" : "decimal"}
            returnKeyType="done"
            maxLength={MAX_TEXT_LENGTH}
            selectTextOnFocus
            style={isCompact ? { width: getCompactWidth(text, fieldProps.suffix ?? "", fontScale) } : styles.fill}
          />
          {trailing}
        </View>
      </View>
      {typedInput && <NumberInputError result={typedInput.result} rules={rules} onChooseValue={handleChooseValue} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs },
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: spacing.sm, rowGap: spacing.xxs },
  controls: { flex: 1, flexDirection: "row", alignItems: "center", gap: spacing.sm },
  compactControls: { marginLeft: "auto", flexDirection: "row", alignItems: "center", gap: spacing.sm },
  fill: { flex: 1 },
});
