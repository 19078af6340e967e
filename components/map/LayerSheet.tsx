import flagIcon from "@iconify-icons/material-symbols/flag-rounded";
import { useMemo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { getPointName, getPurityLabel } from "@/components/claims/pointWording";
import { usePreference } from "@/context/preferences";
import { useGame, useMapData, useWorldData } from "@/context/world";
import { PURITIES } from "@/domain/game/constants";
import type { MapPointType } from "@/domain/game/types";
import { isCollectible } from "@/domain/map/collected";
import {
  CLAIMED_LAYER_ID,
  hideAllLayers,
  isolateLayers,
  listPointLayers,
  PLAYER_LAYER_ID,
  showAllLayers,
  toggleLayer,
  togglePurity,
  type PointLayer,
} from "@/domain/map/layers";
import { getPlayerMarker } from "@/domain/map/playerMarker";
import { getRegionAt } from "@/domain/map/terrain";
import { Button } from "@/ui/Button";
import { Chip, ChipGroup } from "@/ui/Chip";
import { Icon } from "@/ui/Icon";
import { RowGroup } from "@/ui/Row";
import { SectionLabel } from "@/ui/SectionLabel";
import { Sheet } from "@/ui/Sheet";
import { SwitchRow } from "@/ui/Switch";
import { radii, spacing, useTheme } from "@/ui/theme";
import { LayerRow, OnlyButton } from "./LayerRow";
import { PlayerSymbol } from "./MapPins";
import { MAP_LAYERS_PREFERENCE } from "./mapPreferences";
import { LEGEND_BADGE_SIZE, MarkerBadge } from "./MarkerBadge";
import { formatPurityCounts } from "./purityWording";
import { usePointMarks } from "./usePointMarks";

const SECTIONS: readonly { name: "resources" | "collectibles"; types: readonly MapPointType[] }[] = [
  { name: "collectibles", types: ["slug", "somersloop", "sphere", "crashSite"] },
  { name: "resources", types: ["node", "wellCore", "geyser"] },
];

/** The dots under a marker, which show its purity. */
function PurityPips({ count }: { count: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.pips}>
      {PURITIES.slice(0, count).map((purity) => (
        <View key={purity} style={[styles.pip, { backgroundColor: colors.text }]} />
      ))}
    </View>
  );
}

function LayerList({ layers }: { layers: readonly PointLayer[] }): ReactElement {
  const { t } = useTranslation("map");
  const game = useGame();
  const { satellitesByWellId } = useMapData();
  const { collected, claims } = usePointMarks();
  const player = useWorldData(getPlayerMarker);
  const [settings, setSettings] = usePreference(MAP_LAYERS_PREFERENCE);

  const isolate = (layerIds: readonly string[]): void => setSettings(isolateLayers(settings, layers, layerIds));
  const getToggleProps = (layerId: string) => ({
    isVisible: !settings.hiddenLayerIds.includes(layerId),
    onToggle: () => setSettings(toggleLayer(settings, layerId)),
  });

  function getTitle({ samplePoint }: PointLayer): string {
    const { type } = samplePoint;
    return type === "wellCore" || type === "geyser" ? t(`types.${type}`) : getPointName(game, samplePoint);
  }

  function getDetail({ samplePoint, points: layerPoints }: PointLayer): string {
    if (isCollectible(samplePoint)) {
      return t("layers.collectedCount", { count: layerPoints.filter(({ id }) => collected.has(id)).length });
    }
    if (samplePoint.type === "wellCore") {
      return t("layers.satelliteCount", { count: [...satellitesByWellId.values()].flat().length });
    }
    return formatPurityCounts(layerPoints);
  }

  const purityChips = (
    <ChipGroup style={styles.purities}>
      {PURITIES.map((purity, index) => (
        <Chip
          key={purity}
          label={getPurityLabel(purity)}
          leading={<PurityPips count={index + 1} />}
          selected={!settings.hiddenPurities.includes(purity)}
          onPress={() => setSettings(togglePurity(settings, purity))}
        />
      ))}
    </ChipGroup>
  );

  return (
    <>
      {SECTIONS.map(({ name, types }) => {
        const sectionLayers = types.flatMap((type) => layers.filter(({ samplePoint }) => samplePoint.type === type));
        const label = t(`layers.sections.${name}`);
        return (
          <View key={name}>
            <SectionLabel
              label={label}
              trailing={<OnlyButton name={label} onPress={() => isolate(sectionLayers.map(({ id }) => id))} />}
            />
            {name === "resources" && purityChips}
            <RowGroup>
              {sectionLayers.map((layer) => (
                <LayerRow
                  key={layer.id}
                  title={getTitle(layer)}
                  count={layer.points.length}
                  detail={getDetail(layer)}
                  symbol={<MarkerBadge point={{ ...layer.samplePoint, purity: undefined }} magnification={1.15} />}
                  onIsolate={() => isolate([layer.id])}
                  {...getToggleProps(layer.id)}
                />
              ))}
              {name === "collectibles" && (
                <SwitchRow
                  title={t("layers.hideCollected")}
                  value={settings.isCollectedHidden}
                  onChange={(isCollectedHidden) => setSettings({ ...settings, isCollectedHidden })}
                />
              )}
            </RowGroup>
          </View>
        );
      })}
      <RowGroup label={t("layers.sections.yours")}>
        <LayerRow
          title={t("layers.claimed")}
          detail={t("layers.claimedCount", { count: claims.size })}
          symbol={
            <View style={styles.symbol}>
              <Icon icon={flagIcon} color="accent" />
            </View>
          }
          onIsolate={() => isolate([])}
          {...getToggleProps(CLAIMED_LAYER_ID)}
        />
        <LayerRow
          title={t("layers.player")}
          detail={player ? getRegionAt(player).name : t("layers.noPlayer")}
          symbol={<PlayerSymbol size={LEGEND_BADGE_SIZE} />}
          {...getToggleProps(PLAYER_LAYER_ID)}
        />
      </RowGroup>
    </>
  );
}

/** The layer toggles, which are also the legend. */
export function LayerSheet({ isOpen, onClose }: { isOpen: boolean; onClose: () => void }): ReactElement {
  const { t } = useTranslation(["map", "common"]);
  const { points } = useMapData();
  const layers = useMemo(() => listPointLayers(points), [points]);
  const [settings, setSettings] = usePreference(MAP_LAYERS_PREFERENCE);
  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t("layers.title")}
      trailing={
        <>
          <Button
            label={t("layers.all")}
            accessibilityLabel={t("layers.allLabel")}
            onPress={() => setSettings(showAllLayers(settings))}
          />
          <Button
            label={t("layers.none")}
            accessibilityLabel={t("layers.noneLabel")}
            onPress={() => setSettings(hideAllLayers(settings, layers))}
          />
        </>
      }
      footer={<Button size="large" variant="primary" label={t("common:done")} onPress={onClose} />}
    >
      <LayerList layers={layers} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  purities: { paddingBottom: spacing.xs },
  pips: { flexDirection: "row", gap: spacing.xxs },
  pip: { width: 5, height: 5, borderRadius: radii.pill },
  symbol: { width: LEGEND_BADGE_SIZE, alignItems: "center" },
});
