import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { formatHeightDifference, formatOffset } from "@/components/points/offsetWording";
import { PointGlyph } from "@/components/points/PointGlyph";
import { getPointName } from "@/components/points/pointWording";
import { useGame, useWorldData } from "@/context/world";
import { getOffset } from "@/domain/map/geometry";
import { getPlayerMarker } from "@/domain/map/playerMarker";
import type { RunStop } from "@/domain/run/collectingRun";
import { Button } from "@/ui/Button";
import { IncrementalList } from "@/ui/IncrementalList";
import { Row } from "@/ui/Row";
import { spacing } from "@/ui/theme";
import { useRunActions } from "./useRunActions";

const BATCH_SIZE = 10;

/** A pending stop shows its offset from the pending stop before it, or from the player. */
export function StopList({ stops }: { stops: readonly RunStop[] }): ReactElement {
  const { t } = useTranslation("run");
  const game = useGame();
  const player = useWorldData(getPlayerMarker);
  const { restoreStop } = useRunActions();

  function getStopDetail({ point, status }: RunStop, index: number): string | undefined {
    if (status !== "pending") return t(`stops.${status}`);
    const origin = stops.slice(0, index).findLast((stop) => stop.status === "pending")?.point ?? player;
    if (!origin) return undefined;
    const offset = getOffset(origin, point);
    return `${formatOffset(offset)} · ${formatHeightDifference(offset.heightDifferenceM)}`;
  }

  return (
    <View>
      <IncrementalList batchSize={BATCH_SIZE}>
        {stops.map((stop, index) => (
          <Row
            key={stop.point.id}
            leading={<PointGlyph point={stop.point} muted={stop.status !== "pending"} />}
            title={t("stops.numbered", { number: index + 1, name: getPointName(game, stop.point) })}
            detail={getStopDetail(stop, index)}
            color={stop.status === "pending" ? undefined : "muted"}
            trailing={
              stop.status !== "pending" && (
                <Button
                  variant="text"
                  label={t("stops.restore")}
                  accessibilityLabel={t("stops.restoreLabel", { number: index + 1 })}
                  onPress={() => restoreStop(stop.point)}
                />
              )
            }
            style={styles.row}
          />
        ))}
      </IncrementalList>
    </View>
  );
}

const styles = StyleSheet.create({ row: { paddingHorizontal: 0, paddingVertical: spacing.xs } });
