import checkIcon from "@iconify-icons/material-symbols/check-rounded";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Icon } from "@/ui/Icon";
import { Row, type RowProps } from "@/ui/Row";
import { createThemedStyles, radii, useTheme } from "@/ui/theme";

/** The circle alone, for a larger control that has the checkbox role. */
export function CheckMark({ checked }: { checked: boolean }): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={[styles.circle, checked && styles.checked]}>
      {checked && <Icon icon={checkIcon} size={20} tint={colors.background} />}
    </View>
  );
}

interface CheckboxRowProps extends Omit<RowProps, "onPress" | "role" | "aria-checked" | "haptic"> {
  checked: boolean;
  onChange: (checked: boolean) => void;
}

export function CheckboxRow({ checked, onChange, leading, ...rowProps }: CheckboxRowProps): ReactElement {
  return (
    <Row
      role="checkbox"
      aria-checked={checked}
      haptic={checked ? "selection" : "completion"}
      onPress={() => onChange(!checked)}
      leading={
        <>
          <CheckMark checked={checked} />
          {leading}
        </>
      }
      {...rowProps}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  circle: {
    width: 26,
    height: 26,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
    borderWidth: 1.5,
    borderColor: colors.outline,
  },
  checked: { borderColor: colors.textMuted, backgroundColor: colors.textMuted },
}));
