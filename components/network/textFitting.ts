import { estimateTextWidth } from "@/ui/Text/estimateTextWidth";

const MIN_FONT_SCALE = 0.75;

/** Shrinks the font by up to a quarter, then shortens the text, until it fits `maxWidth`. */
export function fitText(text: string, fontSize: number, maxWidth: number): { text: string; fontSize: number } {
  const scale = Math.min(1, maxWidth / estimateTextWidth(text, fontSize));
  if (scale >= MIN_FONT_SCALE) return { text, fontSize: fontSize * scale };
  const length = Math.floor((text.length * scale) / MIN_FONT_SCALE) - 1;
  return { text: `${text.slice(0, length).trimEnd()}…`, fontSize: fontSize * MIN_FONT_SCALE };
}

/** Breaks `text` at the space nearest to its middle. A single word stays one line. */
export function splitIntoTwoLines(text: string): string[] {
  const middleIndex = text.length / 2;
  const [breakIndex] = [text.lastIndexOf(" ", middleIndex), text.indexOf(" ", middleIndex)]
    .filter((index) => index !== -1)
    .sort((left, right) => Math.abs(left - middleIndex) - Math.abs(right - middleIndex));
  return breakIndex === undefined ? [text] : [text.slice(0, breakIndex), text.slice(breakIndex + 1)];
}
