import { bronzeDark, orange, orangeDark } from "@radix-ui/colors";
import { mkdir } from "node:fs/promises";
import path from "node:path";
import sharp from "sharp";

const OUTPUT_DIRECTORY = path.join(__dirname, "..", "assets", "app");
const CANVAS_SIZE = 1024;
const FACET_GAP = 13;

interface MarkPalette {
  highlight: string;
  light: string;
  base: string;
  shadow: string;
  belt: string;
}

const COLOUR_PALETTE: MarkPalette = {
  highlight: orange.orange6,
  light: orangeDark.orange11,
  base: orangeDark.orange9,
  shadow: orange.orange11,
  belt: bronzeDark.bronze11,
};
// The splash mark has no background of its own, so its lightest parts are dark enough for a white screen.
const SPLASH_PALETTE: MarkPalette = { ...COLOUR_PALETTE, highlight: orange.orange7, belt: bronzeDark.bronze9 };
const MONOCHROME_PALETTE: MarkPalette = {
  highlight: "#fff",
  light: "#fff",
  base: "#fff",
  shadow: "#fff",
  belt: "#fff",
};

/** The faces of the ore crystals, in coordinates centred on the mark. */
const FACETS: readonly { points: string; shade: keyof MarkPalette }[] = [
  { points: "-12,-330 -128,-196 -6,-142", shade: "highlight" },
  { points: "-12,-330 -6,-142 126,-204", shade: "light" },
  { points: "-128,-196 -6,-142 0,92 -84,92", shade: "light" },
  { points: "-6,-142 126,-204 88,92 0,92", shade: "base" },
  { points: "-262,-128 -121,-98 -84,92 -112,92", shade: "light" },
  { points: "-262,-128 -112,92 -186,92 -278,-8", shade: "base" },
  { points: "266,-92 108,-62 88,92 124,92", shade: "base" },
  { points: "266,-92 124,92 196,92 276,18", shade: "shadow" },
];

/** Ore crystals on a conveyor belt; about 700 units wide and 650 high. */
function drawMark(palette: MarkPalette, scale: number): string {
  const faces = FACETS.map(({ points, shade }) => `<polygon points="${points}" fill="${palette[shade]}"/>`);
  const gaps = FACETS.map(({ points }) => `<polygon points="${points}"/>`);
  const rollers = [-246, -82, 82, 246].map((x) => `<circle cx="${x}" cy="216" r="31"/>`);
  return `
    <g transform="translate(${CANVAS_SIZE / 2} ${CANVAS_SIZE / 2}) scale(${scale})">
      <mask id="facets" maskUnits="userSpaceOnUse" x="-400" y="-400" width="800" height="800">
        <rect x="-400" y="-400" width="800" height="800" fill="#fff"/>
        <g fill="none" stroke="#000" stroke-width="${FACET_GAP}" stroke-linejoin="round">${gaps.join("")}</g>
      </mask>
      <g mask="url(#facets)">${faces.join("")}</g>
      <rect x="-330" y="132" width="660" height="168" rx="84" fill="none" stroke="${palette.belt}" stroke-width="38"/>
      <g fill="${palette.belt}">${rollers.join("")}</g>
    </g>`;
}

const BACKGROUND = `
  <radialGradient id="glow" cx="0.5" cy="0.36" r="0.75">
    <stop offset="0" stop-color="${orangeDark.orange4}"/>
    <stop offset="0.55" stop-color="${bronzeDark.bronze2}"/>
    <stop offset="1" stop-color="${bronzeDark.bronze1}"/>
  </radialGradient>
  <rect width="${CANVAS_SIZE}" height="${CANVAS_SIZE}" fill="url(#glow)"/>`;

// Android masks adaptive icons to a circle of 66/108 of the canvas, and splash icons to one of 2/3.
const SAFE_ZONE_SCALE = 0.7;

const ICONS = [
  { fileName: "icon.png", body: BACKGROUND + drawMark(COLOUR_PALETTE, 1.05), isOpaque: true },
  { fileName: "adaptive-icon.png", body: drawMark(COLOUR_PALETTE, SAFE_ZONE_SCALE), isOpaque: false },
  { fileName: "monochrome-icon.png", body: drawMark(MONOCHROME_PALETTE, SAFE_ZONE_SCALE), isOpaque: false },
  { fileName: "splash-icon.png", body: drawMark(SPLASH_PALETTE, SAFE_ZONE_SCALE), isOpaque: false },
];

async function generateAppIcons(): Promise<void> {
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  for (const { fileName, body, isOpaque } of ICONS) {
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${CANVAS_SIZE}" height="${CANVAS_SIZE}">${body}</svg>`;
    const image = sharp(Buffer.from(svg));
    // The App Store rejects an icon with an alpha channel.
    await (isOpaque ? image.removeAlpha() : image)
      .png({ compressionLevel: 9 })
      .toFile(path.join(OUTPUT_DIRECTORY, fileName));
  }
}

void generateAppIcons();
