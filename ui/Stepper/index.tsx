import addIcon from "@iconify-icons/material-symbols/add-rounded";
import removeIcon from "@iconify-icons/material-symbols/remove-rounded";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { playHaptic } from "@/ui/haptics";
import { IconButton } from "@/ui/IconButton";
import { Text } from "@/ui/Text";
import { spacing } from "@/ui/theme";

interface StepperProps {
  label: string;
  value: number;
  /** The range is from 0 to `max`. */
  max: number;
  onChange: (value: number) => void;
}

export function Stepper({ label, value, max, onChange }: StepperProps): ReactElement {
  const { t } = useTranslation();

  function changeBy(delta: number): void {
    playHaptic("selection");
    const nextValue = Math.min(max, Math.max(0, value + delta));
    onChange(nextValue);
    // iOS has no live regions.
    AccessibilityInfo.announceForAccessibility(`${label}: ${nextValue}`);
  }

  return (
    <View style={styles.stepper}>
      <IconButton
        icon={removeIcon}
        label={t("decrease", { label })}
        disabled={value <= 0}
        onPress={() => changeBy(-1)}
      />
      <Text variant="figure" align="center" aria-label={`${label}: ${value}`} style={styles.value}>
        {value}
      </Text>
      <IconButton icon={addIcon} label={t("increase", { label })} disabled={value >= max} onPress={() => changeBy(1)} />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
  value: { minWidth: 30 },
});
