import closeIcon from "@iconify-icons/material-symbols/close-rounded";
import searchOffIcon from "@iconify-icons/material-symbols/search-off-rounded";
import { useCallback, useMemo, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet, View } from "react-native";
import { useDebounce } from "use-debounce";
import { SearchList } from "@/components/game/SearchList";
import { SEARCH_DEBOUNCE_MS } from "@/components/game/useItemSearch";
import { useAppNavigation } from "@/context/useAppNavigation";
import type { Alternate } from "@/domain/adviser/alternates";
import type { Subject } from "@/domain/adviser/subjects";
import { searchByName } from "@/domain/game/nameSearch";
import { Button } from "@/ui/Button";
import { Chip, ChipGroup } from "@/ui/Chip";
import { EmptyState } from "@/ui/EmptyState";
import { Screen } from "@/ui/Screen";
import { Text } from "@/ui/Text";
import { spacing, useIsShort } from "@/ui/theme";
import { getScopeLabel } from "./adviserWording";
import { AlternateOption } from "./AlternateOption";

interface AlternatePickerProps {
  alternates: readonly Alternate[];
  subjects: readonly Subject[];
  initialSelection: readonly Alternate[];
  onCompare: (unlockableIds: readonly string[]) => void;
}

function PickerIntro({ subjects }: Pick<AlternatePickerProps, "subjects">): ReactElement {
  const { t } = useTranslation("adviser");
  return (
    <View style={styles.intro}>
      <Text role="heading" variant="heading">
        {t("intro.title")}
      </Text>
      <Text variant="detail" color="muted">
        {subjects.length > 0 ? t("intro.message", { scope: getScopeLabel(subjects) }) : t("intro.noSubjects")}
      </Text>
    </View>
  );
}

/** The adviser's first step. It holds the selection until `onCompare`, so that no trial runs while the player types. */
export function AlternatePicker({
  alternates,
  subjects,
  initialSelection,
  onCompare,
}: AlternatePickerProps): ReactElement {
  const { t } = useTranslation("adviser");
  const navigation = useAppNavigation();
  const isShort = useIsShort();
  const [selection, setSelection] = useState(() => initialSelection.map(({ unlockable }) => unlockable));
  const [query, setQuery] = useState("");
  const [debouncedQuery] = useDebounce(query, SEARCH_DEBOUNCE_MS);
  const matches = useMemo(
    () => searchByName(debouncedQuery, alternates, ["unlockable.name", "productName"]),
    [debouncedQuery, alternates],
  );
  const selectedIds = selection.map(({ id }) => id);

  const setSelected = useCallback((unlockable: Alternate["unlockable"], isSelected: boolean) => {
    setSelection((current) => [
      ...current.filter(({ id }) => id !== unlockable.id),
      ...(isSelected ? [unlockable] : []),
    ]);
    // The player types the next recipe's name straight away.
    if (isSelected) setQuery("");
  }, []);

  function compareSelection(): void {
    Keyboard.dismiss();
    onCompare(selectedIds);
  }

  return (
    <Screen
      title={t("title")}
      onBack={navigation.goBack}
      canInlineFooter
      footer={
        <>
          {selection.length > 0 && !isShort && (
            <ChipGroup scroll>
              {selection.map((unlockable) => (
                <Chip
                  key={unlockable.id}
                  label={unlockable.name}
                  accessibilityLabel={t("remove", { name: unlockable.name })}
                  icon={closeIcon}
                  raised
                  onPress={() => setSelected(unlockable, false)}
                />
              ))}
            </ChipGroup>
          )}
          <Button
            label={selection.length > 0 ? t("picker.compare", { count: selection.length }) : t("picker.nonePicked")}
            variant="primary"
            size="large"
            disabled={selection.length === 0}
            onPress={compareSelection}
          />
        </>
      }
    >
      <SearchList
        label={t("picker.search")}
        query={query}
        onQueryChange={setQuery}
        header={debouncedQuery === "" ? <PickerIntro subjects={subjects} /> : undefined}
        items={matches}
        keyExtractor={({ unlockable }) => unlockable.id}
        renderItem={(alternate) => (
          <AlternateOption
            alternate={alternate}
            isSelected={selectedIds.includes(alternate.unlockable.id)}
            onChange={setSelected}
          />
        )}
        emptyState={
          <EmptyState icon={searchOffIcon} title={t("picker.noMatch.title")} message={t("picker.noMatch.message")} />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  intro: { gap: spacing.xxs, padding: spacing.xs, paddingBottom: spacing.sm },
});
