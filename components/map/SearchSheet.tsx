import nearIcon from "@iconify-icons/material-symbols/near-me-outline-rounded";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { getPurityLabel } from "@/components/claims/pointWording";
import { Glyph, ItemGlyph } from "@/components/game/Glyph";
import { getMapPointGlyph } from "@/components/game/glyphs/glyphLookups";
import { usePreference } from "@/context/preferences";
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
import { Chip, ChipGroup } from "@/ui/Chip";
import { RowGroup } from "@/ui/Row";
import { SectionLabel } from "@/ui/SectionLabel";
import { SegmentedControl } from "@/ui/SegmentedControl";
import { Sheet } from "@/ui/Sheet";
import { SwitchRow } from "@/ui/Switch";
import { MAP_SEARCH_PREFERENCE } from "./mapPreferences";
import { usePointMarks } from "./usePointMarks";

const ANY = "any";

function SearchForm(): ReactElement {
  const { t } = useTranslation("map");
  const game = useGame();
  const mapData = useMapData();
  const [query, setQuery] = usePreference(MAP_SEARCH_PREFERENCE);
  const updateQuery = (fields: Partial<SearchQuery>): void => setQuery({ ...query, ...fields });
  const matchCount = filterPoints(mapData, usePointMarks(), createPointFilter(query)).length;
  const { hasResource, hasPurity, hasColour } = getSearchFields(query.type);
  const isCollectibleType = COLLECTIBLE_TYPES.some((type) => type === query.type);

  return (
    <>
      <ChipGroup>
        {SEARCH_TYPES.map((type) => (
          <Chip
            key={type}
            role="radio"
            label={t(`types.${type}`)}
            selected={type === query.type}
            leading={type !== query.type && <Glyph variant="bare" size={17} glyph={getMapPointGlyph({ type })} />}
            onPress={() => setQuery(changeSearchType(mapData, query, type))}
          />
        ))}
      </ChipGroup>
      {hasResource && (
        <View>
          <SectionLabel label={t("search.resource")} />
          <ChipGroup>
            {[null, ...listResourceIds(mapData, query.type)].map((resourceId) => {
              const isSelected = resourceId === query.resourceId;
              return (
                <Chip
                  key={resourceId ?? ANY}
                  role="radio"
                  label={resourceId ? getItem(game, resourceId).name : t("search.anyResource")}
                  selected={isSelected}
                  leading={resourceId && !isSelected && <ItemGlyph variant="bare" size={17} itemId={resourceId} />}
                  onPress={() => updateQuery({ resourceId })}
                />
              );
            })}
          </ChipGroup>
        </View>
      )}
      {hasPurity && (
        <SegmentedControl
          label={t("purity")}
          options={[
            { value: ANY, label: t("search.any") },
            ...PURITIES.map((value) => ({ value, label: getPurityLabel(value) })),
          ]}
          value={query.purity ?? ANY}
          onChange={(value) => updateQuery({ purity: value === ANY ? null : value })}
        />
      )}
      {hasColour && (
        <SegmentedControl
          label={t("search.colour")}
          options={[
            { value: ANY, label: t("search.any") },
            ...SLUG_COLOURS.map((value) => ({ value, label: t(`search.colours.${value}`) })),
          ]}
          value={query.slugColour ?? ANY}
          onChange={(value) => updateQuery({ slugColour: value === ANY ? null : value })}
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
  const [query] = usePreference(MAP_SEARCH_PREFERENCE);

  function handleSubmit(): void {
    onClose();
    onSubmit(createPointFilter(query));
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t("search.title")}
      footer={
        <Button size="large" variant="primary" icon={nearIcon} label={t("search.submit")} onPress={handleSubmit} />
      }
    >
      <SearchForm />
    </Sheet>
  );
}
