import surplusIcon from "@iconify-icons/material-symbols/lightbulb-outline-rounded";
import { dequal } from "dequal/lite";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useDebounce } from "use-debounce";
import type { SheetControls } from "@/components/editor/editorSheet";
import type { StepNote } from "@/components/editor/results/stepFacts";
import { StepNotes } from "@/components/editor/results/StepNotes";
import { ItemAmountList } from "@/components/game/ItemAmount";
import { RecipeFlow } from "@/components/game/RecipeFlow";
import { useOpenItemLookup } from "@/components/game/useOpenItemLookup";
import { useGame } from "@/context/world";
import { getItem } from "@/domain/game/lookups";
import type { ItemAmount } from "@/domain/game/types";
import { Chip, ChipGroup } from "@/ui/Chip";
import { spacing } from "@/ui/theme";

const TAP_PAUSE_MS = 700;

interface StepFlowsProps {
  inputs: readonly ItemAmount[];
  outputs: readonly ItemAmount[];
  notes: readonly StepNote[];
  /** The whole plan's surplus of each item that this step has to spare. */
  surpluses: readonly ItemAmount[];
  isRate: boolean;
  sheets: SheetControls;
}

function StepFlowsContent({ inputs, outputs, notes, surpluses, isRate, sheets }: StepFlowsProps): ReactElement {
  const { t } = useTranslation("editor");
  const game = useGame();
  const options = { perMinute: isRate, onPressItem: useOpenItemLookup() };
  // A note that comes or goes resizes the sheet, which would move the Somersloop stepper between two taps.
  const [shownNotes] = useDebounce(notes, TAP_PAUSE_MS);
  const [shownSurpluses] = useDebounce(surpluses, TAP_PAUSE_MS);
  return (
    <View style={styles.flows}>
      {inputs.length > 0 ? (
        <RecipeFlow inputs={inputs} outputs={outputs} {...options} />
      ) : (
        <ItemAmountList amounts={outputs} {...options} />
      )}
      <StepNotes notes={shownNotes} />
      {shownSurpluses.length > 0 && (
        <ChipGroup>
          {shownSurpluses.map((surplus) => (
            <Chip
              key={surplus.itemId}
              icon={surplusIcon}
              label={t("surplus.use", { item: getItem(game, surplus.itemId).name })}
              onPress={() => sheets.push({ kind: "surplus", surplus })}
            />
          ))}
        </ChipGroup>
      )}
    </View>
  );
}

// Each solve returns new objects, although a clock changes no flow.
export const StepFlows = memo(StepFlowsContent, dequal);

const styles = StyleSheet.create({ flows: { gap: spacing.xs } });
