import editIcon from "@iconify-icons/material-symbols/edit-outline-rounded";
import arrowIcon from "@iconify-icons/material-symbols/navigation-rounded";
import { useEffect, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import {
  formatDistanceParts,
  formatHeightDifference,
  formatOffset,
  getDirectionLabel,
} from "@/components/points/offsetWording";
import { PointBadges } from "@/components/points/PointBadges";
import { PointGlyph } from "@/components/points/PointGlyph";
import { getPointKindLabel, getPointName } from "@/components/points/pointWording";
import { NodeOverrideSheet } from "@/components/settings/NodeOverrideSheet";
import { useGame, useMapData, useWorldData } from "@/context/world";
import type { MapPoint } from "@/domain/game/types";
import { getClaimablePoint } from "@/domain/map/claims";
import { getOffset, type Offset } from "@/domain/map/geometry";
import { getPlayerMarker } from "@/domain/map/playerMarker";
import { getRegionAt } from "@/domain/map/terrain";
import { formatNumber } from "@/domain/numbers/formatNumber";
import { Badge } from "@/ui/Badge";
import { Icon } from "@/ui/Icon";
import { Pressable } from "@/ui/Pressable";
import { Text } from "@/ui/Text";
import { spacing } from "@/ui/theme";
import { useIsCardNarrow } from "./cardBreakpoints";
import { ExtractionBadges } from "./ExtractionBadges";
import { usePointMarks } from "./usePointMarks";

/** A longer name, such as that of a slug, needs the smaller type to stay on one line. */
const MAX_LARGE_NAME_LENGTH = 14;

function OffsetFigure({ offset }: { offset: Offset }): ReactElement {
  const { value, unit } = formatDistanceParts(offset.distanceM);
  if (value === "0") return <Text variant="detailStrong">{formatOffset(offset)}</Text>;
  return (
    <View accessible aria-label={formatOffset(offset)} style={styles.offset}>
      <Text variant="figure" maxFontSizeMultiplier={1.3}>
        {value}
        <Text variant="detail" color="muted">{` ${unit}`}</Text>
      </Text>
      <View style={styles.direction}>
        <View style={{ transform: [{ rotate: `${offset.bearingDeg}deg` }] }}>
          <Icon icon={arrowIcon} size={16} color="accent" />
        </View>
        <Text variant="detail" color="muted" maxFontSizeMultiplier={1.3}>
          {getDirectionLabel(offset.direction)}
        </Text>
      </View>
    </View>
  );
}

/** For a world with randomised nodes whose save was not imported. */
function EditNodeBadge({ point }: { point: MapPoint }): ReactElement {
  const { t } = useTranslation("map");
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Pressable role="button" label={t("card.editNode")} hitSlop={spacing.sm} onPress={() => setIsOpen(true)}>
        <Badge icon={editIcon} iconColor="accent" label={t("card.editNode")} />
      </Pressable>
      <NodeOverrideSheet point={point} isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}

export function MarkerCard({ point }: { point: MapPoint }): ReactElement {
  const { t } = useTranslation("map");
  const name = getPointName(useGame(), point);
  const claimablePoint = getClaimablePoint(useMapData(), point);
  const { collected, claims } = usePointMarks();
  const player = useWorldData(getPlayerMarker);
  const isNarrow = useIsCardNarrow();
  const offset = player && getOffset(player, point);

  const claimState = claimablePoint && (claims.has(claimablePoint.id) ? "claimed" : "unclaimed");
  const state = claimState ?? (collected.has(point.id) ? "collected" : "uncollected");
  const hasBadges = claimablePoint !== null || point.type === "crashSite" || point.hazards !== undefined;

  const announcement = offset ? `${name}, ${formatOffset(offset)}` : name;
  useEffect(() => AccessibilityInfo.announceForAccessibility(announcement), [announcement]);

  return (
    <>
      <View style={styles.header}>
        {!isNarrow && <PointGlyph point={point} size={48} />}
        <View style={styles.titles}>
          <Text variant="eyebrow" maxFontSizeMultiplier={1.3}>
            {t(`card.state.${state}`, { kind: getPointKindLabel(point) })}
          </Text>
          <Text
            role="heading"
            variant={name.length > MAX_LARGE_NAME_LENGTH ? "heading" : "figure"}
            maxFontSizeMultiplier={1.3}
          >
            {name}
          </Text>
        </View>
        {offset && <OffsetFigure offset={offset} />}
      </View>
      <View accessible style={styles.location}>
        <Text variant="chip">{getRegionAt(point).name}</Text>
        <Text variant="chip" color="muted">
          {t("card.altitude", { altitude: formatNumber(point.z, 0) })}
        </Text>
        {offset && (
          <Text variant="chip" color="muted">
            {formatHeightDifference(offset.heightDifferenceM)}
          </Text>
        )}
      </View>
      {hasBadges && (
        <PointBadges point={point}>
          {claimablePoint && <ExtractionBadges point={claimablePoint} />}
          {point.resourceId && <EditNodeBadge point={point} />}
        </PointBadges>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  titles: { flex: 1 },
  location: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.md, paddingHorizontal: spacing.xxs },
  offset: { alignItems: "flex-end" },
  direction: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
});
