import { FlashList } from "@shopify/flash-list";
import { memo, useCallback, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import type { PlanEditor } from "@/components/editor/usePlanEditor";
import { ItemRow, NoMatchingItems } from "@/components/game/ItemRow";
import { useItemSearch } from "@/components/game/useItemSearch";
import type { ItemEntry } from "@/domain/game/itemAccess";
import { setTargets } from "@/domain/planner/edits/targetEdits";
import { useIncrementalItems } from "@/ui/IncrementalList";
import { Text } from "@/ui/Text";
import { SearchField } from "@/ui/TextField";
import { sizes, spacing } from "@/ui/theme";
import { ModeSwitch } from "./ModeSwitch";

const ROWS_PER_BATCH = 4;

interface ItemListProps {
  entries: readonly ItemEntry[];
  onSelect: (itemId: string) => void;
}

const ItemList = memo(function ItemList({ entries, onSelect }: ItemListProps) {
  const { bottom } = useSafeAreaInsets();
  return (
    <FlashList
      data={entries}
      keyExtractor={({ item }) => item.id}
      renderItem={({ item: entry }) => <ItemRow entry={entry} onPress={onSelect} />}
      ListEmptyComponent={NoMatchingItems}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ paddingHorizontal: spacing.md, paddingBottom: bottom + spacing.md }}
    />
  );
});

/** Fills an empty plan's screen, so that one tap on an item gives the first result. */
export function FirstTargetSearch({ editor }: { editor: PlanEditor }): ReactElement {
  const { t } = useTranslation(["editor", "game"]);
  const { applyEdit, context } = editor;
  const [query, setQuery] = useState("");
  const entries = useIncrementalItems(useItemSearch(query), ROWS_PER_BATCH);
  const selectItem = useCallback(
    (itemId: string) => {
      Keyboard.dismiss();
      applyEdit((current) => setTargets(context, current, [{ itemId }]));
    },
    [applyEdit, context],
  );

  return (
    <>
      <View style={styles.header}>
        <ModeSwitch editor={editor} />
        <Text role="heading" variant="heading" style={styles.prompt}>
          {t(editor.definition.mode === "batch" ? "target.batchPrompt" : "target.ratePrompt")}
        </Text>
        <SearchField label={t("game:search.label")} value={query} onChangeText={setQuery} />
      </View>
      <ItemList entries={entries} onSelect={selectItem} />
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm, paddingHorizontal: sizes.gutter, paddingBottom: spacing.sm },
  prompt: { paddingTop: spacing.sm, paddingHorizontal: spacing.xs },
});
