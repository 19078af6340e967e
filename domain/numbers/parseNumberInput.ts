export interface NumberRules {
  min: number;
  max: number;
  isInteger?: boolean;
}

export type NumberInputResult =
  | { status: "valid"; value: number }
  | { status: "ambiguous"; wholeValue: number; decimalValue: number }
  | { status: "empty" | "notANumber" | "notWhole" | "belowMinimum" | "aboveMaximum" };

const THOUSANDS_OR_DECIMAL = /^[1-9]\d{0,2}[.,]\d{3}$/;
const UNGROUPED = /^(\d*)(?:[.,](\d*))?$/;
const GROUPED = /^([1-9]\d{0,2}([., '’])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/;

function parseDigits(text: string): number | null {
  const grouped = THOUSANDS_OR_DECIMAL.test(text) ? null : GROUPED.exec(text);
  if (grouped) return Number(`${grouped[1]?.replace(/\D/g, "") ?? ""}.${grouped[3] ?? ""}`);
  return UNGROUPED.test(text) && /\d/.test(text) ? Number(text.replace(",", ".")) : null;
}

function checkRules(value: number, { min, max, isInteger }: NumberRules): NumberInputResult {
  if (value < min) return { status: "belowMinimum" };
  if (value > max) return { status: "aboveMaximum" };
  if (isInteger && !Number.isInteger(value)) return { status: "notWhole" };
  return { status: "valid", value };
}

/**
 * Accepts a point or a comma as the decimal separator, and commas, points, spaces or apostrophes between thousands.
 * `usesDecimalComma` describes the device locale, in which a point usually separates thousands.
 */
export function parseNumberInput(input: string, rules: NumberRules, usesDecimalComma = false): NumberInputResult {
  const normalized = input
    .normalize("NFKC")
    .replace(/\s+/g, " ")
    .replace(/ ?([.,]) ?/g, "$1")
    .trim();
  if (normalized === "") return { status: "empty" };
  const sign = /^[-−]/.test(normalized) ? -1 : 1;
  const text = normalized.replace(/^[-−+] ?| ?%$/g, "");
  const value = parseDigits(text);
  if (value === null) return { status: "notANumber" };

  if (sign > 0 && THOUSANDS_OR_DECIMAL.test(text)) {
    const wholeValue = Number(text.replace(/\D/, ""));
    if (rules.isInteger) return checkRules(wholeValue, rules);
    // Rates such as 5.625 are common in the game, but nobody writes 1.2 as "1.200".
    const isPlainDecimal = text.includes(".") && !text.endsWith("0") && !usesDecimalComma;
    if (!isPlainDecimal && wholeValue <= rules.max) return { status: "ambiguous", wholeValue, decimalValue: value };
  }
  return checkRules(sign * value, rules);
}
