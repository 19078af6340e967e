import type { ReactElement } from "react";
import { View } from "react-native";
import { Glyph } from "@/components/game/Glyph";
import type { GlyphDefinition } from "@/components/game/glyphs/glyphDefinition";
import { Chip, ChipGroup } from "@/ui/Chip";
import { SectionLabel } from "@/ui/SectionLabel";

interface OptionChipProps {
  label: string;
  glyph?: GlyphDefinition;
  isSelected: boolean;
  onPress: () => void;
}

/** The size of the tick that replaces the glyph, so that selecting does not reflow the chips. */
const GLYPH_SIZE = 17;

export function OptionChip({ label, glyph, isSelected, onPress }: OptionChipProps): ReactElement {
  const leading = glyph && !isSelected && <Glyph variant="bare" size={GLYPH_SIZE} glyph={glyph} />;
  return <Chip role="radio" label={label} selected={isSelected} leading={leading} onPress={onPress} />;
}

interface FilterChipsProps<Value> {
  label: string;
  /** Names the first chip, which selects null. */
  anyLabel: string;
  options: readonly { value: Value; label: string; glyph?: GlyphDefinition }[];
  value: Value | null;
  onChange: (value: Value | null) => void;
}

export function FilterChips<Value extends string>(props: FilterChipsProps<Value>): ReactElement {
  const { label, anyLabel, options, value, onChange } = props;
  return (
    <View role="radiogroup" aria-label={label}>
      <SectionLabel label={label} />
      <ChipGroup>
        <OptionChip label={anyLabel} isSelected={value === null} onPress={() => onChange(null)} />
        {options.map((option) => (
          <OptionChip
            key={option.value}
            label={option.label}
            glyph={option.glyph}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </ChipGroup>
    </View>
  );
}
