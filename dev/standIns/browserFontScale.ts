import { Dimensions } from "react-native";

const TEXT_SELECTOR = "[dir=auto], [dir=auto] span, input";
// React Native Web drops maxFontSizeMultiplier, so the cap that titles and figures have is inferred from their size.
const TITLE_FONT_SIZE = 23;
const MAX_TITLE_FONT_SCALE = 1.3;

const scaledElements = new WeakSet<Element>();

function scaleNewText(fontScale: number): void {
  // Every size is read before the first write, because nested text inherits its parent's size.
  const sizes = [...document.querySelectorAll<HTMLElement>(TEXT_SELECTOR)]
    .filter((element) => !scaledElements.has(element))
    .map((element) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      return { element, fontSize: parseFloat(fontSize), lineHeight: parseFloat(lineHeight) };
    });
  for (const { element, fontSize, lineHeight } of sizes) {
    const scale = fontSize >= TITLE_FONT_SIZE ? Math.min(fontScale, MAX_TITLE_FONT_SCALE) : fontScale;
    element.style.fontSize = `${fontSize * scale}px`;
    element.style.lineHeight = `${lineHeight * scale}px`;
    scaledElements.add(element);
  }
}

/** Stands in for the system text size, which React Native Web always reports as 1 and never applies. */
export function emulateFontScale(fontScale: number): void {
  const reportFontScale = (): void => {
    Dimensions.get("window").fontScale = fontScale;
  };
  reportFontScale();
  Dimensions.addEventListener("change", reportFontScale);
  new MutationObserver(() => scaleNewText(fontScale)).observe(document.body, { childList: true, subtree: true });
}
