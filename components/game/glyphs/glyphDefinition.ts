import type { IconSource } from "@/ui/Icon";
import type { Hue } from "@/ui/theme";

/** The width and height of the square that every glyph path is drawn in. */
export const GLYPH_VIEW_SIZE = 512;

export interface GlyphDefinition {
  /** SVG path data for a nonzero fill. */
  path: string;
  hue: Hue;
}

export type GlyphTable = Readonly<Partial<Record<string, GlyphDefinition>>>;

/** The body of a Game Icons module is one element: `<path fill="currentColor" d="…"/>`. */
export function getIconPath({ body }: IconSource): string {
  const startIndex = body.indexOf(' d="') + ' d="'.length;
  return body.slice(startIndex, body.indexOf('"', startIndex));
}
