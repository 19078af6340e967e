import type { ReactElement } from "react";
import { Glyph } from "@/components/game/Glyph";
import { getMapPointGlyph } from "@/components/game/glyphs/glyphLookups";
import type { MapPoint } from "@/domain/game/types";

interface PointGlyphProps {
  point: MapPoint;
  size?: number;
  muted?: boolean;
}

export function PointGlyph({ point, ...appearance }: PointGlyphProps): ReactElement {
  return <Glyph glyph={getMapPointGlyph(point)} {...appearance} />;
}
