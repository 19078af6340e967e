import { useIsFocused } from "@react-navigation/native";
import { memo, type ReactElement, type ReactNode } from "react";

const LastFocusedContent = memo<{ isFocused: boolean; children: ReactNode }>(
  function LastFocusedContent({ children }) {
    return children;
  },
  (_previous, next) => !next.isFocused,
);

/**
 * Ignores new `children` while another screen covers this one. Without a transition, as under reduced motion, the
 * stack hides that screen with `display: none`, and a FlashList that then renders measures empty rows and mounts all.
 */
export function FrozenWhileCovered({ children }: { children: ReactNode }): ReactElement {
  return <LastFocusedContent isFocused={useIsFocused()}>{children}</LastFocusedContent>;
}
