// Intl.NumberFormat crosses into native code on each call in Hermes, and iOS lacks its compact notation.

const MAX_FRACTION_DIGITS = 6;
const COMPACT_UNITS = [
  { divisor: 1e12, suffix: "T" },
  { divisor: 1e9, suffix: "B" },
  { divisor: 1e6, suffix: "M" },
  { divisor: 1e3, suffix: "k" },
] as const;

function getFractionDigits(magnitude: number, preferredDigits: number): number {
  if (magnitude === 0 || preferredDigits === 0 || magnitude >= 1) return preferredDigits;
  const twoSignificantDigits = 1 - Math.floor(Math.log10(magnitude));
  return Math.min(MAX_FRACTION_DIGITS, Math.max(preferredDigits, twoSignificantDigits));
}

/**
 * Groups thousands and drops trailing zeros. A value below 1 keeps two significant digits, so it never reads as 0,
 * and a value of five or more digits has no fraction by default.
 */
export function formatNumber(value: number, maxFractionDigits = Math.abs(value) < 10_000 ? 2 : 0): string {
  const magnitude = Math.abs(value);
  const [whole = "", fraction = ""] = magnitude.toFixed(getFractionDigits(magnitude, maxFractionDigits)).split(".");
  const groupedWhole = whole.length > 3 ? whole.replace(/\B(?=(\d{3})+$)/g, ",") : whole;
  const trimmedFraction = fraction.replace(/0+$/, "");
  const text = trimmedFraction ? `${groupedWhole}.${trimmedFraction}` : groupedWhole;
  return value < 0 && text !== "0" ? `−${text}` : text;
}

export function formatSignedNumber(value: number, maxFractionDigits = 2): string {
  const text = formatNumber(value, maxFractionDigits);
  return value > 0 && text !== "0" ? `+${text}` : text;
}

/** Uses at most six characters before the suffix, for chips and bars: 31.5, 2,250, 18.8k, 1.25M. */
export function formatCompactNumber(value: number): string {
  const magnitude = Math.abs(value);
  if (magnitude < 10_000) return formatNumber(value, magnitude < 1000 ? 1 : 0);
  const rounded = Number(value.toPrecision(3));
  const unit = COMPACT_UNITS.find(({ divisor }) => Math.abs(rounded) >= divisor) ?? COMPACT_UNITS[3];
  return `${formatNumber(rounded / unit.divisor)}${unit.suffix}`;
}

/** Formats without grouping, so that the text parses back to the same value. */
export function formatNumberInput(value: number): string {
  return formatNumber(value, MAX_FRACTION_DIGITS).replaceAll(",", "").replace("−", "-");
}
