import playIcon from "@iconify-icons/material-symbols/play-arrow-rounded";
import { useCallback, useMemo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { FittedMap } from "@/components/map/FittedMap";
import { MapPanelLayout } from "@/components/map/MapPanelLayout";
import { usePointMarks } from "@/components/map/usePointMarks";
import { usePreference, type Preference } from "@/context/preferences";
import { useTaskResult } from "@/context/useTaskResult";
import { useCommit, useMapData, useWorldData } from "@/context/world";
import type { MapPoint } from "@/domain/game/types";
import { COLLECTIBLE_TYPES } from "@/domain/map/collected";
import { getPlayerMarker } from "@/domain/map/playerMarker";
import { filterPoints } from "@/domain/map/nearestSearch";
import { getStartRunWrites, type RunStop } from "@/domain/run/collectingRun";
import { findRoute } from "@/domain/run/findRoute";
import type { Task } from "@/domain/scheduling/timeSlices";
import { Button } from "@/ui/Button";
import { Notice } from "@/ui/Notice";
import { Text } from "@/ui/Text";
import { sizes, spacing } from "@/ui/theme";
import { RouteChips } from "./RouteChips";
import { RunOptionsForm, type RunOptions } from "./RunOptionsForm";
import { StopList } from "./StopList";

const RUN_OPTIONS_PREFERENCE: Preference<RunOptions> = {
  key: "runOptions",
  defaultValue: { types: COLLECTIBLE_TYPES, stopCount: 10 },
};
const NO_POINTS: readonly MapPoint[] = [];

/** Previews the route for the chosen options, and starts it. */
export function RunSetup(): ReactElement {
  const { t } = useTranslation("run");
  const commit = useCommit();
  const mapData = useMapData();
  const player = useWorldData(getPlayerMarker);
  const marks = usePointMarks();
  const [options, setOptions] = usePreference(RUN_OPTIONS_PREFERENCE);
  const { types, stopCount } = options;

  const candidates = useMemo(
    () => filterPoints(mapData, marks, { types, isUncollectedOnly: true }),
    [mapData, marks, types],
  );
  const planRoute = useCallback(
    function* (): Task<readonly MapPoint[]> {
      return player ? yield* findRoute(player, candidates, stopCount) : NO_POINTS;
    },
    [candidates, player, stopCount],
  );
  const { result: points = NO_POINTS, isPending } = useTaskResult(planRoute);
  const route = useMemo(() => (player ? [player, ...points] : NO_POINTS), [player, points]);
  const stops = points.map((point): RunStop => ({ point, status: "pending" }));

  function getSelectionHint(): string | null {
    if (types.length === 0) return t("setup.noTypes");
    return candidates.length === 0 ? t("setup.allCollected") : null;
  }
  const selectionHint = getSelectionHint();
  const canStart = Boolean(player) && selectionHint === null;

  return (
    <MapPanelLayout
      map={<FittedMap testID="run-map" points={points} highlightedPoints={points} route={route} fitPositions={route} />}
      extraContent={<StopList stops={stops} />}
      actions={
        <Button
          size="large"
          variant="primary"
          icon={playIcon}
          label={t("setup.start")}
          disabled={!canStart}
          busy={isPending && canStart}
          onPress={() => void commit(() => getStartRunWrites(types, points, new Date().toISOString()))}
          style={styles.action}
        />
      }
    >
      {!player && <Notice tone="accent" title={t("setup.noPosition")} />}
      <RunOptionsForm options={options} onChange={setOptions} />
      {canStart && <RouteChips stops={stops} />}
      {/* As high as the chips that it replaces, so that the options stay under the finger. */}
      {player && selectionHint !== null && (
        <View style={styles.hint}>
          <Text variant="detailStrong" color="accent">
            {selectionHint}
          </Text>
        </View>
      )}
    </MapPanelLayout>
  );
}

const styles = StyleSheet.create({
  action: { flex: 1 },
  hint: { justifyContent: "center", minHeight: sizes.touchTarget, paddingHorizontal: spacing.xs },
});
