import { getItem } from "@/domain/game/lookups";
import type { GameData } from "@/domain/game/types";
import { formatNumber } from "@/domain/numbers/formatNumber";
import { RELATIVE_TOLERANCE } from "@/domain/planner/amounts";
import { isMachineStep, type MachineStep, type PlanStep } from "@/domain/planner/planResult";
import { joinItemNames } from "@/components/editor/joinNames";
import { formatPower } from "@/components/editor/formatFigures";
import { formatMachineTotal, getStepMachineName } from "@/components/editor/stepWording";
import { formatItemAmount, formatQuantity } from "@/components/game/gameWording";
import { i18n } from "@/locales/i18n";

export interface StepNote {
  kind: "stall" | "surplus" | "recycled" | "priming";
  text: string;
}

export function getCraftCountText(step: MachineStep, count: number): string {
  const unit = step.kind === "recipe" ? "crafts" : step.kind === "extraction" ? "extracted" : "burned";
  return i18n.t(`editor:step.${unit}`, { count, amount: formatNumber(count) });
}

/** "Constructor · 250% · 16.12 MW". */
export function getStepDetail(game: GameData, step: PlanStep): string {
  const machine = getStepMachineName(game, step);
  if (!isMachineStep(step)) return machine;
  const parts = [
    step.batch ? formatMachineTotal(game, step) : machine,
    step.kind === "extraction" && step.purity && step.purity !== "normal" && i18n.t(`editor:purity.${step.purity}`),
    i18n.t("editor:unit.percentValue", { amount: formatNumber(step.clockPct) }),
    step.generatedMW > 0
      ? i18n.t("editor:unit.generatedValue", { amount: formatPower(step.generatedMW) })
      : i18n.t("editor:unit.megawattValue", { amount: formatPower(step.powerMW) }),
    step.kind === "extraction" && step.pressurizer && formatMachineTotal(game, step.pressurizer),
  ];
  return parts.filter(Boolean).join(" · ");
}

export function listStepNotes(game: GameData, step: PlanStep): StepNote[] {
  if (!isMachineStep(step)) return [];
  const isRate = step.batch === null;
  const notes: StepNote[] = [];
  for (const { itemId, surplusAmount } of step.outputs) {
    if (surplusAmount === 0) continue;
    const amount = formatItemAmount(game, { itemId, amount: surplusAmount }, isRate);
    const isStall = step.isStalledBySurplus && getItem(game, itemId).form !== "solid";
    const text = i18n.t(`editor:note.${isStall ? "stall" : isRate ? "surplus" : "leftover"}`, { amount });
    notes.push({ kind: isStall ? "stall" : "surplus", text });
  }
  for (const { itemId, amount, recycledAmount } of step.inputs) {
    if (recycledAmount === 0 || amount - recycledAmount <= amount * RELATIVE_TOLERANCE) continue;
    const text = i18n.t("editor:note.recycled", {
      item: getItem(game, itemId).name,
      fresh: formatQuantity(game, { itemId, amount: amount - recycledAmount }, isRate),
      recycled: formatQuantity(game, { itemId, amount: recycledAmount }, isRate),
    });
    notes.push({ kind: "recycled", text });
  }
  if (step.primingItemIds.length > 0) {
    const text = i18n.t("editor:note.priming", { items: joinItemNames(game, step.primingItemIds) });
    notes.push({ kind: "priming", text });
  }
  return notes;
}
