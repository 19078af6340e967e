import { useWindowDimensions } from "react-native";
import { useIsShort, useIsWide } from "@/ui/theme";

/** A phone held upright, a tablet, and a phone held sideways. */
export type EditorLayout = "singlePane" | "listBesideNetwork" | "inputsBesideResults";

const MIN_TWO_PANE_WIDTH = 600;

export function useEditorLayout(): EditorLayout {
  const { width } = useWindowDimensions();
  const isShort = useIsShort();
  const isWide = useIsWide();
  if (isShort && width >= MIN_TWO_PANE_WIDTH) return "inputsBesideResults";
  return isWide ? "listBesideNetwork" : "singlePane";
}
