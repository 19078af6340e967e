import { useWindowDimensions } from "react-native";
import { sizes } from "./tokens";

export function useIsWide(): boolean {
  return useWindowDimensions().width > sizes.wideBreakpoint;
}

/** True on a phone in landscape, where headers and footers must leave room for the content. */
export function useIsShort(): boolean {
  const { width, height } = useWindowDimensions();
  return height < sizes.shortBreakpoint && width > sizes.shortBreakpoint;
}
