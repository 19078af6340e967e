import addIcon from "@iconify-icons/material-symbols/add-rounded";
import removeIcon from "@iconify-icons/material-symbols/remove-rounded";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { playHaptic } from "@/ui/haptics";
import { IconButton } from "@/ui/IconButton";
import { Text } from "@/ui/Text";
import { spacing } from "@/ui/theme";

interface StepperProps {
  label: string;
  value: number;
  min?: number;
  max?: number;
  onChange: (value: number) => void;
  /** For use on a filled card. */
  raised?: boolean;
}

export function Stepper({ label, value, min = 0, max = Infinity, onChange, raised }: StepperProps): ReactElement {
  const { t } = useTranslation();
  const variant = raised ? "raised" : "tonal";

  function changeBy(delta: number): void {
    playHaptic("selection");
    onChange(Math.min(max, Math.max(min, value + delta)));
  }

  return (
    <View style={styles.stepper}>
      <IconButton
        icon={removeIcon}
        label={t("decrease", { label })}
        variant={variant}
        disabled={value <= min}
        onPress={() => changeBy(-1)}
      />
      <Text variant="figure" align="center" aria-live="polite" aria-label={`${label}: ${value}`} style={styles.value}>
        {value}
      </Text>
      <IconButton
        icon={addIcon}
        label={t("increase", { label })}
        variant={variant}
        disabled={value >= max}
        onPress={() => changeBy(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
  value: { minWidth: 30 },
});
