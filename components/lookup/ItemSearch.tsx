import { useCallback, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { ItemRow, NoMatchingItems } from "@/components/game/ItemRow";
import { SearchList } from "@/components/game/SearchList";
import { useItemSearch } from "@/components/game/useItemSearch";
import { useOpenItemLookup } from "@/components/game/useOpenItemLookup";
import { useAppNavigation } from "@/context/useAppNavigation";
import { Screen } from "@/ui/Screen";

export function ItemSearch(): ReactElement {
  const { t } = useTranslation(["lookup", "game"]);
  const navigation = useAppNavigation();
  const openItemLookup = useOpenItemLookup();
  const insets = useSafeAreaInsets();
  const [query, setQuery] = useState("");
  const entries = useItemSearch(query);

  const handlePress = useCallback(
    (itemId: string) => {
      Keyboard.dismiss();
      openItemLookup(itemId);
    },
    [openItemLookup],
  );

  return (
    <Screen title={t("title")} onBack={navigation.goBack} extendsToBottom>
      <SearchList
        label={t("game:search.label")}
        query={query}
        onQueryChange={setQuery}
        items={entries}
        keyExtractor={({ item }) => item.id}
        renderItem={(entry) => <ItemRow entry={entry} onPress={handlePress} />}
        emptyState={<NoMatchingItems />}
        bottomInset={insets.bottom}
      />
    </Screen>
  );
}
