import flagIcon from "@iconify-icons/material-symbols/flag-outline-rounded";
import { useCallback, useMemo, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { FittedMap } from "@/components/map/FittedMap";
import { MapPanelLayout } from "@/components/map/MapPanelLayout";
import { formatOffset } from "@/components/points/offsetWording";
import { useAppNavigation } from "@/context/useAppNavigation";
import { useWorldData } from "@/context/world";
import type { MapPoint } from "@/domain/game/types";
import { getPlayerMarker } from "@/domain/map/playerMarker";
import { getRegionAt } from "@/domain/map/terrain";
import { SITE_COUNT } from "@/domain/sites/findSites";
import { getSiteOffset, type Site } from "@/domain/sites/siteSelection";
import { Button } from "@/ui/Button";
import { Notice } from "@/ui/Notice";
import { Text } from "@/ui/Text";
import { spacing } from "@/ui/theme";
import { SiteCard } from "./SiteCard";
import { SiteDetails } from "./SiteDetails";
import { getSiteSizeLabel } from "./siteWording";

interface SiteChooserProps {
  sites: readonly [Site, ...Site[]];
  waterPerMin: number;
  /** `sites` holds only the site that the player has just claimed. */
  isClaimed: boolean;
  isBusy: boolean;
  onClaim: (site: Site) => void;
}

function listPoints({ nodes }: Site): MapPoint[] {
  return nodes.map(({ point }) => point);
}

export function SiteChooser({ sites, waterPerMin, isClaimed, isBusy, onClaim }: SiteChooserProps): ReactElement {
  const { t } = useTranslation(["sites", "common"]);
  const navigation = useAppNavigation();
  const player = useWorldData(getPlayerMarker);
  const [selectedIndex, setSelectedIndex] = useState(0);
  const site = sites[selectedIndex] ?? sites[0];
  const allPoints = useMemo(() => [...new Set(sites.flatMap(listPoints))], [sites]);
  const sitePoints = useMemo(() => listPoints(site), [site]);
  // A node of the selected site opens its Marker card, and any other node selects its site.
  const handlePointPress = useCallback(
    (point: MapPoint | null) => {
      if (!point) return;
      if (sitePoints.includes(point)) navigation.push("Map", { focus: { pointId: point.id } });
      else setSelectedIndex(sites.findIndex((option) => listPoints(option).includes(point)));
    },
    [navigation, sitePoints, sites],
  );

  const map = (
    <FittedMap
      testID="site-map"
      points={allPoints}
      highlightedPoints={sitePoints}
      fitPositions={sitePoints}
      onPointPress={handlePointPress}
    />
  );
  const actions = isClaimed ? (
    <>
      <Button
        size="large"
        label={t("claimed.showClaims")}
        onPress={() => navigation.push("ClaimedNodes")}
        style={styles.secondaryAction}
      />
      <Button
        size="large"
        variant="primary"
        label={t("common:done")}
        onPress={navigation.goBack}
        style={styles.action}
      />
    </>
  ) : (
    <Button
      size="large"
      variant="primary"
      icon={flagIcon}
      label={t("claim", { count: site.nodes.length })}
      busy={isBusy}
      onPress={() => onClaim(site)}
      style={styles.action}
    />
  );

  return (
    <MapPanelLayout map={map} actions={actions}>
      {isClaimed ? (
        <Notice
          tone="success"
          title={t("claimed.title", { region: getRegionAt(site.centre).name })}
          message={[getSiteSizeLabel(site), player && formatOffset(getSiteOffset(player, site))]
            .filter(Boolean)
            .join(" · ")}
        />
      ) : (
        <View role="radiogroup" aria-label={t("siteList")} style={styles.sites}>
          {sites.map((option, index) => (
            <SiteCard key={index} site={option} isSelected={option === site} onPress={() => setSelectedIndex(index)} />
          ))}
        </View>
      )}
      {!isClaimed && sites.length < SITE_COUNT && (
        <Text variant="detail" color="muted">
          {t("noFurtherSite")}
        </Text>
      )}
      <SiteDetails site={site} waterPerMin={waterPerMin} />
      {!player && !isClaimed && <Notice message={t("noPosition")} />}
    </MapPanelLayout>
  );
}

const styles = StyleSheet.create({
  sites: { gap: spacing.xs },
  action: { flex: 1, minWidth: "35%" },
  secondaryAction: { flexShrink: 1 },
});
