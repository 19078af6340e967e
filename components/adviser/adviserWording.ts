import { getUnlockableSource } from "@/components/game/gameWording";
import type { Alternate } from "@/domain/adviser/alternates";
import { MEASURES, type PlanEffect } from "@/domain/adviser/planEffect";
import type { Subject } from "@/domain/adviser/subjects";
import { formatNumber, formatSignedNumber } from "@/domain/numbers/formatNumber";
import { i18n } from "@/locales/i18n";

const NO_BREAK_SPACE = "\u00a0";

export function formatPercentChange(fraction: number): string {
  return i18n.t("adviser:percent", { value: formatSignedNumber(100 * fraction, Math.abs(fraction) < 0.1 ? 1 : 0) });
}

export function getAlternateDetail({ unlockable, productName }: Alternate): string {
  return unlockable.inventorySlots
    ? i18n.t("adviser:inventorySlots", { count: unlockable.inventorySlots })
    : i18n.t("adviser:makes", { product: productName });
}

export function getSubjectName(subject: Subject): string {
  return subject.kind === "plan" ? subject.name : `${getUnlockableSource(subject.phase)} · ${subject.phase.name}`;
}

/** "your 4 plans and Phase 3". `subjects` must not be empty. */
export function getScopeLabel(subjects: readonly Subject[]): string {
  const phaseSubject = subjects.find((subject) => subject.kind === "phase");
  const count = subjects.length - (phaseSubject ? 1 : 0);
  const plans = i18n.t("adviser:scope.plans", { count, formattedCount: formatNumber(count) });
  if (!phaseSubject) return plans;
  const phase = getUnlockableSource(phaseSubject.phase);
  return count === 0 ? i18n.t("adviser:scope.phase", { phase }) : i18n.t("adviser:scope.both", { plans, phase });
}

/** "−20 raw/min · −8.5 MW · −2 machines". */
export function getEffectDetail(effect: PlanEffect): string {
  if (effect.kind === "enabled") return i18n.t("adviser:effect.enabled");
  if (effect.kind === "moreOutput")
    return i18n.t("adviser:effect.moreOutput", { change: formatPercentChange(effect.gain) });
  const mode = effect.subject.definition.mode === "batch" ? "batch" : "rate";
  return MEASURES.filter((measure) => effect.relativeChanges[measure] !== 0)
    .map((measure) => {
      const change = effect.changes[measure];
      const count = Math.abs(change);
      return i18n.t(`adviser:effect.${mode}.${measure}`, {
        count,
        change: formatSignedNumber(change, count < 100 ? 1 : 0),
      });
    })
    .map((text) => text.replaceAll(" ", NO_BREAK_SPACE))
    .join(" · ");
}
