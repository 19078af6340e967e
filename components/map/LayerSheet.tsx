import flagIcon from "@iconify-icons/material-symbols/flag-rounded";
import { useMemo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { getPurityLabel } from "@/components/points/pointWording";
import { usePreference } from "@/context/preferences";
import { useMapData, useWorldData } from "@/context/world";
import { PURITIES } from "@/domain/game/constants";
import type { MapPointType } from "@/domain/game/types";
import { CLAIMED_LAYER_ID, listPointLayers, PLAYER_LAYER_ID, togglePurity, type PointLayer } from "@/domain/map/layers";
import { getPlayerMarker } from "@/domain/map/playerMarker";
import { getRegionAt } from "@/domain/map/terrain";
import { Button } from "@/ui/Button";
import { Chip, ChipGroup } from "@/ui/Chip";
import { Icon } from "@/ui/Icon";
import { IncrementalList } from "@/ui/IncrementalList";
import { RowGroup } from "@/ui/Row";
import { SectionLabel } from "@/ui/SectionLabel";
import { Sheet } from "@/ui/Sheet";
import { SwitchRow } from "@/ui/Switch";
import { radii, spacing, useIsShort, useTheme } from "@/ui/theme";
import { LayerRow, OnlyButton } from "./LayerRow";
import { PlayerSymbol } from "./MapPins";
import { MAP_LAYERS_PREFERENCE } from "./mapPreferences";
import { LEGEND_BADGE_SIZE } from "./MarkerBadge";
import { PointLayerRow } from "./PointLayerRow";
import { useLayerActions, type LayerActions } from "./useLayerActions";

const SECTIONS: readonly { name: "resources" | "collectibles"; types: readonly MapPointType[]; batchSize: number }[] = [
  { name: "collectibles", types: ["slug", "somersloop", "sphere", "crashSite"], batchSize: 6 },
  { name: "resources", types: ["node", "wellCore", "geyser"], batchSize: 2 },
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

interface LayerListProps {
  layers: readonly PointLayer[];
  actions: LayerActions;
}

function LayerList({ layers, actions }: LayerListProps): ReactElement {
  const { t } = useTranslation("map");
  const claimCount = useWorldData((data) => data.claims.size);
  const player = useWorldData(getPlayerMarker);
  const [settings, setSettings] = usePreference(MAP_LAYERS_PREFERENCE);
  const isLayerVisible = (layerId: string): boolean => !settings.hiddenLayerIds.includes(layerId);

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

  // The first section and the first rows of the second fill a phone's screen.
  return (
    <IncrementalList batchSize={SECTIONS.length}>
      {SECTIONS.map(({ name, types, batchSize }) => {
        const sectionLayers = types.flatMap((type) => layers.filter(({ samplePoint }) => samplePoint.type === type));
        const label = t(`layers.sections.${name}`);
        return (
          <View key={name}>
            <SectionLabel
              label={label}
              trailing={
                <OnlyButton name={label} onPress={() => actions.isolateLayers(sectionLayers.map(({ id }) => id))} />
              }
            />
            {name === "resources" && purityChips}
            <RowGroup>
              <IncrementalList batchSize={batchSize}>
                {sectionLayers.map((layer) => (
                  <PointLayerRow key={layer.id} layer={layer} isVisible={isLayerVisible(layer.id)} actions={actions} />
                ))}
              </IncrementalList>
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
          detail={t("layers.claimedCount", { count: claimCount })}
          symbol={
            <View style={styles.symbol}>
              <Icon icon={flagIcon} color="accent" />
            </View>
          }
          isVisible={isLayerVisible(CLAIMED_LAYER_ID)}
          onToggle={() => actions.toggleLayer(CLAIMED_LAYER_ID)}
          onIsolate={() => actions.isolateLayers([])}
        />
        <LayerRow
          title={t("layers.player")}
          detail={player ? getRegionAt(player).name : t("layers.noPlayer")}
          symbol={<PlayerSymbol size={LEGEND_BADGE_SIZE} />}
          isVisible={isLayerVisible(PLAYER_LAYER_ID)}
          onToggle={() => actions.toggleLayer(PLAYER_LAYER_ID)}
        />
      </RowGroup>
    </IncrementalList>
  );
}

/** The layer toggles, which are also the legend. */
export function LayerSheet({ isOpen, onClose }: { isOpen: boolean; onClose: () => void }): ReactElement {
  const { t } = useTranslation(["map", "common"]);
  const { points } = useMapData();
  const layers = useMemo(() => listPointLayers(points), [points]);
  const actions = useLayerActions(layers);
  const isShort = useIsShort();
  const doneButton = (
    <Button size={isShort ? undefined : "large"} variant="primary" label={t("common:done")} onPress={onClose} />
  );
  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t("layers.title")}
      trailing={
        <>
          <Button label={t("layers.all")} accessibilityLabel={t("layers.allLabel")} onPress={actions.showAllLayers} />
          <Button label={t("layers.none")} accessibilityLabel={t("layers.noneLabel")} onPress={actions.hideAllLayers} />
          {isShort && doneButton}
        </>
      }
      footer={isShort ? undefined : doneButton}
    >
      <LayerList layers={layers} actions={actions} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  purities: { paddingBottom: spacing.xs },
  pips: { flexDirection: "row", gap: spacing.xxs },
  pip: { width: 5, height: 5, borderRadius: radii.pill },
  symbol: { width: LEGEND_BADGE_SIZE, alignItems: "center" },
});
