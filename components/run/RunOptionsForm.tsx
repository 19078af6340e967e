import { useMemo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Glyph } from "@/components/game/Glyph";
import { getMapPointGlyph } from "@/components/game/glyphs/glyphLookups";
import { useMapData, useWorldData } from "@/context/world";
import type { CollectibleType } from "@/domain/game/types";
import { COLLECTIBLE_TYPES, countCollected } from "@/domain/map/collected";
import { formatNumber } from "@/domain/numbers/formatNumber";
import { Chip, ChipGroup } from "@/ui/Chip";
import { SectionLabel } from "@/ui/SectionLabel";
import { SegmentedControl } from "@/ui/SegmentedControl";
import { spacing } from "@/ui/theme";

const STOP_COUNT_OPTIONS = [3, 5, 8, 10, 20, 30].map((value) => ({ value, label: String(value) }));

export interface RunOptions {
  types: readonly CollectibleType[];
  stopCount: number;
}

interface RunOptionsFormProps {
  options: RunOptions;
  onChange: (options: RunOptions) => void;
}

export function RunOptionsForm({ options, onChange }: RunOptionsFormProps): ReactElement {
  const { t } = useTranslation(["run", "map"]);
  const mapData = useMapData();
  const collected = useWorldData((data) => data.collected);
  const counts = useMemo(() => countCollected(mapData, collected), [collected, mapData]);

  function toggleType(type: CollectibleType): void {
    const { types } = options;
    onChange({ ...options, types: types.includes(type) ? types.filter((other) => other !== type) : [...types, type] });
  }

  return (
    <View style={styles.form}>
      <SectionLabel label={t("setup.types")} />
      <ChipGroup>
        {COLLECTIBLE_TYPES.map((type) => {
          const name = t(`map:types.${type}`);
          const remaining = formatNumber(counts[type].total - counts[type].collected);
          const isSelected = options.types.includes(type);
          return (
            <Chip
              key={type}
              label={name}
              value={remaining}
              accessibilityLabel={t("setup.remaining", { name, remaining })}
              leading={!isSelected && <Glyph glyph={getMapPointGlyph({ type })} variant="bare" size={17} />}
              selected={isSelected}
              onPress={() => toggleType(type)}
            />
          );
        })}
      </ChipGroup>
      <SectionLabel label={t("setup.stopCount")} />
      <SegmentedControl
        label={t("setup.stopCount")}
        options={STOP_COUNT_OPTIONS}
        value={options.stopCount}
        onChange={(stopCount) => onChange({ ...options, stopCount })}
      />
    </View>
  );
}

const styles = StyleSheet.create({ form: { gap: spacing.xs } });
