import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { EditorSheetProps } from "@/components/editor/editorSheet";
import { InputCard } from "@/components/editor/inputs/InputCard";
import { ItemAmountField } from "@/components/editor/inputs/ItemAmountField";
import { formatQuantity } from "@/components/game/gameWording";
import { getItem } from "@/domain/game/lookups";
import { roundUp } from "@/domain/planner/amounts";
import { removeSuppliedInput, setSuppliedInput } from "@/domain/planner/edits/inputEdits";
import { clampToRules, QUANTITY_RULES, toEditableRate } from "@/domain/planner/planLimits";
import { Button } from "@/ui/Button";
import { SegmentedControl } from "@/ui/SegmentedControl";
import { Sheet } from "@/ui/Sheet";
import { Text } from "@/ui/Text";
import { getConsumedAmount, InputPicker } from "./InputPicker";

const EXTENTS = ["unlimited", "limited"] as const;

export function SupplySheet({ editor, onClose }: EditorSheetProps): ReactElement {
  const { t } = useTranslation(["editor", "common"]);
  const { plan, context } = editor;
  const { suppliedInputs, mode } = editor.definition;
  const isBatch = mode === "batch";

  function setExtent(itemId: string, extent: (typeof EXTENTS)[number]): void {
    const amount = getConsumedAmount(plan, itemId) || 1;
    const limit = isBatch ? clampToRules(roundUp(amount), QUANTITY_RULES) : toEditableRate(amount);
    editor.applyEdit((current) => setSuppliedInput(current, itemId, extent === "limited" ? limit : null));
  }

  return (
    <Sheet
      isOpen
      title={t("supply.title")}
      actions={
        suppliedInputs.length > 0 && (
          <Button label={t("common:done")} variant="primary" size="large" onPress={onClose} />
        )
      }
      onClose={onClose}
    >
      <Text color="muted">{t("supply.message")}</Text>
      {suppliedInputs.map(({ itemId, limit }) => {
        const used = plan?.totals.supplied.find((supplied) => supplied.itemId === itemId);
        const extent = limit === null ? "unlimited" : "limited";
        return (
          <InputCard key={itemId}>
            <ItemAmountField
              itemId={itemId}
              unit={isBatch ? "quantity" : "rate"}
              label={t("supply.limit", { item: getItem(context.game, itemId).name })}
              amount={limit}
              detail={
                used ? t("supply.used", { amount: formatQuantity(context.game, used, !isBatch) }) : t("supply.unused")
              }
              onChange={(amount) =>
                editor.applyFieldEdit((current) => setSuppliedInput(current, itemId, amount), `supply:${itemId}`)
              }
              onRemove={() => editor.applyEdit((current) => removeSuppliedInput(current, itemId))}
            />
            <SegmentedControl
              label={getItem(context.game, itemId).name}
              options={EXTENTS.map((value) => ({ value, label: t(`supply.${value}`) }))}
              value={extent}
              onChange={(value) => {
                if (value !== extent) setExtent(itemId, value);
              }}
            />
          </InputCard>
        );
      })}
      <InputPicker
        label={t("supply.add")}
        plan={plan}
        listedInputs={suppliedInputs}
        onSelect={(itemId) => setExtent(itemId, "unlimited")}
      />
    </Sheet>
  );
}
