import { MERCER_SPHERE_ID, SOMERSLOOP_ID } from "@/domain/game/constants";
import type { MapPoint, SlugColour } from "@/domain/game/types";
import { drawnPaths } from "./drawnPaths";
import { equipmentGlyphs } from "./equipmentGlyphs";
import type { GlyphDefinition } from "./glyphDefinition";
import { machineGlyphs } from "./machineGlyphs";
import { partGlyphs } from "./partGlyphs";
import { resourceGlyphs } from "./resourceGlyphs";

const SLUG_ITEM_IDS: Record<SlugColour, string> = {
  blue: "Desc_Crystal_C",
  yellow: "Desc_Crystal_mk2_C",
  purple: "Desc_Crystal_mk3_C",
};

const CRASH_SITE_GLYPH: GlyphDefinition = { path: drawnPaths.pod, hue: "teal" };
const GEYSER_GLYPH: GlyphDefinition = { path: drawnPaths.geyser, hue: "tomato" };
const ORE_GLYPH: GlyphDefinition = { path: drawnPaths.chunk, hue: "bronze" };
const WELL_GLYPH: GlyphDefinition = { path: drawnPaths.well, hue: "cyan" };

export function getItemGlyph(itemId: string): GlyphDefinition {
  const glyph = resourceGlyphs[itemId] ?? partGlyphs[itemId] ?? equipmentGlyphs[itemId];
  if (!glyph) throw new Error(`No glyph for itemId "${itemId}"`);
  return glyph;
}

export function getMachineGlyph(machineId: string): GlyphDefinition {
  const glyph = machineGlyphs[machineId];
  if (!glyph) throw new Error(`No glyph for machineId "${machineId}"`);
  return glyph;
}

/** Without `resourceId` or `slugColour`, returns the glyph that stands for the whole type, as in a legend. */
export function getMapPointGlyph(point: Pick<MapPoint, "type" | "resourceId" | "slugColour">): GlyphDefinition {
  const resourceGlyph = point.resourceId ? getItemGlyph(point.resourceId) : undefined;
  switch (point.type) {
    case "node":
      return resourceGlyph ?? ORE_GLYPH;
    case "wellSatellite":
      return resourceGlyph ?? WELL_GLYPH;
    case "wellCore":
      return resourceGlyph ? { path: WELL_GLYPH.path, hue: resourceGlyph.hue } : WELL_GLYPH;
    case "geyser":
      return GEYSER_GLYPH;
    case "slug":
      return getItemGlyph(SLUG_ITEM_IDS[point.slugColour ?? "blue"]);
    case "somersloop":
      return getItemGlyph(SOMERSLOOP_ID);
    case "sphere":
      return getItemGlyph(MERCER_SPHERE_ID);
    case "crashSite":
      return CRASH_SITE_GLYPH;
  }
}
