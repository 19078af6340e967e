import { getItem, getMachine, getRecipe } from "@/domain/game/lookups";
import type { GameData } from "@/domain/game/types";
import { formatNumber } from "@/domain/numbers/formatNumber";
import { isMachineStep, type MachineTotal, type PlanStep } from "@/domain/planner/planResult";
import { i18n } from "@/locales/i18n";

export function getStepTitle(game: GameData, step: PlanStep): string {
  const itemName = getItem(game, step.itemId).name;
  switch (step.kind) {
    case "recipe":
      return getRecipe(game, step.recipeId).name;
    case "generator":
    case "fuelBurning":
      return i18n.t("editor:step.burnTitle", { fuel: getItem(game, step.fuelItemId).name });
    default:
      return itemName;
  }
}

/** For a step without a machine, says where its item comes from. */
export function getStepMachineName(game: GameData, step: PlanStep): string {
  return isMachineStep(step) ? getMachine(game, step.machineId).name : i18n.t(`editor:step.source.${step.kind}`);
}

/** "3× Constructor". */
export function formatMachineTotal(game: GameData, { machineId, wholeMachineCount }: MachineTotal): string {
  return i18n.t("editor:step.machines", {
    amount: formatNumber(wholeMachineCount),
    machine: getMachine(game, machineId).name,
  });
}

/** "3× Constructor", or where the item of a step without a machine comes from. */
export function getMachineLine(game: GameData, step: PlanStep): string {
  return isMachineStep(step) ? formatMachineTotal(game, step) : getStepMachineName(game, step);
}

export function getStepGlyphItemId(step: PlanStep): string {
  return "fuelItemId" in step ? step.fuelItemId : step.itemId;
}
