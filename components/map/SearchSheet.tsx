import nearIcon from "@iconify-icons/material-symbols/near-me-outline-rounded";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { getItemGlyph, getMapPointGlyph } from "@/components/game/glyphs/glyphLookups";
import { getPurityLabel } from "@/components/points/pointWording";
import { usePreference, useStoredPreference } from "@/context/preferences";
import { useGame, useMapData } from "@/context/world";
import { PURITIES } from "@/domain/game/constants";
import { getItem } from "@/domain/game/lookups";
import { filterPoints, type PointFilter } from "@/domain/map/nearestSearch";
import {
  changeSearchType,
  createPointFilter,
  getSearchFields,
  listResourceIds,
  SEARCH_TYPES,
  SLUG_COLOURS,
  type SearchQuery,
} from "@/domain/map/searchQuery";
import { COLLECTIBLE_TYPES } from "@/domain/map/collected";
import { formatNumber } from "@/domain/numbers/formatNumber";
import { Button } from "@/ui/Button";
import { ChipGroup } from "@/ui/Chip";
import { RowGroup } from "@/ui/Row";
import { Sheet } from "@/ui/Sheet";
import { SwitchRow } from "@/ui/Switch";
import { useIsShort } from "@/ui/theme";
import { FilterChips, OptionChip } from "./FilterChips";
import { MAP_SEARCH_PREFERENCE } from "./mapPreferences";
import { usePointMarks } from "./usePointMarks";

function SearchForm(): ReactElement {
  const { t } = useTranslation("map");
  const game = useGame();
  const mapData = useMapData();
  const isShort = useIsShort();
  const [query, setQuery] = usePreference(MAP_SEARCH_PREFERENCE);
  const updateQuery = (fields: Partial<SearchQuery>): void => setQuery({ ...query, ...fields });
  const matchCount = filterPoints(mapData, usePointMarks(), createPointFilter(query)).length;
  const { hasResource, hasPurity, hasColour } = getSearchFields(query.type);
  const isCollectibleType = COLLECTIBLE_TYPES.some((type) => type === query.type);

  return (
    <>
      <ChipGroup scroll={isShort}>
        {SEARCH_TYPES.map((type) => (
          <OptionChip
            key={type}
            label={t(`types.${type}`)}
            glyph={getMapPointGlyph({ type })}
            isSelected={type === query.type}
            onPress={() => setQuery(changeSearchType(mapData, query, type))}
          />
        ))}
      </ChipGroup>
      {hasPurity && (
        <FilterChips
          label={t("purity")}
          anyLabel={t("search.any")}
          options={PURITIES.map((value) => ({ value, label: getPurityLabel(value) }))}
          value={query.purity}
          onChange={(purity) => updateQuery({ purity })}
        />
      )}
      {hasResource && (
        <FilterChips
          label={t("search.resource")}
          anyLabel={t("search.anyResource")}
          options={listResourceIds(mapData, query.type).map((value) => ({
            value,
            label: getItem(game, value).name,
            glyph: getItemGlyph(value),
          }))}
          value={query.resourceId}
          onChange={(resourceId) => updateQuery({ resourceId })}
        />
      )}
      {hasColour && (
        <FilterChips
          label={t("search.colour")}
          anyLabel={t("search.any")}
          options={SLUG_COLOURS.map((value) => ({
            value,
            label: t(`search.colours.${value}`),
            glyph: getMapPointGlyph({ type: "slug", slugColour: value }),
          }))}
          value={query.slugColour}
          onChange={(slugColour) => updateQuery({ slugColour })}
        />
      )}
      <RowGroup>
        <SwitchRow
          title={t(isCollectibleType ? "search.uncollectedOnly" : "search.unclaimedOnly")}
          detail={t("search.matchCount", { count: matchCount, amount: formatNumber(matchCount) })}
          value={query.isUnmarkedOnly}
          onChange={(isUnmarkedOnly) => updateQuery({ isUnmarkedOnly })}
        />
      </RowGroup>
    </>
  );
}

interface SearchSheetProps {
  isOpen: boolean;
  onClose: () => void;
  onSubmit: (filter: PointFilter) => void;
}

export function SearchSheet({ isOpen, onClose, onSubmit }: SearchSheetProps): ReactElement {
  const { t } = useTranslation("map");
  const storedQuery = useStoredPreference(MAP_SEARCH_PREFERENCE);
  const isShort = useIsShort();

  function handleSubmit(): void {
    onClose();
    onSubmit(createPointFilter(storedQuery.read()));
  }

  const findButton = (
    <Button
      size={isShort ? undefined : "large"}
      variant="primary"
      icon={nearIcon}
      label={t("search.submit")}
      onPress={handleSubmit}
    />
  );
  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t("search.title")}
      trailing={isShort && findButton}
      footer={!isShort && findButton}
    >
      <SearchForm />
    </Sheet>
  );
}
