export const MIN_TEXT_CONTRAST = 4.5;
export const MIN_GRAPHIC_CONTRAST = 3;

const MIX_STEP_COUNT = 10;

function parseChannels(hexColor: string): number[] {
  return [1, 3, 5].map((offset) => parseInt(hexColor.slice(offset, offset + 2), 16));
}

function getRelativeLuminance(hexColor: string): number {
  const [red = 0, green = 0, blue = 0] = parseChannels(hexColor).map((channel) => {
    const fraction = channel / 255;
    return fraction <= 0.04045 ? fraction / 12.92 : ((fraction + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** The WCAG 2 contrast ratio of two "#rrggbb" colours. */
export function getContrastRatio(firstColor: string, secondColor: string): number {
  const luminances = [getRelativeLuminance(firstColor), getRelativeLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function mixColors(startColor: string, endColor: string, fraction: number): string {
  const endChannels = parseChannels(endColor);
  const hexChannels = parseChannels(startColor).map((channel, index) =>
    Math.round(channel + ((endChannels[index] ?? 0) - channel) * fraction)
      .toString(16)
      .padStart(2, "0"),
  );
  return `#${hexChannels.join("")}`;
}

/** Moves `preferredColor` towards `strongColor` only as far as `minContrast` on every background requires. */
export function getReadableColor(
  preferredColor: string,
  strongColor: string,
  backgrounds: readonly string[],
  minContrast = MIN_TEXT_CONTRAST,
): string {
  for (let step = 0; step < MIX_STEP_COUNT; step++) {
    const color = mixColors(preferredColor, strongColor, step / MIX_STEP_COUNT);
    if (backgrounds.every((background) => getContrastRatio(color, background) >= minContrast)) return color;
  }
  return strongColor;
}
