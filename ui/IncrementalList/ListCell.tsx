import { useLayoutEffect, useRef, type ReactElement } from "react";
import { View, type ViewProps } from "react-native";

/**
 * The `CellRendererComponent` of every FlashList. A late layout event would otherwise reach the handler of a recycled
 * cell's former index, which throws once the list is shorter.
 */
export function ListCell({ onLayout, ...viewProps }: ViewProps): ReactElement {
  const latestOnLayout = useRef(onLayout);
  useLayoutEffect(() => {
    latestOnLayout.current = onLayout;
  });
  return <View {...viewProps} onLayout={(event) => latestOnLayout.current?.(event)} />;
}
