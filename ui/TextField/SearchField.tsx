import closeIcon from "@iconify-icons/material-symbols/close-rounded";
import searchIcon from "@iconify-icons/material-symbols/search-rounded";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View, type StyleProp, type ViewStyle } from "react-native";
import { Icon } from "@/ui/Icon";
import { IconButton } from "@/ui/IconButton";
import { createThemedStyles, radii, spacing } from "@/ui/theme";
import { TextInput, type TextInputProps } from "./TextInput";

interface SearchFieldProps extends Omit<TextInputProps, "style"> {
  style?: StyleProp<ViewStyle>;
}

/** `label` is also the placeholder. */
export function SearchField({ style, ...inputProps }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={[styles.field, style]}>
      <Icon icon={searchIcon} size={22} />
      <TextInput
        role="searchbox"
        placeholder={inputProps.label}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        {...inputProps}
      />
      {inputProps.value !== "" && (
        <IconButton icon={closeIcon} label={t("clearSearch")} onPress={() => inputProps.onChangeText("")} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingLeft: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.control,
  },
}));
