import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { useTheme } from "@/ui/theme";
import { GLYPH_VIEW_SIZE, type GlyphDefinition } from "./glyphs/glyphDefinition";
import { getItemGlyph, getMachineGlyph } from "./glyphs/glyphLookups";

const DEFAULT_SIZES = { bare: 18, tile: 44 };
const TILE_GLYPH_RATIO = 0.66;
const TILE_RADIUS_RATIO = 0.3;
const VIEW_BOX = `0 0 ${GLYPH_VIEW_SIZE} ${GLYPH_VIEW_SIZE}`;

interface GlyphAppearance {
  /** "tile" draws the glyph on a rounded square of its hue. */
  variant?: "bare" | "tile";
  size?: number;
  /** Draws the glyph without its hue, for locked content. */
  muted?: boolean;
}

export const Glyph = memo(function Glyph({
  glyph,
  variant = "tile",
  size = DEFAULT_SIZES[variant],
  muted = false,
}: GlyphAppearance & { glyph: GlyphDefinition }) {
  const tone = useTheme().getTone(muted ? "neutral" : glyph.hue);
  const pathSize = variant === "tile" ? Math.round(size * TILE_GLYPH_RATIO) : size;
  const svg = (
    <Svg aria-hidden width={pathSize} height={pathSize} viewBox={VIEW_BOX} style={styles.svg}>
      <Path d={glyph.path} fill={tone.text} />
    </Svg>
  );
  if (variant === "bare") return svg;
  const tileStyle = {
    width: size,
    height: size,
    borderRadius: size * TILE_RADIUS_RATIO,
    backgroundColor: tone.surfacePressed,
  };
  return <View style={[styles.tile, tileStyle]}>{svg}</View>;
});

export function ItemGlyph({ itemId, ...appearance }: GlyphAppearance & { itemId: string }): ReactElement {
  return <Glyph glyph={getItemGlyph(itemId)} {...appearance} />;
}

export function MachineGlyph({ machineId, ...appearance }: GlyphAppearance & { machineId: string }): ReactElement {
  return <Glyph glyph={getMachineGlyph(machineId)} {...appearance} />;
}

const styles = StyleSheet.create({
  svg: { flexShrink: 0, pointerEvents: "none" },
  tile: { alignItems: "center", justifyContent: "center" },
});
