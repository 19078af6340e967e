import hardDriveIcon from "@iconify-icons/material-symbols/hard-drive-outline";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useShallow } from "zustand/react/shallow";
import { useAppNavigation } from "@/context/useAppNavigation";
import { useGame, useWorldData } from "@/context/world";
import { filterAlternates, type AlternateFilter } from "@/domain/progress/alternates";
import { Chip, ChipGroup } from "@/ui/Chip";
import { Icon } from "@/ui/Icon";
import { Row, RowGroup } from "@/ui/Row";
import { AlternateRow } from "./AlternateRow";
import { Checklist } from "./Checklist";
import { useUnlockables } from "./progressHooks";
import { UnlockSummary } from "./ProgressSummary";
import type { SegmentProps } from "./segments";
import { TickAllChip } from "./TickAllChip";
import { useUnlockSearch } from "./useUnlockSearch";

const FILTERS: readonly AlternateFilter[] = ["all", "findable", "unlocked"];

export function AlternateChecklist({ revealed }: SegmentProps): ReactElement {
  const { t } = useTranslation("progress");
  const game = useGame();
  const navigation = useAppNavigation();
  const alternates = useUnlockables("alternate");
  const { query, setQuery, results } = useUnlockSearch(alternates, revealed);
  const [filter, setFilter] = useState<AlternateFilter>("all");
  const shownAlternates = useWorldData(
    useShallow(({ unlocks }) => filterAlternates(game, unlocks, results ?? alternates, filter)),
  );

  return (
    <Checklist
      segment="alternates"
      summary={<UnlockSummary unlockables={alternates} caption={t("summary.alternates")} />}
      actions={
        <RowGroup>
          <Row
            title={t("alternates.adviser")}
            detail={t("alternates.adviserDetail")}
            leading={<Icon icon={hardDriveIcon} color="accent" />}
            chevron
            onPress={() => navigation.push("HardDriveAdviser")}
          />
        </RowGroup>
      }
      filters={
        <ChipGroup scroll>
          {FILTERS.map((option) => (
            <Chip
              key={option}
              role="radio"
              label={t(`alternates.filter.${option}`)}
              selected={option === filter}
              onPress={() => setFilter(option)}
            />
          ))}
          {shownAlternates.length > 1 && (
            <TickAllChip groupName={t("segments.alternates")} unlockables={shownAlternates} />
          )}
        </ChipGroup>
      }
      query={query}
      onQueryChange={setQuery}
      onResetFilters={() => setFilter("all")}
      items={shownAlternates}
      keyExtractor={({ id }) => id}
      renderItem={(alternate) => <AlternateRow alternate={alternate} offersUndo={filter !== "all"} />}
    />
  );
}
