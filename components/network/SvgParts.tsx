import { memo } from "react";
import { Path, Text } from "react-native-svg";
import { GLYPH_VIEW_SIZE } from "@/components/game/glyphs/glyphDefinition";
import { getItemGlyph } from "@/components/game/glyphs/glyphLookups";
import type { Point2D } from "@/domain/map/mapBounds";
import { textRoles, useTheme, type TextVariant } from "@/ui/theme";
import { fitText } from "./textFitting";

interface FittedTextProps extends Point2D {
  text: string;
  variant: TextVariant;
  color: string;
  maxWidth: number;
  isCentred?: boolean;
}

/** One line of text whose baseline starts at, or is centred on, (x, y). */
export const FittedText = memo(function FittedText({
  text,
  variant,
  color,
  maxWidth,
  isCentred,
  x,
  y,
}: FittedTextProps) {
  const { fontFamily, fontSize } = textRoles[variant];
  const fitted = fitText(text, fontSize, maxWidth);
  return (
    <Text
      transform={[1, 0, 0, 1, x, y]}
      fill={color}
      fontFamily={fontFamily}
      fontSize={fitted.fontSize}
      textAnchor={isCentred ? "middle" : "start"}
    >
      {fitted.text}
    </Text>
  );
});

/** An item's glyph, centred on (x, y). */
export const GlyphShape = memo(function GlyphShape({ itemId, size, x, y }: Point2D & { itemId: string; size: number }) {
  const { path, hue } = getItemGlyph(itemId);
  const scale = size / GLYPH_VIEW_SIZE;
  return (
    <Path d={path} fill={useTheme().getTone(hue).text} transform={[scale, 0, 0, scale, x - size / 2, y - size / 2]} />
  );
});
