import lockIcon from "@iconify-icons/material-symbols/lock-outline";
import { useMemo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { EditorSheetProps } from "@/components/editor/editorSheet";
import { INPUT_GLYPH_SIZE, InputSubject } from "@/components/editor/inputs/InputSubject";
import { useOpenUnlock } from "@/components/editor/useOpenUnlock";
import { getRequirementsLabel } from "@/components/game/gameWording";
import { ItemGlyph, MachineGlyph } from "@/components/game/Glyph";
import { DEFAULT_CLOCK_PCT } from "@/domain/game/constants";
import { getItem } from "@/domain/game/lookups";
import type { GeneratorFuel } from "@/domain/game/types";
import { formatNumber } from "@/domain/numbers/formatNumber";
import { setPowerTarget } from "@/domain/planner/edits/targetEdits";
import { listFuelChoices, listGeneratorChoices, type GeneratorChoice } from "@/domain/planner/powerChoices";
import { Badge } from "@/ui/Badge";
import { Card } from "@/ui/Card";
import { Chip, ChipGroup } from "@/ui/Chip";
import { Sheet } from "@/ui/Sheet";
import { spacing } from "@/ui/theme";

const INITIAL_SIZE = { basis: "generatorCount", amount: 1, clockPct: DEFAULT_CLOCK_PCT } as const;

/** The strongest unlocked generator first, and the locked ones last. */
function sortChoices(choices: readonly GeneratorChoice[]): GeneratorChoice[] {
  return [...choices.filter(({ isLocked }) => !isLocked).reverse(), ...choices.filter(({ isLocked }) => isLocked)];
}

export function GeneratorSheet({ editor, sheets, onClose }: EditorSheetProps): ReactElement {
  const { t } = useTranslation(["editor", "game"]);
  const openUnlock = useOpenUnlock();
  const { context } = editor;
  const { power } = editor.definition;
  const choices = useMemo(
    () =>
      sortChoices(listGeneratorChoices(context)).map((choice) => ({
        ...choice,
        fuels: choice.isLocked ? [] : listFuelChoices(context, choice.generator.id),
      })),
    [context],
  );

  function selectFuel({ generatorId, fuelItemId }: GeneratorFuel): void {
    editor.applyEdit((current) =>
      setPowerTarget(context, current, { ...(power ?? INITIAL_SIZE), generatorId, fuelItemId }),
    );
    sheets.closeAll();
  }

  return (
    <Sheet isOpen title={t("power.title")} onClose={onClose}>
      <View style={styles.cards}>
        {choices.map(({ generator, isLocked, missingUnlocks, fuels }) => (
          <Card
            key={generator.id}
            variant={isLocked ? "dashed" : "filled"}
            highlight={generator.id === power?.generatorId ? "accent" : undefined}
            style={styles.card}
          >
            <View style={styles.heading}>
              <InputSubject
                glyph={<MachineGlyph machineId={generator.id} size={INPUT_GLYPH_SIZE} muted={isLocked} />}
                title={generator.name}
                detail={
                  isLocked
                    ? getRequirementsLabel(context.game, missingUnlocks)
                    : t("power.each", { amount: formatNumber(generator.powerMW) })
                }
                action={
                  isLocked
                    ? {
                        label: t("power.showUnlock", { name: generator.name }),
                        onPress: () => openUnlock(missingUnlocks),
                      }
                    : undefined
                }
              />
              {isLocked && <Badge icon={lockIcon} label={t("game:locked")} />}
            </View>
            {!isLocked && (
              <ChipGroup>
                {fuels.map(({ fuel, isLocked: isFuelLocked, missingUnlocks: missingFuelUnlocks }) => {
                  const { name } = getItem(context.game, fuel.fuelItemId);
                  const isSelected = generator.id === power?.generatorId && fuel.fuelItemId === power.fuelItemId;
                  return isFuelLocked ? (
                    <Chip
                      key={fuel.fuelItemId}
                      label={name}
                      accessibilityLabel={t("power.showUnlock", { name })}
                      icon={lockIcon}
                      onPress={() => openUnlock(missingFuelUnlocks)}
                    />
                  ) : (
                    <Chip
                      key={fuel.fuelItemId}
                      role="radio"
                      raised
                      label={name}
                      leading={!isSelected && <ItemGlyph itemId={fuel.fuelItemId} variant="bare" />}
                      selected={isSelected}
                      onPress={() => selectFuel(fuel)}
                    />
                  );
                })}
              </ChipGroup>
            )}
          </Card>
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  cards: { gap: spacing.sm },
  card: { gap: spacing.xs, paddingVertical: spacing.sm },
  heading: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
});
