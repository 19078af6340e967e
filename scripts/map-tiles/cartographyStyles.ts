export type Rgb = readonly [red: number, green: number, blue: number];

export interface CartographyStyle {
  /** The void, and the colour that the open sea and the edge of the map fade to. */
  background: Rgb;
  voidGlow: Rgb;
  shallowWater: Rgb;
  deepWater: Rgb;
  shoreline: Rgb;
  beach: Rgb;
  rock: Rgb;
  summit: Rgb;
  highlight: Rgb;
  highlightOpacity: number;
  /** Multiplied with the ground colour. */
  shadow: Rgb;
  cliff: Rgb;
  cliffOpacity: number;
  contour: Rgb;
  contourOpacity: number;
  tintsByRegionId: Readonly<Record<string, Rgb>>;
}

function parseHex(hex: string): Rgb {
  const value = parseInt(hex.slice(1), 16);
  return [value >> 16, (value >> 8) & 255, value & 255];
}

const REGION_TINTS: Record<string, readonly [dark: string, light: string]> = {
  "grass-fields": ["#475f3b", "#bcd29a"],
  "rocky-desert": ["#655a44", "#e2d2ac"],
  "spire-coast": ["#5c6253", "#d0d3b4"],
  "dune-desert": ["#80643f", "#f2d9a6"],
  "northern-forest": ["#2f5140", "#9cc29f"],
  "desert-canyons": ["#704f39", "#e8c09a"],
  "crater-lakes": ["#3e5954", "#b0cec0"],
  "maze-canyons": ["#5f523d", "#d8c6a0"],
  "lake-forest": ["#385843", "#a9cba5"],
  "titan-forest": ["#294a3d", "#92b9a0"],
  "red-jungle": ["#5c3838", "#d5a59b"],
  "red-bamboo-fields": ["#684741", "#e4bbab"],
  swamp: ["#394633", "#aab692"],
  "eastern-dune-forest": ["#555a3b", "#cbcd9e"],
  "western-dune-forest": ["#5b5a3d", "#d3cea0"],
  "jungle-spires": ["#35523c", "#a1c299"],
  "snaketree-forest": ["#495938", "#bac995"],
  "southern-forest": ["#36553f", "#a3c79f"],
  "blue-crater": ["#3f5163", "#b3c3d6"],
  "abyss-cliffs": ["#4b4859", "#c1bcca"],
  "western-beaches": ["#766a4f", "#efe1b8"],
};

function getTints(schemeIndex: 0 | 1): Record<string, Rgb> {
  return Object.fromEntries(Object.entries(REGION_TINTS).map(([id, tints]) => [id, parseHex(tints[schemeIndex])]));
}

export const CARTOGRAPHY_STYLES: Record<"dark" | "light", CartographyStyle> = {
  dark: {
    background: parseHex("#0b1219"),
    voidGlow: parseHex("#1b2330"),
    shallowWater: parseHex("#1f5a69"),
    deepWater: parseHex("#112e42"),
    shoreline: parseHex("#6fb5bd"),
    beach: parseHex("#857858"),
    rock: parseHex("#5f5c5b"),
    summit: parseHex("#928b80"),
    highlight: parseHex("#f0d9b0"),
    highlightOpacity: 0.27,
    shadow: parseHex("#232c4c"),
    cliff: parseHex("#0c0f17"),
    cliffOpacity: 0.7,
    contour: parseHex("#ecdfc4"),
    contourOpacity: 0.26,
    tintsByRegionId: getTints(0),
  },
  light: {
    background: parseHex("#e4ecee"),
    voidGlow: parseHex("#c3c9d2"),
    shallowWater: parseHex("#b2e0e0"),
    deepWater: parseHex("#8dbfd6"),
    shoreline: parseHex("#3f87a3"),
    beach: parseHex("#f7edcc"),
    rock: parseHex("#d9d1c6"),
    summit: parseHex("#fbf6ec"),
    highlight: parseHex("#fffbec"),
    highlightOpacity: 0.55,
    shadow: parseHex("#717699"),
    cliff: parseHex("#4a4149"),
    cliffOpacity: 0.62,
    contour: parseHex("#77583a"),
    contourOpacity: 0.42,
    tintsByRegionId: getTints(1),
  },
};
