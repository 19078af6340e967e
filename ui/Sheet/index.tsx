import { BottomSheetFlatList, BottomSheetScrollView } from "@gorhom/bottom-sheet";
import { useDeferredValue, useState, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View, type FlatListProps } from "react-native";
import { Overlay, type OverlayControlProps } from "@/ui/Overlay";
import { sizes, spacing, useIsShort } from "@/ui/theme";
import { SheetBottomSpacer, type SheetChromeProps } from "./SheetChrome";
import { SheetFrame, useMaxSheetHeight } from "./SheetFrame";

const CONTENT_PADDING = { paddingHorizontal: sizes.gutter, paddingTop: spacing.xs };

interface SheetContentProps extends SheetChromeProps {
  /** For content that fills the window and leaves no backdrop to tap. */
  hasCloseButton?: boolean;
  /** One or two buttons after the content. On a short window they replace `trailing`, where they need no scrolling. */
  actions?: ReactNode;
  children: ReactNode;
}

function SheetContent({ actions, trailing, children, ...chrome }: SheetContentProps): ReactElement {
  const areActionsInline = useIsShort() && Boolean(actions);
  return (
    <SheetFrame {...chrome} trailing={areActionsInline ? actions : trailing}>
      <BottomSheetScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={CONTENT_PADDING}>
        <View style={styles.content}>
          {children}
          {!areActionsInline && actions}
        </View>
        <SheetBottomSpacer />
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
  const [headerHeight, setHeaderHeight] = useState(0);
  const minHeight = useMaxSheetHeight() - headerHeight;
  // The rows of new search results mount in an interruptible render.
  const shownData = useDeferredValue(data);
  return (
    <SheetFrame {...chrome} hasCloseButton onHeaderHeightChange={setHeaderHeight}>
      <BottomSheetFlatList
        data={shownData}
        renderItem={renderItem}
        keyExtractor={keyExtractor}
        ListEmptyComponent={emptyState}
        initialNumToRender={12}
        maxToRenderPerBatch={5}
        windowSize={3}
        keyboardShouldPersistTaps="handled"
        ListFooterComponent={SheetBottomSpacer}
        contentContainerStyle={{ ...CONTENT_PADDING, minHeight, gap }}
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

const styles = StyleSheet.create({ content: { gap: spacing.md } });
