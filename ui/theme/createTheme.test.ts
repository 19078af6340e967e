import { getContrastRatio, MIN_GRAPHIC_CONTRAST, MIN_TEXT_CONTRAST } from "./contrast";
import { createTheme, type Theme, type ToneName } from "./createTheme";
import { HUES } from "./hues";

const TONE_NAMES: ToneName[] = ["neutral", "accent", "error", "success", "warning", ...HUES];

type ColorPair = [name: string, foreground: string, background: string];

function listSurfaces({ colors: { background, surface, control, controlRaised, controlPressed } }: Theme) {
  return [background, surface, control, controlRaised, controlPressed];
}

describe.each(["light", "dark"] as const)("the %s theme of every hue", (colorScheme) => {
  function findLowContrastPairs(listPairs: (theme: Theme) => ColorPair[], minContrast = MIN_TEXT_CONTRAST) {
    return HUES.flatMap((hue) =>
      listPairs(createTheme(hue, colorScheme))
        .filter(([, foreground, background]) => getContrastRatio(foreground, background) < minContrast)
        .map(([name, foreground, background]) => `${hue}: ${name} ${foreground} on ${background}`),
    );
  }

  test("has readable body text on every surface, the selection and tone surfaces", () => {
    const pairs = findLowContrastPairs((theme) => {
      const toneSurfaces = TONE_NAMES.map((name) => theme.getTone(name).surfacePressed);
      const backgrounds = [...listSurfaces(theme), theme.colors.selected, ...toneSurfaces];
      return backgrounds.map((background) => ["text", theme.colors.text, background]);
    });

    expect(pairs).toEqual([]);
  });

  test("has readable muted text on every surface and in notices", () => {
    const pairs = findLowContrastPairs((theme) => {
      const toneSurfaces = TONE_NAMES.map((name) => theme.getTone(name).surface);
      return [...listSurfaces(theme), ...toneSurfaces].map((background) => [
        "textMuted",
        theme.colors.textMuted,
        background,
      ]);
    });

    expect(pairs).toEqual([]);
  });

  test("has readable tone text on every surface and on the tone's own surfaces", () => {
    const pairs = findLowContrastPairs((theme) =>
      TONE_NAMES.flatMap((name) => {
        const { text, surface, surfacePressed } = theme.getTone(name);
        return [...listSurfaces(theme), surface, surfacePressed].map((background): ColorPair => [
          name,
          text,
          background,
        ]);
      }),
    );

    expect(pairs).toEqual([]);
  });

  test("has readable text on the primary button", () => {
    const pairs = findLowContrastPairs(({ colors }) => [
      ["onAccent", colors.onAccent, colors.accent],
      ["onAccent", colors.onAccent, colors.accentPressed],
    ]);

    expect(pairs).toEqual([]);
  });

  test("has a visible outline for checkboxes on the screen and on cards", () => {
    const pairs = findLowContrastPairs(
      ({ colors }) => [colors.background, colors.control].map((background) => ["outline", colors.outline, background]),
      MIN_GRAPHIC_CONTRAST,
    );

    expect(pairs).toEqual([]);
  });
});

test.each([
  ["#000000", "#ffffff", 21],
  ["#767676", "#ffffff", 4.54],
])("getContrastRatio(%s, %s) is the WCAG value %d", (foreground, background, expectedRatio) => {
  expect(getContrastRatio(foreground, background)).toBeCloseTo(expectedRatio, 2);
});
