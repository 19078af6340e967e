import type { NumberRules } from "@/domain/numbers/parseNumberInput";

export const RATE_RULES: NumberRules = { min: 0.001, max: 1_000_000 };
export const QUANTITY_RULES: NumberRules = { min: 1, max: 10_000_000, isInteger: true };
export const GENERATOR_COUNT_RULES: NumberRules = { min: 0.01, max: 100_000 };
export const TARGET_MW_RULES: NumberRules = { min: 1, max: 10_000_000 };
export const BATCH_MACHINE_COUNT_RULES: NumberRules = { min: 1, max: 1_000_000, isInteger: true };
export const BATCH_HOURS_RULES: NumberRules = { min: 0.01, max: 10_000 };

const SIGNIFICANT_DIGIT_COUNT = 6;

export function clampToRules(value: number, { min, max }: NumberRules): number {
  return Math.min(max, Math.max(min, value));
}

/** A computed rate in the form that a player could have typed. */
export function toEditableRate(ratePerMin: number): number {
  return clampToRules(Number(ratePerMin.toPrecision(SIGNIFICANT_DIGIT_COUNT)), RATE_RULES);
}
