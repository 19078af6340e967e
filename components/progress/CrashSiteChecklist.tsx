import { useMemo, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useDebounce } from "use-debounce";
import { useShallow } from "zustand/react/shallow";
import { SEARCH_DEBOUNCE_MS } from "@/components/game/useItemSearch";
import { useWorldData } from "@/context/world";
import { getPlayerMarker } from "@/domain/map/playerMarker";
import {
  ANY_REQUIREMENT,
  countOpened,
  filterCrashSites,
  sortByDistance,
  type CrashSite,
} from "@/domain/progress/crashSites";
import { Chip, ChipGroup } from "@/ui/Chip";
import { Checklist } from "./Checklist";
import { CrashRequirementFilter } from "./CrashRequirementFilter";
import { CrashSiteRow } from "./CrashSiteRow";
import { useCrashSites } from "./progressHooks";
import { ProgressSummary } from "./ProgressSummary";
import { useCollectedForOrdering } from "./useOrderingSnapshot";

function CrashSiteSummary({ sites }: { sites: readonly CrashSite[] }): ReactElement {
  const { t } = useTranslation("progress");
  const openedCount = useWorldData(({ collected }) => countOpened(collected, sites));
  return <ProgressSummary count={openedCount} total={sites.length} caption={t("summary.crashSites")} />;
}

export function CrashSiteChecklist(): ReactElement {
  const { t } = useTranslation("progress");
  const sites = useCrashSites();
  const marker = useWorldData(getPlayerMarker);
  const collectedForOrdering = useCollectedForOrdering();
  const [query, setQuery] = useState("");
  const [debouncedQuery] = useDebounce(query, SEARCH_DEBOUNCE_MS);
  const [isUnopenedOnly, setIsUnopenedOnly] = useState(false);
  const [isNearestFirst, setIsNearestFirst] = useState(true);
  const [requirement, setRequirement] = useState(ANY_REQUIREMENT);

  const matchingSites = useMemo(() => {
    const matches = filterCrashSites(sites, debouncedQuery, requirement);
    return isNearestFirst && marker ? sortByDistance(matches, marker) : matches;
  }, [debouncedQuery, isNearestFirst, marker, requirement, sites]);
  const shownSites = useWorldData(
    useShallow(({ collected }) => matchingSites.filter(({ point }) => !(isUnopenedOnly && collected.has(point.id)))),
  );

  function resetFilters(): void {
    setIsUnopenedOnly(false);
    setRequirement(ANY_REQUIREMENT);
  }

  return (
    <Checklist
      segment="crashSites"
      summary={<CrashSiteSummary sites={sites} />}
      filters={
        <ChipGroup scroll>
          <Chip
            label={t("crashSites.unopened")}
            selected={isUnopenedOnly}
            onPress={() => setIsUnopenedOnly(!isUnopenedOnly)}
          />
          <CrashRequirementFilter sites={sites} value={requirement} onChange={setRequirement} />
          {marker && (
            <Chip
              label={t("crashSites.nearestFirst")}
              selected={isNearestFirst}
              onPress={() => setIsNearestFirst(!isNearestFirst)}
            />
          )}
        </ChipGroup>
      }
      query={query}
      onQueryChange={setQuery}
      onResetFilters={resetFilters}
      items={shownSites}
      getSection={({ point }) => (!isUnopenedOnly && collectedForOrdering.has(point.id) ? "done" : "open")}
      keyExtractor={({ point }) => point.id}
      renderItem={(site) => <CrashSiteRow site={site} offersUndo={isUnopenedOnly} />}
    />
  );
}
