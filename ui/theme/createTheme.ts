import { getReadableColor, MIN_GRAPHIC_CONTRAST } from "./contrast";
import { getColorScale, type ColorScale, type ColorScheme, type Hue } from "./hues";

const HUE_BY_SEMANTIC_TONE = { accent: "orange", error: "red", success: "green", warning: "amber" } as const;

type SemanticTone = keyof typeof HUE_BY_SEMANTIC_TONE;
/** "neutral" is the hue of the theme. */
export type ToneName = SemanticTone | "neutral" | Hue;

interface Tone {
  surface: string;
  surfacePressed: string;
  border: string;
  /** Readable on `surface`, `surfacePressed` and every theme surface up to `controlPressed`. */
  text: string;
  solid: string;
}

interface ThemeColors {
  background: string;
  /** Sheets, outlined cards and the tab bar. */
  surface: string;
  control: string;
  controlRaised: string;
  controlPressed: string;
  /** Carries `text` only, never `textMuted`. */
  selected: string;
  border: string;
  track: string;
  /** Outlines of controls, graph edges and neutral bar fills. */
  outline: string;
  text: string;
  textMuted: string;
  accent: string;
  accentPressed: string;
  onAccent: string;
  /** The thumb of a switch that is on. */
  thumb: string;
  backdrop: string;
}

export interface Theme {
  colorScheme: ColorScheme;
  hue: Hue;
  colors: ThemeColors;
  getTone: (name: ToneName) => Tone;
}

function isSemanticTone(name: ToneName): name is SemanticTone {
  return name in HUE_BY_SEMANTIC_TONE;
}

function createTone(scale: ColorScale, themeScale: ColorScale): Tone {
  return {
    surface: scale[3],
    surfacePressed: scale[4],
    border: scale[6],
    text: getReadableColor(scale[11], scale[12], [scale[4], themeScale[5]]),
    solid: scale[9],
  };
}

export function createTheme(hue: Hue, colorScheme: ColorScheme): Theme {
  const scale = getColorScale(hue, colorScheme);
  const darkAccentScale = getColorScale(HUE_BY_SEMANTIC_TONE.accent, "dark");
  const tonesByName = new Map<ToneName, Tone>();

  function getTone(name: ToneName): Tone {
    let tone = tonesByName.get(name);
    if (!tone) {
      const toneHue = name === "neutral" ? hue : isSemanticTone(name) ? HUE_BY_SEMANTIC_TONE[name] : name;
      tone = createTone(getColorScale(toneHue, colorScheme), scale);
      tonesByName.set(name, tone);
    }
    return tone;
  }

  const colors: ThemeColors = {
    background: scale[1],
    surface: scale[2],
    control: scale[3],
    controlRaised: scale[4],
    controlPressed: scale[5],
    selected: scale[6],
    border: scale[5],
    track: scale[6],
    outline: getReadableColor(scale[9], scale[12], [scale[3]], MIN_GRAPHIC_CONTRAST),
    text: getReadableColor(scale[12], colorScheme === "dark" ? "#ffffff" : "#000000", [scale[6]]),
    textMuted: getTone("neutral").text,
    accent: darkAccentScale[9],
    accentPressed: darkAccentScale[10],
    onAccent: darkAccentScale[2],
    thumb: scale[colorScheme === "dark" ? 12 : 1],
    backdrop: colorScheme === "dark" ? "rgba(0, 0, 0, 0.6)" : "rgba(0, 0, 0, 0.3)",
  };
  return { colorScheme, hue, colors, getTone };
}
