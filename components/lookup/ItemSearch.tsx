import { FlashList } from "@shopify/flash-list";
import { useCallback, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { ItemRow, NoMatchingItems } from "@/components/game/ItemRow";
import { useItemSearch } from "@/components/game/useItemSearch";
import { useOpenItemLookup } from "@/components/game/useOpenItemLookup";
import { useAppNavigation } from "@/context/useAppNavigation";
import { useIncrementalItems } from "@/ui/IncrementalList";
import { Screen } from "@/ui/Screen";
import { SearchField } from "@/ui/TextField";
import { sizes, spacing } from "@/ui/theme";

const ROWS_PER_BATCH = 6;

export function ItemSearch(): ReactElement {
  const { t } = useTranslation(["lookup", "game"]);
  const navigation = useAppNavigation();
  const openItemLookup = useOpenItemLookup();
  const insets = useSafeAreaInsets();
  const [query, setQuery] = useState("");
  const entries = useIncrementalItems(useItemSearch(query), ROWS_PER_BATCH);

  const handlePress = useCallback(
    (itemId: string) => {
      Keyboard.dismiss();
      openItemLookup(itemId);
    },
    [openItemLookup],
  );

  return (
    <Screen title={t("title")} onBack={navigation.goBack} extendsToBottom>
      <SearchField
        label={t("game:search.label")}
        value={query}
        onChangeText={setQuery}
        autoFocus
        style={styles.field}
      />
      <FlashList
        data={entries}
        keyExtractor={({ item }) => item.id}
        renderItem={({ item: entry }) => <ItemRow entry={entry} onPress={handlePress} />}
        ListEmptyComponent={<NoMatchingItems />}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={[styles.list, { paddingBottom: insets.bottom + spacing.xs }]}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  field: { marginHorizontal: sizes.gutter, marginVertical: spacing.xs },
  list: { paddingHorizontal: sizes.gutter - spacing.xs, paddingTop: spacing.xs },
});
