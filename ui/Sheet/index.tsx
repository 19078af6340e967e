import { BottomSheetFlatList, BottomSheetScrollView } from "@gorhom/bottom-sheet";
import { useState, type ReactElement, type ReactNode } from "react";
import type { FlatListProps, ViewStyle } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Overlay, type OverlayControlProps } from "@/ui/Overlay";
import { sizes, spacing } from "@/ui/theme";
import type { SheetChromeProps } from "./SheetChrome";
import { SheetFrame, useMaxSheetHeight } from "./SheetFrame";

function useContentPadding(hasFooter: boolean): ViewStyle {
  const insets = useSafeAreaInsets();
  return {
    paddingHorizontal: sizes.gutter,
    paddingTop: spacing.xs,
    paddingBottom: hasFooter ? spacing.xs : insets.bottom + spacing.lg,
  };
}

interface SheetContentProps extends SheetChromeProps {
  children: ReactNode;
}

function SheetContent({ children, ...chrome }: SheetContentProps): ReactElement {
  const hasFooter = Boolean(chrome.footer);
  const contentPadding = useContentPadding(hasFooter);
  return (
    <SheetFrame {...chrome}>
      <BottomSheetScrollView
        keyboardShouldPersistTaps="handled"
        enableFooterMarginAdjustment={hasFooter}
        contentContainerStyle={{ ...contentPadding, gap: spacing.md }}
      >
        {children}
      </BottomSheetScrollView>
    </SheetFrame>
  );
}

/** A modal sheet as high as its content, which scrolls when it does not fit. */
export function Sheet({ isOpen, onClosed, ...contentProps }: OverlayControlProps & SheetContentProps): ReactElement {
  return (
    <Overlay isOpen={isOpen} onClose={contentProps.onClose} onClosed={onClosed}>
      <SheetContent {...contentProps} />
    </Overlay>
  );
}

interface ListSheetContentProps<Item> extends SheetChromeProps {
  data: readonly Item[];
  renderItem: FlatListProps<Item>["renderItem"];
  keyExtractor: (item: Item) => string;
  emptyState?: ReactElement;
  gap?: number;
}

function ListSheetContent<Item>({
  data,
  renderItem,
  keyExtractor,
  emptyState,
  gap,
  ...chrome
}: ListSheetContentProps<Item>): ReactElement {
  const hasFooter = Boolean(chrome.footer);
  const contentPadding = useContentPadding(hasFooter);
  const [headerHeight, setHeaderHeight] = useState(0);
  const minHeight = useMaxSheetHeight() - headerHeight;
  return (
    <SheetFrame {...chrome} hasCloseButton onHeaderHeightChange={setHeaderHeight}>
      <BottomSheetFlatList
        data={data}
        renderItem={renderItem}
        keyExtractor={keyExtractor}
        ListEmptyComponent={emptyState}
        initialNumToRender={12}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        enableFooterMarginAdjustment={hasFooter}
        contentContainerStyle={{ ...contentPadding, minHeight, gap }}
      />
    </SheetFrame>
  );
}

/** A full-height modal sheet around a virtualized list, so that filtering does not resize it. */
export function ListSheet<Item>({
  isOpen,
  onClosed,
  ...contentProps
}: OverlayControlProps & ListSheetContentProps<Item>): ReactElement {
  return (
    <Overlay isOpen={isOpen} onClose={contentProps.onClose} onClosed={onClosed}>
      <ListSheetContent {...contentProps} />
    </Overlay>
  );
}
