import noMatchIcon from "@iconify-icons/material-symbols/search-off-rounded";
import searchIcon from "@iconify-icons/material-symbols/search-rounded";
import { FlashList } from "@shopify/flash-list";
import { useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { UndoImportBanner } from "@/components/save-import/UndoImportBanner";
import type { ProgressSegment } from "@/context/navigation";
import { Button } from "@/ui/Button";
import { Card } from "@/ui/Card";
import { EmptyState } from "@/ui/EmptyState";
import { IconButton } from "@/ui/IconButton";
import { FLASH_LIST_DEFAULTS, useIncrementalItems } from "@/ui/IncrementalList";
import { Notice } from "@/ui/Notice";
import { SectionLabel } from "@/ui/SectionLabel";
import { SearchField } from "@/ui/TextField";
import { sizes, spacing } from "@/ui/theme";

const ROWS_PER_BATCH = 2;
// A filter or keystroke re-renders every mounted row, so few are kept beyond the viewport.
const DRAW_DISTANCE = 200;

/** In display order, so that what the player does next comes first. */
const SECTIONS = ["open", "skipped", "done"] as const;

export type ChecklistSection = (typeof SECTIONS)[number];

interface ChecklistProps<Item> {
  segment: ProgressSegment;
  summary: ReactNode;
  /** Between the summary and the rows; hidden while the player types a search, but kept beside a row that a link revealed. */
  actions?: ReactNode;
  filters?: ReactNode;
  query: string;
  onQueryChange: (query: string) => void;
  onResetFilters?: () => void;
  items: readonly Item[];
  getSection?: (item: Item) => ChecklistSection;
  renderItem: (item: Item) => ReactElement;
  keyExtractor: (item: Item) => string;
  getItemType?: (item: Item) => string;
}

/** The list of one segment. Its search field replaces the summary, so that results stay above the keyboard. */
export function Checklist<Item>({
  segment,
  summary,
  actions,
  filters,
  query,
  onQueryChange,
  onResetFilters,
  items,
  getSection = () => "open",
  renderItem,
  ...listProps
}: ChecklistProps<Item>): ReactElement {
  const { t } = useTranslation(["progress", "common"]);
  const insets = useSafeAreaInsets();
  const [wasSearchOpened, setWasSearchOpened] = useState(false);
  const isSearching = wasSearchOpened || query !== "";
  const searchLabel = t(`search.${segment}`);

  const orderedItems = SECTIONS.flatMap((section) => items.filter((item) => getSection(item) === section));
  const shownItems = useIncrementalItems(orderedItems, ROWS_PER_BATCH);

  function renderHeading(item: Item, previousItem?: Item): ReactNode {
    const section = getSection(item);
    if (section === "open" || !previousItem || getSection(previousItem) === section) return null;
    return (
      <View style={styles.heading}>
        <SectionLabel label={t(`sections.${section}`)} />
      </View>
    );
  }

  function closeSearch(): void {
    setWasSearchOpened(false);
    onQueryChange("");
  }

  function showEverything(): void {
    closeSearch();
    onResetFilters?.();
  }

  const header = (
    <View style={styles.header}>
      {!wasSearchOpened && <UndoImportBanner />}
      {!isSearching && (
        <Card style={styles.row}>
          {summary}
          <IconButton icon={searchIcon} label={searchLabel} onPress={() => setWasSearchOpened(true)} />
        </Card>
      )}
      {!wasSearchOpened && actions}
      {filters}
    </View>
  );

  const showAllAction = { label: t("empty.showAll"), onPress: showEverything };
  // Under the summary and the filters, a small window has no room for a full empty state.
  const emptyState =
    query === "" ? (
      <Notice icon={noMatchIcon} title={t("empty.title")} message={t("empty.filtered")} action={showAllAction} />
    ) : (
      <EmptyState icon={noMatchIcon} title={t("empty.title")} message={t("empty.message")}>
        <Button {...showAllAction} />
      </EmptyState>
    );

  return (
    <View style={styles.fill}>
      {isSearching && (
        <View style={[styles.row, styles.searchBar]}>
          <SearchField
            label={searchLabel}
            value={query}
            autoFocus={wasSearchOpened}
            onFocus={() => setWasSearchOpened(true)}
            onChangeText={onQueryChange}
            style={styles.fill}
          />
          <Button
            label={t("common:done")}
            accessibilityLabel={t("search.close")}
            variant="text"
            onPress={closeSearch}
          />
        </View>
      )}
      <FlashList
        data={shownItems}
        {...FLASH_LIST_DEFAULTS}
        renderItem={({ item, index }) => (
          <>
            {renderHeading(item, orderedItems[index - 1])}
            {renderItem(item)}
          </>
        )}
        drawDistance={DRAW_DISTANCE}
        ListHeaderComponent={header}
        ListEmptyComponent={emptyState}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
        {...listProps}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: "row", alignItems: "center" },
  searchBar: { gap: spacing.xxs, paddingLeft: sizes.gutter, paddingRight: spacing.xs, paddingTop: spacing.sm },
  header: { gap: 8, paddingTop: spacing.sm, paddingBottom: 8 },
  heading: { paddingVertical: 8 },
  content: { paddingHorizontal: sizes.gutter },
});
