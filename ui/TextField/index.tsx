import errorIcon from "@iconify-icons/material-symbols/error-outline-rounded";
import { useEffect, useState, type ReactElement } from "react";
import { AccessibilityInfo, View, type StyleProp, type ViewStyle } from "react-native";
import { Icon } from "@/ui/Icon";
import { Text } from "@/ui/Text";
import { createThemedStyles, fontFamilies, radii, spacing } from "@/ui/theme";
import { TextInput, type TextInputProps } from "./TextInput";

export { SearchField } from "./SearchField";

export function FieldError({ message }: { message: string }): ReactElement {
  const styles = useStyles();
  useEffect(() => AccessibilityInfo.announceForAccessibility(message), [message]);
  return (
    <View role="alert" style={styles.error}>
      <Icon icon={errorIcon} size={18} color="error" />
      <Text variant="detail" color="error" style={styles.errorText}>
        {message}
      </Text>
    </View>
  );
}

export interface TextFieldProps extends Omit<TextInputProps, "style"> {
  /** "compact" is a right-aligned value pill whose label only screen readers announce; give it a width in `style`. */
  variant?: "regular" | "compact";
  /** A unit after the value. */
  suffix?: string;
  hint?: string;
  error?: string | null;
  /** Marks the field as invalid when its `FieldError` is rendered elsewhere. */
  isInvalid?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function TextField({
  variant = "regular",
  suffix,
  hint,
  error,
  isInvalid = Boolean(error),
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const isCompact = variant === "compact";
  return (
    <View style={[styles.container, style]}>
      {!isCompact && (
        <Text aria-hidden variant="eyebrow" style={styles.caption}>
          {inputProps.label}
        </Text>
      )}
      <View
        style={[styles.box, isCompact && styles.compactBox, isFocused && styles.focused, isInvalid && styles.invalid]}
      >
        <TextInput
          style={isCompact && styles.compactInput}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {suffix !== undefined && (
          <Text variant={isCompact ? "detail" : "body"} color="muted">
            {suffix}
          </Text>
        )}
      </View>
      {error ? <FieldError message={error} /> : null}
      {!error && hint !== undefined && (
        <Text variant="detail" color="muted" style={styles.caption}>
          {hint}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, getTone }) => ({
  container: { gap: spacing.xs },
  caption: { paddingHorizontal: spacing.xs },
  box: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xxs,
    borderRadius: radii.field,
    borderWidth: 2,
    borderColor: colors.border,
    backgroundColor: colors.control,
  },
  compactBox: { paddingHorizontal: spacing.sm, paddingVertical: 0, backgroundColor: colors.controlPressed },
  compactInput: { minHeight: 40, textAlign: "right", fontFamily: fontFamilies.display },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: getTone("error").solid },
  error: { flexDirection: "row", gap: spacing.xs, paddingHorizontal: spacing.xs },
  errorText: { flexShrink: 1 },
}));
