import { useWindowDimensions } from "react-native";

const MIN_REGULAR_WIDTH = 375;
const MAX_REGULAR_FONT_SCALE = 1.15;

/** True when the Marker card has to drop its icons to keep each row on one line. */
export function useIsCardNarrow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width < MIN_REGULAR_WIDTH || fontScale > MAX_REGULAR_FONT_SCALE;
}
