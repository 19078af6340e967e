import { useLayoutEffect, useRef, type ReactElement } from "react";
import { View, type ViewProps } from "react-native";

/** A late layout event would otherwise reach the handler of a recycled cell's former index, which throws once the list is shorter. */
function ListCell({ onLayout, ...viewProps }: ViewProps): ReactElement {
  const latestOnLayout = useRef(onLayout);
  useLayoutEffect(() => {
    latestOnLayout.current = onLayout;
  });
  return <View {...viewProps} onLayout={(event) => latestOnLayout.current?.(event)} />;
}

/** Spread into every FlashList. */
export const FLASH_LIST_DEFAULTS = {
  CellRendererComponent: ListCell,
  // Keeping the first visible row in position would scroll the list when a filter or an edit changes the rows above it.
  maintainVisibleContentPosition: { disabled: true },
};
