import { useWindowDimensions } from "react-native";

const MIN_REGULAR_WIDTH = 375;
const MAX_REGULAR_FONT_SCALE = 1.15;

export function useIsTextLarge(): boolean {
  return useWindowDimensions().fontScale > MAX_REGULAR_FONT_SCALE;
}

/** True when the Marker card has to drop its icons to keep each row on one line. */
export function useIsCardNarrow(): boolean {
  const isTextLarge = useIsTextLarge();
  return useWindowDimensions().width < MIN_REGULAR_WIDTH || isTextLarge;
}
