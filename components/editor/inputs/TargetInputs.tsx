import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { EditorProps } from "@/components/editor/editorSheet";
import { formatQuantity } from "@/components/game/gameWording";
import { setTargets } from "@/domain/planner/edits/targetEdits";
import { InputCard } from "./InputCard";
import { ItemAmountField } from "./ItemAmountField";

export function TargetInputs({ editor, sheets }: EditorProps): ReactElement {
  const { t } = useTranslation("editor");
  const { context, definition, plan } = editor;
  const isBatch = definition.mode === "batch";
  const isMaximized = !isBatch && definition.maximization !== null;
  const hasSeveralTargets = definition.targets.length > 1;
  const amountKey = isBatch ? "quantity" : "ratePerMin";

  function setAmount(itemId: string, amount: number): void {
    editor.applyFieldEdit((current) => {
      const targets = current.targets.map((target) =>
        target.itemId === itemId ? { ...target, [amountKey]: amount } : target,
      );
      return setTargets(context, current, targets);
    }, `target:${itemId}`);
  }

  function removeTarget(itemId: string): void {
    editor.applyEdit((current) =>
      setTargets(
        context,
        current,
        current.targets.filter((target) => target.itemId !== itemId),
      ),
    );
  }

  return (
    <InputCard>
      {definition.targets.map(({ itemId, [amountKey]: amount = 0 }) => {
        const maximum = isMaximized ? plan?.targets.find((target) => target.itemId === itemId) : undefined;
        return (
          <ItemAmountField
            key={`${amountKey}:${itemId}`}
            itemId={itemId}
            unit={isBatch ? "quantity" : isMaximized ? "share" : "rate"}
            amount={isMaximized && !hasSeveralTargets ? null : amount}
            detail={maximum && t("maximize.atMost", { amount: formatQuantity(context.game, maximum, true) })}
            onChange={(nextAmount) => setAmount(itemId, nextAmount)}
            onReplace={() => sheets.open({ kind: "targetPicker", replacedItemId: itemId })}
            onRemove={hasSeveralTargets ? () => removeTarget(itemId) : undefined}
          />
        );
      })}
    </InputCard>
  );
}
