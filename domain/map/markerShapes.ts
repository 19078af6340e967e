import svgpath from "svgpath";
import type { MapPoint, MapPointType, Purity } from "@/domain/game/types";
import { BADGE_RADII } from "./markerLayout";

// A shape is SVG path data relative to the centre of a marker, so "M x y" followed by it draws it anywhere.

/** Paths use tenths of a dp, as integers convert to text much faster than fractions do. */
export const PATH_UNITS_PER_DP = 10;

/** Game Icons glyphs fill a square of this size. */
const GLYPH_SOURCE_SIZE = 512;
const GLYPH_SIZE_PER_RADIUS = 1.36;
const PIP_COUNTS: Readonly<Record<Purity, number>> = { impure: 1, normal: 2, pure: 3 };
const PIP_PITCH = 48;

/** A stroke draws these as a round dot with round caps, and as a diamond with square caps. */
export const DOT_SHAPE = "l1 1";

export interface BadgeShapes {
  outline: string;
  glyph: string;
  /** Dots, one per purity step; empty without a purity. */
  pips: string;
  /** A line, to be stroked as the pill behind the pips. */
  pipTrack: string;
  flagDisc: string;
  flag: string;
}

function createCircle(radius: number): string {
  return `m${-radius} 0a${radius} ${radius} 0 1 0 ${2 * radius} 0a${radius} ${radius} 0 1 0 ${-2 * radius} 0z`;
}

function createRoundedSquare(radius: number): string {
  const corner = 0.6 * radius;
  const side = 2 * (radius - corner);
  const createArc = (x: number, y: number): string => `a${corner} ${corner} 0 0 1 ${x * corner} ${y * corner}`;
  return (
    `m${corner - radius} ${-radius}h${side}${createArc(1, 1)}v${side}${createArc(-1, 1)}` +
    `h${-side}${createArc(-1, -1)}v${-side}${createArc(1, -1)}z`
  );
}

function createHexagon(radius: number): string {
  const halfSide = Math.round(0.55 * radius);
  const halfWidth = Math.round(0.96 * radius);
  return (
    `m0 ${-2 * halfSide}l${halfWidth} ${halfSide}v${2 * halfSide}l${-halfWidth} ${halfSide}` +
    `l${-halfWidth} ${-halfSide}v${-2 * halfSide}z`
  );
}

const OUTLINE_FACTORIES: Readonly<Record<MapPointType, (radius: number) => string>> = {
  node: createCircle,
  geyser: createCircle,
  wellCore: createHexagon,
  wellSatellite: createHexagon,
  slug: createRoundedSquare,
  somersloop: createRoundedSquare,
  sphere: createRoundedSquare,
  crashSite: createRoundedSquare,
};

function createGlyph(glyphPath: string, size: number): string {
  const centred = svgpath(glyphPath)
    .translate(-GLYPH_SOURCE_SIZE / 2, -GLYPH_SOURCE_SIZE / 2)
    .scale(size / GLYPH_SOURCE_SIZE);
  // rel() leaves the first move absolute; from the marker's centre, its coordinates are the relative offset.
  return `m${centred.rel().round(1).toString().slice(1)}`;
}

export function createBadgeShapes({ type, purity }: MapPoint, glyphPath: string): BadgeShapes {
  // The outline's stroke extends 1 dp outwards.
  const radius = (BADGE_RADII[type] - 1) * PATH_UNITS_PER_DP;
  const pipCount = purity ? PIP_COUNTS[purity] : 0;
  const trackLength = (pipCount - 1) * PIP_PITCH;
  const moveToFirstPip = `m${-trackLength / 2} ${radius + 5}`;
  const moveToFlag = `m${radius - 25} ${25 - radius}`;
  return {
    outline: OUTLINE_FACTORIES[type](radius),
    glyph: createGlyph(glyphPath, radius * GLYPH_SIZE_PER_RADIUS),
    pips: purity ? moveToFirstPip + `h1m${PIP_PITCH - 1} 0`.repeat(pipCount) : "",
    pipTrack: purity ? `${moveToFirstPip}h${trackLength + 1}` : "",
    flagDisc: moveToFlag + createCircle(68),
    flag: `${moveToFlag}m-28-36h66l-16 23 16 23h-52v30h-14z`,
  };
}
