import addIcon from "@iconify-icons/material-symbols/add-rounded";
import noUseIcon from "@iconify-icons/material-symbols/inventory-2-outline-rounded";
import { useMemo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { EditorSheetProps } from "@/components/editor/editorSheet";
import { joinItemNames } from "@/components/editor/joinNames";
import { suggestPlanName } from "@/components/editor/suggestPlanName";
import { formatItemAmount, formatQuantity } from "@/components/game/gameWording";
import { ItemGlyph } from "@/components/game/Glyph";
import { useOpenItemLookup } from "@/components/game/useOpenItemLookup";
import { useOpenNewPlan } from "@/context/useOpenNewPlan";
import { getItem } from "@/domain/game/lookups";
import type { ItemAmount } from "@/domain/game/types";
import { createSurplusDefinition } from "@/domain/planner/edits/surplusPlan";
import type { PlanDefinition } from "@/domain/planner/planDefinition";
import { listSurplusUses, type SurplusUse } from "@/domain/planner/surplusUses";
import { listWasteUses } from "@/domain/planner/wasteUses";
import { Button } from "@/ui/Button";
import { EmptyState } from "@/ui/EmptyState";
import { Icon } from "@/ui/Icon";
import { Row, RowGroup } from "@/ui/Row";
import { Sheet } from "@/ui/Sheet";
import { Text } from "@/ui/Text";
import { showToast } from "@/ui/Toast";

export function SurplusSheet({
  editor,
  sheets,
  surplus,
  onClose,
}: EditorSheetProps & { surplus: ItemAmount }): ReactNode {
  const { t } = useTranslation("editor");
  const openItemLookup = useOpenItemLookup();
  const openNewPlan = useOpenNewPlan();
  const { context, plan } = editor;
  const isRate = editor.definition.mode !== "batch";
  const wasteUses = useMemo(() => (isRate ? listWasteUses(context, surplus) : []), [context, isRate, surplus]);
  if (!plan) return null;
  const { game } = context;
  const uses = listSurplusUses(context, editor.definition, plan, surplus);

  function openSeparatePlan(definition: PlanDefinition): void {
    sheets.closeAll();
    void openNewPlan({ definition, suggestedName: suggestPlanName(game, definition) });
  }

  function selectUse(use: SurplusUse): void {
    const { definition, product } = use;
    if (!definition) {
      openSeparatePlan(createSurplusDefinition(context, surplus, use));
      return;
    }
    sheets.closeAll();
    editor.applyEdit(() => definition);
    showToast(t("surplus.added", { amount: formatItemAmount(game, product, isRate) }));
  }

  return (
    <Sheet
      isOpen
      title={getItem(game, surplus.itemId).name}
      eyebrow={t("surplus.eyebrow", { amount: formatQuantity(game, surplus, isRate) })}
      leading={<ItemGlyph itemId={surplus.itemId} size={52} />}
      onClose={onClose}
    >
      {wasteUses.length > 0 && (
        <RowGroup label={t("surplus.fuelUses")}>
          {wasteUses.map(({ product, definition }) => (
            <Row
              key={product.itemId}
              title={getItem(game, product.itemId).name}
              detail={t("surplus.makes", { amount: formatQuantity(game, product, true) })}
              leading={<ItemGlyph itemId={product.itemId} size={40} />}
              chevron
              onPress={() => openSeparatePlan(definition)}
            />
          ))}
        </RowGroup>
      )}
      {uses.length === 0 ? (
        <EmptyState icon={noUseIcon} title={t("surplus.none.title")} message={t("surplus.none.message")}>
          <Button label={t("surplus.none.lookUp")} onPress={() => openItemLookup(surplus.itemId)} />
        </EmptyState>
      ) : (
        <RowGroup label={t(uses.some(({ definition }) => definition) ? "surplus.uses" : "surplus.separateUses")}>
          {uses.map((use) => {
            const { recipe, product, definition } = use;
            const otherInputIds = recipe.inputs
              .map(({ itemId }) => itemId)
              .filter((itemId) => itemId !== surplus.itemId);
            return (
              <Row
                key={recipe.id}
                title={recipe.name}
                detail={t("surplus.makes", { amount: formatItemAmount(game, product, isRate) })}
                leading={<ItemGlyph itemId={product.itemId} size={40} />}
                trailing={definition && <Icon icon={addIcon} color="accent" />}
                chevron={!definition}
                onPress={() => selectUse(use)}
              >
                {otherInputIds.length > 0 && (
                  <Text variant="detail" color="muted">
                    {t("surplus.alsoNeeds", { items: joinItemNames(game, otherInputIds) })}
                  </Text>
                )}
              </Row>
            );
          })}
        </RowGroup>
      )}
    </Sheet>
  );
}
