import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Item } from "@/domain/game/types";
import { ListSheet } from "@/ui/Sheet";
import { SearchField } from "@/ui/TextField";
import { ItemRow, NoMatchingItems } from "./ItemRow";
import { useItemSearch } from "./useItemSearch";

interface ItemPickerSheetProps {
  isOpen: boolean;
  title: string;
  /** Must be a stable function. */
  filter?: (item: Item) => boolean;
  /** The sheet stays open until the caller clears `isOpen`. */
  onSelect: (itemId: string) => void;
  onClose: () => void;
}

export function ItemPickerSheet({ isOpen, title, filter, onSelect, onClose }: ItemPickerSheetProps): ReactElement {
  const { t } = useTranslation("game");
  const [query, setQuery] = useState("");
  const entries = useItemSearch(query, filter);
  return (
    <ListSheet
      isOpen={isOpen}
      title={title}
      onClose={onClose}
      onClosed={() => setQuery("")}
      header={<SearchField label={t("search.label")} value={query} onChangeText={setQuery} />}
      data={entries}
      keyExtractor={({ item }) => item.id}
      renderItem={({ item: entry }) => <ItemRow entry={entry} onPress={onSelect} />}
      emptyState={<NoMatchingItems />}
    />
  );
}
