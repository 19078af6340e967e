import { useBottomSheetInternal } from "@gorhom/bottom-sheet";
import { useState, type ReactElement, type Ref } from "react";
import { TextInput as NativeTextInput, type TextInputProps as NativeTextInputProps } from "react-native";
import { MAX_FONT_SCALE } from "@/ui/Text";
import { createThemedStyles, fontFamilies, sizes, textRoles, useTheme } from "@/ui/theme";

// Android paints the selection behind the text in this colour, and iOS uses it for the caret.
const SELECTION_ALPHA = "99";

export interface TextInputProps extends Omit<NativeTextInputProps, "value" | "onChangeText"> {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  ref?: Ref<NativeTextInput>;
}

/** The undecorated input. Inside a sheet it makes the sheet rise above the keyboard. */
export function TextInput({
  label,
  value,
  onChangeText,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: TextInputProps): ReactElement {
  const { colors, colorScheme } = useTheme();
  const styles = useStyles();
  const sheetKeyboardState = useBottomSheetInternal(true)?.animatedKeyboardState;

  // Inside an overlay `value` arrives one commit after the keystroke, which would move the caret; a local copy does not.
  const [draft, setDraft] = useState({ text: value, sourceValue: value });
  if (draft.sourceValue !== value) setDraft({ text: value, sourceValue: value });

  return (
    <NativeTextInput
      aria-label={label}
      value={draft.text}
      onChangeText={(text) => {
        setDraft({ text, sourceValue: value });
        onChangeText(text);
      }}
      onFocus={(event) => {
        const { target } = event.nativeEvent;
        sheetKeyboardState?.set((state) => ({ ...state, target }));
        onFocus?.(event);
      }}
      onBlur={(event) => {
        const { target } = event.nativeEvent;
        sheetKeyboardState?.set((state) => (state.target === target ? { ...state, target: undefined } : state));
        onBlur?.(event);
      }}
      placeholderTextColor={colors.textMuted}
      cursorColor={colors.accent}
      selectionColor={`${colors.accent}${SELECTION_ALPHA}`}
      keyboardAppearance={colorScheme}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[styles.input, style]}
      {...inputProps}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    padding: 0,
    // The surrounding field shows the focus.
    outlineWidth: 0,
    outlineStyle: "solid",
    fontFamily: fontFamilies.medium,
    fontSize: textRoles.label.fontSize,
    color: colors.text,
  },
}));
