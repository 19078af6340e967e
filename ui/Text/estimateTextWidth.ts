// Text cannot be measured before it is drawn, so widths come from Jost's advance widths, rounded up by class.
const NARROW_CHARACTERS = new Set(" ijltfrI.,:·/-()'");
const WIDE_CHARACTERS = new Set("mwMW");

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
