import lookUpIcon from "@iconify-icons/material-symbols/info-outline-rounded";
import surplusIcon from "@iconify-icons/material-symbols/lightbulb-outline-rounded";
import swapIcon from "@iconify-icons/material-symbols/swap-horiz-rounded";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { EditorProps, EditorSheetProps } from "@/components/editor/editorSheet";
import { listStepNotes } from "@/components/editor/results/stepFacts";
import { StepNotes } from "@/components/editor/results/StepNotes";
import { getStepGlyphItemId, getStepMachineName, getStepTitle } from "@/components/editor/stepWording";
import { ItemGlyph } from "@/components/game/Glyph";
import { ItemAmountList } from "@/components/game/ItemAmount";
import { RecipeFlow } from "@/components/game/RecipeFlow";
import { useOpenItemLookup } from "@/components/game/useOpenItemLookup";
import { getItem } from "@/domain/game/lookups";
import { setSuppliedInput } from "@/domain/planner/edits/inputEdits";
import { isMachineStep, type PlanStep } from "@/domain/planner/planResult";
import { listRecipesByOutput } from "@/domain/planner/recipeIndex";
import { Button } from "@/ui/Button";
import { Chip, ChipGroup } from "@/ui/Chip";
import { IconButton } from "@/ui/IconButton";
import { Sheet } from "@/ui/Sheet";
import { Text } from "@/ui/Text";
import { spacing } from "@/ui/theme";
import { MachineControls } from "./MachineControls";
import { StepFigures } from "./StepFigures";

type StepProps = EditorProps & { step: PlanStep };

function StepFlows({ editor, sheets, step }: StepProps): ReactElement {
  const { t } = useTranslation("editor");
  const { game } = editor.context;
  const options = { perMinute: editor.definition.mode !== "batch", onPressItem: useOpenItemLookup() };
  const surplusOutputs = step.outputs.filter(({ surplusAmount }) => surplusAmount > 0);
  return (
    <View style={styles.flows}>
      {step.inputs.length > 0 ? (
        <RecipeFlow inputs={step.inputs} outputs={step.outputs} {...options} />
      ) : (
        <ItemAmountList amounts={step.outputs} {...options} />
      )}
      <StepNotes notes={listStepNotes(game, step)} />
      {surplusOutputs.length > 0 && (
        <ChipGroup>
          {surplusOutputs.map(({ itemId, surplusAmount }) => {
            const surplus = editor.plan?.totals.surplus.find((total) => total.itemId === itemId);
            return (
              <Chip
                key={itemId}
                icon={surplusIcon}
                label={t("surplus.use", { item: getItem(game, itemId).name })}
                onPress={() => sheets.push({ kind: "surplus", surplus: surplus ?? { itemId, amount: surplusAmount } })}
              />
            );
          })}
        </ChipGroup>
      )}
    </View>
  );
}

function StepActions({ editor, sheets, step }: StepProps): ReactElement {
  const { t } = useTranslation("editor");
  const { game, availability } = editor.context;
  const itemId = step.kind === "fuelBurning" ? (step.outputs[0]?.itemId ?? step.itemId) : step.itemId;
  const hasRecipes = listRecipesByOutput(game, itemId).some(availability.isRecipeUsable);

  function openSupply(): void {
    const isListed = editor.definition.suppliedInputs.some((input) => input.itemId === itemId);
    if (!isListed) editor.applyEdit((current) => setSuppliedInput(current, itemId, null));
    sheets.open({ kind: "supply" });
  }

  if (step.kind === "generator") {
    return (
      <Button
        label={t("power.changeFuel")}
        icon={swapIcon}
        size="large"
        onPress={() => sheets.push({ kind: "generator" })}
      />
    );
  }
  return (
    <View style={styles.actions}>
      <Button
        label={t(step.kind === "supplied" ? "supply.edit" : "supply.title")}
        onPress={openSupply}
        style={styles.action}
      />
      {hasRecipes && step.kind !== "supplied" && (
        <Button
          label={t("compare.open")}
          icon={swapIcon}
          variant={step.kind === "recipe" ? "primary" : "tonal"}
          onPress={() => sheets.push({ kind: "compare", itemId })}
          style={styles.action}
        />
      )}
    </View>
  );
}

export function StepSheet({ editor, sheets, stepId, onClose }: EditorSheetProps & { stepId: string }): ReactNode {
  const { t } = useTranslation("editor");
  const openItemLookup = useOpenItemLookup();
  const { game } = editor.context;
  const step = editor.plan?.steps.find(({ id }) => id === stepId);
  if (!step) return null;
  const itemId = getStepGlyphItemId(step);

  return (
    <Sheet
      isOpen
      title={getStepTitle(game, step)}
      eyebrow={getStepMachineName(game, step)}
      leading={<ItemGlyph itemId={itemId} size={52} />}
      trailing={
        <IconButton
          icon={lookUpIcon}
          label={t("step.lookUp", { item: getItem(game, itemId).name })}
          onPress={() => openItemLookup(itemId)}
        />
      }
      footer={<StepActions editor={editor} sheets={sheets} step={step} />}
      onClose={onClose}
    >
      {isMachineStep(step) ? (
        <>
          <StepFigures step={step} />
          <MachineControls editor={editor} step={step} />
        </>
      ) : (
        <Text color="muted">{t(`step.sourceMessage.${step.kind}`)}</Text>
      )}
      <StepFlows editor={editor} sheets={sheets} step={step} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  flows: { gap: spacing.xs },
  actions: { flexDirection: "row", flexWrap: "wrap-reverse", gap: 8 },
  action: { flexGrow: 1, minHeight: 50, paddingHorizontal: 12 },
});
