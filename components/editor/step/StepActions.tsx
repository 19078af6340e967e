import swapIcon from "@iconify-icons/material-symbols/swap-horiz-rounded";
import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { SheetControls } from "@/components/editor/editorSheet";
import type { PlanEditor } from "@/components/editor/usePlanEditor";
import { useAvailability, useGame } from "@/context/world";
import { getItem, listRecipesByOutput } from "@/domain/game/lookups";
import { setSuppliedInput } from "@/domain/planner/edits/inputEdits";
import type { PlanStep } from "@/domain/planner/planResult";
import { Button, type ButtonProps } from "@/ui/Button";

interface StepActionsProps {
  stepKind: PlanStep["kind"];
  /** The item that the step is run for. */
  itemId: string;
  applyEdit: PlanEditor["applyEdit"];
  sheets: SheetControls;
}

type StepButtonProps = StepActionsProps & Pick<ButtonProps, "style">;

function useHasUsableRecipe(itemId: string): boolean {
  return listRecipesByOutput(useGame(), itemId).some(useAvailability().isRecipeUsable);
}

/** Opens the choice of recipe or fuel, if the step has one. */
export function ChangeButton({ stepKind, itemId, sheets, style }: StepButtonProps): ReactNode {
  const { t } = useTranslation("editor");
  const hasUsableRecipe = useHasUsableRecipe(itemId);
  const isGenerator = stepKind === "generator";
  if (!isGenerator && (!hasUsableRecipe || stepKind === "supplied")) return null;
  return (
    <Button
      label={t(isGenerator ? "power.changeFuel" : "compare.open")}
      icon={swapIcon}
      variant={stepKind === "recipe" ? "primary" : "tonal"}
      onPress={() => sheets.push(isGenerator ? { kind: "generator" } : { kind: "compare", itemId })}
      style={style}
    />
  );
}

export function SupplyButton({ stepKind, itemId, applyEdit, sheets, style }: StepButtonProps): ReactNode {
  const { t } = useTranslation("editor");
  const game = useGame();
  const hasUsableRecipe = useHasUsableRecipe(itemId);
  if (stepKind === "generator") return null;
  // Beside "Change recipe" there is no room for the item's name.
  const supplyLabel = hasUsableRecipe ? t("supply.title") : t("supply.item", { item: getItem(game, itemId).name });

  function openSupply(): void {
    applyEdit((current) =>
      current.suppliedInputs.some((input) => input.itemId === itemId)
        ? current
        : setSuppliedInput(current, itemId, null),
    );
    sheets.open({ kind: "supply" });
  }

  return <Button label={stepKind === "supplied" ? t("supply.edit") : supplyLabel} onPress={openSupply} style={style} />;
}

export const StepActions = memo(function StepActions(props: StepActionsProps) {
  return (
    <View style={styles.actions}>
      <SupplyButton {...props} style={styles.action} />
      <ChangeButton {...props} style={styles.action} />
    </View>
  );
});

const styles = StyleSheet.create({
  actions: { flexDirection: "row", flexWrap: "wrap-reverse", gap: 8 },
  action: { flexGrow: 1, minHeight: 50, paddingHorizontal: 12 },
});
