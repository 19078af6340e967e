import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useIsTextLarge } from "@/components/map/cardBreakpoints";
import { formatDistance, formatOffset, getDirectionLabel } from "@/components/points/offsetWording";
import { useWorldData } from "@/context/world";
import { getPlayerMarker } from "@/domain/map/playerMarker";
import { getRegionAt } from "@/domain/map/terrain";
import { getSiteOffset, type Site } from "@/domain/sites/siteSelection";
import { PressableCard } from "@/ui/Card";
import { CheckMark } from "@/ui/Checkbox";
import { Text } from "@/ui/Text";
import { spacing } from "@/ui/theme";
import { getSiteSizeLabel } from "./siteWording";

interface SiteCardProps {
  site: Site;
  isSelected: boolean;
  onPress: () => void;
}

export function SiteCard({ site, isSelected, onPress }: SiteCardProps): ReactElement {
  const player = useWorldData(getPlayerMarker);
  const offset = player && getSiteOffset(player, site);
  // With large text, a column for the distance would wrap the other lines.
  const hasTwoColumns = !useIsTextLarge();
  const region = getRegionAt(site.centre).name;
  const size = getSiteSizeLabel(site);
  const distance = offset && formatDistance(offset.distanceM);
  const direction = offset && getDirectionLabel(offset.direction);
  return (
    <PressableCard
      role="radio"
      aria-checked={isSelected}
      label={[region, size, distance, direction].filter(Boolean).join(", ")}
      haptic="selection"
      highlight={isSelected ? "accent" : undefined}
      onPress={onPress}
      style={styles.card}
    >
      <CheckMark checked={isSelected} />
      <View style={styles.lines}>
        <Text variant="label">{region}</Text>
        <Text variant="detail" color="muted">
          {size}
        </Text>
        {offset && !hasTwoColumns && <Text variant="detailStrong">{formatOffset(offset)}</Text>}
      </View>
      {offset && hasTwoColumns && (
        <View>
          <Text variant="heading" align="right">
            {distance}
          </Text>
          <Text variant="detail" color="muted" align="right">
            {direction}
          </Text>
        </View>
      )}
    </PressableCard>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", paddingVertical: spacing.sm },
  lines: { flex: 1 },
});
