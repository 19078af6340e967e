import { getMapPointGlyph } from "@/components/game/glyphs/glyphLookups";
import type { MapPoint } from "@/domain/game/types";
import { getColorScale, useTheme, type ColorScheme } from "@/ui/theme";

/** Colours that lie on the cartography, and so follow the colour scheme but not the hue of the theme. */
export interface MapPalette {
  ink: string;
  softInk: string;
  halo: string;
  shadow: string;
}

const MAP_PALETTES: Readonly<Record<ColorScheme, MapPalette>> = {
  dark: { ink: "#fbf6ea", softInk: "#e6dfcd", halo: "#0b1017", shadow: "rgba(4, 7, 12, 0.5)" },
  light: { ink: "#211d1c", softInk: "#38322f", halo: "#fffdf7", shadow: "rgba(40, 34, 48, 0.26)" },
};

export function useMapPalette(): MapPalette {
  return MAP_PALETTES[useTheme().colorScheme];
}

export interface MarkerColors {
  dot: string;
  dotOutline: string;
  fill: string;
  ring: string;
  glyph: string;
}

export function getMarkerColors(point: MapPoint, colorScheme: ColorScheme): MarkerColors {
  const scale = getColorScale(getMapPointGlyph(point).hue, colorScheme);
  return colorScheme === "dark"
    ? { dot: scale[11], dotOutline: MAP_PALETTES.dark.halo, fill: scale[3], ring: scale[10], glyph: scale[11] }
    : { dot: scale[9], dotOutline: scale[12], fill: scale[1], ring: scale[10], glyph: scale[11] };
}
