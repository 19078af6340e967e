import lookUpIcon from "@iconify-icons/material-symbols/info-outline-rounded";
import { useEffect, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { EditorSheetProps } from "@/components/editor/editorSheet";
import { listStepNotes } from "@/components/editor/results/stepFacts";
import { getStepGlyphItemId, getStepMachineName, getStepTitle } from "@/components/editor/stepWording";
import { ItemGlyph } from "@/components/game/Glyph";
import { useOpenItemLookup } from "@/components/game/useOpenItemLookup";
import { getItem } from "@/domain/game/lookups";
import { hasItem } from "@/domain/planner/amounts";
import { isMachineStep } from "@/domain/planner/planResult";
import { IconButton } from "@/ui/IconButton";
import { Sheet } from "@/ui/Sheet";
import { Text } from "@/ui/Text";
import { useIsShort } from "@/ui/theme";
import { MachineControls } from "./MachineControls";
import { ChangeButton, StepActions, SupplyButton } from "./StepActions";
import { StepFigures } from "./StepFigures";
import { StepFlows } from "./StepFlows";

export function StepSheet({ editor, sheets, stepId, onClose }: EditorSheetProps & { stepId: string }): ReactNode {
  const { t } = useTranslation("editor");
  const openItemLookup = useOpenItemLookup();
  const isShort = useIsShort();
  const { game } = editor.context;
  const { plan } = editor;
  const step = plan?.steps.find(({ id }) => id === stepId);
  // An edit or an unlock can remove the step, and the sheet must not reopen when the step returns.
  useEffect(() => {
    if (!step) onClose();
  }, [step, onClose]);
  if (!step || !plan) return null;
  const itemId = getStepGlyphItemId(step);
  const productId = step.kind === "fuelBurning" ? (step.outputs[0]?.itemId ?? step.itemId) : step.itemId;
  const surplusOutputs = step.outputs.filter(({ surplusAmount }) => surplusAmount > 0);
  const actionProps = { stepKind: step.kind, itemId: productId, applyEdit: editor.applyEdit, sheets };

  return (
    <Sheet
      isOpen
      title={getStepTitle(game, step)}
      eyebrow={getStepMachineName(game, step)}
      leading={<ItemGlyph itemId={itemId} size={52} />}
      trailing={
        <>
          <IconButton
            icon={lookUpIcon}
            label={t("step.lookUp", { item: getItem(game, itemId).name })}
            onPress={() => openItemLookup(itemId)}
          />
          {isShort && <ChangeButton {...actionProps} />}
        </>
      }
      // In a short window a fixed footer would cover the slider.
      footer={!isShort && <StepActions {...actionProps} />}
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
      <StepFlows
        inputs={step.inputs}
        outputs={step.outputs}
        notes={listStepNotes(game, step)}
        surpluses={plan.totals.surplus.filter((surplus) => hasItem(surplusOutputs, surplus.itemId))}
        isRate={plan.mode !== "batch"}
        sheets={sheets}
      />
      {isShort && <SupplyButton {...actionProps} />}
    </Sheet>
  );
}
