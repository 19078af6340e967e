import type { ReactElement, ReactNode } from "react";
import { Path, type PathProps } from "react-native-svg";
import { getMapPointGlyph } from "@/components/game/glyphs/glyphLookups";
import { isCollectible } from "@/domain/map/collected";
import { createMarkerPathBuilder, type MarkerGroup, type MarkerPaths } from "@/domain/map/markerPaths";
import { PATH_UNITS_PER_DP } from "@/domain/map/markerShapes";
import { useTheme } from "@/ui/theme";
import { getMarkerColors, useMapPalette } from "./mapPalette";

export const buildMarkerPaths = createMarkerPathBuilder((point) => getMapPointGlyph(point).path);

const COLLECTED_OPACITY = 0.38;
/** A diamond with this side has about the area of a disc of diameter 1. */
const DIAMOND_SIDE = 0.86;
/** Slugs and satellites are over half of all points, and at full size would hide the nodes. */
const MINOR_DOT_SIZE = 0.74;
/** Below this radius collectibles are translucent and have no outline, so that the nodes and the terrain stand out. */
const MAX_OVERVIEW_DOT_RADIUS = 2.2;
const OVERVIEW_OPACITY = 0.62;
const DOT_OUTLINE_PER_RADIUS = 0.28;

/** `width` is the stroke width in dp. An empty path costs no native view. */
export function MergedPath({ d, width = 0, ...pathProps }: PathProps & { width?: number }): ReactNode {
  if (!d) return null;
  return (
    <Path
      d={d}
      fill="none"
      strokeWidth={width * PATH_UNITS_PER_DP}
      strokeLinecap="round"
      strokeLinejoin="round"
      {...pathProps}
    />
  );
}

/** Collectibles are diamonds and resources are discs, because some of them share a colour. */
function getDotProps({ samplePoint, isCollected, dots }: MarkerGroup, radius: number): PathProps & { width: number } {
  const isDiamond = isCollectible(samplePoint);
  const isMinor = samplePoint.type === "slug" || samplePoint.type === "wellSatellite";
  return {
    d: dots,
    width: 2 * radius * (isDiamond ? DIAMOND_SIDE : 1) * (isMinor ? MINOR_DOT_SIZE : 1),
    strokeLinecap: isDiamond ? "square" : "round",
    strokeOpacity:
      (isCollected ? COLLECTED_OPACITY : 1) * (isDiamond && radius < MAX_OVERVIEW_DOT_RADIUS ? OVERVIEW_OPACITY : 1),
  };
}

export function DotShapes({ paths, radius }: { paths: MarkerPaths; radius: number }): ReactElement {
  const { colorScheme, colors } = useTheme();
  const isOverview = radius < MAX_OVERVIEW_DOT_RADIUS;
  const outlineRadius = radius * (1 + DOT_OUTLINE_PER_RADIUS);
  return (
    <>
      <MergedPath d={paths.claimedDots} stroke={colors.accent} width={2 * outlineRadius + 3.5} />
      {paths.groups.map(
        (group) =>
          !group.isCollected &&
          !(isOverview && isCollectible(group.samplePoint)) && (
            <MergedPath
              key={group.key}
              {...getDotProps(group, outlineRadius)}
              stroke={getMarkerColors(group.samplePoint, colorScheme).dotOutline}
            />
          ),
      )}
      {paths.groups.map((group) => (
        <MergedPath
          key={group.key}
          {...getDotProps(group, radius)}
          stroke={getMarkerColors(group.samplePoint, colorScheme).dot}
        />
      ))}
    </>
  );
}

function BadgeGroup({ group }: { group: MarkerGroup }): ReactElement {
  const { fill, ring, glyph } = getMarkerColors(group.samplePoint, useTheme().colorScheme);
  // Group opacity would need an off-screen bitmap on Android; fill and stroke opacity do not.
  const opacity = group.isCollected ? COLLECTED_OPACITY : 1;
  return (
    <>
      <MergedPath
        d={group.outlines}
        fill={fill}
        fillOpacity={opacity}
        stroke={ring}
        strokeOpacity={opacity}
        width={1.6}
      />
      <MergedPath d={group.glyphs} fill={glyph} fillOpacity={opacity} />
    </>
  );
}

export function BadgeShapes({ paths }: { paths: MarkerPaths }): ReactElement {
  const { colors } = useTheme();
  const { ink, halo, shadow } = useMapPalette();
  const groups = paths.groups.filter(({ outlines }) => outlines);
  const shadows = groups.map(({ isCollected, outlines }) => (isCollected ? "" : outlines)).join("");
  return (
    <>
      <MergedPath d={shadows} stroke={shadow} width={3.4} transform={`translate(0 ${PATH_UNITS_PER_DP})`} />
      <MergedPath d={paths.highlightedOutlines} stroke={colors.accent} width={8} />
      <MergedPath d={paths.highlightedOutlines} stroke={halo} width={4} />
      {groups.map((group) => (
        <BadgeGroup key={group.key} group={group} />
      ))}
      <MergedPath d={paths.pipTracks} stroke={halo} width={7.4} />
      <MergedPath d={paths.pips} stroke={ink} width={3.3} />
      <MergedPath d={paths.flagDiscs} fill={colors.accent} stroke={halo} width={1.2} />
      <MergedPath d={paths.flags} fill={colors.onAccent} />
    </>
  );
}
