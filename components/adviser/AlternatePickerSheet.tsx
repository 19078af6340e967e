import closeIcon from "@iconify-icons/material-symbols/close-rounded";
import searchOffIcon from "@iconify-icons/material-symbols/search-off-rounded";
import { useMemo, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useDebounce } from "use-debounce";
import { getRequirementsLabel } from "@/components/game/gameWording";
import { SEARCH_DEBOUNCE_MS } from "@/components/game/useItemSearch";
import { useGame } from "@/context/world";
import type { Alternate } from "@/domain/adviser/alternates";
import { searchByName } from "@/domain/game/nameSearch";
import { Button } from "@/ui/Button";
import { CheckboxRow } from "@/ui/Checkbox";
import { Chip, ChipGroup } from "@/ui/Chip";
import { EmptyState } from "@/ui/EmptyState";
import { ListSheet } from "@/ui/Sheet";
import { SearchField } from "@/ui/TextField";
import { spacing } from "@/ui/theme";
import { getAlternateDetail } from "./adviserWording";
import { AlternateGlyph } from "./AlternateGlyph";

interface AlternatePickerSheetProps {
  isOpen: boolean;
  alternates: readonly Alternate[];
  selected: readonly Alternate[];
  onChange: (selectedIds: readonly string[]) => void;
  onClose: () => void;
}

export function AlternatePickerSheet({
  isOpen,
  alternates,
  selected,
  onChange,
  onClose,
}: AlternatePickerSheetProps): ReactElement {
  const { t } = useTranslation("adviser");
  const game = useGame();
  const selectedIds = selected.map(({ unlockable }) => unlockable.id);
  const [query, setQuery] = useState("");
  const [debouncedQuery] = useDebounce(query, SEARCH_DEBOUNCE_MS);
  const matches = useMemo(
    () => searchByName(debouncedQuery, alternates, ["unlockable.name", "productName"]),
    [debouncedQuery, alternates],
  );

  function renderAlternate(alternate: Alternate): ReactElement {
    const { unlockable, missingPrerequisites } = alternate;
    const isOffered = missingPrerequisites.length === 0;
    return (
      <CheckboxRow
        title={unlockable.name}
        detail={
          isOffered
            ? getAlternateDetail(alternate)
            : t("picker.offeredAfter", { unlocks: getRequirementsLabel(game, missingPrerequisites) })
        }
        leading={<AlternateGlyph alternate={alternate} muted={!isOffered} />}
        checked={selectedIds.includes(unlockable.id)}
        onChange={(isChecked) => {
          onChange(isChecked ? [...selectedIds, unlockable.id] : selectedIds.filter((id) => id !== unlockable.id));
          // The player types the next recipe's name straight away.
          if (isChecked) setQuery("");
        }}
        style={styles.row}
      />
    );
  }

  return (
    <ListSheet
      isOpen={isOpen}
      title={t("picker.title")}
      onClose={onClose}
      onClosed={() => setQuery("")}
      header={
        <>
          <SearchField label={t("picker.search")} value={query} onChangeText={setQuery} />
          {selected.length > 0 && (
            <ChipGroup scroll>
              {selected.map(({ unlockable: { id, name } }) => (
                <Chip
                  key={id}
                  label={name}
                  accessibilityLabel={t("remove", { name })}
                  icon={closeIcon}
                  raised
                  onPress={() => onChange(selectedIds.filter((selectedId) => selectedId !== id))}
                />
              ))}
            </ChipGroup>
          )}
        </>
      }
      data={matches}
      keyExtractor={({ unlockable }) => unlockable.id}
      renderItem={({ item }) => renderAlternate(item)}
      emptyState={
        <EmptyState icon={searchOffIcon} title={t("picker.noMatch.title")} message={t("picker.noMatch.message")} />
      }
      footer={
        <Button
          label={selectedIds.length > 0 ? t("picker.compare", { count: selectedIds.length }) : t("picker.nonePicked")}
          variant="primary"
          size="large"
          disabled={selectedIds.length === 0}
          onPress={onClose}
        />
      }
    />
  );
}

const styles = StyleSheet.create({ row: { paddingHorizontal: spacing.xs, paddingVertical: 7 } });
