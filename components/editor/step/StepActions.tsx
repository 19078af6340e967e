import swapIcon from "@iconify-icons/material-symbols/swap-horiz-rounded";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { SheetControls } from "@/components/editor/editorSheet";
import type { PlanEditor } from "@/components/editor/usePlanEditor";
import { useAvailability, useGame } from "@/context/world";
import { getItem, listRecipesByOutput } from "@/domain/game/lookups";
import { setSuppliedInput } from "@/domain/planner/edits/inputEdits";
import type { PlanStep } from "@/domain/planner/planResult";
import { Button } from "@/ui/Button";

interface StepActionsProps {
  stepKind: PlanStep["kind"];
  /** The item that the step is run for. */
  itemId: string;
  applyEdit: PlanEditor["applyEdit"];
  sheets: SheetControls;
}

export const StepActions = memo(function StepActions({ stepKind, itemId, applyEdit, sheets }: StepActionsProps) {
  const { t } = useTranslation("editor");
  const game = useGame();
  const hasRecipes = listRecipesByOutput(game, itemId).some(useAvailability().isRecipeUsable);
  // Beside "Change recipe" there is no room for the item's name.
  const supplyLabel = hasRecipes ? t("supply.title") : t("supply.item", { item: getItem(game, itemId).name });

  function openSupply(): void {
    applyEdit((current) =>
      current.suppliedInputs.some((input) => input.itemId === itemId)
        ? current
        : setSuppliedInput(current, itemId, null),
    );
    sheets.open({ kind: "supply" });
  }

  if (stepKind === "generator") {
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
        label={stepKind === "supplied" ? t("supply.edit") : supplyLabel}
        onPress={openSupply}
        style={styles.action}
      />
      {hasRecipes && stepKind !== "supplied" && (
        <Button
          label={t("compare.open")}
          icon={swapIcon}
          variant={stepKind === "recipe" ? "primary" : "tonal"}
          onPress={() => sheets.push({ kind: "compare", itemId })}
          style={styles.action}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  actions: { flexDirection: "row", flexWrap: "wrap-reverse", gap: 8 },
  action: { flexGrow: 1, minHeight: 50, paddingHorizontal: 12 },
});
