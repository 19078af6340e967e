import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { EditorProps } from "@/components/editor/editorSheet";
import { setTargets } from "@/domain/planner/edits/targetEdits";
import { Button } from "@/ui/Button";
import { IncrementalList } from "@/ui/IncrementalList";
import { InputCard } from "./InputCard";
import { ItemAmountField } from "./ItemAmountField";

const COLLAPSED_TARGET_COUNT = 3;
const MAX_UNCOLLAPSED_TARGET_COUNT = 4;

export function TargetInputs({ editor, sheets }: EditorProps): ReactElement {
  const { t } = useTranslation("editor");
  const { context, definition } = editor;
  const isBatch = definition.mode === "batch";
  const isMaximized = !isBatch && definition.maximization !== null;
  const hasSeveralTargets = definition.targets.length > 1;
  const amountKey = isBatch ? "quantity" : "ratePerMin";

  // A long list opens collapsed, so that the results stay on screen. Adding or removing a target expands it.
  const targetCount = definition.targets.length;
  const isCollapsible = targetCount > MAX_UNCOLLAPSED_TARGET_COUNT;
  const [collapsedAtCount, setCollapsedAtCount] = useState(isCollapsible ? targetCount : null);
  const isExpanded = collapsedAtCount !== targetCount;
  if (isExpanded && collapsedAtCount !== null) setCollapsedAtCount(null);
  const blockedItemIds = editor.plan?.batch?.blockers.map(({ targetItemId }) => targetItemId) ?? [];
  const shownTargets = isExpanded ? definition.targets : definition.targets.slice(0, COLLAPSED_TARGET_COUNT);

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
      <IncrementalList batchSize={MAX_UNCOLLAPSED_TARGET_COUNT}>
        {shownTargets.map(({ itemId, [amountKey]: amount = 0 }) => (
          <ItemAmountField
            key={`${amountKey}:${itemId}`}
            itemId={itemId}
            unit={isBatch ? "quantity" : isMaximized ? "share" : "rate"}
            amount={isMaximized && !hasSeveralTargets ? null : amount}
            detail={blockedItemIds.includes(itemId) ? t("target.leftOut") : undefined}
            onChange={(nextAmount) => setAmount(itemId, nextAmount)}
            onReplace={() => sheets.open({ kind: "targetPicker", replacedItemId: itemId })}
            onRemove={hasSeveralTargets ? () => removeTarget(itemId) : undefined}
          />
        ))}
      </IncrementalList>
      {isCollapsible && (
        <Button
          variant="text"
          label={isExpanded ? t("target.showFewer") : t("target.showAll", { count: targetCount })}
          onPress={() => setCollapsedAtCount(isExpanded ? targetCount : null)}
        />
      )}
    </InputCard>
  );
}
