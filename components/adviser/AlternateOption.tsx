import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { getRequirementsLabel } from "@/components/game/gameWording";
import { useGame } from "@/context/world";
import type { Alternate } from "@/domain/adviser/alternates";
import type { Unlockable } from "@/domain/game/types";
import { CheckboxRow } from "@/ui/Checkbox";
import { spacing } from "@/ui/theme";
import { getAlternateDetail } from "./adviserWording";
import { AlternateGlyph } from "./AlternateGlyph";

interface AlternateOptionProps {
  alternate: Alternate;
  isSelected: boolean;
  onChange: (unlockable: Unlockable, isSelected: boolean) => void;
}

export const AlternateOption = memo(function AlternateOption({
  alternate,
  isSelected,
  onChange,
}: AlternateOptionProps) {
  const { t } = useTranslation("adviser");
  const game = useGame();
  const { unlockable, missingPrerequisites } = alternate;
  const isOffered = missingPrerequisites.length === 0;
  return (
    <CheckboxRow
      title={unlockable.name}
      detail={
        isOffered
          ? getAlternateDetail(alternate)
          : t("picker.offeredAfter", { unlocks: getRequirementsLabel(game, missingPrerequisites) })
      }
      leading={<AlternateGlyph alternate={alternate} muted={!isOffered} />}
      checked={isSelected}
      onChange={(isChecked) => onChange(unlockable, isChecked)}
      style={styles.row}
    />
  );
});

const styles = StyleSheet.create({ row: { paddingHorizontal: spacing.xs, paddingVertical: 7 } });
