import type { MapPoint } from "@/domain/game/types";
import type { Point2D } from "./mapBounds";
import type { MarkerLayout } from "./markerLayout";
import { createBadgeShapes, DOT_SHAPE, PATH_UNITS_PER_DP, type BadgeShapes } from "./markerShapes";
import type { PointMarks } from "./nearestSearch";

/** The merged path data of all markers with one appearance, in `PATH_UNITS_PER_DP`. */
export interface MarkerGroup {
  key: string;
  /** Supplies the colours of the group. */
  samplePoint: MapPoint;
  isCollected: boolean;
  dots: string;
  outlines: string;
  glyphs: string;
}

export interface MarkerPaths {
  /** Collected groups come first, so that they lie underneath. */
  groups: MarkerGroup[];
  claimedDots: string;
  highlightedOutlines: string;
  pips: string;
  pipTracks: string;
  flagDiscs: string;
  flags: string;
}

export type MarkerPathBuilder = (
  layout: Pick<MarkerLayout, "badges" | "dots">,
  marks: PointMarks,
  highlightedPoints?: readonly MapPoint[],
) => MarkerPaths;

function formatMove({ x, y }: Point2D): string {
  return `M${Math.round(x * PATH_UNITS_PER_DP)} ${Math.round(y * PATH_UNITS_PER_DP)}`;
}

export function formatPolyline(vertices: readonly Point2D[]): string {
  return vertices
    .map((vertex, index) => (index === 0 ? formatMove(vertex) : `L${formatMove(vertex).slice(1)}`))
    .join("");
}

function getAppearanceKey({ type, resourceId, slugColour }: MapPoint): string {
  return type + (resourceId ?? slugColour ?? "");
}

/** The builder merges thousands of markers into a few dozen paths, and scales each glyph only once. */
export function createMarkerPathBuilder(getGlyphPath: (point: MapPoint) => string): MarkerPathBuilder {
  const shapesByKey = new Map<string, BadgeShapes>();

  function getBadgeShapes(point: MapPoint): BadgeShapes {
    const key = getAppearanceKey(point) + (point.purity ?? "");
    const shapes = shapesByKey.get(key) ?? createBadgeShapes(point, getGlyphPath(point));
    shapesByKey.set(key, shapes);
    return shapes;
  }

  return ({ badges, dots }, { collected, claims }, highlightedPoints = []) => {
    const collectedGroups = new Map<string, MarkerGroup>();
    const otherGroups = new Map<string, MarkerGroup>();
    const paths = { claimedDots: "", highlightedOutlines: "", pips: "", pipTracks: "", flagDiscs: "", flags: "" };

    function getGroup(point: MapPoint): MarkerGroup {
      const isCollected = collected.has(point.id);
      const groupsByKey = isCollected ? collectedGroups : otherGroups;
      const key = getAppearanceKey(point);
      let group = groupsByKey.get(key);
      if (!group) {
        group = { key: `${key}-${isCollected}`, samplePoint: point, isCollected, dots: "", outlines: "", glyphs: "" };
        groupsByKey.set(key, group);
      }
      return group;
    }

    for (const dot of dots) {
      const path = formatMove(dot) + DOT_SHAPE;
      getGroup(dot.point).dots += path;
      if (claims.has(dot.point.id)) paths.claimedDots += path;
    }

    for (const badge of badges) {
      const { point } = badge;
      const move = formatMove(badge);
      const shapes = getBadgeShapes(point);
      const group = getGroup(point);
      group.outlines += move + shapes.outline;
      group.glyphs += move + shapes.glyph;
      if (highlightedPoints.includes(point)) paths.highlightedOutlines += move + shapes.outline;
      if (point.purity) {
        paths.pips += move + shapes.pips;
        paths.pipTracks += move + shapes.pipTrack;
      }
      if (claims.has(point.id)) {
        paths.flagDiscs += move + shapes.flagDisc;
        paths.flags += move + shapes.flag;
      }
    }

    return { ...paths, groups: [...collectedGroups.values(), ...otherGroups.values()] };
  };
}
