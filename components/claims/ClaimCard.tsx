import warningIcon from "@iconify-icons/material-symbols/warning-outline-rounded";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { formatQuantity } from "@/components/game/gameWording";
import { BadgeGroup } from "@/components/points/PointBadges";
import { PointGlyph } from "@/components/points/PointGlyph";
import { getPointKindLabel, getPointName } from "@/components/points/pointWording";
import { useClaimContext } from "@/context/useClaims";
import type { MapPoint } from "@/domain/game/types";
import { getClaimOutput } from "@/domain/map/claims";
import type { ClaimedPoint } from "@/domain/map/claimTotals";
import { getRegionAt } from "@/domain/map/terrain";
import { Badge } from "@/ui/Badge";
import { PressableCard } from "@/ui/Card";
import { Text } from "@/ui/Text";
import { spacing } from "@/ui/theme";
import { formatClaimOutput, formatPercent } from "./claimWording";

interface ClaimCardProps extends Pick<ClaimedPoint, "point" | "claim"> {
  onPress: (point: MapPoint) => void;
}

export const ClaimCard = memo(function ClaimCard({ point, claim, onPress }: ClaimCardProps) {
  const { t } = useTranslation("claims");
  const context = useClaimContext();
  const { game } = context;
  const output = getClaimOutput(context, point, claim);
  const { machine, exceededTransport, deliverablePerMin } = output;
  const name = getPointName(game, point);
  const rate = formatClaimOutput(game, point, output);
  const location = `${getPointKindLabel(point)} · ${getRegionAt(point).name}`;
  const settings = machine.canOverclock ? `${machine.name} · ${formatPercent(claim.clockPct)}` : machine.name;
  const warning =
    exceededTransport &&
    point.resourceId &&
    t("screen.tooFast", { rate: formatQuantity(game, { itemId: point.resourceId, amount: deliverablePerMin }, true) });

  return (
    <PressableCard
      label={[name, rate, location, settings, warning].filter(Boolean).join(", ")}
      onPress={() => onPress(point)}
      style={styles.card}
    >
      <PointGlyph point={point} />
      <View style={styles.lines}>
        <View style={styles.titleLine}>
          <Text variant="label">{name}</Text>
          <Text variant="heading">{rate}</Text>
        </View>
        <Text variant="detail" color="muted" style={styles.location}>
          {location}
        </Text>
        <BadgeGroup>
          <Badge label={settings} />
          {warning ? <Badge tone="warning" icon={warningIcon} label={warning} /> : null}
        </BadgeGroup>
      </View>
    </PressableCard>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: "row", marginTop: spacing.sm },
  lines: { flex: 1 },
  titleLine: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    justifyContent: "space-between",
    columnGap: spacing.sm,
  },
  location: { marginBottom: spacing.xs },
});
