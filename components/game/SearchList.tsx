import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { useRef, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import { FLASH_LIST_DEFAULTS, useIncrementalItems } from "@/ui/IncrementalList";
import { SearchField } from "@/ui/TextField";
import { sizes, spacing } from "@/ui/theme";

const ROWS_PER_BATCH = 4;
// Each keystroke re-renders every mounted row, so few are kept beyond the viewport.
const DRAW_DISTANCE = 200;

interface SearchListProps<Item> {
  label: string;
  query: string;
  onQueryChange: (query: string) => void;
  items: readonly Item[];
  renderItem: (item: Item) => ReactElement;
  keyExtractor: (item: Item) => string;
  header?: ReactElement;
  emptyState: ReactElement;
  /** The height of the safe area that the list scrolls under. */
  bottomInset?: number;
}

/** Fills a screen with a focused search field and its results. */
export function SearchList<Item>(props: SearchListProps<Item>): ReactElement {
  const { label, query, onQueryChange, items, renderItem, keyExtractor, header, emptyState, bottomInset = 0 } = props;
  const listRef = useRef<FlashListRef<Item>>(null);
  const shownItems = useIncrementalItems(items, ROWS_PER_BATCH);

  function changeQuery(nextQuery: string): void {
    // The best match comes first.
    listRef.current?.scrollToTop({ animated: false });
    onQueryChange(nextQuery);
  }

  return (
    <>
      <SearchField label={label} value={query} onChangeText={changeQuery} autoFocus style={styles.field} />
      <FlashList
        ref={listRef}
        data={shownItems}
        {...FLASH_LIST_DEFAULTS}
        drawDistance={DRAW_DISTANCE}
        keyExtractor={keyExtractor}
        renderItem={({ item }) => renderItem(item)}
        ListHeaderComponent={header}
        ListEmptyComponent={emptyState}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={[styles.list, { paddingBottom: bottomInset + spacing.md }]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  field: { marginHorizontal: sizes.gutter, marginVertical: spacing.xs },
  list: { paddingHorizontal: sizes.gutter - spacing.xs, paddingTop: spacing.xs },
});
