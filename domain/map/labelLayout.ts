import { containsPoint, doRectanglesIntersect, type Point2D, type Rectangle } from "./mapBounds";
import { BADGE_RADII, toFramePoint, toWorldPoint, type MarkerLayout } from "./markerLayout";
import { getLandmarks, getRegions } from "./terrain";

export interface LabelStyle {
  isRegion: boolean;
  fontSize: number;
  lineHeight: number;
  letterSpacing: number;
}

export interface MapLabel {
  name: string;
  lines: string[];
  style: LabelStyle;
  /** The centre, in metres. */
  position: Point2D;
  /** In dp from the top left corner of the frame. */
  box: Rectangle;
}

const OVERVIEW_REGION_STYLE: LabelStyle = { isRegion: true, fontSize: 9.5, lineHeight: 11, letterSpacing: 0.6 };
const REGION_STYLE: LabelStyle = { isRegion: true, fontSize: 12.5, lineHeight: 15, letterSpacing: 1.6 };
const LANDMARK_STYLE: LabelStyle = { isRegion: false, fontSize: 12, lineHeight: 14, letterSpacing: 0.2 };

const MAX_OVERVIEW_SCALE = 0.09;
const MIN_LANDMARK_SCALE = 0.25;
const MAX_LINE_LENGTH = 10;
/** Upper bounds of the mean character width of the label font, per unit of font size. */
const UPPERCASE_WIDTH = 0.68;
const LOWERCASE_WIDTH = 0.54;
const LABEL_PADDING = 2;
const PLAYER_DIAMETER = 22;

const MAX_OFFSET = 64;
/** Tried in order, in dp. A label must stay on the area that it names, so the overview allows only the first few. */
const OFFSETS = [0, 10, 22, 40, MAX_OFFSET].flatMap((distance) => [
  { x: 0, y: -distance },
  { x: 0, y: distance },
  { x: -distance, y: 0 },
  { x: distance, y: 0 },
]);
const MAX_OFFSET_M = 220;

/** Breaks a long name at the space nearest to its middle. */
function wrapName(name: string): string[] {
  const words = name.split(" ");
  if (name.length <= MAX_LINE_LENGTH || words.length === 1) return [name];
  const splits = words
    .slice(1)
    .map((_, index) => [words.slice(0, index + 1).join(" "), words.slice(index + 1).join(" ")]);
  return splits.reduce((best, split) => (getMaxLength(split) < getMaxLength(best) ? split : best));
}

function getMaxLength(lines: readonly string[]): number {
  return Math.max(...lines.map((line) => line.length));
}

function createBox({ x, y }: Point2D, width: number, height: number): Rectangle {
  return { x: x - width / 2, y: y - height / 2, width, height };
}

/** Positions the names in the frame, the largest region first, and drops those that would touch a label or marker. */
export function layOutLabels({ frame, badges }: MarkerLayout, player: Point2D | null = null): MapLabel[] {
  const regionStyle = frame.scale > MAX_OVERVIEW_SCALE ? REGION_STYLE : OVERVIEW_REGION_STYLE;
  const regions = [...getRegions()].sort((first, second) => second.landAreaKm2 - first.landAreaKm2);
  const places = [
    ...regions.map((place) => ({ place, style: regionStyle })),
    ...(frame.scale >= MIN_LANDMARK_SCALE ? getLandmarks() : []).map((place) => ({ place, style: LANDMARK_STYLE })),
  ].filter(({ place }) => containsPoint(frame.rect, place));
  const offsets = OFFSETS.filter(({ x, y }) => Math.hypot(x, y) <= MAX_OFFSET_M * frame.scale);
  const obstacles = badges.map((badge) => {
    const diameter = 2 * BADGE_RADII[badge.point.type];
    return createBox(badge, diameter, diameter);
  });
  if (player) obstacles.push(createBox(toFramePoint(frame, player), PLAYER_DIAMETER, PLAYER_DIAMETER));

  const labels: MapLabel[] = [];
  for (const { place, style } of places) {
    const lines = wrapName(place.name);
    const characterWidth = style.fontSize * (style.isRegion ? UPPERCASE_WIDTH : LOWERCASE_WIDTH) + style.letterSpacing;
    const width = getMaxLength(lines) * characterWidth + 2 * LABEL_PADDING;
    const height = lines.length * style.lineHeight + 2 * LABEL_PADDING;
    const anchor = toFramePoint(frame, place);
    const searchArea = createBox(anchor, width + 2 * MAX_OFFSET, height + 2 * MAX_OFFSET);
    const nearbyObstacles = obstacles.filter((obstacle) => doRectanglesIntersect(obstacle, searchArea));
    for (const offset of offsets) {
      const centre = { x: anchor.x + offset.x, y: anchor.y + offset.y };
      const box = createBox(centre, width, height);
      if (nearbyObstacles.some((obstacle) => doRectanglesIntersect(obstacle, box))) continue;
      obstacles.push(box);
      labels.push({ name: place.name, lines, style, position: toWorldPoint(frame, centre), box });
      break;
    }
  }
  return labels;
}
