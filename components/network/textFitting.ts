// SVG text cannot be measured before it is drawn, so widths come from Jost's advance widths, rounded up by class.
const NARROW_CHARACTERS = new Set(" ijltfrI.,:·/-()'");
const WIDE_CHARACTERS = new Set("mwMW");
const MIN_FONT_SCALE = 0.75;

function getAdvance(character: string): number {
  if (NARROW_CHARACTERS.has(character)) return 0.33;
  if (WIDE_CHARACTERS.has(character)) return 0.86;
  return character >= "a" && character <= "z" ? 0.57 : 0.66;
}

export function estimateTextWidth(text: string, fontSize: number): number {
  let width = 0;
  for (const character of text) width += getAdvance(character);
  return Math.ceil(width * fontSize);
}

/** Shrinks the font by up to a quarter, then shortens the text, until it fits `maxWidth`. */
export function fitText(text: string, fontSize: number, maxWidth: number): { text: string; fontSize: number } {
  const scale = Math.min(1, maxWidth / estimateTextWidth(text, fontSize));
  if (scale >= MIN_FONT_SCALE) return { text, fontSize: fontSize * scale };
  const length = Math.floor((text.length * scale) / MIN_FONT_SCALE) - 1;
  return { text: `${text.slice(0, length).trimEnd()}…`, fontSize: fontSize * MIN_FONT_SCALE };
}
