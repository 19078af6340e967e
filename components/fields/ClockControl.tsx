import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { CLOCK_PCT_PER_SHARD, DEFAULT_CLOCK_PCT, MAX_CLOCK_PCT, MIN_CLOCK_PCT } from "@/domain/game/constants";
import { formatNumber } from "@/domain/numbers/formatNumber";
import { Slider } from "@/ui/Slider";
import { Text } from "@/ui/Text";
import { NumberField } from "./NumberField";

const TICKS = [MIN_CLOCK_PCT, ...[0, 1, 2, 3].map((shards) => DEFAULT_CLOCK_PCT + shards * CLOCK_PCT_PER_SHARD)];

interface ClockControlProps {
  value: number;
  onChange: (clockPct: number) => void;
  /** Called at the end of a drag, and after `onChange` for each typed value. */
  onChangeEnd?: (clockPct: number) => void;
  /** Rejects a typed fraction. The slider always gives whole numbers. */
  isInteger?: boolean;
}

export function ClockControl({ value, onChange, onChangeEnd, isInteger }: ClockControlProps): ReactElement {
  const { t } = useTranslation("claims");
  const range = { min: MIN_CLOCK_PCT, max: MAX_CLOCK_PCT };

  function handleTypedValue(clockPct: number): void {
    onChange(clockPct);
    onChangeEnd?.(clockPct);
  }

  return (
    <View>
      <NumberField
        {...range}
        label={t("controls.clockField")}
        variant="compact"
        suffix="%"
        isInteger={isInteger}
        value={value}
        onChange={handleTypedValue}
        leading={
          <Text variant="eyebrow" style={styles.label}>
            {t("controls.clock")}
          </Text>
        }
      />
      <Slider
        {...range}
        testID="clock-slider"
        label={t("controls.clock")}
        value={value}
        valueText={t("percent", { amount: formatNumber(value) })}
        ticks={TICKS}
        threshold={DEFAULT_CLOCK_PCT}
        accessibilityStep={10}
        onChange={onChange}
        onChangeEnd={onChangeEnd}
      />
    </View>
  );
}

const styles = StyleSheet.create({ label: { flex: 1 } });
