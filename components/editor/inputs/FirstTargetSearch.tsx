import { memo, useCallback, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import type { PlanEditor } from "@/components/editor/usePlanEditor";
import { ItemRow, NoMatchingItems } from "@/components/game/ItemRow";
import { SearchList } from "@/components/game/SearchList";
import { useItemSearch } from "@/components/game/useItemSearch";
import { setTargets } from "@/domain/planner/edits/targetEdits";
import { Text } from "@/ui/Text";
import { sizes, spacing, useIsShort } from "@/ui/theme";
import { ModeSwitch } from "./ModeSwitch";

const ItemResults = memo(function ItemResults({ onSelect }: { onSelect: (itemId: string) => void }) {
  const { t } = useTranslation("game");
  const { bottom } = useSafeAreaInsets();
  const [query, setQuery] = useState("");
  return (
    <SearchList
      label={t("search.label")}
      query={query}
      onQueryChange={setQuery}
      items={useItemSearch(query)}
      keyExtractor={({ item }) => item.id}
      renderItem={(entry) => <ItemRow entry={entry} onPress={onSelect} />}
      emptyState={<NoMatchingItems />}
      bottomInset={bottom}
    />
  );
});

/** Fills an empty plan's screen, so that one tap on an item gives the first result. */
export function FirstTargetSearch({ editor }: { editor: PlanEditor }): ReactElement {
  const { t } = useTranslation("editor");
  const isShort = useIsShort();
  const { applyEdit, context } = editor;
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
        {!isShort && (
          <Text role="heading" variant="heading" style={styles.prompt}>
            {t(editor.definition.mode === "batch" ? "target.batchPrompt" : "target.ratePrompt")}
          </Text>
        )}
      </View>
      <ItemResults onSelect={selectItem} />
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm, paddingHorizontal: sizes.gutter, paddingBottom: spacing.xs },
  prompt: { paddingTop: spacing.sm, paddingHorizontal: spacing.xs },
});
