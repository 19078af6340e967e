import checkIcon from "@iconify-icons/material-symbols/check-rounded";
import { useMemo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { FittedMap } from "@/components/map/FittedMap";
import { MapPanelLayout } from "@/components/map/MapPanelLayout";
import { useWorldData } from "@/context/world";
import { getPlayerMarker } from "@/domain/map/playerMarker";
import type { RunProgress } from "@/domain/run/collectingRun";
import { Button } from "@/ui/Button";
import { Notice } from "@/ui/Notice";
import { StatTile, StatTileGroup } from "@/ui/StatTile";
import { spacing, useIsShort } from "@/ui/theme";
import { NextStopCard } from "./NextStopCard";
import { RouteChips } from "./RouteChips";
import { StopList } from "./StopList";
import { useRunActions } from "./useRunActions";

/** The player and the next two stops. */
const FITTED_POSITION_COUNT = 3;

/** The panel is above the map, so that the undo toast never covers the way to the next stop. */
export function ActiveRun({ stops, pendingPoints, collectedCount, skippedCount }: RunProgress): ReactElement {
  const { t } = useTranslation("run");
  const { collectStop, skipStop, retrySkipped, endRun } = useRunActions();
  const player = useWorldData(getPlayerMarker);
  const isShort = useIsShort();
  const [nextPoint] = pendingPoints;
  const points = useMemo(() => stops.map(({ point }) => point), [stops]);
  const remainingRoute = useMemo(() => (player ? [player, ...pendingPoints] : pendingPoints), [pendingPoints, player]);
  const fitPositions = useMemo(
    () => (nextPoint ? remainingRoute.slice(0, FITTED_POSITION_COUNT) : points),
    [nextPoint, points, remainingRoute],
  );
  const map = (
    <FittedMap
      testID="run-map"
      points={points}
      highlightedPoints={nextPoint ? pendingPoints : points}
      selectedPoint={nextPoint}
      route={nextPoint ? remainingRoute : points}
      fitPositions={fitPositions}
    />
  );

  if (!nextPoint) {
    const actions = (
      <>
        {skippedCount > 0 && (
          <Button size="large" label={t("finished.retry")} onPress={retrySkipped} style={styles.action} />
        )}
        <Button size="large" variant="primary" label={t("finished.newRun")} onPress={endRun} style={styles.action} />
      </>
    );
    return (
      <MapPanelLayout panelPosition="above" map={map} actions={actions} extraContent={<StopList stops={stops} />}>
        <Notice tone="success" title={t("finished.title")} />
        <StatTileGroup>
          <StatTile value={String(collectedCount)} label={t("finished.collected")} />
          <StatTile value={String(skippedCount)} label={t("finished.skipped")} />
        </StatTileGroup>
        {isShort && <StopList stops={stops} />}
      </MapPanelLayout>
    );
  }

  const actions = (
    <>
      <Button size="large" label={t("active.skip")} onPress={() => skipStop(nextPoint)} />
      <Button
        size="large"
        variant="primary"
        icon={checkIcon}
        label={t("active.collect")}
        onPress={() => collectStop(nextPoint)}
        style={styles.action}
      />
    </>
  );
  return (
    <MapPanelLayout panelPosition="above" map={map} actions={actions} extraContent={<StopList stops={stops} />}>
      <NextStopCard point={nextPoint} />
      <RouteChips stops={stops} />
    </MapPanelLayout>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.sm } });
