import downIcon from "@iconify-icons/material-symbols/arrow-downward-rounded";
import upIcon from "@iconify-icons/material-symbols/arrow-upward-rounded";
import bearingIcon from "@iconify-icons/material-symbols/navigation-rounded";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useIsTextLarge } from "@/components/map/cardBreakpoints";
import {
  formatDistance,
  formatHeightDifference,
  formatOffset,
  getDirectionLabel,
} from "@/components/points/offsetWording";
import { PointBadges } from "@/components/points/PointBadges";
import { PointGlyph } from "@/components/points/PointGlyph";
import { getPointName } from "@/components/points/pointWording";
import { useGame, useWorldData } from "@/context/world";
import type { MapPoint } from "@/domain/game/types";
import { getOffset, type Offset } from "@/domain/map/geometry";
import { getPlayerMarker } from "@/domain/map/playerMarker";
import { getRegionAt } from "@/domain/map/terrain";
import { Card } from "@/ui/Card";
import { Icon } from "@/ui/Icon";
import { Notice } from "@/ui/Notice";
import { Text } from "@/ui/Text";
import { createThemedStyles, radii, spacing, useTheme } from "@/ui/theme";

const DIAL_SIZE = 64;

/** Two short lines, so that the card keeps its height from stop to stop. */
function HeightFigure({ heightDifferenceM }: { heightDifferenceM: number }): ReactElement {
  const { t } = useTranslation("run");
  const styles = useStyles();
  const heightM = Math.round(Math.abs(heightDifferenceM));
  const isAbove = heightDifferenceM > 0;
  return (
    <View>
      <View style={styles.height}>
        {heightM > 0 && <Icon icon={isAbove ? upIcon : downIcon} size={20} />}
        <Text variant="heading">{formatDistance(heightM)}</Text>
      </View>
      <Text variant="detail" color="muted" align="right">
        {heightM === 0 ? t("active.level") : t(isAbove ? "active.above" : "active.below")}
      </Text>
    </View>
  );
}

function OffsetFigures({ offset }: { offset: Offset }): ReactElement {
  const { t } = useTranslation("run");
  const styles = useStyles();
  const { colors } = useTheme();
  const isTextLarge = useIsTextLarge();
  const { distanceM, bearingDeg, direction, heightDifferenceM } = offset;
  const height = formatHeightDifference(heightDifferenceM);
  return (
    <View accessible aria-label={`${formatOffset(offset)}, ${height}`} style={styles.figures}>
      <View style={[styles.dial, { transform: [{ rotate: `${bearingDeg}deg` }] }]}>
        <Icon icon={bearingIcon} size={40} tint={colors.onAccent} />
      </View>
      <View style={styles.figureLines}>
        <View>
          <Text variant="display">{formatDistance(distanceM)}</Text>
          <Text variant="chip" color="muted">
            {t("active.bearing", { direction: getDirectionLabel(direction), degrees: Math.round(bearingDeg) % 360 })}
          </Text>
          {isTextLarge && <Text variant="detailStrong">{height}</Text>}
        </View>
        {!isTextLarge && <HeightFigure heightDifferenceM={heightDifferenceM} />}
      </View>
    </View>
  );
}

export function NextStopCard({ point }: { point: MapPoint }): ReactElement {
  const { t } = useTranslation("run");
  const styles = useStyles();
  const game = useGame();
  const player = useWorldData(getPlayerMarker);
  const hasBadges = point.type === "crashSite" || Boolean(point.hazards?.length);
  return (
    <Card>
      {player ? <OffsetFigures offset={getOffset(player, point)} /> : <Notice title={t("setup.noPosition")} />}
      <View style={styles.title}>
        <PointGlyph point={point} />
        <View style={styles.titleLines}>
          <Text variant="eyebrow">{getRegionAt(point).name}</Text>
          <Text role="heading" variant="heading">
            {getPointName(game, point)}
          </Text>
        </View>
      </View>
      {hasBadges && <PointBadges point={point} />}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  figures: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  dial: {
    width: DIAL_SIZE,
    height: DIAL_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
  figureLines: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "flex-end",
    justifyContent: "space-between",
    columnGap: spacing.sm,
  },
  height: { flexDirection: "row", alignItems: "center", justifyContent: "flex-end", gap: spacing.xxs },
  title: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingTop: spacing.sm,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  titleLines: { flex: 1 },
}));
