import backIcon from "@iconify-icons/material-symbols/arrow-back-rounded";
import layersIcon from "@iconify-icons/material-symbols/layers-outline-rounded";
import filteredLayersIcon from "@iconify-icons/material-symbols/layers-rounded";
import nearIcon from "@iconify-icons/material-symbols/near-me-outline-rounded";
import { memo, useMemo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ExtractionChip } from "@/components/claims/ExtractionChip";
import { Glyph } from "@/components/game/Glyph";
import { getMapPointGlyph } from "@/components/game/glyphs/glyphLookups";
import { usePreference } from "@/context/preferences";
import { useMapData, useWorldData } from "@/context/world";
import { COLLECTIBLE_TYPES, countCollected } from "@/domain/map/collected";
import type { PointFilter } from "@/domain/map/nearestSearch";
import { formatNumber } from "@/domain/numbers/formatNumber";
import { Chip, ChipGroup } from "@/ui/Chip";
import { Icon } from "@/ui/Icon";
import { IconButton } from "@/ui/IconButton";
import { Pressable } from "@/ui/Pressable";
import { Text } from "@/ui/Text";
import { createThemedStyles, floatingShadow, radii, sizes, spacing } from "@/ui/theme";
import { MAP_LAYERS_PREFERENCE } from "./mapPreferences";

export type MapSheet = "search" | "layers";

interface MapTopBarProps {
  onBack?: () => void;
  onOpenSheet: (sheet: MapSheet) => void;
  onFindNearest: (filter: PointFilter) => void;
}

/** A counter also finds the nearest uncollected point of its type. */
function CounterChips({ onFindNearest }: Pick<MapTopBarProps, "onFindNearest">): ReactElement[] {
  const { t } = useTranslation("map");
  const mapData = useMapData();
  const collectedRows = useWorldData((data) => data.collected);
  const counts = useMemo(() => countCollected(mapData, collectedRows), [mapData, collectedRows]);
  return COLLECTIBLE_TYPES.map((type) => {
    const name = t(`types.${type}`);
    const figures = { collected: formatNumber(counts[type].collected), total: formatNumber(counts[type].total) };
    return (
      <Chip
        key={type}
        label={name}
        value={t("counter.value", figures)}
        accessibilityLabel={t("counter.label", { name, ...figures })}
        leading={<Glyph variant="bare" glyph={getMapPointGlyph({ type })} />}
        onPress={() => onFindNearest({ types: [type], isUncollectedOnly: true })}
      />
    );
  });
}

function LayersButton({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useTranslation("map");
  const styles = useStyles();
  const [{ hiddenLayerIds, hiddenPurities }] = usePreference(MAP_LAYERS_PREFERENCE);
  const hasHiddenLayers = hiddenLayerIds.length + hiddenPurities.length > 0;
  return (
    <IconButton
      icon={hasHiddenLayers ? filteredLayersIcon : layersIcon}
      color={hasHiddenLayers ? "accent" : undefined}
      label={t(hasHiddenLayers ? "layers.openFiltered" : "layers.title")}
      onPress={onPress}
      style={styles.roundButton}
    />
  );
}

export const MapTopBar = memo(function MapTopBar({ onBack, onOpenSheet, onFindNearest }: MapTopBarProps) {
  const { t } = useTranslation(["map", "common"]);
  const styles = useStyles();
  return (
    <>
      <View style={styles.row}>
        {onBack && <IconButton icon={backIcon} label={t("common:back")} onPress={onBack} style={styles.roundButton} />}
        <Pressable
          role="button"
          label={t("search.title")}
          onPress={() => onOpenSheet("search")}
          pressedScale={0.98}
          style={styles.search}
          pressedStyle={styles.pressed}
        >
          <Icon icon={nearIcon} color="accent" />
          <Text variant="label" numberOfLines={1} maxFontSizeMultiplier={1.5}>
            {t("search.title")}
          </Text>
        </Pressable>
        <LayersButton onPress={() => onOpenSheet("layers")} />
      </View>
      <ChipGroup scroll>
        <ExtractionChip />
        <CounterChips onFindNearest={onFindNearest} />
      </ChipGroup>
    </>
  );
});

const CONTROL_HEIGHT = 50;

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: "row", gap: spacing.sm, pointerEvents: "box-none" },
  search: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    maxWidth: sizes.maxSheetWidth,
    height: CONTROL_HEIGHT,
    marginRight: "auto",
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.control,
    ...floatingShadow,
  },
  pressed: { backgroundColor: colors.controlPressed },
  roundButton: { width: CONTROL_HEIGHT, height: CONTROL_HEIGHT, ...floatingShadow },
}));
